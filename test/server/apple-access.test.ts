import { expect, onTestFinished, test } from "vitest";

import { revokeAppleAccess } from "@edgeball/api/services/auth/apple-access";
import { authenticate } from "@edgeball/api/services/auth/sessions";
import { appleIdentity } from "@edgeball/server/identity/apple";

import { startAppleMock } from "../support/apple-mock";
import { recordedLog } from "../support/recorded-log";
import { expectRefusal } from "../support/server-test";
import { createWorld } from "../support/world";

/** The production client for Apple, pointed at the mock. */
async function setUp(appChanges = {}) {
  const apple = await startAppleMock();
  const { log, logged } = recordedLog("warn");
  const world = await createWorld({
    identity: {
      apple: appleIdentity(apple.url, { ...apple.app, ...appChanges }),
    },
    log,
  });
  onTestFinished(async () => {
    await world.stop();
    apple.stop();
  });
  return {
    apple,
    world,
    logged,
    grants: apple.local.appleGrants,
    signIn: async (email, changes) =>
      world
        .client()
        .auth.apple({ ...(await apple.local.apple(email)), ...changes }),
    revoke: async ({ token }) =>
      revokeAppleAccess(
        world.ctx,
        (await authenticate(world.ctx, token)).authId,
      ),
  };
}

test("keeps the refresh token encrypted, and revokes that player's alone", async () => {
  const { world, grants, signIn, revoke } = await setUp();
  const ana = await signIn("ana@example.com");
  await signIn("ben@example.com");
  const [ofAna, ofBen] = grants;
  expect(
    JSON.stringify(await world.sql("select * from auth_accounts")),
  ).not.toContain(ofAna);

  expect(await revoke(ana)).toBe(true);
  expect([...grants]).toEqual([ofBen]);
  expect(await revoke(ana)).toBe(true);
});

test("a player who never used Apple has nothing to revoke", async () => {
  const { apple, world, revoke } = await setUp();
  apple.isDown = true;
  expect(await revoke(await world.player())).toBe(true);
});

test("while Apple is down, sign-in goes on with the known keys, and revoking says that it failed", async () => {
  const { apple, grants, signIn, revoke } = await setUp();
  await signIn("ana@example.com");

  apple.isDown = true;
  const ana = await signIn("ana@example.com");
  expect(await revoke(ana)).toBe(false);

  apple.isDown = false;
  expect(await revoke(ana)).toBe(true);
  expect(grants.size).toBe(0);
});

test("without Apple's keys nobody gets in, and the log says why", async () => {
  const { apple, logged, signIn } = await setUp();
  apple.isDown = true;
  await expectRefusal(signIn("ana@example.com"), "BAD_REQUEST", /Try again/);
  expect(logged).toMatchObject([
    { msg: "signing key not found", provider: "apple" },
  ]);
});

test("a wrong key id shows in the log under Apple's own word", async () => {
  const { logged, signIn, revoke } = await setUp({ keyId: "ANOTHERKEY" });
  expect(await revoke(await signIn("ana@example.com"))).toBe(false);
  expect(logged).toMatchObject([{ err: { code: "invalid_client" } }]);
});

test("another identity's code is not kept", async () => {
  const { apple, world, signIn } = await setUp();
  const { authorizationCode } = await apple.local.apple("ben@example.com");
  await signIn("ana@example.com", { authorizationCode });
  expect(await world.sql("select refresh_token from auth_accounts")).toEqual([
    { refresh_token: null },
  ]);
});
