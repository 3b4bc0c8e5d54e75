import { useMemo, useState } from "react";
import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useDebounce } from "use-debounce";

import type { Table } from "@edgeball/contract/locations";
import type { PinCheck, Place } from "@edgeball/contract/places";
import { boxAround, distanceKm, type Point } from "@edgeball/rules/geo";
import type { Camera } from "@edgeball/rules/map";
import { DUPLICATE_WITHIN_METRES } from "@edgeball/rules/tables";

import { useMe } from "../auth/me";
import { useApi } from "../runtime/hooks";
import { nearestFirst } from "./area";
import { cameraAt } from "./camera";

/** The place that a pin is measured against. */
export type Anchor = Pick<Place, "id" | "kind" | "name" | "lat" | "lng">;

const MEASURE_EVERY = 250;
const NEIGHBOURS_WITHIN_KM = 0.4;

/** How a place is first shown, and how far from its centre an earlier pin may well belong to it. */
const EXTENTS: Record<Place["kind"], { zoom: number; km: number }> = {
  address: { zoom: 17, km: 0.2 },
  street: { zoom: 16, km: 2 },
  park: { zoom: 16, km: 1 },
  area: { zoom: 15, km: 10 },
};

export function startingCamera(place: Anchor, earlier?: Point): Camera {
  const { zoom, km } = EXTENTS[place.kind];
  const start = earlier && distanceKm(place, earlier) <= km ? earlier : place;
  return cameraAt(start, zoom);
}

/** The player's home area, if the server knows no streets around `near` and lets it stand as the address. */
export function useHomeAsAnchor(near: Point): Anchor | undefined {
  const me = useMe();
  const id = me.homePlaceId;
  const { data } = useQuery(
    useApi().places.checkPin.queryOptions({
      input: { id, lat: near.lat, lng: near.lng },
    }),
  );
  if (data?.verdict !== "unchecked") return undefined;
  const name = me.neighbourhood ?? me.city;
  return { id, kind: "area", name, lat: me.homeLat, lng: me.homeLng };
}

// To about ten centimetres.
const rounded = ({ lat, lng }: Point): Point => ({
  lat: Number(lat.toFixed(6)),
  lng: Number(lng.toFixed(6)),
});

export interface PlacedPin {
  pin: Point;
  setPin(pin: Point): void;
  check: UseQueryResult<PinCheck>;
  /** The server has passed the pin where it stands now. */
  isAccepted: boolean;
  neighbours: Table[];
  duplicates: Table[];
}

/** A pin that is measured against its place as it moves. */
export function usePlacedPin(
  place: Anchor,
  start: Point,
  tableId?: string,
): PlacedPin {
  const api = useApi();
  const [pin, setPin] = useState(() => rounded(start));
  const [measured] = useDebounce(pin, MEASURE_EVERY, {
    maxWait: MEASURE_EVERY,
  });
  const passing = { placeholderData: keepPreviousData, gcTime: 0 };

  const check = useQuery(
    api.places.checkPin.queryOptions({
      input: { id: place.id, ...measured },
      ...passing,
    }),
  );
  const around = useQuery(
    api.locations.map.queryOptions({
      input: {
        ...boxAround(measured, NEIGHBOURS_WITHIN_KM),
        unconfirmed: true,
      },
      ...passing,
    }),
  ).data;
  const neighbours = useMemo(
    () => around?.tables.filter(({ id }) => id !== tableId) ?? [],
    [around, tableId],
  );

  const isCurrent = distanceKm(pin, measured) === 0 && !check.isPlaceholderData;
  return {
    pin,
    setPin: (moved) => setPin(rounded(moved)),
    check,
    isAccepted:
      isCurrent && check.isSuccess && check.data.verdict !== "too_far",
    neighbours,
    duplicates: nearestFirst(pin, neighbours).filter(
      (table) => distanceKm(pin, table) * 1000 <= DUPLICATE_WITHIN_METRES,
    ),
  };
}
