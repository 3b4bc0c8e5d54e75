import { expect } from "vitest";

import { HOUR, MINUTE } from "@edgeball/rules/time";

import {
  beat,
  friends,
  games,
  LOSS,
  questionsOf,
  record,
  WIN,
} from "../support/results";
import {
  expectRefusal,
  idsOf,
  inboxOf,
  race,
  test,
} from "../support/server-test";

test("a result waits in the inbox and the chat, and the opponent's confirmation rates it once", async ({
  world,
}) => {
  const [ana, ben] = await friends(world);
  const socket = await ana.socket();

  const { id, ...match } = await record(ana, ben, {
    games: games("11-9 10-12 11-13"),
  });

  expect(match).toMatchObject({
    status: "awaiting_confirmation",
    winnerId: ben.id,
    playerAId: ana.id,
    ratingDeltaA: null,
  });
  expect(await questionsOf(ben)).toMatchObject([
    {
      text: "recorded your 2–1 win (9–11, 12–10, 13–11).",
      question: { type: "result", id },
    },
  ]);
  const chat = await ben.api.chats.open({ profileId: ana.id });
  expect(chat.results).toEqual([await ben.api.matches.get({ id })]);
  expect((await ben.api.chats.messages(chat)).items).toMatchObject([
    { kind: "result", refId: id },
  ]);

  await ben.api.matches.confirm({ id });

  expect(await ben.api.matches.confirm({ id })).toMatchObject({
    status: "confirmed",
    ratingDeltaA: -16,
    ratingDeltaB: 16,
  });
  expect(await ana.api.me.get()).toMatchObject({
    rating: 1184,
    ratedMatches: 1,
  });
  expect(await questionsOf(ben)).toEqual([]);
  expect((await inboxOf(ana))[0].text).toBe(
    "confirmed your 1–2 loss. Rating −16.",
  );
  expect(
    (await socket.heard("stale")).flatMap(({ resources }) => resources),
  ).toContain("me");
});

test("each player has their own K, and the stored changes are those after the floor", async ({
  world,
}) => {
  const [ana, ben] = await friends(world, { rating: 105 });
  expect(await beat(ana, ben)).toMatchObject({
    ratingDeltaA: 16,
    ratingDeltaB: -5,
    playerB: { rating: 100 },
  });

  const [cem, dua] = await friends(world);
  await world.sql(
    "update profiles set rated_matches = 10 where id = $1",
    dua.id,
  );
  expect(await beat(cem, dua)).toMatchObject({
    playerA: { rating: 1216 },
    playerB: { rating: 1192 },
  });
});

test("a score that is no match is refused with its cause", async ({
  world,
}) => {
  const [ana, ben] = await friends(world);
  const faults = [
    [{ games: games("11-9 11-10") }, /^Game 2: .*two-point lead/],
    [{ games: games("11-9 11-9 11-9") }, /^Game 3: .*decided/],
    [{ bestOf: 5 }, /^Game 3: .*needs 3/],
    [{ games: [] }, /^Game 1/],
    [{ bestOf: 4 }, /best of 3 or 5/],
    [{ games: [{ a: 11, b: -1 }, ...WIN] }, /whole number/],
    [{ games: [{ a: 11.5, b: 1 }, ...WIN] }, /whole number/],
    [{ games: [null] }, /games/],
    [{ games: undefined }, /games/],
    [{ opponentId: ana.id }, /yourself/],
  ];
  for (const [fields, cause] of faults)
    await expectRefusal(record(ana, ben, fields), "BAD_REQUEST", cause);
  await expectRefusal(record(ana, { id: crypto.randomUUID() }), "NOT_FOUND");
  await expectRefusal(
    record(ana, ben, { leagueId: crypto.randomUUID() }),
    "NOT_FOUND",
  );
  expect(await world.sql("select from matches")).toEqual([]);
});

test("a stranger's message or Join does not let them record, even when they are turned away; an answer does", async ({
  world,
}) => {
  const [ana, stranger] = await world.players(2);
  const request = await world.post(ana);
  const { chatId } = await stranger.api.requests.join(request);
  await (
    await stranger.socket()
  ).emitWithAck("message:send", { chatId, text: "Hi" });
  await ana.api.requests.release(request);

  await expectRefusal(record(stranger, ana), "FORBIDDEN", /answered/);
  expect(idsOf(await stranger.api.matches.opponents({}))).toEqual([]);
  expect(idsOf(await ana.api.matches.opponents({}))).toEqual([stranger.id]);

  await (
    await ana.socket()
  ).emitWithAck("message:send", { chatId, text: "Hello" });

  expect(
    idsOf(await stranger.api.matches.opponents({ q: " PLAYER " })),
  ).toEqual([ana.id]);
  expect(idsOf(await stranger.api.matches.opponents({ q: "zoe" }))).toEqual([]);
  expect(await record(stranger, ana)).toMatchObject({ confirmerId: ana.id });
});

test("only the opponent answers, only the recorder changes, and others see a match once it is confirmed", async ({
  world,
}) => {
  const [ana, ben] = await friends(world);
  const outsider = await world.player();
  const { id } = await record(ana, ben);
  const input = { id, bestOf: 3, games: LOSS };

  for (const verb of ["confirm", "dispute"])
    await expectRefusal(ana.api.matches[verb](input), "FORBIDDEN");
  for (const verb of ["correct", "withdraw"])
    await expectRefusal(ben.api.matches[verb](input), "FORBIDDEN");
  for (const verb of ["confirm", "dispute", "correct", "withdraw"])
    await expectRefusal(outsider.api.matches[verb](input), "NOT_FOUND");
  await expectRefusal(outsider.api.matches.get({ id }), "NOT_FOUND");

  await ben.api.matches.confirm({ id });

  expect(await outsider.api.matches.get({ id })).toMatchObject({
    status: "confirmed",
  });
  await expectRefusal(ben.api.matches.dispute({ id }), "CONFLICT", /final/);
  for (const verb of ["correct", "withdraw"])
    await expectRefusal(ana.api.matches[verb](input), "CONFLICT", /final/);
});

test("a confirmation does not accept a score that was corrected after it was read", async ({
  world,
}) => {
  const [ana, ben] = await friends(world);
  const { id, submittedAt } = await record(ana, ben, { games: LOSS });
  await ana.api.matches.correct({ id, bestOf: 3, games: WIN });

  await expectRefusal(
    ben.api.matches.confirm({ id, asOf: submittedAt }),
    "CONFLICT",
    /corrected/,
  );

  const [{ createdAt }] = await questionsOf(ben);
  expect(await ben.api.matches.confirm({ id, asOf: createdAt })).toMatchObject({
    winnerId: ana.id,
  });
});

test("at most three unconfirmed results stand between a pair, also when both record at once", async ({
  world,
}) => {
  const [ana, ben] = await friends(world);

  const { won, refused } = await race(
    [1, 2, 3].flatMap(() => [record(ana, ben), record(ben, ana)]),
  );

  expect(refused).toEqual(Array(3).fill("LIMIT_REACHED"));
  expect(idsOf(await ana.api.matches.unconfirmed({})).sort()).toEqual(
    won.map(({ id }) => id).sort(),
  );
});

test("the same scores from the other player within two hours are questioned", async ({
  world,
}) => {
  const [ana, ben] = await friends(world);
  await beat(ana, ben, { games: games("11-5 11-7") });
  const same = { games: games("5-11 7-11") };

  world.advance(2 * HOUR - MINUTE);
  await expectRefusal(record(ben, ana, same), "POSSIBLE_DUPLICATE");
  await record(ben, ana, { ...same, isAnotherMatch: true });
  world.advance(2 * MINUTE);
  await record(ben, ana, same);

  expect(
    (await ana.api.matches.against({ profileId: ben.id })).items,
  ).toHaveLength(3);
});

test("a block stops new results and corrections, and leaves waiting ones answerable", async ({
  world,
}) => {
  const [ana, ben] = await friends(world);
  const [first, second] = [await record(ana, ben), await record(ana, ben)];

  await ben.api.blocks.add({ profileId: ana.id });

  await expectRefusal(record(ana, ben), "UNAVAILABLE");
  await expectRefusal(record(ben, ana), "UNAVAILABLE");
  await expectRefusal(ana.api.matches.correct(first), "UNAVAILABLE");
  expect(idsOf(await ben.api.matches.opponents({}))).toEqual([]);
  expect(await questionsOf(ben)).toHaveLength(2);
  expect(await ben.api.matches.confirm(first)).toMatchObject({
    status: "confirmed",
  });
  expect(await ben.api.matches.dispute(second)).toMatchObject({
    status: "disputed",
  });
});
