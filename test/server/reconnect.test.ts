import { setTimeout as sleep } from "node:timers/promises";

import { expect, onTestFinished } from "vitest";

import { STANDARD_RATES } from "@edgeball/api/services/rates";
import { seededRandom } from "@edgeball/dev-server/random";
import { createLog } from "@edgeball/server/log";

import { connectApp } from "../support/app-client";
import { startRelay } from "../support/relay";
import { testWith } from "../support/server-test";

const test = testWith({
  rates: { ...STANDARD_RATES, messages: 100_000 },
  log: createLog("silent"),
});

/** A line to the world's server that a test can cut. */
async function fragileLine(world) {
  const { hostname: host, port } = new URL(world.url);
  const relay = await startRelay(() => ({ host, port }));
  onTestFinished(relay.stop);
  return { url: `http://127.0.0.1:${relay.port}`, cut: relay.drop };
}

const RETRY_MS = 10;
const chatClient = (url, player) => connectApp(url, player, RETRY_MS);

test("500 messages sent while both sockets drop again and again arrive once each, in order", async ({
  world,
}) => {
  const random = seededRandom(500);
  const players = await world.players(2);
  const { id } = await players[0].api.chats.open({ profileId: players[1].id });
  const texts = Array.from({ length: 250 }, (_, index) => `Message ${index}`);
  let retried = 0;

  async function chatAs(player) {
    const line = await fragileLine(world);
    const { conversations, isConnected } = chatClient(line.url, player);
    const conversation = conversations.of(id);
    const outbox = () => conversation.store.getState().outbox;
    async function reconnectAndRetry() {
      do await sleep(random.int(1, 12));
      while (!isConnected());
      retried += outbox().filter(({ state }) => state === "failed").length;
      conversation.retryFailed();
    }

    for (const [index, text] of texts.entries()) {
      do await reconnectAndRetry();
      while (outbox().length > 5);
      conversation.send(crypto.randomUUID(), text);
      // Some are cut off for certain, however quick the machine is.
      if (index % 16 === 0) line.cut();
      if (random.int(1, 8) === 1) setTimeout(line.cut, random.int(0, 10));
    }
    while (outbox().length > 0) await reconnectAndRetry();
    return conversation.store;
  }

  for (const store of await Promise.all(players.map(chatAs))) {
    await expect.poll(() => store.getState().messages.length).toBe(500);
    const { messages } = store.getState();
    expect(messages.map(({ seq }) => seq)).toEqual(
      messages.map((_, index) => index + 1),
    );
    for (const player of players)
      expect(
        messages
          .filter(({ senderId }) => senderId === player.id)
          .map(({ text }) => text),
      ).toEqual(texts);
  }
  expect(retried).toBeGreaterThan(20);
  expect(await world.sql("select from messages")).toHaveLength(500);
});

test("a failed handshake does not end reconnection", async ({ world }) => {
  const ana = await world.player();
  await world.sql("alter table auth_sessions rename to out_of_order");
  await expect(ana.socket()).rejects.toThrow();

  const { isConnected, endings } = chatClient(world.url, ana);
  await sleep(300);
  expect(isConnected()).toBe(false);
  await world.sql("alter table out_of_order rename to auth_sessions");

  await expect.poll(isConnected).toBe(true);
  expect(endings).toEqual([]);
});

test("a session that runs out under an open socket ends at the next message", async ({
  world,
}) => {
  const [ana, ben] = await world.players(2);
  const { id } = await ana.api.chats.open({ profileId: ben.id });
  const client = chatClient(world.url, ana);
  const conversation = client.conversations.of(id);
  conversation.send("first", "Sent before the handshake");
  await expect
    .poll(() => conversation.store.getState().messages)
    .toMatchObject([{ clientId: "first" }]);

  await world.sql("update auth_sessions set expires_at = '2020-01-01'");
  conversation.send("second", "Too late");

  await expect.poll(() => client.endings).toEqual(["UNAUTHORIZED"]);
});

test("older messages that failed to load can be asked for again", async ({
  world,
}) => {
  const [ana, ben] = await world.players(2);
  const { id: chatId } = await ana.api.chats.open({ profileId: ben.id });
  const socket = await ben.socket();
  for (let count = 0; count < 41; count++)
    await socket.emitWithAck("message:send", { chatId, text: "Hello" });
  const conversation = chatClient(world.url, ana).conversations.of(chatId);
  await conversation.sync();

  await world.sql("alter table messages rename to out_of_order");
  await conversation.loadOlder();
  await world.sql("alter table out_of_order rename to messages");
  await conversation.sync();
  expect(conversation.store.getState().olderFailed).toBe(true);

  await conversation.loadOlder();
  expect(conversation.store.getState().olderFailed).toBe(false);
  expect(conversation.store.getState().messages).toHaveLength(41);
});

test("a token that goes bad ends the session", async ({ world }) => {
  const ana = await world.player();
  const client = chatClient(world.url, ana);
  await expect.poll(client.isConnected).toBe(true);

  await ana.api.auth.signOut();

  await expect.poll(() => client.endings).toEqual(["UNAUTHORIZED"]);
});
