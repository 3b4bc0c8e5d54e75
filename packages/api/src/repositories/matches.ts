import { and, desc, eq, gte, lte, not, or, sql, type SQL } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";

import type { Match, MatchSummary } from "@edgeball/contract/matches";
import type { Db } from "@edgeball/db";
import { matches } from "@edgeball/db/schema/matches";
import { profiles } from "@edgeball/db/schema/profiles";
import { DISTRUST_AFTER_VOID } from "@edgeball/rules/matches";
import { HOUR } from "@edgeball/rules/time";

import type { Slice } from "../lib/paging";
import { prepared } from "./prepared";
import { isActive, playerColumns } from "./profiles";
import { iso, only, param, type Operand } from "./sql";

export type MatchRow = typeof matches.$inferSelect;
type NewMatch = typeof matches.$inferInsert;

const playerA = alias(profiles, "player_a");
const playerB = alias(profiles, "player_b");
const viewer = param("viewerId");

const isWaiting = sql`${matches.status} = 'awaiting_confirmation'`;
const isUnconfirmed = sql`${matches.status} in ('awaiting_confirmation', 'disputed')`;

export const isMatchOf = (a: Operand<string>, b: Operand<string>): SQL =>
  sql`(least(${matches.playerAId}, ${matches.playerBId}) = least(${a}::uuid, ${b}::uuid)
    and greatest(${matches.playerAId}, ${matches.playerBId}) = greatest(${a}::uuid, ${b}::uuid))`;

// Worked out on read, so that a void also reaches the results that were waiting already.
const needsAnswer = sql<boolean>`(${isUnconfirmed} and exists(select from matches voided
  where voided.status = 'void' and voided.recorded_by = ${matches.recordedBy} and voided.confirmer_id = ${matches.confirmerId}
    and voided.settled_at > ${matches.submittedAt} - ${sql.raw(`interval '${DISTRUST_AFTER_VOID / HOUR} hours'`)}))`;

const summaryColumns = {
  id: matches.id,
  playerAId: matches.playerAId,
  playerBId: matches.playerBId,
  playerA: playerColumns(playerA),
  playerB: playerColumns(playerB),
  bestOf: matches.bestOf,
  games: matches.games,
  winnerId: matches.winnerId,
  context: matches.context,
  status: matches.status,
  recordedBy: matches.recordedBy,
  confirmerId: matches.confirmerId,
  playedAt: iso(matches.playedAt),
  submittedAt: iso(matches.submittedAt),
  ratingDeltaA: matches.ratingDeltaA,
  ratingDeltaB: matches.ratingDeltaB,
};

/** Selects `MatchSummary` rows. The caller adds the condition and the order. */
export const matchSummaries = (db: Db) =>
  db
    .select(summaryColumns)
    .from(matches)
    .innerJoin(playerA, eq(playerA.id, matches.playerAId))
    .innerJoin(playerB, eq(playerB.id, matches.playerBId));

export type MatchDetail = Omit<Match, "contextName">;

const detailsOf = (name: string, condition: SQL) =>
  prepared(name, (db) =>
    db
      .select({
        ...summaryColumns,
        needsAnswer,
        contextId: matches.contextId,
        wasDisputed: matches.wasDisputed,
        voidReason: matches.voidReason,
      })
      .from(matches)
      .innerJoin(playerA, eq(playerA.id, matches.playerAId))
      .innerJoin(playerB, eq(playerB.id, matches.playerBId))
      .where(condition),
  );

const matchById = detailsOf("match_by_id", eq(matches.id, param("id")));

export async function selectMatch(
  db: Db,
  id: string,
): Promise<MatchDetail | undefined> {
  const [match] = await matchById(db, { id });
  return match;
}

const inChat = detailsOf(
  "matches_in_chat",
  sql`${matches.id} = any(array(select ref_id from messages
    where chat_id = ${param("chatId")} and seq > ${param("afterSeq")} and kind = 'result'))`,
);

export const selectMatchesInChat = (
  db: Db,
  chatId: string,
  afterSeq: number,
): Promise<MatchDetail[]> => inChat(db, { chatId, afterSeq });

const newestFirst = (name: string, condition: SQL | undefined) =>
  prepared(name, (db) =>
    matchSummaries(db)
      .where(condition)
      .orderBy(desc(matches.submittedAt), matches.id)
      .offset(param("offset"))
      .limit(param("limit")),
  );

const unconfirmed = newestFirst(
  "unconfirmed_matches",
  and(
    isUnconfirmed,
    or(eq(matches.playerAId, viewer), eq(matches.playerBId, viewer)),
  ),
);
const ofPair = newestFirst("pair_matches", isMatchOf(viewer, param("otherId")));

export const selectUnconfirmedMatches = (
  db: Db,
  viewerId: string,
  slice: Slice,
): Promise<MatchSummary[]> => unconfirmed(db, { viewerId, ...slice });

export const selectMatchesOfPair = (
  db: Db,
  viewerId: string,
  otherId: string,
  slice: Slice,
): Promise<MatchSummary[]> => ofPair(db, { viewerId, otherId, ...slice });

/** The pair's results that are unconfirmed, or were sent since the instant. */
export const selectFreshResults = (
  db: Db,
  a: string,
  b: string,
  since: Date,
): Promise<MatchRow[]> =>
  db
    .select()
    .from(matches)
    .where(
      and(isMatchOf(a, b), or(isUnconfirmed, gte(matches.submittedAt, since))),
    );

export const insertMatch = (db: Db, match: NewMatch): Promise<MatchRow> =>
  db.insert(matches).values(match).returning().then(only);

export const updateMatch = (
  db: Db,
  id: string,
  changes: Partial<NewMatch>,
): Promise<MatchRow> =>
  db
    .update(matches)
    .set(changes)
    .where(eq(matches.id, id))
    .returning()
    .then(only);

export const lockMatch = (db: Db, id: string): Promise<MatchRow> =>
  db
    .select()
    .from(matches)
    .where(eq(matches.id, id))
    .for("no key update")
    .then(only);

/** Results that have waited since the instant or longer, oldest first. */
export const selectOverdueResults = (
  db: Db,
  since: Date,
): Promise<{ id: string }[]> =>
  db
    .select({ id: matches.id })
    .from(matches)
    .where(and(isWaiting, lte(matches.submittedAt, since)))
    .orderBy(matches.submittedAt);

/** Disputed results whose recorder is deleted or suspended, and so cannot take them back. */
export const selectAbandonedDisputes = (db: Db): Promise<{ id: string }[]> =>
  db
    .select({ id: matches.id })
    .from(matches)
    .innerJoin(profiles, eq(profiles.id, matches.recordedBy))
    .where(and(sql`${matches.status} = 'disputed'`, not(isActive)));

/** Marks one result that has waited since the instant as reminded, and returns it. */
export async function claimResultReminder(
  db: Db,
  since: Date,
): Promise<MatchRow | undefined> {
  const [due] = await db
    .select({ id: matches.id })
    .from(matches)
    .where(
      and(isWaiting, not(matches.reminded), lte(matches.submittedAt, since)),
    )
    .limit(1)
    .for("no key update", { skipLocked: true });
  return due && updateMatch(db, due.id, { reminded: true });
}
