import type { Context } from "@edgeball/api";
import type { PlayerContext } from "@edgeball/api/context";
import { readAgenda } from "@edgeball/api/services/games/agenda";
import { originOf } from "@edgeball/api/services/profiles/me";
import { joinRequest } from "@edgeball/api/services/requests/join";
import { postRequest } from "@edgeball/api/services/requests/post";
import type { RequestForm } from "@edgeball/contract/requests";
import { distanceKm } from "@edgeball/rules/geo";
import { REQUEST_TYPES, type RequestType } from "@edgeball/rules/requests";
import { after, DAY, HOUR, millis, MINUTE } from "@edgeball/rules/time";

import { seededRandom, type Random } from "../random";
import { actAs, stableId, unlessRefused } from "./acting";
import { converse } from "./chats";
import { PLAYER_NAMES } from "./players";
import { SITES } from "./tables";

const HALF_HOUR = 30 * MINUTE;
const DAYS_AHEAD = [0, 0, 1, 0, 2, 0, 1, 3, 0, 1, 5, 2];

const NOTES: Record<RequestType, (string | null)[]> = {
  match: [
    "Best of five after work. I have a spare bat.",
    "Looking for a close one. Loser buys the Spezi.",
    "Defender, long pimples. You have been warned.",
    null,
  ],
  training: [
    "Serve and receive, 20 minutes each.",
    "I have a bucket of balls for multiball.",
    "Working on my backhand loop. Happy to block for you too.",
    null,
  ],
  casual: [
    "Just rallies, no counting.",
    "New in Berlin and a bit rusty.",
    "I'll bring music and tea.",
    null,
  ],
};

/** An evening slot, or the next free half hours when today's evening has begun. */
function eveningWindow(
  now: Date,
  daysAhead: number,
  random: Random,
): Pick<RequestForm, "startsAt" | "endsAt"> {
  const evening = after(now, daysAhead * DAY).setHours(17, 0, 0, 0);
  const soonest = Math.ceil(now.getTime() / HALF_HOUR + 0.5) * HALF_HOUR;
  const startsAt = new Date(
    Math.max(evening, soonest) + random.int(0, 4) * HALF_HOUR,
  );
  return {
    startsAt: startsAt.toISOString(),
    endsAt: after(startsAt, random.int(2, 4) * HALF_HOUR).toISOString(),
  };
}

async function postNearHome(
  player: PlayerContext,
  daysAhead: number,
  random: Random,
): Promise<void> {
  const window = eveningWindow(player.now(), daysAhead, random);
  const { openRequests } = await readAgenda(player);
  if (
    openRequests.some(
      (request) =>
        Math.abs(millis(request.startsAt) - millis(window.startsAt)) <
        12 * HOUR,
    )
  )
    return;

  const type = random.pick(REQUEST_TYPES);
  const [table] = random.pick(
    SITES.filter(
      ([, lat, lng]) => distanceKm(originOf(player), { lat, lng }) < 3,
    ),
  );
  const level = Math.round(player.viewer.rating / 50) * 50;
  const range = random.pick([
    {},
    { minRating: level - 150, maxRating: level + 150 },
    { minRating: level - 250, maxRating: level + 250 },
  ]);
  await postRequest(player, {
    ...window,
    ...range,
    type,
    locationId: stableId(table),
    note: random.pick(NOTES[type]),
  });
}

async function giveAlexAGame(ctx: Context, random: Random): Promise<void> {
  const alex = await actAs(ctx, "Alex Kern", 2 * HOUR);
  if ((await readAgenda(alex)).games.length > 0) return;

  const request = await postRequest(alex, {
    ...eveningWindow(ctx.now(), 2, random),
    type: "match",
    locationId: stableId("Böcklerpark"),
  });
  const { chatId } = await joinRequest(
    await actAs(ctx, "Sam Okoro", HOUR),
    request.id,
  );
  await converse(ctx, chatId, 40 * MINUTE, [
    ["Sam Okoro", "That time works for me. Which table?"],
    ["Alex Kern", "The one by the canal. It has the good net."],
    ["Sam Okoro", "I'll bring three-star balls."],
  ]);
}

/** Tops up today and the coming days, whenever the demo is started. */
export async function freshenRequests(ctx: Context): Promise<void> {
  const random = seededRandom(ctx.now().getDate());
  const posters = PLAYER_NAMES.slice(1).filter(
    (_, index) => index < 4 || index % 2 === 1,
  );
  for (const [index, name] of posters.entries()) {
    await unlessRefused(async () =>
      postNearHome(
        await actAs(ctx, name),
        DAYS_AHEAD[index % DAYS_AHEAD.length] ?? 0,
        random,
      ),
    );
  }
  await unlessRefused(() => giveAlexAGame(ctx, random));
}
