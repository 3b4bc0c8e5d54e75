import { and, inArray, isNull } from "drizzle-orm";

import type { Context } from "@edgeball/api";
import { joinByCode } from "@edgeball/api/services/invites/guest";
import { inviteFriends } from "@edgeball/api/services/invites/host";
import { startLeague } from "@edgeball/api/services/leagues/organise";
import {
  markConfirmed,
  openResult,
} from "@edgeball/api/services/matches/transitions";
import type { League, LeagueForm } from "@edgeball/contract/leagues";
import { notifications } from "@edgeball/db/schema/notifications";
import { DAY, HOUR, MINUTE } from "@edgeball/rules/time";

import { seededRandom } from "../random";
import { actAs, idOf } from "./acting";
import { converse } from "./chats";
import { PLAYER_NAMES } from "./players";

const fullName = (first: string): string =>
  PLAYER_NAMES.find((name) => name.startsWith(`${first} `)) ?? first;

/** Each evening's winners, losers and the games that the loser took. */
const EVENINGS = [
  "Lena Piet 0, Alex Aylin 0, Mara Tomek 1",
  "Lena Alex 1, Piet Aylin 1, Jonas Mara 1",
  "Alex Piet 1, Lena Jonas 1, Tomek Aylin 0",
  "Lena Tomek 0, Alex Mara 1, Piet Jonas 1",
  "Mara Lena 1, Jonas Alex 0, Tomek Piet 1",
];

/** The first player starts the league, and the others join with its code. */
async function foundLeague(
  ctx: Context,
  form: LeagueForm,
  ago: number,
  firstNames: string,
): Promise<League> {
  const [owner = "", ...members] = firstNames.split(" ").map(fullName);
  const league = await startLeague(await actAs(ctx, owner, ago), {
    ...form,
    inviteeIds: [],
  });
  for (const [index, name] of members.entries())
    await joinByCode(
      await actAs(ctx, name, ago - (index + 1) * HOUR),
      league.inviteCode,
    );
  return league;
}

/** Plays an evening a week, and returns the matches. The very last is left to be confirmed. */
async function playSeason(ctx: Context, leagueId: string): Promise<string[]> {
  const random = seededRandom(6);
  const matchIds = [];
  const lastTuesday = new Date(ctx.now());
  do lastTuesday.setDate(lastTuesday.getDate() - 1);
  while (lastTuesday.getDay() !== 2);
  const sinceLast = ctx.now().getTime() - lastTuesday.setHours(18, 30, 0, 0);
  const results = EVENINGS.flatMap((evening, week) =>
    evening.split(", ").map((result, turn) => ({
      words: result.split(" "),
      ago:
        sinceLast + 7 * (EVENINGS.length - 1 - week) * DAY - turn * 20 * MINUTE,
    })),
  );
  for (const result of results) {
    const [winner = "", loser = "", taken] = result.words;
    const recorder = await actAs(ctx, fullName(winner), result.ago);
    // Rated after the demo's friendlies, so that no rating history runs backwards.
    const confirmer = await actAs(ctx, fullName(loser), HOUR);
    const games = (taken === "1" ? [true, false, true] : [true, true]).map(
      (won) =>
        won ? { a: 11, b: random.int(4, 9) } : { a: random.int(6, 9), b: 11 },
    );
    // Not `recordMatch`, whose line would land in a direct chat after newer ones.
    const match = await openResult(
      recorder,
      {
        playerAId: recorder.viewer.id,
        playerBId: confirmer.viewer.id,
        context: "league",
        contextId: leagueId,
      },
      { bestOf: 3, games },
    );
    if (result !== results.at(-1))
      await markConfirmed(confirmer, match, match.confirmerId);
    matchIds.push(match.id);
  }
  return matchIds;
}

export async function addLeagues(ctx: Context): Promise<void> {
  const loopers = await foundLeague(
    ctx,
    {
      name: "Tuesday Loopers",
      description: "Best of three. Last place buys the balls.",
    },
    40 * DAY,
    "Alex Lena Mara Piet Aylin Jonas Tomek",
  );
  const matchIds = await playSeason(ctx, loopers.id);
  await converse(ctx, loopers.chatId, 4 * HOUR, [
    ["Mara Vogt", "For the record: Lena can be beaten."],
    ["Lena Roth", "Two edge balls in the decider. Two."],
    ["Alex Kern", "They all count. Same time next week?"],
  ]);

  const ladder = await foundLeague(
    ctx,
    {
      name: "Lunch Break League",
      description: "One match between twelve and two, on any dry weekday.",
    },
    2 * DAY,
    "Sam Tara Dan Noor",
  );
  await inviteFriends(
    await actAs(ctx, "Sam Okoro", 6 * HOUR),
    { kind: "league", id: ladder.id },
    [await idOf(ctx, "Alex Kern")],
  );

  await ctx.db
    .delete(notifications)
    .where(
      and(
        inArray(notifications.targetId, [loopers.id, ...matchIds]),
        isNull(notifications.questionId),
      ),
    );
}
