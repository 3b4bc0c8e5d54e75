import { z } from "zod";

import { ELIGIBILITIES } from "@edgeball/rules/eligibility";
import {
  MAX_NOTE_LENGTH,
  RADII_KM,
  REQUEST_STATUSES,
  REQUEST_TYPES,
  WIDEST_RADIUS_KM,
} from "@edgeball/rules/requests";

import {
  byId,
  id,
  instant,
  orderedRange,
  origin,
  ownId,
  ownInstant,
  pageOf,
  paging,
  prose,
  ratingBound,
} from "./fields";
import { tableFactsSchema, tableSchema } from "./locations";
import { playerSchema } from "./profiles";
import { route } from "./route";

export const requestType = z.enum(
  REQUEST_TYPES,
  "The type is match, training or casual.",
);
export const radiusChoice = z.literal(
  RADII_KM,
  "The radius is 2, 5, 10 or 25 km.",
);

/** A table and a time window: the core of a request and of a proposal. */
export const slot = z.object({
  locationId: z.guid("Choose a table."),
  startsAt: instant,
  endsAt: instant,
});
export type Slot = z.infer<typeof slot>;

export const requestNote = prose(
  0,
  MAX_NOTE_LENGTH,
  `A note has up to ${MAX_NOTE_LENGTH} characters.`,
);

export const requestForm = slot
  .extend({
    type: requestType,
    minRating: ratingBound.nullish(),
    maxRating: ratingBound.nullish(),
    note: requestNote.nullish(),
  })
  .check(orderedRange);
export type RequestForm = z.infer<typeof requestForm>;

export const requestSchema = z.object({
  id: ownId,
  creatorId: ownId,
  creator: playerSchema,
  type: requestType,
  locationId: ownId,
  location: tableSchema,
  distanceKm: z.number(),
  startsAt: ownInstant,
  endsAt: ownInstant,
  minRating: z.number().nullable(),
  maxRating: z.number().nullable(),
  note: z.string().nullable(),
  status: z.enum(REQUEST_STATUSES),
  joinedBy: ownId.nullable().describe("Shown to the two players only"),
  isFriend: z.boolean(),
  eligibility: z.enum(ELIGIBILITIES),
});
export type MatchRequest = z.infer<typeof requestSchema>;

const requestDetailSchema = requestSchema.extend({
  location: tableFactsSchema,
});
export type RequestDetail = z.infer<typeof requestDetailSchema>;

const typeList = z.array(requestType).max(10);
const commaSeparated = z.string().transform((text) =>
  text
    .split(",")
    .map((part) => part.trim())
    .filter(Boolean),
);

export const playFilters = z.object({
  types: z.union([typeList, commaSeparated.pipe(typeList)]).optional(),
  minRating: ratingBound.optional(),
  maxRating: ratingBound.optional(),
});

const countQuery = origin.safeExtend(playFilters.shape).check(orderedRange);
export type CountQuery = z.infer<typeof countQuery>;

const playQuery = countQuery.safeExtend({
  ...paging.shape,
  radiusKm: z
    .number(`The radius is up to ${WIDEST_RADIUS_KM} km.`)
    .positive()
    .max(WIDEST_RADIUS_KM)
    .default(5),
  sort: z.enum(["soonest", "nearest"]).default("soonest"),
  locationId: id
    .optional()
    .describe("Only requests at this table, whatever the radius"),
  from: instant.optional().describe("Only requests that end after this"),
  until: instant.optional().describe("Only requests that start before this"),
});
export type PlayQuery = z.infer<typeof playQuery>;

const radiusCountSchema = z.object({
  radiusKm: radiusChoice,
  matching: z.number(),
  unfiltered: z.number(),
});
export type RadiusCount = z.infer<typeof radiusCountSchema>;

const change = (verb: string, summary: string) =>
  route("player", "POST", `/match-requests/{id}/${verb}`, summary).input(byId);

export const requests = {
  list: route(
    "player",
    "GET",
    "/match-requests",
    "List other players' open requests",
  )
    .input(playQuery)
    .output(pageOf(requestSchema)),
  counts: route(
    "player",
    "GET",
    "/match-requests/counts",
    "Count the open requests within each radius",
  )
    .input(countQuery)
    .output(z.object({ radii: z.array(radiusCountSchema) })),
  get: route("player", "GET", "/match-requests/{id}", "Read a request")
    .input(byId)
    .output(requestDetailSchema),
  create: route("player", "POST", "/match-requests", "Post a request")
    .input(requestForm)
    .output(requestDetailSchema),
  update: route(
    "player",
    "PUT",
    "/match-requests/{id}",
    "Edit your open request",
  )
    .input(requestForm.safeExtend(byId.shape))
    .output(requestDetailSchema),
  join: change("join", "Join a request, and open the chat").output(
    z.object({ chatId: ownId }),
  ),
  leave: change("leave", "Leave a request that you joined").output(
    requestDetailSchema,
  ),
  release: change(
    "release",
    "Release the player who joined your request",
  ).output(requestDetailSchema),
  cancel: change("cancel", "Cancel your request").output(requestDetailSchema),
};
