import { sql, type SQL } from "drizzle-orm";
import {
  check,
  doublePrecision,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uuid,
  type AnyPgColumn,
} from "drizzle-orm/pg-core";

import type { NotificationKind } from "@edgeball/rules/notifications";
import { CONTACT_PREFS, LEVELS, ROLES } from "@edgeball/rules/players";

import { instant, primaryId, searchKey } from "../columns";
import { authUsers } from "./auth";
import { photos } from "./photos";
import { rankingIndexes } from "./rankings";

export const playerLevel = pgEnum("player_level", LEVELS);
export const contactPref = pgEnum("contact_pref", CONTACT_PREFS);
export const playerRole = pgEnum("player_role", ROLES);

export const afterFirstWord = (name: AnyPgColumn): SQL =>
  sql`substr(${name}, strpos(${name}, ' ') + 1)`;

export const profiles = pgTable(
  "profiles",
  {
    id: primaryId(),
    authId: text()
      .unique("profiles_one_per_account")
      .references(() => authUsers.id, { onDelete: "set null" }),
    displayName: text().notNull(),
    searchName: searchKey().notNull(),
    photoId: uuid().references(() => photos.id, { onDelete: "set null" }),
    level: playerLevel().notNull(),
    rating: integer().notNull(),
    ratedMatches: integer().notNull().default(0),
    ratingReachedAt: instant().notNull(),
    neighbourhoodId: text(),
    neighbourhood: text(),
    cityId: text(),
    city: text(),
    countryCode: text(),
    homeLat: doublePrecision(),
    homeLng: doublePrecision(),
    contactPref: contactPref().notNull(),
    role: playerRole().notNull().default("player"),
    mutedKinds: text()
      .array()
      .$type<NotificationKind[]>()
      .notNull()
      .default([]),
    suspendedAt: instant(),
    suspensionReason: text(),
    createdAt: instant().notNull(),
    deletedAt: instant(),
  },
  (table) => [
    index("profiles_by_name").on(table.searchName),
    index("profiles_by_surname").on(afterFirstWord(table.searchName)),
    index("profiles_by_city_and_name").on(table.cityId, table.searchName),
    index("profiles_by_home").on(table.homeLat, table.homeLng),
    index("profiles_by_photo")
      .on(table.photoId)
      .where(sql`${table.photoId} is not null`),
    ...rankingIndexes(table),
    index("profiles_suspended")
      .on(table.suspendedAt, table.id)
      .where(sql`${table.suspendedAt} is not null`),
    check("profiles_rating_floor", sql`${table.rating} >= 100`),
    check(
      "profiles_have_a_home_until_deleted",
      sql`${table.deletedAt} is not null or num_nulls(${table.cityId}, ${table.city}, ${table.countryCode}, ${table.homeLat}, ${table.homeLng}) = 0`,
    ),
  ],
);

/** A column that names a player. Profiles are anonymised, never deleted. */
export const profileRef = () => uuid().references(() => profiles.id);
