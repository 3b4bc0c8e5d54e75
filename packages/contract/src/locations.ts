import { z } from "zod";

import { TABLE_KINDS, TABLE_STATUSES } from "@edgeball/rules/tables";

import {
  byId,
  id,
  origin,
  ownId,
  ownInstant,
  pageOf,
  paging,
  photoFile,
  point,
  searchText,
} from "./fields";
import { route } from "./route";
import { newTableForm, tableEditForm, tableKind } from "./table-forms";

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
  kind: tableKind.optional(),
});
export type TableQuery = z.infer<typeof tableQuery>;

/** How far a new table or an edit is on its way to approval. */
const approvalSchema = z.object({
  confirmations: z.number(),
  confirmedByMe: z.boolean(),
  isMine: z.boolean(),
  addressUnchecked: z.boolean(),
});
export type Approval = z.infer<typeof approvalSchema>;

const editSchema = approvalSchema.extend({
  id: ownId,
  changes: tableFactsSchema.omit({ id: true, status: true }).partial(),
});
export type TableEdit = z.infer<typeof editSchema>;

const photoSchema = z.object({
  id: ownId,
  url: z.string(),
  isMine: z.boolean(),
});
export type TablePhoto = z.infer<typeof photoSchema>;

const tableDetailSchema = tableFactsSchema.extend({
  ...approvalSchema.shape,
  updatedAt: ownInstant,
  photos: z.array(photoSchema),
  edits: z
    .array(editSchema)
    .describe("Waiting for approval: your own, then the newest"),
});
export type TableDetail = z.infer<typeof tableDetailSchema>;

const mapQuery = z
  .object({
    south: point.shape.lat,
    north: point.shape.lat,
    west: point.shape.lng.describe('Greater than "east" across 180°'),
    east: point.shape.lng,
    kind: tableKind.optional(),
    unconfirmed: z.boolean().default(false).describe("Also pending tables"),
  })
  .refine(
    ({ south, north }) => south <= north,
    `"south" can't be above "north".`,
  );
export type MapQuery = z.infer<typeof mapQuery>;

const clusterSchema = z.object({
  lat: z.number(),
  lng: z.number(),
  count: z.number(),
});
export type Cluster = z.infer<typeof clusterSchema>;

const mapAreaSchema = z.object({
  tables: z.array(tableFactsSchema),
  clusters: z.array(clusterSchema).describe("All the other tables"),
});
export type MapArea = z.infer<typeof mapAreaSchema>;

const change = (
  method: "POST" | "PATCH" | "DELETE",
  path: string,
  summary: string,
) =>
  route("player", method, `/locations${path}`, summary).output(
    tableDetailSchema,
  );

export const locations = {
  list: route("player", "GET", "/locations", "List tables, nearest first")
    .input(tableQuery)
    .output(pageOf(nearbyTableSchema)),
  map: route(
    "player",
    "GET",
    "/locations/map",
    "Read the tables in and just around a box, as at most 300 markers",
  )
    .input(mapQuery)
    .output(mapAreaSchema),
  get: route("player", "GET", "/locations/{id}", "Read a table")
    .input(byId)
    .output(tableDetailSchema),
  create: change("POST", "", "Add a table, which waits for approval").input(
    newTableForm,
  ),
  confirm: change("POST", "/{id}/confirm", "Confirm a pending table").input(
    byId,
  ),
  edit: change(
    "PATCH",
    "/{id}",
    "Change your pending table, or suggest an edit to any other",
  ).input(tableEditForm),
  withdrawEdit: change(
    "DELETE",
    "/{id}/edits/mine",
    "Withdraw your edit",
  ).input(byId),
  confirmEdit: change(
    "POST",
    "/{id}/edits/{editId}/confirm",
    "Confirm an edit",
  ).input(byId.extend({ editId: id })),
  addPhoto: change("POST", "/{id}/photos", "Add a photo of a table").input(
    byId.extend({ file: photoFile }),
  ),
  removePhoto: change(
    "DELETE",
    "/{id}/photos/{photoId}",
    "Remove your photo of a table",
  ).input(byId.extend({ photoId: id })),
};
