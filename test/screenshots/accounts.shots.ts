import { withProviders } from "../support/accounts-world";
import { see, tap } from "../support/browser-test";
import {
  test as base,
  capture,
  captureUnloaded,
} from "../support/screenshot-test";

const test = base.extend(withProviders);

test("signing in, and the public texts", async ({ open }) => {
  const page = await open(null, { failingCalls: true });
  await see(page, "Continue with Google");
  await capture(page, "sign-in", { gallery: true });
  await page.getByLabel("E-mail").fill("alex@example.com");
  await tap(page, "Send code");
  await see(page, "Get help");
  await capture(page, "sign-in-help");

  for (const topic of ["rules", "privacy", "support", "credits"]) {
    await page.goto(`/info/${topic}`);
    await page.getByRole("heading").nth(1).waitFor();
    await capture(page, `about-${topic}`);
  }
  await captureUnloaded(page, "about", /\/api\/about\//);

  await page.goto("/about/delete-account");
  await capture(page, "page-delete-account");

  await page.route(/\/api\//, (route) => route.abort());
  await page.goto("/");
  await see(page, "Check your connection to sign in.");
  await capture(page, "sign-in-offline");
});

test("settings", async ({ world, open }) => {
  const player = await world.player({
    displayName: "Alexandra Kern-Wolkenstein Jr.",
  });
  const page = await open(player, { path: "/settings" });
  await see(page, "Edit profile");
  await capture(page, "settings");

  await tap(page, `${player.displayName}, Edit profile`);
  await capture(page, "edit-profile");
  await page.getByLabel("Display name").fill("A");
  await tap(page, /Change$/);
  await page.getByLabel("Neighbourhood or town").fill("neuk");
  await see(page, "Neukölln");
  await tap(page, "Save");
  await capture(page, "edit-profile-refused");
});
