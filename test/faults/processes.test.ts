import { setTimeout as sleep } from "node:timers/promises";

import { expect, test } from "vitest";

import { run } from "../support/built-server";
import { expectRefusal } from "../support/server-test";
import { deploy } from "./deployment";
import { startTraffic } from "./traffic";

const shown = (view) =>
  view.store.getState().messages.map(({ seq, text }) => ({ seq, text }));

const typedIn = (messages) => messages.map(({ text }) => text).filter(Boolean);

/** Waits until each pair has played on, and has heard all that was said so far. */
async function expectProgress(pairs) {
  for (const pair of pairs) {
    const [said, played] = [pair.said.length, pair.matchIds.length];
    await expect.poll(() => pair.matchIds.length).toBeGreaterThan(played + 2);
    for (const view of pair.views)
      await expect
        .poll(() => typedIn(shown(view)).length)
        .toBeGreaterThan(said);
  }
}

async function expectEachMessageOnce(sql, { chatId, said, matchIds, views }) {
  const stored = await sql(
    "select seq, text from messages where chat_id = $1 order by seq",
    chatId,
  );
  // Each result adds a card, which has no text.
  expect(stored).toHaveLength(said.length + matchIds.length);
  expect(typedIn(stored).sort()).toEqual(said.toSorted());
  expect(stored.map(({ seq }) => seq)).toEqual(
    stored.map((_, index) => index + 1),
  );
  for (const view of views)
    await expect.poll(() => shown(view)).toEqual(stored);
}

async function expectEachMatchOnce(sql, { a, b, matchIds }) {
  const stored = await sql(
    "select id, status from matches where $1 in (player_a_id, player_b_id) order by id",
    a.id,
  );
  expect(stored).toEqual(
    matchIds.toSorted().map((id) => ({ id, status: "confirmed" })),
  );
  for (const player of [a, b]) {
    const steps = await sql(
      "select after - before as change from rating_history where profile_id = $1",
      player.id,
    );
    expect(steps).toHaveLength(matchIds.length);
    expect(await player.api.me.get()).toMatchObject({
      ratedMatches: matchIds.length,
      rating: steps.reduce(
        (rating, { change }) => rating + change,
        player.rating,
      ),
    });
  }
}

test("a killed process, a restarted database and a redeploy lose nothing and double nothing", async ({
  signal,
}) => {
  const { servers, start, player, sql } = await deploy();
  const pairs = [];
  for (const [first, second] of [
    ["Ana", "Ben"],
    ["Cem", "Dana"],
    ["Eli", "Fay"],
  ])
    pairs.push(
      await startTraffic(
        await player(first, 0),
        await player(second, 1),
        signal,
      ),
    );
  const retries = () => pairs.reduce((sum, pair) => sum + pair.retries, 0);

  /** The fault strikes in a burst of messages, and must be felt. If it meets no write, it strikes again. */
  async function survive(fault, repair = undefined) {
    const before = retries();
    for (let strike = 0; strike < 8 && retries() === before; strike++) {
      for (const pair of pairs) pair.talk(8);
      await sleep(20);
      await fault();
      await expectProgress(pairs);
      await repair?.();
    }
    expect(retries()).toBeGreaterThan(before);
  }

  async function causeFaults() {
    await expectProgress(pairs);
    await survive(
      () => servers[0].stop("SIGKILL"),
      () => start(0),
    );
    await survive(() => run("sh", ["-c", process.env.RESTART_POSTGRES]));
    expect(servers.map((server) => server.isRunning())).toEqual([true, true]);
    expect(await servers[1].stop()).toBe(0);
    await expectProgress(pairs);
    for (const pair of pairs) pair.stop();
  }
  await Promise.all([causeFaults(), ...pairs.map(({ finished }) => finished)]);

  for (const pair of pairs) {
    await expectEachMessageOnce(sql, pair);
    await expectEachMatchOnce(sql, pair);
    expect([...pair.a.endings, ...pair.b.endings]).toEqual([]);
  }
  expect(
    servers
      .flatMap(({ lines }) => lines)
      .filter((line) => line.includes("unexpected failure")),
  ).toEqual([]);

  const [job] = await sql(
    "select id from graphile_worker.add_job('expireRequests')",
  );
  await expect
    .poll(() => sql("select from graphile_worker.jobs where id = $1", job.id))
    .toEqual([]);
});

test("after a restart of the database, a message still crosses from one process to the other", async () => {
  const { player } = await deploy();
  const [ana, ben] = [await player("Ana", 0), await player("Ben", 1)];
  const { id } = await ana.api.chats.open({ profileId: ben.id });
  await expect
    .poll(() => [ana.connections(), ben.connections()])
    .toEqual([1, 1]);

  await run("sh", ["-c", process.env.RESTART_POSTGRES]);
  await expect
    .poll(() => Math.min(ana.connections(), ben.connections()))
    .toBeGreaterThan(1);
  await ben.conversations.of(id).sync();
  ana.conversations.of(id).send("first", "Still there?");

  await expect
    .poll(() => shown(ben.conversations.of(id)))
    .toEqual([{ seq: 1, text: "Still there?" }]);
});

test("signing out on one process ends the socket on the other", async () => {
  const { servers, player } = await deploy();
  const [ana, ben] = [await player("Ana", 1), await player("Ben", 1)];
  await expect.poll(() => ana.isConnected() && ben.isConnected()).toBe(true);

  await servers[0].client(ana.token).auth.signOut();

  await expect.poll(() => ana.endings).toEqual(["UNAUTHORIZED"]);
  expect([ana.isConnected(), ben.isConnected()]).toEqual([false, true]);
});

test("a rate holds across processes", async () => {
  const { servers } = await deploy();
  const ask = (turn) =>
    servers[turn % 2].client().auth.sendCode({ email: "ana@example.com" });
  for (let turn = 0; turn < 5; turn++) await ask(turn);
  await expectRefusal(ask(5), "TOO_MANY_REQUESTS");
});
