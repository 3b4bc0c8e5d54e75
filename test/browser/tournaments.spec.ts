import { expect } from "@playwright/test";

import { HOUR } from "@edgeball/rules/time";

import {
  button,
  openTab,
  see,
  sheet,
  tap,
  test,
} from "../support/browser-test";
import { games } from "../support/results";
import { announce, underWay } from "../support/tournaments";

async function typeScore(page, winner, loser, losingPoints = [5, 7]) {
  for (const [index, points] of losingPoints.entries()) {
    const cell = (name) =>
      page.getByLabel(`Game ${index + 1}, ${name}`, { exact: true });
    await cell(winner).fill("11");
    await cell(loser).fill(String(points));
  }
}

async function inSheets(page, ...labels) {
  for (const label of labels) await tap(sheet(page), label);
}

const choose = (page, name) => page.getByRole("radio", { name }).click();

test("acceptance check 9: the fourth entry fills a tournament, and a fifth is refused", async ({
  world,
  open,
}) => {
  const [organiser, fourth, fifth, ...three] = await world.players(6);
  const { id } = await announce(world, organiser, { maxPlayers: 4 }, three);
  const path = `/tournament/${id}`;
  const page = await open(fourth, { path });
  const latecomer = await open(fifth, { path, failingCalls: true });
  await see(latecomer, "3 of 4 players");

  // The fifth player's tap is on its way while the fourth gets in.
  let heldCall;
  await latecomer.route(/\/join$/, (route) => void (heldCall = route));
  await tap(latecomer, "Join tournament");
  await tap(page, "Join tournament");
  await see(page, "Leave tournament");
  await see(page, /^Full$/);
  await see(latecomer, /^Full$/);
  const answer = latecomer.waitForResponse(/\/join$/);
  await heldCall.continue();

  expect(await (await answer).json()).toMatchObject({ code: "FULL" });
  await see(latecomer, "This tournament is full.");
  await expect(button(latecomer, "Join tournament")).toBeDisabled();
  expect(await fifth.api.tournaments.get({ id })).toMatchObject({
    status: "full",
    entrantCount: 4,
    myEntry: null,
  });
});

test("an organiser creates, recruits, postpones, removes and cancels", async ({
  world,
  open,
}) => {
  const organiser = await world.player();
  const neighbour = await world.player({ displayName: "Mara Vogt" });
  await world.table();
  const page = await open(organiser, { path: "/tournament/new" });

  await page.getByLabel("Name", { exact: true }).fill("  Office   Cup ");
  await tap(page, /^Choose a table/);
  await tap(page, /^Böcklerpark/);
  for (const name of ["Private", "Round robin", "Best of 5", "Near mine"])
    await choose(page, name);
  await tap(page, "Decrease maximum players");
  await page.getByRole("switch", { name: /They can then see it/ }).click();
  await tap(page, "Create tournament");
  await see(page, "Private · Round robin · 0 of 7 players");
  await see(page, "Edgeball is recruiting");

  await world.runJobs();
  const id = page.url().split("/").at(-1);
  const created = await neighbour.api.tournaments.join({ id });
  expect(created).toMatchObject({
    name: "Office Cup",
    visibility: "private",
    bestOf: 5,
    minRating: 1050,
    maxRating: 1350,
  });
  await tap(page, "Invite");
  await see(page, "Copy");
  await tap(page, "Back");

  await tap(page, "More");
  await inSheets(page, "Postpone");
  await tap(page, /^Start time/);
  await page
    .getByLabel("Time", { exact: true })
    .and(page.locator("input"))
    .fill("16:30");
  await inSheets(page, "Done");
  await see(page, "15:30");
  await tap(page, "Save new time");
  await see(page, /\w 16:30/);

  await tap(page, "Remove Mara Vogt");
  await inSheets(page, "Remove entrant");
  await see(page, "No entrants");
  await tap(page, "More");
  await inSheets(page, "Cancel tournament");
  await see(page, "Cancel this tournament?");
  await inSheets(page, "Cancel tournament");
  await see(page, /^Cancelled$/);
});

test("the draw comes to the front for everyone when the organiser starts", async ({
  world,
  open,
}) => {
  const [organiser, ...four] = await world.players(5);
  world.advance(-2 * HOUR);
  const { id } = await announce(world, organiser, {}, four);
  world.advance(2 * HOUR);
  const desk = await open(organiser, { path: `/tournament/${id}` });
  const entrant = await open(four[0], { path: `/tournament/${id}` });
  await openTab(entrant, "Details");

  await tap(desk, "Start");
  await inSheets(desk, "Make the draw");

  await see(entrant, "Semi-finals");
  await see(entrant, "Enter result against Player");
});

test("a 13-player knockout with a no-show, a corrected score and a dispute runs to its winner", async ({
  world,
  open,
}) => {
  test.slow();
  const { id, organiser, seed, enter } = await underWay(world, 13);
  const path = `/tournament/${id}`;
  const desk = await open(organiser, { path });
  const onlooker = await open(await world.player(), { path });

  await tap(desk, /Seed4 v Seed13/);
  await inSheets(desk, "Someone is absent", "Seed13", "Award walkover");
  await expect(button(onlooker, /Walkover. Seed4 won/)).toBeVisible();

  await enter(9, 8);
  await tap(desk, /Seed8 v Seed9, 0–2/);
  await inSheets(desk, "Correct result");
  await typeScore(desk, "Seed8", "Seed9");
  await tap(desk, "Save result");
  await expect(button(desk, /^Quarter-final: Seed1 v Seed8/)).toBeVisible();

  await enter(12, 5, { by: seed(12) });
  const five = await open(seed(5), { path });
  await tap(five, "Confirm result against Seed12");
  await tap(five, "Dispute");
  await inSheets(five, "Dispute result");
  await tap(desk, /Seed5 v Seed12, 0–2. Disputed/);
  await inSheets(desk, "Correct result");
  await typeScore(desk, "Seed5", "Seed12");
  await tap(desk, "Save result");
  await tap(five, "Go to the tournament");

  await tap(five, "Enter result against Seed4");
  await typeScore(five, "You", "Seed4");
  await tap(five, "Send for confirmation");
  await see(five, "Waiting for Seed4 to confirm the result.");
  await tap(desk, "Review 1 result");
  await inSheets(desk, "Accept result");
  await expect(button(five, /^Semi-final: To be decided v You/)).toBeVisible();
  await see(five, "Waiting for your next opponent.");

  for (const [winner, loser] of [
    [6, 11],
    [7, 10],
    [1, 8],
    [3, 6],
    [2, 7],
    [5, 1],
    [2, 3],
  ])
    await enter(winner, loser);
  await expect(button(desk, /^Final: Seed5 v Seed2/)).toBeVisible();
  await tap(desk, "Enter a result");
  await typeScore(desk, "Seed5", "Seed2");
  await tap(desk, "Save result");

  await see(five, "You won");
  await see(onlooker, "Seed5 won");
  await expect(button(onlooker, /^Final: /)).toBeInViewport({ ratio: 1 });
  await tap(desk, "More");
  await inSheets(desk, "Group chat");
  await see(desk, "Seed4 won by walkover");
  await see(desk, "You corrected a result: Seed8 won");
});

test("a round robin of five with a three-way tie runs to its winner", async ({
  world,
  open,
}) => {
  const names = ["Ben", "Cleo", "Ana", "Dan", "Eva"];
  const [ben, cleo, ana, dan, eva] = [1, 2, 3, 4, 5];
  const { id, organiser, enter } = await underWay(world, 5, {
    format: "round_robin",
    names,
  });
  for (const winner of [ana, ben, cleo])
    for (const loser of [dan, eva]) await enter(winner, loser);
  await enter(dan, eva);
  await enter(ben, cleo, { games: games("11-5 5-11 11-5") });
  await enter(cleo, ana, { games: games("11-5 5-11 11-5") });
  const path = `/tournament/${id}`;
  const desk = await open(organiser, { path });
  const onlooker = await open(await world.player(), { path });
  await expect(button(onlooker, /^1\. Cleo, 7 points/)).toBeVisible();

  await openTab(desk, "Rounds");
  await tap(desk, "Next round");
  await see(desk, "Round 5 of 5");
  await tap(desk, "Previous round");
  await tap(desk, /^Round 4: Ben v Ana/);
  await inSheets(desk, "Enter result");
  await typeScore(desk, "Ana", "Ben");
  await tap(desk, "Save result");

  await see(onlooker, "Ana won");
  for (const line of [
    /^1\. Ana, 7 points/,
    /^2\. Cleo, 7 points/,
    /^3\. Ben, 7 points/,
  ])
    await expect(button(onlooker, line)).toBeVisible();
});

test("a start that is moved close takes its deadline along, but not into the past", async ({
  world,
  open,
}) => {
  const page = await open(await world.player(), { path: "/settings" });
  await see(page, "Edit profile");
  await page.clock.setSystemTime("2027-03-10T12:00:00+01:00");
  await page.goto("/tournament/new");

  for (const [box, input, value] of [
    [/^Start day/, "Day", "2027-03-10"],
    [/^Start time/, "Time", "12:30"],
  ]) {
    await tap(page, box);
    await page.getByLabel(input, { exact: true }).fill(value);
    await tap(page, "Done");
  }

  await expect(button(page, "Entry deadline time, 12:30")).toBeVisible();
  await expect(button(page, "Entry deadline day, Today")).toBeVisible();
});
