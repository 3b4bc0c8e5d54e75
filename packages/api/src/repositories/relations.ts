import { eq, sql, type SQL } from "drizzle-orm";

import type {
  FriendshipState,
  PublicProfile,
} from "@edgeball/contract/profiles";
import type { Db } from "@edgeball/db";
import { friendships } from "@edgeball/db/schema/people";
import { profiles } from "@edgeball/db/schema/profiles";
import type { Addressee } from "@edgeball/rules/chat";

import { prepared } from "./prepared";
import { isActive, playerColumns } from "./profiles";
import { iso, param, type Operand } from "./sql";

type PlayerId = Operand<string>;

// PostgreSQL works each array out once for the statement, not once for each row.

/** The ids of those whom the player blocked, and of those who blocked the player. */
export const blockedWith = (player: PlayerId): SQL =>
  sql`array(select blocked_id from blocks where blocker_id = ${player}
    union all select blocker_id from blocks where blocked_id = ${player})`;

export const friendsOf = (player: PlayerId): SQL =>
  sql`array(select addressee_id from friendships where requester_id = ${player} and status = 'accepted'
    union all select requester_id from friendships where addressee_id = ${player} and status = 'accepted')`;

export const isBlockedWith = (
  player: PlayerId,
  other: PlayerId,
): SQL<boolean> => sql<boolean>`(${other} = any(${blockedWith(player)}))`;

export const isFriendOf = (player: PlayerId, other: PlayerId): SQL<boolean> =>
  sql<boolean>`(${other} = any(${friendsOf(player)}))`;

export const isFriendshipOf = (a: PlayerId, b: PlayerId): SQL =>
  sql`(least(${friendships.requesterId}, ${friendships.addresseeId}) = least(${a}::uuid, ${b}::uuid)
    and greatest(${friendships.requesterId}, ${friendships.addresseeId}) = greatest(${a}::uuid, ${b}::uuid))`;

/** A decline is silent: to the one who asked, the request still stands. */
export const friendshipSeenBy = (player: PlayerId): SQL<FriendshipState> =>
  sql<FriendshipState>`case
    when ${friendships.status} = 'accepted' then 'friends'
    when ${friendships.requesterId} = ${player} then 'sent'
    when ${friendships.status} = 'pending' then 'received'
    else 'none' end`;

const standing = prepared("standing", (db) => {
  const viewer = param("viewerId");
  const other = param("otherId");
  return db
    .select({
      ...playerColumns(profiles),
      level: profiles.level,
      city: profiles.city,
      countryCode: profiles.countryCode,
      createdAt: iso(profiles.createdAt),
      contactPref: profiles.contactPref,
      isActive,
      isDeleted: sql<boolean>`${profiles.deletedAt} is not null`,
      friendship: friendshipSeenBy(viewer),
      isFriend: sql<boolean>`${friendships.status} is not distinct from 'accepted'`,
      isBlocked: isBlockedWith(viewer, profiles.id),
      blockedByMe: sql<boolean>`exists(select from blocks where blocker_id = ${viewer} and blocked_id = ${other})`,
      hasSpoken: sql<boolean>`exists(select from chats join chat_members on chat_id = chats.id
        where first_id = least(${viewer}::uuid, ${other}::uuid) and second_id = greatest(${viewer}::uuid, ${other}::uuid)
          and profile_id = ${other} and has_spoken)`,
    })
    .from(profiles)
    .leftJoin(friendships, isFriendshipOf(viewer, other))
    .where(eq(profiles.id, other));
});

/** Another player, and how they stand to the viewer. */
export type Standing = Omit<PublicProfile, "contactBar"> & Addressee;

export async function selectStanding(
  db: Db,
  viewerId: string,
  otherId: string,
): Promise<Standing | undefined> {
  const [other] = await standing(db, { viewerId, otherId });
  return other;
}
