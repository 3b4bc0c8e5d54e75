import type { Page } from "@edgeball/contract/fields";
import type { Place, PlaceQuery } from "@edgeball/contract/places";

import type { Context } from "../../context";
import { EMPTY_PAGE, mapPage, pageByOffset } from "../../lib/paging";
import { toSearchKey } from "../../lib/search-key";
import {
  selectBestPlaces,
  type PlaceRow,
  type Reading,
} from "../../repositories/places";
import { countryName } from "./countries";

const MAX_WORDS = 8;

/** "hackney london" may be one name, Hackney in London, or London in Hackney. */
function readingsOf(key: string): Reading[] {
  const words = key.split(" ").slice(0, MAX_WORDS);
  const readings = [{ name: key, around: "", isPrefix: key.length > 1 }];
  for (let cut = 1; cut < words.length; cut++) {
    const head = words.slice(0, cut).join(" ");
    const tail = words.slice(cut).join(" ");
    readings.push(
      { name: head, around: tail, isPrefix: head.length > 3 },
      { name: tail, around: head, isPrefix: tail.length > 2 },
    );
  }
  return readings;
}

const toPlace = ({
  id,
  name,
  cityId,
  city,
  region,
  countryCode,
  lat,
  lng,
}: PlaceRow): Place => ({
  id,
  name,
  neighbourhood: id === cityId ? null : name,
  city,
  region,
  country: countryName(countryCode),
  countryCode,
  lat,
  lng,
});

export async function findPlaces(
  ctx: Context,
  query: PlaceQuery,
): Promise<Page<Place>> {
  const key = toSearchKey(query.q);
  if (!key) return EMPTY_PAGE;
  return mapPage(
    await pageByOffset(query, (slice) =>
      selectBestPlaces(ctx.db, readingsOf(key), slice),
    ),
    toPlace,
  );
}
