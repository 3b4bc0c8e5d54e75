import type { LogEntry } from "@edgeball/contract/moderation";
import type { ModerationAction } from "@edgeball/rules/moderation";

import type { PlayerContext } from "../../context";
import { insertLogEntry } from "../../repositories/moderation-log";

/** Called in the action's own transaction, and only if the action changed something. */
export const logAction = (
  ctx: PlayerContext,
  action: ModerationAction,
  targetType: LogEntry["targetType"],
  targetId: string,
): Promise<void> =>
  insertLogEntry(ctx.db, {
    action,
    targetType,
    targetId,
    moderatorId: ctx.viewer.id,
    createdAt: ctx.now(),
  });
