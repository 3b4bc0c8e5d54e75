import { Refusal } from "@edgeball/contract/errors";
import type { EventRef, GuestList } from "@edgeball/contract/invites";

import type { PlayerContext } from "../../context";
import { selectCode, selectInvitedFriendIds } from "../../repositories/invites";
import { lockProfiles } from "../../repositories/profiles";
import { markStale } from "../live";
import { notify } from "../notifications/notify";
import { assertAllFriends } from "../people/friends";
import { addInvitees, invitationQuestion, issueCode } from "./issue";
import { policyOf, withEvent } from "./policies";

export const readGuestList = async (
  ctx: PlayerContext,
  event: EventRef,
): Promise<GuestList> => ({
  ...(await policyOf(event).hosting(ctx, event.id)),
  code: await selectCode(ctx.db, event.id),
  invitedIds: await selectInvitedFriendIds(ctx.db, event.id, ctx.viewer.id),
});

export const inviteFriends = (
  outer: PlayerContext,
  event: EventRef,
  friendIds: string[],
): Promise<GuestList> =>
  withEvent(outer, event, async (ctx, policy) => {
    const { viewer } = ctx;
    const { name, joinedIds } = await policy.hosting(ctx, event.id);
    await lockProfiles(ctx.db, [viewer.id, ...friendIds]);
    await assertAllFriends(ctx, friendIds);

    const outsiders = friendIds.filter((id) => !joinedIds.includes(id));
    await notify(ctx, await addInvitees(ctx, event, viewer.id, outsiders), {
      kind: `${event.kind}s`,
      actor: viewer,
      text: `invited you to the ${event.kind} “${name}”.`,
      target: { type: event.kind, id: event.id },
      question: invitationQuestion(event),
    });
    return readGuestList(ctx, event);
  });

export const renewCode = (
  outer: PlayerContext,
  event: EventRef,
): Promise<GuestList> =>
  withEvent(outer, event, async (ctx, policy) => {
    const { mayRenew } = await policy.hosting(ctx, event.id);
    if (!mayRenew)
      throw new Refusal("FORBIDDEN", "Only the organiser can renew the code.");
    await issueCode(ctx, event);
    const guestList = await readGuestList(ctx, event);
    markStale(ctx, guestList.joinedIds, "invites", `${event.kind}s`);
    return guestList;
  });
