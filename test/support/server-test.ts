import { test as base, expect } from "vitest";

import { createWorld } from "./world";

/** Gives each test its own `world`. */
export const testWith = (overrides) =>
  base.extend({
    // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's needs from this pattern.
    async world({}, use) {
      const world = await createWorld(overrides);
      await use(world);
      await world.stop();
    },
  });

export const test = testWith({});

export const expectRefusal = (call, code, message = /./) =>
  expect(call).rejects.toMatchObject({
    code,
    message: expect.stringMatching(message),
  });

export const idsOf = ({ items }) => items.map(({ id }) => id);

/** Every item of a paged list. */
export async function allPages(list, input = {}) {
  const items = [];
  let cursor;
  do {
    const page = await list({ ...input, cursor });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}

/** Runs the calls at once, and sorts them into results and refusal codes. */
export async function race(calls) {
  const outcomes = await Promise.allSettled(calls);
  return {
    won: outcomes
      .filter(({ status }) => status === "fulfilled")
      .map(({ value }) => value),
    refused: outcomes
      .filter(({ status }) => status === "rejected")
      .map(({ reason }) => reason.code),
  };
}

export const inboxOf = async (player) =>
  (await player.api.notifications.list({ limit: 100 })).items;

export const inboxTextsOf = async (player) =>
  (await inboxOf(player)).map(({ text }) => text);
