import { createHash, randomUUID } from "node:crypto";

import {
  createLocalJWKSet,
  exportJWK,
  generateKeyPair,
  SignJWT,
  type JSONWebKeySet,
  type JWTPayload,
} from "jose";

import type { IdentityProviders } from "@edgeball/api/ports/identity";
import type { AppleProof, GoogleProof } from "@edgeball/contract/auth";
import { SECOND } from "@edgeball/rules/time";

import type { DevRoutes } from "./dev-routes";

export const LOCAL_AUDIENCE = {
  apple: "app.edgeball",
  google: "local.apps.googleusercontent.com",
};

export interface LocalIdentity {
  providers: Required<IdentityProviders>;
  routes: DevRoutes;
  publicKeys: JSONWebKeySet;
  /** The refresh tokens that were given out and not revoked. */
  appleGrants: Set<string>;
  /** What the provider's sheet gives a phone. `claims` replace the usual ones. */
  apple(email: string, claims?: JWTPayload): Promise<AppleProof>;
  google(email: string, claims?: JWTPayload): Promise<GoogleProof>;
}

const sha256 = (text: string): string =>
  createHash("sha256").update(text).digest("hex");

/** Stands in for Apple and Google. It signs tokens like theirs with a key of its own, so the server's real checks run. */
export async function createLocalIdentity(): Promise<LocalIdentity> {
  const header = { alg: "RS256", kid: "local" };
  const { publicKey, privateKey } = await generateKeyPair(header.alg);
  const publicKeys = { keys: [{ ...(await exportJWK(publicKey)), ...header }] };
  const keys = createLocalJWKSet(publicKeys);
  const subjectsByCode = new Map<string, string>();
  const appleGrants = new Set<string>();

  function sign(email: string, claims: JWTPayload): Promise<string> {
    const iat = Math.floor(Date.now() / SECOND);
    const usual = {
      sub: sha256(email),
      jti: randomUUID(),
      iat,
      exp: iat + 600,
    };
    return new SignJWT({ ...usual, email, email_verified: true, ...claims })
      .setProtectedHeader(header)
      .sign(privateKey);
  }

  async function apple(
    email: string,
    claims: JWTPayload = {},
  ): Promise<AppleProof> {
    const nonce = randomUUID();
    const authorizationCode = randomUUID();
    subjectsByCode.set(authorizationCode, claims.sub ?? sha256(email));
    const idToken = await sign(email, {
      iss: "https://appleid.apple.com",
      aud: LOCAL_AUDIENCE.apple,
      nonce: sha256(nonce),
      ...claims,
    });
    return { idToken, nonce, authorizationCode };
  }

  const google = async (
    email: string,
    claims: JWTPayload = {},
  ): Promise<GoogleProof> => ({
    idToken: await sign(email, {
      iss: "https://accounts.google.com",
      aud: LOCAL_AUDIENCE.google,
      ...claims,
    }),
  });

  return {
    apple,
    google,
    publicKeys,
    appleGrants,
    routes: {
      "/dev/identity/apple": (query) => apple(query.get("email") ?? ""),
      "/dev/identity/google": (query) => google(query.get("email") ?? ""),
    },
    providers: {
      google: { audience: [LOCAL_AUDIENCE.google], keys },
      apple: {
        audience: [LOCAL_AUDIENCE.apple],
        keys,
        async redeem(code) {
          const subject = subjectsByCode.get(code);
          if (!subjectsByCode.delete(code)) throw new Error("invalid_grant");
          const refreshToken = randomUUID();
          appleGrants.add(refreshToken);
          return { subject, refreshToken };
        },
        revoke: async (refreshToken) => void appleGrants.delete(refreshToken),
      },
    },
  };
}
