import { z } from "zod";

import { TABLE_KINDS, TABLE_STATUSES } from "@edgeball/rules/tables";

import { byId, origin, ownId, pageOf, paging, searchText } from "./fields";
import { route } from "./route";

/** How a location appears on a request, a game or in a list. */
export const tableSchema = z.object({
  id: ownId,
  name: z.string(),
  kind: z.enum(TABLE_KINDS),
  lat: z.number(),
  lng: z.number(),
  tableCount: z.number(),
  lit: z.boolean().nullable(),
  status: z.enum(TABLE_STATUSES),
});
export type Table = z.infer<typeof tableSchema>;

/** Null means that nobody has said. */
export const tableFactsSchema = tableSchema.extend({
  surface: z.string().nullable(),
  covered: z.boolean().nullable(),
  accessNote: z.string().nullable(),
  openingHours: z.string().nullable(),
});
export type TableFacts = z.infer<typeof tableFactsSchema>;

const nearbyTableSchema = tableFactsSchema.extend({ distanceKm: z.number() });
export type NearbyTable = z.infer<typeof nearbyTableSchema>;

const tableQuery = origin.safeExtend({
  ...paging.shape,
  radiusKm: z.number().positive().max(100).default(25),
  q: searchText.optional(),
});
export type TableQuery = z.infer<typeof tableQuery>;

export const locations = {
  list: route("player", "GET", "/locations", "List tables, nearest first")
    .input(tableQuery)
    .output(pageOf(nearbyTableSchema)),
  get: route("player", "GET", "/locations/{id}", "Read a table")
    .input(byId)
    .output(tableFactsSchema),
};
