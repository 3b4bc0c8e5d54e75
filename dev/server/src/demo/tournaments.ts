import { desc, eq } from "drizzle-orm";

import type { Context } from "@edgeball/api";
import { updateTournament } from "@edgeball/api/repositories/tournaments";
import { confirmMatch } from "@edgeball/api/services/matches/answer";
import { joinTournament } from "@edgeball/api/services/tournaments/entries";
import {
  createTournament,
  startTournament,
} from "@edgeball/api/services/tournaments/organise";
import { loadPlay } from "@edgeball/api/services/tournaments/play";
import { scoreFixture } from "@edgeball/api/services/tournaments/results";
import { notifications } from "@edgeball/db/schema/notifications";
import { tournaments } from "@edgeball/db/schema/tournaments";
import { entrantAt } from "@edgeball/rules/draws";
import { otherSide, seenFrom } from "@edgeball/rules/scores";
import { after, DAY, HOUR, MINUTE } from "@edgeball/rules/time";
import { isOver, type Format } from "@edgeball/rules/tournaments";

import { seededRandom } from "../random";
import { actAs, stableId, unlessRefused } from "./acting";

interface Plan {
  name: string;
  organiser: string;
  table: string;
  format: Format;
  maxPlayers: number;
  inDays: number;
  /** In a match, the one named first wins. */
  entrants: string;
  matchesPlayed?: number;
}

const PLANS: Plan[] = [
  {
    name: "Gleisdreieck Trophy",
    organiser: "Lena Roth",
    table: "Park am Gleisdreieck",
    format: "knockout",
    maxPlayers: 8,
    inDays: -1,
    entrants: "Lena Roth, Sam Okoro, Alex Kern, Tara Engel, Nam Tran",
    matchesPlayed: 4,
  },
  {
    name: "Kreuzberg Open",
    organiser: "Piet Adler",
    table: "Sporthalle Lobeck",
    format: "knockout",
    maxPlayers: 8,
    inDays: 0,
    entrants:
      "Alex Kern, Mara Vogt, Lena Roth, Jonas Beck, Tomek Lis, Dan Moss, Aylin Kaya",
    matchesPlayed: 3,
  },
  {
    name: "Hasenheide Five",
    organiser: "Mara Vogt",
    table: "Volkspark Hasenheide",
    format: "round_robin",
    maxPlayers: 5,
    inDays: 0,
    entrants: "Kim Weber, Sofia Marin, Idris Bello, Emre Polat, Clara Busch",
    matchesPlayed: 6,
  },
  {
    name: "Boxi Four",
    organiser: "Wei Chen",
    table: "Boxhagener Platz",
    format: "round_robin",
    maxPlayers: 4,
    inDays: 2,
    entrants: "Wei Chen, Anna Kowal, Yuki Mori, Theo Lange",
  },
  {
    name: "Canal Cup",
    organiser: "Tomek Lis",
    table: "Sporthalle Urbanstraße",
    format: "knockout",
    maxPlayers: 16,
    inDays: 5,
    entrants:
      "Tomek Lis, Elif Demir, Noor Haddad, Greta Lund, Mateo Ruiz, Mina Park",
  },
];

/** Today's began one to two hours ago. The others start at 14:00. */
function scheduleOf(
  { inDays }: Plan,
  now: Date,
): { startsAt: Date; entryDeadline: Date } {
  const startsAt = after(now, inDays * DAY - HOUR);
  startsAt.setHours(inDays === 0 ? startsAt.getHours() : 14, 0, 0, 0);
  return { startsAt, entryDeadline: after(startsAt, -HOUR) };
}

async function playNext(
  ctx: Context,
  id: string,
  plan: Plan,
  ago: number,
): Promise<void> {
  const { fixtures, entrants } = await loadPlay(ctx, id);
  const fixture = fixtures.find(({ outcome }) => !outcome);
  if (!fixture) return;
  const { round, slot } = fixture;
  const [a = "", b = ""] = [fixture.a, fixture.b].map(
    (seed) => entrantAt(entrants, seed)?.displayName,
  );
  const side = plan.entrants.indexOf(a) < plan.entrants.indexOf(b) ? "a" : "b";
  const random = seededRandom(1000 * round + 77 * slot);
  const won = () => ({ a: 11, b: random.int(4, 9) });
  const dropped = (round + slot) % 2 ? [] : [{ a: 10, b: 12 }];
  const games = seenFrom(side, [won(), ...dropped, won()]);

  const winner = await actAs(ctx, { a, b }[side], ago);
  const { matchId } = await scoreFixture(winner, { id, round, slot, games });
  await confirmMatch(await actAs(ctx, { a, b }[otherSide(side)], ago), {
    id: matchId,
  });
}

async function hold(ctx: Context, plan: Plan): Promise<void> {
  const { name, format, maxPlayers, matchesPlayed } = plan;
  const { startsAt, entryDeadline } = scheduleOf(plan, ctx.now());
  const sinceStart = ctx.now().getTime() - startsAt.getTime();
  const ago = Math.max(0, sinceStart) + 2 * DAY;
  const { id } = await createTournament(await actAs(ctx, plan.organiser, ago), {
    name,
    format,
    maxPlayers,
    visibility: "public",
    locationId: stableId(plan.table),
    startsAt: startsAt.toISOString(),
    entryDeadline: entryDeadline.toISOString(),
    bestOf: 3,
    recruit: false,
  });
  for (const entrant of plan.entrants.split(", "))
    await joinTournament(await actAs(ctx, entrant, ago), id);
  if (!matchesPlayed) return;

  await startTournament(await actAs(ctx, plan.organiser, sinceStart), id);
  for (let played = 1; played <= matchesPlayed; played++)
    await playNext(ctx, id, plan, sinceStart - played * 9 * MINUTE);
  await ctx.db
    .update(notifications)
    .set({ isRead: true })
    .where(eq(notifications.targetId, id));
}

/** One that is still on moves to its day. One that was played out is held again the day after. */
async function freshen(ctx: Context, plan: Plan): Promise<void> {
  const [latest] = await ctx.db
    .select()
    .from(tournaments)
    .where(eq(tournaments.name, plan.name))
    .orderBy(desc(tournaments.startsAt))
    .limit(1);
  if (!latest) return hold(ctx, plan);
  const staleAt =
    plan.inDays > 0 ? latest.entryDeadline : after(latest.startsAt, 8 * HOUR);
  if (plan.inDays < 0 || staleAt > ctx.now()) return;
  if (isOver(latest.status)) return hold(ctx, plan);
  if (plan.inDays === 0 || latest.status !== "running")
    await updateTournament(ctx.db, latest.id, scheduleOf(plan, ctx.now()));
}

export async function freshenTournaments(ctx: Context): Promise<void> {
  for (const plan of PLANS) await unlessRefused(() => freshen(ctx, plan));
}
