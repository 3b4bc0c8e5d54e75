import { and, desc, eq, sql } from "drizzle-orm";

import type {
  Career,
  MatchSummary,
  RatingStep,
  Tally,
} from "@edgeball/contract/matches";
import type { Db } from "@edgeball/db";
import { matches, ratingHistory } from "@edgeball/db/schema/matches";
import { profiles } from "@edgeball/db/schema/profiles";

import { isMatchOf, matchSummaries } from "./matches";
import { prepared } from "./prepared";
import { iso, only, param } from "./sql";

const CHART_STEPS = 100;
const RECENT_MATCHES = 20;

export type NewRatingStep = typeof ratingHistory.$inferInsert;

/** Adds the steps to the players' histories, and moves their profiles to match. */
export async function insertRatingSteps(
  db: Db,
  steps: NewRatingStep[],
): Promise<void> {
  const step = db
    .$with("step")
    .as(db.insert(ratingHistory).values(steps).returning());
  await db
    .with(step)
    .update(profiles)
    .set({
      rating: sql`${step.after}`,
      ratedMatches: sql`${step.seq}`,
      ratingReachedAt: sql`case when ${step.after} = ${step.before} then ${profiles.ratingReachedAt} else ${step.at} end`,
    })
    .from(step)
    .where(eq(profiles.id, step.profileId));
}

const isOwnStep = eq(ratingHistory.profileId, param("profileId"));

const totals = prepared("career_totals", (db) =>
  db
    .select({
      wins: sql<number>`(count(*) filter (where ${ratingHistory.won}))::int`,
      losses: sql<number>`(count(*) filter (where not ${ratingHistory.won}))::int`,
      bestRating: sql<
        number | null
      >`max(greatest(${ratingHistory.before}, ${ratingHistory.after}))`,
    })
    .from(ratingHistory)
    .where(isOwnStep),
);

export const selectCareerTotals = (
  db: Db,
  profileId: string,
): Promise<Tally & Pick<Career, "bestRating">> =>
  totals(db, { profileId }).then(only);

const lastSteps = prepared("rating_steps", (db) =>
  db
    .select({
      matchId: ratingHistory.matchId,
      before: ratingHistory.before,
      after: ratingHistory.after,
      at: iso(ratingHistory.at),
    })
    .from(ratingHistory)
    .where(isOwnStep)
    .orderBy(desc(ratingHistory.seq))
    .limit(CHART_STEPS),
);

/** Oldest first. */
export const selectRatingSteps = async (
  db: Db,
  profileId: string,
): Promise<RatingStep[]> => (await lastSteps(db, { profileId })).reverse();

const lastRated = prepared("last_rated_matches", (db) =>
  matchSummaries(db)
    .innerJoin(ratingHistory, eq(ratingHistory.matchId, matches.id))
    .where(isOwnStep)
    .orderBy(desc(ratingHistory.seq))
    .limit(RECENT_MATCHES),
);

export const selectLastRatedMatches = (
  db: Db,
  profileId: string,
): Promise<MatchSummary[]> => lastRated(db, { profileId });

const headToHead = prepared("head_to_head", (db) => {
  const viewer = param("viewerId");
  return db
    .select({
      wins: sql<number>`(count(*) filter (where ${matches.winnerId} = ${viewer}))::int`,
      losses: sql<number>`(count(*) filter (where ${matches.winnerId} <> ${viewer}))::int`,
    })
    .from(matches)
    .where(
      and(isMatchOf(viewer, param("otherId")), eq(matches.status, "confirmed")),
    );
});

export const selectHeadToHead = (
  db: Db,
  viewerId: string,
  otherId: string,
): Promise<Tally> => headToHead(db, { viewerId, otherId }).then(only);
