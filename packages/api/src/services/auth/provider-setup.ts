import type { BetterAuthOptions, BetterAuthPlugin } from "better-auth";
import type { Logger } from "pino";

import type { IdentityProvider } from "@edgeball/contract/auth";
import type { Db } from "@edgeball/db";

import type { IdentityProviders } from "../../ports/identity";
import { selectLinkedEmail } from "../../repositories/identities";

export function providerOptions(
  db: Db,
  providers: IdentityProviders,
): BetterAuthOptions["socialProviders"] {
  const optionsOf = (provider: IdentityProvider) =>
    providers[provider] && {
      clientId: providers[provider].audience,
      mapProfileToUser: async ({
        sub,
        email,
      }: {
        sub: string;
        email?: string;
      }) => ({
        // Apple may leave the address out after the first sign-in.
        email:
          email ?? (await selectLinkedEmail(db, { provider, subject: sub })),
        // Players choose their own name and photo, so the provider's are not stored.
        name: "",
        image: undefined,
      }),
    };
  return { apple: optionsOf("apple"), google: optionsOf("google") };
}

/** Makes Better Auth's checks use the keys that were handed in. Its own fetches them at each sign-in. */
export const handedInKeys = (providers: IdentityProviders, log: Logger) =>
  ({
    id: "handed-in-keys",
    init({ socialProviders }): void {
      for (const { id, idToken } of socialProviders) {
        const issuer = providers[id as IdentityProvider];
        if (!issuer || !idToken || !("jwks" in idToken))
          throw new Error(`Better Auth takes no keys for ${id}`);
        idToken.jwks = async (header, token) => {
          try {
            return await issuer.keys(header, token);
          } catch (err) {
            log.warn({ err, provider: id }, "signing key not found");
            throw err;
          }
        };
      }
    },
  }) satisfies BetterAuthPlugin;
