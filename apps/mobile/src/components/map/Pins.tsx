import type { ReactNode } from "react";
import { View } from "react-native";

import type { Table } from "@edgeball/contract/locations";
import type { Place } from "@edgeball/contract/places";
import type { Point } from "@edgeball/rules/geo";
import { palette } from "@edgeball/ui";

import { MARKER_SIZE, type MapMarker } from "../../device/map-view";
import type { Pin } from "../../lib/tables/pins";
import { shortCount } from "../../lib/tables/words";
import { MapPinIcon } from "../icons";
import { lookOf } from "../tables/kind-looks";
import { Text } from "../Text";

function TouchArea({ children }: { children: ReactNode }): ReactNode {
  return (
    <View
      // Android sizes a marker by its first native view.
      collapsable={false}
      className="items-center justify-center"
      style={{ width: MARKER_SIZE, height: MARKER_SIZE }}
    >
      {children}
    </View>
  );
}

function TablePin({ table }: { table: Table }): ReactNode {
  const { Icon, color } = lookOf(table);
  return table.status === "pending" ? (
    <View className="size-8.5 items-center justify-center rounded-full border-2 border-dashed border-amber bg-amber-tint">
      <Icon size={18} color={palette[color]} />
    </View>
  ) : (
    <View
      className="size-9 items-center justify-center rounded-full border-2 border-page"
      style={{ backgroundColor: palette[color] }}
    >
      <Icon size={18} weight="fill" color={palette.page} />
    </View>
  );
}

export const tableMarker = (table: Table): MapMarker => ({
  key: `${table.id} ${table.kind} ${table.status}`,
  lat: table.lat,
  lng: table.lng,
  label: `${table.name}, ${table.status === "pending" ? "unconfirmed " : ""}${table.kind} table`,
  view: (
    <TouchArea>
      <TablePin table={table} />
    </TouchArea>
  ),
});

export const clusterMarker = ({ lat, lng, count }: Pin): MapMarker => ({
  key: `${count} ${lat} ${lng}`,
  lat,
  lng,
  label: `${count} places to play, zoom in`,
  view: (
    <TouchArea>
      <View
        className={`items-center justify-center rounded-full border border-accent bg-raised ${count < 100 ? "size-8" : "size-10"}`}
      >
        <Text size={count < 1000 ? "sm" : "xs"} medium allowFontScaling={false}>
          {shortCount(count)}
        </Text>
      </View>
    </TouchArea>
  ),
});

export const placeMarker = ({ id, name, lat, lng }: Place): MapMarker => ({
  key: id,
  lat,
  lng,
  label: name,
  view: (
    <TouchArea>
      <View className="size-8 items-center justify-center rounded-full border-2 border-page bg-ink">
        <MapPinIcon size={18} weight="fill" color={palette.page} />
      </View>
    </TouchArea>
  ),
});

export const ownMarker = (point: Point): MapMarker => ({
  ...point,
  key: "own",
  label: "Your position",
  view: (
    <TouchArea>
      <View className="size-7 items-center justify-center rounded-full bg-blue-tint">
        <View className="size-4 rounded-full border-2 border-ink bg-blue" />
      </View>
    </TouchArea>
  ),
});
