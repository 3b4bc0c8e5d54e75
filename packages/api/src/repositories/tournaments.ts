import { and, eq, gt, not, sql, type SQL } from "drizzle-orm";

import type { Player } from "@edgeball/contract/profiles";
import type { TournamentSummary } from "@edgeball/contract/tournaments";
import type { Db } from "@edgeball/db";
import { locations } from "@edgeball/db/schema/locations";
import { profiles } from "@edgeball/db/schema/profiles";
import { tournaments } from "@edgeball/db/schema/tournaments";
import type { EntryStatus } from "@edgeball/rules/tournaments";

import type { Slice } from "../lib/paging";
import { circleParams, inCircle, type Circle } from "./geo";
import { codeOf, isGuestOf } from "./invites";
import { tableColumns } from "./locations";
import { prepared } from "./prepared";
import { playerColumns } from "./profiles";
import { isBlockedWith } from "./relations";
import { iso, only, param, type Operand } from "./sql";

export type TournamentRow = typeof tournaments.$inferSelect;
type NewTournament = typeof tournaments.$inferInsert;

const viewer = param("viewerId");
const isLive = sql`${tournaments.status} in ('open', 'full', 'running')`;
const isAtItsTable = eq(locations.id, tournaments.locationId);

const involves = (player: Operand<string>): SQL =>
  sql`(${tournaments.id} = any(array(select id from tournaments where organiser_id = ${player}
    union all select tournament_id from tournament_entries
      where profile_id = ${player} and (status = 'entered' or seed is not null))))`;

const isBarred = sql<boolean>`(${isBlockedWith(viewer, tournaments.organiserId)}
  or (select host.suspended_at is not null from profiles host where host.id = ${tournaments.organiserId}))`;

const summaryColumns = {
  id: tournaments.id,
  name: tournaments.name,
  visibility: tournaments.visibility,
  organiserId: tournaments.organiserId,
  locationId: tournaments.locationId,
  location: tableColumns,
  startsAt: iso(tournaments.startsAt),
  entryDeadline: iso(tournaments.entryDeadline),
  format: tournaments.format,
  bestOf: tournaments.bestOf,
  maxPlayers: tournaments.maxPlayers,
  minRating: tournaments.minRating,
  maxRating: tournaments.maxRating,
  recruit: tournaments.recruit,
  status: tournaments.status,
  entrantCount: tournaments.entrantCount,
  winnerId: tournaments.winnerId,
  myEntry: sql<EntryStatus | null>`(select mine.status from tournament_entries mine
    where mine.tournament_id = ${tournaments.id} and mine.profile_id = ${viewer})`,
};

/** A tournament, and how the viewer stands to it. */
export interface ViewedTournament extends TournamentSummary {
  organiser: Player;
  chatId: string;
  inviteCode: string | null;
  isGuest: boolean;
  /** By a block with the organiser, or by the organiser's suspension. */
  isBarred: boolean;
}

const viewed = prepared("viewed_tournament", (db) =>
  db
    .select({
      ...summaryColumns,
      organiser: playerColumns(profiles),
      chatId: tournaments.chatId,
      inviteCode: codeOf(tournaments.id),
      isGuest: isGuestOf(tournaments.id, viewer),
      isBarred,
    })
    .from(tournaments)
    .innerJoin(locations, isAtItsTable)
    .innerJoin(profiles, eq(profiles.id, tournaments.organiserId))
    .where(eq(tournaments.id, param("id"))),
);

export async function selectViewedTournament(
  db: Db,
  viewerId: string,
  id: string,
): Promise<ViewedTournament | undefined> {
  const [tournament] = await viewed(db, { viewerId, id });
  return tournament;
}

const listOf = (name: string, condition: SQL | undefined, order: SQL) =>
  prepared(name, (db) => {
    const page = db
      .select({ id: tournaments.id })
      .from(tournaments)
      .where(condition)
      .orderBy(order, tournaments.id)
      .offset(param("offset"))
      .limit(param("limit"));
    return db
      .select(summaryColumns)
      .from(tournaments)
      .innerJoin(locations, isAtItsTable)
      .where(sql`${tournaments.id} = any(array${page})`)
      .orderBy(order, tournaments.id);
  });

const own = listOf(
  "own_tournaments",
  involves(viewer),
  sql`${tournaments.status} = 'running' desc,
    case when ${isLive} then ${tournaments.startsAt} end, ${tournaments.startsAt} desc`,
);

const nearby = listOf(
  "nearby_tournaments",
  and(
    isLive,
    sql`${tournaments.visibility} = 'public'`,
    gt(tournaments.startsAt, sql`${param("since")}`),
    inCircle(tournaments),
    sql`(select site.status from locations site where site.id = ${tournaments.locationId}) <> 'hidden'`,
    not(involves(viewer)),
    not(isBarred),
  ),
  sql`${tournaments.startsAt}`,
);

export const selectOwnTournaments = (
  db: Db,
  viewerId: string,
  slice: Slice,
): Promise<TournamentSummary[]> => own(db, { viewerId, ...slice });

export const selectNearbyTournaments = (
  db: Db,
  { circle, ...search }: { viewerId: string; circle: Circle; since: Date },
  slice: Slice,
): Promise<TournamentSummary[]> =>
  nearby(db, { ...search, ...slice, ...circleParams(circle) });

export const insertTournament = (
  db: Db,
  tournament: NewTournament,
): Promise<TournamentRow> =>
  db.insert(tournaments).values(tournament).returning().then(only);

export async function updateTournament(
  db: Db,
  id: string,
  changes: Partial<NewTournament>,
): Promise<void> {
  await db.update(tournaments).set(changes).where(eq(tournaments.id, id));
}

const lockedTournaments = prepared("locked_tournaments", (db) =>
  db
    .select()
    .from(tournaments)
    .where(sql`${tournaments.id} = any(${param("ids")})`)
    .orderBy(tournaments.id)
    .for("no key update"),
);

/** Every change to a tournament, its entries or its fixtures starts here. */
export const lockTournaments = (
  db: Db,
  ids: string[],
): Promise<TournamentRow[]> => lockedTournaments(db, { ids });

const tournamentById = prepared("tournament_by_id", (db) =>
  db
    .select()
    .from(tournaments)
    .where(eq(tournaments.id, param("id"))),
);

export const selectTournament = (db: Db, id: string): Promise<TournamentRow> =>
  tournamentById(db, { id }).then(only);

export async function selectTournamentIdsOf(
  db: Db,
  profileId: string,
): Promise<string[]> {
  const rows = await db
    .select({ id: tournaments.id })
    .from(tournaments)
    .where(involves(profileId));
  return rows.map(({ id }) => id);
}

export const selectLiveTournaments = (
  db: Db,
  by: "locationId" | "organiserId",
  id: string,
): Promise<TournamentRow[]> =>
  db
    .select()
    .from(tournaments)
    .where(and(isLive, eq(tournaments[by], id)));
