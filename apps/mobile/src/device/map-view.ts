import type { ReactNode } from "react";

import type { Point } from "@edgeball/rules/geo";
import type { Camera } from "@edgeball/rules/map";

/** The side of a marker's square, in points. */
export const MARKER_SIZE = 44;
export const ZOOM_RANGE = { min: 2, max: 20 };

export interface MapMarker extends Point {
  /** A phone draws the view once, so a marker that looks different needs another key. */
  key: string;
  label: string;
  view: ReactNode;
  onPress?(): void;
}

export interface MapViewProps {
  /** The map starts here, and moves whenever this is another object. */
  camera: Camera;
  markers: MapMarker[];
  circle?: Point & { metres: number };
  /** How far the app's controls reach over the map's lower edge. Its logo or scale stays above them. */
  inset: number;
  /** While the map moves. */
  onMove?(centre: Point): void;
  onSettle(camera: Camera): void;
  onPress?(point: Point): void;
  onTiles?(areLoaded: boolean): void;
}
