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
  type NewNotification,
} from "../../repositories/notifications";
import { emitTo, markStale } from "../live";
import { pushTo, pushToListeners } from "./push";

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

interface Delivery extends Notice {
  profileIds: string[];
}

const toRow = (delivery: Delivery, createdAt: Date): NewNotification => ({
  profileIds: delivery.profileIds,
  kind: delivery.kind,
  text: delivery.text,
  eventAt: delivery.eventAt ? new Date(delivery.eventAt) : null,
  expiresAt: delivery.expiresAt,
  actorId: delivery.actor?.id,
  targetType: delivery.target.type,
  targetId: delivery.target.id,
  questionType: delivery.question?.type,
  questionId: delivery.question?.id,
  createdAt,
});

async function announce(
  ctx: Context,
  reached: string[],
  notice: Notice,
): Promise<void> {
  const { kind, text, target, eventAt, question = null } = notice;
  // Parsing drops whatever else the caller's object holds, such as a viewer's home.
  const actor = notice.actor ? playerSchema.parse(notice.actor) : null;
  emitTo(ctx, reached, "notification:new", {
    kind,
    actor,
    text,
    target,
    question,
    eventAt: eventAt ? new Date(eventAt).toISOString() : null,
  });

  const push = { title: "Edgeball", body: sentenceOf({ actor, text }), target };
  // Only a question also reaches those who have switched its kind off.
  if (question) await pushToListeners(ctx, reached, kind, push);
  else pushTo(ctx, reached, push);
}

/** As `notify`, for several notices at once. No player gets more than one of them. */
export async function notifyEach(
  ctx: Context,
  deliveries: Delivery[],
): Promise<void> {
  if (deliveries.every(({ profileIds }) => profileIds.length === 0)) return;
  const reached = await insertNotifications(
    ctx.db,
    deliveries.map((delivery) => toRow(delivery, ctx.now())),
  );
  for (const delivery of deliveries) {
    const ids = delivery.profileIds.filter((id) => reached.delete(id));
    await announce(ctx, ids, delivery);
  }
}

/** Tells players through the inbox, the socket and push, as far as their switches allow. */
export const notify = (
  ctx: Context,
  profileIds: string[],
  notice: Notice,
): Promise<void> => notifyEach(ctx, [{ ...notice, profileIds }]);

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
