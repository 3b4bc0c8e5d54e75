import { expect } from "vitest";

import { beat, friends, LOSS, record, WIN } from "../support/results";
import { test } from "../support/server-test";

test("a career has the totals, the whole chart, the last 20 matches and the head-to-head", async ({
  world,
}) => {
  const [ana, ben] = await friends(world);
  const played = [];
  for (let count = 0; count < 22; count++)
    played.push(await beat(ana, ben, { games: count < 15 ? WIN : LOSS }));
  await record(ana, ben);

  const career = await ben.api.matches.career({ id: ana.id });

  expect(career).toMatchObject({
    wins: 15,
    losses: 7,
    bestRating: played[14].playerA.rating,
    headToHead: { wins: 7, losses: 15 },
    opponentBar: null,
  });
  expect(career.history.map(({ after }) => after)).toEqual(
    played.map(({ playerA }) => playerA.rating),
  );
  expect(career.recent.map(({ id }) => id)).toEqual(
    played
      .slice(2)
      .map(({ id }) => id)
      .reverse(),
  );
});
