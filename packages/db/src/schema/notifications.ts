import { sql } from "drizzle-orm";
import {
  boolean,
  index,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";

import type {
  NotificationKind,
  QuestionType,
  TargetType,
} from "@edgeball/rules/notifications";
import { PLATFORMS } from "@edgeball/rules/players";

import { instant, primaryId } from "../columns";
import { authSessions } from "./auth";
import { profileRef } from "./profiles";

export const notifications = pgTable(
  "notifications",
  {
    id: primaryId(),
    profileId: profileRef().notNull(),
    kind: text().$type<NotificationKind>().notNull(),
    // The text never holds a player's name, so a rename or a deletion leaves none behind.
    actorId: profileRef(),
    text: text().notNull(),
    eventAt: instant(),
    targetType: text().$type<TargetType>().notNull(),
    targetId: uuid().notNull(),
    questionType: text().$type<QuestionType>(),
    questionId: uuid(),
    expiresAt: instant(),
    isRead: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [
    index("notifications_by_profile").on(table.profileId, table.createdAt),
    index("notifications_by_actor").on(table.actorId),
    index("notifications_by_age")
      .on(table.createdAt)
      .where(
        sql`${table.questionId} is null or ${table.expiresAt} is not null`,
      ),
    uniqueIndex("notifications_ask_once")
      .on(table.questionId, table.questionType, table.profileId)
      .where(sql`${table.questionId} is not null`),
  ],
);

export const devicePlatform = pgEnum("device_platform", PLATFORMS);

export const deviceTokens = pgTable(
  "device_tokens",
  {
    token: text().primaryKey(),
    platform: devicePlatform().notNull(),
    profileId: profileRef().notNull(),
    // Signing out stops the pushes to that device.
    sessionId: text()
      .notNull()
      .references(() => authSessions.id, { onDelete: "cascade" }),
  },
  (table) => [
    index("device_tokens_by_profile").on(table.profileId),
    index("device_tokens_by_session").on(table.sessionId),
  ],
);
