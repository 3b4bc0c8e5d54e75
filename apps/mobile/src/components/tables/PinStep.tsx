import { useMemo, useState, type ReactNode } from "react";
import { View } from "react-native";

import type { Table } from "@edgeball/contract/locations";
import type { Point } from "@edgeball/rules/geo";
import { ADDRESS_REACH_METRES } from "@edgeball/rules/tables";
import { palette } from "@edgeball/ui";

import { causeOf } from "../../lib/action";
import { useWhereabouts } from "../../lib/position";
import { useDevice } from "../../lib/runtime/hooks";
import { cameraAt } from "../../lib/tables/camera";
import type { Spot } from "../../lib/tables/draft";
import {
  startingCamera,
  usePlacedPin,
  type Anchor,
  type PlacedPin,
} from "../../lib/tables/placing";
import { gapInWords } from "../../lib/tables/words";
import { Button } from "../Button";
import { IconButton } from "../IconButton";
import {
  CheckCircleIcon,
  CrosshairIcon,
  InfoIcon,
  MapPinIcon,
  WarningCircleIcon,
} from "../icons";
import { Overlay } from "../map/Overlay";
import { ownMarker, tableMarker } from "../map/Pins";
import { Note } from "../Note";
import { Footer } from "../Screen";
import { Sheet } from "../Sheet";
import { Text } from "../Text";
import { TableRow } from "./TableRow";

const PIN_SIZE = 44;

const VERDICT_LOOKS = {
  near: { icon: CheckCircleIcon, color: "green" },
  unchecked: { icon: InfoIcon, color: "amber" },
  too_far: { icon: WarningCircleIcon, color: "red" },
} as const;

function Verdict({ check }: Pick<PlacedPin, "check">): ReactNode {
  if (check.error)
    return (
      <Note
        {...VERDICT_LOOKS.too_far}
        text={causeOf(check.error)}
        action={{ label: "Retry", onPress: check.refetch }}
      />
    );
  if (!check.data)
    return <Note icon={MapPinIcon} text="Measuring the distance…" />;
  return (
    <Note {...VERDICT_LOOKS[check.data.verdict]} text={check.data.message} />
  );
}

/** Its tip is on the middle of the map. */
function CentrePin({ isTooFar }: { isTooFar: boolean }): ReactNode {
  return (
    <View
      className="absolute top-0 right-0 bottom-0 left-0 items-center justify-center"
      style={{ pointerEvents: "none", paddingBottom: PIN_SIZE * 0.875 }}
    >
      <MapPinIcon
        size={PIN_SIZE}
        weight="fill"
        color={isTooFar ? palette.red : palette.ink}
      />
    </View>
  );
}

interface Props {
  place: Anchor;
  /** Where the pin was before. */
  earlier?: Point;
  /** The table whose pin this is, if it exists already. */
  tableId?: string;
  onPlace(spot: Spot): void;
  /** The player's table is one that is there already. */
  onDuplicate(table: Table): void;
}

export function PinStep({
  place,
  earlier,
  tableId,
  onPlace,
  onDuplicate,
}: Props): ReactNode {
  const { MapView } = useDevice();
  const { point, isHome, locate } = useWhereabouts();
  const [camera, setCamera] = useState(() => startingCamera(place, earlier));
  const [zoom, setZoom] = useState(camera.zoom);
  const [isAsking, setIsAsking] = useState(false);
  const { pin, setPin, check, isAccepted, neighbours, duplicates } =
    usePlacedPin(place, camera, tableId);
  const markers = useMemo(() => neighbours.map(tableMarker), [neighbours]);

  async function moveToPlayer(): Promise<void> {
    const position = await locate();
    if (position) setCamera(cameraAt(position, zoom));
  }

  return (
    <>
      <View className="mt-3 flex-1">
        <MapView
          camera={camera}
          markers={isHome ? markers : [ownMarker(point), ...markers]}
          circle={
            place.kind === "address"
              ? { ...place, metres: ADDRESS_REACH_METRES }
              : undefined
          }
          inset={4}
          onMove={setPin}
          onSettle={(settled) => {
            setPin(settled);
            setZoom(settled.zoom);
          }}
          onPress={(pressed) => setCamera(cameraAt(pressed, zoom))}
        />
        <CentrePin isTooFar={check.data?.verdict === "too_far"} />
        <Overlay className="flex-1 justify-between px-5 py-3">
          <View role="status" aria-live="polite">
            <Verdict check={check} />
          </View>
          <Overlay className="items-end">
            <IconButton
              variant="secondary"
              icon={CrosshairIcon}
              label="Put the pin where I am"
              onPress={moveToPlayer}
            />
          </Overlay>
        </Overlay>
      </View>
      <Text size="xs" tone="muted" className="px-5 py-2 text-center">
        Drag or tap the map to move the pin.
      </Text>
      <Footer
        label="The table is here"
        needsServer
        disabled={!isAccepted}
        onPress={() =>
          duplicates.length > 0 ? setIsAsking(true) : onPlace({ ...pin, place })
        }
      />
      {isAsking && (
        <Sheet
          title="Is it already on the map?"
          onClose={() => setIsAsking(false)}
        >
          {(closeThen) => (
            <>
              <Text tone="muted">
                Tables that stand together share one pin. If yours is listed
                here, choose it.
              </Text>
              {duplicates.map((table) => (
                <TableRow
                  key={table.id}
                  table={table}
                  subtitle={`${gapInWords(pin, table)} from your pin`}
                  onPress={() => closeThen(() => onDuplicate(table))}
                />
              ))}
              <Button
                variant="secondary"
                label="No, mine is another table"
                onPress={() =>
                  closeThen(() => onPlace({ ...pin, place, isDistinct: true }))
                }
              />
            </>
          )}
        </Sheet>
      )}
    </>
  );
}
