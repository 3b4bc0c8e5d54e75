import { useEffect } from "react";
import { useThrottledCallback } from "use-debounce";
import { useStore } from "zustand";

import { refreshUnread } from "../chat/unread";
import { useLiveEvent, useRuntime } from "./hooks";

/** Holds the socket open while a player is signed in, and keeps what is shown in step with it. */
export function useLiveUpdates(): void {
  const { api, live, session, queryClient, refresh } = useRuntime();
  const token = useStore(session.store, (state) => state.token);

  useEffect(() => {
    if (!token) return;
    // Whatever was read before the socket came up may have missed an event.
    const unsubscribe = live.isConnected.subscribe((isConnected) => {
      if (isConnected)
        void queryClient.invalidateQueries(undefined, { cancelRefetch: false });
    });
    const close = live.open(token);
    return () => {
      unsubscribe();
      close();
    };
  }, [live, queryClient, token]);

  useLiveEvent("stale", ({ resources }) => refresh(resources));
  useLiveEvent(
    "message:new",
    useThrottledCallback(() => refreshUnread({ api, queryClient }), 500),
  );
  useLiveEvent("chat:read", ({ chatId, seq }) =>
    queryClient.setQueryData(
      api.chats.get.queryKey({ input: { id: chatId } }),
      (chat) => chat && { ...chat, partnerReadSeq: seq },
    ),
  );
}
