import { expect } from "@playwright/test";
import sharp from "sharp";

import {
  notSee,
  openTab,
  see,
  sheet,
  tap,
  test,
} from "../support/browser-test";
import { say, signUp } from "../support/journeys";

test("two new players sign in, one posts, the other joins, and they chat live", async ({
  world,
  open,
}) => {
  await world.table({ name: "Görlitzer Park", lat: 52.4967, lng: 13.4372 });
  const [mara, alex] = [await open(), await open()];
  await signUp(mara, world, {
    name: "Mara Vogt",
    search: "kreuzb",
    home: /^Kreuzberg, Berlin/,
  });
  await signUp(alex, world, {
    name: "Alex Kern",
    search: "neukolln",
    home: /^Neukölln, Berlin/,
  });

  await tap(mara, /^Post for/);
  await tap(mara, /^Choose a table/);
  await mara.getByLabel("Search tables by name").fill("gorlitzer");
  await tap(mara, /^Görlitzer Park/);
  await mara.getByLabel("Note (optional)").fill("I have a spare bat.");
  await tap(mara, "Post request");
  await see(mara, "1 of 3 requests open");

  await see(alex, "Görlitzer Park · 2 km");
  await tap(alex, "Join, Mara Vogt");
  await see(alex, "You joined Mara's request");
  await say(alex, "Hi! Which table?");

  await tap(mara, "Chats, 1 new");
  await tap(mara, /^Alex Kern · 2 unread/);
  await see(alex, /· Read$/);
  await say(mara, "<b>By the gate</b>");
  await see(alex, "<b>By the gate</b>");
});

test("a session, the filters and a draft survive a restart, and sign-out clears them", async ({
  world,
  open,
}) => {
  const [ana, ben] = await world.players(2);
  const chat = await ana.api.chats.open({ profileId: ben.id });
  const page = await open(ana, { path: `/chat/${chat.id}` });
  await page.getByRole("textbox", { name: "Message" }).fill("Half a thought");
  await page.reload();
  await expect(page.getByRole("textbox", { name: "Message" })).toHaveValue(
    "Half a thought",
  );

  await tap(page, "Back");
  await tap(page, "Filters");
  await page.getByRole("radio", { name: "25 km, 0 open" }).click();
  await page.reload();
  await see(page, "Nobody within 25 km yet");

  await openTab(page, "Profile");
  await tap(page, "Settings");
  await tap(page, "Sign out");
  await tap(sheet(page), "Sign out");
  await see(page, "Send code");
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(sessionStorage)))
    .not.toMatch(/Half a thought|Player|radiusKm|edgeball\.session/);
  await expect(() =>
    expect(ana.api.me.get()).rejects.toMatchObject({ code: "UNAUTHORIZED" }),
  ).toPass();
});

test("a shared link opens its request after sign-in and setup, with a photo", async ({
  world,
  open,
}) => {
  const { id } = await world.post(await world.player({ rating: 1400 }), {
    note: "Shared with you",
  });
  const page = await open(null, { path: `/request/${id}` });
  await see(page, "Send code");
  await notSee(page, "Shared with you");
  const photo = await sharp({
    create: { width: 900, height: 700, channels: 3, background: "teal" },
  })
    .png()
    .toBuffer();

  await signUp(page, world, {
    name: "Ana Lima",
    search: "potsdam",
    home: /^Potsdam, Brandenburg/,
    photo,
  });

  await see(page, "Shared with you");
  await see(page, "24%");
  expect(await world.sql("select from photos")).toHaveLength(1);
  await tap(page, "Back");
  await see(page, "Nobody within 5 km yet");
});
