import {
  opponentOf,
  playersOf,
  sideOf,
  WHY_VOID,
  type VoidReason,
} from "@edgeball/rules/matches";
import { signed } from "@edgeball/rules/rating";
import {
  gamesText,
  gamesWon,
  scoreText,
  seenFrom,
} from "@edgeball/rules/scores";

import type { Context } from "../../context";
import type { MatchRow } from "../../repositories/matches";
import { selectActor } from "../../repositories/opponents";
import { notify, settleQuestion, type Notice } from "../notifications/notify";

/** "2–1 win", as this player sees it. */
function outcomeFor(match: MatchRow, profileId: string): string {
  const games = seenFrom(sideOf(match, profileId), match.games);
  return `${scoreText(gamesWon(games))} ${match.winnerId === profileId ? "win" : "loss"}`;
}

async function tell(
  ctx: Context,
  match: MatchRow,
  {
    to,
    about,
    ...notice
  }: { to: string; about: string } & Pick<Notice, "text" | "question">,
): Promise<void> {
  await notify(ctx, [to], {
    ...notice,
    kind: "results",
    actor: await selectActor(ctx.db, about),
    target: { type: "match", id: match.id },
  });
}

export const stopAsking = (ctx: Context, { id }: MatchRow): Promise<void> =>
  settleQuestion(ctx, { type: "result", id });

const ASKING = {
  recorded: "recorded your",
  corrected: "sent the result again as your",
  reminded: "still waits. You have under a day to confirm or dispute your",
};

/** Puts the result at the top of its confirmer's inbox. */
export function askConfirmer(
  ctx: Context,
  match: MatchRow,
  occasion: keyof typeof ASKING,
): Promise<void> {
  const to = match.confirmerId;
  const games = gamesText(seenFrom(sideOf(match, to), match.games));
  return tell(ctx, match, {
    to,
    about: match.recordedBy,
    text: `${ASKING[occasion]} ${outcomeFor(match, to)} (${games}).`,
    question: { type: "result", id: match.id },
  });
}

export const tellDisputed = (ctx: Context, match: MatchRow): Promise<void> =>
  tell(ctx, match, {
    to: match.recordedBy,
    about: match.confirmerId,
    text: "disputed the result that you recorded. Correct it or withdraw it.",
  });

/** Tells each player who did not cause the change. */
async function tellPlayers(
  ctx: Context,
  match: MatchRow,
  causedBy: string | undefined,
  textFor: (profileId: string) => string,
): Promise<void> {
  for (const to of playersOf(match).filter((id) => id !== causedBy))
    await tell(ctx, match, {
      to,
      about: opponentOf(match, to),
      text: textFor(to),
    });
}

export const tellConfirmed = (
  ctx: Context,
  match: MatchRow,
  confirmedBy?: string,
): Promise<void> =>
  tellPlayers(ctx, match, confirmedBy, (to) => {
    const delta =
      to === match.playerAId ? match.ratingDeltaA : match.ratingDeltaB;
    const news = confirmedBy
      ? `confirmed your ${outcomeFor(match, to)}.`
      : `and you: after 72 hours, your ${outcomeFor(match, to)} is confirmed.`;
    return `${news} Rating ${signed(delta ?? 0)}.`;
  });

export async function tellVoided(
  ctx: Context,
  match: MatchRow,
  reason: VoidReason,
  causedBy?: string,
): Promise<void> {
  const news = `is void, since ${WHY_VOID[reason]}.`;
  await tellPlayers(ctx, match, causedBy, () => `and you: the result ${news}`);

  // An organiser who recorded it must know that the fixture may be open again.
  const knows = [...playersOf(match), causedBy].includes(match.recordedBy);
  if (!knows && reason !== "overruled")
    await tell(ctx, match, {
      to: match.recordedBy,
      about: match.confirmerId,
      text: `and their opponent: the result that you recorded ${news}`,
    });
}
