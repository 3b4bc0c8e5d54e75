import { playersOf, type Pairing } from "@edgeball/rules/matches";

import type { Context } from "../../context";
import { found } from "../../lib/found";
import {
  lockMatch,
  selectMatch,
  type MatchRow,
} from "../../repositories/matches";
import { lockProfiles } from "../../repositories/profiles";
import { leagueMatches } from "../leagues/match-context";
import { tournamentMatches } from "../tournaments/match-context";
import { inTransaction } from "../transaction";
import type { MatchPolicy } from "./policy";

/** Who played, and in what. */
export type Meeting = Pairing & Pick<MatchRow, "context" | "contextId">;

/** The league or tournament that the match belongs to. A friendly has none. */
export function eventOf({
  context,
  contextId,
}: Meeting): { id: string; policy: MatchPolicy } | null {
  if (!contextId) return null;
  // Looked up on each call, since the policies import this folder in turn.
  const policy = context === "league" ? leagueMatches : tournamentMatches;
  return { id: contextId, policy };
}

export async function lockMeeting(
  ctx: Context,
  meeting: Meeting,
): Promise<void> {
  const event = eventOf(meeting);
  await event?.policy.lock(ctx, event.id);
  await lockProfiles(ctx.db, playersOf(meeting));
}

/** A transaction that holds the match's event, its players and the match itself. */
export const withMatch = <Ctx extends Context, Result>(
  outer: Ctx,
  id: string,
  work: (ctx: Ctx, match: MatchRow) => Promise<Result>,
): Promise<Result> =>
  inTransaction(outer, async (ctx) => {
    await lockMeeting(ctx, found(await selectMatch(ctx.db, id), "match"));
    return work(ctx, await lockMatch(ctx.db, id));
  });
