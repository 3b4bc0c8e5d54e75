import { Linking, Platform } from "react-native";

import type { Point } from "@edgeball/rules/geo";

/** Opens on any device, so it suits a message to someone else. */
export const mapLink = ({ lat, lng }: Point): string =>
  `https://www.google.com/maps/search/?api=1&query=${lat},${lng}`;

export const openDirections = ({ lat, lng }: Point): Promise<void> =>
  Linking.openURL(
    Platform.OS === "ios"
      ? `https://maps.apple.com/?daddr=${lat},${lng}`
      : `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`,
  );
