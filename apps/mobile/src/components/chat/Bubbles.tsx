import type { ReactNode } from "react";
import { View } from "react-native";
import { setStringAsync } from "expo-clipboard";

import type { Chat, Message } from "@edgeball/contract/chats";

import { useMe } from "../../lib/auth/me";
import type { Conversation, Outgoing } from "../../lib/chat/conversation";
import { openScreen } from "../../lib/navigation";
import { openReport } from "../../lib/people/actions";
import { useOverlays } from "../../lib/runtime/hooks";
import { dotted } from "../../lib/words/text";
import { clockTime } from "../../lib/words/time";
import { LinkButton } from "../Button";
import { CopyIcon, FlagIcon } from "../icons";
import { Text } from "../Text";
import { Touch } from "../Touch";

const BUBBLE = "max-w-4/5 border px-3 py-2";
const MINE = "self-end border-accent-edge bg-accent-tint";

function Contents({
  text,
  status,
  failed,
}: {
  text: string;
  status: string;
  failed?: boolean;
}): ReactNode {
  return (
    <>
      <Text>{text}</Text>
      <Text size="xs" tone={failed ? "red" : "muted"} className="self-end">
        {status}
      </Text>
    </>
  );
}

export function MessageBubble({
  chat,
  message,
  showsSender,
}: {
  chat: Chat;
  message: Message;
  showsSender: boolean;
}): ReactNode {
  const { menu } = useOverlays();
  const { id, text, seq, createdAt } = message;
  const isMine = useMe().id === message.senderId;
  const other = isMine ? null : message.sender;
  const status = dotted(
    clockTime(createdAt),
    isMine && (seq <= chat.partnerReadSeq ? "Read" : "Sent"),
  );

  const openMenu = (): void =>
    menu("Message", [
      { label: "Copy", icon: CopyIcon, onPress: () => setStringAsync(text) },
      other && {
        label: "Report this message",
        icon: FlagIcon,
        destructive: true,
        onPress: () =>
          openReport({
            targetType: "profile",
            targetId: other.id,
            messageId: id,
          }),
      },
    ]);

  return (
    <>
      {showsSender && other && (
        <Touch
          label={`${other.displayName}'s profile`}
          hitSlop={10}
          className="self-start py-1"
          onPress={() => openScreen("player", other.id)}
        >
          <Text size="xs" medium tone="muted">
            {other.displayName}
          </Text>
        </Touch>
      )}
      <Touch
        label={`${other?.displayName ?? "You"}: ${text}, ${status}`}
        onPress={openMenu}
        className={`${BUBBLE} ${isMine ? MINE : "self-start border-hairline bg-card"}`}
      >
        <Contents text={text} status={status} />
      </Touch>
    </>
  );
}

export function OutgoingBubble({
  item,
  conversation,
}: {
  item: Outgoing;
  conversation: Conversation;
}): ReactNode {
  const failed = item.state === "failed";
  return (
    <>
      <View
        className={`${BUBBLE} ${failed ? "self-end border-red bg-red-tint" : MINE}`}
      >
        <Contents
          text={item.text}
          status={failed ? dotted("Not sent", item.refusal) : "Sending…"}
          failed={failed}
        />
      </View>
      {failed && (
        <View className="flex-row justify-end gap-4">
          <LinkButton
            label="Delete"
            onPress={() => conversation.discard(item.clientId)}
          />
          <LinkButton label="Retry" onPress={conversation.retryFailed} />
        </View>
      )}
    </>
  );
}
