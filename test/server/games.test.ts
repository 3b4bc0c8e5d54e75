import { expect } from "vitest";

import { DAY, HOUR, MINUTE } from "@edgeball/rules/time";

import { record } from "../support/results";
import { expectRefusal, inboxOf, test } from "../support/server-test";

async function pair(world) {
  const [ana, ben] = await world.players(2);
  const { id: chatId } = await ana.api.chats.open({ profileId: ben.id });
  const { id: locationId } = await world.table();
  const socket = await ana.socket();
  const propose = (fields) =>
    socket.emitWithAck("match:propose", {
      chatId,
      locationId,
      ...world.window(DAY),
      ...fields,
    });
  const lines = async () =>
    (await ana.api.chats.messages({ id: chatId, after: 0 })).items.map(
      ({ kind }) => kind,
    );
  return { ana, ben, chatId, propose, lines };
}

test("a proposal waits in the inbox, and becomes a game once the other player accepts", async ({
  world,
}) => {
  const { ana, ben, propose, lines } = await pair(world);
  const outsider = await world.player();
  await Promise.all([1, 2, 3].map(() => world.post(ana)));

  const { refId: id } = await propose({ clientId: "p1" });
  expect(await propose({ clientId: "p1" })).toMatchObject({ refId: id });
  expect(await inboxOf(ben)).toMatchObject([
    { question: { type: "proposal", id } },
  ]);
  expect((await outsider.api.requests.list({})).items).toHaveLength(3);
  await expectRefusal(ana.api.games.accept({ id }), "FORBIDDEN");
  await expectRefusal(outsider.api.games.accept({ id }), "NOT_FOUND");

  await ben.api.games.accept({ id });

  expect((await ana.api.games.agenda()).games).toMatchObject([
    { id, status: "on", partner: { id: ben.id } },
  ]);
  expect(await inboxOf(ben)).toEqual([]);
  expect(await lines()).toEqual(["proposal", "accepted"]);
});

test("a proposal follows the time rules, and cannot be accepted once declined, withdrawn or over", async ({
  world,
}) => {
  const { ana, ben, propose } = await pair(world);
  expect(await propose(world.window(15 * DAY))).toMatchObject({
    error: { message: expect.stringMatching(/14 days/) },
  });

  const [declined, withdrawn, over] = [
    await propose(),
    await propose(),
    await propose(world.window(HOUR)),
  ];
  await ben.api.games.decline({ id: declined.refId });
  await ana.api.games.cancel({ id: withdrawn.refId });
  world.advance(3 * HOUR);

  for (const { refId } of [declined, withdrawn, over])
    await expectRefusal(ben.api.games.accept({ id: refId }), "CONFLICT");
  expect((await inboxOf(ben)).filter(({ question }) => question)).toEqual([]);
});

test("a new time replaces the game once accepted, and the request reopens at that time", async ({
  world,
}) => {
  const { ana, ben, propose, lines } = await pair(world);
  const request = await world.post(ana);
  await ben.api.requests.join({ id: request.id });
  const [first] = (await ben.api.games.agenda()).games;
  const newTime = world.window(2 * DAY);

  const [chosen, other] = [
    await propose({ ...newTime, replacesId: first.id }),
    await propose({ replacesId: first.id }),
  ];
  expect((await ben.api.games.agenda()).games).toMatchObject([
    { id: first.id },
  ]);
  await ben.api.games.accept({ id: chosen.refId });

  expect((await ben.api.games.agenda()).games).toMatchObject([
    { id: chosen.refId, requestId: request.id, ...newTime },
  ]);
  await expectRefusal(ben.api.games.accept({ id: other.refId }), "CONFLICT");

  await ben.api.games.cancel({ id: chosen.refId });
  expect(await ana.api.requests.get({ id: request.id })).toMatchObject({
    status: "open",
    ...newTime,
  });
  expect(await lines()).toEqual([
    "joined",
    "proposal",
    "proposal",
    "moved",
    "left",
  ]);
});

test("both players get one reminder an hour before, unless the game was called off", async ({
  world,
}) => {
  const [ana, ben, cem] = await world.players(3);
  const [kept, dropped] = [await world.post(ana), await world.post(ana)];
  await ben.api.requests.join({ id: kept.id });
  await cem.api.requests.join({ id: dropped.id });
  await cem.api.requests.leave({ id: dropped.id });
  const reminders = () =>
    Promise.all(
      [ana, ben, cem].map(
        async (player) =>
          (await inboxOf(player)).filter(({ kind }) => kind === "reminders")
            .length,
      ),
    );

  world.advance(58 * MINUTE);
  await world.runJobs();
  expect(await reminders()).toEqual([0, 0, 0]);

  world.advance(2 * MINUTE);
  await Promise.all([world.runJobs(), world.runJobs()]);
  await world.runJobs();
  expect(await reminders()).toEqual([1, 1, 0]);
});

test("a finished game offers Record match for a day, or until the pair has a result", async ({
  world,
}) => {
  const [ana, ben, cem] = await world.players(3);
  for (const guest of [ben, cem])
    await guest.api.requests.join(await world.post(ana));
  const offered = async () =>
    (await ana.api.games.agenda()).gamesToRecord.map(
      ({ partner }) => partner.id,
    );

  expect(await offered()).toEqual([]);
  world.advance(3 * HOUR);
  expect(await offered()).toEqual([ben.id, cem.id]);
  await record(ana, ben);
  expect(await offered()).toEqual([cem.id]);
  world.advance(DAY);
  expect(await offered()).toEqual([]);
});

test("a pair can meet again at an unconfirmed table, until it is hidden", async ({
  world,
}) => {
  const { ana, ben, propose } = await pair(world);
  const { id: locationId } = await world.table({
    status: "pending",
    createdBy: ben.id,
  });
  const refused = { error: { code: "NOT_FOUND" } };
  expect(await propose({ locationId })).toMatchObject(refused);

  const { id } = await world.post(ben, { locationId });
  await ana.api.requests.join({ id });
  world.advance(DAY);
  expect(await propose({ locationId })).toMatchObject({ kind: "proposal" });

  await world.sql("update locations set status = 'hidden'");
  expect(await propose({ locationId })).toMatchObject(refused);
});
