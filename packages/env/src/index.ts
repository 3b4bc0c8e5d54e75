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

export type ServerSettings = z.output<z.ZodObject<typeof server>>;

export const readServerSettings = (environment: Environment): ServerSettings =>
  read(server, environment);

export const readDatabaseUrl = (environment: Environment): string =>
  read(database, environment).DATABASE_URL;
