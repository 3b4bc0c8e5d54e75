import { afterAll, beforeAll, expect, test } from "vitest";

import { ACCESS_RULES } from "../support/access-rules";
import { createClubWorld } from "../support/club-world";
import { OPERATIONS, startAttempts } from "../support/operations";
import { LONDON, MUNICH } from "../support/places";

let world, club, trial, validCall, outsiders, secrets;

beforeAll(async () => {
  ({ world, club, validCall } = await createClubWorld());
  const blocked = await world.player({ home: LONDON });
  const [stranger, deleted] = await world.players(2, { home: MUNICH });
  await club.owner.api.blocks.add({ profileId: blocked.id });
  await deleted.api.me.remove();
  outsiders = {
    nobody: {},
    deleted,
    suspended: club.takenDown.player,
    newcomer: club.newcomer,
    stranger,
    blocked,
  };

  secrets = await world.sql(
    `select profiles.id, unnest(array_remove(array[email, auth_id, token, home_lat::text], null)) as secret
     from profiles join auth_users on auth_users.id = auth_id
     left join device_tokens on profile_id = profiles.id where profiles.id = any($1)`,
    [club.owner, club.friend, stranger, blocked].map(({ id }) => id),
  );
  trial = await startAttempts(world);
});
afterAll(() => {
  trial.release();
  return world.stop();
});

const endOf = (socket) =>
  new Promise((resolve) => socket.once("disconnect", resolve));

const leaksTo = (reader, text) =>
  secrets.filter(({ id, secret }) => id !== reader.id && text.includes(secret));

test("every route and socket event has a stated rule", () => {
  expect(Object.keys(ACCESS_RULES).sort()).toEqual(
    OPERATIONS.map(({ name }) => name).sort(),
  );
});

test("a player's own profile would count as a leak to anyone else", async () => {
  const text = JSON.stringify(await club.owner.api.me.get());
  expect(leaksTo(club.friend, text)).toHaveLength(2);
});

test.for(OPERATIONS)(
  "$name follows its rule, and leaks nothing",
  async (operation) => {
    const listeners = [club.owner, club.friend, club.third];
    const sockets = await Promise.all(
      listeners.map(({ token }) => trial.socketOf(token)),
    );
    const { caller: rightful } = await validCall(operation.name);

    const outcomes = {};
    for (const [role, caller] of Object.entries({ ...outsiders, rightful })) {
      const { input } = await validCall(operation.name);
      const { outcome, text } = await trial.attempt(
        operation,
        caller.token,
        input,
      );
      outcomes[role] = outcome;
      expect(leaksTo(caller, text)).toEqual([]);
    }
    expect(outcomes).toEqual({
      ...ACCESS_RULES[operation.name],
      rightful: "OK",
    });

    for (const [index, socket] of sockets.entries()) {
      if (socket.connected) await Promise.race([socket.heard(), endOf(socket)]);
      expect(
        leaksTo(listeners[index], JSON.stringify(socket.events.splice(0))),
      ).toEqual([]);
    }
  },
);
