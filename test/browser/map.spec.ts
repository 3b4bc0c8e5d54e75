import { expect } from "@playwright/test";

import { button, notSee, see, tap, test } from "../support/browser-test";
import { KREUZBERG, MUNICH, northOf } from "../support/places";

const pin = (page, name) => button(page, new RegExp(`^${name}, .*door table$`));
const choose = (page, role, name) =>
  page.getByRole(role, { name, exact: true }).click();

async function expectInTheMiddle(page, marker) {
  const middleOf = async (locator) => {
    const { x, y, width, height } = await locator.boundingBox();
    return [x + width / 2, y + height / 2];
  };
  await expect(async () => {
    const [x, y] = await middleOf(marker);
    const [mapX, mapY] = await middleOf(
      page.getByRole("application", { name: "Map" }),
    );
    expect(Math.hypot(x - mapX, y - mapY)).toBeLessThan(3);
  }).toPass({ timeout: 10_000 });
}

test("acceptance check 5: without location permission the map centres on home, under the settings banner", async ({
  world,
  open,
}) => {
  await world.table({ name: "Marienplatz", ...northOf(MUNICH, 0) });
  const page = await open(await world.player({ home: MUNICH }), {
    path: "/map",
    permissions: [],
  });

  await see(page, "Location is off");
  await expectInTheMiddle(page, pin(page, "Marienplatz"));
  await tap(page, "Settings");
  await see(page, "Allow the location in this site's settings");
});

test("the map starts on the player, filters, finds a place, and opens a pin", async ({
  world,
  open,
}) => {
  const position = northOf(KREUZBERG, 8);
  const [ana, ben] = await world.players(2);
  const park = await world.table({ name: "Park", ...northOf(position, 0.7) });
  await world.table({ name: "Hall", kind: "indoor", ...northOf(position, -1) });
  await world.table({ name: "Marienplatz", ...northOf(MUNICH, 0) });
  await world.post(ben, { locationId: park.id });
  const page = await open(ana, { path: "/map", position });

  await expectInTheMiddle(
    page,
    page.getByRole("img", { name: "Your position" }),
  );
  await notSee(page, "Location is off");
  await expect(
    button(page, /^Nearest table: Park, .*0.5 km · 1 request$/),
  ).toBeVisible();
  await choose(page, "radio", "Indoor");
  await expect(pin(page, "Park")).toHaveCount(0);
  await expect(pin(page, "Hall")).toBeVisible();
  await choose(page, "radio", "Both");

  await page.getByLabel("Search a place").fill("munich");
  await button(page, /^Munich, Bavaria/).click();
  await expectInTheMiddle(page, pin(page, "Marienplatz"));

  await tap(page, "My position");
  await expectInTheMiddle(
    page,
    page.getByRole("img", { name: "Your position" }),
  );
  await pin(page, "Park").click();
  await see(page, "Outdoor · 0.5 km away");
  await expect(button(page, `Join, ${ben.displayName}`)).toBeVisible();
  await tap(page, "Play here");
  await tap(page, "Post request");
  await see(page, "Your request");
});

test("a cluster opens into its tables", async ({ world, open }) => {
  await world.table({ name: "North", ...northOf(KREUZBERG, 0.15) });
  await world.table({ name: "South", ...northOf(KREUZBERG, -0.15) });
  const page = await open(await world.player(), { path: "/map" });

  await tap(page, "2 places to play, zoom in");

  await expect(pin(page, "(North|South)")).toHaveCount(2);
});

test("tables on both sides of 180° are in view together", async ({
  world,
  open,
}) => {
  await world.table({ name: "West", lat: -16.8, lng: 179.99 });
  await world.table({ name: "East", lat: -16.8, lng: -179.99 });
  const page = await open(await world.player(), {
    path: "/map",
    position: { lat: -16.8, lng: 179.999 },
  });

  await expect(pin(page, "West")).toBeInViewport();
  await expect(pin(page, "East")).toBeInViewport();
});

test("offline after a restart, the pins, the list and a table still open, and no position was stored", async ({
  world,
  open,
}) => {
  const position = { lat: 52.4876, lng: 13.4198 };
  await world.table({ surface: "Concrete" });
  const page = await open(await world.player(), {
    path: "/map",
    position,
    failingCalls: true,
  });
  const stored = () => page.evaluate(() => JSON.stringify(sessionStorage));
  await expect(page.getByRole("img", { name: "Your position" })).toBeVisible();
  await expect.poll(stored).toContain("Böcklerpark");
  expect(await stored()).not.toMatch(/52\.48|13\.419/);

  await page.route(/\/(api|dev)\//, (route) => route.abort());
  await page.reload();

  await see(page, "Offline. Showing the tables you last saw.");
  await expect(pin(page, "Böcklerpark")).toBeVisible();
  await tap(page, "List");
  await tap(page, /^Böcklerpark, Outdoor/);
  await see(page, "Concrete");
});

test("without tiles the banner shows and the list opens", async ({
  world,
  open,
}) => {
  await world.table();
  const page = await open(await world.player(), { failingCalls: true });
  await page.route(/basemap/, (route) => route.abort());
  await page.goto("/map");

  await see(page, "The map is offline");
  await tap(page, "List");
  await see(page, "1 place to play");
});
