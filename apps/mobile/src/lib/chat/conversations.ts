import type { Api } from "@edgeball/contract/client";

import type { PlayerData } from "../auth/session";
import type { LiveLink } from "../runtime/live-link";
import type { Preferences } from "../runtime/preferences";
import {
  createConversation,
  type Conversation,
  type Outgoing,
} from "./conversation";

/** The conversations that were opened. They stay live, so that going back to one needs no wait. */
export interface Conversations extends PlayerData {
  of(chatId: string): Conversation;
  forget(chatId: string): void;
}

export function createConversations(
  api: Api,
  live: LiveLink,
  preferences: Preferences,
): Conversations {
  const opened = new Map<string, Conversation>();

  live.on("message:new", (message) =>
    opened.get(message.chatId)?.receive(message),
  );
  live.isConnected.subscribe((isConnected) => {
    if (isConnected) opened.forEach((conversation) => void conversation.sync());
  });
  // A block changes which of a group's messages may be shown.
  live.on("stale", ({ resources }) => {
    if (!resources.includes("blocks")) return;
    opened.forEach((conversation) => void conversation.reload());
  });

  function open(chatId: string): Conversation {
    const key = `outbox.${chatId}`;
    const conversation = createConversation(
      chatId,
      api,
      live,
      preferences.read<Outgoing[]>({ key, fallback: [] }),
    );
    conversation.store.subscribe(({ outbox }, before) => {
      const isCurrent = opened.get(chatId) === conversation;
      if (isCurrent && outbox.length !== before.outbox.length)
        preferences.write(key, outbox.length ? outbox : undefined);
    });
    opened.set(chatId, conversation);
    return conversation;
  }

  return {
    of: (chatId) => opened.get(chatId) ?? open(chatId),
    forget: (chatId) => opened.delete(chatId),
    clear: () => opened.clear(),
  };
}
