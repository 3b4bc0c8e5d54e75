import { expect } from "vitest";

import { allPages, idsOf, inboxOf, test } from "../support/server-test";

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
