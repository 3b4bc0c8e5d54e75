import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";

import { Refusal } from "@edgeball/contract/errors";

const WIN = {
  bestOf: 3,
  games: [
    { a: 11, b: 7 },
    { a: 11, b: 9 },
  ],
};

/** Two friends who chat and record matches until told to stop, and press Retry whenever it shows. */
export async function startTraffic(a, b, signal) {
  await a.api.friends.add({ profileId: b.id });
  await b.api.friends.add({ profileId: a.id });
  const { id: chatId } = await a.api.chats.open({ profileId: b.id });
  const views = [a, b].map(({ conversations }) => conversations.of(chatId));
  await Promise.all(views.map((view) => view.sync()));

  const pair = { a, b, chatId, views, said: [], matchIds: [], retries: 0 };
  let isOn = true;

  function talk(lines) {
    for (const view of views)
      for (let line = 0; line < lines; line++) {
        pair.said.push(`Line ${pair.said.length}`);
        view.send(randomUUID(), pair.said.at(-1));
      }
  }

  async function chat() {
    while (
      isOn ||
      views.some((view) => view.store.getState().outbox.length > 0)
    ) {
      for (const view of views) view.retryFailed();
      if (isOn) talk(1);
      // Production allows a player 120 messages a minute.
      await sleep(1000, null, { signal });
    }
  }

  /** As in the app, a retry carries the key of the first try. */
  async function insist(write, input) {
    const context = { idempotencyKey: randomUUID() };
    for (;;) {
      try {
        return await write(input, { context });
      } catch (error) {
        if (error instanceof Refusal && error.code !== "SERVICE_UNAVAILABLE")
          throw error;
        pair.retries++;
        await sleep(100, null, { signal });
      }
    }
  }

  async function play() {
    while (isOn) {
      const [winner, loser] = pair.matchIds.length % 2 ? [a, b] : [b, a];
      const { id } = await insist(winner.api.matches.create, {
        ...WIN,
        opponentId: loser.id,
        isAnotherMatch: true,
      });
      await insist(loser.api.matches.confirm, { id });
      pair.matchIds.push(id);
    }
  }

  return Object.assign(pair, {
    talk,
    finished: Promise.all([chat(), play()]),
    stop: () => void (isOn = false),
  });
}
