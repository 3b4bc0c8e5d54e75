import { describe, expect } from "vitest";

import { expectRefusal, idsOf, inboxOf, test } from "../support/server-test";

// Each way in which `sender` might reach `target`.
describe.for([
  "the target blocked the sender",
  "the sender blocked the target",
])("when %s", (who) => {
  async function meet(world) {
    const [target, sender] = await world.players(2);
    const [blocker, blocked] = who.startsWith("the target")
      ? [target, sender]
      : [sender, target];
    return {
      target,
      sender,
      blocker,
      blocked,
      block: () => blocker.api.blocks.add({ profileId: blocked.id }),
    };
  }

  test("messages and proposals are refused, without saying who blocked whom", async ({
    world,
  }) => {
    const { target, sender, block } = await meet(world);
    const { id: chatId } = await sender.api.chats.open({
      profileId: target.id,
    });
    const [from, to] = await Promise.all([sender.socket(), target.socket()]);
    await block();

    const error = {
      code: "UNAVAILABLE",
      message: "You can't message this player.",
    };
    await expect(
      sender.api.chats.open({ profileId: target.id }),
    ).rejects.toMatchObject(error);
    expect(
      await from.emitWithAck("message:send", { chatId, text: "Hi" }),
    ).toEqual({ error });
    expect(
      await from.emitWithAck("match:propose", {
        chatId,
        locationId: (await world.table()).id,
        ...world.window(),
      }),
    ).toEqual({ error });
    expect(await from.heard("chat:blocked")).toEqual(
      Array(2).fill({ chatId, ...error }),
    );
    expect(await to.heard("message:new")).toEqual([]);
  });

  test("requests are not listed, counted, read, joined or announced", async ({
    world,
  }) => {
    const { target, sender, block } = await meet(world);
    await target.api.alerts.set({ radiusKm: 25 });
    const { id } = await world.post(target);
    await block();
    await world.post(sender);
    await world.runJobs();

    expect(idsOf(await sender.api.requests.list({}))).toEqual([]);
    expect((await sender.api.requests.counts({})).radii.at(-1)).toMatchObject({
      unfiltered: 0,
    });
    await expectRefusal(sender.api.requests.get({ id }), "NOT_FOUND");
    await expectRefusal(sender.api.requests.join({ id }), "NOT_FOUND");
    expect(await inboxOf(target)).toEqual([]);
  });

  test("the friendship ends, and neither search, a request nor a group brings them back", async ({
    world,
  }) => {
    const { target, sender, block } = await meet(world);
    await world.befriend(sender, target);
    await block();

    expect(idsOf(await sender.api.friends.list({}))).toEqual([]);
    expect(
      idsOf(await sender.api.profiles.search({ q: target.displayName })),
    ).toEqual([]);
    await expectRefusal(
      sender.api.friends.add({ profileId: target.id }),
      "UNAVAILABLE",
    );
    await expectRefusal(
      sender.api.chats.createGroup({ name: "Us", memberIds: [target.id] }),
      "FORBIDDEN",
    );
  });

  test("coming games, proposals and waiting questions end", async ({
    world,
  }) => {
    const { target, sender, block } = await meet(world);
    const request = await world.post(target);
    const { chatId } = await sender.api.requests.join({ id: request.id });
    const proposal = await (
      await sender.socket()
    ).emitWithAck("match:propose", {
      chatId,
      locationId: request.locationId,
      ...world.window(),
    });
    await sender.api.friends.add({ profileId: target.id });
    await block();

    expect((await target.api.games.agenda()).games).toEqual([]);
    await expectRefusal(
      target.api.games.accept({ id: proposal.refId }),
      "CONFLICT",
    );
    expect((await inboxOf(target)).filter(({ question }) => question)).toEqual(
      [],
    );
    expect(await target.api.requests.get({ id: request.id })).toMatchObject({
      status: "open",
    });
  });

  test("their group messages are hidden from each other alone", async ({
    world,
  }) => {
    const { target, sender, block } = await meet(world);
    const host = await world.player();
    await world.befriend(host, target);
    await world.befriend(host, sender);
    const { id } = await host.api.chats.createGroup({
      name: "Club",
      memberIds: [target.id, sender.id],
    });
    const [from, to, bystander] = await Promise.all([
      sender.socket(),
      target.socket(),
      host.socket(),
    ]);
    await block();

    await from.emitWithAck("message:send", { chatId: id, text: "Hi all" });

    expect(await bystander.heard("message:new")).toHaveLength(1);
    expect(await to.heard("message:new")).toEqual([]);
    expect((await target.api.chats.messages({ id })).items).toMatchObject([
      { kind: "group_created" },
    ]);
    expect((await target.api.chats.list({})).items).toMatchObject([
      { unread: 1, lastMessage: { kind: "group_created" } },
    ]);
  });

  test("only the blocker sees the block, and can lift it", async ({
    world,
  }) => {
    const { blocker, blocked, block } = await meet(world);
    await block();

    expect([
      idsOf(await blocker.api.blocks.list({})),
      idsOf(await blocked.api.blocks.list({})),
    ]).toEqual([[blocked.id], []]);
    expect(
      await blocked.api.blocks.remove({ profileId: blocker.id }),
    ).toMatchObject({ contactBar: "unavailable", blockedByMe: false });
    expect(
      await blocker.api.blocks.remove({ profileId: blocked.id }),
    ).toMatchObject({ contactBar: null });
  });
});
