import { index, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";

import { instant, primaryId } from "../columns";
import { chats } from "./chats";
import { profileRef } from "./profiles";

export const leagues = pgTable("leagues", {
  id: primaryId(),
  name: text().notNull(),
  description: text(),
  ownerId: profileRef().notNull(),
  chatId: uuid()
    .notNull()
    .unique("leagues_one_per_chat")
    .references(() => chats.id),
  createdAt: instant().notNull(),
});

export const leagueMembers = pgTable(
  "league_members",
  {
    leagueId: uuid()
      .notNull()
      .references(() => leagues.id, { onDelete: "cascade" }),
    profileId: profileRef().notNull(),
    joinedAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.leagueId, table.profileId] }),
    index("league_members_by_profile").on(table.profileId, table.joinedAt),
  ],
);
