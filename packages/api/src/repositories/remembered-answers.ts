import { and, eq, sql, type SQL } from "drizzle-orm";

import type { Db } from "@edgeball/db";
import { rememberedAnswers } from "@edgeball/db/schema/plumbing";

import { only } from "./sql";

type Remembered = typeof rememberedAnswers.$inferSelect;
type Slot = Pick<Remembered, "authId" | "key">;

const isSlot = ({ authId, key }: Slot): SQL | undefined =>
  and(eq(rememberedAnswers.authId, authId), eq(rememberedAnswers.key, key));

/** Waits for a concurrent claim to end, then says whether this one is the first. */
export async function claimKey(
  db: Db,
  claim: Omit<Remembered, "answer" | "playerIds">,
): Promise<boolean> {
  const { rowCount } = await db
    .insert(rememberedAnswers)
    .values(claim)
    .onConflictDoNothing();
  return rowCount === 1;
}

export const selectAnswer = (db: Db, slot: Slot): Promise<Remembered> =>
  db.select().from(rememberedAnswers).where(isSlot(slot)).then(only);

/** Stores no answer if one of the players in it has been deleted since it was read. */
export async function updateAnswer(
  db: Db,
  slot: Slot,
  answer: unknown,
  playerIds: string[],
): Promise<void> {
  const deletions = sql`select count(deleted_at) from (
    select deleted_at from profiles where id = any(${sql.param(playerIds)}) for key share) shown`;
  await db
    .update(rememberedAnswers)
    .set({ answer, playerIds })
    .where(and(isSlot(slot), sql`(${deletions}) = 0`));
}

/** The keys stay, so that a retry still makes nothing twice. */
export async function forgetAnswersAbout(
  db: Db,
  profileId: string,
): Promise<void> {
  await db.execute(sql`
    update remembered_answers set answer = null, player_ids = '{}'
    where (auth_id, key) in (
      select auth_id, key from remembered_answers where player_ids @> array[${profileId}::uuid]
      order by auth_id, key for update)`);
}
