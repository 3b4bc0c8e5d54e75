import { and, eq, sql, type SQL } from "drizzle-orm";

import type { Entrant } from "@edgeball/contract/tournaments";
import type { Db } from "@edgeball/db";
import { profiles } from "@edgeball/db/schema/profiles";
import { tournamentEntries as entries } from "@edgeball/db/schema/tournaments";
import type { EntryStatus } from "@edgeball/rules/tournaments";

import { prepared } from "./prepared";
import { playerColumns } from "./profiles";
import { param } from "./sql";

const entrants = prepared("tournament_entrants", (db) =>
  db
    .select({
      ...playerColumns(profiles),
      seed: entries.seed,
      status: entries.status,
    })
    .from(entries)
    .innerJoin(profiles, eq(profiles.id, entries.profileId))
    .where(
      and(
        eq(entries.tournamentId, param("id")),
        sql`(${entries.status} = 'entered' or ${entries.seed} is not null)`,
      ),
    )
    .orderBy(entries.seed, entries.turn),
);

/** Those who are entered, and those who dropped out after the draw. */
export const selectEntrants = (db: Db, id: string): Promise<Entrant[]> =>
  entrants(db, { id });

const isEnteredIn = (tournamentId: string): SQL | undefined =>
  and(eq(entries.tournamentId, tournamentId), eq(entries.status, "entered"));

/** Earliest first. */
export async function selectEnteredIds(
  db: Db,
  tournamentId: string,
): Promise<string[]> {
  const rows = await db
    .select({ id: entries.profileId })
    .from(entries)
    .where(isEnteredIn(tournamentId))
    .orderBy(entries.turn);
  return rows.map(({ id }) => id);
}

/** A player who comes back enters last. */
export async function upsertEntry(
  db: Db,
  tournamentId: string,
  profileId: string,
): Promise<void> {
  await db
    .insert(entries)
    .values({ tournamentId, profileId, status: "entered" })
    .onConflictDoUpdate({
      target: [entries.tournamentId, entries.profileId],
      set: { status: "entered", turn: sql`excluded.turn` },
    });
}

export async function updateEntryStatus(
  db: Db,
  tournamentId: string,
  profileId: string,
  status: EntryStatus,
): Promise<void> {
  await db
    .update(entries)
    .set({ status })
    .where(and(isEnteredIn(tournamentId), eq(entries.profileId, profileId)));
}

/** By rating, and among equals by entry. */
export async function freezeSeeds(db: Db, tournamentId: string): Promise<void> {
  await db.execute(sql`
    update tournament_entries set seed = ranked.seed
    from (select profile_id, row_number() over (order by rating desc, turn) as seed
      from tournament_entries join profiles on id = profile_id
      where ${isEnteredIn(tournamentId)}) ranked
    where tournament_id = ${tournamentId} and tournament_entries.profile_id = ranked.profile_id`);
}
