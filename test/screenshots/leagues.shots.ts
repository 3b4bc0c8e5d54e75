import { expect } from "@playwright/test";

import { see, tap, text } from "../support/browser-test";
import { leagueOf } from "../support/leagues";
import { capture, captureUnloaded, test } from "../support/screenshot-test";
import { announce } from "../support/tournaments";

test("events and a league in mid-season", async ({ demo, open }) => {
  const page = await open(await demo("Alex Kern"), {
    path: "/events",
    failingCalls: true,
  });
  await see(page, "My leagues");
  await capture(page, "events", { gallery: true });
  await text(page, "Canal Cup").last().scrollIntoViewIfNeeded();
  await capture(page, "events-tournaments");
  await tap(page, /^Lunch Break League/);
  await capture(page, "invitation");
  await tap(page, "Back");

  await tap(page, /^Tuesday Loopers/);
  await capture(page, "league", { gallery: true });
  await text(page, /beat/).last().scrollIntoViewIfNeeded();
  await capture(page, "league-results-recent");
  for (const [link, name] of [
    ["All results", "league-results"],
    ["All pairs", "league-pairs"],
    ["7 members", "league-members"],
    ["Invite", "invite"],
    ["Record league match", "league-record"],
  ]) {
    await tap(page, link);
    await capture(page, name);
    await tap(page, "Back");
  }
  await tap(page, "More");
  await tap(page, "Edit league");
  await see(page, "League name");
  await capture(page, "league-edit");

  await page.goto("/league/new");
  await page.getByRole("checkbox").first().click();
  await tap(page, "Create league");
  await capture(page, "league-new");
  await page.getByLabel("League name").fill("Sunday Spinners");
  await tap(page, "Create league");
  await see(page, "Waiting for players");
  await capture(page, "league-waiting");
});

test("no events, and a wrong code", async ({ world, open }) => {
  const page = await open(await world.player(), {
    path: "/events",
    failingCalls: true,
  });
  await see(page, "My leagues");
  await capture(page, "events-empty");
  await tap(page, "Enter code");
  await page.getByLabel("Invite code").fill("k7mx-4tpa");
  await tap(page, "Continue");
  await see(page, /No league or tournament/);
  await capture(page, "invite-code");
  await tap(page, "Back");
  await captureUnloaded(page, "events", /api\/leagues/);
});

test("a private tournament's invitation and code", async ({ world, open }) => {
  const olga = await world.player({ displayName: "Olga Brandt" });
  const guest = await world.player();
  await world.befriend(olga, guest);
  async function invite(fields) {
    const { id } = await announce(world, olga, {
      visibility: "private",
      ...fields,
    });
    const profileIds = [guest.id];
    return olga.api.invites.send({ kind: "tournament", id, profileIds });
  }
  await invite({ name: "Masters Night", minRating: 1600 });
  const { code } = await invite({ maxPlayers: 16 });

  const page = await open(guest, { path: "/events" });
  await see(page, "Masters Night");
  await capture(page, "events-invited");
  await page.goto(`/invite/${code}`);
  await see(page, "0 of 16");
  await capture(page, "invite-tournament");
});

test("a full league after 5,000 matches", async ({ world, open }) => {
  const members = [
    await world.player({ displayName: "Maximiliane von Hohenberg-Roth" }),
    ...(await world.players(49)),
  ];
  const { id, inviteCode } = await leagueOf(members, {
    name: "Betriebssportgemeinschaft Tempelhof 1962",
  });
  await world.sql(
    `insert into matches (player_a_id, player_b_id, winner_id, recorded_by, confirmer_id, best_of, games, context, context_id,
       status, played_at, submitted_at, rating_delta_a, rating_delta_b)
     select a, b, a, a, b, 3, '[{"a":11,"b":7},{"a":11,"b":5}]', 'league', $1, 'confirmed', now(), now(), 8, -8
     from (select ($2::uuid[])[1 + n % 47] as a, ($2::uuid[])[1 + (n % 47 + 1 + n % 49) % 50] as b from generate_series(0, 4999) n) pairs`,
    id,
    members.map((member) => member.id),
  );

  const latecomer = await open(await world.player(), {
    path: `/invite/${inviteCode}`,
  });
  await see(latecomer, /is full/);
  await capture(latecomer, "invite-full");

  const page = await open(members[3], {
    path: `/league/${id}`,
    failingCalls: true,
  });
  await see(page, "Standings");
  await capture(page, "league-large");
  const size = page.viewportSize();
  await page.setViewportSize({ width: 320, height: 568 });
  await expect(page.getByText(/^Pts$/)).toBeInViewport({ ratio: 1 });
  await page.setViewportSize(size);
  await captureUnloaded(page, "league", /api\/leagues\//);
});
