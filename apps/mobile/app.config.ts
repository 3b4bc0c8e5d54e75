import type { ExpoConfig } from "expo/config";

const PAGE = "#121110";

export default {
  name: "Edgeball",
  slug: "edgeball",
  scheme: "edgeball",
  version: "1.0.0",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "dark",
  backgroundColor: PAGE,
  icon: "./assets/icon.png",
  ios: { bundleIdentifier: "app.edgeball" },
  android: {
    package: "app.edgeball",
    adaptiveIcon: {
      foregroundImage: "./assets/mark.png",
      backgroundColor: PAGE,
    },
  },
  plugins: [
    "expo-router",
    [
      "expo-splash-screen",
      { image: "./assets/mark.png", imageWidth: 240, backgroundColor: PAGE },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Edgeball uses your position to find tables and players near you.",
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
} satisfies ExpoConfig;
