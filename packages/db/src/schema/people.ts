import { sql } from "drizzle-orm";
import {
  check,
  index,
  pgEnum,
  pgTable,
  primaryKey,
  uniqueIndex,
} from "drizzle-orm/pg-core";

import { primaryId } from "../columns";
import { profileRef } from "./profiles";

export const friendshipStatus = pgEnum("friendship_status", [
  "pending",
  "accepted",
  "declined",
]);

export const friendships = pgTable(
  "friendships",
  {
    id: primaryId(),
    requesterId: profileRef().notNull(),
    addresseeId: profileRef().notNull(),
    status: friendshipStatus().notNull(),
  },
  ({ requesterId, addresseeId }) => [
    uniqueIndex("friendships_one_per_pair").on(
      sql`least(${requesterId}, ${addresseeId})`,
      sql`greatest(${requesterId}, ${addresseeId})`,
    ),
    index("friendships_by_requester").on(requesterId, addresseeId),
    index("friendships_by_addressee").on(addresseeId, requesterId),
    check("friendships_take_two", sql`${requesterId} <> ${addresseeId}`),
  ],
);

export const blocks = pgTable(
  "blocks",
  {
    blockerId: profileRef().notNull(),
    blockedId: profileRef().notNull(),
  },
  ({ blockerId, blockedId }) => [
    primaryKey({ columns: [blockerId, blockedId] }),
    index("blocks_by_blocked").on(blockedId, blockerId),
    check("blocks_take_two", sql`${blockerId} <> ${blockedId}`),
  ],
);
