import { decodeJwt, UnsecuredJWT } from "jose";
import { expect } from "vitest";

import { createLocalIdentity } from "@edgeball/dev-server/local-identity";

import { expectRefusal, race, testWith } from "../support/server-test";

const local = await createLocalIdentity();
const test = testWith({ identity: local.providers });
const email = "ana@example.com";
const seconds = (fromNow) => Math.floor(Date.now() / 1000) + fromNow;

const signIn = async (world, provider, address, claims) =>
  world.client().auth[provider](await local[provider](address, claims));

const profileIdOf = async (world, { token }) =>
  (await world.client(token).me.get()).id;

for (const provider of ["apple", "google"]) {
  test(`${provider}: a verified address leads to the account that a code made`, async ({
    world,
  }) => {
    const player = await world.player();
    const signedIn = await signIn(world, provider, player.email.toUpperCase());

    expect(signedIn.hasProfile).toBe(true);
    expect(await profileIdOf(world, signedIn)).toBe(player.id);
  });

  test(`${provider}: a token that is not the provider's, not for us or not current opens nothing`, async ({
    world,
  }) => {
    const good = await local[provider](email);
    const proofs = await Promise.all([
      (await createLocalIdentity())[provider](email),
      local[provider](email, { iss: "https://issuer.test" }),
      local[provider](email, { aud: "another.app" }),
      local[provider](email, { iat: seconds(-900), exp: seconds(-300) }),
      local[provider](email, { exp: undefined }),
      { ...good, idToken: new UnsecuredJWT(decodeJwt(good.idToken)).encode() },
      { ...good, idToken: "a.b.c" },
      { ...good, idToken: "\0" },
    ]);

    for (const proof of proofs)
      await expectRefusal(
        world.client().auth[provider](proof),
        "BAD_REQUEST",
        /couldn't confirm/,
      );
    expect(await world.sql("select from auth_users")).toEqual([]);
  });

  test(`${provider}: a token works once, also at the same moment, respelt or after a clean-up`, async ({
    world,
  }) => {
    const proof = await local[provider](email);
    const use = (idToken = proof.idToken) =>
      world.client().auth[provider]({ ...proof, idToken });

    const { won, refused } = await race([use(), use(), use()]);
    expect([won.length, refused]).toEqual([1, ["BAD_REQUEST", "BAD_REQUEST"]]);

    await world.runJobs();
    await expectRefusal(use(), "BAD_REQUEST");
    await expectRefusal(use(`${proof.idToken}==`), "BAD_REQUEST");
  });

  test(`${provider}: an unverified address neither makes nor opens an account`, async ({
    world,
  }) => {
    const player = await world.player();
    for (const address of [email, player.email])
      for (const claims of [
        { email_verified: false },
        { email_verified: "false" },
        { email_verified: undefined },
        { email: undefined },
      ])
        await expectRefusal(
          signIn(world, provider, address, claims),
          "BAD_REQUEST",
          /no verified e-mail/,
        );

    expect(await world.sql("select email from auth_users")).toEqual([
      { email: player.email },
    ]);
    expect(await world.sql("select from auth_accounts")).toEqual([]);
  });

  test(`${provider}: a returning player is known without an address, or with a new one`, async ({
    world,
  }) => {
    const [player, other] = await world.players(2);
    await signIn(world, provider, player.email, {
      sub: "001",
      email_verified: "true",
    });

    for (const claims of [
      { email: undefined, email_verified: undefined },
      { email: other.email },
    ]) {
      const signedIn = await signIn(world, provider, "", {
        sub: "001",
        ...claims,
      });
      expect(await profileIdOf(world, signedIn)).toBe(player.id);
    }
  });
}

test("Apple, Google and a code share one new account, which keeps nothing else of the tokens", async ({
  world,
}) => {
  const extras = { name: "Ana Realname", picture: "https://pictures.test/ana" };
  expect(await signIn(world, "google", email, extras)).toMatchObject({
    hasProfile: false,
  });
  await signIn(world, "google", email, extras);
  await signIn(world, "apple", email, extras);
  await world.client().auth.sendCode({ email });
  await world
    .client()
    .auth.verifyCode({ email, code: world.mailbox.latestCode(email) });

  expect(await world.sql("select email, name, image from auth_users")).toEqual([
    { email, name: "", image: null },
  ]);
  expect(await world.sql("select id_token from auth_accounts")).toEqual([
    { id_token: null },
    { id_token: null },
  ]);
  expect(await world.sql("select from auth_sessions")).toHaveLength(4);
});

test("Apple's token is no use without the nonce that only the phone knows", async ({
  world,
}) => {
  const proof = await local.apple(email);
  for (const wrong of [
    { ...proof, nonce: "another" },
    { ...proof, nonce: decodeJwt(proof.idToken).nonce },
    await local.apple(email, { nonce: undefined }),
  ])
    await expectRefusal(world.client().auth.apple(wrong), "BAD_REQUEST");
  await expectRefusal(world.client().auth.google(proof), "BAD_REQUEST");

  await expect(world.client().auth.apple(proof)).resolves.toHaveProperty(
    "token",
  );
});

test("a suspended player is told why", async ({ world }) => {
  const player = await world.player();
  await world.sql(
    "update profiles set suspended_at = now(), suspension_reason = 'Spam'",
  );
  await expectRefusal(
    signIn(world, "google", player.email),
    "SUSPENDED",
    /Spam/,
  );
});

testWith({ identity: { google: local.providers.google } })(
  "only a provider that is set up is offered",
  async ({ world }) => {
    expect(await world.client().auth.providers()).toEqual({
      providers: ["google"],
    });
    await expectRefusal(
      signIn(world, "apple", email),
      "NOT_FOUND",
      /Apple isn't available/,
    );
  },
);
