import type { PushPayload } from "@edgeball/contract/notifications";
import type { PushService } from "@edgeball/mobile/src/device/push";

import { showBanner } from "./banner";

const TOKEN_KEY = "edgeball.device";

/** Collects this tab's pushes from the dev server, and shows each as a banner. */
export function localPush(serverUrl: string): PushService {
  let registered: string | undefined;

  async function collect(): Promise<PushPayload[]> {
    if (!registered || !navigator.onLine) return [];
    return (await fetch(`${serverUrl}/dev/push?token=${registered}`)).json();
  }

  return {
    async requestToken() {
      const token =
        sessionStorage.getItem(TOKEN_KEY) ??
        `tab-${crypto.randomUUID().slice(0, 8)}`;
      sessionStorage.setItem(TOKEN_KEY, token);
      return { token, platform: "android" };
    },
    async register({ token }) {
      registered = token;
    },
    onReceive(handler) {
      const timer = setInterval(async () => {
        for (const payload of await collect().catch(() => []))
          showBanner("push", `${payload.title}\n${payload.body}`, () =>
            handler(payload),
          );
      }, 2000);
      return () => clearInterval(timer);
    },
  };
}
