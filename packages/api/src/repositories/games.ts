import {
  and,
  desc,
  eq,
  gt,
  inArray,
  lte,
  not,
  or,
  sql,
  type SQL,
} from "drizzle-orm";

import type { Game } from "@edgeball/contract/games";
import type { Table } from "@edgeball/contract/locations";
import type { Db } from "@edgeball/db";
import { games } from "@edgeball/db/schema/games";
import { locations } from "@edgeball/db/schema/locations";
import { profiles } from "@edgeball/db/schema/profiles";
import { matchRequests } from "@edgeball/db/schema/requests";

import { tableColumns } from "./locations";
import { prepared } from "./prepared";
import { playerColumns } from "./profiles";
import { iso, only, param } from "./sql";

export type GameRow = typeof games.$inferSelect;
type NewGame = typeof games.$inferInsert;

const GAMES_IN_A_CHAT = 50;

const viewer = param("viewerId");
const isOn = sql`${games.status} = 'on'`;

/** The viewer's own games, as the viewer sees them. */
const gamesWhere = (db: Db, condition: SQL | undefined) =>
  db
    .select({
      id: games.id,
      chatId: games.chatId,
      status: games.status,
      partner: playerColumns(profiles),
      location: tableColumns,
      startsAt: iso(games.startsAt),
      endsAt: iso(games.endsAt),
      proposedByMe: sql<boolean>`${games.hostId} = ${viewer}`,
      requestId: games.requestId,
      isMyRequest: sql<boolean>`${matchRequests.creatorId} is not distinct from ${viewer}`,
      replacesId: games.replacesId,
    })
    .from(games)
    .innerJoin(
      profiles,
      eq(
        profiles.id,
        sql`case when ${games.hostId} = ${viewer} then ${games.guestId} else ${games.hostId} end`,
      ),
    )
    .innerJoin(locations, eq(locations.id, games.locationId))
    .leftJoin(matchRequests, eq(matchRequests.id, games.requestId))
    .where(
      and(or(eq(games.hostId, viewer), eq(games.guestId, viewer)), condition),
    );

const gameById = prepared("game_by_id", (db) =>
  gamesWhere(db, eq(games.id, param("id"))),
);

const unfinishedGames = prepared("unfinished_games", (db) =>
  gamesWhere(
    db,
    and(
      inArray(games.status, ["on", "proposed"]),
      gt(games.endsAt, param("now")),
    ),
  ).orderBy(games.startsAt),
);

const gamesInChat = prepared("games_in_chat", (db) =>
  gamesWhere(db, eq(games.chatId, param("chatId")))
    .orderBy(
      desc(inArray(games.status, ["on", "proposed"])),
      desc(games.endsAt),
    )
    .limit(GAMES_IN_A_CHAT),
);

export async function selectGame(
  db: Db,
  viewerId: string,
  id: string,
): Promise<Game | undefined> {
  const [game] = await gameById(db, { viewerId, id });
  return game;
}

export async function selectGameOfRequest(
  db: Db,
  viewerId: string,
  requestId: string,
): Promise<Game | undefined> {
  const [game] = await gamesWhere(
    db,
    and(isOn, eq(games.requestId, requestId)),
  ).execute({ viewerId });
  return game;
}

/** Games and proposals that have not ended, soonest first. */
export const selectUnfinishedGames = (
  db: Db,
  viewerId: string,
  now: Date,
): Promise<Game[]> => unfinishedGames(db, { viewerId, now });

export const selectGamesInChat = (
  db: Db,
  viewerId: string,
  chatId: string,
): Promise<Game[]> => gamesInChat(db, { viewerId, chatId });

/** The table, if this chat has had a game or a proposal there. */
export async function selectTableOfPair(
  db: Db,
  chatId: string,
  locationId: string,
): Promise<Table | undefined> {
  const [table] = await db
    .select(tableColumns)
    .from(games)
    .innerJoin(locations, eq(locations.id, games.locationId))
    .where(and(eq(games.chatId, chatId), eq(locations.id, locationId)))
    .limit(1);
  return table;
}

export const insertGame = (db: Db, game: NewGame): Promise<GameRow> =>
  db.insert(games).values(game).returning().then(only);

export async function updateGame(
  db: Db,
  id: string,
  changes: Partial<NewGame>,
): Promise<void> {
  await db.update(games).set(changes).where(eq(games.id, id));
}

/** Marks one game that starts in the window as reminded, and returns it. */
export async function claimReminder(
  db: Db,
  from: Date,
  until: Date,
): Promise<(GameRow & { tableName: string }) | undefined> {
  const [due] = await db
    .select({ game: games, tableName: locations.name })
    .from(games)
    .innerJoin(locations, eq(locations.id, games.locationId))
    .where(
      and(
        isOn,
        not(games.reminded),
        gt(games.startsAt, from),
        lte(games.startsAt, until),
      ),
    )
    .limit(1)
    .for("no key update", { of: games, skipLocked: true });
  if (!due) return undefined;
  await updateGame(db, due.game.id, { reminded: true });
  return { ...due.game, tableName: due.tableName };
}
