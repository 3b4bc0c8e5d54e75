import type { Page } from "@edgeball/contract/fields";
import type { Place, PlaceQuery } from "@edgeball/contract/places";

import type { Context } from "../../context";
import { EMPTY_PAGE, pageByOffset } from "../../lib/paging";
import { toSearchKey } from "../../lib/search-key";
import {
  selectBestLandmarks,
  type LandmarkHit,
} from "../../repositories/landmarks";
import { selectBestPlaces, type Area } from "../../repositories/places";
import type { Viewer } from "../../repositories/sessions";
import { countryName } from "./countries";
import { areaReadings, landmarkReadings } from "./readings";

/** An address's id is its street's, this mark and its number. */
export const NUMBER_MARK = "_";

const areaAsPlace = ({ cityId, ...area }: Area): Place => ({
  ...area,
  kind: "area",
  neighbourhood: area.id === cityId ? null : area.name,
  country: countryName(area.countryCode),
});

const landmarkAsPlace = ({ area, landmark, house }: LandmarkHit): Place => ({
  ...areaAsPlace(area),
  ...landmark,
  ...(house && {
    id: landmark.id + NUMBER_MARK + house.numberKey,
    kind: "address",
    name: `${landmark.name} ${house.number}`,
    lat: house.lat,
    lng: house.lng,
  }),
});

export async function findPlaces(
  ctx: Context,
  query: PlaceQuery,
  viewer?: Viewer | null,
): Promise<Page<Place>> {
  const key = toSearchKey(query.q);
  if (!key) return EMPTY_PAGE;

  return pageByOffset(query, async ({ offset, limit }) => {
    const ranking = {
      lat: query.lat ?? viewer?.homeLat,
      lng: query.lng ?? viewer?.homeLng,
      limit: offset + limit,
    };
    const areas = await selectBestPlaces(ctx.db, areaReadings(key), ranking);
    const landmarks = query.only
      ? []
      : await selectBestLandmarks(ctx.db, landmarkReadings(query.q), ranking);
    return [
      ...areas.map((hit) => ({ ...hit, place: areaAsPlace(hit.area) })),
      ...landmarks.map((hit) => ({ ...hit, place: landmarkAsPlace(hit) })),
    ]
      .sort((a, b) => b.score - a.score)
      .slice(offset, offset + limit)
      .map(({ place }) => place);
  });
}
