import { Refusal } from "@edgeball/contract/errors";
import type { Page, Paging } from "@edgeball/contract/fields";
import type {
  EventPreview,
  EventRef,
  Invitation,
} from "@edgeball/contract/invites";

import type { PlayerContext } from "../../context";
import { pageByOffset } from "../../lib/paging";
import {
  deleteInvitations,
  hasWaitingInvitation,
  insertCodeHolder,
  selectEventByCode,
  selectWaitingInvitations,
} from "../../repositories/invites";
import { settleInvitations } from "./issue";
import { policyOf, withEvent } from "./policies";

async function eventWithCode(
  ctx: PlayerContext,
  code: string,
): Promise<EventRef> {
  const event = await selectEventByCode(ctx.db, code);
  if (!event)
    throw new Refusal(
      "NOT_FOUND",
      "No league or tournament has this code. Check it, or ask for a new one.",
    );
  return event;
}

/** The try is spent first and given back if right, so guesses sent at once all count. */
async function tryCode(ctx: PlayerContext, code: string): Promise<EventRef> {
  await ctx.limiter.spend("wrongInviteCodes", ctx.viewer.id);
  const event = await eventWithCode(ctx, code);
  await ctx.limiter.refund("wrongInviteCodes", ctx.viewer.id);
  return event;
}

const previewOf = (
  ctx: PlayerContext,
  event: EventRef,
): Promise<EventPreview> => policyOf(event).preview(ctx, event.id);

async function enter(
  ctx: PlayerContext,
  event: EventRef,
): Promise<EventPreview> {
  const { isIn } = await previewOf(ctx, event);
  if (!isIn) await policyOf(event).admit(ctx, event.id);
  await settleInvitations(ctx, event, ctx.viewer.id);
  return previewOf(ctx, event);
}

async function asCodeHolder(
  outer: PlayerContext,
  code: string,
  step: (ctx: PlayerContext, event: EventRef) => Promise<EventPreview>,
): Promise<EventPreview> {
  return withEvent(outer, await tryCode(outer, code), async (ctx) => {
    // Again, since the code may have been renewed while this waited for the lock.
    const event = await eventWithCode(ctx, code);
    await insertCodeHolder(ctx.db, event, ctx.viewer.id, ctx.now());
    return step(ctx, event);
  });
}

export const previewCode = async (
  ctx: PlayerContext,
  code: string,
): Promise<EventPreview> => previewOf(ctx, await tryCode(ctx, code));

export const joinByCode = (
  ctx: PlayerContext,
  code: string,
): Promise<EventPreview> => asCodeHolder(ctx, code, enter);

export const keepCode = (
  ctx: PlayerContext,
  code: string,
): Promise<EventPreview> => asCodeHolder(ctx, code, previewOf);

export const listInvitations = (
  ctx: PlayerContext,
  paging: Paging,
): Promise<Page<Invitation>> =>
  pageByOffset(paging, async (slice) => {
    const rows = await selectWaitingInvitations(ctx.db, ctx.viewer.id, slice);
    return Promise.all(
      rows.map(async ({ inviter, ...event }) => ({
        ...(await previewOf(ctx, event)),
        inviter,
      })),
    );
  });

export const acceptInvitation = (
  outer: PlayerContext,
  event: EventRef,
): Promise<EventPreview> =>
  withEvent(outer, event, async (ctx) => {
    if (!(await hasWaitingInvitation(ctx.db, event, ctx.viewer.id)))
      throw new Refusal("NOT_FOUND", "This invitation is not available.");
    return enter(ctx, event);
  });

export const declineInvitation = (
  outer: PlayerContext,
  event: EventRef,
): Promise<void> =>
  withEvent(outer, event, async (ctx) => {
    if (!(await hasWaitingInvitation(ctx.db, event, ctx.viewer.id))) return;
    await settleInvitations(ctx, event, ctx.viewer.id);
    await deleteInvitations(ctx.db, event.id, ctx.viewer.id);
  });
