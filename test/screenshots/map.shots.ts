import { stableId } from "@edgeball/dev-server/demo/acting";

import { button, see, tap } from "../support/browser-test";
import { MUNICH } from "../support/places";
import { capture, captureUnloaded, test } from "../support/screenshot-test";

const position = { lat: 52.4985, lng: 13.4265 };
const pathOf = (name) => `/table/${stableId(name)}`;

test("map", async ({ demo, open }) => {
  const page = await open(await demo("Alex Kern"), {
    path: "/map",
    position,
    failingCalls: true,
  });
  await see(page, "Nearest table");
  await capture(page, "map", { gallery: true });
  await page.getByRole("checkbox", { name: "Unconfirmed" }).click();
  await tap(page, "My position");
  await capture(page, "map-unconfirmed");
  await tap(page, "List");
  await capture(page, "map-list");
  await page.getByLabel("Search a place").fill("gorl");
  await capture(page, "map-search");
  await tap(page, /^Görlitzer Straße/);
  await tap(page, "Map");
  await capture(page, "map-searched");
  await captureUnloaded(page, "map", /\/api\/locations/);
});

test("map without a position or tables", async ({ world, open }) => {
  const page = await open(await world.player({ home: MUNICH }), {
    path: "/map",
    permissions: [],
  });
  await see(page, "No tables near you yet");
  await capture(page, "map-denied");
  await tap(page, "List");
  await capture(page, "map-list-empty");
});

test("table", async ({ demo, open }) => {
  const page = await open(await demo("Alex Kern"), {
    path: pathOf("Görlitzer Park"),
    position,
    failingCalls: true,
  });
  await see(page, "Open requests here");
  await capture(page, "table", { gallery: true });
  await tap(page, "Photo 1 of 2");
  await capture(page, "table-photo");
  await page.goto(pathOf("Wassertorplatz"));
  await see(page, "2 of 3 confirmations");
  await capture(page, "table-pending");
  await page.goto(pathOf("Mariannenplatz"));
  await page.getByText("Open requests here").scrollIntoViewIfNeeded();
  await capture(page, "table-suggested-edit");
  await tap(page, "Edit");
  await capture(page, "table-edit");
  await tap(page, "Back");
  await captureUnloaded(page, "table", /\/api\/locations/);
});

test("adding a table", async ({ demo, open }) => {
  const page = await open(await demo("Alex Kern"), {
    path: "/table/new",
    position,
  });
  const search = page.getByLabel("Address, street or park");
  await search.waitFor();
  await capture(page, "table-add-address");
  await search.fill("wiener str 10");
  await button(page, /^Wiener Straße 10,/)
    .first()
    .click();
  await page.getByRole("application").click({ position: { x: 240, y: 260 } });
  await capture(page, "table-add-pin");
  await tap(page, "Back");
  await search.fill("böcklerpark");
  await button(page, /^Böcklerpark, Park/)
    .first()
    .click();
  await page.getByRole("img", { name: /^Böcklerpark/ }).waitFor();
  await tap(page, "The table is here");
  await capture(page, "table-add-duplicate");
  await tap(page, "No, mine is another table");
  await capture(page, "table-add-details");
});
