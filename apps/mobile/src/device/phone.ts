import { Linking, Platform, Share } from "react-native";
import AsyncStorage from "@react-native-async-storage/async-storage";
import * as SecureStore from "expo-secure-store";

import { createApiClient } from "@edgeball/contract/client";

import { AndroidDatePicker, IosDatePicker } from "./DatePickers";
import type { Device } from "./device";
import { GoogleMap } from "./GoogleMap";
import { identitySheets, type GoogleClients } from "./identity-sheets";
import { socketChat } from "./socket-chat";

const TOKEN_KEY = "edgeball.session";

export function phone(
  serverAddress: string | undefined,
  googleClients: GoogleClients = {},
): Device {
  if (!serverAddress)
    throw new Error(
      "Set EXPO_PUBLIC_SERVER_URL to the server's address when you build the app.",
    );
  const serverUrl = serverAddress.replace(/\/+$/, "");

  return {
    serverUrl,
    createApi: (currentToken) => createApiClient(serverUrl, currentToken),
    connectChat: socketChat(serverUrl),
    tokenStore: {
      read: () => SecureStore.getItemAsync(TOKEN_KEY),
      write: (token) => SecureStore.setItemAsync(TOKEN_KEY, token),
      clear: () => SecureStore.deleteItemAsync(TOKEN_KEY),
    },
    storage: AsyncStorage,
    MapView: GoogleMap,
    DatePicker: Platform.OS === "ios" ? IosDatePicker : AndroidDatePicker,
    share: async (message) => void (await Share.share({ message })),
    openSettings: () => Linking.openSettings(),
    identitySheets: identitySheets(googleClients),
  };
}
