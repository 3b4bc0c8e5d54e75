import { cp, mkdtemp, readdir, readFile, rm, symlink } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { afterAll, beforeAll, expect, test } from "vitest";

import { APP_SCHEME } from "@edgeball/contract/links";

import { run } from "../support/built-server";

const ROOT = join(import.meta.dirname, "../..");
const copy = await mkdtemp(join(tmpdir(), "edgeball-prebuild-"));

const prebuild = (settings) =>
  run(
    process.execPath,
    ["node_modules/expo/bin/cli", "prebuild", "--no-install"],
    {
      cwd: copy,
      env: {
        PATH: process.env.PATH,
        HOME: copy,
        CI: "1",
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        GOOGLE_MAPS_IOS_KEY: "ios-maps-key",
        GOOGLE_MAPS_ANDROID_KEY: "android-maps-key",
        EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: "12-ab.apps.googleusercontent.com",
        BUILD_NUMBER: "7",
        ...settings,
      },
    },
  );

const read = async (path) =>
  (await readFile(join(copy, path), "utf8")).replace(/>\s+</g, "><");
const all = (text, pattern) =>
  [...text.matchAll(pattern)].map(([, found]) => found).sort();

beforeAll(async () => {
  for (const name of ["app.config.ts", "package.json", "assets"])
    await cp(join(ROOT, "apps/mobile", name), join(copy, name), {
      recursive: true,
    });
  await symlink(join(ROOT, "node_modules"), join(copy, "node_modules"));
  await prebuild();
});
afterAll(() => rm(copy, { recursive: true }));

test("Android asks only for the permissions that are used", async () => {
  const manifest = await read("android/app/src/main/AndroidManifest.xml");
  const permissions = all(manifest, /<uses-permission ([^>]+)>/g);
  const names = (isRemoved) =>
    all(
      permissions
        .filter((tag) => tag.includes('"remove"') === isRemoved)
        .join(),
      /permission\.(\w+)/g,
    );

  expect(names(false)).toEqual([
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "INTERNET",
    "VIBRATE",
  ]);
  expect(names(true)).toEqual([
    "CAMERA",
    "READ_EXTERNAL_STORAGE",
    "RECORD_AUDIO",
    "SYSTEM_ALERT_WINDOW",
    "WRITE_EXTERNAL_STORAGE",
  ]);
});

test("Android has its id, version, scheme, icon and map key", async () => {
  const manifest = await read("android/app/src/main/AndroidManifest.xml");
  expect(manifest).toContain(`android:scheme="${APP_SCHEME}"`);
  expect(manifest).toContain(
    '"com.google.android.geo.API_KEY" android:value="android-maps-key"',
  );
  expect(await read("android/app/build.gradle")).toMatch(
    /applicationId 'app\.edgeball'[^]*versionCode 7/,
  );
  expect(
    await readdir(join(copy, "android/app/src/main/res/mipmap-xxxhdpi")),
  ).toContain("ic_launcher_foreground.webp");
});

test("iOS states a purpose for what is used or linked, and for nothing else", async () => {
  const plist = await read("ios/Edgeball/Info.plist");
  const used = ["LocationWhenInUse", "Motion", "PhotoLibrary"];
  expect(all(plist, /NS(\w+)UsageDescription/g)).toEqual(used);
  expect(
    all(plist, /NS(\w+)UsageDescription<\/key><string>Edgeball /g),
  ).toEqual(used);
  expect(plist).not.toContain("UIBackgroundModes");
});

test("iOS has its id, version, schemes, icon, map key and Sign in with Apple", async () => {
  const plist = await read("ios/Edgeball/Info.plist");
  for (const entry of [
    `<string>${APP_SCHEME}</string>`,
    "<string>com.googleusercontent.apps.12-ab</string>",
    "<key>CFBundleVersion</key><string>7</string>",
  ])
    expect(plist).toContain(entry);
  expect(await read("ios/Edgeball.xcodeproj/project.pbxproj")).toMatch(
    /PRODUCT_BUNDLE_IDENTIFIER = "?app\.edgeball"?;/,
  );
  expect(await read("ios/Edgeball/AppDelegate.swift")).toContain(
    'provideAPIKey("ios-maps-key")',
  );
  expect(await read("ios/Podfile")).toContain("react-native-maps/Google");
  expect(await read("ios/Edgeball/Edgeball.entitlements")).toContain(
    "com.apple.developer.applesignin",
  );
  expect(
    await read("ios/Edgeball/Images.xcassets/AppIcon.appiconset/Contents.json"),
  ).toMatch(/1024x1024@1x\.png/);
});

test.each(["GOOGLE_MAPS_ANDROID_KEY", "GOOGLE_MAPS_IOS_KEY"])(
  "a missing %s is named",
  async (name) => {
    await expect(prebuild({ [name]: "" })).rejects.toThrow(
      `${name} is missing`,
    );
  },
);
