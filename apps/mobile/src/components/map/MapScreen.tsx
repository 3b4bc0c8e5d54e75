import { useMemo, useState, type ReactNode } from "react";
import { Dimensions, Keyboard, View } from "react-native";
import { router } from "expo-router";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { Place } from "@edgeball/contract/places";
import { boxInView, type Size } from "@edgeball/rules/map";

import { MAP_COLORS } from "../../device/map-style";
import { ZOOM_RANGE, type MapMarker } from "../../device/map-view";
import { openScreen } from "../../lib/navigation";
import { useWhereabouts } from "../../lib/position";
import { useDevice, usePreference } from "../../lib/runtime/hooks";
import { useSearch } from "../../lib/search";
import { useSystemBack } from "../../lib/system-back";
import { MAP_LAYERS, useMapArea } from "../../lib/tables/area";
import {
  cameraAt,
  cameraOver,
  STREET_ZOOM,
  useMapCamera,
} from "../../lib/tables/camera";
import { indexPins, pinsIn, type Pin } from "../../lib/tables/pins";
import { Button } from "../Button";
import { IconButton } from "../IconButton";
import { CrosshairIcon, ListIcon, MapTrifoldIcon, PlusIcon } from "../icons";
import { Text } from "../Text";
import { SearchBox } from "../TextField";
import { LayerChips } from "./LayerChips";
import { MapList } from "./MapList";
import { MapNotices, MapOfflineStrip } from "./MapNotices";
import { NearestTableCard } from "./NearestTableCard";
import { Overlay } from "./Overlay";
import { clusterMarker, ownMarker, placeMarker, tableMarker } from "./Pins";
import { PlaceMatches } from "./PlaceMatches";

/** Pins are loaded a little past the edges, so that a short pan finds them there. */
const OVERSCAN = 120;

export function MapScreen(): ReactNode {
  const { MapView } = useDevice();
  const { top } = useSafeAreaInsets();
  const { point, isHome, locate } = useWhereabouts();
  const { target, view, moveTo, onSettle } = useMapCamera();
  const search = useSearch();
  const [layers, setLayers] = usePreference(MAP_LAYERS);
  const [{ width, height }, setSize] = useState<Size>(Dimensions.get("window"));
  const [dockHeight, setDockHeight] = useState(0);
  const [hasTiles, setHasTiles] = useState(true);
  const [showsList, setShowsList] = useState(false);
  const [searched, setSearched] = useState<Place>();

  const box = useMemo(
    () =>
      boxInView(view, { width: width + OVERSCAN, height: height + OVERSCAN }),
    [view, width, height],
  );
  const state = useMapArea(box, layers);
  const index = useMemo(() => indexPins(state.area), [state.area]);
  const pins = useMemo(() => {
    const closer = Math.min(ZOOM_RANGE.max, Math.round(view.zoom) + 2);
    const markerOf = ({ table, ...pin }: Pin): MapMarker =>
      table
        ? {
            ...tableMarker(table),
            onPress: () => openScreen("table", table.id),
          }
        : {
            ...clusterMarker(pin),
            onPress: () => moveTo(cameraAt(pin, closer)),
          };
    return pinsIn(index, box, view).map(markerOf);
  }, [index, box, view, moveTo]);

  const isCovered = showsList || search.q !== "";
  const markers = [
    ...(isHome ? [] : [ownMarker(point)]),
    ...(searched && searched.kind !== "area" ? [placeMarker(searched)] : []),
    ...pins,
  ];
  const add = (): void => router.push("/table/new");
  useSystemBack(
    () => (search.q ? search.setText("") : setShowsList(false)),
    isCovered,
  );

  async function showPosition(): Promise<void> {
    const position = await locate();
    if (position) moveTo(cameraAt(position, STREET_ZOOM));
  }

  return (
    <View
      className="flex-1"
      style={{ backgroundColor: MAP_COLORS.ground }}
      // A tab that is out of sight can measure as nothing.
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width && setSize(layout)
      }
    >
      <MapView
        camera={target}
        markers={isCovered ? [] : markers}
        inset={dockHeight}
        onSettle={onSettle}
        onPress={() => Keyboard.dismiss()}
        onTiles={setHasTiles}
      />
      <Overlay
        className={`flex-1 gap-2 ${isCovered ? "bg-page" : ""}`}
        isSolid={isCovered}
      >
        <View style={{ paddingTop: top }} className="pb-1">
          <MapOfflineStrip hasTiles={hasTiles} />
        </View>
        <View className="px-5">
          <SearchBox label="Search a place" search={search} />
        </View>
        {search.q ? (
          <PlaceMatches
            q={search.q}
            near={view}
            onChoose={(place) => {
              search.setText("");
              setSearched(place);
              moveTo(cameraOver(place));
            }}
          />
        ) : (
          <>
            <LayerChips layers={layers} onChange={setLayers} />
            {showsList ? (
              <MapList
                state={state}
                box={boxInView(view, { width, height })}
                onAdd={add}
              />
            ) : (
              <MapNotices state={state} />
            )}
            <Overlay
              className={`absolute right-0 bottom-0 left-0 gap-2.5 px-5 ${showsList ? "border-t border-hairline bg-page pt-3" : ""}`}
              isSolid={showsList}
              onLayout={({ nativeEvent }) =>
                setDockHeight(nativeEvent.layout.height)
              }
            >
              <Overlay className="flex-row gap-2">
                <Button
                  variant="secondary"
                  label={showsList ? "Map" : "List"}
                  icon={showsList ? MapTrifoldIcon : ListIcon}
                  onPress={() => setShowsList(!showsList)}
                />
                <Overlay className="flex-1" />
                <IconButton
                  variant="secondary"
                  icon={CrosshairIcon}
                  label="My position"
                  onPress={showPosition}
                />
                <IconButton
                  variant="primary"
                  icon={PlusIcon}
                  label="Add a table"
                  onPress={add}
                />
              </Overlay>
              {!showsList && (
                <NearestTableCard kind={layers.kind} onAdd={add} />
              )}
              <Text
                size="xs"
                tone="muted"
                maxFontSizeMultiplier={1}
                className="-mx-5 bg-page px-5 py-0.5 text-right"
              >
                © OpenStreetMap contributors · GeoNames
              </Text>
            </Overlay>
          </>
        )}
      </Overlay>
    </View>
  );
}
