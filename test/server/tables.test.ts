import { expect } from "vitest";

import { approveTable } from "@edgeball/api/services/locations/approval";

import { MUNICH } from "../support/places";
import {
  expectRefusal,
  idsOf,
  inboxOf,
  race,
  test,
} from "../support/server-test";
import {
  addTable,
  anAddress,
  aPhotoWithGps,
  pinNorthOf,
} from "../support/tables";

const inMunich = pinNorthOf(MUNICH, 500);
const aFile = async () => new File([await aPhotoWithGps()], "table.jpg");

test("a pin 95 m from its address is accepted, and one at 105 m refused", async ({
  world,
}) => {
  const ana = await world.player();
  const address = await anAddress(world, ana);

  await expectRefusal(
    addTable(ana, pinNorthOf(address, 105)),
    "BAD_REQUEST",
    /105 m .* within 100 m/,
  );
  expect(
    await addTable(ana, pinNorthOf(address, 95), { surface: "  ", lit: false }),
  ).toMatchObject({
    status: "pending",
    addressUnchecked: false,
    isMine: true,
    surface: null,
    covered: null,
    lit: false,
  });
});

test("refuses a table that breaks a rule, and says which", async ({
  world,
}) => {
  const ana = await world.player();
  for (const [fields, message] of [
    [{ tableCount: 0 }, /1 to 50/],
    [{ tableCount: 51 }, /1 to 50/],
    [{ tableCount: 1.5 }, /1 to 50/],
    [{ name: " " }, /a name/],
    [{ kind: "both" }, /indoor or outdoor/],
    [{ accessNote: "x".repeat(256) }, /up to 255/],
    [{ placeId: undefined }, /Choose a place/],
  ])
    await expectRefusal(
      addTable(ana, inMunich, fields),
      "BAD_REQUEST",
      message,
    );
  expect(await world.sql("select from locations")).toEqual([]);
});

test("a table within 50 m is offered as a duplicate first", async ({
  world,
}) => {
  const [ana, ben] = await world.players(2);
  expect(await addTable(ana, inMunich)).toMatchObject({
    addressUnchecked: true,
  });

  await expectRefusal(
    addTable(ben, pinNorthOf(MUNICH, 548)),
    "POSSIBLE_DUPLICATE",
    /Spreewaldplatz/,
  );
  await addTable(ben, pinNorthOf(MUNICH, 548), { isDistinct: true });
  await addTable(ben, pinNorthOf(MUNICH, 448));
  expect(await world.sql("select from locations")).toHaveLength(3);
});

test("three other players approve a table, each counted once", async ({
  world,
}) => {
  const [ana, ben, cleo, dan] = await world.players(4, { home: MUNICH });
  const { id } = await addTable(ana, inMunich);

  await expectRefusal(ana.api.locations.confirm({ id }), "FORBIDDEN");
  await race(
    [ben, ben, ben, cleo].map(({ api }) => api.locations.confirm({ id })),
  );
  expect(await ben.api.locations.get({ id })).toMatchObject({
    status: "pending",
    confirmations: 2,
    confirmedByMe: true,
  });
  expect(idsOf(await dan.api.locations.list({}))).toEqual([]);

  const approved = await dan.api.locations.confirm({ id });
  expect(approved).toMatchObject({ status: "approved", confirmations: 3 });
  expect(idsOf(await dan.api.locations.list({}))).toEqual([id]);
});

test("confirmations that race a moderator tell the creator once, and name nobody", async ({
  world,
}) => {
  const [ana, ...others] = await world.players(7);
  const { id } = await addTable(ana, inMunich);

  const { refused } = await race([
    ...others.map(({ api }) => api.locations.confirm({ id })),
    approveTable(world.ctx, id),
  ]);

  expect(refused).toEqual([]);
  expect(await inboxOf(ana)).toMatchObject([
    { kind: "tables", actor: null, target: { type: "table", id } },
  ]);
});

test("no contributor's identity reaches another player", async ({ world }) => {
  const [ana, ben, cleo] = await world.players(3);
  const { id } = await addTable(ana, inMunich);
  await ana.api.locations.addPhoto({ id, file: await aFile() });
  await ben.api.locations.confirm({ id });
  await ben.api.locations.edit({ id, lit: true });

  const answer = await fetch(`${world.url}/api/locations/${id}`, {
    headers: { authorization: `Bearer ${cleo.token}` },
  });
  const body = await answer.text();

  expect(JSON.parse(body)).toMatchObject({
    isMine: false,
    photos: [{ isMine: false }],
    edits: [{ isMine: false }],
  });
  for (const { id, displayName } of [ana, ben])
    expect(body).not.toMatch(new RegExp(`${id}|${displayName}`));
});

test("a hidden table takes no contribution", async ({ world }) => {
  const { locations } = (await world.player()).api;
  const { id } = await world.table({ status: "hidden" });
  const file = await aFile();

  const { refused } = await race([
    locations.get({ id }),
    locations.confirm({ id }),
    locations.edit({ id, lit: true }),
    locations.addPhoto({ id, file }),
  ]);
  await approveTable(world.ctx, id);

  expect(refused).toEqual(Array(4).fill("NOT_FOUND"));
  expect(await world.sql("select status from locations")).toEqual([
    { status: "hidden" },
  ]);
});
