import type { ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { useOverlays } from "../lib/runtime/hooks";
import { Button } from "./Button";
import { Row } from "./Row";
import { Sheet } from "./Sheet";
import { Text } from "./Text";

/** Shows the menu or confirmation that a screen asked for through `useOverlays`. */
export function Dialogs(): ReactNode {
  const { store, dismiss } = useOverlays();
  const dialog = useStore(store, (state) => state.dialog);
  if (!dialog) return null;

  return (
    <Sheet key={dialog.id} title={dialog.title} onClose={() => dismiss(dialog)}>
      {(closeThen) =>
        dialog.kind === "menu" ? (
          <View className="gap-2">
            {dialog.items.map(({ label, icon, destructive, onPress }) => (
              <Row
                key={label}
                title={label}
                icon={icon}
                tone={destructive ? "red" : "ink"}
                iconColor={destructive ? "red" : "muted"}
                trailing={null}
                onPress={() => closeThen(onPress)}
              />
            ))}
          </View>
        ) : (
          <>
            <Text tone="muted">{dialog.text}</Text>
            <View className="gap-2.5 pt-1">
              <Button
                label={dialog.label}
                variant={dialog.destructive ? "destructive" : "primary"}
                onPress={() => closeThen(dialog.onConfirm)}
              />
              <Button label="Not now" variant="secondary" onPress={closeThen} />
            </View>
          </>
        )
      }
    </Sheet>
  );
}
