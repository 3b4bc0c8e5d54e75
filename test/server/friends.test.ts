import { expect } from "vitest";

import { expectRefusal, inboxOf, test } from "../support/server-test";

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
