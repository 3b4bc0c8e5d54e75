import type { Page, Paging } from "@edgeball/contract/fields";
import type { Player, PublicProfile } from "@edgeball/contract/profiles";

import type { PlayerContext } from "../../context";
import { pageByOffset } from "../../lib/paging";
import {
  deleteBlock,
  insertBlock,
  selectBlockedPlayers,
} from "../../repositories/blocks";
import { deleteFriendship } from "../../repositories/friends";
import { selectUnfinishedGames } from "../../repositories/games";
import { deleteInvitationsBetween } from "../../repositories/invites";
import { deleteNotificationsBetween } from "../../repositories/notifications";
import { cancelGame } from "../games/call-off";
import { withPlayer } from "../profiles/others";
import { relationChanged } from "./friends";

export const listBlocked = (
  ctx: PlayerContext,
  paging: Paging,
): Promise<Page<Player>> =>
  pageByOffset(paging, (slice) =>
    selectBlockedPlayers(ctx.db, ctx.viewer.id, slice),
  );

export const block = (
  outer: PlayerContext,
  otherId: string,
): Promise<PublicProfile> =>
  withPlayer(outer, otherId, async (ctx) => {
    await insertBlock(ctx.db, ctx.viewer.id, otherId);
    await deleteFriendship(ctx.db, ctx.viewer.id, otherId);
    await deleteInvitationsBetween(ctx.db, ctx.viewer.id, otherId);
    await deleteNotificationsBetween(ctx.db, ctx.viewer.id, otherId);

    for (const game of await selectUnfinishedGames(
      ctx.db,
      ctx.viewer.id,
      ctx.now(),
    )) {
      // The blocker still wants to play, so their own request reopens for others.
      if (game.partner.id === otherId)
        await cancelGame(
          ctx,
          game.id,
          game.isMyRequest ? "released" : undefined,
        );
    }
    return relationChanged(ctx, otherId, "blocks", "invites");
  });

export const unblock = (
  outer: PlayerContext,
  otherId: string,
): Promise<PublicProfile> =>
  withPlayer(outer, otherId, async (ctx) => {
    await deleteBlock(ctx.db, ctx.viewer.id, otherId);
    return relationChanged(ctx, otherId, "blocks", "invites");
  });
