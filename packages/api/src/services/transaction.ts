import type { Context } from "../context";

/** Runs `work` with a context whose `db` is a transaction. A nested call joins the outer one. */
export async function inTransaction<Ctx extends Context, Result>(
  ctx: Ctx,
  work: (ctx: Ctx) => Promise<Result>,
): Promise<Result> {
  if (ctx.heldEffects) return work(ctx);

  const heldEffects: (() => void)[] = [];
  const result = await ctx.db.transaction((db) =>
    work({ ...ctx, db, heldEffects }),
  );
  for (const effect of heldEffects) effect();
  return result;
}

/** Nobody hears of a change before it is stored, or of one that was rolled back. */
export function afterCommit(ctx: Context, effect: () => void): void {
  if (ctx.heldEffects) ctx.heldEffects.push(effect);
  else effect();
}

/** Repeats `step`, each time in its own transaction, until it says that it found nothing to do. */
export async function oneAtATime(
  ctx: Context,
  step: (ctx: Context) => Promise<boolean>,
): Promise<void> {
  while (await inTransaction(ctx, step));
}
