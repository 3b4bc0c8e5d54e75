import type { Context } from "@edgeball/api";
import { verifyCode } from "@edgeball/api/services/auth/codes";
import type { SignedIn } from "@edgeball/contract/auth";

import { TEST_LOGINS } from "./demo/players";
import type { DevRoutes } from "./dev-routes";

/** Signs in through a real code, without the trip through the mail. */
export async function signInAs(ctx: Context, email: string): Promise<SignedIn> {
  return verifyCode(
    ctx,
    email,
    await ctx.auth.api.createVerificationOTP({
      body: { email, type: "sign-in" },
    }),
  );
}

export const testLoginRoutes = (ctx: Context): DevRoutes => ({
  "/dev/logins": () => TEST_LOGINS,
  "/dev/sign-in": (query) => signInAs(ctx, query.get("email") ?? ""),
});
