import { expect } from "@playwright/test";

import {
  WHAT_GOES,
  WHAT_STAYS,
} from "@edgeball/api/services/about/deletion-guide";

import { notSee, see, tap, test } from "../support/browser-test";
import { alexAndMara, beat } from "../support/results";

test("a player reads what goes and stays, deletes their account, and is gone for their friend", async ({
  world,
  open,
}) => {
  const [alex, mara] = await alexAndMara(world);
  const match = await beat(alex, mara);
  const group = await mara.api.chats.createGroup({
    name: "Tuesdays",
    memberIds: [alex.id],
  });
  const direct = await mara.api.chats.open({ profileId: alex.id });
  const socket = await alex.socket();
  const marasPages = [];
  for (const { id } of [group, direct]) {
    await socket.emitWithAck("message:send", {
      chatId: id,
      text: "I'll bring balls",
    });
    marasPages.push(
      await open(mara, { path: `/chat/${id}`, failingCalls: true }),
    );
    await see(marasPages.at(-1), "I'll bring balls");
  }

  const page = await open(alex, { path: "/settings", failingCalls: true });
  await tap(page, "Delete account");
  for (const sentence of [...WHAT_GOES, ...WHAT_STAYS])
    await see(page, sentence);

  await page.route("**/api/me", (route) =>
    route.request().method() === "DELETE" ? route.abort() : route.continue(),
  );
  await tap(page, "Delete my account");
  await see(page, `The account of ${alex.email} goes at once.`);
  await tap(page, "Delete for good");
  await see(page, "Can't reach Edgeball.");
  expect((await alex.api.me.get()).id).toBe(alex.id);

  await page.unrouteAll();
  await tap(page, "Retry");
  await see(page, "Your account is deleted.");
  await see(page, "Send code");
  const stored = () =>
    page.evaluate(() => JSON.stringify([localStorage, sessionStorage]));
  await expect.poll(stored).not.toMatch(/Alex|example\.com/);

  for (const chat of marasPages) await notSee(chat, "I'll bring balls");
  await see(marasPages[1], "This chat is not available.");
  await marasPages[0].goto(`/match/${match.id}`);
  await see(marasPages[0], "Deleted player");
  await notSee(marasPages[0], "Alex");
});
