import { sql } from "drizzle-orm";
import {
  boolean,
  index,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core";

import { EVENT_KINDS } from "@edgeball/rules/invites";

import { instant } from "../columns";
import { profileRef } from "./profiles";

export const eventKind = pgEnum("event_kind", EVENT_KINDS);

/** One table for leagues and tournaments, so that a code names one event. */
export const inviteCodes = pgTable("invite_codes", {
  code: text().primaryKey(),
  eventKind: eventKind().notNull(),
  eventId: uuid().notNull().unique("invite_codes_one_per_event"),
});

/** A row outlasts its answer, since it is what shows a private tournament to the player. */
export const invitations = pgTable(
  "invitations",
  {
    eventKind: eventKind().notNull(),
    eventId: uuid().notNull(),
    profileId: profileRef().notNull(),
    /** Null for a player who came with the code. */
    inviterId: profileRef(),
    isWaiting: boolean().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.eventId, table.profileId] }),
    index("invitations_by_profile").on(table.profileId, table.createdAt),
    index("invitations_waiting_by_inviter")
      .on(table.inviterId)
      .where(sql`${table.isWaiting}`),
  ],
);
