import { sql } from "drizzle-orm";
import {
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from "drizzle-orm/pg-core";

import { OUTCOMES } from "@edgeball/rules/draws";
import type { BestOf, GameScore } from "@edgeball/rules/scores";
import {
  ENTRY_STATUSES,
  FORMATS,
  TOURNAMENT_STATUSES,
  VISIBILITIES,
} from "@edgeball/rules/tournaments";

import { instant, primaryId } from "../columns";
import { chats } from "./chats";
import { locations } from "./locations";
import { matches } from "./matches";
import { profileRef } from "./profiles";

export const tournamentVisibility = pgEnum(
  "tournament_visibility",
  VISIBILITIES,
);
export const tournamentFormat = pgEnum("tournament_format", FORMATS);
export const tournamentStatus = pgEnum(
  "tournament_status",
  TOURNAMENT_STATUSES,
);
export const entryStatus = pgEnum("tournament_entry_status", ENTRY_STATUSES);
export const fixtureOutcome = pgEnum("fixture_outcome", OUTCOMES);

export const tournaments = pgTable(
  "tournaments",
  {
    id: primaryId(),
    name: text().notNull(),
    visibility: tournamentVisibility().notNull(),
    organiserId: profileRef().notNull(),
    locationId: uuid()
      .notNull()
      .references(() => locations.id),
    chatId: uuid()
      .notNull()
      .references(() => chats.id),
    startsAt: instant().notNull(),
    entryDeadline: instant().notNull(),
    format: tournamentFormat().notNull(),
    bestOf: smallint().$type<BestOf>().notNull(),
    maxPlayers: smallint().notNull(),
    minRating: integer(),
    maxRating: integer(),
    recruit: boolean().notNull(),
    status: tournamentStatus().notNull().default("open"),
    entrantCount: smallint().notNull().default(0),
    winnerId: profileRef(),
    createdAt: instant().notNull(),
    // Copies from the table, so that one index finds those nearby. Only triggers write them.
    lat: doublePrecision(),
    lng: doublePrecision(),
  },
  (table) => [
    index("tournaments_public_by_position")
      .on(table.lat, table.lng)
      .where(
        sql`${table.visibility} = 'public' and ${table.status} in ('open', 'full', 'running')`,
      ),
    index("tournaments_by_organiser").on(table.organiserId),
    index("tournaments_by_chat").on(table.chatId),
    index("tournaments_live_by_table")
      .on(table.locationId, table.startsAt)
      .where(sql`${table.status} in ('open', 'full', 'running')`),
    check(
      "tournaments_close_by_the_start",
      sql`${table.entryDeadline} <= ${table.startsAt}`,
    ),
    check(
      "tournaments_hold_their_entrants",
      sql`${table.entrantCount} between 0 and ${table.maxPlayers}`,
    ),
  ],
);

const tournamentRef = () =>
  uuid()
    .notNull()
    .references(() => tournaments.id);

export const tournamentEntries = pgTable(
  "tournament_entries",
  {
    tournamentId: tournamentRef(),
    profileId: profileRef().notNull(),
    /** The order of entry. Two entries can share an instant, so it is a count. */
    turn: integer().notNull().generatedByDefaultAsIdentity(),
    seed: smallint(),
    status: entryStatus().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.tournamentId, table.profileId] }),
    index("tournament_entries_by_profile").on(table.profileId),
  ],
);

export const fixtures = pgTable(
  "fixtures",
  {
    tournamentId: tournamentRef(),
    round: smallint().notNull(),
    slot: smallint().notNull(),
    // The players and the winner are seeds.
    a: smallint(),
    b: smallint(),
    winner: smallint(),
    outcome: fixtureOutcome(),
    /** A copy, since an advance can stand after its match is void. */
    games: jsonb().$type<GameScore[]>().notNull(),
    matchId: uuid().references(() => matches.id),
  },
  (table) => [
    primaryKey({ columns: [table.tournamentId, table.round, table.slot] }),
  ],
);

export const recruitments = pgTable(
  "recruitments",
  {
    profileId: profileRef().notNull(),
    tournamentId: tournamentRef(),
    sentAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.profileId, table.tournamentId] })],
);
