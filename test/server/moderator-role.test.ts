import { expect } from "vitest";

import { contract } from "@edgeball/contract";

import { run } from "../support/built-server";
import { expectRefusal, race, test } from "../support/server-test";

test("every moderation route answers 403 to a player", async ({ world }) => {
  const { api, id } = await world.player();
  const routes = Object.keys(contract.moderation);
  const { refused } = await race(
    routes.map((name) =>
      api.moderation[name]({ id, ids: [id], reason: "Spam." }),
    ),
  );
  expect(refused).toEqual(routes.map(() => "FORBIDDEN"));
});

test("the command grants and revokes the role, and explains a mistake", async ({
  world,
}) => {
  const ana = await world.player({ displayName: "Ana" });
  const command = (...words) =>
    run(
      process.execPath,
      ["--import", "tsx", "apps/server/src/cli/moderator.ts", ...words],
      {
        env: { DATABASE_URL: world.options.databaseUrl },
      },
    ).then(
      ({ stdout }) => stdout,
      ({ code, stderr }) => `${code}: ${stderr}`,
    );

  expect(
    await Promise.all([
      command("grant", ` ${ana.email.toUpperCase()} `),
      command("grant", "nobody@example.com"),
      command("grant"),
    ]),
  ).toEqual([
    `"Ana" <${ana.email}> is now a moderator.\n`,
    expect.stringMatching(/^1: No player has the address/),
    expect.stringMatching(/^1: Usage/),
  ]);
  expect(await command("list")).toBe(`"Ana" <${ana.email}>\n`);
  expect((await ana.api.moderation.log({})).items).toMatchObject([
    { action: "grant_role", moderatorName: null, targetName: "Ana" },
  ]);

  expect(await command("revoke", ana.email)).toMatch(/no longer/);
  await expectRefusal(ana.api.moderation.counts(), "FORBIDDEN");
});
