import { expect, onTestFinished } from "vitest";

import { createLocalIdentity } from "@edgeball/dev-server/local-identity";
import { signInAs } from "@edgeball/dev-server/test-logins";

import { requiredSettings, run, startSmtp } from "../support/built-server";
import { tablesHolding } from "../support/dump";
import { KREUZBERG } from "../support/places";
import { expectRefusal, idsOf, test, testWith } from "../support/server-test";

test("every sign-in ends, also on another server, and the address starts anew", async ({
  world,
}) => {
  const [ana, ben] = await world.players(2, { rating: 1500 });
  await world.befriend(ana, ben);
  const tablet = await signInAs(world.ctx, ana.email);
  const socket = await world.socket(tablet.token, await world.anotherServer());
  await ana.api.me.remove();
  await expect.poll(() => socket.connected).toBe(false);
  await expectRefusal(world.client(tablet.token).me.get(), "UNAUTHORIZED");

  const { token, hasProfile } = await signInAs(world.ctx, ana.email);
  const api = world.client(token);
  const me = await api.me.create({
    displayName: "Ana",
    level: "intermediate",
    contactPref: "chat_only",
    homePlaceId: KREUZBERG.id,
  });
  expect(hasProfile).toBe(false);
  expect(me.id).not.toBe(ana.id);
  expect(me.rating).toBeLessThan(ana.rating);
  expect(idsOf(await api.friends.list({}))).toEqual([]);
});

test("nobody can pass for a deleted player", async ({ world }) => {
  const { api } = await world.player();
  await expectRefusal(
    api.me.update({ displayName: " deleted  Player" }),
    "BAD_REQUEST",
    /deleted accounts/,
  );
});

test("the operator can delete an account by its address", async ({ world }) => {
  const ana = await world.player();
  const socket = await ana.socket();
  const smtp = await startSmtp();
  onTestFinished(smtp.stop);
  const env = {
    ...process.env,
    ...requiredSettings(world.options.databaseUrl, smtp),
  };
  const command = () =>
    run("npm", ["run", "-s", "account:delete", "--", ana.email.toUpperCase()], {
      env,
    });

  expect((await command()).stdout).toBe(
    `Deleted the account of ${ana.email}.\n`,
  );
  await expect.poll(() => socket.connected).toBe(false);
  await expect(command()).rejects.toMatchObject({
    stderr: `No account has the address ${ana.email}.\n`,
  });
});

const identity = await createLocalIdentity();

testWith({ identity: identity.providers })(
  "Apple's token is revoked, also before there is a profile, or the player is told",
  async ({ world }) => {
    const signIn = async () =>
      world.client(
        (
          await world
            .client()
            .auth.apple(await identity.apple("ana@example.com"))
        ).token,
      );
    const first = await signIn();
    expect(identity.appleGrants.size).toBe(1);
    expect(await first.me.remove()).toEqual({
      ok: true,
      isStillLinkedToApple: false,
    });
    expect(identity.appleGrants.size).toBe(0);

    const second = await signIn();
    await world.sql("update auth_accounts set refresh_token = null");
    expect((await second.me.remove()).isStillLinkedToApple).toBe(true);
    expect(await tablesHolding(world, "ana@example.com")).toEqual([]);
  },
);
