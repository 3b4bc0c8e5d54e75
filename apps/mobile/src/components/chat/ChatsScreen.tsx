import type { ReactNode } from "react";
import { View } from "react-native";
import { router } from "expo-router";

import type { ChatPreview } from "@edgeball/contract/chats";

import { useMe } from "../../lib/auth/me";
import { inOneLine } from "../../lib/chat/lines";
import { openScreen } from "../../lib/navigation";
import { usePages } from "../../lib/pages";
import { KEPT_OFFLINE } from "../../lib/runtime/cache";
import { useApi, useOverlays } from "../../lib/runtime/hooks";
import { firstName } from "../../lib/words/players";
import { dotted } from "../../lib/words/text";
import { whenItWas } from "../../lib/words/time";
import { Button } from "../Button";
import { IconButton } from "../IconButton";
import { ChatCircleTextIcon, PlusIcon, UserIcon, UsersIcon } from "../icons";
import { PagedList } from "../PagedList";
import { DetailScreen } from "../Screen";
import { Empty } from "../States";
import { Badge } from "../Tag";
import { Text } from "../Text";
import { Touch } from "../Touch";
import { ChatAvatar } from "./ChatHeader";

function previewOf(
  { lastMessage, partner }: ChatPreview,
  viewerId: string,
): string {
  if (!lastMessage) return "No messages yet";
  const { kind, sender, text } = lastMessage;
  if (kind !== "text" || !sender) return inOneLine(lastMessage, viewerId);
  if (sender.id === viewerId) return `You: ${text}`;
  return partner ? text : `${firstName(sender)}: ${text}`;
}

function ChatRow({ chat }: { chat: ChatPreview }): ReactNode {
  const { id, name, unread, lastMessage } = chat;
  const preview = previewOf(chat, useMe().id);
  return (
    <Touch
      label={dotted(name, unread > 0 && `${unread} unread`, preview)}
      onPress={() => openScreen("chat", id)}
      className="min-h-16 flex-row items-center gap-3 border border-hairline bg-card px-4 py-2.5"
    >
      <ChatAvatar chat={chat} size={44} />
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <Text medium={unread > 0} numberOfLines={1} className="flex-1">
            {name}
          </Text>
          {lastMessage && (
            <Text size="xs" tone="muted">
              {whenItWas(lastMessage.createdAt)}
            </Text>
          )}
        </View>
        <View className="flex-row items-center gap-2">
          <Text
            size="sm"
            tone={unread > 0 ? "ink" : "muted"}
            numberOfLines={1}
            className="flex-1"
          >
            {preview}
          </Text>
          {unread > 0 && <Badge count={unread} />}
        </View>
      </View>
    </Touch>
  );
}

export function ChatsScreen(): ReactNode {
  const pages = usePages(useApi().chats.list, {}, KEPT_OFFLINE);
  const { menu } = useOverlays();
  const offerNewChat = (): void =>
    menu("New chat", [
      {
        label: "Message a player",
        icon: UserIcon,
        onPress: () => router.push("/friends"),
      },
      {
        label: "New group",
        icon: UsersIcon,
        onPress: () => router.push("/chat/new-group"),
      },
    ]);
  return (
    <DetailScreen
      title="Chats"
      action={
        <IconButton icon={PlusIcon} label="New chat" onPress={offerNewChat} />
      }
    >
      <PagedList
        pages={pages}
        items={pages.data?.items}
        renderItem={(chat) => <ChatRow chat={chat} />}
        empty={
          <Empty
            icon={ChatCircleTextIcon}
            title="No chats yet"
            text="Join a request, and a chat with that player opens here."
          >
            <Button label="Find a game" onPress={() => router.dismissTo("/")} />
            <Button
              label="Find players"
              variant="secondary"
              onPress={() => router.push("/friends")}
            />
          </Empty>
        }
      />
    </DetailScreen>
  );
}
