import { describe, expect } from "vitest";

import { expectRefusal, idsOf, inboxOf, test } from "../support/server-test";

describe("a friends-only player", () => {
  test("cannot be written to by a stranger, even in a chat that was opened earlier", async ({
    world,
  }) => {
    const [shy, stranger] = await world.players(2);
    const { id: chatId } = await stranger.api.chats.open({ profileId: shy.id });
    const socket = await stranger.socket();
    await shy.api.me.update({ contactPref: "friends_only" });

    const refused = { error: { code: "FRIENDS_ONLY" } };
    await expectRefusal(
      stranger.api.chats.open({ profileId: shy.id }),
      "FRIENDS_ONLY",
    );
    expect(
      await socket.emitWithAck("message:send", { chatId, text: "Hi" }),
    ).toMatchObject(refused);
    expect(
      await socket.emitWithAck("match:propose", {
        chatId,
        locationId: (await world.table()).id,
        ...world.window(),
      }),
    ).toMatchObject(refused);

    await world.befriend(stranger, shy);
    expect(
      await socket.emitWithAck("message:send", { chatId, text: "Hi" }),
    ).toMatchObject({ seq: 1 });
  });

  test("posts for friends alone", async ({ world }) => {
    const [shy, friend, stranger] = await Promise.all([
      world.player({ contactPref: "friends_only" }),
      world.player(),
      world.player(),
    ]);
    await world.befriend(shy, friend);
    for (const { api } of [friend, stranger])
      await api.alerts.set({ radiusKm: 5 });
    const { id } = await world.post(shy);
    await world.runJobs();

    expect((await friend.api.requests.list({})).items).toMatchObject([
      { id, isFriend: true },
    ]);
    expect(await inboxOf(friend)).toMatchObject([{ kind: "alerts" }]);
    expect([
      idsOf(await stranger.api.requests.list({})),
      await inboxOf(stranger),
    ]).toEqual([[], []]);
    await expectRefusal(stranger.api.requests.get({ id }), "NOT_FOUND");
    await expectRefusal(stranger.api.requests.join({ id }), "NOT_FOUND");
  });

  test("lets no stranger in by turning them down", async ({ world }) => {
    const [shy, stranger] = await world.players(2);
    const [first, second] = [await world.post(shy), await world.post(shy)];
    await stranger.api.requests.join({ id: first.id });
    const { chatId } = await stranger.api.requests.join({ id: second.id });
    const socket = await stranger.socket();
    const { refId } = await socket.emitWithAck("match:propose", {
      chatId,
      locationId: first.locationId,
      ...world.window(),
    });
    await shy.api.me.update({ contactPref: "friends_only" });

    await shy.api.games.decline({ id: refId });
    await shy.api.requests.release({ id: first.id });
    await shy.api.requests.cancel({ id: second.id });

    expect(
      await socket.emitWithAck("message:send", { chatId, text: "Why not?" }),
    ).toMatchObject({ error: { code: "FRIENDS_ONLY" } });
  });

  test("can join others and be answered", async ({ world }) => {
    const [shy, stranger] = await Promise.all([
      world.player({ contactPref: "friends_only" }),
      world.player(),
    ]);
    const { chatId } = await shy.api.requests.join({
      id: (await world.post(stranger)).id,
    });

    expect(
      await (
        await stranger.socket()
      ).emitWithAck("message:send", { chatId, text: "See you" }),
    ).toMatchObject({ seq: 2 });
  });
});
