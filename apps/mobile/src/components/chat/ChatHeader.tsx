import type { ReactNode } from "react";
import { View } from "react-native";
import { router } from "expo-router";

import type { Chat } from "@edgeball/contract/chats";
import { counted } from "@edgeball/rules/text";

import { openScreen } from "../../lib/navigation";
import { ratingLine } from "../../lib/words/players";
import { Avatar, IconAvatar } from "../Avatar";
import { EVENT_ICONS } from "../events/event-looks";
import { UsersIcon } from "../icons";
import { Text } from "../Text";
import { Touch } from "../Touch";

const CHAT_ICONS = { ...EVENT_ICONS, direct: UsersIcon, group: UsersIcon };

export function ChatAvatar({
  chat,
  size,
}: {
  chat: Pick<Chat, "kind" | "partner">;
  size: 36 | 44;
}): ReactNode {
  if (chat.partner) return <Avatar player={chat.partner} size={size} />;
  return <IconAvatar icon={CHAT_ICONS[chat.kind]} color="accent" size={size} />;
}

export function ChatHeader({ chat }: { chat: Chat }): ReactNode {
  const { id, name, partner, members } = chat;
  return (
    <Touch
      label={partner ? `${name}'s profile` : `Members of ${name}`}
      onPress={() =>
        partner
          ? openScreen("player", partner.id)
          : router.push(`/chat/${id}/members`)
      }
      className="min-h-11 flex-row items-center gap-3"
    >
      <ChatAvatar chat={chat} size={36} />
      <View className="flex-1">
        <Text medium numberOfLines={1}>
          {name}
        </Text>
        <Text size="xs" tone="muted">
          {partner ? ratingLine(partner) : counted(members.length, "player")}
        </Text>
      </View>
    </Touch>
  );
}
