import { expect } from "@playwright/test";

import { codeText } from "@edgeball/rules/invites";

import {
  button,
  notSee,
  openTab,
  see,
  sheet,
  tap,
  test,
} from "../support/browser-test";
import { say, signUp } from "../support/journeys";
import { leagueOf } from "../support/leagues";
import { beat } from "../support/results";

const named = (world, ...names) =>
  Promise.all(names.map((displayName) => world.player({ displayName })));

const standings = (page) => page.getByRole("button", { name: /^\d+\. / });

async function recordWinOver(page, name) {
  await tap(page, "Record league match");
  await tap(page, new RegExp(`^${name}`));
  for (const game of [1, 2]) {
    await page.getByLabel(`Game ${game}, You`).fill("11");
    await page.getByLabel(`Game ${game}, ${name}`).fill("7");
  }
  await tap(page, "Send for confirmation");
  await see(page, `Sent to ${name} to confirm.`);
}

test("acceptance check 11: two wins in a new league of three give 4 points and the top place", async ({
  world,
  open,
}) => {
  const [ana, ben, cem] = await named(world, "Ana Lima", "Ben Ott", "Cem Ay");
  await world.befriend(ana, ben);

  const anas = await open(ana);
  await openTab(anas, "Events");
  await tap(anas, "Create");
  await tap(anas, "New league");
  await anas.getByLabel("League name").fill("Tuesday Loopers");
  await anas.getByRole("checkbox", { name: /^Ben Ott/ }).click();
  await tap(anas, "Create league");
  await see(anas, "Waiting for players");

  const bens = await open(ben, { path: "/events" });
  await tap(bens, "Join Tuesday Loopers");
  await tap(bens, /^Tuesday Loopers, 2 members/);

  await tap(anas, "Invite");
  await anas.context().grantPermissions(["clipboard-read", "clipboard-write"]);
  await tap(anas, "Copy");
  await see(anas, "Code copied.");
  const code = await anas.evaluate(() => navigator.clipboard.readText());
  await tap(anas, "Back");

  const cems = await open(cem, { path: "/events" });
  await tap(cems, "Enter code");
  await cems.getByLabel("Invite code").fill(code.toLowerCase());
  await tap(cems, "Continue");
  await tap(cems, "Join league");
  await recordWinOver(cems, "Ana");
  await recordWinOver(cems, "Ben");

  const figures = "4 points, played 2, won 2, lost 0, games 4 to 0";
  await expect(standings(cems)).toHaveCount(3);
  await expect(standings(cems).first()).toHaveAccessibleName(
    `1. You, ${figures}, provisional`,
  );
  await expect(standings(cems).first()).toHaveText("1You2204:04*");
  await see(anas, "2 · Cem");

  for (const { api } of [ana, ben]) {
    const [{ id }] = (await api.matches.unconfirmed({})).items;
    await api.matches.confirm({ id });
  }
  await expect(standings(bens).first()).toHaveAccessibleName(
    `1. Cem Ay, ${figures}`,
  );
  await notSee(cems, /Provisional/);
});

test("a shared link opens the preview after sign-up, and joining opens the league and its chat", async ({
  world,
  open,
}) => {
  const [ana] = await named(world, "Ana Lima");
  const { inviteCode, chatId } = await leagueOf([ana]);
  const page = await open(null, { path: `/invite/${inviteCode}` });
  await see(page, "Send code");
  await notSee(page, "Tuesday Loopers");
  await signUp(page, world, {
    name: "Ben Ott",
    search: "kreuzb",
    home: /^Kreuzberg/,
  });

  await see(page, "1 of 50");
  await tap(page, "Join league");
  await tap(page, "Group chat");
  await say(page, "When do we start?");

  await see(await open(ana, { path: `/chat/${chatId}` }), "When do we start?");
});

test("an invitation is answered in the inbox, or after a look at the league", async ({
  world,
  open,
}) => {
  const [ana, ben] = await named(world, "Ana Lima", "Ben Ott");
  await world.befriend(ana, ben);
  const page = await open(ben, { path: "/inbox", failingCalls: true });

  await leagueOf([ana], { name: "Monday Club", inviteeIds: [ben.id] });
  await tap(page, "Decline");
  await expect(button(page, /invited you/)).toHaveCount(0);

  await leagueOf([ana], { inviteeIds: [ben.id] });
  await tap(page, /invited you to the league “Tuesday Loopers”/);
  await tap(page, "Join league");
  await expect(standings(page)).toHaveCount(2);
  expect((await ben.api.leagues.mine({})).items).toHaveLength(1);
});

test("the organiser edits, renews the code, removes a member and leaves", async ({
  world,
  open,
}) => {
  const players = await named(world, "Ana Lima", "Ben Ott", "Cem Ay");
  const [ana, ben, cem] = players;
  const { id, inviteCode } = await leagueOf(players);
  await beat(cem, ben, { leagueId: id });
  const page = await open(ana, { path: `/league/${id}`, failingCalls: true });

  await tap(page, "More");
  await tap(page, "Edit league");
  await page.getByLabel("League name").fill("Friday Choppers");
  await tap(page, "Save");
  await see(page, "Friday Choppers");

  await tap(page, "Invite");
  await see(page, codeText(inviteCode));
  await tap(page, "Renew the code");
  await tap(page, "Renew code");
  await see(page, "The old code no longer works.");
  await see(page, codeText((await cem.api.leagues.get({ id })).inviteCode));
  await tap(page, "Back");

  await tap(page, "3 members");
  await tap(page, "Remove Ben Ott");
  await tap(page, "Remove member");
  await see(page, "2 of 50");
  await tap(page, "Back");
  await see(page, "Has left");

  await tap(page, "More");
  await tap(page, "Leave league");
  await see(page, /Cem Ay becomes the organiser/);
  await tap(sheet(page), "Leave league");
  await see(page, "Start one");
  expect((await cem.api.leagues.get({ id })).ownerId).toBe(cem.id);

  const alone = await open(cem, { path: `/league/${id}` });
  await see(alone, /^Waiting for players/);
  await expect(standings(alone)).toHaveCount(2);
  await notSee(alone, "Record league match");
});
