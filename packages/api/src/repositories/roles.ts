import { and, eq, isNull, type SQL } from "drizzle-orm";

import type { Db } from "@edgeball/db";
import { authUsers } from "@edgeball/db/schema/auth";
import { profiles } from "@edgeball/db/schema/profiles";

import type { ProfileRow } from "./profiles";

export type RoleHolder = Pick<ProfileRow, "id" | "displayName" | "role"> & {
  email: string;
};

const holdersWhere = (db: Db, condition: SQL): Promise<RoleHolder[]> =>
  db
    .select({
      id: profiles.id,
      displayName: profiles.displayName,
      role: profiles.role,
      email: authUsers.email,
    })
    .from(profiles)
    .innerJoin(authUsers, eq(authUsers.id, profiles.authId))
    .where(and(isNull(profiles.deletedAt), condition))
    .orderBy(authUsers.email);

export const selectModerators = (db: Db): Promise<RoleHolder[]> =>
  holdersWhere(db, eq(profiles.role, "moderator"));

export async function selectRoleHolder(
  db: Db,
  email: string,
): Promise<RoleHolder | undefined> {
  const [holder] = await holdersWhere(db, eq(authUsers.email, email));
  return holder;
}
