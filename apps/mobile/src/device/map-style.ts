import type { MapStyleElement } from "react-native-maps";

import { palette } from "@edgeball/ui";

export const MAP_COLORS = {
  ground: "#1a1816",
  park: "#1c2a1f",
  water: "#16283a",
  street: "#302d29",
  mainRoad: palette.edge,
  label: palette.muted,
  circle: palette.accent,
  circleFill: `${palette.accent}1f`,
};

const paint = (
  featureType: string,
  elementType: string,
  color: string,
): MapStyleElement => ({ featureType, elementType, stylers: [{ color }] });

const hide = (featureType: string, elementType: string): MapStyleElement => ({
  featureType,
  elementType,
  stylers: [{ visibility: "off" }],
});

/** Later rules override earlier ones. */
export const DARK_GOOGLE_STYLE = [
  paint("all", "geometry", MAP_COLORS.ground),
  paint("all", "labels.text.fill", MAP_COLORS.label),
  paint("all", "labels.text.stroke", MAP_COLORS.ground),
  hide("all", "labels.icon"),
  hide("poi.business", "labels"),
  hide("transit", "all"),
  paint("administrative", "geometry.stroke", palette.outline),
  paint("landscape.man_made", "geometry.stroke", MAP_COLORS.street),
  paint("poi.park", "geometry", MAP_COLORS.park),
  paint("road", "geometry", MAP_COLORS.street),
  paint("road.arterial", "geometry", MAP_COLORS.mainRoad),
  paint("road.highway", "geometry", MAP_COLORS.mainRoad),
  paint("water", "geometry", MAP_COLORS.water),
];
