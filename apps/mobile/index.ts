import { registerRootComponent } from "expo";

import { createApp } from "./src/create-app";
import { phone } from "./src/device/phone";

registerRootComponent(
  createApp(
    phone(process.env.EXPO_PUBLIC_SERVER_URL, {
      webClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID,
      iosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    }),
  ),
);
