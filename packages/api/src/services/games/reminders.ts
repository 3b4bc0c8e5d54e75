import { REMINDER_LEAD } from "@edgeball/rules/requests";
import { after } from "@edgeball/rules/time";

import type { Context } from "../../context";
import { claimReminder } from "../../repositories/games";
import { notify } from "../notifications/notify";
import { oneAtATime } from "../transaction";

export const remindOfGames = (outer: Context): Promise<void> =>
  oneAtATime(outer, async (ctx) => {
    const game = await claimReminder(
      ctx.db,
      ctx.now(),
      after(ctx.now(), REMINDER_LEAD),
    );
    if (!game) return false;
    await notify(ctx, [game.hostId, game.guestId], {
      kind: "reminders",
      text: `Your game at ${game.tableName} starts soon.`,
      eventAt: game.startsAt,
      target: { type: "chat", id: game.chatId },
    });
    return true;
  });
