import { expect } from "vitest";

import {
  allPages,
  expectRefusal,
  idsOf,
  inboxOf,
  test,
} from "../support/server-test";

const friendshipsOf = async ({ api }) =>
  (await api.friends.list({})).items.map(({ friendship }) => friendship);

test("crossed friend requests become a friendship, which either player can end", async ({
  world,
}) => {
  const [ana, ben] = await world.players(2);
  await Promise.all([
    ana.api.friends.add({ profileId: ben.id }),
    ben.api.friends.add({ profileId: ana.id }),
  ]);
  expect([await friendshipsOf(ana), await friendshipsOf(ben)]).toEqual([
    ["friends"],
    ["friends"],
  ]);

  await ben.api.friends.remove({ profileId: ana.id });
  expect(await friendshipsOf(ana)).toEqual([]);
  await expectRefusal(
    ana.api.friends.add({ profileId: ana.id }),
    "BAD_REQUEST",
  );
});

test("a decline is silent, and asking again does not ask twice", async ({
  world,
}) => {
  const [ana, ben] = await world.players(2);
  await ana.api.friends.add({ profileId: ben.id });
  expect(await friendshipsOf(ben)).toEqual(["received"]);
  const [socket, ownSocket] = [await ana.socket(), await ben.socket()];

  await ben.api.friends.remove({ profileId: ana.id });
  await ana.api.friends.add({ profileId: ben.id });

  expect(await socket.heard("stale")).toEqual([]);
  expect(await ownSocket.heard("stale")).toContainEqual({
    resources: ["friends", "profiles"],
  });
  expect([await friendshipsOf(ana), await friendshipsOf(ben)]).toEqual([
    ["sent"],
    [],
  ]);
  expect([await inboxOf(ana), await inboxOf(ben)]).toEqual([[], []]);
});

test("a report carries the message or note that it is about, read by the server", async ({
  world,
}) => {
  const [ana, ben, outsider] = await world.players(3);
  const chat = await ben.api.chats.open({ profileId: ana.id });
  const message = await (
    await ben.socket()
  ).emitWithAck("message:send", { chatId: chat.id, text: "Rude words" });
  const request = await world.post(ben, { note: "Rude note" });
  const report = { targetType: "profile", targetId: ben.id, reason: "Abuse" };

  await ana.api.reports.create({ ...report, messageId: message.id });
  await ana.api.reports.create({ ...report, requestId: request.id });

  expect(
    await world.sql("select excerpt from reports order by excerpt"),
  ).toEqual([{ excerpt: "Rude note" }, { excerpt: "Rude words" }]);
  await expectRefusal(
    outsider.api.reports.create({ ...report, messageId: message.id }),
    "NOT_FOUND",
  );
  await expectRefusal(
    ana.api.reports.create({
      ...report,
      targetId: outsider.id,
      messageId: message.id,
    }),
    "NOT_FOUND",
  );
});

test("a notification reaches the inbox, the socket and push", async ({
  world,
}) => {
  const [ana, ben] = await world.players(2);
  const socket = await ana.socket();
  await ana.api.notifications.registerDevice({
    token: "phone",
    platform: "android",
  });

  const { chatId } = await ben.api.requests.join({
    id: (await world.post(ana)).id,
  });

  const [{ id, isRead, createdAt, ...content }] = await inboxOf(ana);
  expect(await socket.heard("notification:new")).toEqual([content]);
  await expect
    .poll(() => world.push.collect("phone"))
    .toMatchObject([
      {
        body: `${ben.displayName} joined your request at Böcklerpark.`,
        target: { type: "chat", id: chatId },
      },
    ]);

  expect(await ana.api.notifications.badges()).toMatchObject({ inbox: 1 });
  await ana.api.notifications.markRead({ until: createdAt });
  expect(await ana.api.notifications.badges()).toMatchObject({ inbox: 0 });

  await (
    await ben.socket()
  ).emitWithAck("message:send", { chatId, text: "Hi" });
  await expect
    .poll(() => world.push.collect("phone"))
    .toMatchObject([{ title: ben.displayName, body: "Hi" }]);
  expect(await inboxOf(ana)).toHaveLength(1);
});

test("a switch silences its kind, but questions still stand first", async ({
  world,
}) => {
  const [ana, ben, cem] = await world.players(3);
  await ana.api.me.update({ mutedKinds: ["friends"] });

  await ben.api.friends.add({ profileId: ana.id });
  await world.befriend(ana, cem);
  await cem.api.requests.join({ id: (await world.post(ana)).id });

  expect(
    await allPages(ana.api.notifications.list, { limit: 1 }),
  ).toMatchObject([
    { kind: "friends", question: { type: "friend_request", id: ben.id } },
    { kind: "games", question: null },
  ]);
  expect(idsOf(await ana.api.friends.list({ only: "friends" }))).toEqual([
    cem.id,
  ]);
});
