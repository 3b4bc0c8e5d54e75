import { expect } from "@playwright/test";

/** Gives a `goto` that answers only the calls made by the time `opened` shows. Any later call stays unanswered. */
export async function answerFirstCallsOnly(page, opened) {
  let held = [];
  await page.route(/\/api\//, (call) => void held.push(call));

  return async (path) => {
    await page.goto(path, { waitUntil: "commit" });
    held = [];
    await opened.first().waitFor();
    // Calls keep their order, so all that the screen opened with are held before this one.
    await page.evaluate(() => void fetch("/api/marker").catch(() => {}));
    await expect
      .poll(() => held.some((call) => call.request().url().endsWith("marker")))
      .toBe(true);
    await Promise.all(held.splice(0).map((call) => call.continue()));
  };
}
