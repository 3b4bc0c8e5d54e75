import { expect } from "@playwright/test";

import { button, notSee, see, sheet, tap, test } from "../support/browser-test";
import { aModerator, report } from "../support/moderators";
import { aPhotoWithGps } from "../support/tables";

const path = "/moderation";

test("a moderator approves a table, and hides, restores and approves an edit", async ({
  world,
  open,
}) => {
  const ana = await world.player();
  await world.table({ name: "Yard", status: "pending", createdBy: ana.id });
  const { id } = await world.table({ surface: "Metal" });
  await ana.api.locations.edit({ id, surface: "Granite" });
  const page = await open(await aModerator(world), { path });

  await tap(page, "New tables, 1 waiting");
  await tap(page, /^Yard/);
  await tap(page, "Approve");
  await see(page, "All clear");
  await tap(page, "Back");
  await expect(button(page, "New tables, 0 waiting")).toBeVisible();

  await tap(page, "Suggested edits, 1 waiting");
  await see(page, "Metal");
  await see(page, "Granite");
  await tap(page, "Hide the edit to Böcklerpark");
  await see(page, "All clear");
  await tap(page, "Back");
  await tap(page, "Hidden edits");
  await tap(page, "Restore the edit to Böcklerpark");
  await see(page, "No hidden edits");
  await tap(page, "Back");
  await tap(page, "Suggested edits, 1 waiting");
  await tap(page, "Approve the edit to Böcklerpark");
  await tap(sheet(page), "Approve edit");
  await see(page, "All clear");
  expect(await ana.api.locations.get({ id })).toMatchObject({
    surface: "Granite",
  });

  await tap(page, "Back");
  await tap(page, "Action log");
  await see(page, "Table approved by Mod Meyer");
});

test("a reported table loses its photo, is hidden, and is restored", async ({
  world,
  open,
}) => {
  const ana = await world.player();
  const table = await world.table();
  await ana.api.locations.addPhoto({
    id: table.id,
    file: new File([await aPhotoWithGps()], "photo.jpg"),
  });
  await report(ana, table, "Offensive text or photo");
  const page = await open(await aModerator(world), { path });

  await tap(page, "Reported tables, 1 waiting");
  await tap(page, /^Böcklerpark/);
  await tap(page, "Photo 1 of 1");
  await tap(page, "Remove photo");
  await tap(sheet(page), "Remove");
  await see(page, /Photo removed by Mod Meyer/);
  await tap(page, "Resolve 1 report");
  await see(page, "Resolved reports");
  await tap(page, "Hide");
  await tap(sheet(page), "Hide table");
  await see(page, /Table hidden by Mod Meyer/);
  await tap(page, "Back");
  await see(page, "All clear");

  await tap(page, "Back");
  await tap(page, "Hidden tables");
  await page.getByLabel("Find a table by name").fill("bock");
  await tap(page, /^Böcklerpark/);
  await tap(page, "Restore table");
  await see(page, /^On the map$/);
});

test("a suspended player's open app signs out and says why", async ({
  world,
  open,
}) => {
  const rocco = await world.player({ displayName: "Rocco Stahl" });
  await report(await world.player(), rocco, "Did not show up");
  const theirs = await open(rocco, { path, failingCalls: true });
  await see(theirs, "This link leads nowhere");
  await notSee(theirs, "Moderation");
  await tap(theirs, "Go to Play");
  const page = await open(await aModerator(world), { path });

  await tap(page, "Reported players, 1 waiting");
  await tap(page, /^Rocco Stahl/);
  await tap(page, "Suspend");
  await page.getByRole("radio", { name: "Not showing up for games" }).click();
  await page.getByLabel("Details").fill("Three times this week.");
  await tap(page, "Suspend player");

  await see(
    theirs,
    "Your account is suspended: Not showing up for games. Three times this week.",
  );
  await tap(page, "Restore player");
  await tap(sheet(page), "Restore");
  await see(page, /Restored by Mod Meyer/);
});
