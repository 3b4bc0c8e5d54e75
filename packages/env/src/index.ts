import { createPrivateKey, type KeyObject } from "node:crypto";

import { createEnv } from "@t3-oss/env-core";
import { z } from "zod";

type Environment = Record<string, string | undefined>;

const needs = (
  what: string,
): { error: (issue: { input: unknown }) => string } => ({
  error: ({ input }) =>
    `${input === undefined ? "is missing" : "is not valid"}: set it to ${what}`,
});

const database = {
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    ...needs("an address like postgres://user:password@host/database"),
  }),
};

const server = {
  ...database,
  AUTH_SECRET: z.string(needs("32 or more random characters")).min(32),
  PUBLIC_URL: z
    .url({
      protocol: /^https?$/,
      ...needs("the address that players reach, like https://example.com"),
    })
    .overwrite((url) => url.replace(/\/+$/, "")),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    ...needs("an address like smtps://user:password@host"),
  }),
  MAIL_FROM: z
    .string(needs("the sender of sign-in mail, like hello@example.com"))
    .includes("@"),
  PORT: z.coerce
    .number(needs("a port number"))
    .int()
    .min(0)
    .max(65_535)
    .default(3000),
  TRUST_PROXY: z.coerce
    .number(needs("the number of proxies in front of the server"))
    .int()
    .min(0)
    .default(0),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(
      z.enum(
        ["debug", "info", "warn", "error", "silent"],
        needs("info, warn, error or silent"),
      ),
    )
    .default("info"),
  SUPPORT_EMAIL: z
    .email(needs("the address that players can write to"))
    .optional(),
  OPERATOR: z.string().optional(),
  GOOGLE_CLIENT_IDS: z
    .string()
    .transform((ids) => ids.split(/[\s,]+/).filter(Boolean))
    .refine(
      (ids) =>
        ids.length > 0 &&
        ids.every((id) => id.endsWith(".apps.googleusercontent.com")),
      needs(
        "client ids that end in .apps.googleusercontent.com, with commas between them",
      ),
    )
    .optional(),
};

function toSigningKey(pem: string): KeyObject | null {
  try {
    // Where a setting must fit on one line, its line breaks are written as \n.
    const key = createPrivateKey(pem.replaceAll("\\n", "\n"));
    return key.asymmetricKeyDetails?.namedCurve === "prime256v1" ? key : null;
  } catch {
    return null;
  }
}

const needsAppleKey = needs(
  "the text of the .p8 file of a Sign in with Apple key",
);

const apple = {
  APPLE_BUNDLE_ID: z.string(needs("the iOS app's bundle identifier")).trim(),
  APPLE_TEAM_ID: z
    .string(needs("the 10 characters of your Apple team's id"))
    .trim()
    .length(10),
  APPLE_KEY_ID: z
    .string(needs("the 10 characters of the key's id"))
    .trim()
    .length(10),
  APPLE_PRIVATE_KEY: z
    .string(needsAppleKey)
    .transform(toSigningKey)
    .pipe(z.custom<KeyObject>((key) => key !== null, needsAppleKey)),
};

export class SettingsError extends Error {}

function read<Shape extends Record<string, z.ZodType>>(
  shape: Shape,
  runtimeEnv: Environment,
): z.output<z.ZodObject<Shape>> {
  return createEnv({
    server: shape as Record<string, z.ZodType>,
    runtimeEnv: { ...runtimeEnv },
    emptyStringAsUndefined: true,
    onValidationError(issues) {
      throw new SettingsError(
        issues
          .map((issue) => `${String(issue.path?.[0])} ${issue.message}`)
          .join("\n"),
      );
    },
  }) as z.output<z.ZodObject<Shape>>;
}

export interface ServerSettings extends z.output<z.ZodObject<typeof server>> {
  SUPPORT_EMAIL: string;
  apple?: z.output<z.ZodObject<typeof apple>>;
}

const addressIn = (sender: string): string =>
  /<(.+)>/.exec(sender)?.[1] ?? sender.trim();

export function readServerSettings(environment: Environment): ServerSettings {
  const settings = read(server, environment);
  // One of Apple's settings calls for all of them.
  const wantsApple = Object.keys(apple).some((name) => environment[name]);
  return {
    ...settings,
    SUPPORT_EMAIL: settings.SUPPORT_EMAIL ?? addressIn(settings.MAIL_FROM),
    apple: wantsApple ? read(apple, environment) : undefined,
  };
}

export const readDatabaseUrl = (environment: Environment): string =>
  read(database, environment).DATABASE_URL;
