import { createLocalIdentity } from "@edgeball/dev-server/local-identity";

import { tap } from "./browser-test";

/** Playwright fixtures for a server that has Apple, Google and a support address. */
export const withProviders = {
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  async server({}, use) {
    const { providers, routes } = await createLocalIdentity();
    await use({
      identity: providers,
      operator: { email: "support@example.com" },
      devRoutes: routes,
    });
  },
};

export async function continueWith(page, provider, email) {
  page.once("dialog", (dialog) => dialog.accept(email));
  await tap(page, `Continue with ${provider}`);
}
