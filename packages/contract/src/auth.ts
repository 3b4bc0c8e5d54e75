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

export const IDENTITY_PROVIDERS = ["apple", "google"] as const;
export type IdentityProvider = (typeof IDENTITY_PROVIDERS)[number];

export const PROVIDER_NAMES: Record<IdentityProvider, string> = {
  apple: "Apple",
  google: "Google",
};

const idToken = z.string().min(1).max(8192);

const googleProof = z.object({ idToken });
export type GoogleProof = z.infer<typeof googleProof>;

const appleProof = z.object({
  idToken,
  /** Apple was given its SHA-256, in hex. */
  nonce: z.string().min(1).max(200),
  authorizationCode: z.string().min(1).max(1000),
});
export type AppleProof = z.infer<typeof appleProof>;

export const auth = {
  providers: route(
    "public",
    "GET",
    "/auth/providers",
    "List the identity providers that are set up",
  ).output(z.object({ providers: z.array(z.enum(IDENTITY_PROVIDERS)) })),
  apple: route(
    "public",
    "POST",
    "/auth/apple",
    "Trade Apple's identity token for a session token",
  )
    .input(appleProof)
    .output(signedInSchema),
  google: route(
    "public",
    "POST",
    "/auth/google",
    "Trade Google's identity token for a session token",
  )
    .input(googleProof)
    .output(signedInSchema),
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
