import type { EventRef } from "@edgeball/contract/invites";

import type { PlayerContext } from "../../context";
import { leagueInvites } from "../leagues/invites";
import { tournamentInvites } from "../tournaments/invites";
import { inTransaction } from "../transaction";
import type { InvitePolicy } from "./policy";

export const policyOf = ({ kind }: EventRef): InvitePolicy =>
  kind === "league" ? leagueInvites : tournamentInvites;

/** A transaction that holds the event's lock. */
export const withEvent = <Result>(
  outer: PlayerContext,
  event: EventRef,
  work: (ctx: PlayerContext, policy: InvitePolicy) => Promise<Result>,
): Promise<Result> =>
  inTransaction(outer, async (ctx) => {
    const policy = policyOf(event);
    await policy.lock(ctx, event.id);
    return work(ctx, policy);
  });
