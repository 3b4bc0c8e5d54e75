import type { Resource } from "@edgeball/contract";
import { Refusal } from "@edgeball/contract/errors";
import type { Page } from "@edgeball/contract/fields";
import type { Friend, FriendQuery } from "@edgeball/contract/people";
import type { PublicProfile } from "@edgeball/contract/profiles";

import type { PlayerContext } from "../../context";
import { pageByOffset } from "../../lib/paging";
import {
  answerFriendRequest,
  deleteFriendship,
  insertFriendRequest,
  selectFriendIds,
  selectFriends,
} from "../../repositories/friends";
import { markStale } from "../live";
import { notify, settleQuestion } from "../notifications/notify";
import { readProfile, withPlayer } from "../profiles/others";

export const listFriends = (
  ctx: PlayerContext,
  query: FriendQuery,
): Promise<Page<Friend>> =>
  pageByOffset(query, (slice) =>
    selectFriends(ctx.db, ctx.viewer.id, query.only, slice),
  );

export async function assertAllFriends(
  ctx: PlayerContext,
  profileIds: string[],
): Promise<void> {
  const friendIds = new Set(await selectFriendIds(ctx.db, ctx.viewer.id));
  if (!profileIds.every((id) => friendIds.has(id)))
    throw new Refusal("FORBIDDEN", "You can add only your friends.");
}

/** Refreshes everything that depends on how two players stand to each other. */
export function relationChanged(
  ctx: PlayerContext,
  otherId: string,
  ...also: Resource[]
): Promise<PublicProfile> {
  markStale(
    ctx,
    [ctx.viewer.id, otherId],
    "friends",
    "profiles",
    "chats",
    "requests",
    "notifications",
    "matches",
    "rankings",
    ...also,
  );
  return readProfile(ctx, otherId);
}

export const befriend = (
  outer: PlayerContext,
  otherId: string,
): Promise<PublicProfile> =>
  withPlayer(outer, otherId, async (ctx, other) => {
    if (other.isBlocked || !other.isActive)
      throw new Refusal("UNAVAILABLE", "You can't add this player.");
    if (other.friendship === "friends" || other.friendship === "sent")
      return readProfile(ctx, otherId);

    const { viewer } = ctx;
    const notice = {
      kind: "friends",
      actor: viewer,
      target: { type: "player", id: viewer.id },
    } as const;
    if (await answerFriendRequest(ctx.db, otherId, viewer.id, "accepted")) {
      await settleQuestion(
        ctx,
        { type: "friend_request", id: otherId },
        viewer.id,
      );
      await notify(ctx, [otherId], { ...notice, text: "is now your friend." });
    } else {
      await insertFriendRequest(ctx.db, viewer.id, otherId);
      await notify(ctx, [otherId], {
        ...notice,
        text: "wants to be friends.",
        question: { type: "friend_request", id: viewer.id },
      });
    }
    return relationChanged(ctx, otherId);
  });

export const unfriend = (
  outer: PlayerContext,
  otherId: string,
): Promise<PublicProfile> =>
  withPlayer(outer, otherId, async (ctx, { friendship }) => {
    const viewerId = ctx.viewer.id;
    if (friendship === "friends" || friendship === "sent") {
      await deleteFriendship(ctx.db, viewerId, otherId);
      await settleQuestion(
        ctx,
        { type: "friend_request", id: viewerId },
        otherId,
      );
      return relationChanged(ctx, otherId);
    }
    // A decline is silent: not even an event reaches the one who asked.
    await answerFriendRequest(ctx.db, otherId, viewerId, "declined");
    await settleQuestion(
      ctx,
      { type: "friend_request", id: otherId },
      viewerId,
    );
    markStale(ctx, [viewerId], "friends", "profiles");
    return readProfile(ctx, otherId);
  });
