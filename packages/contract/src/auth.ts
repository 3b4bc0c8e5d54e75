import { z } from "zod";

import { SIGN_IN_CODE } from "@edgeball/rules/players";

import { done } from "./fields";
import { route } from "./route";

const EMAIL_HINT = "Enter an e-mail address, like you@example.com.";
const CODE_HINT = "Enter the six digits from the e-mail.";

export const emailForm = z.object({
  email: z
    .string(EMAIL_HINT)
    .trim()
    .toLowerCase()
    .max(254)
    .check(z.email(EMAIL_HINT)),
});

export const codeForm = z.object({
  code: z
    .string(CODE_HINT)
    .overwrite((code) => code.normalize("NFKC").replace(/[\s-]/g, ""))
    .length(SIGN_IN_CODE.digits)
    .regex(/^\d*$/),
});

export const signedInSchema = z.object({
  token: z.string(),
  hasProfile: z.boolean(),
});
export type SignedIn = z.infer<typeof signedInSchema>;

export const auth = {
  sendCode: route("public", "POST", "/auth/code", "E-mail a sign-in code")
    .input(emailForm)
    .output(done),
  verifyCode: route(
    "public",
    "POST",
    "/auth/verify",
    "Trade a code for a session token",
  )
    .input(emailForm.extend(codeForm.shape))
    .output(signedInSchema),
  signOut: route(
    "account",
    "POST",
    "/auth/sign-out",
    "End this session",
  ).output(done),
};
