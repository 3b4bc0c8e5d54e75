import { and, eq, isNull, sql, type SQL } from "drizzle-orm";
import type { AnyPgColumn } from "drizzle-orm/pg-core";

import type { Me } from "@edgeball/contract/me";
import type { Db } from "@edgeball/db";
import { authUsers } from "@edgeball/db/schema/auth";
import { profiles } from "@edgeball/db/schema/profiles";

import { photoUrl } from "./photos";
import { prepared } from "./prepared";
import { iso, only, param } from "./sql";

export type ProfileRow = typeof profiles.$inferSelect;
export type NewProfile = typeof profiles.$inferInsert;

type ShownField = "id" | "displayName" | "rating" | "ratedMatches";

/** Selects a `Player` from `profiles` or an alias of it. */
export const playerColumns = <
  Table extends Record<ShownField | "photoId", AnyPgColumn>,
>(
  table: Table,
): Pick<Table, ShownField> & { photoUrl: SQL<string | null> } => ({
  id: table.id,
  displayName: table.displayName,
  photoUrl: photoUrl(table.photoId),
  rating: table.rating,
  ratedMatches: table.ratedMatches,
});

// Only a deleted profile has no home, and it has no session either.
export const homeColumns = {
  homeLat: sql<number>`${profiles.homeLat}`,
  homeLng: sql<number>`${profiles.homeLng}`,
};

export const isActive = sql<boolean>`(${profiles.deletedAt} is null and ${profiles.suspendedAt} is null)`;

const ownProfile = prepared("own_profile", (db) =>
  db
    .select({
      ...playerColumns(profiles),
      ...homeColumns,
      email: authUsers.email,
      level: profiles.level,
      contactPref: profiles.contactPref,
      role: profiles.role,
      homePlaceId: sql<string>`coalesce(${profiles.neighbourhoodId}, ${profiles.cityId})`,
      neighbourhood: profiles.neighbourhood,
      city: sql<string>`${profiles.city}`,
      countryCode: sql<string>`${profiles.countryCode}`,
      mutedKinds: profiles.mutedKinds,
      createdAt: iso(profiles.createdAt),
    })
    .from(profiles)
    .innerJoin(authUsers, eq(authUsers.id, profiles.authId))
    .where(eq(profiles.id, param("id"))),
);

export async function selectMe(db: Db, id: string): Promise<Me | undefined> {
  const [me] = await ownProfile(db, { id });
  return me;
}

/** Undefined if the account has a profile already. */
export async function insertProfile(
  db: Db,
  profile: NewProfile,
): Promise<string | undefined> {
  const [created] = await db
    .insert(profiles)
    .values(profile)
    .onConflictDoNothing()
    .returning({ id: profiles.id });
  return created?.id;
}

/** A deleted profile stays as it is. */
export async function updateProfileRow(
  db: Db,
  id: string,
  changes: Partial<NewProfile>,
): Promise<void> {
  if (Object.values(changes).every((value) => value === undefined)) return;
  await db
    .update(profiles)
    .set(changes)
    .where(and(eq(profiles.id, id), isNull(profiles.deletedAt)));
}

const lockedProfiles = prepared("locked_profiles", (db) =>
  db
    .select()
    .from(profiles)
    .where(sql`${profiles.id} = any(${param("ids")})`)
    .orderBy(profiles.id)
    .for("no key update"),
);

/**
 * Whatever concerns a player or a pair starts here, so such changes take turns.
 * Id order prevents deadlocks, and NO KEY lets foreign keys through.
 */
export const lockProfiles = (db: Db, ids: string[]): Promise<ProfileRow[]> =>
  lockedProfiles(db, { ids });

export const lockProfile = (db: Db, id: string): Promise<ProfileRow> =>
  lockProfiles(db, [id]).then(only);
