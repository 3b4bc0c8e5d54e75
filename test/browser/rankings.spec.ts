import { expect } from "@playwright/test";

import { button, openTab, see, tap, test } from "../support/browser-test";
import { addRankedNeighbours, alexAndMara, beat } from "../support/results";

const pinned = (page) =>
  page.getByRole("group", { name: "Your position" }).getByRole("button");

test("acceptance check 10: a player is listed in City after the third confirmed match, and not before", async ({
  world,
  open,
}) => {
  const [alex, mara] = await alexAndMara(world);
  await beat(alex, mara);
  await beat(alex, mara);
  const page = await open(alex);

  await openTab(page, "Rankings");
  await openTab(page, "City");
  await see(page, "Nobody is ranked in Berlin yet");
  await expect(pinned(page)).toHaveAccessibleName(
    /^Not ranked, You, .*, 1 more match to be ranked$/,
  );

  await beat(alex, mara);

  await expect(button(page, /^Position 1, You, .*, 3 matches$/)).toHaveCount(2);
  await tap(page, /^Position 2, Mara Vogt/);
  await see(page, "Head-to-head");
  await see(page, "3 – 0");
});

test("a long ranking loads as it scrolls, reopens with one call, pins the true position, and is there offline after a restart", async ({
  world,
  open,
}) => {
  const alex = await world.player();
  await addRankedNeighbours(world, alex, 1500);
  const page = await open(alex, { path: "/rankings", failingCalls: true });
  await expect(pinned(page)).toHaveAccessibleName(/^Position 1501, You/);

  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(button(page, /^Position 1\d\d,/).first()).toBeVisible({
      timeout: 200,
    });
  }).toPass({ intervals: [100] });
  expect(await button(page, /^Position/).count()).toBeLessThan(50);

  await openTab(page, "Friends");
  const calls = [];
  page.on("request", (request) => calls.push(request.url()));
  await world.sql("update profiles set city = 'Spree'");
  await openTab(page, "City");
  await see(page, "Spree");
  expect(calls.filter((url) => url.includes("rankings/city"))).toHaveLength(1);

  await page.waitForFunction(() =>
    sessionStorage.getItem("edgeball.cache")?.includes('"position":1501'),
  );
  await page.route(/\/api\//, (route) => route.abort());
  await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
  await page.reload();

  await see(page, "Offline.");
  await expect(button(page, /^Position 1,/)).toBeVisible();
  await expect(pinned(page)).toHaveAccessibleName(/^Position 1501, You/);
});
