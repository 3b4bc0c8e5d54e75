import { drizzleAdapter } from "better-auth/adapters/drizzle";
import { eq } from "drizzle-orm";

import type { Player } from "@edgeball/contract/profiles";
import type { Db } from "@edgeball/db";
import {
  authAccounts,
  authSessions,
  authUsers,
  authVerifications,
} from "@edgeball/db/schema/auth";
import { profiles } from "@edgeball/db/schema/profiles";

import { prepared } from "./prepared";
import { homeColumns, playerColumns, type ProfileRow } from "./profiles";
import { param } from "./sql";

export interface Account {
  authId: string;
  sessionId: string;
}

/** The signed-in player, as read at the start of this call. */
export interface Viewer
  extends
    Player,
    Pick<ProfileRow, "role" | "suspendedAt" | "suspensionReason"> {
  homeLat: number;
  homeLng: number;
}

export const authStorage = (db: Db): ReturnType<typeof drizzleAdapter> =>
  drizzleAdapter(db, {
    provider: "pg",
    schema: {
      user: authUsers,
      session: authSessions,
      account: authAccounts,
      verification: authVerifications,
    },
  });

const viewerColumns = {
  ...playerColumns(profiles),
  ...homeColumns,
  role: profiles.role,
  suspendedAt: profiles.suspendedAt,
  suspensionReason: profiles.suspensionReason,
};

const sessionByToken = prepared("session_by_token", (db) =>
  db
    .select({
      authId: authSessions.userId,
      sessionId: authSessions.id,
      expiresAt: authSessions.expiresAt,
      viewer: viewerColumns,
    })
    .from(authSessions)
    .leftJoin(profiles, eq(profiles.authId, authSessions.userId))
    .where(eq(authSessions.token, param("token"))),
);

export interface Session extends Account {
  expiresAt: Date;
  viewer: Viewer | null;
}

export async function selectSession(
  db: Db,
  token: string,
): Promise<Session | undefined> {
  const [session] = await sessionByToken(db, { token });
  return session;
}

export async function selectViewer(
  db: Db,
  profileId: string,
): Promise<Viewer | undefined> {
  const [viewer] = await db
    .select(viewerColumns)
    .from(profiles)
    .where(eq(profiles.id, profileId));
  return viewer;
}

export async function deleteSession(db: Db, sessionId: string): Promise<void> {
  await db.delete(authSessions).where(eq(authSessions.id, sessionId));
}
