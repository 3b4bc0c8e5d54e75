import { test as base, expect } from "@playwright/test";

import { besideApi } from "@edgeball/dev-server/browser-build";

import { createWorld } from "./world";

export const test = base.extend({
  /** Overrides of the server's options, and more `devRoutes`. */
  server: [{}, { option: true }],

  /** A world that also serves the browser build of the app. */
  async world({ server }, use) {
    const { devRoutes, ...overrides } = server;
    const world = await createWorld({
      ...overrides,
      extend: besideApi(devRoutes),
    });
    await use(world);
    await world.stop();
  },

  /**
   * Opens the app as a player, or signed out. The test fails on a request to another host and on
   * anything in the console, except Chromium's note of a failed call when `failingCalls` is set.
   */
  async open({ browser, world }, use) {
    const contexts = [];
    const complaints = [];

    await use(
      async (
        player,
        { path = "/", position, failingCalls, ...options } = {},
      ) => {
        const place = position && {
          geolocation: { latitude: position.lat, longitude: position.lng },
          permissions: ["geolocation"],
        };
        const context = await browser.newContext({
          baseURL: world.url,
          ...place,
          ...options,
        });
        contexts.push(context);
        const page = await context.newPage();

        page.on("pageerror", (error) => complaints.push(error.stack));
        page.on("request", (request) => {
          if (
            request.url().startsWith("http") &&
            !request.url().startsWith(world.url)
          )
            complaints.push(`Requested ${request.url()}`);
        });
        page.on("console", (message) => {
          const isExpected =
            failingCalls &&
            /^(Failed to load resource|WebSocket connection)/.test(
              message.text(),
            );
          if (["error", "warning"].includes(message.type()) && !isExpected)
            complaints.push(message.text());
        });

        if (player) {
          await page.addInitScript((token) => {
            if (!sessionStorage.getItem("visited"))
              sessionStorage.setItem("edgeball.session", token);
            sessionStorage.setItem("visited", "yes");
          }, player.token);
        }
        await page.goto(path);
        return page;
      },
    );

    const heard = [...complaints];
    await Promise.all(contexts.map((context) => context.close()));
    expect(heard).toEqual([]);
  },
});

export const button = (page, name) =>
  page.getByRole("button", { name, exact: true });

export const tap = (page, name) => button(page, name).click();

/** Text on the screen in front. Screens behind it stay mounted. */
export const text = (page, words) =>
  page
    .getByText(words)
    .and(page.locator(":not([aria-hidden=true] *)"))
    .filter({ visible: true });

export const see = (page, words) =>
  expect(text(page, words).first()).toBeVisible();

export const notSee = (page, words) => expect(text(page, words)).toHaveCount(0);

export const sheet = (page) => page.getByRole("dialog");

export const openTab = (page, name) =>
  page.getByRole("tab", { name, exact: true }).click();
