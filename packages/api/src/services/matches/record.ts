import { Refusal } from "@edgeball/contract/errors";
import type { Match, NewResult } from "@edgeball/contract/matches";
import {
  isTwin,
  isUnconfirmed,
  MAX_UNCONFIRMED_PER_PAIR,
  opponentBar,
  TWIN_WINDOW,
  WHY_NO_OPPONENT,
  type Acquaintance,
} from "@edgeball/rules/matches";
import { after } from "@edgeball/rules/time";

import type { PlayerContext } from "../../context";
import { upsertDirectChat } from "../../repositories/chats";
import { selectFreshResults } from "../../repositories/matches";
import { postMessage } from "../chats/messages";
import { inTransaction } from "../transaction";
import { eventOf, lockMeeting, type Meeting } from "./events";
import { openResult } from "./transitions";
import { readMatch, readOpponent } from "./view";

export function assertAvailable(opponent: Acquaintance): void {
  if (opponentBar(opponent) === "unavailable")
    throw new Refusal("UNAVAILABLE", WHY_NO_OPPONENT.unavailable);
}

async function assertRoomFor(
  ctx: PlayerContext,
  result: NewResult,
): Promise<void> {
  const since = after(ctx.now(), -TWIN_WINDOW);
  const fresh = await selectFreshResults(
    ctx.db,
    ctx.viewer.id,
    result.opponentId,
    since,
  );
  const hasTwin = fresh.some(
    (match) => match.submittedAt >= since && isTwin(match, result),
  );
  if (hasTwin && !result.isAnotherMatch)
    throw new Refusal(
      "POSSIBLE_DUPLICATE",
      "Your opponent has just recorded the same scores. Was this another match?",
    );

  const standing = fresh.filter(
    ({ status, context }) => isUnconfirmed(status) && context !== "tournament",
  );
  if (standing.length >= MAX_UNCONFIRMED_PER_PAIR)
    throw new Refusal(
      "LIMIT_REACHED",
      `You two have ${MAX_UNCONFIRMED_PER_PAIR} unconfirmed results, which is the limit. Settle one first.`,
    );
}

/** Records the viewer's own friendly or league match. */
export const recordMatch = (
  outer: PlayerContext,
  result: NewResult,
): Promise<Match> =>
  inTransaction(outer, async (ctx) => {
    const { db, viewer } = ctx;
    const { opponentId, leagueId = null } = result;
    if (opponentId === viewer.id)
      throw new Refusal(
        "BAD_REQUEST",
        "You can't record a match against yourself.",
      );

    const meeting: Meeting = {
      playerAId: viewer.id,
      playerBId: opponentId,
      context: leagueId ? "league" : "friendly",
      contextId: leagueId,
    };
    await lockMeeting(ctx, meeting);
    const league = eventOf(meeting);
    await league?.policy.assertMayRecord(ctx, league.id, meeting);
    const opponent = await readOpponent(ctx, opponentId);
    assertAvailable(opponent);
    if (!league && opponentBar(opponent))
      throw new Refusal("FORBIDDEN", WHY_NO_OPPONENT.stranger);
    await assertRoomFor(ctx, result);

    const { id } = await openResult(ctx, meeting, result);
    // Sharing a league does not start a direct chat.
    const chatId = league
      ? opponent.chatId
      : (opponent.chatId ??
        (await upsertDirectChat(db, viewer.id, opponentId, ctx.now())));
    if (chatId)
      await postMessage(ctx, {
        chatId,
        kind: "result",
        senderId: viewer.id,
        refId: id,
      });
    return readMatch(ctx, id);
  });
