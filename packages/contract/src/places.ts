import { z } from "zod";

import { pageOf, paging, searchText } from "./fields";
import { route } from "./route";

export const placeSchema = z.object({
  id: z.string(),
  name: z.string(),
  neighbourhood: z.string().nullable(),
  city: z.string(),
  region: z.string().nullable(),
  country: z.string(),
  countryCode: z.string(),
  lat: z.number(),
  lng: z.number(),
});
export type Place = z.infer<typeof placeSchema>;

const placeQuery = paging.extend({ q: searchText });
export type PlaceQuery = z.infer<typeof placeQuery>;

export const places = {
  search: route("account", "GET", "/places", "Search places, best first")
    .input(placeQuery)
    .output(pageOf(placeSchema)),
};
