import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { afterAll, beforeAll, expect, onTestFinished, test } from "vitest";

import { createDatabase } from "@edgeball/dev-server/database";

import {
  buildServer,
  requiredSettings,
  signUpByMail,
  startBuiltServer,
  startSmtp,
} from "../support/built-server";
import { aPortrait } from "../support/pictures";
import { throwAwayUrl } from "../support/template";

const databaseUrl = throwAwayUrl();
const smtp = await startSmtp();
const settings = requiredSettings(databaseUrl, smtp);

beforeAll(() => Promise.all([buildServer(), createDatabase(databaseUrl)]));
afterAll(smtp.stop);

test.each(Object.keys(settings))(
  "the built server names a missing %s, in one line",
  async (name) => {
    await expect(
      startBuiltServer({ ...settings, [name]: undefined }),
    ).rejects.toMatchObject({
      code: 1,
      message: expect.stringMatching(`^${name} is missing: set it to [^\n]+$`),
    });
  },
);

test("it reads a .env file, under the environment", async () => {
  const folder = await mkdtemp(join(tmpdir(), "edgeball-"));
  onTestFinished(() => rm(folder, { recursive: true }));
  await writeFile(
    join(folder, ".env"),
    "AUTH_SECRET=short\nTRUST_PROXY=many\n",
  );
  await expect(startBuiltServer(settings, folder)).rejects.toThrow(
    /^TRUST_PROXY is not valid[^\n]+$/,
  );
});

test(
  "with five settings it sets up an empty database, signs a player in by mail, and stops cleanly",
  { timeout: 240_000 },
  async () => {
    const server = await startBuiltServer(settings);
    onTestFinished(() => server.stop("SIGKILL"));
    expect(await server.client().system.health()).toEqual({ ok: true });
    expect(await server.client().auth.providers()).toEqual({ providers: [] });

    const ana = await signUpByMail(server, smtp, "Ana");
    expect(ana).toMatchObject({ neighbourhood: "Kreuzberg", city: "Berlin" });
    expect(smtp.mails).toEqual([
      {
        to: [ana.email],
        raw: expect.stringContaining("From: Edgeball <hello@edgeball.test>"),
      },
    ]);

    const { photoUrl } = await server
      .client(ana.token)
      .me.setPhoto({ file: await aPortrait() });
    const get = (path) => fetch(server.url + path);
    expect(Object.fromEntries((await get(photoUrl)).headers)).toMatchObject({
      "content-type": "image/jpeg",
      "cache-control": expect.stringContaining("max-age"),
      "x-content-type-options": "nosniff",
    });
    expect(await (await get("/about/support")).text()).toContain(
      "mailto:hello@edgeball.test",
    );
    expect(
      (await (await get("/api/openapi.json")).json()).paths,
    ).toHaveProperty("/auth/apple");
    for (const path of [
      "/dev/logins",
      "/dev/mail",
      `/dev/sign-in?email=${ana.email}`,
    ])
      expect((await get(path)).status).toBe(404);

    expect(await server.stop()).toBe(0);
    const messages = server.lines.map((line) => JSON.parse(line).msg);
    expect([...new Set(messages)]).toEqual([
      "listening",
      "request",
      "stopping",
      "stopped",
    ]);
  },
);
