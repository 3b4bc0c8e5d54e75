import { generateKeyPairSync } from "node:crypto";
import { readFileSync } from "node:fs";
import { parseEnv } from "node:util";

import { expect, test } from "vitest";

import { readServerSettings } from "@edgeball/env";
import { identityProviders } from "@edgeball/server/identity/providers";

const example = parseEnv(
  readFileSync(new URL("../../.env.example", import.meta.url), "utf8"),
);
const read = (changes) =>
  readServerSettings({ ...example, AUTH_SECRET: "s".repeat(32), ...changes });

const pem = generateKeyPairSync("ec", {
  namedCurve: "P-256",
}).privateKey.export({ type: "pkcs8", format: "pem" });
const APPLE = {
  APPLE_BUNDLE_ID: "app.edgeball",
  APPLE_TEAM_ID: "TEAM123456",
  APPLE_KEY_ID: "KEY1234567",
  APPLE_PRIVATE_KEY: pem,
};

test("the example lacks only a secret, and turns no provider on", () => {
  expect(() => readServerSettings(example)).toThrow(
    /^AUTH_SECRET is missing[^\n]*$/,
  );
  expect(read()).toMatchObject({
    SUPPORT_EMAIL: "hello@example.com",
    LOG_LEVEL: "info",
  });
  expect(identityProviders(read())).toEqual({});
});

test("takes the providers' settings as people paste them", () => {
  const ids = ["1.apps.googleusercontent.com", "2.apps.googleusercontent.com"];
  for (const key of [
    pem,
    pem.replaceAll("\n", "\\n"),
    pem.replaceAll("\n", "\r\n"),
  ])
    expect(
      identityProviders(
        read({
          ...APPLE,
          APPLE_PRIVATE_KEY: key,
          GOOGLE_CLIENT_IDS: ` ${ids.join(", ")},`,
        }),
      ),
    ).toMatchObject({
      apple: { audience: ["app.edgeball"] },
      google: { audience: ids },
    });
});

test.each([
  ["APPLE_KEY_ID is missing", { ...APPLE, APPLE_KEY_ID: "" }],
  ["APPLE_TEAM_ID is not valid", { ...APPLE, APPLE_TEAM_ID: "Our team" }],
  [
    "APPLE_PRIVATE_KEY is not valid",
    { ...APPLE, APPLE_PRIVATE_KEY: "AuthKey.p8" },
  ],
  ["GOOGLE_CLIENT_IDS is not valid", { GOOGLE_CLIENT_IDS: "a-client-secret" }],
  ["SUPPORT_EMAIL is not valid", { SUPPORT_EMAIL: "support" }],
  ["LOG_LEVEL is not valid", { LOG_LEVEL: "loud" }],
])("says that %s", (message, changes) => {
  expect(() => read(changes)).toThrow(`${message}: set it to`);
});
