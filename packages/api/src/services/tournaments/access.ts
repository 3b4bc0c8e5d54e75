import { Refusal } from "@edgeball/contract/errors";
import {
  WHY_NO_ENTRY,
  type TournamentStatus,
} from "@edgeball/rules/tournaments";

import type { Context, PlayerContext } from "../../context";
import { found } from "../../lib/found";
import {
  lockTournaments,
  selectViewedTournament,
  type ViewedTournament,
} from "../../repositories/tournaments";
import { inTransaction } from "../transaction";

/** Undefined for an outsider who is barred from it, or not invited to a private one. */
export async function tournamentIfVisible(
  { db, viewer }: PlayerContext,
  id: string,
): Promise<ViewedTournament | undefined> {
  const tournament = await selectViewedTournament(db, viewer.id, id);
  if (!tournament) return undefined;
  const { organiserId, myEntry, visibility, isGuest, isBarred } = tournament;
  const isInsider = organiserId === viewer.id || myEntry !== null;
  const isWelcome = (visibility === "public" || isGuest) && !isBarred;
  return isInsider || isWelcome ? tournament : undefined;
}

export const visibleTournament = async (
  ctx: PlayerContext,
  id: string,
): Promise<ViewedTournament> =>
  found(await tournamentIfVisible(ctx, id), "tournament");

export async function lockTournament(ctx: Context, id: string): Promise<void> {
  await lockTournaments(ctx.db, [id]);
}

type Work<Result> = (
  ctx: PlayerContext,
  tournament: ViewedTournament,
) => Promise<Result>;

/** A transaction that holds a tournament which the viewer may see. */
export const withTournament = <Result>(
  outer: PlayerContext,
  id: string,
  work: Work<Result>,
): Promise<Result> =>
  inTransaction(outer, async (ctx) => {
    await lockTournament(ctx, id);
    return work(ctx, await visibleTournament(ctx, id));
  });

export const asOrganiser = <Result>(
  outer: PlayerContext,
  id: string,
  work: Work<Result>,
): Promise<Result> =>
  withTournament(outer, id, (ctx, tournament) => {
    if (tournament.organiserId !== ctx.viewer.id)
      throw new Refusal("FORBIDDEN", "Only the organiser can do this.");
    return work(ctx, tournament);
  });

export function assertUpcoming(status: TournamentStatus): void {
  if (status !== "open" && status !== "full")
    throw new Refusal("CONFLICT", WHY_NO_ENTRY[status]);
}

export function assertNotOver(status: TournamentStatus): void {
  if (status === "finished" || status === "cancelled")
    throw new Refusal("CONFLICT", WHY_NO_ENTRY[status]);
}
