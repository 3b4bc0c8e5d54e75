import { expect } from "vitest";

import { beat, games, record } from "../support/results";
import { inboxOf, test } from "../support/server-test";

test("a result waits for the opponent, whose confirmation rates it", async ({
  world,
}) => {
  const [ana, ben] = await world.players(2);
  await world.befriend(ana, ben);

  const match = await record(ana, ben, { games: games("11-9 10-12 11-13") });
  expect(match).toMatchObject({
    status: "awaiting_confirmation",
    winnerId: ben.id,
  });
  expect((await inboxOf(ben))[0]).toMatchObject({
    question: { type: "result", id: match.id },
  });
  expect(await ben.api.matches.confirm({ id: match.id })).toMatchObject({
    ratingDeltaA: -16,
    ratingDeltaB: 16,
  });
  await beat(ben, ana);
  await beat(ben, ana);
  for (const scope of ["friends", "neighbourhood", "city", "country"])
    expect(await ana.api.rankings.list({ scope })).toMatchObject({
      total: 2,
      me: { position: 2 },
      items: [{ id: ben.id }, { id: ana.id }],
    });
  expect(await ana.api.matches.career({ id: ben.id })).toMatchObject({
    wins: 3,
    headToHead: { losses: 3 },
  });
  expect((await ana.api.matches.opponents({})).items).toHaveLength(1);
});
