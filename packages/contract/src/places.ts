import { z } from "zod";

import { line, origin, pageOf, paging, point, searchText } from "./fields";
import { route } from "./route";

export const placeId = line(1, 100, "Choose a place from the search.");

/** An area is a town or a neighbourhood. The other kinds carry the names of the area nearest to them. */
export const placeSchema = z.object({
  id: z.string(),
  kind: z.enum(["area", "address", "street", "park"]),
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

const placeQuery = origin.safeExtend({
  ...paging.shape,
  q: searchText,
  only: z.literal("areas").optional(),
});
export type PlaceQuery = z.infer<typeof placeQuery>;

/** "unchecked" lets a town stand as the address where the server knows no streets. */
const pinCheckSchema = z.object({
  metres: z.number(),
  verdict: z.enum(["near", "unchecked", "too_far"]),
  message: z.string(),
});
export type PinCheck = z.infer<typeof pinCheckSchema>;

export const places = {
  search: route("account", "GET", "/places", "Search places, best first")
    .input(placeQuery)
    .output(pageOf(placeSchema)),
  checkPin: route(
    "player",
    "GET",
    "/places/{id}/check",
    "Check that a pin is close enough to a place",
  )
    .input(point.extend({ id: placeId }))
    .output(pinCheckSchema),
};
