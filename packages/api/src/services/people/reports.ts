import { Refusal } from "@edgeball/contract/errors";
import type { Report, ReportForm } from "@edgeball/contract/reports";

import type { PlayerContext } from "../../context";
import { found } from "../../lib/found";
import { selectLocation } from "../../repositories/locations";
import { selectMessage } from "../../repositories/messages";
import { insertReport } from "../../repositories/reports";
import { selectRequest } from "../../repositories/requests";
import { memberChat } from "../chats/access";
import { standingOf } from "../profiles/others";

/** Read here and not taken from the reporter, so that nobody can put words in a player's mouth. */
async function excerptOf(
  ctx: PlayerContext,
  { targetId, messageId, requestId }: ReportForm,
): Promise<string | null> {
  if (messageId) {
    const stored = await selectMessage(ctx.db, messageId);
    const message = found(
      stored?.senderId === targetId ? stored : null,
      "message",
    );
    await memberChat(ctx, message.chatId);
    return message.text;
  }
  if (requestId) {
    const request = await selectRequest(ctx.db, requestId);
    return found(request?.creatorId === targetId ? request : null, "request")
      .note;
  }
  return null;
}

export async function fileReport(
  ctx: PlayerContext,
  form: ReportForm,
): Promise<Report> {
  const { targetType, targetId, reason } = form;
  if (targetId === ctx.viewer.id)
    throw new Refusal("BAD_REQUEST", "You can't report yourself.");
  if (targetType === "profile") await standingOf(ctx, targetId);
  else found(await selectLocation(ctx.db, targetId), "table");

  const excerpt = await excerptOf(ctx, form);
  return insertReport(ctx.db, {
    targetType,
    targetId,
    reason,
    excerpt,
    reporterId: ctx.viewer.id,
    createdAt: ctx.now(),
  });
}
