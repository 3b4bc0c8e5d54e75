import { openTab, see, sheet, tap } from "../support/browser-test";
import { POTSDAM } from "../support/places";
import { addRankedNeighbours, games, record } from "../support/results";
import { typeDigits } from "../support/score-typing";
import { capture, captureUnloaded, test } from "../support/screenshot-test";

test("rankings and profiles", async ({ demo, open }) => {
  const page = await open(await demo("Alex Kern"), { path: "/rankings" });
  await see(page, "ranked players");
  await capture(page, "rankings", { gallery: true });
  await openTab(page, "Friends");
  await capture(page, "rankings-friends");
  await tap(page, /Mara Vogt/);
  await capture(page, "player-career");
  await tap(page, "Message");
  await capture(page, "chat-result");
  await tap(page, /^Mara recorded a result/);
  await capture(page, "match", { gallery: true });

  await page.goto("/profile");
  await see(page, "Recent matches");
  await capture(page, "profile", { gallery: true });
  await page.getByRole("img", { name: /^Rating chart/ }).click();
  await page.mouse.wheel(0, 380);
  await capture(page, "profile-matches");
  await tap(page, "Record match");
  await capture(page, "record-opponent");
  await tap(page, /^Mara Vogt/);
  await page.getByLabel("Game 1, You").click();
  await typeDigits(page, "119" + "1012" + "1110");
  await capture(page, "record-error");
  await page.getByLabel("Game 3, Mara").fill("7");
  await capture(page, "record-match", { gallery: true });
});

test("a long name and five games, through every state", async ({
  world,
  open,
}) => {
  const alex = await world.player({ displayName: "Alex Kern" });
  const max = await world.player({
    displayName: "Maximiliane von Hohenberg-Roth",
  });
  await world.befriend(alex, max);
  const { chatId } = await max.api.requests.join(await world.post(alex));
  await world.sql(
    "update games set starts_at = now() - interval '2 hours', ends_at = now() - interval '1 hour'",
  );
  const page = await open(alex, { failingCalls: true });
  await see(page, "You played");
  await capture(page, "play-finished-game");
  await page.goto(`/chat/${chatId}`);
  await see(page, "Finished");
  await capture(page, "chat-finished-game");

  const theirs = await record(max, alex, {
    bestOf: 5,
    games: games("9-11 12-10 26-28 11-4 10-12"),
  });
  await page.reload();
  await tap(page, "Record match");
  await page.getByRole("radio", { name: "Best of 5" }).click();
  await page.getByLabel("Game 1, You").click();
  await typeDigits(page, "119" + "1012" + "2826" + "411" + "1210");
  await capture(page, "record-five");
  await tap(page, "Send for confirmation");
  await see(page, "the same scores at");
  await capture(page, "record-twin");
  await tap(sheet(page), /^Another match/);
  await see(page, "hours left");
  await capture(page, "match-sent");
  await max.api.matches.dispute({ id: page.url().split("/").at(-1) });
  await capture(page, "match-disputed");
  await tap(page, "Correct");
  await capture(page, "match-correct");
  await tap(page, "Back");
  await tap(page, "Withdraw");
  await tap(sheet(page), "Withdraw result");
  await capture(page, "match-void");
  await page.goto(`/match/${theirs.id}`);
  await tap(page, "Confirm");
  await capture(page, "match-confirmed");

  const stranger = await world.player({ displayName: "Tomek Lis" });
  await page.goto(`/match/new?opponent=${stranger.id}`);
  await see(page, "has answered you in a chat");
  await capture(page, "record-stranger");
});

test("rankings that are empty, long or not loaded", async ({ world, open }) => {
  const alex = await world.player({ displayName: "Alex Kern", home: POTSDAM });
  const page = await open(alex, { path: "/profile", failingCalls: true });
  await see(page, "No rated matches yet");
  await capture(page, "profile-new");
  await openTab(page, "Rankings");
  for (const tab of ["Friends", "Neighbourhood", "City"]) {
    await openTab(page, tab);
    await capture(page, `rankings-empty-${tab.toLowerCase()}`);
  }
  await addRankedNeighbours(world, alex, 12_345);
  await page.reload();
  await see(page, "ranked players");
  await capture(page, "rankings-far-down");
  // A kept list would show in place of each of these states.
  await page.addInitScript(() => {
    const cache = JSON.parse(sessionStorage.getItem("edgeball.cache"));
    cache.clientState.queries = cache.clientState.queries.filter(
      ({ queryHash }) => !queryHash.includes("rankings"),
    );
    sessionStorage.setItem("edgeball.cache", JSON.stringify(cache));
  });
  await captureUnloaded(page, "rankings", /\/api\/rankings/);
});
