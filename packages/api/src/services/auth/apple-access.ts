import { symmetricDecrypt, symmetricEncrypt } from "better-auth/crypto";

import type { Context } from "../../context";
import {
  selectRefreshTokens,
  updateRefreshToken,
} from "../../repositories/identities";

/** The player has shown who they are by now, so a failure here does not keep them out. */
export async function keepAppleAccess(
  ctx: Context,
  subject: string,
  authorizationCode: string,
): Promise<void> {
  try {
    const grant = await ctx.identity?.apple?.redeem(authorizationCode);
    if (grant?.subject !== subject)
      return ctx.log.warn("Apple's code was for another identity");
    await updateRefreshToken(
      ctx.db,
      { provider: "apple", subject },
      await symmetricEncrypt({ key: ctx.secret, data: grant.refreshToken }),
    );
  } catch (err) {
    ctx.log.error({ err }, "Apple's refresh token not kept");
  }
}

async function revoke(
  ctx: Context,
  sealedToken: string | null,
): Promise<boolean> {
  const apple = ctx.identity?.apple;
  if (!apple || !sealedToken) return false;
  try {
    await apple.revoke(
      await symmetricDecrypt({ key: ctx.secret, data: sealedToken }),
    );
    return true;
  } catch (err) {
    ctx.log.error({ err }, "Apple's access not revoked");
    return false;
  }
}

/**
 * Call it before the account's rows go, and outside a transaction, since it waits for Apple.
 * False means that Apple may still list the app for the player. Apple's rule is to delete all the same.
 */
export async function revokeAppleAccess(
  ctx: Context,
  authId: string,
): Promise<boolean> {
  const sealedTokens = await selectRefreshTokens(ctx.db, authId, "apple");
  const outcomes = await Promise.all(
    sealedTokens.map((token) => revoke(ctx, token)),
  );
  return outcomes.every(Boolean);
}
