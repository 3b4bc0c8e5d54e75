import "@expo/metro-runtime";

import { registerRootComponent } from "expo";

import { createApp } from "@edgeball/mobile/src/create-app";

import { browser } from "./src/browser";

registerRootComponent(
  createApp(browser(process.env.EXPO_PUBLIC_SERVER_URL ?? location.origin)),
);
