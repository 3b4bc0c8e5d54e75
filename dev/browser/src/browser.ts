import { createApiClient } from "@edgeball/contract/client";
import type { Device, TokenStore } from "@edgeball/mobile/src/device/device";
import { socketChat } from "@edgeball/mobile/src/device/socket-chat";

import { showBanner } from "./banner";
import { HtmlDatePicker } from "./HtmlDatePicker";
import { LeafletMap } from "./LeafletMap";
import { localIdentitySheets } from "./local-identity";
import { localPush } from "./local-push";
import { TestLogins } from "./TestLogins";

const tabStore = (key: string): TokenStore => ({
  read: async () => sessionStorage.getItem(key),
  write: async (token) => sessionStorage.setItem(key, token),
  clear: async () => sessionStorage.removeItem(key),
});

/** A browser tab in the part of a phone. Its storage is its own, so each tab is another player. */
export const browser = (serverUrl: string): Device => ({
  serverUrl,
  createApi: (currentToken) => createApiClient(serverUrl, currentToken),
  connectChat: socketChat(serverUrl),
  tokenStore: tabStore("edgeball.session"),
  signedOutTokens: tabStore("edgeball.signed-out"),
  storage: sessionStorage,
  MapView: LeafletMap,
  DatePicker: HtmlDatePicker,
  share: async (text) =>
    showBanner(
      "share",
      `${text}\n\nClick to copy.`,
      () => void navigator.clipboard.writeText(text),
    ),
  openSettings: async () =>
    showBanner(
      "settings",
      "Allow the location in this site's settings, beside the address bar.",
    ),
  identitySheets: localIdentitySheets(serverUrl),
  push: localPush(serverUrl),
  SignInExtras: TestLogins,
});
