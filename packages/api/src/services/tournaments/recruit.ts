import { entriesHaveClosed } from "@edgeball/rules/tournaments";

import type { Context } from "../../context";
import {
  claimRecruits,
  releaseInvitees,
  selectCatchment,
} from "../../repositories/recruitments";
import {
  selectTournament,
  selectViewedTournament,
  type ViewedTournament,
} from "../../repositories/tournaments";
import { addInvitees, settleInvitations } from "../invites/issue";
import { markStale } from "../live";
import { notify, type Notice } from "../notifications/notify";
import { pushTo } from "../notifications/push";
import { inTransaction } from "../transaction";
import { lockTournament } from "./access";

/** Small enough that nobody notices the wait for a batch's locks. */
const BATCH_SIZE = 250;

async function stillRecruiting(
  ctx: Context,
  { id, organiserId }: { id: string; organiserId: string },
): Promise<ViewedTournament | undefined> {
  const tournament = await selectViewedTournament(ctx.db, organiserId, id);
  const wantsPlayers =
    tournament?.recruit &&
    !tournament.isBarred &&
    tournament.status === "open" &&
    !entriesHaveClosed(tournament, ctx.now());
  return wantsPlayers ? tournament : undefined;
}

const appealOf = (tournament: ViewedTournament): Notice => ({
  kind: "recruitment",
  text: `“${tournament.name}” at ${tournament.location.name} is looking for players.`,
  eventAt: tournament.startsAt,
  target: { type: "tournament", id: tournament.id },
});

/** Returns those whom it reached, or null once the tournament wants no more. */
const recruitBatch = (
  outer: Context,
  listed: ViewedTournament,
  profileIds: string[],
): Promise<string[] | null> =>
  inTransaction(outer, async (ctx) => {
    await lockTournament(ctx, listed.id);
    const tournament = await stillRecruiting(ctx, listed);
    if (!tournament) return null;

    const { id, organiserId, visibility } = tournament;
    const ids = await claimRecruits(ctx.db, tournament, profileIds, ctx.now());
    if (visibility === "private")
      await addInvitees(ctx, { kind: "tournament", id }, organiserId, ids);
    await notify(ctx, ids, appealOf(tournament));
    return ids;
  });

/** Safe to run again: nobody hears of a tournament twice. */
export async function recruitPlayers(ctx: Context, id: string): Promise<void> {
  const stored = await selectTournament(ctx.db, id);
  const tournament = await stillRecruiting(ctx, stored);
  if (!tournament) return;
  const candidates = await selectCatchment(ctx.db, tournament);

  // The pushes go out as one queue. One for each batch would crowd out other work.
  const withoutPush = { ...ctx, push: undefined };
  const reached: string[] = [];
  try {
    while (candidates.length > 0) {
      const batch = candidates.splice(-BATCH_SIZE);
      const recruits = await recruitBatch(withoutPush, tournament, batch);
      if (!recruits) break;
      reached.push(...recruits);
    }
  } finally {
    const { text: body, target } = appealOf(tournament);
    pushTo(ctx, reached, { title: "Edgeball", body, target });
  }
}

/** After the start or a cancellation. A job, since recruitment may have invited a whole city. */
export async function closeInvitations(
  ctx: Context,
  id: string,
): Promise<void> {
  let released: string[] = [];
  do {
    const batch = { afterId: released.at(-1), limit: BATCH_SIZE };
    released = await releaseInvitees(ctx.db, id, batch);
    markStale(ctx, released, "invites");
  } while (released.length > 0);
  await settleInvitations(ctx, { kind: "tournament", id });
}
