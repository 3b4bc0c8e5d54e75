import { expect } from "@playwright/test";

import { DAY, HOUR, MINUTE } from "@edgeball/rules/time";

import {
  button,
  notSee,
  see,
  sheet,
  tap,
  test,
  text,
} from "../support/browser-test";

test("acceptance check 7: a fourth open request is refused", async ({
  world,
  open,
}) => {
  const ana = await world.player();
  for (const days of [1, 2, 3]) await world.post(ana, world.window(days * DAY));
  const page = await open(ana, { failingCalls: true });
  await see(page, "3 of 3 requests open");

  await see(page, "Share your request");
  await tap(page, "New request");
  await see(page, "All 3 of your requests are still open.");
  await tap(page, "Post request");

  await expect(page.getByRole("alert")).toContainText(
    "limit of 3 open requests",
  );
  await notSee(page, "Retry");
  expect(await world.sql("select from match_requests")).toHaveLength(3);
});

async function fillRequest(world, open) {
  const { id } = await world.table();
  const page = await open(await world.player(), {
    path: `/request/new?locationId=${id}`,
    failingCalls: true,
  });
  await page.getByLabel("Note (optional)").fill("Typed in a tunnel");
  return page;
}

test("acceptance check 12: offline, the form is kept, a retry toast appears, and nothing is created", async ({
  world,
  open,
}) => {
  const page = await fillRequest(world, open);
  await page.context().setOffline(true);
  await see(page, "This needs a connection.");

  await tap(page, "Post request");

  await expect(button(page.getByRole("alert"), "Retry")).toBeVisible();
  await expect(page.getByLabel("Note (optional)")).toHaveValue(
    "Typed in a tunnel",
  );
  await page.context().setOffline(false);
  await notSee(page, "This needs a connection.");
  await page.waitForTimeout(1000);
  expect(await world.sql("select from match_requests")).toEqual([]);

  await tap(page, "Retry");
  await see(page, "1 of 3 requests open");
});

test("Retry after a lost answer posts once", async ({ world, open }) => {
  const page = await fillRequest(world, open);
  await page.route(
    "**/api/match-requests",
    (route) => route.fetch().then(() => route.abort()),
    { times: 1 },
  );

  await tap(page, "Post request");
  await tap(page, "Retry");

  await see(page, "Posted.");
  expect(await world.sql("select note from match_requests")).toEqual([
    { note: "Typed in a tunnel" },
  ]);
});

test("a save that is answered after the player has moved on closes no other screen", async ({
  world,
  open,
}) => {
  const page = await fillRequest(world, open);
  const held = [];
  await page.route("**/api/match-requests", (route) => held.push(route));
  await tap(page, "Post request");
  await tap(page, "Back");
  await tap(sheet(page), "Discard");
  await tap(page, "Chats");

  await held[0].continue();

  await see(page, "Posted.");
  await page.waitForTimeout(300);
  await expect(page).toHaveURL(/chats$/);
});

test("an error that is scrolled out of sight is brought into view", async ({
  world,
  open,
}) => {
  const page = await open(await world.player(), {
    path: "/request/new",
    viewport: { width: 320, height: 400 },
  });
  await page.getByLabel("Note (optional)").click();

  await tap(page, "Post request");

  await expect(text(page, "Choose a table.")).toBeInViewport();
});

test("leaving a form asks before typed text is lost", async ({
  world,
  open,
}) => {
  const page = await fillRequest(world, open);

  await tap(page, "Back");
  await tap(sheet(page), "Not now");
  await expect(sheet(page)).toHaveCount(0);
  await expect(page.getByLabel("Note (optional)")).toHaveValue(
    "Typed in a tunnel",
  );

  await tap(page, "Back");
  await tap(sheet(page), "Discard");
  await see(page, "Nobody within 5 km yet");
});

test("filters narrow the list, and an empty list offers to clear them and to alert", async ({
  world,
  open,
}) => {
  const [ana, ben] = await world.players(2);
  await world.post(
    await world.player({ displayName: "Strong Sam", rating: 1367 }),
  );
  const page = await open(ana);
  await see(page, "1367 · stronger");

  await tap(page, "Any rating");
  await page.getByRole("radio", { name: "Near mine" }).click();
  await see(page, "1050 – 1350");
  await tap(page, "Done");
  await page
    .getByRole("switch", { name: "Tell me when someone posts" })
    .click();
  await expect(page.getByRole("switch")).toBeChecked();
  await tap(page, "Clear filters to see 1 within 5 km");
  await see(page, "Strong Sam");

  await world.post(ben, { type: "casual" });
  await world.runJobs();
  await see(page, `${ben.displayName} wants a casual game`);
  await tap(page, "View");
  await see(page, "Your win chance");
});

test("a sheet stays docked when one of its controls is scrolled to", async ({
  world,
  open,
}) => {
  const page = await open(await world.player());
  await tap(page, "Filters");
  const filters = page.getByRole("dialog");
  const gapBelow = () =>
    filters.evaluate((box) =>
      Math.abs(innerHeight - box.getBoundingClientRect().bottom),
    );
  await expect.poll(gapBelow).toBeLessThan(2);

  await filters.getByText("Sort by").evaluate((row) => row.scrollIntoView());

  expect(await gapBelow()).toBeLessThan(2);
});

test("Join warns of a clash, and a player out of range can ask anyway", async ({
  world,
  open,
}) => {
  const [ana, ben, cem] = await world.players(3);
  await world.post(ana);
  await world.post(ben);
  const picky = await world.post(cem, { minRating: 1500 });
  const page = await open(ana);

  await tap(page, `Ask anyway, ${cem.displayName}`);
  await expect(page.getByRole("textbox", { name: "Message" })).toHaveValue(
    /could I join you at Böcklerpark\?/,
  );
  await see(page, "Say hello");
  expect(await cem.api.requests.get({ id: picky.id })).toMatchObject({
    status: "open",
  });

  await tap(page, "Back");
  await tap(page, `Join, ${ben.displayName}`);
  await see(page, "You have an open request then");
  await tap(page, "Join anyway");
  await see(page, "Game on");
});

test("My games edits, releases and cancels", async ({ world, open }) => {
  const [ana, ben] = await world.players(2);
  const { id } = await world.post(ana);
  const page = await open(ana);

  await tap(page, "Options for your request");
  await tap(sheet(page), "Edit");
  await page.getByRole("radio", { name: "Training" }).click();
  await tap(page, "Save changes");
  await see(page, "Your request is updated.");

  await ben.api.requests.join({ id });
  await tap(page, /^Options for the game/);
  await tap(sheet(page), "Release Player");
  await tap(sheet(page), "Release");
  await tap(page, "Options for your request");
  await tap(sheet(page), "Cancel request");
  await tap(
    page.getByRole("dialog", { name: "Cancel this request?" }),
    "Cancel request",
  );

  await expect(
    button(page, "Post again, Training · Böcklerpark"),
  ).toBeVisible();
});

test("a scrolled list holds still while requests come and go, and keeps few cards mounted", async ({
  world,
  open,
}) => {
  const [viewer, newcomer, ...posters] = await world.players(22);
  const requests = [];
  for (let index = 0; index < 60; index++) {
    requests.push(
      await world.post(posters[index % 20], {
        note: `Note ${index}.`,
        ...world.window(2 * HOUR + index * MINUTE),
      }),
    );
  }
  const page = await open(viewer);
  await see(page, "Note 0.");
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 500);
  await expect(text(page, "Note 4.")).toBeInViewport();
  await page.waitForTimeout(500);
  const before = await text(page, "Note 4.").boundingBox();

  await world.post(newcomer, { note: "Just posted", ...world.window(HOUR) });
  await newcomer.api.requests.join({ id: requests[3].id });

  await see(page, "No longer open");
  await see(page, "1 new request");
  expect(await text(page, "Note 4.").boundingBox()).toEqual(before);
  await tap(page, "1 new request");
  await expect(text(page, "Just posted")).toBeInViewport();

  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(text(page, "Note 59.")).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
  expect(await text(page, /^Note \d+/).count()).toBeLessThan(20);
});
