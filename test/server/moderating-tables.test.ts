import { expect } from "vitest";

import { clearHiddenTables } from "@edgeball/api/services/moderation/tables";
import { DAY } from "@edgeball/rules/time";

import { aModerator, report } from "../support/moderators";
import {
  allPages,
  expectRefusal,
  idsOf,
  inboxOf,
  inboxTextsOf,
  race,
  test,
} from "../support/server-test";
import { aPhotoWithGps, suggest } from "../support/tables";

const moderating = async (world) => (await aModerator(world)).api.moderation;
const newsOf = async (player) => (await inboxTextsOf(player)).join("\n");
const historyOf = async (mod, id) =>
  (await mod.table({ id })).history.map(({ action }) => action).reverse();

test("pending tables queue oldest first, and two approvals at once count once", async ({
  world,
}) => {
  const mod = await moderating(world);
  const [ana, ben] = await world.players(2);
  const ids = [];
  for (const name of ["First", "Second", "Third"]) {
    world.advance(1000);
    ids.push(
      (await world.table({ name, status: "pending", createdBy: ana.id })).id,
    );
  }
  const [id] = ids;

  const queue = await allPages(mod.pendingTables, { limit: 2 });
  expect(queue).toMatchObject(ids.map((id) => ({ id, town: "Berlin" })));
  await Promise.all([mod.approveTable({ id }), mod.approveTable({ id })]);

  expect(await mod.counts()).toMatchObject({ pendingTables: 2 });
  expect(idsOf(await ben.api.locations.list({}))).toEqual([id]);
  expect(await inboxOf(ana)).toMatchObject([{ actor: null }]);
  expect(await historyOf(mod, id)).toEqual(["approve_table"]);
});

test("hiding a table cancels its requests, and tells its players and organisers", async ({
  world,
}) => {
  const mod = await moderating(world);
  const [ana, ben, cleo, dan] = await world.players(4);
  const table = await world.table();
  const { id } = table;
  const open = await world.post(ana, { locationId: id });
  const elsewhere = await world.post(ana);
  await cleo.api.requests.join({
    id: (await world.post(ben, { locationId: id })).id,
  });
  const { startsAt } = world.window(DAY);
  await dan.api.tournaments.create({
    name: "Park Open",
    visibility: "public",
    format: "knockout",
    maxPlayers: 8,
    locationId: id,
    startsAt,
    entryDeadline: startsAt,
  });
  await report(dan, table, "The table is gone");

  await mod.hideTable({ id });

  expect(idsOf(await dan.api.requests.list({}))).toEqual([elsewhere.id]);
  expect(await ana.api.requests.get({ id: open.id })).toMatchObject({
    status: "cancelled",
  });
  expect(await newsOf(ana)).toMatch(/your request there is cancelled/);
  for (const player of [ben, cleo])
    expect(await newsOf(player)).toMatch(/Agree on another table/);
  expect(await newsOf(dan)).toMatch(/Park Open.*taken off the map/);
  await expectRefusal(dan.api.locations.get({ id }), "NOT_FOUND");
  await expectRefusal(mod.approveTable({ id }), "CONFLICT");
  expect(await mod.counts()).toMatchObject({ reportedTables: 0 });
});

test("a request that slips in while its table is being hidden is swept up", async ({
  world,
}) => {
  const mod = await moderating(world);
  const ana = await world.player();
  const { id, locationId } = await world.post(ana);
  await mod.hideTable({ id: locationId });
  await world.sql("update match_requests set status = 'open'");

  await clearHiddenTables(world.ctx);

  expect(await ana.api.requests.get({ id })).toMatchObject({
    status: "cancelled",
  });
});

test("a hidden table is found by name, and comes back as what it was", async ({
  world,
}) => {
  const mod = await moderating(world);
  const tables = [
    await world.table(),
    await world.table({ name: "Yard", status: "pending" }),
  ];
  for (const { id } of [...tables, ...tables]) await mod.hideTable({ id });
  expect(idsOf(await mod.hiddenTables({ q: " BOCKLER" }))).toEqual([
    tables[0].id,
  ]);

  for (const { id, status } of tables) {
    await mod.restoreTable({ id });
    expect(await mod.table({ id })).toMatchObject({ status });
    expect(await historyOf(mod, id)).toEqual(["hide_table", "restore_table"]);
  }
  expect(idsOf(await mod.hiddenTables({}))).toEqual([]);
});

test("an edit shows old beside new, and can be hidden, restored and approved", async ({
  world,
}) => {
  const mod = await moderating(world);
  const ana = await world.player();
  const { id } = await world.table();
  const edit = { id: (await suggest(ana, id, { tableCount: 5 })).editId };
  const shown = [
    { ...edit, table: { tableCount: 2 }, changes: { tableCount: 5 } },
  ];
  expect((await mod.pendingEdits({})).items).toMatchObject(shown);

  await mod.hideEdit(edit);
  expect(await ana.api.locations.get({ id })).toMatchObject({
    tableCount: 2,
    edits: [],
  });
  expect((await mod.hiddenEdits({ q: "park" })).items).toMatchObject(shown);

  await suggest(ana, id, { lit: true });
  await expectRefusal(mod.restoreEdit(edit), "CONFLICT", /newer edit/);
  await ana.api.locations.withdrawEdit({ id });
  await mod.restoreEdit(edit);

  await mod.hideTable({ id });
  expect(await mod.counts()).toMatchObject({ pendingEdits: 0 });
  await expectRefusal(mod.approveEdit(edit), "CONFLICT", /hidden/);
  await mod.restoreTable({ id });

  const { refused } = await race([
    mod.approveEdit(edit),
    mod.approveEdit(edit),
  ]);
  expect(refused).toEqual(["NOT_FOUND"]);
  expect(await ana.api.locations.get({ id })).toMatchObject({ tableCount: 5 });
  expect(await historyOf(mod, id)).toEqual([
    "hide_edit",
    "restore_edit",
    "hide_table",
    "restore_table",
    "approve_edit",
  ]);
});

test("a removed photo of a table or a player is no longer served", async ({
  world,
}) => {
  const mod = await moderating(world);
  const ana = await world.player();
  const { id } = await world.table();
  const file = new File([await aPhotoWithGps()], "photo.jpg");
  const [photo] = (await ana.api.locations.addPhoto({ id, file })).photos;
  const { photoUrl } = await ana.api.me.setPhoto({ file });
  const statuses = () =>
    Promise.all(
      [photo.url, photoUrl].map(
        async (path) => (await fetch(world.url + path)).status,
      ),
    );
  expect(await statuses()).toEqual([200, 200]);

  await mod.removePhoto({ id: photo.id });
  await mod.removePhoto({ id: (await mod.player({ id: ana.id })).photoId });

  expect(await statuses()).toEqual([404, 404]);
  expect(await ana.api.me.get()).toMatchObject({ photoUrl: null });
  expect(await inboxOf(ana)).toHaveLength(2);
  await expectRefusal(mod.removePhoto({ id: photo.id }), "NOT_FOUND");
});

test("no answer tells a moderator who reported or contributed", async ({
  world,
}) => {
  const mod = await moderating(world);
  const source = await world.player({ displayName: "Secret Source" });
  const ben = await world.player();
  const table = await world.table();
  const { id } = table;
  const pending = await world.table({
    status: "pending",
    createdBy: source.id,
  });
  await source.api.locations.addPhoto({
    id,
    file: new File([await aPhotoWithGps()], "photo.jpg"),
  });
  await mod.hideEdit({ id: (await suggest(source, id, { lit: true })).editId });
  await suggest(source, id, { covered: true });
  for (const target of [table, ben])
    await report(source, target, "Something else");

  const lists = await Promise.all(
    [
      "pendingTables",
      "pendingEdits",
      "hiddenEdits",
      "reportedTables",
      "reportedPlayers",
      "log",
    ].map((name) => mod[name]({})),
  );
  const reviews = [
    await mod.table({ id }),
    await mod.table({ id: pending.id }),
    await mod.player({ id: ben.id }),
  ];

  for (const { items } of lists) expect(items).not.toEqual([]);
  expect(JSON.stringify([lists, reviews])).not.toMatch(
    new RegExp(`${source.id}|Secret|@|homeLat`),
  );
});
