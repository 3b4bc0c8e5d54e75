import { see, tap } from "../support/browser-test";
import { alexAndMara, beat } from "../support/results";
import { capture, test } from "../support/screenshot-test";

test("deleting an account", async ({ world, open }) => {
  const [alex, mara] = await alexAndMara(world);
  await beat(alex, mara);
  const page = await open(alex, { path: "/settings", failingCalls: true });
  await page.getByText("Delete account").scrollIntoViewIfNeeded();
  await capture(page, "settings-account");
  await tap(page, "Delete account");
  await see(page, "What stays");
  await capture(page, "delete-account", { gallery: true });
  await tap(page, "Delete my account");
  await capture(page, "delete-account-confirm");
  await tap(page, "Delete for good");
  await see(page, "Your account is deleted.");
  await capture(page, "delete-account-done");

  const ofMara = await open(mara, { path: `/player/${alex.id}` });
  await see(ofMara, "Deleted player");
  await capture(ofMara, "player-deleted");
});
