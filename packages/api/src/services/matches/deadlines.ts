import {
  answerDeadline,
  RESULT_REMINDER_AFTER,
  TIME_TO_ANSWER,
} from "@edgeball/rules/matches";
import { after } from "@edgeball/rules/time";

import type { Context } from "../../context";
import {
  claimResultReminder,
  selectAbandonedDisputes,
  selectMatch,
  selectOverdueResults,
  type MatchRow,
} from "../../repositories/matches";
import { oneAtATime } from "../transaction";
import { withMatch } from "./events";
import { askConfirmer, stopAsking } from "./tell";
import { markConfirmed, markVoid } from "./transitions";

/** Each match gets its own transaction, so that one that fails holds up no other. */
async function settleEach(
  ctx: Context,
  due: { id: string }[],
  settle: (ctx: Context, match: MatchRow) => Promise<void>,
): Promise<void> {
  const failures: unknown[] = [];
  for (const { id } of due)
    await withMatch(ctx, id, settle).catch((error: unknown) =>
      failures.push(error),
    );
  if (failures.length > 0) throw failures[0];
}

export const settleOverdueResults = async (outer: Context): Promise<void> =>
  settleEach(
    outer,
    await selectOverdueResults(outer.db, after(outer.now(), -TIME_TO_ANSWER)),
    async (ctx, match) => {
      // It may have been answered or corrected since it was listed.
      if (match.status !== "awaiting_confirmation") return;
      if (answerDeadline(match) > ctx.now()) return;
      if ((await selectMatch(ctx.db, match.id))?.needsAnswer)
        await markVoid(ctx, match, "unanswered");
      else await markConfirmed(ctx, match);
    },
  );

export const voidAbandonedDisputes = async (outer: Context): Promise<void> =>
  settleEach(
    outer,
    await selectAbandonedDisputes(outer.db),
    async (ctx, match) => {
      if (match.status === "disputed") await markVoid(ctx, match, "withdrawn");
    },
  );

export const remindOfResults = (outer: Context): Promise<void> =>
  oneAtATime(outer, async (ctx) => {
    const match = await claimResultReminder(
      ctx.db,
      after(ctx.now(), -RESULT_REMINDER_AFTER),
    );
    if (match && answerDeadline(match) > ctx.now()) {
      await stopAsking(ctx, match);
      await askConfirmer(ctx, match, "reminded");
    }
    return match !== undefined;
  });
