import { createHash } from "node:crypto";

import { isAPIError } from "better-auth/api";
import { verifyProviderIdToken } from "better-auth/oauth2";
import { decodeJwt } from "jose";

import {
  IDENTITY_PROVIDERS,
  PROVIDER_NAMES,
  type AppleProof,
  type GoogleProof,
  type IdentityProvider,
  type SignedIn,
} from "@edgeball/contract/auth";
import { Refusal } from "@edgeball/contract/errors";
import { SECOND } from "@edgeball/rules/time";

import type { Context } from "../../context";
import {
  selectLinkedEmail,
  spendIdentityToken,
} from "../../repositories/identities";
import { keepAppleAccess } from "./apple-access";
import { finishSignIn } from "./sessions";

interface Claims {
  sub: string;
  exp: number;
  email?: string;
  /** Apple sends either form. */
  email_verified?: boolean | "true" | "false";
}

const sha256 = (text: string): string =>
  createHash("sha256").update(text).digest("hex");

export const offeredProviders = (ctx: Context): IdentityProvider[] =>
  IDENTITY_PROVIDERS.filter((provider) => ctx.identity?.[provider]);

/** Checks signature, issuer, audience, age and nonce, and that the token is used for the first time. */
async function acceptToken(
  ctx: Context,
  provider: IdentityProvider,
  token: string,
  nonce?: string,
): Promise<Claims> {
  const name = PROVIDER_NAMES[provider];
  const { socialProviders } = await ctx.auth.$context;
  const verifier = socialProviders.find(({ id }) => id === provider);
  if (!verifier)
    throw new Refusal(
      "NOT_FOUND",
      `Sign-in with ${name} isn't available. Use an e-mail code.`,
    );

  if (await verifyProviderIdToken(verifier, token, nonce)) {
    const claims = decodeJwt<Claims>(token);
    const isFirstUse = await spendIdentityToken(ctx.db, {
      // Without the signature, which can be spelt in several ways.
      digest: sha256(token.slice(0, token.lastIndexOf("."))),
      expiresAt: new Date(claims.exp * SECOND),
    });
    if (isFirstUse) return claims;
  }
  throw new Refusal(
    "BAD_REQUEST",
    `We couldn't confirm your ${name} sign-in. Try again, or use an e-mail code.`,
  );
}

async function signInWithToken(
  ctx: Context,
  provider: IdentityProvider,
  token: string,
  nonce?: string,
): Promise<{ signedIn: SignedIn; subject: string }> {
  const claims = await acceptToken(ctx, provider, token, nonce);
  const subject = claims.sub;

  // Better Auth would open an account for an address that nobody has shown to be theirs.
  const isVerified = claims.email && String(claims.email_verified) === "true";
  if (!isVerified && !(await selectLinkedEmail(ctx.db, { provider, subject })))
    throw new Refusal(
      "BAD_REQUEST",
      `${PROVIDER_NAMES[provider]} gave us no verified e-mail address for you. Use an e-mail code.`,
    );

  const answer = await ctx.auth.api
    .signInSocial({
      body: { provider, idToken: { token } },
      returnHeaders: true,
    })
    .catch((err: unknown) => {
      // The token is good, so this is how Better Auth reports a failed query.
      if (!isAPIError(err)) throw err;
      ctx.log.error({ err, provider }, "account not opened");
      throw new Refusal(
        "SERVICE_UNAVAILABLE",
        "We couldn't sign you in just now. Please try again.",
      );
    });
  return { signedIn: await finishSignIn(ctx, answer), subject };
}

export const signInWithGoogle = async (
  ctx: Context,
  { idToken }: GoogleProof,
): Promise<SignedIn> =>
  (await signInWithToken(ctx, "google", idToken)).signedIn;

export async function signInWithApple(
  ctx: Context,
  { idToken, nonce, authorizationCode }: AppleProof,
): Promise<SignedIn> {
  // Hashed here, since Better Auth would also take the hash that the token itself shows.
  const { signedIn, subject } = await signInWithToken(
    ctx,
    "apple",
    idToken,
    sha256(nonce),
  );
  await keepAppleAccess(ctx, subject, authorizationCode);
  return signedIn;
}
