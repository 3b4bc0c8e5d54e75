import { sql, type SQL } from "drizzle-orm";

import type { FixtureKey, FixtureResult } from "@edgeball/contract/tournaments";
import type { Db } from "@edgeball/db";
import { matches } from "@edgeball/db/schema/matches";
import { fixtures } from "@edgeball/db/schema/tournaments";
import type { Fixture, Seed } from "@edgeball/rules/draws";

import { prepared } from "./prepared";
import { iso, only, param } from "./sql";

// Fixtures travel packed in arrays both ways, since a round robin of 64 has 2,016 of them.

type Packed = [
  round: number,
  slot: number,
  a: Fixture["a"],
  b: Fixture["b"],
  outcome: Fixture["outcome"],
  winner: Fixture["winner"],
  games: Fixture["games"],
  matchId: Fixture["matchId"],
];

const ofTournament = prepared("tournament_fixtures", (db) =>
  db
    .select({
      all: sql<Packed[] | null>`json_agg(
        json_build_array(round, slot, a, b, outcome, winner, games, match_id) order by round, slot)`,
    })
    .from(fixtures)
    .where(
      sql`tournament_id = ${param("id")} and coalesce(array[a, b] && ${param("seeds")}, true)`,
    ),
);

/** All of them, or those in which one of these seeds plays. */
export async function selectFixtures(
  db: Db,
  id: string,
  seeds: Seed[] | null = null,
): Promise<Fixture[]> {
  const { all } = only(await ofTournament(db, { id, seeds }));
  return (all ?? []).map(
    ([round, slot, a, b, outcome, winner, games, matchId]) => ({
      round,
      slot,
      a,
      b,
      outcome,
      winner,
      games,
      matchId,
    }),
  );
}

export async function selectPlayerIdsAt(
  db: Db,
  { id, round, slot }: FixtureKey,
): Promise<string[]> {
  const { rows } = await db.execute<{ id: string }>(sql`
    select profile_id as id from fixtures join tournament_entries using (tournament_id)
    where tournament_id = ${id} and round = ${round} and slot = ${slot} and seed in (a, b)`);
  return rows.map((row) => row.id);
}

function asRows(given: Fixture[]): SQL {
  const all = (field: keyof Fixture) =>
    sql.param(given.map((fixture) => fixture[field]));
  const games = sql.param(given.map(({ games }) => JSON.stringify(games)));
  return sql`unnest(${all("round")}::int2[], ${all("slot")}::int2[], ${all("a")}::int2[], ${all("b")}::int2[],
      ${all("outcome")}::fixture_outcome[], ${all("winner")}::int2[], ${games}::jsonb[], ${all("matchId")}::uuid[])
    as given(round, slot, a, b, outcome, winner, games, match_id)`;
}

export async function insertFixtures(
  db: Db,
  tournamentId: string,
  drawn: Fixture[],
): Promise<void> {
  await db.execute(sql`
    insert into fixtures (tournament_id, round, slot, a, b, outcome, winner, games, match_id)
    select ${tournamentId}, * from ${asRows(drawn)}`);
}

export async function updateFixtures(
  db: Db,
  tournamentId: string,
  changed: Fixture[],
): Promise<void> {
  await db.execute(sql`
    update fixtures set (a, b, outcome, winner, games, match_id)
      = (given.a, given.b, given.outcome, given.winner, given.games, given.match_id)
    from ${asRows(changed)}
    where tournament_id = ${tournamentId} and (fixtures.round, fixtures.slot) = (given.round, given.slot)`);
}

const results = prepared("fixture_results", (db) =>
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
    // A cancelled tournament's fixtures are frozen, so one can still name a void match.
    .where(
      sql`${matches.id} = any(${param("matchIds")}) and ${matches.status} <> 'void'`,
    ),
);

export const selectFixtureResults = (
  db: Db,
  matchIds: string[],
): Promise<FixtureResult[]> => results(db, { matchIds });
