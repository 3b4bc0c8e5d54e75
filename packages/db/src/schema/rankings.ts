import { sql, type SQL } from "drizzle-orm";
import {
  bigint,
  index,
  integer,
  pgTable,
  text,
  type AnyPgColumn,
  type ExtraConfigColumn,
  type IndexBuilder,
} from "drizzle-orm/pg-core";

import {
  MATCHES_TO_BE_RANKED,
  type RankingScope,
} from "@edgeball/rules/rating";

type RankColumns = Record<
  | "id"
  | "rating"
  | "ratedMatches"
  | "ratingReachedAt"
  | "deletedAt"
  | "suspendedAt",
  AnyPgColumn
>;
type AreaColumns = Record<
  "neighbourhoodId" | "cityId" | "countryCode",
  ExtraConfigColumn
>;

export const isRanked = (profile: RankColumns): SQL =>
  sql`${profile.ratedMatches} >= ${sql.raw(`${MATCHES_TO_BE_RANKED}`)} and ${profile.deletedAt} is null and ${profile.suspendedAt} is null`;

/** Negated, so that one row comparison can resume a page. */
export const rankOrder = (profile: RankColumns): SQL =>
  sql`(-${profile.rating}), (-${profile.ratedMatches}), ${profile.ratingReachedAt}, ${profile.id}`;

/** For `profiles`. The two last columns let a position be counted from the index alone. */
export const rankingIndexes = (
  profile: RankColumns & AreaColumns,
): IndexBuilder[] =>
  Object.entries({
    neighbourhood: profile.neighbourhoodId,
    city: profile.cityId,
    country: profile.countryCode,
  }).map(([scope, area]) =>
    index(`profiles_by_${scope}_rank`)
      .on(area, rankOrder(profile), profile.rating, profile.ratedMatches)
      .where(sql`${isRanked(profile)} and ${area} is not null`),
  );

/**
 * How many ranked players of an area hold each rating: the sum of the rows with
 * that key. The migration `keep_rankings_counted` has the triggers that write
 * it, and they repeat `isRanked`.
 */
export const rankingCounts = pgTable(
  "ranking_counts",
  {
    id: bigint({ mode: "number" }).primaryKey().generatedAlwaysAsIdentity(),
    scope: text().$type<Exclude<RankingScope, "friends">>().notNull(),
    area: text().notNull(),
    rating: integer().notNull(),
    players: integer().notNull(),
  },
  (table) => [
    index("ranking_counts_by_area").on(
      table.scope,
      table.area,
      table.rating,
      table.players,
    ),
  ],
);
