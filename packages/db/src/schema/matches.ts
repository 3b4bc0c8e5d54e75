import { sql } from "drizzle-orm";
import {
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  smallint,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";

import {
  MATCH_CONTEXTS,
  MATCH_STATUSES,
  VOID_REASONS,
} from "@edgeball/rules/matches";
import type { BestOf, GameScore } from "@edgeball/rules/scores";

import { instant, primaryId } from "../columns";
import { profileRef } from "./profiles";

export const matchContext = pgEnum("match_context", MATCH_CONTEXTS);
export const matchStatus = pgEnum("match_status", MATCH_STATUSES);
export const matchVoidReason = pgEnum("match_void_reason", VOID_REASONS);

export const matches = pgTable(
  "matches",
  {
    id: primaryId(),
    playerAId: profileRef().notNull(),
    playerBId: profileRef().notNull(),
    bestOf: smallint().$type<BestOf>().notNull(),
    games: jsonb().$type<GameScore[]>().notNull(),
    winnerId: uuid().notNull(),
    context: matchContext().notNull(),
    /** The league or the tournament. */
    contextId: uuid(),
    status: matchStatus().notNull(),
    recordedBy: profileRef().notNull(),
    confirmerId: uuid().notNull(),
    playedAt: instant().notNull(),
    /** When it was recorded or last corrected. */
    submittedAt: instant().notNull(),
    reminded: boolean().notNull().default(false),
    wasDisputed: boolean().notNull().default(false),
    /** When it became confirmed or void. */
    settledAt: instant(),
    voidReason: matchVoidReason(),
    ratingDeltaA: integer(),
    ratingDeltaB: integer(),
  },
  (table) => {
    const pair = sql`${table.playerAId}, ${table.playerBId}`;
    const isUnconfirmed = sql`${table.status} in ('awaiting_confirmation', 'disputed')`;
    return [
      index("matches_by_pair").on(
        sql`least(${pair})`,
        sql`greatest(${pair})`,
        table.submittedAt,
      ),
      index("matches_by_context")
        .on(table.contextId, table.playedAt)
        .where(sql`${table.contextId} is not null`),
      index("matches_unconfirmed_by_a")
        .on(table.playerAId)
        .where(isUnconfirmed),
      index("matches_unconfirmed_by_b")
        .on(table.playerBId)
        .where(isUnconfirmed),
      index("matches_waiting")
        .on(table.reminded, table.submittedAt)
        .where(sql`${table.status} = 'awaiting_confirmation'`),
      index("matches_disputed")
        .on(table.recordedBy)
        .where(sql`${table.status} = 'disputed'`),
      index("matches_voided")
        .on(table.recordedBy, table.confirmerId, table.settledAt)
        .where(sql`${table.status} = 'void'`),
      check("matches_take_two", sql`${table.playerAId} <> ${table.playerBId}`),
      check(
        "matches_are_won_and_confirmed_by_a_player",
        sql`${table.winnerId} in (${pair}) and ${table.confirmerId} in (${pair})`,
      ),
      check(
        "matches_name_their_event",
        sql`(${table.context} = 'friendly') = (${table.contextId} is null)`,
      ),
    ];
  },
);

export const ratingHistory = pgTable(
  "rating_history",
  {
    id: primaryId(),
    profileId: profileRef().notNull(),
    matchId: uuid()
      .notNull()
      .references(() => matches.id),
    /** The player's nth rated match. Two can share an instant, so this is the order. */
    seq: integer().notNull(),
    won: boolean().notNull(),
    before: integer().notNull(),
    after: integer().notNull(),
    at: instant().notNull(),
  },
  (table) => [
    uniqueIndex("rating_history_in_order").on(table.profileId, table.seq),
    uniqueIndex("rating_history_once_per_match").on(
      table.matchId,
      table.profileId,
    ),
  ],
);
