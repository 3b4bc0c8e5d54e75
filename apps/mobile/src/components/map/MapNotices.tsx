import { useEffect, useEffectEvent, type ReactNode } from "react";
import { View } from "react-native";

import { causeOf } from "../../lib/action";
import { useWhereabouts } from "../../lib/position";
import { useIsOnline } from "../../lib/runtime/connectivity";
import { useDevice } from "../../lib/runtime/hooks";
import type { AreaState } from "../../lib/tables/area";
import { HouseIcon, WarningCircleIcon, WifiSlashIcon } from "../icons";
import { Note, StatusStrip } from "../Note";

export function MapOfflineStrip({
  hasTiles,
}: {
  hasTiles: boolean;
}): ReactNode {
  const isOnline = useIsOnline();
  if (isOnline && hasTiles) return null;
  return (
    <StatusStrip
      icon={WifiSlashIcon}
      text={
        isOnline
          ? "The map is offline. The list of tables still works."
          : "Offline. Showing the tables you last saw."
      }
    />
  );
}

export function MapNotices({ state }: { state: AreaState }): ReactNode {
  const { openSettings } = useDevice();
  const { isHome, permission, ask } = useWhereabouts();

  const askForPosition = useEffectEvent(ask);
  useEffect(() => {
    if (permission === "undetermined") void askForPosition();
  }, [permission]);

  return (
    <>
      {isHome && permission && (
        <View className="px-5">
          <Note
            icon={HouseIcon}
            color="amber"
            text="Location is off. Showing home."
            action={{ label: "Settings", onPress: openSettings }}
          />
        </View>
      )}
      {state.error && (
        <View role="alert" className="px-5">
          <Note
            icon={WarningCircleIcon}
            color="red"
            text={causeOf(state.error)}
            action={{ label: "Retry", onPress: state.refetch }}
          />
        </View>
      )}
    </>
  );
}
