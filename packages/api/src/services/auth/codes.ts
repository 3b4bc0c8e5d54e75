import { isAPIError } from "better-auth/api";
import { generateRandomString } from "better-auth/crypto";

import type { SignedIn } from "@edgeball/contract/auth";
import { Refusal, type ErrorBody } from "@edgeball/contract/errors";
import { SIGN_IN_CODE } from "@edgeball/rules/players";

import type { Context } from "../../context";
import { networkOf } from "../../lib/network";
import { MAILED_CODE } from "./better-auth";
import { finishSignIn } from "./sessions";

const CODE_FAILURES: Record<string, ErrorBody> = {
  INVALID_OTP: {
    code: "CODE_WRONG",
    // Also the answer once a code is used up, when no retyping helps.
    message: "That code is wrong. Use the latest e-mail, or ask for a new one.",
  },
  OTP_EXPIRED: {
    code: "CODE_EXPIRED",
    message: "That code has expired. Ask for a new one.",
  },
  TOO_MANY_ATTEMPTS: {
    code: "TOO_MANY_TRIES",
    message: "Too many tries. Ask for a new code.",
  },
};

const UNIQUE_VIOLATION = "23505";

/** The two ways in which Better Auth fails when another code for the address is being stored. */
const isSuperseded = (error: unknown): boolean =>
  isAPIError(error)
    ? error.body?.code === "FAILED_TO_CREATE_VERIFICATION"
    : error instanceof Error &&
      (("code" in error && error.code === UNIQUE_VIOLATION) ||
        isSuperseded(error.cause));

async function storeCode(
  ctx: Context,
  email: string,
  code: string,
): Promise<void> {
  try {
    await ctx.auth.api.createVerificationOTP({
      body: { email, type: "sign-in" },
      headers: new Headers({ [MAILED_CODE]: code }),
    });
  } catch (error) {
    if (!isSuperseded(error)) throw error;
  }
}

export async function sendCode(
  ctx: Context,
  email: string,
  clientAddress: string,
): Promise<void> {
  await ctx.limiter.spend("codesPerAddress", networkOf(clientAddress));
  await ctx.limiter.spend("codesPerEmail", email);

  // Better Auth's own sending reports success when the mail fails.
  const code = generateRandomString(SIGN_IN_CODE.digits, "0-9");
  try {
    await ctx.codeSender.send(email, code);
  } catch (err) {
    ctx.log.error({ err }, "sign-in mail failed");
    await ctx.limiter.refund("codesPerEmail", email);
    throw new Refusal(
      "MAIL_FAILED",
      "We couldn't send the e-mail. Check the address and try again.",
    );
  }
  // Stored last, so a failed mail neither gives uncounted tries nor ends the code before it.
  await storeCode(ctx, email, code);
}

export async function verifyCode(
  ctx: Context,
  email: string,
  code: string,
): Promise<SignedIn> {
  try {
    return finishSignIn(
      ctx,
      await ctx.auth.api.signInEmailOTP({
        body: { email, otp: code },
        returnHeaders: true,
      }),
    );
  } catch (error) {
    const failure = isAPIError(error) && CODE_FAILURES[error.body?.code ?? ""];
    throw failure ? new Refusal(failure.code, failure.message) : error;
  }
}
