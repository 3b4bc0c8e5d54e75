import type { PushVendor } from "@edgeball/api/ports/push";
import type { PushPayload } from "@edgeball/contract/notifications";

import type { DevRoutes } from "./dev-routes";

export interface LocalPush {
  vendor: PushVendor;
  routes: DevRoutes;
  /** Hands over what waits for a device, once. */
  collect(deviceToken: string): PushPayload[];
}

/** Stands in for a push vendor: logs each push, and holds it until the browser tab collects it. */
export function createLocalPush(print: (line: string) => void): LocalPush {
  const waiting = new Map<string, PushPayload[]>();

  function collect(deviceToken: string): PushPayload[] {
    const payloads = waiting.get(deviceToken) ?? [];
    waiting.delete(deviceToken);
    return payloads;
  }

  return {
    collect,
    routes: { "/dev/push": (query) => collect(query.get("token") ?? "") },
    vendor: (devicesOf) => ({
      async send(profileId, payload) {
        for (const { token } of await devicesOf(profileId)) {
          waiting.set(token, [...collect(token), payload]);
          print(`Push to ${token}: ${JSON.stringify(payload.body)}`);
        }
      },
    }),
  };
}
