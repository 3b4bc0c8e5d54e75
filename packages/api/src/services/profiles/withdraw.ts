import type { PlayerContext } from "../../context";
import { rooms } from "../../ports/realtime";
import { selectUnfinishedGames } from "../../repositories/games";
import { lockPlayersOf } from "../../repositories/player-locks";
import { selectOwnOpenRequests } from "../../repositories/requests";
import { cancelGame } from "../games/call-off";
import { turnAlertOff } from "../requests/alerts";
import { cancelRequest } from "../requests/end";
import { afterCommit, inTransaction } from "../transaction";

/**
 * Ends all that the viewer has arranged, and their sockets. It locks the viewer and
 * their partners in id order, so call it before locking or updating any profile.
 */
export const withdrawFromPlay = (outer: PlayerContext): Promise<void> =>
  inTransaction(outer, async (ctx) => {
    const { db, viewer } = ctx;
    const games = await lockPlayersOf(
      db,
      () => selectUnfinishedGames(db, viewer.id, ctx.now()),
      (found) => [viewer.id, ...found.map((game) => game.partner.id)],
    );
    for (const { id } of games) await cancelGame(ctx, id);
    for (const { id } of await selectOwnOpenRequests(db, viewer.id, ctx.now()))
      await cancelRequest(ctx, id);
    await turnAlertOff(ctx);
    afterCommit(ctx, () => ctx.realtime.disconnect(rooms.player(viewer.id)));
  });
