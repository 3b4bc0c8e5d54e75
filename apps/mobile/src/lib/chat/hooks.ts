import { useEffect, useState, useSyncExternalStore } from "react";
import {
  focusManager,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useStore } from "zustand";

import type { Chat } from "@edgeball/contract/chats";
import { SECOND } from "@edgeball/rules/time";

import { useAction, type Action } from "../action";
import { openScreen } from "../navigation";
import { useIsOnline } from "../runtime/connectivity";
import { useApi, usePreference, useRuntime } from "../runtime/hooks";
import type { Preference } from "../runtime/preferences";
import type { Conversation, ConversationState } from "./conversation";
import { refreshUnread } from "./unread";

// A read receipt is written into the held chat, which would make an outdated one pass for fresh.
export const useChat = (id: string): UseQueryResult<Chat> =>
  useQuery(useApi().chats.get.queryOptions({ input: { id }, staleTime: 0 }));

/** Keeps a conversation current, and marks it read while the player is looking at it. */
export function useConversation(
  chatId: string,
): [ConversationState, Conversation] {
  const { api, conversations, queryClient } = useRuntime();
  const [conversation] = useState(() => conversations.of(chatId));
  const state = useStore(conversation.store);
  const isOnline = useIsOnline();
  const isInForeground = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );
  const isLooking = useIsFocused() && isInForeground && isOnline;
  const seq = state.messages?.at(-1)?.seq;

  useEffect(() => {
    if (!isLooking) return;
    void conversation.sync();
    // A server that dies between storing a message and announcing it leaves no gap to notice.
    const timer = setInterval(conversation.sync, 30 * SECOND);
    return () => clearInterval(timer);
  }, [conversation, isLooking]);

  useEffect(() => {
    if (!isLooking || !seq) return;
    // If it fails, the next message or visit marks it.
    api.chats.markRead.call({ id: chatId, seq }).then(
      () => refreshUnread({ api, queryClient }),
      () => undefined,
    );
  }, [api, queryClient, chatId, seq, isLooking]);

  return [state, conversation];
}

const draftIn = (chatId: string): Preference<string> => ({
  key: `draft.${chatId}`,
  fallback: "",
});

export function useDraft(chatId: string): [string, (text: string) => void] {
  const [draft, setDraft] = usePreference(draftIn(chatId));
  return [draft, (text) => setDraft(text || undefined)];
}

/** `opener` waits in the box, unless the player has typed there already. */
export function useOpenChat(opener?: string): Action<{ profileId: string }> {
  const { api, preferences } = useRuntime();
  return useAction(api.chats.open.call, {
    onDone({ id }) {
      const draft = draftIn(id);
      if (opener && !preferences.read(draft))
        preferences.write(draft.key, opener);
      openScreen("chat", id);
    },
  });
}
