import { and, eq, type SQL } from "drizzle-orm";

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
  claim: Omit<Remembered, "answer">,
): Promise<boolean> {
  const { rowCount } = await db
    .insert(rememberedAnswers)
    .values(claim)
    .onConflictDoNothing();
  return rowCount === 1;
}

export const selectAnswer = (db: Db, slot: Slot): Promise<Remembered> =>
  db.select().from(rememberedAnswers).where(isSlot(slot)).then(only);

export async function updateAnswer(
  db: Db,
  slot: Slot,
  answer: unknown,
): Promise<void> {
  await db.update(rememberedAnswers).set({ answer }).where(isSlot(slot));
}
