import { and, eq, sql, type SQL } from "drizzle-orm";

import type { Player } from "@edgeball/contract/profiles";
import type { Db } from "@edgeball/db";
import { profiles } from "@edgeball/db/schema/profiles";
import { isRanked, rankOrder } from "@edgeball/db/schema/rankings";
import type { RankingScope } from "@edgeball/rules/rating";

import { prepared } from "./prepared";
import { playerColumns } from "./profiles";
import { friendsOf } from "./relations";
import { iso, only, param } from "./sql";

/** One ranking. `area` is a place id or a country code, or for friends the viewer's id. */
export interface Ladder {
  scope: RankingScope;
  area: string;
}

/** What a ranking sorts by, in this order. */
export interface RankKey {
  rating: number;
  ratedMatches: number;
  reachedAt: string;
  id: string;
}

export type Contender = Player & RankKey;

const area = param("area");
const rating = sql`${param("rating")}::int`;

const IS_IN: Record<RankingScope, SQL> = {
  friends: sql`${profiles.id} = any(${friendsOf(area)} || ${area}::uuid)`,
  neighbourhood: eq(profiles.neighbourhoodId, area),
  city: eq(profiles.cityId, area),
  country: eq(profiles.countryCode, area),
};

const givenKey = sql`-${rating}, -${param("ratedMatches")}::int, ${param("reachedAt")}::timestamptz, ${param("id")}::uuid`;

const contenderColumns = {
  ...playerColumns(profiles),
  reachedAt: iso(profiles.ratingReachedAt),
};

const forEachScope = <Statement>(
  build: (scope: RankingScope) => Statement,
): Record<RankingScope, Statement> => ({
  friends: build("friends"),
  neighbourhood: build("neighbourhood"),
  city: build("city"),
  country: build("country"),
});

const pages = (name: string, start?: SQL) =>
  forEachScope((scope) =>
    prepared(`${scope}_ranking_${name}`, (db) =>
      db
        .select(contenderColumns)
        .from(profiles)
        .where(and(IS_IN[scope], isRanked(profiles), start))
        .orderBy(rankOrder(profiles))
        .limit(param("limit")),
    ),
  );
const firstPage = pages("top");
const laterPage = pages("page", sql`(${rankOrder(profiles)}) > (${givenKey})`);

export const selectContenders = (
  db: Db,
  { scope, area }: Ladder,
  after: RankKey | undefined,
  limit: number,
): Promise<Contender[]> =>
  (after ? laterPage : firstPage)[scope](db, { area, limit, ...after });

// An area's count walks only the players who share the rating. The rest comes from `ranking_counts`.
const placing = forEachScope((scope) => {
  const ahead = sql`count(*) filter (where (${rankOrder(profiles)}) < (${givenKey}))`;
  const counted = (condition: SQL): SQL =>
    sql`(select coalesce(sum(players), 0) from ranking_counts counts
      where counts.scope = ${scope} and counts.area = ${area} and ${condition})`;
  const isArea = scope !== "friends";
  const above = isArea ? counted(sql`counts.rating > ${rating}`) : sql`0`;
  return prepared(`${scope}_placing`, (db) =>
    db
      .select({
        ahead: sql<number>`(${ahead} + ${above})::int`,
        total: sql<number>`${isArea ? counted(sql`true`) : sql`count(*)`}::int`,
      })
      .from(profiles)
      .where(
        and(
          IS_IN[scope],
          isRanked(profiles),
          isArea ? sql`-${profiles.rating} = -${rating}` : undefined,
        ),
      ),
  );
});

/** How many players stand ahead of the key, and how many are ranked in all. */
export const selectPlacing = (
  db: Db,
  { scope, area }: Ladder,
  key: RankKey,
): Promise<{ ahead: number; total: number }> =>
  placing[scope](db, { area, ...key }).then(only);

const ownEntry = prepared("own_ranking_entry", (db) =>
  db
    .select({
      contender: contenderColumns,
      neighbourhood: profiles.neighbourhood,
      city: profiles.city,
      areas: {
        friends: profiles.id,
        neighbourhood: profiles.neighbourhoodId,
        city: profiles.cityId,
        country: profiles.countryCode,
      },
    })
    .from(profiles)
    .where(eq(profiles.id, param("id"))),
);

export const selectRankingEntry = (
  db: Db,
  id: string,
): Promise<{
  contender: Contender;
  neighbourhood: string | null;
  city: string | null;
  areas: Record<RankingScope, string | null>;
}> => ownEntry(db, { id }).then(only);
