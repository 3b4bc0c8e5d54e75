import { and, eq } from "drizzle-orm";

import type { Player } from "@edgeball/contract/profiles";
import type { Db } from "@edgeball/db";
import { blocks } from "@edgeball/db/schema/people";
import { profiles } from "@edgeball/db/schema/profiles";

import type { Slice } from "../lib/paging";
import { playerColumns } from "./profiles";

export const selectBlockedPlayers = (
  db: Db,
  blockerId: string,
  { offset, limit }: Slice,
): Promise<Player[]> =>
  db
    .select(playerColumns(profiles))
    .from(blocks)
    .innerJoin(profiles, eq(profiles.id, blocks.blockedId))
    .where(eq(blocks.blockerId, blockerId))
    .orderBy(profiles.searchName, profiles.id)
    .offset(offset)
    .limit(limit);

export async function insertBlock(
  db: Db,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  await db
    .insert(blocks)
    .values({ blockerId, blockedId })
    .onConflictDoNothing();
}

export async function deleteBlock(
  db: Db,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  await db
    .delete(blocks)
    .where(
      and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId)),
    );
}
