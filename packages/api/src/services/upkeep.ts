import { KEPT_FOR } from "@edgeball/rules/retention";
import { after, HOUR } from "@edgeball/rules/time";

import type { Context } from "../context";
import {
  deleteExpiredCodes,
  deleteExpiredIdentityTokens,
  deleteExpiredRates,
  deleteExpiredSessions,
  deleteOldAnswers,
  deleteOldNotifications,
} from "../repositories/upkeep";

/** An identity token is accepted a little past its expiry, since clocks differ. */
const CLOCK_MARGIN = HOUR;

export async function clearExpiredSignIns({ db }: Context): Promise<void> {
  // Better Auth and the limiter date their rows by the system clock, so they are judged by it too.
  const now = new Date();
  await deleteExpiredSessions(db, now);
  await deleteExpiredCodes(db, after(now, -KEPT_FOR.expiredCode));
  await deleteExpiredIdentityTokens(db, after(now, -CLOCK_MARGIN));
  await deleteExpiredRates(db, now);
}

export async function clearOldRecords(ctx: Context): Promise<void> {
  const now = ctx.now();
  await deleteOldAnswers(ctx.db, after(now, -KEPT_FOR.rememberedAnswer));
  await deleteOldNotifications(ctx.db, after(now, -KEPT_FOR.notification), now);
}
