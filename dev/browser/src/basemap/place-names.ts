import L from "leaflet";

import type { Point } from "@edgeball/rules/geo";
import { boxInView } from "@edgeball/rules/map";

import { nearestCopy } from "./world-copies";

interface PlaceName extends Point {
  name: string;
  isTown: boolean;
}

const LETTER_WIDTH = 9;
const LINE_HEIGHT = 20;
const AIR = 20;

/** Takes the places in order, and leaves out each name that would touch an earlier one. */
function layOut(map: L.Map, places: PlaceName[]): L.Marker[] {
  const taken: L.Bounds[] = [];
  return places.flatMap(({ name, isTown, ...point }) => {
    const position = nearestCopy(map, point);
    const iconSize = L.point(name.length * LETTER_WIDTH, LINE_HEIGHT);
    const centre = map.project(position);
    const reach = iconSize.divideBy(2).add([AIR / 2, AIR]);
    const bounds = L.bounds(centre.subtract(reach), centre.add(reach));
    if (taken.some((other) => other.intersects(bounds))) return [];
    taken.push(bounds);

    const html = document.createElement("span");
    html.textContent = name;
    const className = `place-name ${isTown ? "town" : "neighbourhood"}`;
    return L.marker(position, {
      icon: L.divIcon({ html, className, iconSize }),
      pane: "shadowPane",
      interactive: false,
      keyboard: false,
    });
  });
}

/** Writes town and neighbourhood names under the pins. Gives the function that stops it. */
export function showPlaceNames(map: L.Map, serverUrl: string): () => void {
  const names = L.layerGroup().addTo(map);
  let latest = 0;

  async function write(): Promise<void> {
    const turn = ++latest;
    const zoom = map.getZoom();
    const { lat, lng } = map.getCenter().wrap();
    const { x: width, y: height } = map.getSize();
    const { south, north, west, east } = boxInView(
      { lat, lng, zoom },
      { width, height },
    );
    // Offline, the names that are there stay.
    const places = await fetch(
      `${serverUrl}/dev/basemap/names?south=${south}&north=${north}&west=${west}&east=${east}&zoom=${zoom}`,
    )
      .then((response) => response.json() as Promise<PlaceName[]>)
      .catch(() => null);
    if (!places || turn !== latest) return;
    names.clearLayers();
    for (const name of layOut(map, places)) names.addLayer(name);
  }

  void write();
  map.on("moveend", write);
  return () => {
    latest++;
    map.off("moveend", write).removeLayer(names);
  };
}
