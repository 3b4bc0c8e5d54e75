import { expect } from "@playwright/test";

import {
  button,
  notSee,
  see,
  sheet,
  tap,
  test,
  text,
} from "../support/browser-test";
import { say } from "../support/journeys";

test("post, live appearance, Join, chat, new time, Can't go, and the request reopens for a third player", async ({
  world,
  open,
}) => {
  const players = await Promise.all(
    ["Mara Vogt", "Alex Kern", "Tomek Lis"].map((displayName) =>
      world.player({ displayName }),
    ),
  );
  const mara = await open(players[0], {
    path: `/request/new?locationId=${(await world.table()).id}`,
  });
  const [alex, tomek] = [await open(players[1]), await open(players[2])];
  await see(tomek, "Nobody within 5 km yet");

  await tap(mara, "Post request");
  await see(tomek, "Mara Vogt");
  await tap(alex, "Join, Mara Vogt");
  await see(tomek, "Nobody within 5 km yet");

  await say(alex, "Could we do tomorrow?");
  await tap(mara, /With Alex/);
  await see(mara, "Could we do tomorrow?");
  await tap(mara, "New time");
  await mara.getByRole("radio", { name: "Tomorrow" }).click();
  await tap(mara, /^Start time/);
  await mara.getByLabel("Time", { exact: true }).fill("19:15");
  await tap(mara, "Done");
  await see(mara, "19:15");
  await tap(mara, "Send proposal");

  await see(alex, "Mara proposed a new time");
  await tap(alex, "Accept");
  await see(mara, "Alex agreed to the new time");
  await expect(text(mara, "Tomorrow 19:15 – 20:45")).toHaveCount(2);
  await tap(mara, "Options for the game with Alex");
  await tap(mara, "Share my plan");
  await see(mara, /with Alex Kern .* at Böcklerpark, .* 19:15 – 20:45/);

  await tap(alex, "Can't go");
  await tap(sheet(alex), "Leave game");
  await see(mara, "Alex can't go");
  await notSee(mara, "Game on");

  await see(tomek, "19:15 – 20:45");
  await tap(tomek, "Join, Mara Vogt");
  await see(tomek, "Game on");
});

test("a proposal waits silently in the inbox while its switch is off, and Accept warns of a clash", async ({
  world,
  open,
}) => {
  const [ana, ben] = await world.players(2);
  await ana.api.me.update({ mutedKinds: ["games"] });
  const { location, startsAt, endsAt } = await world.post(ana);
  const { id: chatId } = await ben.api.chats.open({ profileId: ana.id });
  const page = await open(ana);
  await see(page, "1 of 3 requests open");

  const socket = await ben.socket();
  await socket.emitWithAck("match:propose", {
    chatId,
    locationId: location.id,
    startsAt,
    endsAt,
  });
  await button(page, "Inbox, 1 new").waitFor();
  expect(await text(page, "proposes a game").count()).toBe(0);

  await tap(page, "Inbox, 1 new");
  await tap(page, "Accept");
  await see(page, "You have an open request then");
  await tap(sheet(page), "Accept anyway");
  await see(page, "Nothing new");
  await tap(page, "View");
  await see(page, "Game on");
  expect((await ben.api.games.agenda()).games).toMatchObject([{ startsAt }]);
});

test("acceptance check 8: once A blocks B, B sees none of A's requests and cannot message A", async ({
  world,
  open,
}) => {
  const [a, b] = await world.players(2);
  await world.post(a);
  const chat = await a.api.chats.open({ profileId: b.id });
  const [pageOfA, pageOfB] = [
    await open(a, { path: `/chat/${chat.id}` }),
    await open(b),
  ];
  await see(pageOfB, a.displayName);

  await tap(pageOfA, "More");
  await tap(sheet(pageOfA), "Block");
  await tap(pageOfA.getByRole("dialog", { name: "Block Player?" }), "Block");
  await see(pageOfA, "You blocked Player.");

  await see(pageOfB, "Nobody within 5 km yet");
  await pageOfB.goto(`/chat/${chat.id}`);
  await see(pageOfB, "You can't message this player.");
  await expect(button(pageOfB, "Send")).toHaveCount(0);

  await pageOfA.goto("/settings/blocked");
  await tap(pageOfA, `Unblock ${b.displayName}`);
  await expect(button(pageOfB, "Send")).toBeVisible();
});

test("players find each other, become friends through the inbox, and start a group", async ({
  world,
  open,
}) => {
  const ana = await open(await world.player({ displayName: "Ana Lima" }), {
    path: "/friends",
  });
  const joerg = await open(await world.player({ displayName: "Jörg Müller" }));

  await ana.getByLabel("Find a player by name").fill("muller");
  await tap(ana, /^Jörg Müller/);
  await tap(ana, "Add friend");
  await tap(joerg, "Inbox, 1 new");
  await tap(joerg, "Accept");
  await expect(button(ana, "Remove friend")).toBeVisible();

  await ana.goto("/chats");
  await tap(ana, "New chat");
  await tap(ana, "New group");
  await tap(ana, "Start group");
  await tap(ana.getByRole("alert").filter({ hasText: /name/ }), "Dismiss");
  await ana.getByLabel("Group name").fill("Sunday doubles");
  await ana.getByRole("checkbox", { name: "Jörg Müller" }).click();
  await tap(ana, "Start group");
  await say(ana, "Welcome");

  await joerg.goto("/chats");
  await tap(joerg, /^Sunday doubles/);
  await tap(joerg, /^Ana Lima: Welcome/);
  await tap(joerg, "Report this message");
  await joerg.getByRole("radio", { name: "Spam or scam" }).click();
  await tap(joerg, "Send report");
  await tap(joerg, "More");
  await tap(sheet(joerg), "Leave group");
  await tap(
    joerg.getByRole("dialog", { name: "Leave Sunday doubles?" }),
    "Leave group",
  );

  await see(joerg, "No chats yet");
  await see(ana, "Jörg left");
  expect(await world.sql("select reason, excerpt from reports")).toEqual([
    { reason: "Spam or scam", excerpt: "Welcome" },
  ]);
});

test("older history loads on scroll", async ({ world, open }) => {
  const [ana, ben] = await world.players(2);
  const { id: chatId } = await ana.api.chats.open({ profileId: ben.id });
  const socket = await ben.socket();
  for (let number = 1; number <= 100; number++)
    await socket.emitWithAck("message:send", {
      chatId,
      text: `Line ${number}.`,
    });
  const page = await open(ana, { path: `/chat/${chatId}` });
  await expect(text(page, "Line 100.")).toBeInViewport();

  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, -1000);
    await expect(text(page, "Line 1.")).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0], timeout: 60_000 });
});
