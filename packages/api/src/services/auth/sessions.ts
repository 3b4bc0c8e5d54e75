import { timingSafeEqual } from "node:crypto";

import { LRUCache } from "lru-cache";

import type { SignedIn } from "@edgeball/contract/auth";
import { Refusal } from "@edgeball/contract/errors";

import type { AccountContext, Context } from "../../context";
import { hmac } from "../../lib/hmac";
import { rooms } from "../../ports/realtime";
import {
  deleteSession,
  selectSession,
  type Session,
  type Viewer,
} from "../../repositories/sessions";
import { afterCommit } from "../transaction";
import { RENEW_AFTER, SESSION_LIFE } from "./better-auth";

export type { Session };

/** Takes Better Auth's answer to a sign-in by any route. */
export async function finishSignIn(
  ctx: Context,
  { headers }: { headers: Headers },
): Promise<SignedIn> {
  const token = headers.get("set-auth-token") ?? "";
  const { viewer } = await authenticate(ctx, token);
  return { token, hasProfile: viewer !== null };
}

// A player's calls come in bursts, and their signature need not be worked out for each.
const secretsThatSigned = new LRUCache<string, string>({
  maxSize: 1_000_000,
  sizeCalculation: (_secret, signedToken) => signedToken.length,
});

/** The table holds tokens without their signature, so a copy of it signs nobody in. */
function unsign(secret: string, signedToken: string): string | undefined {
  const [token = "", signature = ""] = signedToken.split(".");
  if (secretsThatSigned.get(signedToken) === secret) return token;

  const expected = hmac(secret, token);
  const given = Buffer.from(signature, "base64");
  if (given.length !== expected.length || !timingSafeEqual(given, expected))
    return undefined;
  secretsThatSigned.set(signedToken, secret);
  return token;
}

/** One prepared join, at a tenth of the cost of Better Auth's `getSession`. */
export async function authenticate(
  ctx: Context,
  signedToken: string,
): Promise<Session> {
  const token = unsign(ctx.secret, signedToken);
  const session = token ? await selectSession(ctx.db, token) : undefined;
  // Better Auth dates sessions by the system clock, so they are judged by it too.
  const lifeLeft = session ? session.expiresAt.getTime() - Date.now() : 0;
  if (!session || lifeLeft <= 0)
    throw new Refusal("UNAUTHORIZED", "Please sign in again.");

  if (session.viewer?.suspendedAt) {
    throw new Refusal(
      "SUSPENDED",
      `Your account is suspended: ${session.viewer.suspensionReason}`,
    );
  }
  if (lifeLeft < SESSION_LIFE - RENEW_AFTER) {
    await ctx.auth.api.getSession({
      headers: new Headers({ authorization: `Bearer ${signedToken}` }),
    });
  }
  return session;
}

export function viewerOf(session: Session): Viewer {
  if (!session.viewer)
    throw new Refusal("PROFILE_REQUIRED", "Set up your profile first.");
  return session.viewer;
}

export async function signOut(ctx: AccountContext): Promise<void> {
  await deleteSession(ctx.db, ctx.account.sessionId);
  afterCommit(ctx, () =>
    ctx.realtime.disconnect(rooms.session(ctx.account.sessionId)),
  );
}
