import { PROVIDER_NAMES, type IdentityProvider } from "@edgeball/contract/auth";
import type { IdentitySheets } from "@edgeball/mobile/src/device/device";

/** Stands in for Apple's and Google's sheets: it asks who you are, and the dev server signs for that. */
export function localIdentitySheets(serverUrl: string): IdentitySheets {
  async function ask<Proof>(provider: IdentityProvider): Promise<Proof | null> {
    const email = prompt(
      `This stands in for ${PROVIDER_NAMES[provider]}. Sign in as:`,
      "alex@example.com",
    )?.trim();
    if (!email) return null;
    const query = new URLSearchParams({ email });
    return (
      await fetch(`${serverUrl}/dev/identity/${provider}?${query}`)
    ).json();
  }
  return { apple: () => ask("apple"), google: () => ask("google") };
}
