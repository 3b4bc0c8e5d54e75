import { betterAuth } from "better-auth/minimal";
import { bearer } from "better-auth/plugins/bearer";
import { emailOTP } from "better-auth/plugins/email-otp";

import type { Db } from "@edgeball/db";
import { SIGN_IN_CODE } from "@edgeball/rules/players";
import { KEPT_FOR } from "@edgeball/rules/retention";
import { DAY, SECOND } from "@edgeball/rules/time";

import type { Dependencies } from "../../context";
import { hmac } from "../../lib/hmac";
import { authStorage } from "../../repositories/sessions";
import { handedInKeys, providerOptions } from "./provider-setup";

export const SESSION_LIFE = KEPT_FOR.unusedSession;
export const RENEW_AFTER = DAY;
/** A header of our own call, never of a player's: the code to store in place of a new one. */
export const MAILED_CODE = "mailed-code";

/** Called from our own routes; its HTTP handler is never mounted. */
export const createAuth = (
  db: Db,
  { secret, publicUrl, codeSender, identity = {}, log }: Dependencies,
) =>
  betterAuth({
    secret,
    baseURL: publicUrl,
    database: authStorage(db),
    // Its log lines quote e-mail addresses. What it throws, we log.
    logger: { disabled: true },
    telemetry: { enabled: false },
    session: {
      expiresIn: SESSION_LIFE / SECOND,
      updateAge: RENEW_AFTER / SECOND,
    },
    // With its clean-up on, an expired code reads as a wrong one on the second try.
    verification: { disableCleanup: true },
    advanced: { ipAddress: { disableIpTracking: true } },
    socialProviders: providerOptions(db, identity),
    // It would store each identity token, which holds the player's real name and picture.
    account: { updateAccountOnSignIn: false },
    databaseHooks: {
      account: {
        create: {
          before: async (account) => ({ data: { ...account, idToken: null } }),
        },
      },
    },
    plugins: [
      handedInKeys(identity, log),
      bearer({ requireSignature: true }),
      emailOTP({
        otpLength: SIGN_IN_CODE.digits,
        expiresIn: SIGN_IN_CODE.minutes * 60,
        allowedAttempts: SIGN_IN_CODE.tries,
        generateOTP: (_, call) => call?.headers?.get(MAILED_CODE) ?? undefined,
        storeOTP: {
          hash: async (code) => hmac(secret, code).toString("base64url"),
        },
        sendVerificationOTP: ({ email, otp }) => codeSender.send(email, otp),
      }),
    ],
  });

export type Auth = ReturnType<typeof createAuth>;
