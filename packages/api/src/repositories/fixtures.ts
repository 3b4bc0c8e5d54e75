import { sql } from "drizzle-orm";

import type { FixtureResult } from "@edgeball/contract/tournaments";
import type { Db } from "@edgeball/db";
import { matches } from "@edgeball/db/schema/matches";
import type { Fixture } from "@edgeball/rules/draws";

import { iso, only, param, prepared } from "./sql";

// Fixtures travel as one JSON value both ways, since a round robin of 64 has 2,016 of them.

const ofTournament = prepared((db) =>
  db
    .select({
      all: sql<Fixture[] | null>`json_agg(fixture order by round, slot)`,
    })
    .from(
      sql`(select round, slot, a, b, outcome, winner, games, match_id as "matchId"
        from fixtures where tournament_id = ${param("id")}) fixture`,
    )
    .prepare("tournament_fixtures"),
);

export const selectFixtures = async (db: Db, id: string): Promise<Fixture[]> =>
  only(await ofTournament(db).execute({ id })).all ?? [];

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
