import {
  createTanstackQueryUtils,
  type RouterUtils,
} from "@orpc/tanstack-query";
import type { QueryClient } from "@tanstack/react-query";

import type { Resource } from "@edgeball/contract";
import type { Api } from "@edgeball/contract/client";

import type { Device } from "../../device/device";
import { createSession, type Session } from "../auth/session";
import { createSignOuts, type SignOuts } from "../auth/sign-outs";
import { createConversations, type Conversations } from "../chat/conversations";
import { createOverlays, type Overlays } from "../overlays";
import { createCache } from "./cache";
import { createLiveLink, type LiveLink } from "./live-link";
import { createPreferences, type Preferences } from "./preferences";

/** The app's state outside React. */
export interface Runtime {
  device: Device;
  api: RouterUtils<Api>;
  queryClient: QueryClient;
  session: Session;
  signOuts: SignOuts;
  preferences: Preferences;
  live: LiveLink;
  conversations: Conversations;
  overlays: Overlays;
  /** Reads again whatever is shown of these resources. */
  refresh(resources: Resource[]): Promise<unknown>;
}

export function createRuntime(device: Device): Runtime {
  const client = device.createApi(() => session.store.getState().token);
  const api = createTanstackQueryUtils(client);
  const cache = createCache(device.storage, ({ message }) =>
    session.end(message),
  );
  const live = createLiveLink(device.connectChat, ({ message }) =>
    session.end(message),
  );
  const preferences = createPreferences(device.storage);
  const conversations = createConversations(client, live, preferences);
  const overlays = createOverlays();
  const session: Session = createSession(device.tokenStore, [
    conversations,
    overlays,
    cache,
    preferences,
  ]);
  const { queryClient } = cache;

  return {
    device,
    api,
    queryClient,
    session,
    signOuts: createSignOuts(device),
    preferences,
    live,
    conversations,
    overlays,
    refresh: (resources) =>
      Promise.all(
        resources.map((resource) =>
          queryClient.invalidateQueries({ queryKey: api[resource].key() }),
        ),
      ),
  };
}
