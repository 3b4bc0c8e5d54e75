import {
  sentenceOf,
  type Question,
  type Target,
} from "@edgeball/contract/notifications";
import { playerSchema, type Player } from "@edgeball/contract/profiles";
import type { NotificationKind } from "@edgeball/rules/notifications";
import type { Instant } from "@edgeball/rules/time";

import type { Context } from "../../context";
import {
  deleteQuestion,
  insertNotifications,
} from "../../repositories/notifications";
import { emitTo, markStale } from "../live";
import { pushTo } from "./push";

export interface Notice {
  kind: NotificationKind;
  actor?: Player;
  /** Follows the actor's name. It holds no player's name and no time of its own. */
  text: string;
  eventAt?: Instant;
  target: Target;
  /** Keeps it at the top of the inbox, with its buttons, until `settleQuestion`. */
  question?: Question;
  expiresAt?: Date;
}

/** Tells players through the inbox, the socket and push, as far as their switches allow. */
export async function notify(
  ctx: Context,
  profileIds: string[],
  notice: Notice,
): Promise<void> {
  if (profileIds.length === 0) return;
  const { kind, text, target, question = null, expiresAt } = notice;
  // Parsing drops whatever else the caller's object holds, such as a viewer's home.
  const actor = notice.actor ? playerSchema.parse(notice.actor) : null;
  const eventAt = notice.eventAt ? new Date(notice.eventAt) : null;

  const reached = await insertNotifications(ctx.db, profileIds, {
    kind,
    text,
    eventAt,
    expiresAt,
    actorId: actor?.id,
    targetType: target.type,
    targetId: target.id,
    questionType: question?.type,
    questionId: question?.id,
    createdAt: ctx.now(),
  });
  emitTo(ctx, reached, "notification:new", {
    kind,
    actor,
    text,
    target,
    question,
    eventAt: eventAt?.toISOString() ?? null,
  });
  await pushTo(ctx, reached, kind, {
    title: "Edgeball",
    body: sentenceOf({ actor, text }),
    target,
  });
}

/** Takes an answered or withdrawn question out of one player's inbox, or out of everyone's. */
export async function settleQuestion(
  ctx: Context,
  question: Question,
  profileId?: string,
): Promise<void> {
  markStale(
    ctx,
    await deleteQuestion(ctx.db, question, profileId),
    "notifications",
  );
}
