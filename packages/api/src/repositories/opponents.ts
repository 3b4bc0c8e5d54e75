import { and, eq, not, or, sql, type SQL, type SQLWrapper } from "drizzle-orm";

import type { Player } from "@edgeball/contract/profiles";
import type { Db } from "@edgeball/db";
import { chats } from "@edgeball/db/schema/chats";
import { games } from "@edgeball/db/schema/games";
import { matches } from "@edgeball/db/schema/matches";
import { profiles } from "@edgeball/db/schema/profiles";
import {
  ANSWER_KINDS,
  RECORD_OFFER,
  type Acquaintance,
} from "@edgeball/rules/matches";
import { after } from "@edgeball/rules/time";

import type { Slice } from "../lib/paging";
import { isMatchOf } from "./matches";
import { prepared } from "./prepared";
import { isActive, playerColumns } from "./profiles";
import { friendsOf, isBlockedWith, isFriendOf } from "./relations";
import { only, param } from "./sql";

const viewer = param("viewerId");

const isChatWithViewer = sql`${chats.firstId} = least(${viewer}::uuid, ${profiles.id})
  and ${chats.secondId} = greatest(${viewer}::uuid, ${profiles.id})`;

const hasAnsweredIn = (chatId: SQLWrapper, player: SQLWrapper): SQL<boolean> =>
  sql`exists(select from messages
    where sender_id = ${player} and chat_id = ${chatId} and messages.kind in ${ANSWER_KINDS})`;

const chatPartners = sql`array(select partner.id from chat_members
  join chats direct on direct.id = chat_members.chat_id and direct.kind = 'direct',
  lateral (select case when direct.first_id = ${viewer} then direct.second_id else direct.first_id end as id) partner
  where chat_members.profile_id = ${viewer} and ${hasAnsweredIn(sql`direct.id`, sql`partner.id`)})`;

const acquaintance = prepared("acquaintance", (db) =>
  db
    .select({
      isActive,
      isBlocked: isBlockedWith(viewer, profiles.id),
      isFriend: isFriendOf(viewer, profiles.id),
      hasAnswered: hasAnsweredIn(chats.id, profiles.id),
      chatId: chats.id,
    })
    .from(profiles)
    .leftJoin(chats, isChatWithViewer)
    .where(eq(profiles.id, param("otherId"))),
);

export type Opponent = Acquaintance & { chatId: string | null };

export async function selectOpponent(
  db: Db,
  viewerId: string,
  otherId: string,
): Promise<Opponent | undefined> {
  const [other] = await acquaintance(db, { viewerId, otherId });
  return other;
}

const opponents = prepared("opponents", (db) =>
  db
    .select(playerColumns(profiles))
    .from(profiles)
    .leftJoin(chats, isChatWithViewer)
    .where(
      and(
        sql`${profiles.id} = any(${friendsOf(viewer)} || ${chatPartners})`,
        sql`strpos(${profiles.searchName}, ${param("name")}) > 0`,
        isActive,
        not(isBlockedWith(viewer, profiles.id)),
      ),
    )
    .orderBy(
      sql`${chats.activeAt} desc nulls last`,
      profiles.searchName,
      profiles.id,
    )
    .offset(param("offset"))
    .limit(param("limit")),
);

export const selectOpponents = (
  db: Db,
  viewerId: string,
  name: string,
  slice: Slice,
): Promise<Player[]> => opponents(db, { viewerId, name, ...slice });

const gamesToRecord = prepared("games_to_record", (db) =>
  db
    .select({ id: games.id })
    .from(games)
    .innerJoin(
      profiles,
      eq(
        profiles.id,
        sql`case when ${games.hostId} = ${viewer} then ${games.guestId} else ${games.hostId} end`,
      ),
    )
    .where(
      and(
        or(eq(games.hostId, viewer), eq(games.guestId, viewer)),
        sql`${games.status} = 'on' and ${games.endsAt} between ${param("since")} and ${param("now")}`,
        isActive,
        not(isBlockedWith(viewer, profiles.id)),
        sql`not exists(select from ${matches}
          where ${isMatchOf(games.hostId, games.guestId)} and ${matches.playedAt} >= ${games.startsAt})`,
      ),
    )
    .orderBy(games.endsAt),
);

/** The viewer's games that have just ended, and since whose start the pair has recorded nothing. */
export const selectGamesToRecord = (
  db: Db,
  viewerId: string,
  now: Date,
): Promise<{ id: string }[]> =>
  gamesToRecord(db, {
    viewerId,
    now,
    since: after(now, -RECORD_OFFER),
  });

export const selectActor = (db: Db, id: string): Promise<Player> =>
  db
    .select(playerColumns(profiles))
    .from(profiles)
    .where(eq(profiles.id, id))
    .then(only);
