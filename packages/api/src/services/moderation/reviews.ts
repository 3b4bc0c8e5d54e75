import { Refusal } from "@edgeball/contract/errors";
import type {
  CaseFile,
  PlayerReview,
  TableReview,
} from "@edgeball/contract/moderation";

import type { Context, PlayerContext } from "../../context";
import { found } from "../../lib/found";
import { selectLog } from "../../repositories/moderation-log";
import {
  selectPlayerToReview,
  selectTableToReview,
} from "../../repositories/moderation-reviews";
import {
  countReporters,
  resolveReportsAs,
  selectReportsOn,
} from "../../repositories/reports";
import { inTransaction } from "../transaction";
import { logAction } from "./log";

const SHOWN_REPORTS = 30;
const SHOWN_ACTIONS = 10;

const caseFileOf = async ({ db }: Context, id: string): Promise<CaseFile> => ({
  reports: await selectReportsOn(db, id, SHOWN_REPORTS),
  reporterCount: await countReporters(db, id),
  history: await selectLog(db, { limit: SHOWN_ACTIONS }, id),
});

export const reviewTable = async (
  ctx: Context,
  id: string,
): Promise<TableReview> => ({
  ...found(await selectTableToReview(ctx.db, id), "table"),
  ...(await caseFileOf(ctx, id)),
});

export async function reviewPlayer(
  ctx: PlayerContext,
  id: string,
): Promise<PlayerReview> {
  // Their own reported message would tell a moderator who reported it.
  if (id === ctx.viewer.id)
    throw new Refusal("NOT_FOUND", "Only other moderators can review you.");
  return {
    ...found(await selectPlayerToReview(ctx.db, id), "player"),
    ...(await caseFileOf(ctx, id)),
  };
}

/** By id, so that a report that arrived after the moderator looked stays open. */
export const resolveReports = (
  outer: PlayerContext,
  ids: string[],
): Promise<void> =>
  inTransaction(outer, async (ctx) => {
    const resolved = await resolveReportsAs(ctx.db, ctx.viewer.id, ids);
    const targets = new Map(
      resolved.map(({ targetId, targetType }) => [targetId, targetType]),
    );
    for (const [id, type] of targets)
      await logAction(ctx, "resolve_reports", type, id);
  });
