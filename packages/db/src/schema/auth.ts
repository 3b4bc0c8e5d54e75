import {
  boolean,
  index,
  pgTable,
  text,
  uniqueIndex,
} from "drizzle-orm/pg-core";

import { instant } from "../columns";

// Better Auth's four tables, with the fields that it expects.

const managed = () => ({
  id: text().primaryKey(),
  createdAt: instant().notNull(),
  updatedAt: instant().notNull(),
});

export const authUsers = pgTable("auth_users", {
  ...managed(),
  name: text().notNull(),
  email: text().notNull().unique(),
  emailVerified: boolean().notNull(),
  image: text(),
});

const userId = () =>
  text()
    .notNull()
    .references(() => authUsers.id, { onDelete: "cascade" });

export const authSessions = pgTable(
  "auth_sessions",
  {
    ...managed(),
    userId: userId(),
    token: text().notNull().unique(),
    expiresAt: instant().notNull(),
    ipAddress: text(),
    userAgent: text(),
  },
  (table) => [
    index("auth_sessions_by_user").on(table.userId),
    index("auth_sessions_by_expiry").on(table.expiresAt),
  ],
);

export const authAccounts = pgTable(
  "auth_accounts",
  {
    ...managed(),
    userId: userId(),
    providerId: text().notNull(),
    accountId: text().notNull(),
    accessToken: text(),
    refreshToken: text(),
    idToken: text(),
    accessTokenExpiresAt: instant(),
    refreshTokenExpiresAt: instant(),
    scope: text(),
    password: text(),
  },
  (table) => [
    index("auth_accounts_by_user").on(table.userId),
    uniqueIndex("auth_accounts_one_per_identity").on(
      table.providerId,
      table.accountId,
    ),
  ],
);

export const authVerifications = pgTable(
  "auth_verifications",
  {
    ...managed(),
    identifier: text().notNull(),
    value: text().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [
    index("auth_verifications_by_identifier").on(table.identifier),
    index("auth_verifications_by_expiry").on(table.expiresAt),
  ],
);

/** Our own: Apple's and Google's tokens that have been used, so that none signs in twice. */
export const spentIdentityTokens = pgTable(
  "spent_identity_tokens",
  { digest: text().primaryKey(), expiresAt: instant().notNull() },
  (table) => [index("spent_identity_tokens_by_expiry").on(table.expiresAt)],
);
