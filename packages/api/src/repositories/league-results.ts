import { and, desc, eq, inArray, sql, type SQL } from "drizzle-orm";

import type { MatchSummary } from "@edgeball/contract/matches";
import type { Player } from "@edgeball/contract/profiles";
import type { Db } from "@edgeball/db";
import { matches } from "@edgeball/db/schema/matches";
import { profiles } from "@edgeball/db/schema/profiles";
import type { LeagueResult } from "@edgeball/rules/leagues";

import { matchSummaries } from "./matches";
import { playerColumns } from "./profiles";
import { param, prepared, type Operand } from "./sql";

export const countsIn = (leagueId: Operand<string>): SQL =>
  sql`(${matches.contextId} = ${leagueId} and ${matches.status} in ('awaiting_confirmation', 'confirmed'))`;

// A stored match is whole, so its length gives both players' games.
const winnerGames = sql<number>`((${matches.bestOf} + 1) / 2)`;

const countedResults = prepared((db) =>
  db
    .select({
      winnerGames,
      winnerId: matches.winnerId,
      loserId: sql<string>`case ${matches.winnerId} when ${matches.playerAId} then ${matches.playerBId} else ${matches.playerAId} end`,
      loserGames: sql<number>`jsonb_array_length(${matches.games}) - ${winnerGames}`,
      isProvisional: sql<boolean>`${matches.status} <> 'confirmed'`,
    })
    .from(matches)
    .where(countsIn(param("id")))
    .orderBy(matches.playedAt, matches.id)
    .prepare("league_counted_results"),
);

/** In the order played. */
export const selectCountedResults = (
  db: Db,
  id: string,
): Promise<LeagueResult[]> => countedResults(db).execute({ id });

const latest = prepared((db) =>
  matchSummaries(db)
    .where(
      and(
        eq(matches.contextId, param("id")),
        sql`${matches.status} <> 'void'`,
        sql`(${matches.playedAt}, ${matches.id}) < (${param("playedAt")}, ${param("matchId")})`,
      ),
    )
    .orderBy(desc(matches.playedAt), desc(matches.id))
    .limit(param("limit"))
    .prepare("league_latest_results"),
);

export const selectLatestResults = (
  db: Db,
  id: string,
  limit: number,
  [playedAt, matchId]: [string, string] = ["infinity", id],
): Promise<MatchSummary[]> =>
  latest(db).execute({ id, limit, playedAt, matchId });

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
