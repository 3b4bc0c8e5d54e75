import { sql } from "drizzle-orm";
import {
  boolean,
  index,
  pgEnum,
  pgTable,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";

import { GAME_STATUSES } from "@edgeball/rules/requests";

import { instant, primaryId } from "../columns";
import { chatRef } from "./chats";
import { locations } from "./locations";
import { profileRef } from "./profiles";
import { matchRequests } from "./requests";

export const gameStatus = pgEnum("game_status", GAME_STATUSES);

/** The host posted the request or made the proposal, and the guest answers it. */
export const games = pgTable(
  "games",
  {
    id: primaryId(),
    chatId: chatRef(),
    hostId: profileRef().notNull(),
    guestId: profileRef().notNull(),
    locationId: uuid()
      .notNull()
      .references(() => locations.id),
    startsAt: instant().notNull(),
    endsAt: instant().notNull(),
    status: gameStatus().notNull(),
    requestId: uuid().references(() => matchRequests.id),
    replacesId: uuid(),
    reminded: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [
    index("games_by_chat").on(table.chatId, table.endsAt),
    index("games_by_host").on(table.hostId, table.endsAt),
    index("games_by_guest").on(table.guestId, table.endsAt),
    index("games_by_location").on(table.locationId, table.endsAt),
    index("games_to_remind")
      .on(table.startsAt)
      .where(sql`${table.status} = 'on' and not ${table.reminded}`),
    uniqueIndex("games_one_per_request")
      .on(table.requestId)
      .where(sql`${table.status} = 'on'`),
  ],
);
