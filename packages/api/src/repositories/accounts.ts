import { eq, lt } from "drizzle-orm";

import { DELETED_NAME } from "@edgeball/contract/me";
import type { Db } from "@edgeball/db";
import { authUsers, authVerifications } from "@edgeball/db/schema/auth";
import { erasures } from "@edgeball/db/schema/erasures";
import { profiles } from "@edgeball/db/schema/profiles";

export type Erasure = typeof erasures.$inferSelect;

export async function selectAuthId(
  db: Db,
  email: string,
): Promise<string | undefined> {
  const [user] = await db
    .select({ id: authUsers.id })
    .from(authUsers)
    .where(eq(authUsers.email, email));
  return user?.id;
}

export async function lockAccount(db: Db, authId: string): Promise<void> {
  await db
    .select({ id: authUsers.id })
    .from(authUsers)
    .where(eq(authUsers.id, authId))
    .for("update");
}

/** Its sessions, identities, device tokens and remembered answers go with it. */
export async function deleteAccountRows(db: Db, authId: string): Promise<void> {
  const [user] = await db
    .delete(authUsers)
    .where(eq(authUsers.id, authId))
    .returning({ email: authUsers.email });
  if (!user) return;
  await db
    .delete(authVerifications)
    .where(eq(authVerifications.identifier, `sign-in-otp-${user.email}`));
}

/** Unlike `lockProfile`, this waits for every transaction that is adding a row of the player's. */
export async function lockProfileOfAccount(
  db: Db,
  authId: string,
): Promise<{ id: string; photoId: string | null } | undefined> {
  const [profile] = await db
    .select({ id: profiles.id, photoId: profiles.photoId })
    .from(profiles)
    .where(eq(profiles.authId, authId))
    .for("update");
  return profile;
}

export async function anonymiseProfile(
  db: Db,
  id: string,
  deletedAt: Date,
): Promise<void> {
  await db
    .update(profiles)
    .set({
      displayName: DELETED_NAME,
      deletedAt,
      authId: null,
      searchName: "",
      photoId: null,
      neighbourhoodId: null,
      neighbourhood: null,
      cityId: null,
      city: null,
      countryCode: null,
      homeLat: null,
      homeLng: null,
      role: "player",
      mutedKinds: [],
      suspendedAt: null,
      suspensionReason: null,
    })
    .where(eq(profiles.id, id));
}

export async function insertErasure(db: Db, erasure: Erasure): Promise<void> {
  await db.insert(erasures).values(erasure);
}

export const selectErasures = (db: Db, before: Date): Promise<Erasure[]> =>
  db.select().from(erasures).where(lt(erasures.startedAt, before));

export async function deleteErasure(db: Db, profileId: string): Promise<void> {
  await db.delete(erasures).where(eq(erasures.profileId, profileId));
}
