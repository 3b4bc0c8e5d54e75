import { expect } from "vitest";

import { HOUR } from "@edgeball/rules/time";

import { games, LOSS, WIN } from "../support/results";
import { expectRefusal, inboxOf, race, test } from "../support/server-test";
import { underWay } from "../support/tournaments";

const ratingOf = async (player) => (await player.api.me.get()).rating;

async function linesOf({ organiser, chatId }) {
  const { items } = await organiser.api.chats.messages({ id: chatId });
  return items
    .filter(({ kind }) => !kind.startsWith("member_"))
    .sort((x, y) => x.seq - y.seq)
    .map(({ kind, subject }) => `${kind} ${subject?.displayName ?? ""}`.trim());
}

test("a player's result advances on confirmation or acceptance, and only confirmation rates it", async ({
  world,
}) => {
  const { seed, organiser, enter, between } = await underWay(world, 4);
  const confirmed = await enter(4, 1, { by: seed(4) });
  const accepted = await enter(2, 3, { by: seed(2) });
  expect((await between(1, 4)).outcome).toBeNull();
  const { key } = await between(2, 3);
  await expectRefusal(seed(2).api.tournaments.accept(key), "FORBIDDEN");
  await expectRefusal(enter(3, 2, { by: seed(1) }), "FORBIDDEN");
  await expectRefusal(
    organiser.api.tournaments.accept({ ...key, asOf: "2020-01-01T00:00:00Z" }),
    "CONFLICT",
    /corrected/,
  );

  await seed(1).api.matches.confirm(confirmed);
  await organiser.api.tournaments.accept(key);

  expect(await between(4, 2)).toMatchObject({ round: 2, outcome: null });
  expect(await ratingOf(seed(4))).toBe(1787);
  expect(await ratingOf(seed(2))).toBe(1790);
  expect((await inboxOf(seed(4)))[0]).toMatchObject({
    actor: { id: seed(2).id },
    text: expect.stringMatching(/next opponent.*\(final\)/),
  });
  world.advance(72 * HOUR);
  await world.runJobs();
  expect(await seed(2).api.matches.get(accepted)).toMatchObject({
    status: "confirmed",
    contextName: "Canal Cup",
  });
});

test("when both players and the organiser enter a result at once, there is one match", async ({
  world,
}) => {
  const { seed, enter, between } = await underWay(world, 4);
  await race([
    enter(1, 4, { by: seed(1) }),
    enter(1, 4, { by: seed(4) }),
    enter(4, 1),
  ]);
  expect(await world.sql("select from matches")).toHaveLength(1);
  expect((await between(1, 4)).winner).toBe(4);
});

test("a score must fit the tournament's format", async ({ world }) => {
  const { id, organiser, enter } = await underWay(world, 4, { bestOf: 5 });
  await expectRefusal(enter(1, 4), "BAD_REQUEST", /needs 3/);
  const score = (round, slot) =>
    organiser.api.tournaments.score({ id, round, slot, games: WIN });
  await expectRefusal(score(2, 0), "CONFLICT", /waiting for its players/);
  await expectRefusal(score(9, 9), "NOT_FOUND");
});

test("the organiser corrects until the winner's next fixture has a result, or it is confirmed", async ({
  world,
}) => {
  const cup = await underWay(world, 4);
  const { seed, organiser, enter, walkover, between, read } = cup;
  await walkover(1, 4);
  const semi = await enter(1, 4);
  await enter(2, 3, { by: seed(2) });
  const other = await enter(3, 2);
  expect(await enter(4, 1)).toEqual(semi);
  expect(await between(4, 3)).toMatchObject({ round: 2 });

  await expectRefusal(seed(3).api.matches.confirm(other), "FORBIDDEN");
  await seed(2).api.matches.confirm(other);
  await expectRefusal(enter(2, 3), "CONFLICT", /final/);
  await expectRefusal(walkover(2, 3), "CONFLICT", /final/);

  const final = await enter(4, 3);
  await expectRefusal(enter(1, 4), "CONFLICT", /next match/);
  await expectRefusal(
    organiser.api.matches.correct({ ...semi, bestOf: 3, games: WIN }),
    "CONFLICT",
    /next match/,
  );
  expect(await read()).toMatchObject({
    status: "finished",
    winnerId: seed(4).id,
  });

  await walkover(3, 4);
  expect((await read()).winnerId).toBe(seed(3).id);
  expect((await organiser.api.matches.get(final)).status).toBe("void");
  expect((await inboxOf(seed(3))).map(({ text }) => text)).toContain(
    "You won “Canal Cup”.",
  );
  expect(await linesOf(cup)).toEqual([
    "walkover Seed1",
    "corrected Seed1",
    "corrected Seed3",
    "corrected Seed4",
    "walkover Seed3",
  ]);
});

test("in their own fixture the organiser is a player, who can also mark the opponent absent", async ({
  world,
}) => {
  const { seed, organiser, enter, walkover, between } = await underWay(
    world,
    4,
    { organiserSeed: 1 },
  );
  await enter(1, 4);
  const { key, outcome } = await between(1, 4);
  expect(outcome).toBeNull();
  await expectRefusal(
    organiser.api.tournaments.accept(key),
    "CONFLICT",
    /own match/,
  );
  await walkover(1, 4);
  await enter(2, 3);

  await enter(2, 1, { by: seed(2) });
  await expectRefusal(enter(1, 2), "CONFLICT", /has a result/);
  await expectRefusal(walkover(1, 2), "CONFLICT", /Confirm or dispute/);
  expect(await ratingOf(organiser)).toBe(1800);
});

test("a void reopens the fixture, unless play has moved on: then the advance stands, unrated", async ({
  world,
}) => {
  const { seed, organiser, enter, between, read } = await underWay(world, 4);
  const first = await enter(1, 4);
  await seed(4).api.matches.dispute(first);
  expect((await between(1, 4)).winner).toBe(1);
  await enter(1, 4);
  await seed(4).api.matches.dispute(first);
  expect((await read()).fixtures).toMatchObject([
    { outcome: null, result: null },
    {},
    { a: null },
  ]);

  const second = await enter(4, 1);
  await enter(2, 3);
  const final = await enter(4, 2, { by: seed(4) });
  await organiser.api.matches.withdraw(second);
  await organiser.api.tournaments.accept((await between(4, 2)).key);
  await seed(4).api.matches.withdraw(final);

  const stands = { outcome: "played", winner: 4, result: null };
  expect(await read()).toMatchObject({
    winnerId: seed(4).id,
    fixtures: [stands, {}, stands],
  });
  expect(await ratingOf(seed(4))).toBe(1770);
});

test("a player who changes the winner of an accepted result takes the advance back", async ({
  world,
}) => {
  const { seed, organiser, enter, between, read } = await underWay(world, 4);
  const match = await enter(1, 4, { by: seed(4) });
  await organiser.api.tournaments.accept((await between(1, 4)).key);

  await seed(4).api.matches.correct({ ...match, bestOf: 3, games: LOSS });
  await seed(1).api.matches.dispute(match);

  expect((await read()).fixtures).toMatchObject([
    { outcome: null },
    {},
    { a: null },
  ]);
  expect(await inboxOf(organiser)).toMatchObject([
    { actor: { id: seed(1).id }, text: "disputed a result in “Canal Cup”." },
  ]);
});

test("removal forfeits what is left, and two absentees send their next opponent through", async ({
  world,
}) => {
  const cup = await underWay(world, 5);
  const { id, seed, organiser, enter, between, read } = cup;
  await organiser.api.tournaments.walkover({
    ...(await between(4, 5)).key,
    winnerId: null,
  });
  await enter(3, 2, { by: seed(3) });
  await organiser.api.tournaments.remove({ id, profileId: seed(3).id });
  expect(await between(1, 2)).toMatchObject({ round: 3, outcome: null });

  await seed(1).api.tournaments.leave({ id });

  expect(await read()).toMatchObject({
    status: "finished",
    winnerId: seed(2).id,
  });
  expect(await ratingOf(seed(2))).toBe(1790);
  expect(await linesOf(cup)).toEqual(["both_absent"]);
});

test("two who were marked absent can still play, until the one sent through has played", async ({
  world,
}) => {
  const { organiser, enter, between, read } = await underWay(world, 5);
  const { key } = await between(4, 5);
  const bothAbsent = () =>
    organiser.api.tournaments.walkover({ ...key, winnerId: null });
  await bothAbsent();
  await enter(2, 3);
  expect(await between(1, 2)).toMatchObject({ round: 3 });

  await enter(5, 4);
  expect(await between(1, 5)).toMatchObject({ round: 2, outcome: null });
  expect((await read()).fixtures.at(-1)).toMatchObject({ a: null, b: 2 });

  await bothAbsent();
  await enter(1, 2);
  await expectRefusal(enter(5, 4), "CONFLICT", /next match/);
});

test("a round robin tells only the two players who is next, and ends with its last result", async ({
  world,
}) => {
  const { seed, players, enter, read } = await underWay(world, 4, {
    format: "round_robin",
  });
  const opponentsOf = async (player) =>
    (await inboxOf(player))
      .filter(({ text }) => text.includes("next opponent"))
      .map(({ actor }) => actor.displayName)
      .sort();

  await enter(1, 4);
  expect(await Promise.all(players.map(opponentsOf))).toEqual([
    ["Seed3", "Seed4"],
    ["Seed3"],
    ["Seed2"],
    ["Seed1", "Seed2"],
  ]);

  for (const rival of [2, 3]) {
    await enter(rival, 1);
    await enter(rival, 4);
  }
  expect((await read()).status).toBe("running");
  await enter(3, 2);
  expect(await read()).toMatchObject({
    status: "finished",
    winnerId: seed(3).id,
  });
});

test("a round robin keeps a leaver's played results, and serves one round at a time", async ({
  world,
}) => {
  const { id, seed, organiser, enter, read } = await underWay(world, 5, {
    format: "round_robin",
  });
  expect(await read()).toMatchObject({
    round: 1,
    roundCount: 5,
    fixtures: { length: 2 },
  });
  await enter(5, 1, { games: games("11-5 5-11 11-5") });
  await enter(3, 5, { by: seed(3) });
  const asked = await organiser.api.tournaments.get({ id, round: 2 });
  expect(asked.fixtures.map(({ round }) => round)).toEqual([2, 2, 3]);

  const { standings } = await seed(5).api.tournaments.leave({ id });

  expect(standings[0]).toEqual({
    seed: 5,
    won: 1,
    lost: 3,
    points: 3,
    gamesFor: 2,
    gamesAgainst: 3,
  });
  expect(standings.map(({ points }) => points)).toEqual([3, 2, 2, 2, 1]);
});

test("a cancelled tournament takes no results, and a waiting one is still rated", async ({
  world,
}) => {
  const { id, seed, organiser, enter, read } = await underWay(world, 4);
  const match = await enter(1, 4, { by: seed(1) });
  const withdrawn = await enter(2, 3, { by: seed(2) });
  await organiser.api.tournaments.cancel({ id });
  await seed(2).api.matches.withdraw(withdrawn);

  await expectRefusal(enter(2, 3), "CONFLICT", /cancelled/);
  await seed(4).api.matches.confirm(match);

  expect(await ratingOf(seed(1))).toBe(1815);
  expect(await read()).toMatchObject({
    status: "cancelled",
    fixtures: [{ outcome: null }, { result: null }, {}],
  });
});
