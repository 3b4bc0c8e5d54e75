import { and, desc, eq, inArray, sql, type SQL } from "drizzle-orm";

import type { MatchSummary } from "@edgeball/contract/matches";
import type { Player } from "@edgeball/contract/profiles";
import type { Db } from "@edgeball/db";
import { matches } from "@edgeball/db/schema/matches";
import { profiles } from "@edgeball/db/schema/profiles";
import type { LeagueResult } from "@edgeball/rules/leagues";

import { matchSummaries } from "./matches";
import { prepared } from "./prepared";
import { playerColumns } from "./profiles";
import { param, type Operand } from "./sql";

export const countsIn = (leagueId: Operand<string>): SQL =>
  sql`(${matches.contextId} = ${leagueId} and ${matches.status} in ('awaiting_confirmation', 'confirmed'))`;

// A stored match is whole, so its length gives both players' games.
const winnerGames = sql<number>`((best_of + 1) / 2)`;

const countedResults = prepared("league_counted_results", (db) =>
  db
    .select({
      winnerId: matches.winnerId,
      loserId: sql<string>`case winner_id when player_a_id then player_b_id else player_a_id end`,
      winnerGames,
      loserGames: sql<number>`jsonb_array_length(games) - ${winnerGames}`,
      isProvisional: sql<boolean>`status <> 'confirmed'`,
    })
    .from(matches)
    .where(countsIn(param("id")))
    .orderBy(matches.playedAt, matches.id),
);

/** In the order played. */
export const selectCountedResults = (
  db: Db,
  id: string,
): Promise<LeagueResult[]> => countedResults(db, { id });

const latest = prepared("league_latest_results", (db) =>
  matchSummaries(db)
    .where(
      and(
        eq(matches.contextId, param("id")),
        sql`${matches.status} <> 'void'`,
        sql`(${matches.playedAt}, ${matches.id}) < (${param("playedAt")}, ${param("matchId")})`,
      ),
    )
    .orderBy(desc(matches.playedAt), desc(matches.id))
    .limit(param("limit")),
);

export const selectLatestResults = (
  db: Db,
  id: string,
  limit: number,
  [playedAt, matchId]: [string, string] = ["infinity", id],
): Promise<MatchSummary[]> => latest(db, { id, limit, playedAt, matchId });

export const selectFormerMembers = async (
  db: Db,
  profileIds: string[],
): Promise<Player[]> =>
  profileIds.length === 0
    ? []
    : db
        .select(playerColumns(profiles))
        .from(profiles)
        .where(inArray(profiles.id, profileIds))
        .orderBy(profiles.id);
