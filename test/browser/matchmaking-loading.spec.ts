import { randomUUID } from "node:crypto";

import { expect } from "@playwright/test";

import { test as base, see, tap } from "../support/browser-test";
import { answerFirstCallsOnly } from "../support/first-calls";
import { KREUZBERG, northOf } from "../support/places";

const ROWS = 1000;
const MOST_MOUNTED = 100;

/** Ana, who has one of everything. */
const test = base.extend({
  async scene({ world }, use) {
    const ana = await world.player();
    const ben = await world.player({ displayName: "Ben Roth" });
    await world.befriend(ben, ana);
    await ben.api.requests.join({ id: (await world.post(ana)).id });
    const request = await world.post(ben, { note: "Bring a bat" });
    const chat = await ana.api.chats.open({ profileId: ben.id });
    const socket = await ben.socket();
    await socket.emitWithAck("message:send", { chatId: chat.id, text: "Hoi" });
    const offTheMap = await world.table(northOf(KREUZBERG, 300));
    await world.post(ben, { locationId: offTheMap.id, note: "Worth the trip" });
    await use({ ana, request, chat, offTheMap });
  },
});

const routeOf = (url) => new URL(url).pathname.replace("/api", "");

test("no screen waits for one answer before it asks for the next", async ({
  scene: { ana, request, chat, offTheMap },
  open,
}) => {
  const screens = [
    ["/", "1 open near home"],
    ["/map", "Nearest table"],
    [`/table/${offTheMap.id}`, "Worth the trip"],
    [`/request/${request.id}`, "Your win chance"],
    [`/request/new?locationId=${request.locationId}`, "Post request"],
    ["/table/choose", "Böcklerpark"],
    ["/chats", "Hoi"],
    [`/chat/${chat.id}`, "Hoi"],
    ["/inbox", "Ben Roth"],
    ["/friends", "Ben Roth"],
  ];
  const page = await open(ana, { path: "/map", failingCalls: true });
  await expect
    .poll(() => page.evaluate(() => sessionStorage.getItem("edgeball.cache")))
    .toContain(request.locationId);

  const goto = await answerFirstCallsOnly(page, page.getByRole("button"));
  for (const [path, content] of screens) {
    await test.step(path, async () => {
      await goto(path);
      await see(page, content);
    });
  }
});

test("lists of 1,000 keep few rows mounted", async ({
  scene: { ana, chat },
  open,
}) => {
  const lists = [
    ["/", "/match-requests", "note"],
    ["/chats", "/chats", "name"],
    [`/chat/${chat.id}`, `/chats/${chat.id}/messages`, "text", -1],
    ["/inbox", "/notifications", "text"],
    ["/friends", "/friends", "displayName"],
    ["/table/choose", "/locations", "name"],
    ["/map", "/locations/map", "name"],
  ];
  const page = await open(ana, { path: "/settings" });
  const rows = page.getByText(/Row \d+/);

  for (const [path, call, field, direction = 1] of lists) {
    await page.route(
      (url) => routeOf(url) === call && url.pathname.startsWith("/api"),
      async (route) => {
        const json = await (await route.fetch()).json();
        const list = json.items ? "items" : "tables";
        const [model] = json[list];
        json[list] = Array.from({ length: model ? ROWS : 0 }, (_, index) => ({
          ...model,
          id: randomUUID(),
          seq: ROWS - index,
          [field]: `Row ${index}`,
        }));
        await route.fulfill({ json });
      },
    );
    await page.goto(path);
    if (path === "/map") await tap(page, "List");
    await see(page, /Row \d+/);

    await page.mouse.move(200, 500);
    await expect(async () => {
      await page.mouse.wheel(0, 3000 * direction);
      expect((await rows.allTextContents()).join()).toMatch(/Row [2-9]\d\d/);
    }, path).toPass({ intervals: [100], timeout: 30_000 });

    expect(await rows.count(), path).toBeLessThan(MOST_MOUNTED);
    await page.unrouteAll({ behavior: "ignoreErrors" });
  }
});
