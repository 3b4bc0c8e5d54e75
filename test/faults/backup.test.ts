import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import pg from "pg";
import sharp from "sharp";
import { expect, onTestFinished } from "vitest";

import { createDatabase, dropDatabase } from "@edgeball/dev-server/database";
import { loadDemo } from "@edgeball/dev-server/demo/index";
import { TEST_LOGINS } from "@edgeball/dev-server/demo/players";
import { signInAs } from "@edgeball/dev-server/test-logins";

import {
  requiredSettings,
  run,
  signUpByMail,
  startBuiltServer,
  startSmtp,
} from "../support/built-server";
import { aPortrait } from "../support/pictures";
import { test } from "../support/server-test";
import { throwAwayUrl } from "../support/template";

/** The commands of docs/operating.md. */
async function restoreCopy(sourceUrl) {
  const folder = await mkdtemp(join(tmpdir(), "edgeball-backup-"));
  onTestFinished(() => rm(folder, { recursive: true }));
  const file = join(folder, "edgeball.dump");
  const url = throwAwayUrl();
  await createDatabase(url);
  onTestFinished(() => dropDatabase(url));

  await run("pg_dump", ["--format=custom", `--file=${file}`, sourceUrl]);
  await run("pg_restore", [
    "--no-owner",
    "--single-transaction",
    `--dbname=${url}`,
    file,
  ]);
  return url;
}

async function digestOfEachTable(url) {
  const client = new pg.Client(url);
  await client.connect();
  const digests = {};
  const tables = await client.query(
    "select relid::regclass::text as name from pg_stat_user_tables",
  );
  for (const { name } of tables.rows) {
    const { rows } = await client.query(
      `select md5(string_agg(each::text, '' order by each::text)) from ${name} each`,
    );
    digests[name] = rows[0].md5;
  }
  await client.end();
  return digests;
}

async function whatThePlayerSees(server, token) {
  const api = server.client(token);
  const me = await api.me.get();
  const chats = await api.chats.list({});
  return {
    me,
    chats,
    photo: Buffer.from(
      await (await fetch(server.url + me.photoUrl)).arrayBuffer(),
    ),
    messages: await api.chats.messages({ id: chats.items[0].id }),
    friends: await api.friends.list({}),
    career: await api.matches.career({ id: me.id }),
    places: await api.places.search({ q: "kreuzberg" }),
  };
}

test("a dump restored into an empty database gives the same app, photos included", async ({
  world,
}) => {
  await loadDemo(world.ctx);
  const { token } = await signInAs(world.ctx, TEST_LOGINS[0].email);
  await world.client(token).me.setPhoto({ file: await aPortrait() });
  await world.runJobs();
  const before = await whatThePlayerSees(world, token);
  expect(before.messages.items).not.toEqual([]);
  expect(await sharp(before.photo).metadata()).toMatchObject({
    format: "jpeg",
  });

  const { databaseUrl, secret } = world.options;
  const copyUrl = await restoreCopy(databaseUrl);
  expect(await digestOfEachTable(copyUrl)).toEqual(
    await digestOfEachTable(databaseUrl),
  );

  const smtp = await startSmtp();
  onTestFinished(smtp.stop);
  const restored = await startBuiltServer({
    ...requiredSettings(copyUrl, smtp),
    AUTH_SECRET: secret,
  });
  onTestFinished(() => restored.stop());
  expect(await whatThePlayerSees(restored, token)).toEqual(before);
  expect(await signUpByMail(restored, smtp, "Newcomer")).toMatchObject({
    city: "Berlin",
  });
});
