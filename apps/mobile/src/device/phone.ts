import { Linking, Platform, Share } from "react-native";
import AsyncStorage from "@react-native-async-storage/async-storage";
import * as SecureStore from "expo-secure-store";

import { createApiClient } from "@edgeball/contract/client";

import { AndroidDatePicker, IosDatePicker } from "./DatePickers";
import type { Device, TokenStore } from "./device";
import { GoogleMap } from "./GoogleMap";
import { identitySheets, type GoogleClients } from "./identity-sheets";
import { socketChat } from "./socket-chat";

const secureStore = (key: string): TokenStore => ({
  read: () => SecureStore.getItemAsync(key),
  write: (token) => SecureStore.setItemAsync(key, token),
  clear: () => SecureStore.deleteItemAsync(key),
});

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
    tokenStore: secureStore("edgeball.session"),
    signedOutTokens: secureStore("edgeball.signed-out"),
    storage: AsyncStorage,
    MapView: GoogleMap,
    DatePicker: Platform.OS === "ios" ? IosDatePicker : AndroidDatePicker,
    share: async (message) => void (await Share.share({ message })),
    openSettings: () => Linking.openSettings(),
    identitySheets: identitySheets(googleClients),
  };
}
