import { randomInt } from "node:crypto";

import type { EventRef } from "@edgeball/contract/invites";
import type { Question } from "@edgeball/contract/notifications";
import { INVITE_ALPHABET, INVITE_CODE_LENGTH } from "@edgeball/rules/invites";

import type { Context } from "../../context";
import {
  deleteCode,
  endWaiting,
  insertCode,
  insertInvitations,
} from "../../repositories/invites";
import { markStale } from "../live";
import { settleQuestion } from "../notifications/notify";

// What an event does to its own code and invitations, inside its own transaction.

const randomCode = (): string =>
  Array.from({ length: INVITE_CODE_LENGTH }, () =>
    INVITE_ALPHABET.charAt(randomInt(INVITE_ALPHABET.length)),
  ).join("");

/** Gives the event a code, in place of any that it had. */
export async function issueCode(ctx: Context, event: EventRef): Promise<void> {
  await deleteCode(ctx.db, event.id);
  while (!(await insertCode(ctx.db, event, randomCode())));
}

export const invitationQuestion = ({ kind, id }: EventRef): Question => ({
  type: `${kind}_invitation`,
  id,
});

/** Puts the event among these players' invitations, and returns those to whom it is new. The caller tells them. */
export async function addInvitees(
  ctx: Context,
  event: EventRef,
  inviterId: string,
  profileIds: string[],
): Promise<string[]> {
  const invited = await insertInvitations(
    ctx.db,
    event,
    inviterId,
    profileIds,
    ctx.now(),
  );
  markStale(ctx, invited, "invites");
  return invited;
}

/** Stops asking one invitee, or all of them. They can still see a private tournament. */
export async function settleInvitations(
  ctx: Context,
  event: EventRef,
  profileId?: string,
): Promise<void> {
  markStale(ctx, await endWaiting(ctx.db, event.id, profileId), "invites");
  await settleQuestion(ctx, invitationQuestion(event), profileId);
}
