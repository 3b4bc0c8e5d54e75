import { expect } from "@playwright/test";

import { button, openTab, see, tap, test } from "../support/browser-test";
import { answerFirstCallsOnly } from "../support/first-calls";
import { leagueOf } from "../support/leagues";
import { aModerator, report } from "../support/moderators";
import { beat } from "../support/results";
import { announce, underWay } from "../support/tournaments";

const skeletons = (page) =>
  page.getByRole("progressbar", { name: "Loading", exact: true });

test("no screen waits for a call that follows from another", async ({
  world,
  open,
}) => {
  const me = await aModerator(world);
  const mara = await world.player({ displayName: "Mara Vogt" });
  await world.befriend(me, mara);
  await report(me, mara, "Did not show up");
  const chat = await me.api.chats.open({ profileId: mara.id });
  const league = await leagueOf([me, mara]);
  const match = await beat(me, mara, { leagueId: league.id });
  const cup = await announce(world, me, {}, [mara]);
  const page = await open(me, { path: "/profile", failingCalls: true });
  await see(page, "Recent matches");
  await page.waitForFunction(() =>
    sessionStorage.getItem("edgeball.cache")?.includes("Mod Meyer"),
  );

  const goto = await answerFirstCallsOnly(page, skeletons(page));
  for (const [path, content] of [
    ["/events", "Canal Cup"],
    ["/rankings", "Nobody is ranked"],
    ["/profile", "Recent matches"],
    [`/player/${mara.id}`, "Head-to-head"],
    [`/match/${match.id}`, "This result is final"],
    [`/chat/${chat.id}`, /^Confirmed$/],
    [`/match/new?opponent=${mara.id}`, "Send for confirmation"],
    [`/league/${league.id}`, "Recent results"],
    [`/league/${league.id}/invite`, "Mara Vogt"],
    [`/invite/${league.inviteCode}`, "Open league"],
    [`/tournament/${cup.id}`, "Mara Vogt"],
    ["/moderation", "Reported players"],
    [`/moderation/player/${mara.id}`, "Did not show up"],
    [`/moderation/table/${cup.locationId}`, "On the map"],
  ]) {
    await test.step(path, async () => {
      await goto(path);
      await see(page, content);
      await expect(skeletons(page)).toHaveCount(0);
    });
  }
});

test("a round robin of 64 reads one round at a time, and keeps few rows mounted", async ({
  world,
  open,
}) => {
  const { id, seed, read } = await underWay(world, 64, {
    format: "round_robin",
  });
  expect((await read(seed(1))).fixtures).toHaveLength(32 + 62);
  const page = await open(seed(1), { path: `/tournament/${id}` });

  async function scrollTo(last, rows) {
    await page.mouse.move(200, 500);
    await expect(async () => {
      await page.mouse.wheel(0, 1500);
      await expect(button(page, last)).toBeInViewport({ timeout: 200 });
    }).toPass({ intervals: [100] });
    expect(await button(page, rows).count()).toBeLessThan(45);
  }

  await scrollTo(/^64\. /, /^\d+\. /);
  await openTab(page, "Entrants");
  await scrollTo(/^Seed64, /, /^Seed\d+, /);
  await openTab(page, "Rounds");
  await tap(page, "Next round");
  await see(page, "Round 2 of 63");
  await page.getByRole("radio", { name: "Your matches" }).click();
  await scrollTo(/^Round 63: /, /^Round \d+: /);
});
