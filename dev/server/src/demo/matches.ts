import { eq } from "drizzle-orm";

import type { Context } from "@edgeball/api";
import type { PlayerContext } from "@edgeball/api/context";
import { confirmMatch } from "@edgeball/api/services/matches/answer";
import { recordMatch } from "@edgeball/api/services/matches/record";
import {
  markConfirmed,
  openResult,
} from "@edgeball/api/services/matches/transitions";
import { notifications } from "@edgeball/db/schema/notifications";
import { BEST_OF } from "@edgeball/rules/scores";
import { after, DAY, HOUR, MINUTE } from "@edgeball/rules/time";

import { seededRandom, type Random } from "../random";
import { actAs, idOf } from "./acting";
import { PLAYER_NAMES } from "./players";
import { playOut } from "./scores";

const EVENINGS = 24;
const DAYS_APART = 6;
const MATCHES_AN_EVENING = 10;

/** They come every evening, and are this much better than they said at setup. */
const REGULARS: Record<string, number> = {
  "Alex Kern": 70,
  "Mara Vogt": 90,
  "Tomek Lis": 0,
};

const isNewcomer = (index: number): boolean => index % 9 === 8 && index > 9;

interface Entrant {
  ctx: PlayerContext;
  strength: number;
}

async function playEvening(
  entrants: Entrant[],
  start: Date,
  random: Random,
): Promise<void> {
  for (let turn = 0; turn < MATCHES_AN_EVENING; turn++) {
    const [a, b] = [entrants[turn], entrants[turn + MATCHES_AN_EVENING]];
    if (!a || !b) return;
    const ctx = { ...a.ctx, now: () => after(start, turn * 17 * MINUTE) };
    const bestOf = random.pick(BEST_OF);
    const match = await openResult(
      ctx,
      {
        playerAId: a.ctx.viewer.id,
        playerBId: b.ctx.viewer.id,
        context: "friendly",
        contextId: null,
      },
      { bestOf, games: playOut(random, bestOf, a.strength, b.strength) },
    );
    await markConfirmed(ctx, match, match.confirmerId);
  }
}

async function playSeason(ctx: Context): Promise<void> {
  const random = seededRandom(11);
  const regulars: Entrant[] = [];
  const others: Entrant[] = [];
  for (const [index, name] of PLAYER_NAMES.entries()) {
    if (isNewcomer(index)) continue;
    const player = await actAs(ctx, name);
    const strength =
      player.viewer.rating + (REGULARS[name] ?? random.int(-150, 150));
    (name in REGULARS ? regulars : others).push({ ctx: player, strength });
  }

  for (let evening = EVENINGS; evening > 0; evening--) {
    const present = new Set(regulars);
    while (present.size < 2 * MATCHES_AN_EVENING)
      present.add(random.pick(others));
    const start = after(ctx.now(), -(evening * DAYS_APART) * DAY);
    start.setHours(18, 0, 0, 0);
    await playEvening([...present], start, random);
  }
  await ctx.db.delete(notifications).where(eq(notifications.kind, "results"));
}

/** Months of club evenings, and then two matches between Mara and Alex, of which one waits for him. */
export async function addMatches(ctx: Context): Promise<void> {
  await playSeason(ctx);

  const { id } = await recordMatch(await actAs(ctx, "Alex Kern", 3 * HOUR), {
    opponentId: await idOf(ctx, "Mara Vogt"),
    bestOf: 3,
    games: [
      { a: 11, b: 7 },
      { a: 9, b: 11 },
      { a: 11, b: 8 },
    ],
  });
  const mara = await actAs(ctx, "Mara Vogt", 2 * HOUR);
  await confirmMatch(mara, { id });
  await recordMatch(mara, {
    opponentId: await idOf(ctx, "Alex Kern"),
    bestOf: 3,
    games: [
      { a: 11, b: 9 },
      { a: 10, b: 12 },
      { a: 11, b: 13 },
    ],
  });
}
