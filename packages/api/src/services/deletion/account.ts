import type { Deletion } from "@edgeball/contract/me";

import type { Context } from "../../context";
import { rooms } from "../../ports/realtime";
import {
  anonymiseProfile,
  deleteAccountRows,
  insertErasure,
  lockAccount,
  lockProfileOfAccount,
  selectAuthId,
  type Erasure,
} from "../../repositories/accounts";
import { deletePhoto } from "../../repositories/photos";
import { revokeAppleAccess } from "../auth/apple-access";
import { inTransaction } from "../transaction";
import { erase } from "./erase";

/** From its commit on, the player has no name and no sign-in, and triggers refuse new rows of theirs. */
const closeAccount = (
  outer: Context,
  authId: string,
): Promise<Erasure | undefined> =>
  inTransaction(outer, async ({ db, now }) => {
    await lockAccount(db, authId);
    const profile = await lockProfileOfAccount(db, authId);
    await deleteAccountRows(db, authId);
    if (!profile) return undefined;

    const erasure = { profileId: profile.id, startedAt: now() };
    await anonymiseProfile(db, profile.id, erasure.startedAt);
    if (profile.photoId) await deletePhoto(db, profile.photoId);
    await insertErasure(db, erasure);
    return erasure;
  });

export async function deleteAccount(
  ctx: Context,
  authId: string,
): Promise<Deletion> {
  const isRevoked = await revokeAppleAccess(ctx, authId);
  const erasure = await closeAccount(ctx, authId);
  if (erasure) {
    ctx.realtime.disconnect(rooms.player(erasure.profileId));
    await erase(ctx, erasure);
  }
  return { ok: true, isStillLinkedToApple: !isRevoked };
}

/** For the operator. Undefined if no account has the address. */
export async function deleteAccountOf(
  ctx: Context,
  email: string,
): Promise<Deletion | undefined> {
  const authId = await selectAuthId(ctx.db, email);
  return authId ? deleteAccount(ctx, authId) : undefined;
}
