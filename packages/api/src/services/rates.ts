import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";

import { Refusal } from "@edgeball/contract/errors";
import type { Pool } from "@edgeball/db";
import { counted } from "@edgeball/rules/text";
import { HOUR, MINUTE, SECOND } from "@edgeball/rules/time";

import { hmac } from "../lib/hmac";

export const STANDARD_RATES = {
  codesPerEmail: 5,
  codesPerAddress: 200,
  wrongInviteCodes: 20,
  messages: 120,
};
export type Rates = typeof STANDARD_RATES;
type Rate = keyof Rates;

const RULES: Record<Rate, { period: number; complaint: string }> = {
  codesPerEmail: {
    period: HOUR,
    complaint: "Too many codes for this e-mail address.",
  },
  codesPerAddress: {
    period: HOUR,
    complaint: "Too many codes from this network.",
  },
  wrongInviteCodes: { period: HOUR, complaint: "Too many wrong codes." },
  messages: { period: MINUTE, complaint: "You are sending too fast." },
};

export interface Limiter {
  /** Counts one use by `who`, and refuses past the rate. */
  spend(rate: Rate, who: string): Promise<void>;
  /** Takes a use back, where only failures count. */
  refund(rate: Rate, who: string): Promise<void>;
}

export function createLimiter(
  pool: Pool,
  rates: Rates,
  secret: string,
): Limiter {
  const limiterFor = (rate: Rate): RateLimiterPostgres =>
    new RateLimiterPostgres({
      storeClient: pool,
      storeType: "pool",
      tableName: "rate_limits",
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: rate,
      points: rates[rate],
      duration: RULES[rate].period / SECOND,
    });
  // The table holds no e-mail or network address.
  const keyOf = (who: string): string =>
    hmac(secret, who).toString("base64url");

  return {
    async spend(rate, who) {
      try {
        await limiterFor(rate).consume(keyOf(who));
      } catch (outcome) {
        if (!(outcome instanceof RateLimiterRes)) throw outcome;
        const wait = counted(
          Math.max(1, Math.ceil(outcome.msBeforeNext / MINUTE)),
          "minute",
        );
        throw new Refusal(
          "TOO_MANY_REQUESTS",
          `${RULES[rate].complaint} Try again in ${wait}.`,
        );
      }
    },
    async refund(rate, who) {
      const { consumedPoints } = await limiterFor(rate).reward(keyOf(who));
      // The use belonged to a period that has ended, and must not enlarge the next.
      if (consumedPoints < 0) await limiterFor(rate).penalty(keyOf(who));
    },
  };
}
