import { createRemoteJWKSet } from "jose";

import type { IdentityProviders } from "@edgeball/api/ports/identity";
import type { ServerSettings } from "@edgeball/env";

import { APPLE_ID_URL, appleIdentity } from "./apple";

const GOOGLE_KEYS_URL = "https://www.googleapis.com/oauth2/v3/certs";

/** The providers that have settings. Their keys are fetched at the first sign-in, and cached. */
export const identityProviders = ({
  apple,
  GOOGLE_CLIENT_IDS,
}: ServerSettings): IdentityProviders => ({
  apple:
    apple &&
    appleIdentity(APPLE_ID_URL, {
      bundleId: apple.APPLE_BUNDLE_ID,
      teamId: apple.APPLE_TEAM_ID,
      keyId: apple.APPLE_KEY_ID,
      privateKey: apple.APPLE_PRIVATE_KEY,
    }),
  google: GOOGLE_CLIENT_IDS && {
    audience: GOOGLE_CLIENT_IDS,
    keys: createRemoteJWKSet(new URL(GOOGLE_KEYS_URL)),
  },
});
