import { eq, sql } from "drizzle-orm";

import type { FixtureResult } from "@edgeball/contract/tournaments";
import type { Db } from "@edgeball/db";
import { matches } from "@edgeball/db/schema/matches";
import { fixtures } from "@edgeball/db/schema/tournaments";
import type { Fixture } from "@edgeball/rules/draws";

import { iso, param, prepared } from "./sql";

const ofTournament = prepared((db) =>
  db
    .select({
      round: fixtures.round,
      slot: fixtures.slot,
      a: fixtures.a,
      b: fixtures.b,
      outcome: fixtures.outcome,
      winner: fixtures.winner,
      games: fixtures.games,
      matchId: fixtures.matchId,
    })
    .from(fixtures)
    .where(eq(fixtures.tournamentId, param("id")))
    .orderBy(fixtures.round, fixtures.slot)
    .prepare("tournament_fixtures"),
);

export const selectFixtures = (db: Db, id: string): Promise<Fixture[]> =>
  ofTournament(db).execute({ id });

/** They travel as one JSON value, since a round robin of 64 has 2,016 of them. */
export async function upsertFixtures(
  db: Db,
  tournamentId: string,
  changed: Fixture[],
): Promise<void> {
  await db.execute(sql`
    insert into fixtures (tournament_id, round, slot, a, b, outcome, winner, games, match_id)
    select ${tournamentId}, * from jsonb_to_recordset(${JSON.stringify(changed)}::jsonb)
      as changed(round int, slot int, a int, b int, outcome fixture_outcome, winner int, games jsonb, "matchId" uuid)
    on conflict (tournament_id, round, slot) do update
    set (a, b, outcome, winner, games, match_id)
      = (excluded.a, excluded.b, excluded.outcome, excluded.winner, excluded.games, excluded.match_id)`);
}

const results = prepared((db) =>
  db
    .select({
      id: matches.id,
      status: matches.status,
      games: matches.games,
      winnerId: matches.winnerId,
      recordedBy: matches.recordedBy,
      confirmerId: matches.confirmerId,
      submittedAt: iso(matches.submittedAt),
    })
    .from(matches)
    .where(sql`${matches.id} = any(${param("matchIds")})`)
    .prepare("fixture_results"),
);

export const selectFixtureResults = (
  db: Db,
  matchIds: string[],
): Promise<FixtureResult[]> => results(db).execute({ matchIds });
