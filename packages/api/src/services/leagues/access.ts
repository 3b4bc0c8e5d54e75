import { Refusal } from "@edgeball/contract/errors";

import type { Context, PlayerContext } from "../../context";
import { found } from "../../lib/found";
import {
  lockLeague,
  selectLeague,
  selectLeagueMemberIds,
  type LeagueFacts,
} from "../../repositories/leagues";
import { markStale } from "../live";
import { inTransaction } from "../transaction";

/** To anyone but its members, a league is not found. */
export async function memberLeague(
  { db, viewer }: PlayerContext,
  id: string,
): Promise<LeagueFacts> {
  const league = await selectLeague(db, id, viewer.id);
  return found(league?.isMember ? league : null, "league");
}

/** A transaction that holds a league of the viewer's. */
export const withLeague = <Result>(
  outer: PlayerContext,
  id: string,
  work: (ctx: PlayerContext, league: LeagueFacts) => Promise<Result>,
): Promise<Result> =>
  inTransaction(outer, async (ctx) => {
    await lockLeague(ctx.db, id);
    return work(ctx, await memberLeague(ctx, id));
  });

export function assertOwner(ctx: PlayerContext, league: LeagueFacts): void {
  if (league.ownerId !== ctx.viewer.id)
    throw new Refusal("FORBIDDEN", "Only the league's organiser can do this.");
}

export async function refreshLeague(ctx: Context, id: string): Promise<void> {
  markStale(ctx, await selectLeagueMemberIds(ctx.db, id), "leagues", "invites");
}
