import { and, desc, eq, sql, type SQL } from "drizzle-orm";

import type { League, LeagueSummary } from "@edgeball/contract/leagues";
import type { Player } from "@edgeball/contract/profiles";
import type { Db } from "@edgeball/db";
import { leagueMembers, leagues } from "@edgeball/db/schema/leagues";
import { matches } from "@edgeball/db/schema/matches";
import { profiles } from "@edgeball/db/schema/profiles";
import { POINTS_FOR_A_WIN } from "@edgeball/rules/leagues";

import type { Slice } from "../lib/paging";
import { codeOf } from "./invites";
import { countsIn } from "./league-results";
import { prepared } from "./prepared";
import { playerColumns } from "./profiles";
import { isBlockedWith } from "./relations";
import { iso, only, param } from "./sql";

type NewLeagueRow = typeof leagues.$inferInsert;

const viewer = param("viewerId");
const memberCount = sql<number>`(select count(*)::int from league_members every where every.league_id = ${leagues.id})`;

/** A league, and how the viewer stands to it. */
export interface LeagueFacts extends Pick<
  League,
  | "id"
  | "name"
  | "description"
  | "ownerId"
  | "chatId"
  | "inviteCode"
  | "createdAt"
> {
  owner: Player;
  memberCount: number;
  isMember: boolean;
  isBlockedWithOwner: boolean;
}

const leagueById = prepared("league_by_id", (db) =>
  db
    .select({
      memberCount,
      id: leagues.id,
      name: leagues.name,
      description: leagues.description,
      ownerId: leagues.ownerId,
      chatId: leagues.chatId,
      inviteCode: codeOf(leagues.id),
      createdAt: iso(leagues.createdAt),
      owner: playerColumns(profiles),
      isMember: sql<boolean>`exists(select from league_members where league_id = ${leagues.id} and profile_id = ${viewer})`,
      isBlockedWithOwner: isBlockedWith(viewer, leagues.ownerId),
    })
    .from(leagues)
    .innerJoin(profiles, eq(profiles.id, leagues.ownerId))
    .where(eq(leagues.id, param("id"))),
);

export async function selectLeague(
  db: Db,
  id: string,
  viewerId: string,
): Promise<LeagueFacts | undefined> {
  const [league] = await leagueById(db, { id, viewerId });
  return league;
}

const countResults = (condition: SQL): SQL<number> =>
  sql<number>`(select count(*)::int from ${matches} where ${countsIn(leagues.id)} and ${condition})`;

const ownLeagues = prepared("own_leagues", (db) =>
  db
    .select({
      memberCount,
      id: leagues.id,
      name: leagues.name,
      played: countResults(
        sql`${leagueMembers.profileId} in (${matches.playerAId}, ${matches.playerBId})`,
      ),
      points: sql<number>`${POINTS_FOR_A_WIN} * ${countResults(eq(matches.winnerId, viewer))}`,
    })
    .from(leagueMembers)
    .innerJoin(leagues, eq(leagues.id, leagueMembers.leagueId))
    .where(eq(leagueMembers.profileId, viewer))
    .orderBy(desc(leagueMembers.joinedAt), leagues.id)
    .offset(param("offset"))
    .limit(param("limit")),
);

export const selectOwnLeagues = (
  db: Db,
  viewerId: string,
  slice: Slice,
): Promise<LeagueSummary[]> => ownLeagues(db, { viewerId, ...slice });

const members = prepared("league_members", (db) =>
  db
    .select({
      ...playerColumns(profiles),
      joinedAt: iso(leagueMembers.joinedAt),
    })
    .from(leagueMembers)
    .innerJoin(profiles, eq(profiles.id, leagueMembers.profileId))
    .where(eq(leagueMembers.leagueId, param("id")))
    .orderBy(leagueMembers.joinedAt, profiles.id),
);

/** The earliest first. */
export const selectLeagueMembers = (
  db: Db,
  id: string,
): Promise<League["members"]> => members(db, { id });

export const selectLeagueMemberIds = async (
  db: Db,
  id: string,
): Promise<string[]> =>
  (await selectLeagueMembers(db, id)).map((member) => member.id);

export async function lockLeague(db: Db, id: string): Promise<void> {
  await db
    .select({ id: leagues.id })
    .from(leagues)
    .where(eq(leagues.id, id))
    .for("no key update");
}

/** In id order, which prevents deadlocks. */
export const lockLeaguesOf = (
  db: Db,
  profileId: string,
): Promise<{ id: string }[]> =>
  db
    .select({ id: leagues.id })
    .from(leagues)
    .where(
      sql`${leagues.id} in (select league_id from league_members where profile_id = ${profileId})`,
    )
    .orderBy(leagues.id)
    .for("no key update");

export const insertLeague = async (
  db: Db,
  league: NewLeagueRow,
): Promise<string> =>
  only(await db.insert(leagues).values(league).returning({ id: leagues.id }))
    .id;

export async function updateLeague(
  db: Db,
  id: string,
  changes: Partial<NewLeagueRow>,
): Promise<void> {
  await db.update(leagues).set(changes).where(eq(leagues.id, id));
}

export async function deleteLeague(db: Db, id: string): Promise<void> {
  await db.delete(leagues).where(eq(leagues.id, id));
}

export async function insertLeagueMember(
  db: Db,
  member: typeof leagueMembers.$inferInsert,
): Promise<void> {
  await db.insert(leagueMembers).values(member);
}

export async function deleteLeagueMember(
  db: Db,
  leagueId: string,
  profileId: string,
): Promise<void> {
  await db
    .delete(leagueMembers)
    .where(
      and(
        eq(leagueMembers.leagueId, leagueId),
        eq(leagueMembers.profileId, profileId),
      ),
    );
}
