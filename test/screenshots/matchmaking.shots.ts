import { DAY } from "@edgeball/rules/time";

import { see, sheet, tap } from "../support/browser-test";
import { POTSDAM } from "../support/places";
import { capture, captureUnloaded, test } from "../support/screenshot-test";

const position = { lat: 52.499, lng: 13.418 };

test("sign-in and setup", async ({ world, open }) => {
  const page = await open(null, { failingCalls: true });
  await see(page, "Send code");
  await page.getByLabel("E-mail").fill("ana@example.com");
  await tap(page, "Send code");
  await page.getByLabel("Code", { exact: true }).fill("000 001");
  await see(page, "That code is wrong");
  await capture(page, "sign-in-code");
  await page
    .getByLabel("Code", { exact: true })
    .fill(world.mailbox.latestCode("ana@example.com"));

  await page.getByLabel("Display name").fill("Ana Lima");
  await capture(page, "setup-name");
  await tap(page, "Continue");
  await page.getByLabel("Neighbourhood or town").fill("fried");
  await capture(page, "setup-home");
  await tap(page, /^Friedrichshain/);
  await capture(page, "setup-home-chosen");
  await tap(page, "Continue");
  await capture(page, "setup-level");
});

test("play and requests", async ({ demo, open }) => {
  const page = await open(await demo("Alex Kern"), { position });
  await see(page, "open near you");
  await capture(page, "play", { gallery: true });
  await tap(page, "Filters");
  await capture(page, "play-filters", { gallery: true });
  await tap(page, /^Show \d+ requests/);

  await tap(page, "New request");
  await capture(page, "request-new", { gallery: true });
  await tap(page, /^Böcklerpark/);
  await capture(page, "table-choose");
  await tap(page, /^Mariannenplatz/);
  await tap(page, /^Start time/);
  await capture(page, "request-time");
  await tap(page, "Done");
  await tap(page, "Post request");
  await tap(page, "Options for your request");
  await capture(page, "request-menu");
  await tap(sheet(page), "Edit");
  await page.getByRole("radio", { name: "Custom" }).click();
  await capture(page, "request-edit");
  await tap(page, "Back");

  await page
    .getByRole("button", { name: /\d – \d.* km/ })
    .first()
    .click();
  await capture(page, "request");
});

test("chats and people", async ({ demo, open }) => {
  const page = await open(await demo("Alex Kern"), {
    position,
    path: "/chats",
  });
  await capture(page, "chats");
  await tap(page, /^Sam Okoro/);
  await capture(page, "chat", { gallery: true });
  await tap(page, "New time");
  await page.getByRole("radio", { name: "Tomorrow" }).click();
  await capture(page, "chat-propose");
  await tap(page, "Send proposal");
  await capture(page, "chat-proposal");
  await tap(page, "Can't go");
  await capture(page, "chat-cant-go");

  await page.goto("/chats");
  await tap(page, /^Görli regulars/);
  await capture(page, "group");
  const group = page.url();
  for (const part of ["members", "add", "rename"]) {
    await page.goto(`${group}/${part}`);
    await capture(page, `group-${part}`);
  }

  const { id } = await demo("Maximiliane von Hohenberg-Roth");
  for (const path of [
    "chat/new-group",
    "inbox",
    "friends",
    "settings/blocked",
    "nowhere",
    "settings/notifications",
  ]) {
    await page.goto(path);
    await capture(page, path.replace("/", "-"));
  }
  await page.getByRole("switch").last().scrollIntoViewIfNeeded();
  await capture(page, "settings-notifications-end");
  await page.goto(`report?targetType=profile&targetId=${id}`);
  await capture(page, "report");
});

test("long names, limits and blocks", async ({ world, open }) => {
  const [me, max, wolf] = await Promise.all(
    [
      "Alex Kern",
      "Maximiliane von Hohenberg-Roth",
      "Wolfgang Schimmelpfennig-Lange",
    ].map((displayName) => world.player({ displayName })),
  );
  const { id: locationId } = await world.table({
    name: "Sporthalle der Carl-von-Ossietzky-Schule",
    openingHours: "Mo–Fr 16:00–22:00",
    accessNote: "Ring at the side door, and bring indoor shoes.",
  });
  const { id } = await world.post(me, { locationId });
  const { chatId } = await max.api.requests.join({ id });
  for (const days of [1, 2, 3])
    await world.post(me, { locationId, ...world.window(days * DAY) });
  const wanted = await world.post(wolf, { locationId, minRating: 1300 });
  await wolf.api.friends.add({ profileId: me.id });
  const socket = await max.socket();
  await socket.emitWithAck("match:propose", {
    chatId,
    locationId,
    ...world.window(5 * DAY),
  });

  const page = await open(me, { path: `/chat/${chatId}` });
  await capture(page, "chat-long-name");
  await tap(page, /^Options for the game/);
  await capture(page, "game-menu");
  for (const [name, path] of [
    ["request-joined", `request/${id}`],
    ["request-out-of-range", `request/${wanted.id}`],
    ["request-limit", "request/new"],
    ["table-long-name", `table/${locationId}`],
    ["friends-long-name", "friends"],
    ["play-my-games", "/"],
  ]) {
    await page.goto(path);
    await capture(page, name);
  }
  await tap(page, "Filters");
  await capture(page, "play-filters-home");
  await page.getByRole("checkbox", { name: "Training" }).click();
  await page.getByRole("radio", { name: "Custom" }).click();
  await capture(page, "play-filters-custom");

  await me.api.blocks.add({ profileId: max.id });
  await page.goto(`chat/${chatId}`);
  await capture(page, "chat-blocked");
  await page.goto("settings/blocked");
  await capture(page, "blocked-long-name");
});

test("empty and unloaded states", async ({ world, open }) => {
  await world.post(
    await world.player({ displayName: "Maximiliane von Hohenberg-Roth" }),
    {
      locationId: (
        await world.table({
          name: "Volkspark Potsdam, by the Biosphäre",
          lat: 52.46,
          lng: 13.05,
        })
      ).id,
      minRating: 1300,
    },
  );
  const page = await open(await world.player({ home: POTSDAM }), {
    failingCalls: true,
  });
  await see(page, "Nobody within");
  await capture(page, "play-empty");
  await tap(page, /^Show 1 request/);
  await capture(page, "play-long-name");
  await captureUnloaded(page, "play", /match-requests/);
  for (const path of ["chats", "inbox", "friends"]) {
    await page.goto(path);
    await capture(page, `${path}-empty`);
  }
});

test("unloaded chats, people and requests", async ({ world, open }) => {
  const [ana, ben] = await world.players(2);
  const { id } = await world.post(ben);
  const { chatId } = await ana.api.requests.join({ id });
  const page = await open(ana, { failingCalls: true });
  for (const [name, path, api] of [
    ["chats", "chats", /api\/chats/],
    ["chat", `chat/${chatId}`, /api\/chats\/.*messages/],
    ["inbox", "inbox", /api\/notifications/],
    ["friends", "friends", /api\/friends/],
    ["request", `request/${id}`, /api\/match-requests/],
  ]) {
    // The list of chats is kept once it has loaded.
    await page.route(api, () => {});
    await page.goto(path);
    await captureUnloaded(page, name, api);
  }
});
