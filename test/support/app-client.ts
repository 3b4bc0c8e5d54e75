import { onTestFinished } from "vitest";

import { socketChat } from "@edgeball/mobile/src/device/socket-chat";
import { createConversations } from "@edgeball/mobile/src/lib/chat/conversations";
import { createLiveLink } from "@edgeball/mobile/src/lib/runtime/live-link";
import { createPreferences } from "@edgeball/mobile/src/lib/runtime/preferences";

/** The app's own chat client, without its screens, until the test ends. `endings` has the code of each ended session. */
export function connectApp(url, { api, token }, retryDelay = undefined) {
  const endings = [];
  const live = createLiveLink(socketChat(url, retryDelay), ({ code }) =>
    endings.push(code),
  );
  const preferences = createPreferences({ setItem() {} });
  let connections = 0;
  live.isConnected.subscribe((isConnected) => isConnected && connections++);
  onTestFinished(live.open(token));
  return {
    endings,
    conversations: createConversations(api, live, preferences),
    connections: () => connections,
    isConnected: () => live.isConnected.getState(),
  };
}
