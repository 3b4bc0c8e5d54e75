import { and, eq, ne, or, sql } from "drizzle-orm";

import type { Friend } from "@edgeball/contract/people";
import type { FriendshipState } from "@edgeball/contract/profiles";
import type { Db } from "@edgeball/db";
import { friendships } from "@edgeball/db/schema/people";
import { profiles } from "@edgeball/db/schema/profiles";

import type { Slice } from "../lib/paging";
import { playerColumns } from "./profiles";
import { friendshipSeenBy, friendsOf, isFriendshipOf } from "./relations";
import { only } from "./sql";

type FriendshipStatus = (typeof friendships.$inferSelect)["status"];

export function selectFriends(
  db: Db,
  viewerId: string,
  state: FriendshipState | undefined,
  { offset, limit }: Slice,
): Promise<Friend[]> {
  const { requesterId, addresseeId } = friendships;
  const friendship = friendshipSeenBy(viewerId);
  return db
    .select({ ...playerColumns(profiles), friendship })
    .from(friendships)
    .innerJoin(
      profiles,
      eq(
        profiles.id,
        sql`case when ${requesterId} = ${viewerId} then ${addresseeId} else ${requesterId} end`,
      ),
    )
    .where(
      and(
        or(eq(requesterId, viewerId), eq(addresseeId, viewerId)),
        state ? eq(friendship, state) : ne(friendship, "none"),
      ),
    )
    .orderBy(
      sql`array_position(array['received', 'friends', 'sent'], ${friendship})`,
      profiles.searchName,
      profiles.id,
    )
    .offset(offset)
    .limit(limit);
}

export async function selectFriendIds(
  db: Db,
  profileId: string,
): Promise<string[]> {
  const { rows } = await db.execute<{ ids: string[] }>(
    sql`select ${friendsOf(profileId)} as ids`,
  );
  return only(rows).ids;
}

export async function insertFriendRequest(
  db: Db,
  requesterId: string,
  addresseeId: string,
): Promise<void> {
  await db
    .insert(friendships)
    .values({ requesterId, addresseeId, status: "pending" });
}

/** False if the requester has not asked. */
export async function answerFriendRequest(
  db: Db,
  requesterId: string,
  addresseeId: string,
  status: FriendshipStatus,
): Promise<boolean> {
  const { rowCount } = await db
    .update(friendships)
    .set({ status })
    .where(
      and(
        eq(friendships.requesterId, requesterId),
        eq(friendships.addresseeId, addresseeId),
      ),
    );
  return rowCount === 1;
}

export async function deleteFriendship(
  db: Db,
  a: string,
  b: string,
): Promise<void> {
  await db.delete(friendships).where(isFriendshipOf(a, b));
}
