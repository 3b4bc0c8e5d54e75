import { expect } from "vitest";

import { expectRefusal, race, test } from "../support/server-test";

async function call(world, player, path, init = {}) {
  const headers = {
    authorization: `Bearer ${player.token}`,
    "content-type": "application/json",
  };
  const response = await fetch(`${world.url}/api${path}`, { headers, ...init });
  return [response.status, await response.json()];
}

test("errors are a code and a message that names the cause", async ({
  world,
}) => {
  const ana = await world.player();
  const patch = (body) => call(world, ana, "/me", { method: "PATCH", body });

  expect(await call(world, ana, "/match-requests?lat=&lng=13")).toEqual([
    400,
    { code: "BAD_REQUEST", message: '"lat" is not valid.' },
  ]);
  expect(await call(world, ana, "/chats?cursor=x")).toEqual([
    400,
    { code: "BAD_REQUEST", message: '"cursor" is not from this list.' },
  ]);
  expect(await call(world, ana, "/chats?limit=101")).toEqual([
    400,
    {
      code: "BAD_REQUEST",
      message: '"limit" is a whole number from 1 to 100.',
    },
  ]);
  expect(await call(world, ana, "/nothing")).toEqual([
    404,
    { code: "NOT_FOUND", message: "There is nothing at this address." },
  ]);
  expect(await patch("{")).toEqual([
    400,
    {
      code: "BAD_REQUEST",
      message: "The request's body or query can't be read.",
    },
  ]);
  expect(
    await patch(JSON.stringify({ displayName: "x".repeat(100_001) })),
  ).toEqual([
    413,
    { code: "PAYLOAD_TOO_LARGE", message: "A request can be up to 100 kB." },
  ]);
});

test("takes a list of types in each usual spelling", async ({ world }) => {
  const [ana, ben] = await world.players(2);
  for (const type of ["match", "training", "casual"])
    await world.post(ana, { type });
  const typesFor = async (query) =>
    (await call(world, ben, `/match-requests?${query}`))[1].items.map(
      ({ type }) => type,
    );

  expect(await typesFor("types=casual")).toEqual(["casual"]);
  for (const query of [
    "types=match,casual",
    "types=match&types=casual",
    "types[]=match&types[]=casual",
  ]) {
    expect(await typesFor(query)).toEqual(["match", "casual"]);
  }
});

test("a create that is retried with its Idempotency-Key makes nothing twice", async ({
  world,
}) => {
  const ana = await world.player();
  const form = {
    type: "match",
    locationId: (await world.table()).id,
    ...world.window(),
  };
  const post = (fields) =>
    ana.api.requests.create(fields, { context: { idempotencyKey: "k1" } });

  await expectRefusal(post({ ...form, ...world.window(-1) }), "BAD_REQUEST");
  const { won } = await race(Array.from({ length: 16 }, () => post(form)));

  expect(won).toEqual(Array(16).fill(won[0]));
  expect(await world.sql("select id from match_requests")).toEqual([
    { id: won[0].id },
  ]);
  await expectRefusal(post({ ...form, type: "casual" }), "CONFLICT");
});

test("describes itself", async ({ world }) => {
  const { paths } = await (await fetch(`${world.url}/api/openapi.json`)).json();
  expect(
    paths["/match-requests"].get.parameters.map(({ name }) => name),
  ).toContain("radiusKm");
  expect(paths["/auth/code"].post.security).toEqual([]);
});

test("a shared link opens the app and reveals nothing", async ({ world }) => {
  const { id } = await world.post(await world.player());
  const madeUp = crypto.randomUUID();
  const pageFor = async (key) =>
    (await fetch(`${world.url}/open/request/${key}`)).text();

  expect(await pageFor(id)).toContain(`href="edgeball://request/${id}"`);
  expect((await pageFor(id)).replaceAll(id, madeUp)).toBe(
    await pageFor(madeUp),
  );
  expect(
    (await fetch(`${world.url}/open/request/%22%3E%3Cscript%3E`)).status,
  ).toBe(404);
});

test("a read takes its path's fields over the query's, and sends only what the contract names", async ({
  world,
}) => {
  const [ana, ben] = await world.players(2);
  const [, profile] = await call(
    world,
    ana,
    `/profiles/${ben.id}/?id=${ana.id}`,
  );
  expect(profile.id).toBe(ben.id);
  expect(profile).not.toHaveProperty("isBlocked");
});
