import "leaflet/dist/leaflet.css";

import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactNode,
} from "react";
import L from "leaflet";
import { createPortal } from "react-dom";

import { MAP_COLORS } from "@edgeball/mobile/src/device/map-style";
import {
  MARKER_SIZE,
  ZOOM_RANGE,
  type MapMarker,
  type MapViewProps,
} from "@edgeball/mobile/src/device/map-view";
import { useIsOnline } from "@edgeball/mobile/src/lib/runtime/connectivity";
import { useDevice } from "@edgeball/mobile/src/lib/runtime/hooks";
import type { Point } from "@edgeball/rules/geo";
import { fonts, GUTTER, palette } from "@edgeball/ui";

import { groundLayer } from "./basemap/ground";
import { showPlaceNames } from "./basemap/place-names";
import { nearestCopy } from "./basemap/world-copies";

const styles = (inset: number): string => `
  :scope { position: absolute; inset: 0; z-index: 0; background: ${MAP_COLORS.ground}; font-family: ${fonts.plex}; outline: none; }
  .leaflet-bottom .leaflet-control-scale { margin: 0 0 ${inset + 10}px ${GUTTER}px; }
  .leaflet-control-scale-line { border-width: 1px; border-color: ${palette.outline}; background: ${MAP_COLORS.ground}; color: ${MAP_COLORS.label}; text-shadow: none; }
  .place-name { color: ${MAP_COLORS.label}; text-align: center; white-space: nowrap; text-shadow: 0 0 4px ${MAP_COLORS.ground}; }
  .place-name.town { font: 14px/20px ${fonts["plex-medium"]}; }
  .place-name.neighbourhood { font-size: 10px; line-height: 20px; letter-spacing: 1px; text-transform: uppercase; }`;

function toPoint(latLng: L.LatLng): Point {
  const { lat, lng } = latLng.wrap();
  return { lat, lng };
}

function LeafletMarker({
  map,
  marker,
}: {
  map: L.Map;
  marker: MapMarker;
}): ReactNode {
  const { lat, lng, label } = marker;
  const isButton = Boolean(marker.onPress);
  const [html] = useState(() => document.createElement("div"));
  const press = useEffectEvent(() => marker.onPress?.());

  useEffect(() => {
    const layer = L.marker(nearestCopy(map, { lat, lng }), {
      icon: L.divIcon({
        html,
        className: "",
        iconSize: [MARKER_SIZE, MARKER_SIZE],
      }),
      interactive: isButton,
      keyboard: isButton,
      autoPanOnFocus: false,
      zIndexOffset: isButton ? 0 : -1000,
    })
      .on("click keypress", () => press())
      .addTo(map);
    layer.getElement()?.setAttribute("role", isButton ? "button" : "img");
    layer.getElement()?.setAttribute("aria-label", label);

    const follow = (): void =>
      void layer.setLatLng(nearestCopy(map, { lat, lng }));
    map.on("moveend", follow);
    return () => void map.off("moveend", follow).removeLayer(layer);
  }, [map, html, lat, lng, label, isButton]);

  return createPortal(marker.view, html);
}

/** The browser's stand-in for Google Maps. It asks no host but the dev server. */
export function LeafletMap(props: MapViewProps): ReactNode {
  const { camera, markers, inset } = props;
  const { lat, lng, metres } = props.circle ?? {};
  const { serverUrl } = useDevice();
  const isOnline = useIsOnline();
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<L.Map>();
  const latest = useEffectEvent(() => props);

  useEffect(() => {
    const element = container.current as HTMLDivElement;
    const created = L.map(element, {
      center: latest().camera,
      zoom: latest().camera.zoom,
      minZoom: ZOOM_RANGE.min,
      maxZoom: ZOOM_RANGE.max,
      zoomControl: false,
      attributionControl: false,
      fadeAnimation: false,
      trackResize: false,
      // Its timer outlives a map that is closed in mid-zoom, and then throws.
      zoomAnimation: false,
    });
    const centre = (): Point => toPoint(created.getCenter());
    created
      .addControl(L.control.scale({ imperial: false }))
      .on("move", () => latest().onMove?.(centre()))
      .on("moveend", () =>
        latest().onSettle({ ...centre(), zoom: created.getZoom() }),
      )
      .on("click", ({ latlng }) => latest().onPress?.(toPoint(latlng)));
    const resizes = new ResizeObserver(
      () => element.clientWidth && created.invalidateSize(),
    );
    resizes.observe(element);
    setMap(created);
    return () => {
      resizes.disconnect();
      created.remove();
    };
  }, []);

  useEffect(() => {
    map?.setView(nearestCopy(map, camera), camera.zoom);
  }, [map, camera]);

  // Drawn afresh when the connection comes back.
  const [outages, setOutages] = useState({ isOnline, ended: 0 });
  if (outages.isOnline !== isOnline)
    setOutages({ isOnline, ended: outages.ended + Number(isOnline) });
  useEffect(() => {
    if (!map) return;
    const ground = groundLayer(serverUrl, (areLoaded) =>
      latest().onTiles?.(areLoaded),
    ).addTo(map);
    const hideNames = showPlaceNames(map, serverUrl);
    return () => {
      ground.remove();
      hideNames();
    };
  }, [map, serverUrl, outages.ended]);

  useEffect(() => {
    if (!map || lat === undefined || lng === undefined || !metres) return;
    const circle = L.circle([lat, lng], {
      radius: metres,
      weight: 1,
      color: MAP_COLORS.circle,
      fillColor: MAP_COLORS.circleFill,
      fillOpacity: 1,
      interactive: false,
    }).addTo(map);
    return () => void circle.remove();
  }, [map, lat, lng, metres]);

  return (
    <div ref={container} role="application" aria-label="Map">
      <style>{`@scope { ${styles(inset)} }`}</style>
      {map &&
        markers.map((marker) => (
          <LeafletMarker key={marker.key} map={map} marker={marker} />
        ))}
    </div>
  );
}
