import { expect } from "vitest";

import { ABOUT_TITLES, ABOUT_TOPICS } from "@edgeball/contract/about";

import { testWith } from "../support/server-test";

const test = testWith({
  operator: { name: "Spin & <b>Slice</b> Ltd", email: "help@example.com" },
});

const pageAt = async (world, path) => (await fetch(world.url + path)).text();

test("each text is the same in the app and on its page, with no sign-in", async ({
  world,
}) => {
  const front = await pageAt(world, "/");
  for (const topic of ABOUT_TOPICS) {
    const { lead, sections } = await world.client().system.about({ topic });
    const page = (await pageAt(world, `/about/${topic}`)).replaceAll(
      "&#39;",
      "'",
    );

    expect(front).toContain(`href="/about/${topic}"`);
    for (const text of [
      ABOUT_TITLES[topic],
      lead,
      ...sections.flatMap(({ heading, paragraphs }) => [
        heading,
        paragraphs[0],
      ]),
    ])
      expect(page).toContain(`>${text}<`);
  }
});

test("names the operator, as text", async ({ world }) => {
  const page = await pageAt(world, "/about/privacy/");
  expect(page).toContain("Spin &amp; &lt;b&gt;Slice&lt;/b&gt; Ltd");
  expect(page).toContain('href="mailto:help@example.com"');
});

test("an unknown page is not found", async ({ world }) => {
  for (const path of [
    "/about/nothing",
    "/about/constructor",
    "/about/rules/more",
  ])
    expect((await fetch(world.url + path)).status).toBe(404);
});

test("every answer carries the security headers, and none may be cached", async ({
  world,
}) => {
  for (const path of [
    "/api/health",
    "/api/me",
    "/api/nothing",
    "/api/openapi.json",
    "/about/rules",
    "/open/invite/ABCD2345",
  ]) {
    const { headers } = await fetch(world.url + path);
    expect(Object.fromEntries(headers), path).toMatchObject({
      "cache-control": "no-store",
      "content-security-policy": expect.stringMatching(
        /default-src 'none'.*frame-ancestors 'none'/,
      ),
      "strict-transport-security": "max-age=31536000",
      "x-content-type-options": "nosniff",
    });
  }
});
