import { expect } from "@playwright/test";
import sharp from "sharp";

import { continueWith, withProviders } from "../support/accounts-world";
import {
  button,
  notSee,
  openTab,
  test as plainTest,
  see,
  sheet,
  tap,
} from "../support/browser-test";
import { choosePhoto } from "../support/journeys";
import { POTSDAM } from "../support/places";

const test = plainTest.extend(withProviders);

plainTest(
  "a server with no providers offers only the code, and its rules can be read first",
  async ({ open }) => {
    const page = await open(null);
    await page.getByLabel("E-mail").fill("ana@example.com");
    await page.getByRole("link", { name: "community rules" }).click();
    await see(page, "Keep the score honest");
    await tap(page, "Back");
    await page.getByRole("link", { name: "privacy notice" }).click();
    await see(page, "What other players see");
    await tap(page, "Back");
    await expect(page.getByLabel("E-mail")).toHaveValue("ana@example.com");
    await notSee(page, "Continue with");

    await page.goto("/info/rules");
    await tap(page, "Back");
    await see(page, "Send code");
  },
);

test("Google opens the account that a code made, and Apple starts a new player's setup", async ({
  world,
  open,
}) => {
  const ana = await world.player({ displayName: "Ana Lima" });
  const page = await open(null);

  await continueWith(page, "Google", ana.email);
  await openTab(page, "Profile");
  await tap(page, "Settings");
  await see(page, ana.email);
  await tap(page, "Help and contact");
  await expect(
    page.getByRole("link", { name: "support@example.com" }),
  ).toBeVisible();
  await tap(page, "Back");
  await tap(page, "Data credits");
  await see(page, "© OpenStreetMap contributors");
  await tap(page, "Back");
  await tap(page, "Sign out");
  await tap(sheet(page), "Sign out");

  await continueWith(page, "Apple", "new@example.com");
  await see(page, "What's your name?");
});

test("everything from setup can be changed, and the rating stays", async ({
  world,
  open,
}) => {
  const ana = await world.player({ displayName: "Ana Lima" });
  const photo = await sharp({
    create: { width: 80, height: 80, channels: 3, background: "teal" },
  })
    .png()
    .toBuffer();
  const page = await open(ana, { path: "/settings" });

  await tap(page, "Ana Lima, Edit profile");
  await choosePhoto(page, "Add a photo", photo);
  await expect(button(page, "Remove photo")).toBeVisible();
  await page.getByLabel("Display name").fill("Ana Souza");
  await tap(page, "Kreuzberg, Berlin, Change");
  await page.getByLabel("Neighbourhood or town").fill("potsdam");
  await tap(page, "Save");
  await see(page, "Choose your home area.");
  await tap(page, "Dismiss");
  await page.getByRole("button", { name: /^Potsdam,/ }).click();
  await page.getByRole("radio", { name: /^Advanced/ }).click();
  await page.getByRole("radio", { name: /^Friends only/ }).click();
  await tap(page, "Save");

  await tap(page, "Ana Souza, Edit profile");
  expect(await ana.api.me.get()).toMatchObject({
    homePlaceId: POTSDAM.id,
    level: "advanced",
    contactPref: "friends_only",
    photoUrl: expect.stringContaining("/photos/"),
    rating: 1200,
  });

  await tap(page, "Remove photo");
  await tap(page, "Back");
  await tap(sheet(page), "Discard");
  await tap(page, "Ana Souza, Edit profile");
  await tap(page, "Remove photo");
  await tap(page, "Save");
  await expect.poll(() => ana.api.me.get()).toMatchObject({ photoUrl: null });
});

test("a sign-out while offline ends the server's session later, also after a restart", async ({
  world,
  open,
}) => {
  const ana = await world.player();
  const page = await open(ana, { path: "/settings", failingCalls: true });
  await see(page, "Edit profile");
  await page.route(/\/api\//, (route) => route.abort());
  await tap(page, "Sign out");
  await tap(sheet(page), "Sign out");
  await see(page, "Send code");
  await page.reload();
  await see(page, "Check your connection to sign in.");
  expect(await ana.api.me.get()).toMatchObject({ id: ana.id });

  await page.unrouteAll();

  await expect
    .poll(() => page.evaluate(() => JSON.stringify(sessionStorage)))
    .not.toContain(ana.token);
  await expect(ana.api.me.get()).rejects.toMatchObject({
    code: "UNAUTHORIZED",
  });
});
