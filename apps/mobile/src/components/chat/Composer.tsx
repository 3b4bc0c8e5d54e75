import { useEffect, useRef, type ReactNode } from "react";
import { View, type TextInputKeyPressEvent } from "react-native";
import { randomUUID } from "expo-crypto";
import { selectionAsync } from "expo-haptics";
import { router } from "expo-router";

import type { Chat } from "@edgeball/contract/chats";
import type { Game } from "@edgeball/contract/games";
import { messageText } from "@edgeball/contract/socket";
import { HOUR, millis } from "@edgeball/rules/time";

import type { Conversation } from "../../lib/chat/conversation";
import { useDraft } from "../../lib/chat/hooks";
import { useNow } from "../../lib/clock";
import type { Toast } from "../../lib/overlays";
import { useIsOnline } from "../../lib/runtime/connectivity";
import { useIsCutOff, useOverlays } from "../../lib/runtime/hooks";
import { Chip, ChipStrip } from "../Chip";
import { IconButton } from "../IconButton";
import { CalendarPlusIcon, PaperPlaneRightIcon } from "../icons";
import { TextBox } from "../TextField";

const QUICK_REPLIES = ["On my way", "10 min late", "I'm here"];
const QUICK_REPLY_LEAD = 3 * HOUR;

export function Composer({
  chat,
  game,
  conversation,
}: {
  chat: Chat;
  game?: Game;
  conversation: Conversation;
}): ReactNode {
  const { toast, dismiss } = useOverlays();
  const complaint = useRef<Toast>(undefined);
  const now = useNow();
  const isCutOff = useIsCutOff();
  const canSend = useIsOnline() && !isCutOff;
  const [draft, setDraft] = useDraft(chat.id);
  const hasText = draft.trim() !== "";

  useEffect(() => {
    if (canSend) dismiss(complaint.current);
  }, [canSend, dismiss]);

  /** False when it cannot go out, so that the text stays in the box. */
  function send(typed: string): boolean {
    const { data: text, error } = messageText.safeParse(typed);
    if (!text || !canSend) {
      complaint.current = toast({
        text:
          error?.issues[0]?.message ??
          "Not connected. Send it again in a moment.",
        tone: "problem",
      });
      return false;
    }
    dismiss(complaint.current);
    conversation.send(randomUUID(), text);
    void selectionAsync();
    return true;
  }

  function sendDraft(): void {
    if (hasText && send(draft)) setDraft("");
  }

  // Only a keyboard with a Shift key reports it. There Enter sends, and Shift+Enter breaks the line.
  function sendOnEnter(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing } =
      event.nativeEvent as Partial<KeyboardEvent>;
    if (key !== "Enter" || shiftKey !== false || isComposing) return;
    event.preventDefault();
    sendDraft();
  }

  return (
    <View className="gap-2">
      {game &&
        millis(game.startsAt) - now.getTime() < QUICK_REPLY_LEAD &&
        !hasText && (
          <ChipStrip>
            {QUICK_REPLIES.map((reply) => (
              <Chip key={reply} label={reply} onPress={() => send(reply)} />
            ))}
          </ChipStrip>
        )}
      <View className="flex-row items-end gap-2.5 border-t border-hairline px-5 py-3">
        {chat.partner && (
          <IconButton
            icon={CalendarPlusIcon}
            label="Propose a game"
            variant="secondary"
            onPress={() => router.push(`/chat/${chat.id}/propose`)}
          />
        )}
        <View className="flex-1">
          <TextBox
            label="Message"
            placeholder="Message"
            compact
            multiline
            value={draft}
            onChangeText={setDraft}
            onKeyPress={sendOnEnter}
          />
        </View>
        <IconButton
          icon={PaperPlaneRightIcon}
          label="Send"
          filled
          variant={canSend && hasText ? "primary" : "secondary"}
          disabled={!hasText}
          onPress={sendDraft}
        />
      </View>
    </View>
  );
}
