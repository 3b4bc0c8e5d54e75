import { createHash } from "node:crypto";

import { eq } from "drizzle-orm";

import type { Context, PlayerContext } from "@edgeball/api/context";
import { selectViewer } from "@edgeball/api/repositories/sessions";
import { Refusal } from "@edgeball/contract/errors";
import { authUsers } from "@edgeball/db/schema/auth";
import { profiles } from "@edgeball/db/schema/profiles";
import { after } from "@edgeball/rules/time";

import { emailOf } from "./players";

/** The context of a demo player, whose clock runs `ago` behind. */
export async function actAs(
  ctx: Context,
  name: string,
  ago = 0,
): Promise<PlayerContext> {
  const [profile] = await ctx.db
    .select({ id: profiles.id })
    .from(profiles)
    .innerJoin(authUsers, eq(authUsers.id, profiles.authId))
    .where(eq(authUsers.email, emailOf(name)));
  const viewer = profile && (await selectViewer(ctx.db, profile.id));
  if (!viewer || viewer.suspendedAt)
    throw new Refusal("NOT_FOUND", `${name} is no longer in the demo.`);
  return { ...ctx, viewer, now: () => after(ctx.now(), -ago) };
}

export const idOf = async (ctx: Context, name: string): Promise<string> =>
  (await actAs(ctx, name)).viewer.id;

/** The same UUID for the same name, on every start. */
export const stableId = (name: string): string =>
  createHash("md5")
    .update(name)
    .digest("hex")
    .replace(/(.{8})(.{4}).(.{3}).(.{3})(.{12})/, "$1-$2-4$3-8$4-$5");

/** A developer may have blocked, hidden or deleted what a step needs. Then it is left out. */
export async function unlessRefused(
  step: () => Promise<unknown>,
): Promise<void> {
  try {
    await step();
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
  }
}
