import type { KeyObject } from "node:crypto";

import { createRemoteJWKSet, decodeJwt, SignJWT } from "jose";

import type { AppleAccess, IdentityIssuer } from "@edgeball/api/ports/identity";

export const APPLE_ID_URL = "https://appleid.apple.com";
const PATIENCE_MS = 5000;

export interface AppleApp {
  bundleId: string;
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
}

/** The code is Apple's word for the cause, such as "invalid_client", and reaches the log. */
class AppleError extends Error {
  readonly code: string;

  constructor(code: string) {
    super(`Apple answered ${code}`);
    this.code = code;
  }
}

const clientSecret = (app: AppleApp): Promise<string> =>
  new SignJWT()
    .setProtectedHeader({ alg: "ES256", kid: app.keyId })
    .setIssuer(app.teamId)
    .setSubject(app.bundleId)
    .setAudience(APPLE_ID_URL)
    .setIssuedAt()
    .setExpirationTime("5m")
    .sign(app.privateKey);

/** The Sign in with Apple REST API. */
export function appleIdentity(
  serviceUrl: string,
  app: AppleApp,
): IdentityIssuer & AppleAccess {
  async function post(
    path: string,
    fields: Record<string, string>,
  ): Promise<Response> {
    const response = await fetch(new URL(path, serviceUrl), {
      method: "POST",
      body: new URLSearchParams({
        client_id: app.bundleId,
        client_secret: await clientSecret(app),
        ...fields,
      }),
      redirect: "error",
      signal: AbortSignal.timeout(PATIENCE_MS),
    });
    if (response.ok) return response;
    const { error } = (await response.json().catch(() => ({}))) as {
      error?: string;
    };
    throw new AppleError(error ?? String(response.status));
  }

  return {
    audience: [app.bundleId],
    keys: createRemoteJWKSet(new URL("/auth/keys", serviceUrl)),
    async redeem(code) {
      const response = await post("/auth/token", {
        grant_type: "authorization_code",
        code,
      });
      const grant = (await response.json()) as {
        id_token: string;
        refresh_token: string;
      };
      return {
        subject: decodeJwt(grant.id_token).sub,
        refreshToken: grant.refresh_token,
      };
    },
    async revoke(token) {
      await post("/auth/revoke", { token, token_type_hint: "refresh_token" });
    },
  };
}
