import { fileURLToPath } from "node:url";

import AxeBuilder from "@axe-core/playwright";
import { expect } from "@playwright/test";

import { loadDemo } from "@edgeball/dev-server/demo/index";
import { emailOf } from "@edgeball/dev-server/demo/players";
import { signInAs } from "@edgeball/dev-server/test-logins";

import { test as browserTest } from "./browser-test";
import { findCutText } from "./in-page/cut-text";
import { applyFontScale } from "./in-page/font-scale";

const FOLDER = fileURLToPath(
  new URL("../../docs/screenshots", import.meta.url),
);
const SMALL_PHONE = { width: 320, height: 568 };
const BIG_PHONE = { width: 430, height: 932 };
const LARGE_TEXT = 1.3;

export const test = browserTest.extend({
  /** Loads the demo, and gives the function that signs one of its players in. */
  async demo({ world }, use) {
    await loadDemo(world.ctx);
    await use(async (name) => {
      const { token } = await signInAs(world.ctx, emailOf(name));
      const api = world.client(token);
      // The demo's last events would otherwise reach the page as toasts.
      await (await world.socket(token)).heard();
      return {
        ...(await api.me.get()),
        token,
        api,
        socket: () => world.socket(token),
      };
    });
  },
});

async function saveWhole(page, name) {
  await page.screenshot({ path: `${FOLDER}/all/${name}.png` });
  const faults = await page.evaluate(findCutText);
  expect.soft(faults.map((fault) => `${name}: ${fault}`)).toEqual([]);
}

/**
 * Saves the screen under all/: as it is, on a big and a small phone, and there with large text. If asked, it
 * also goes in the committed gallery. No text may be cut, and axe must find nothing serious.
 */
export async function capture(page, name, { gallery, loading } = {}) {
  await expect(page.locator("body")).toContainText(/\w/, {
    useInnerText: true,
  });
  if (!loading)
    await expect(
      page.getByRole("progressbar", { name: "Loading", exact: true }),
    ).toHaveCount(0);
  await page.waitForTimeout(600);
  await saveWhole(page, name);
  if (gallery) await page.screenshot({ path: `${FOLDER}/${name}.png` });

  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .analyze();
  const serious = violations.filter(
    ({ impact }) => impact === "serious" || impact === "critical",
  );
  expect
    .soft(
      serious.map(
        ({ id, nodes }) => `${name}: ${id}: ${nodes[0].html.slice(0, 200)}`,
      ),
    )
    .toEqual([]);

  const size = page.viewportSize();
  await page.setViewportSize(BIG_PHONE);
  await page.waitForTimeout(400);
  await saveWhole(page, `${name}.wide`);

  await page.setViewportSize(SMALL_PHONE);
  await page.waitForTimeout(400);
  await saveWhole(page, `${name}.small`);

  const undo = await page.evaluateHandle(applyFontScale, LARGE_TEXT);
  await page.waitForTimeout(400);
  await saveWhole(page, `${name}.large`);
  await undo.evaluate((restore) => restore());
  await page.setViewportSize(size);
}

/** Captures a screen while the calls that match `api` hang, fail, and cannot be made. Open the page with `failingCalls`. */
export async function captureUnloaded(page, name, api) {
  const failure = {
    code: "INTERNAL_SERVER_ERROR",
    message: "Something went wrong on our side. Please try again.",
  };
  const states = [
    ["loading", api, () => {}],
    ["error", api, (route) => route.fulfill({ status: 500, json: failure })],
    ["offline", /\/api\//, (route) => route.abort()],
  ];
  for (const [state, calls, answer] of states) {
    await page.route(calls, answer);
    await page.reload();
    await page.waitForTimeout(state === "loading" ? 500 : 2000);
    await capture(page, `${name}-${state}`, { loading: state === "loading" });
  }
  // Not sooner, or the calls that hang would be answered and their lists kept.
  await page.unrouteAll({ behavior: "ignoreErrors" });
}
