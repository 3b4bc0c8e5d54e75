import { expect } from "vitest";

import { STANDARD_RATES } from "@edgeball/api/services/rates";

import {
  allPages,
  expectRefusal,
  idsOf,
  race,
  test,
  testWith,
} from "../support/server-test";

async function chatting(world) {
  const [ana, ben] = await world.players(2);
  const { id: chatId } = await ana.api.chats.open({ profileId: ben.id });
  const [anaSocket, benSocket] = await Promise.all([
    ana.socket(),
    ben.socket(),
  ]);
  const say = (socket, text, clientId) =>
    socket.emitWithAck("message:send", { chatId, text, clientId });
  return { ana, ben, chatId, anaSocket, benSocket, say };
}

test("a pair has one direct chat, which is listed once something is in it", async ({
  world,
}) => {
  const [ana, ben] = await world.players(2);
  const { won } = await race(
    [1, 2, 3, 4].flatMap(() => [
      ana.api.chats.open({ profileId: ben.id }),
      ben.api.chats.open({ profileId: ana.id }),
    ]),
  );

  expect(won.map(({ id }) => id)).toEqual(Array(8).fill(won[0].id));
  expect(idsOf(await ben.api.chats.list({}))).toEqual([]);
});

test("a message is stored, acknowledged, delivered, counted as unread and then read", async ({
  world,
}) => {
  const { ana, ben, chatId, anaSocket, benSocket, say } = await chatting(world);

  const message = await say(anaSocket, "  <b>18:30?</b> ");

  expect(message).toMatchObject({
    chatId,
    seq: 1,
    text: "<b>18:30?</b>",
    sender: { id: ana.id, displayName: ana.displayName },
  });
  expect(await benSocket.heard("message:new")).toEqual([message]);
  expect((await ben.api.chats.list({})).items).toMatchObject([
    { name: ana.displayName, unread: 1, lastMessage: message },
  ]);
  expect(await ben.api.notifications.badges()).toEqual({ inbox: 0, chats: 1 });
  expect(await ana.api.notifications.badges()).toEqual({ inbox: 0, chats: 0 });

  await ben.api.chats.markRead({ id: chatId, seq: 99 });
  expect(await anaSocket.heard("chat:read")).toEqual([{ chatId, seq: 1 }]);
  expect((await ben.api.chats.list({})).items).toMatchObject([{ unread: 0 }]);
});

test("messages are numbered without gaps, in each sender's order, and a clientId makes one", async ({
  world,
}) => {
  const { ana, chatId, anaSocket, benSocket, say } = await chatting(world);
  const anaAgain = await ana.socket();
  const numbers = Array.from({ length: 30 }, (_, index) => index + 1);

  await Promise.all(
    numbers.flatMap((n) => [
      say(anaSocket, `a${n}`, `${n}`),
      say(anaAgain, `a${n}`, `${n}`),
      say(benSocket, `b${n}`, `${n}`),
    ]),
  );

  const forwards = await allPages(ana.api.chats.messages, {
    id: chatId,
    after: 0,
    limit: 25,
  });
  expect(forwards.map(({ seq }) => seq)).toEqual(
    Array.from({ length: 60 }, (_, index) => index + 1),
  );
  expect(
    forwards.map(({ text }) => text).filter((text) => text[0] === "a"),
  ).toEqual(numbers.map((n) => `a${n}`));
  expect(
    await allPages(ana.api.chats.messages, { id: chatId, limit: 25 }),
  ).toEqual(forwards.toReversed());
});

test("a message holds 1 to 2,000 characters", async ({ world }) => {
  const { anaSocket, say } = await chatting(world);
  for (const text of ["", " \n ", "x".repeat(2001), "a\0b", 7])
    expect(await say(anaSocket, text)).toMatchObject({
      error: { code: "BAD_REQUEST" },
    });
  expect(await say(anaSocket, "🏓".repeat(2000))).toMatchObject({ seq: 1 });
});

testWith({ rates: { ...STANDARD_RATES, messages: 2 } })(
  "refuses messages past the rate",
  async ({ world }) => {
    const { anaSocket, say } = await chatting(world);
    await say(anaSocket, "one");
    await say(anaSocket, "two");
    expect(await say(anaSocket, "three")).toMatchObject({
      error: { code: "TOO_MANY_REQUESTS" },
    });
  },
);

test("an outsider can neither read nor write", async ({ world }) => {
  const { chatId, anaSocket, say } = await chatting(world);
  const outsider = await world.player();
  const socket = await outsider.socket();
  await say(anaSocket, "Private");

  await expectRefusal(outsider.api.chats.messages({ id: chatId }), "NOT_FOUND");
  await expectRefusal(outsider.api.chats.get({ id: chatId }), "NOT_FOUND");
  expect(await say(socket, "Hello")).toMatchObject({
    error: { code: "NOT_FOUND" },
  });
  expect(await socket.heard("message:new")).toEqual([]);
});

test("short and long messages reach a socket on another server", async ({
  world,
}) => {
  const { ben, anaSocket, say } = await chatting(world);
  const socket = await world.socket(ben.token, await world.anotherServer());

  const sent = [
    await say(anaSocket, "Short"),
    await say(anaSocket, "🏓".repeat(2000)),
  ];

  await expect.poll(() => socket.heard("message:new")).toEqual(sent);
});

test("friends start a group, add to it, rename it and leave it", async ({
  world,
}) => {
  const [ana, ben, cem] = await world.players(3);
  await world.befriend(ana, ben);
  await world.befriend(ben, cem);

  await expectRefusal(
    ana.api.chats.createGroup({ name: "Loopers", memberIds: [ben.id, cem.id] }),
    "FORBIDDEN",
  );
  const { id } = await ana.api.chats.createGroup({
    name: "Loopers",
    memberIds: [ben.id, ben.id],
  });
  expect(
    (await ben.api.chats.addMembers({ id, memberIds: [cem.id] })).members,
  ).toHaveLength(3);
  await cem.api.chats.rename({ id, name: "Choppers" });
  await ana.api.chats.leave({ id });

  expect((await ben.api.chats.list({})).items).toMatchObject([
    { id, name: "Choppers", partner: null },
  ]);
  expect(
    (await cem.api.chats.messages({ id, after: 0 })).items.map(
      ({ kind }) => kind,
    ),
  ).toEqual(["group_created", "member_added", "renamed", "member_left"]);
  await expectRefusal(ana.api.chats.messages({ id }), "NOT_FOUND");

  await ben.api.chats.leave({ id });
  await cem.api.chats.leave({ id });
  expect(await world.sql("select from messages")).toEqual([]);
});
