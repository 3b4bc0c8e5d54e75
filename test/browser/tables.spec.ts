import { expect } from "@playwright/test";

import { button, notSee, see, sheet, tap, test } from "../support/browser-test";
import { choosePhoto } from "../support/journeys";
import { MUNICH, northOf } from "../support/places";
import { anAddress, aPhotoWithGps } from "../support/tables";

async function searchAddress(page, words, result) {
  await page.getByLabel("Address, street or park").fill(words);
  await button(page, result).first().click();
}

/** Taps the map this far below the pin. */
async function movePin(page, points) {
  const map = page.getByRole("application", { name: "Map" }).last();
  const { width, height } = await map.boundingBox();
  await map.click({ position: { x: width / 2, y: height / 2 + points } });
}

test("acceptance check 6: an added table is approved by three other players, and visible to everyone", async ({
  world,
  open,
}) => {
  const [ana, eve, ...confirmers] = await world.players(5);
  const position = await anAddress(world, ana);
  const page = await open(ana, { path: "/map" });

  await tap(page, "Add a table");
  await searchAddress(page, "wiener str 10", /^Wiener Straße 10,/);
  await see(page, "The pin is at Wiener Straße 10");
  await movePin(page, 180);
  await see(page, /The pin is 13\d\sm from .* must be within 100\sm/);
  await expect(button(page, "The table is here")).toBeDisabled();
  await movePin(page, -105);
  await see(page, /The pin is 5\d\sm from/);
  await tap(page, "The table is here");
  await page.getByLabel("Name", { exact: true }).fill("Spreewaldplatz");
  await tap(page, "Increase number of tables");
  await tap(page, "Add table");
  await see(page, "0 of 3 confirmations");

  const onlooker = await open(eve, { path: "/map", position });
  await tap(onlooker, "List");
  await see(onlooker, "No tables in this area");

  for (const player of confirmers) {
    const theirs = await open(player, { path: "/map", position });
    await theirs.getByRole("checkbox", { name: "Unconfirmed" }).click();
    await tap(theirs, "Spreewaldplatz, unconfirmed outdoor table");
    await tap(theirs, "Confirm");
    await tap(theirs, "Yes, it's there");
    await see(theirs, /^Thanks/);
  }

  expect(
    await world.sql("select status, kind, table_count from locations"),
  ).toEqual([{ status: "approved", kind: "outdoor", table_count: 2 }]);
  await notSee(page, "confirmations");
  await onlooker.reload();
  await expect(button(onlooker, "Spreewaldplatz, outdoor table")).toBeVisible();
});

test("in a town with no tables, a player adds one from the request form and posts there", async ({
  world,
  open,
}) => {
  const [ana, ben] = await world.players(2, { home: MUNICH });
  const page = await open(ana, { path: "/request/new" });
  await page.getByLabel("Note (optional)").fill("Anyone?");

  await tap(page, /^Choose a table/);
  await tap(page, "Add your table");
  await searchAddress(page, "Dienerstraße 12", /^Pin it in Munich/);
  await see(page, "address unchecked");
  await tap(page, "The table is here");
  await tap(page, "Add table");
  await see(page, "Give the table a name");
  await page.getByLabel("Name", { exact: true }).fill("Marienhof");
  await tap(page, "Add table");
  await expect(button(page, /^Marienhof, Unconfirmed/)).toBeVisible();
  await tap(page, "Post request");
  await see(page, "Posted.");

  const theirs = await open(ben);
  await tap(theirs, /Marienhof.*Anyone\?/);
  await tap(theirs, /^Marienhof, Unconfirmed/);
  await see(theirs, "Address unchecked");

  await theirs.goto("/map");
  await tap(theirs, /^Nearest table to home: Marienhof, Unconfirmed/);
  await expect(button(theirs, "Confirm")).toBeVisible();
});

test("a table beside the pin is offered first, and a photo that fails is retried without a second table", async ({
  world,
  open,
}) => {
  await world.table({ name: "Marienhof", ...northOf(MUNICH, 0.03) });
  const page = await open(await world.player({ home: MUNICH }), {
    path: "/table/new",
    failingCalls: true,
  });
  await searchAddress(page, "munich", /^Munich, Bavaria/);
  await expect(page.getByRole("img", { name: /^Marienhof/ })).toBeVisible();
  await tap(page, "The table is here");
  await expect(sheet(page)).toContainText(/Marienhof\d\d\sm from your pin/);
  await tap(page, "No, mine is another table");
  await page.getByLabel("Name", { exact: true }).fill("Rathaus");
  await choosePhoto(page, "Add a photo", await aPhotoWithGps());
  await expect(button(page, "Photo 1 of 1")).toBeVisible();

  await page.route(/photos$/, (route) => route.abort(), { times: 1 });
  await tap(page, "Add table");
  await tap(page, "Retry");

  await see(page, "0 of 3 confirmations");
  expect(await world.sql("select from locations")).toHaveLength(2);
  await tap(page, "Photo 1 of 1");
  await tap(page, "Remove photo");
  await tap(page, "Remove");
  await expect.poll(() => world.sql("select from photos")).toEqual([]);
});

test("an edit shows as a suggestion that others confirm", async ({
  world,
  open,
}) => {
  const [ana, ben] = await world.players(2);
  const path = `/table/${(await world.table()).id}`;
  const page = await open(ana, { path });

  await tap(page, "Edit");
  await page.getByLabel("Surface (optional)").fill("Metal");
  await tap(page, /Move the pin$/);
  await searchAddress(page, "kreuzberg", /^Kreuzberg, Berlin/);
  await movePin(page, 100);
  await expect(button(page, "The table is here")).toBeDisabled();
  await tap(page, "The table is here");
  await tap(page, "Save changes");
  await see(page, "Your edit is waiting");

  const theirs = await open(ben, { path });
  await see(theirs, "Not known → Metal");
  await see(theirs, /Moved by 2\d\d\sm/);
  await tap(theirs, "Confirm edit");
  await tap(theirs, "Yes, it's right");
  await see(theirs, "1 of 3 confirmations");
});
