import { bigint, index, integer, pgTable, text } from "drizzle-orm/pg-core";

import type { RankingScope } from "@edgeball/rules/rating";

/**
 * How many ranked players of an area hold each rating: the sum of the rows with
 * that key. The migration `keep_rankings_counted` has the triggers that write
 * it, and the indexes that list profiles in ranking order.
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
