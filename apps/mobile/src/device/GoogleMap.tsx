import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactNode,
} from "react";
import { StyleSheet } from "react-native";
import MapView, {
  Circle,
  Marker,
  PROVIDER_GOOGLE,
  type Camera as GoogleCamera,
  type LatLng,
} from "react-native-maps";

import type { Point } from "@edgeball/rules/geo";
import type { Camera } from "@edgeball/rules/map";
import { SECOND } from "@edgeball/rules/time";

import { DARK_GOOGLE_STYLE, MAP_COLORS } from "./map-style";
import { ZOOM_RANGE, type MapMarker, type MapViewProps } from "./map-view";

/** Google reports tiles that have loaded, and never a failure. */
const TILE_PATIENCE = 10 * SECOND;
const TIME_TO_DRAW = SECOND / 2;

const toLatLng = ({ lat, lng }: Point): LatLng => ({
  latitude: lat,
  longitude: lng,
});

// On iOS the middle of a region that spans 180° can lie past it.
const toPoint = ({ latitude, longitude }: LatLng): Point => ({
  lat: latitude,
  lng: longitude > 180 ? longitude - 360 : longitude,
});

const toGoogleCamera = (camera: Camera): GoogleCamera => ({
  center: toLatLng(camera),
  zoom: camera.zoom,
  heading: 0,
  pitch: 0,
});

/** A marker that keeps tracking its view makes the map lag, and one that never does stays blank. */
function DrawnMarker({ marker }: { marker: MapMarker }): ReactNode {
  const [isDrawn, setIsDrawn] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsDrawn(true), TIME_TO_DRAW);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={toLatLng(marker)}
      anchor={{ x: 0.5, y: 0.5 }}
      zIndex={marker.onPress ? 1 : 0}
      accessibilityLabel={marker.label}
      tracksViewChanges={!isDrawn}
      onPress={() => marker.onPress?.()}
    >
      {marker.view}
    </Marker>
  );
}

export function GoogleMap({
  camera,
  markers,
  circle,
  inset,
  onMove,
  onSettle,
  onPress,
  onTiles,
}: MapViewProps): ReactNode {
  const map = useRef<MapView>(null);
  const [initialCamera] = useState(() => toGoogleCamera(camera));
  const [isReady, setIsReady] = useState(false);
  const [hasTiles, setHasTiles] = useState(false);

  useEffect(() => {
    if (isReady)
      map.current?.animateCamera(toGoogleCamera(camera), { duration: 300 });
  }, [camera, isReady]);

  const reportTiles = useEffectEvent(() => onTiles?.(hasTiles));
  useEffect(() => {
    const timer = setTimeout(() => reportTiles(), hasTiles ? 0 : TILE_PATIENCE);
    return () => clearTimeout(timer);
  }, [hasTiles]);

  // A region has no zoom. The camera can't be read from a map that has just closed.
  const reportCamera = (): void =>
    void map.current?.getCamera().then(
      ({ center, zoom = camera.zoom }) =>
        onSettle({ ...toPoint(center), zoom }),
      () => {},
    );

  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      provider={PROVIDER_GOOGLE}
      customMapStyle={DARK_GOOGLE_STYLE}
      loadingBackgroundColor={MAP_COLORS.ground}
      initialCamera={initialCamera}
      minZoomLevel={ZOOM_RANGE.min}
      maxZoomLevel={ZOOM_RANGE.max}
      // The same above and below, or the camera would aim beside the middle.
      mapPadding={
        isReady ? { top: inset, bottom: inset, left: 12, right: 12 } : undefined
      }
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      showsIndoors={false}
      poiClickEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onMapLoaded={() => setHasTiles(true)}
      onRegionChange={(region) => onMove?.(toPoint(region))}
      onRegionChangeComplete={reportCamera}
      onPress={({ nativeEvent }) => onPress?.(toPoint(nativeEvent.coordinate))}
    >
      {circle && (
        <Circle
          center={toLatLng(circle)}
          radius={circle.metres}
          strokeColor={MAP_COLORS.circle}
          fillColor={MAP_COLORS.circleFill}
        />
      )}
      {isReady &&
        markers.map((marker) => (
          <DrawnMarker key={marker.key} marker={marker} />
        ))}
    </MapView>
  );
}
