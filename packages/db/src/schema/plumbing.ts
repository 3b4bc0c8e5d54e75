import {
  bigint,
  bigserial,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  uuid,
  varchar,
} from "drizzle-orm/pg-core";

import { bytes, instant } from "../columns";
import { authUsers } from "./auth";

/** The answer to each write that carried an Idempotency-Key. */
export const rememberedAnswers = pgTable(
  "remembered_answers",
  {
    authId: text()
      .notNull()
      .references(() => authUsers.id, { onDelete: "cascade" }),
    key: text().notNull(),
    fingerprint: text().notNull(),
    answer: json(),
    /** The players whom the answer shows. Deleting one of them erases it. */
    playerIds: uuid().array().notNull().default([]),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.authId, table.key] }),
    index("remembered_answers_by_age").on(table.createdAt),
    index("remembered_answers_by_player").using("gin", table.playerIds),
  ],
);

/** In the shape, and column order, that rate-limiter-flexible expects. */
export const rateLimits = pgTable("rate_limits", {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: "number" }),
});

/** Socket.IO's adapter passes events that are too long for NOTIFY through here. */
export const socketAttachments = pgTable("socket_io_attachments", {
  id: bigserial({ mode: "number" }).primaryKey(),
  createdAt: instant().defaultNow(),
  payload: bytes(),
});
