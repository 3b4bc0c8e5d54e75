import { expect } from "@playwright/test";

import { HOUR } from "@edgeball/rules/time";

import { button, notSee, see, sheet, tap, test } from "../support/browser-test";
import { alexAndMara, games, record } from "../support/results";
import { typeDigits } from "../support/score-typing";

const cell = (page, game, name) => page.getByLabel(`Game ${game}, ${name}`);

test("acceptance check 1: 11-9, 10-12, 11-13 is saved as awaiting confirmation, with the friend as the winner", async ({
  world,
  open,
}) => {
  const [alex, mara] = await alexAndMara(world);
  const page = await open(alex, { path: "/profile" });

  await tap(page, "Record match");
  await tap(page, /^Mara Vogt/);
  await see(page, "1200 · win +16, lose −16");
  await expect(cell(page, 1, "You")).toBeFocused();
  await expect(cell(page, 3, "You")).toHaveCount(0);
  await typeDigits(page, "119" + "1012" + "1113");
  await see(page, "Mara won 2–1.");
  await tap(page, "Send for confirmation");

  await see(page, "Awaiting confirmation");
  await see(page, "72 hours left");
  expect(
    await world.sql("select status, winner_id, games from matches"),
  ).toEqual([
    {
      status: "awaiting_confirmation",
      winner_id: mara.id,
      games: games("11-9 10-12 11-13"),
    },
  ]);
  await tap(page, "Back");
  await expect(
    button(page, "Lost against Mara Vogt, 1–2, not confirmed"),
  ).toBeVisible();
});

test("acceptance check 2: 11-10 shows an error beside its game, and blocks the save", async ({
  world,
  open,
}) => {
  const [alex, mara] = await alexAndMara(world);
  const page = await open(alex, { path: `/player/${mara.id}` });
  await tap(page, "Record match");
  await tap(page, "Send for confirmation");
  await see(page, "Enter both scores of this game.");

  await cell(page, 1, "You").fill("11");
  await cell(page, 1, "Mara").fill("10");

  await see(page, "A game needs a two-point lead.");
  await expect(button(page, "Send for confirmation")).toBeDisabled();
  await tap(page, "Back");
  await see(page, "Leave without saving?");
  expect(await world.sql("select from matches")).toEqual([]);
});

test("acceptance check 3: the opponent's confirmation gives 1216 and 1184, at once and in both histories", async ({
  world,
  open,
}) => {
  const [alex, mara] = await alexAndMara(world);
  const [winner, loser] = [
    await open(alex, { path: "/profile" }),
    await open(mara, { path: "/inbox" }),
  ];
  await see(winner, "1200 ELO");

  await record(alex, mara);
  await see(loser, "recorded your 0–2 loss (5–11, 7–11).");
  await tap(loser, "Confirm");

  await see(winner, "1216 ELO");
  await tap(loser, "Back");
  await see(loser, "1184 ELO");
  expect(
    await world.sql(
      "select profile_id, before, after from rating_history order by after",
    ),
  ).toEqual([
    { profile_id: mara.id, before: 1200, after: 1184 },
    { profile_id: alex.id, before: 1200, after: 1216 },
  ]);
  const chart = winner.getByRole("img", {
    name: "Rating chart: from 1200 to 1216 in 1 match",
  });
  await chart.click({ position: { x: 50, y: 50 } });
  await see(winner, "1200 at the start");
  await chart.click({ position: { x: 280, y: 50 } });
  await see(winner, "1216 +16 · Today");
});

test("acceptance check 4: after 72 hours the job confirms the match, and both ratings change", async ({
  world,
  open,
}) => {
  const [alex, mara] = await alexAndMara(world);
  const page = await open(alex, {
    path: `/match/${(await record(alex, mara)).id}`,
  });
  await see(page, "Awaiting confirmation");

  world.advance(72 * HOUR);
  await world.runJobs();

  await see(page, /^Confirmed$/);
  await see(page, "−16");
  await tap(page, "Back");
  await see(page, "1216 ELO");
  expect(await mara.api.me.get()).toMatchObject({ rating: 1184 });
});

test("a result is disputed in the chat, corrected, and void after a second dispute", async ({
  world,
  open,
}) => {
  const [alex, mara] = await alexAndMara(world);
  const { id } = await record(alex, mara);
  const chat = await mara.api.chats.open({ profileId: alex.id });
  const [recorder, opponent] = [
    await open(alex, { path: `/match/${id}` }),
    await open(mara, { path: `/chat/${chat.id}` }),
  ];

  await tap(opponent, "Dispute");
  await tap(sheet(opponent), "Dispute result");
  await see(recorder, "Mara disputed this result.");
  await tap(recorder, "Correct");
  await cell(recorder, 2, "You").click();
  await recorder.waitForTimeout(100);
  await typeDigits(recorder, "3129");
  await tap(recorder, "Send again");

  await expect(button(opponent, /5–11, 29–31$/)).toBeVisible();
  await tap(opponent, "Dispute");
  await see(opponent, "This is the second dispute");
  await tap(sheet(opponent), "Dispute result");
  await see(recorder, "since it was disputed twice");
});

test("a finished game leads to Record match, to the partner's same result, and on to a rematch", async ({
  world,
  open,
}) => {
  const [alex, mara] = await alexAndMara(world);
  await mara.api.requests.join(await world.post(alex));
  await world.sql(
    "update games set starts_at = now() - interval '2 hours', ends_at = now() - interval '1 hour'",
  );
  const page = await open(alex, { failingCalls: true });

  await tap(page, /^Record match, You played Mara/);
  await expect(cell(page, 1, "You")).toBeFocused();
  await typeDigits(page, "511" + "711");
  await record(mara, alex, { games: games("11-5 11-7") });
  await tap(page, "Send for confirmation");
  await see(page, /Mara recorded the same scores at/);
  await tap(page, "Same match: open it");
  await tap(page, "Confirm");
  await tap(page, "Rematch");
  await see(page, "Böcklerpark");
  await tap(page, "Send proposal");

  await see(page, "You proposed a game");
  expect(await world.sql("select status from matches")).toEqual([
    { status: "confirmed" },
  ]);
});

test("a stranger's answer opens the form, and Retry after a lost answer records another match once", async ({
  world,
  open,
}) => {
  const alex = await world.player();
  const mara = await world.player({ displayName: "Mara Vogt" });
  const { chatId } = await alex.api.requests.join(await world.post(mara));
  const page = await open(alex, {
    path: `/match/new?opponent=${mara.id}`,
    failingCalls: true,
  });
  await tap(page, "Message");
  const socket = await mara.socket();
  await socket.emitWithAck("message:send", { chatId, text: "Good game!" });
  await see(page, "Good game!");
  await tap(page, "Back");

  await cell(page, 1, "You").click();
  await typeDigits(page, "511" + "711");
  await record(mara, alex);
  await tap(page, "Send for confirmation");
  await see(page, /Mara recorded the same scores at/);
  await page.route(
    /\/matches$/,
    (route) => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
  await tap(page, "Another match: send mine");
  await tap(page, "Retry");

  await see(page, "72 hours left");
  expect(await world.sql("select from matches")).toHaveLength(2);
  await expect(button(page, "Rematch")).toBeVisible();
  await mara.api.blocks.add({ profileId: alex.id });
  await notSee(page, "Rematch");
});

test("a result typed offline is kept, sent once by Retry, and can be withdrawn", async ({
  world,
  open,
}) => {
  const [alex, mara] = await alexAndMara(world);
  const chat = await alex.api.chats.open({ profileId: mara.id });
  const page = await open(alex, {
    path: `/chat/${chat.id}`,
    failingCalls: true,
  });
  await tap(page, "More");
  await tap(sheet(page), "Record match");
  await expect(cell(page, 1, "You")).toBeFocused();

  await page.context().setOffline(true);
  await typeDigits(page, "112" + "110");
  await tap(page, "Send for confirmation");
  await expect(button(page, "Retry")).toBeVisible();
  await page.context().setOffline(false);
  await tap(page, "Retry");
  await tap(page, "Withdraw");
  await tap(sheet(page), "Withdraw result");

  await see(page, "since it was withdrawn");
  await notSee(page, "hours left");
  expect(await world.sql("select games from matches")).toEqual([
    { games: games("11-2 11-0") },
  ]);
});
