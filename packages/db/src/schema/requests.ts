import { sql } from "drizzle-orm";
import {
  boolean,
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core";

import { REQUEST_STATUSES, REQUEST_TYPES } from "@edgeball/rules/requests";

import { instant, position, primaryId } from "../columns";
import { locations } from "./locations";
import { profileRef } from "./profiles";

export const requestType = pgEnum("request_type", REQUEST_TYPES);
export const requestStatus = pgEnum("request_status", REQUEST_STATUSES);

export const matchRequests = pgTable(
  "match_requests",
  {
    id: primaryId(),
    creatorId: profileRef().notNull(),
    type: requestType().notNull(),
    locationId: uuid()
      .notNull()
      .references(() => locations.id),
    startsAt: instant().notNull(),
    endsAt: instant().notNull(),
    minRating: integer(),
    maxRating: integer(),
    note: text(),
    status: requestStatus().notNull().default("open"),
    joinedBy: profileRef(),
    createdAt: instant().notNull(),
    // Copies from the table and the creator, so that Play filters on one index.
    // Triggers keep them current while the request is open.
    ...position(),
    creatorRating: integer().notNull(),
    friendsOnly: boolean().notNull(),
  },
  (table) => {
    const isOpen = sql`${table.status} = 'open'`;
    return [
      index("match_requests_for_play")
        .on(
          table.lat,
          table.lng,
          table.endsAt,
          table.startsAt,
          table.type,
          table.creatorRating,
          table.friendsOnly,
          table.creatorId,
          table.id,
        )
        .where(isOpen),
      index("match_requests_to_expire").on(table.endsAt).where(isOpen),
      index("match_requests_by_creator").on(table.creatorId, table.createdAt),
      index("match_requests_by_location").on(table.locationId, table.endsAt),
      check(
        "match_requests_end_after_start",
        sql`${table.endsAt} > ${table.startsAt}`,
      ),
      check(
        "match_requests_matched_have_a_joiner",
        sql`(${table.status} = 'matched') = (${table.joinedBy} is not null)`,
      ),
    ];
  },
);

export const requestReleases = pgTable(
  "request_releases",
  {
    profileId: profileRef().notNull(),
    requestId: uuid()
      .notNull()
      .references(() => matchRequests.id, { onDelete: "cascade" }),
  },
  (table) => [primaryKey({ columns: [table.profileId, table.requestId] })],
);

export const playAlerts = pgTable(
  "play_alerts",
  {
    profileId: profileRef().primaryKey(),
    ...position(),
    radiusKm: integer().notNull(),
    types: requestType().array().notNull(),
    minRating: integer(),
    maxRating: integer(),
    // An alert that is off keeps its row, so that toggling it does not reset the daily cap.
    isOn: boolean().notNull().default(true),
    /** Newest first. */
    lastSentAt: instant().array().notNull().default([]),
  },
  (table) => [index("play_alerts_by_position").on(table.lat, table.lng)],
);
