import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

// The browser knows "box-none" only from a style sheet.
const styles = StyleSheet.create({
  open: { pointerEvents: "box-none" },
  solid: { pointerEvents: "auto" },
});

/** Lays controls out over a map. Touches between them reach the map, unless it is solid. */
export function Overlay({
  isSolid,
  ...view
}: Omit<ViewProps, "style"> & { isSolid?: boolean }): ReactNode {
  return <View {...view} style={isSolid ? styles.solid : styles.open} />;
}
