import { inspect } from "node:util";

import { afterAll, beforeAll, expect, test } from "vitest";

import { ERROR_STATUS } from "@edgeball/contract/errors";
import { MAX_JSON_BYTES, MAX_PHOTO_BYTES } from "@edgeball/contract/fields";

import { badInputs } from "../support/bad-values";
import { createClubWorld } from "../support/club-world";
import { OPERATIONS, startAttempts } from "../support/operations";

const BAD_BODIES = [
  "",
  "{",
  "null",
  "[]",
  '"\\ud800"',
  `{"a":${"[".repeat(20_000)}${"]".repeat(20_000)}}`,
];
const BAD_PAYLOADS = [undefined, null, 7, [], Buffer.of(0)];

let world, club, trial, logged, validCall;
beforeAll(async () => {
  ({ world, club, logged, validCall } = await createClubWorld());
  trial = await startAttempts(world);
});
afterAll(() => {
  trial.release();
  return world.stop();
});

const isServersFault = (outcome) =>
  ERROR_STATUS[outcome] >= 500 || outcome.startsWith("HTTP 5");

test.for(OPERATIONS)("$name never fails on bad input", async (operation) => {
  const { name, schema, method, isEvent } = operation;
  const { caller, input } = await validCall(name);
  const faults = [];
  async function send(given, rawBody) {
    const { outcome } = await trial.attempt(
      operation,
      caller.token,
      given,
      rawBody,
    );
    if (isServersFault(outcome))
      faults.push(
        inspect([rawBody ?? given, logged.at(-1)?.err], {
          maxStringLength: 120,
          maxArrayLength: 3,
        }),
      );
    return outcome;
  }

  const otherIds = [caller.id, club.chatId];
  for (const bad of schema ? badInputs(schema, input, otherIds) : [])
    await send(bad);
  if (isEvent) for (const payload of BAD_PAYLOADS) await send(payload);
  else if (method !== "GET")
    for (const body of BAD_BODIES) await send(input, body);

  expect(faults).toEqual([]);
  expect(await send((await validCall(name)).input)).toBe("OK");
});

test.for(OPERATIONS)("$name refuses what is too large", async (operation) => {
  const { name, method, isEvent } = operation;
  const { caller, input } = await validCall(name);
  const excess = input.file
    ? { file: new File([new Uint8Array(MAX_PHOTO_BYTES + 1)], "photo.jpg") }
    : { padding: "x".repeat(MAX_JSON_BYTES) };
  const { outcome } = await trial.attempt(operation, caller.token, {
    ...input,
    ...excess,
  });

  if (isEvent) expect(outcome).toBe("DISCONNECTED");
  else if (method === "GET") expect(outcome).toBe("HTTP 431");
  else expect(outcome).toBe(input.file ? "BAD_REQUEST" : "PAYLOAD_TOO_LARGE");
});
