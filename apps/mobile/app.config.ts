import type { ExpoConfig } from "expo/config";
import { withAndroidManifest, withInfoPlist } from "expo/config-plugins";

const PAGE = "#121110";
const appId = process.env.APP_ID || "app.edgeball";
const buildNumber = process.env.BUILD_NUMBER || "1";
const googleIosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;

// Google's sheet returns to the app through its client id, read backwards.
const googleSignIn: NonNullable<ExpoConfig["plugins"]> = googleIosClientId
  ? [
      [
        "@react-native-google-signin/google-signin",
        { iosUrlScheme: googleIosClientId.split(".").reverse().join(".") },
      ],
    ]
  : [];

const config: ExpoConfig = {
  name: "Edgeball",
  slug: "edgeball",
  scheme: "edgeball",
  version: "1.2.0",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "dark",
  backgroundColor: PAGE,
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: appId,
    buildNumber,
    usesAppleSignIn: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: appId,
    versionCode: Number(buildNumber),
    adaptiveIcon: {
      foregroundImage: "./assets/mark.png",
      monochromeImage: "./assets/mark.png",
      backgroundColor: PAGE,
    },
    // The server has everything but drafts, and those should not leave the phone.
    allowBackup: false,
    // Expo's template asks for these. The system's photo picker needs none.
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  plugins: [
    "expo-router",
    "expo-apple-authentication",
    ...googleSignIn,
    [
      "react-native-maps",
      {
        iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_KEY,
        androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_KEY,
      },
    ],
    [
      "expo-splash-screen",
      { image: "./assets/mark.png", imageWidth: 240, backgroundColor: PAGE },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Edgeball uses your position to find tables and players near you.",
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // The library links Core Motion, and the App Store refuses such an app without this text.
        motionUsagePermission:
          "Edgeball finds tables by your position alone, and never reads your motion.",
      },
    ],
    [
      "expo-image-picker",
      {
        photosPermission:
          "Edgeball uses the photos you choose for your profile and for tables.",
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
  ],
  experiments: { typedRoutes: true },
};

/** Google's map crashes an app that has no key, so a native project is not made without one. */
const requiring =
  (setting: string) =>
  <Project>(project: Project): Project => {
    if (!process.env[setting])
      throw new Error(`${setting} is missing: set it to a Google Maps SDK key`);
    return project;
  };

export default withInfoPlist(
  withAndroidManifest(config, requiring("GOOGLE_MAPS_ANDROID_KEY")),
  requiring("GOOGLE_MAPS_IOS_KEY"),
);
