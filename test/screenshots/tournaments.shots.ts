import { PLAYER_NAMES } from "@edgeball/dev-server/demo/players";

import { openTab, see, sheet, tap } from "../support/browser-test";
import { games } from "../support/results";
import { capture, captureUnloaded, test } from "../support/screenshot-test";
import { announce, underWay } from "../support/tournaments";

async function pathTo(world, name) {
  const [{ id }] = await world.sql(
    "select id from tournaments where name = $1",
    name,
  );
  return `/tournament/${id}`;
}

test("the demo's tournaments", async ({ world, demo, open }) => {
  const page = await open(await demo("Alex Kern"), {
    path: await pathTo(world, "Kreuzberg Open"),
    failingCalls: true,
  });
  async function visit(name, shot) {
    await page.goto(await pathTo(world, name));
    await see(page, name);
    await capture(page, `tournament-${shot}`);
  }

  await see(page, "Semi-finals");
  await capture(page, "tournament-bracket", { gallery: true });
  await tap(page, /^Enter result against/);
  await capture(page, "tournament-score");
  await visit("Gleisdreieck Trophy", "finished");
  await visit("Hasenheide Five", "table");
  await openTab(page, "Rounds");
  await capture(page, "tournament-rounds");
  await visit("Boxi Four", "full");
  await captureUnloaded(page, "tournament", /api\/tournaments/);

  const desk = await open(await demo("Tomek Lis"), {
    path: await pathTo(world, "Canal Cup"),
  });
  await see(desk, "Invite");
  await capture(desk, "tournament-open");
  await tap(desk, "Invite");
  await see(desk, "Copy");
  await capture(desk, "tournament-invite");
  await tap(desk, "Back");
  await openTab(desk, "Details");
  await capture(desk, "tournament-details");
  await tap(desk, "More");
  await tap(sheet(desk), "Postpone");
  await see(desk, "Save new time");
  await capture(desk, "tournament-postpone");
});

test("a new tournament", async ({ world, open }) => {
  const page = await open(await world.player(), { path: "/tournament/new" });
  await page.getByRole("radio", { name: "Private" }).click();
  await page.getByRole("switch").click();
  await capture(page, "tournament-new-end");
  await tap(page, "Create tournament");
  await page.getByRole("textbox").scrollIntoViewIfNeeded();
  await capture(page, "tournament-new");
});

test("a round robin with long names, whose leader is removed", async ({
  world,
  open,
}) => {
  const { id, organiser, seed, enter } = await underWay(world, 4, {
    name: "Betriebssportgemeinschaft Tempelhof Open",
    format: "round_robin",
    bestOf: 5,
    names: [
      "Lena Roth",
      "Maximiliane von Hohenberg-Roth",
      "Alex Kern",
      "Lena Ott",
    ],
  });
  const five = { games: games("9-11 12-10 26-28 11-4 12-10") };
  await enter(1, 3, five);
  await enter(1, 2, five);
  await organiser.api.tournaments.remove({ id, profileId: seed(1).id });
  await enter(2, 3, { ...five, by: seed(2) });

  const page = await open(seed(3), { path: `/tournament/${id}` });
  await see(page, "Removed");
  await capture(page, "tournament-removed");
  await openTab(page, "Entrants");
  await capture(page, "tournament-entrants");
  await openTab(page, "Rounds");
  await page.getByRole("radio", { name: "Your matches" }).click();
  await capture(page, "tournament-own-matches");
  await tap(page, /^Round 1: Maximiliane/);
  await capture(page, "tournament-own-fixture");
});

test("an organiser with no entrants, and then no table", async ({
  world,
  open,
}) => {
  const organiser = await world.player();
  const { id } = await announce(world, organiser, {
    visibility: "private",
    minRating: 1100,
    maxRating: 1400,
  });
  const page = await open(organiser, { path: `/tournament/${id}` });
  await see(page, "No entrants");
  await capture(page, "tournament-empty");
  await world.sql("update tournaments set entry_deadline = now()");
  await world.sql("update locations set status = 'hidden'");
  await page.reload();
  await see(page, "Reopen entries");
  await capture(page, "tournament-stuck");
});

test("a bracket of 64", async ({ world, open }) => {
  const { id, organiser, seed, enter, walkover } = await underWay(world, 64, {
    name: "Berlin Park Championship",
    names: PLAYER_NAMES,
    organiserSeed: 9,
  });
  await enter(9, 56, { by: seed(56) }).then(organiser.api.matches.confirm);
  await enter(24, 41, { games: games("11-8 9-11 13-11") });
  await walkover(8, 57);
  await enter(25, 40, { by: seed(25) });
  await enter(48, 17, { by: seed(48) }).then(seed(17).api.matches.dispute);

  const page = await open(organiser, { path: `/tournament/${id}` });
  await see(page, "Round of 64");
  await capture(page, "tournament-64", { gallery: true });
  await page.getByRole("radio", { name: "Last 32" }).click();
  await capture(page, "tournament-32");
  await tap(page, "Review 2 results");
  await capture(page, "tournament-fixture");
});
