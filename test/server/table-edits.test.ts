import { expect } from "vitest";

import { applyEdit, discardEdit } from "@edgeball/api/services/locations/edits";

import { MUNICH } from "../support/places";
import {
  expectRefusal,
  idsOf,
  inboxOf,
  race,
  test,
} from "../support/server-test";
import { addTable, pinNorthOf, suggest } from "../support/tables";

test("moving a pending pin resets its confirmations, and other changes keep them", async ({
  world,
}) => {
  const [ana, ben] = await world.players(2);
  const { id } = await addTable(ana, pinNorthOf(MUNICH, 500));
  const { edit } = ana.api.locations;
  await ben.api.locations.confirm({ id });

  expect(await edit({ id, tableCount: 4 })).toMatchObject({
    tableCount: 4,
    confirmations: 1,
    edits: [],
  });
  await expectRefusal(
    edit({ id, lat: 48 }),
    "BAD_REQUEST",
    /search for its address/,
  );
  await expectRefusal(
    edit({ id, ...pinNorthOf(MUNICH, 11_000) }),
    "BAD_REQUEST",
    /within 10 km/,
  );
  expect(await edit({ id, ...pinNorthOf(MUNICH, 900) })).toMatchObject({
    confirmations: 0,
  });
  expect(await ben.api.locations.confirm({ id })).toMatchObject({
    confirmations: 1,
  });
});

test("an edit waits for three other players while the old version stays live", async ({
  world,
}) => {
  const [ana, ben, cleo, dan] = await world.players(4);
  const { id } = await world.table({ surface: "Metal" });
  const changes = { name: "Prinzenbad", surface: null, lit: false };
  const edit = await suggest(ana, id, {
    ...changes,
    surface: "",
    tableCount: 2,
  });

  await expectRefusal(ana.api.locations.confirmEdit(edit), "FORBIDDEN");
  for (const { api } of [ben, ben, cleo]) await api.locations.confirmEdit(edit);
  const waiting = await dan.api.locations.get({ id });
  expect(waiting).toMatchObject({
    name: "Böcklerpark",
    surface: "Metal",
    edits: [{ confirmations: 2 }],
  });
  expect(waiting.edits[0].changes).toEqual(changes);
  expect(
    await world.sql("select from locations where edited_at is null"),
  ).toHaveLength(1);

  expect(await dan.api.locations.confirmEdit(edit)).toMatchObject({
    ...changes,
    status: "approved",
    edits: [],
  });
  expect(idsOf(await dan.api.locations.list({ q: "prinzen" }))).toEqual([id]);
  expect(
    await world.sql("select from locations where edited_at is null"),
  ).toEqual([]);
  expect(await inboxOf(ana)).toMatchObject([
    { text: "Your edit to “Böcklerpark” is approved." },
  ]);
});

test("someone else's edit to a pending table waits too", async ({ world }) => {
  const [ana, ben] = await world.players(2);
  const { id } = await addTable(ana, pinNorthOf(MUNICH, 500));

  expect(await ben.api.locations.edit({ id, name: "Mine now" })).toMatchObject({
    name: "Spreewaldplatz",
    edits: [{ isMine: true }],
  });
});

test("a changed edit starts over, while a repeated or refused one loses nothing", async ({
  world,
}) => {
  const [ana, ben] = await world.players(2);
  const { id } = await world.table();
  const first = await suggest(ana, id, { lit: true });
  await ben.api.locations.confirmEdit(first);

  await expectRefusal(ana.api.locations.edit({ id, lat: 1 }), "BAD_REQUEST");
  expect(await suggest(ana, id, { lit: true })).toEqual(first);
  expect(
    (await ana.api.locations.edit({ id, name: "Other" })).edits,
  ).toMatchObject([{ confirmations: 0 }]);
  await expectRefusal(ben.api.locations.confirmEdit(first), "NOT_FOUND");
  expect((await ben.api.locations.withdrawEdit({ id })).edits).toHaveLength(1);
  expect((await ana.api.locations.withdrawEdit({ id })).edits).toEqual([]);
});

test("edits apply side by side, and a moved table takes its requests along", async ({
  world,
}) => {
  const [ana, ben] = await world.players(2, { home: MUNICH });
  const { id } = await world.table();
  const request = await world.post(ana, { locationId: id });
  const { placeId, ...pin } = pinNorthOf(MUNICH, 500);
  await suggest(ana, id, { ...pin, placeId });
  const edits = [
    await suggest(ana, id, { ...pin, covered: true }),
    await suggest(ben, id, { lit: true }),
  ];

  for (const { editId } of edits) await applyEdit(world.ctx, editId);

  expect(await ben.api.locations.get({ id })).toMatchObject({
    ...pin,
    covered: true,
    lit: true,
    addressUnchecked: true,
  });
  expect(idsOf(await ben.api.requests.list({}))).toEqual([request.id]);
});

test("what an approved edit has changed leaves the edits that still wait", async ({
  world,
}) => {
  const [ana, ben, cleo] = await world.players(3);
  const { id } = await world.table();
  const { editId } = await suggest(ana, id, { lit: true });
  await suggest(ben, id, { lit: true });
  await ben.api.locations.confirmEdit(
    await suggest(cleo, id, { lit: true, tableCount: 5 }),
  );

  await applyEdit(world.ctx, editId);

  const { edits } = await ana.api.locations.get({ id });
  expect(edits).toMatchObject([{ confirmations: 1 }]);
  expect(edits[0].changes).toEqual({ tableCount: 5 });
  expect(await inboxOf(ben)).toMatchObject([
    { text: "Your edit to “Böcklerpark” is approved." },
  ]);
});

test("an edit is settled once", async ({ world }) => {
  const ana = await world.player();
  const { id, editId } = await suggest(ana, (await world.table()).id, {
    lit: true,
  });

  const { refused } = await race([
    discardEdit(world.ctx, editId),
    discardEdit(world.ctx, editId),
  ]);

  expect(refused).toEqual(["NOT_FOUND"]);
  expect(await ana.api.locations.get({ id })).toMatchObject({
    lit: null,
    edits: [],
  });
  expect(await inboxOf(ana)).toMatchObject([
    { text: "Your edit to “Böcklerpark” was not accepted." },
  ]);
});
