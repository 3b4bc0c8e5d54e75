import { and, eq, type SQL } from "drizzle-orm";

import type { IdentityProvider } from "@edgeball/contract/auth";
import type { Db } from "@edgeball/db";
import {
  authAccounts,
  authUsers,
  spentIdentityTokens,
} from "@edgeball/db/schema/auth";

/** A person as Apple or Google knows them. */
export interface Identity {
  provider: IdentityProvider;
  subject: string;
}

const isIdentity = ({ provider, subject }: Identity): SQL | undefined =>
  and(
    eq(authAccounts.providerId, provider),
    eq(authAccounts.accountId, subject),
  );

/** The address of the account that this identity has signed in to before. */
export async function selectLinkedEmail(
  db: Db,
  identity: Identity,
): Promise<string | undefined> {
  const [user] = await db
    .select({ email: authUsers.email })
    .from(authAccounts)
    .innerJoin(authUsers, eq(authUsers.id, authAccounts.userId))
    .where(isIdentity(identity));
  return user?.email;
}

/** False if the token was spent before. */
export async function spendIdentityToken(
  db: Db,
  token: typeof spentIdentityTokens.$inferInsert,
): Promise<boolean> {
  const { rowCount } = await db
    .insert(spentIdentityTokens)
    .values(token)
    .onConflictDoNothing();
  return rowCount === 1;
}

export async function updateRefreshToken(
  db: Db,
  identity: Identity,
  refreshToken: string,
): Promise<void> {
  await db
    .update(authAccounts)
    .set({ refreshToken })
    .where(isIdentity(identity));
}

/** One for each of the account's identities at the provider; null where none was kept. */
export async function selectRefreshTokens(
  db: Db,
  authId: string,
  provider: IdentityProvider,
): Promise<(string | null)[]> {
  const rows = await db
    .select({ refreshToken: authAccounts.refreshToken })
    .from(authAccounts)
    .where(
      and(
        eq(authAccounts.userId, authId),
        eq(authAccounts.providerId, provider),
      ),
    );
  return rows.map(({ refreshToken }) => refreshToken);
}
