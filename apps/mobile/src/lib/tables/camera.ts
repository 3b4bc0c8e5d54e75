import { useCallback, useState } from "react";

import type { Place } from "@edgeball/contract/places";
import type { Point } from "@edgeball/rules/geo";
import type { Camera } from "@edgeball/rules/map";

import { useWhereabouts } from "../position";

const NEIGHBOURHOOD_ZOOM = 13;
export const STREET_ZOOM = 15;

export const cameraAt = ({ lat, lng }: Point, zoom: number): Camera => ({
  lat,
  lng,
  zoom,
});

export function cameraOver(place: Place): Camera {
  if (place.kind !== "area") return cameraAt(place, STREET_ZOOM);
  return cameraAt(place, NEIGHBOURHOOD_ZOOM - (place.neighbourhood ? 0 : 1));
}

interface MapCamera {
  /** Where the app last sent the map. */
  target: Camera;
  /** Where the map is, which the player's own moves change too. */
  view: Camera;
  moveTo(camera: Camera): void;
  onSettle(camera: Camera): void;
}

/** Starts on the player. It returns to them when their position appears or their home changes, and not as they walk. */
export function useMapCamera(): MapCamera {
  const { point, isHome } = useWhereabouts();
  const start = cameraAt(point, NEIGHBOURHOOD_ZOOM);
  const [target, setTarget] = useState(start);
  const [view, setView] = useState(start);
  const moveTo = useCallback((camera: Camera) => {
    setTarget(camera);
    setView(camera);
  }, []);

  const origin = isHome ? `${point.lat} ${point.lng}` : "device";
  const [followed, setFollowed] = useState(origin);
  if (followed !== origin) {
    setFollowed(origin);
    moveTo(start);
  }

  return { target, view, moveTo, onSettle: setView };
}
