import { useMemo, type ReactNode } from "react";
import { ActivityIndicator, FlatList, View } from "react-native";

import type { Chat, Message } from "@edgeball/contract/chats";
import { MESSAGES_ON_A_SCREEN } from "@edgeball/rules/chat";
import { GUTTER, palette } from "@edgeball/ui";

import { useMe } from "../../lib/auth/me";
import type { Conversation, Outgoing } from "../../lib/chat/conversation";
import { inOneLine } from "../../lib/chat/lines";
import { chatRows, type ChatRow } from "../../lib/chat/rows";
import { dayName } from "../../lib/words/time";
import { LinkButton } from "../Button";
import { ProposalCard } from "../games/ProposalCard";
import { ShieldCheckIcon } from "../icons";
import { ResultCard } from "../matches/ResultCard";
import { Note } from "../Note";
import { Text } from "../Text";
import { MessageBubble, OutgoingBubble } from "./Bubbles";

function MessageRow({
  chat,
  message,
  startsRun,
}: {
  chat: Chat;
  message: Message;
  startsRun: boolean;
}): ReactNode {
  const me = useMe();
  if (message.kind === "text")
    return (
      <MessageBubble
        chat={chat}
        message={message}
        showsSender={startsRun && !chat.partner}
      />
    );

  if (message.kind === "result" && message.refId)
    return (
      <ResultCard
        id={message.refId}
        caption={inOneLine(message, me.id)}
        known={chat.results.find(({ id }) => id === message.refId)}
      />
    );

  const game =
    message.kind === "proposal" &&
    chat.games.find(({ id }) => id === message.refId);
  if (game) return <ProposalCard game={game} />;
  return (
    <Text size="xs" tone="muted" className="py-1 text-center">
      {inOneLine(message, me.id)}
    </Text>
  );
}

function Beginning({
  chat,
  isEmpty,
}: {
  chat: Chat;
  isEmpty: boolean;
}): ReactNode {
  return (
    <View className="gap-3 pb-2">
      {chat.partner && !chat.isFriend && (
        <Note
          icon={ShieldCheckIcon}
          color="green"
          text="First time meeting? Choose a public table, and tell someone your plan. Block and Report are in the menu."
        />
      )}
      {isEmpty && (
        <Text size="sm" tone="muted" className="text-center">
          No messages yet. Say hello.
        </Text>
      )}
    </View>
  );
}

interface Props {
  chat: Chat;
  messages: Message[];
  outbox: Outgoing[];
  hasOlder: boolean;
  olderFailed: boolean;
  conversation: Conversation;
}

export function MessageList({
  chat,
  messages,
  outbox,
  hasOlder,
  olderFailed,
  conversation,
}: Props): ReactNode {
  const rows = useMemo(() => chatRows(messages, outbox), [messages, outbox]);

  function renderRow(row: ChatRow): ReactNode {
    if (row.type === "message")
      return (
        <MessageRow
          chat={chat}
          message={row.message}
          startsRun={row.startsRun}
        />
      );
    if (row.type === "outgoing")
      return <OutgoingBubble item={row.item} conversation={conversation} />;
    return (
      <Text
        size="xs"
        medium
        tone="muted"
        role="heading"
        className="pt-2 text-center"
      >
        {dayName(row.at)}
      </Text>
    );
  }

  const older = olderFailed ? (
    <LinkButton label="Load older messages" onPress={conversation.loadOlder} />
  ) : (
    <ActivityIndicator
      aria-label="Loading older messages"
      color={palette.muted}
    />
  );

  return (
    <FlatList
      inverted
      data={rows}
      renderItem={({ item }) => <View className="py-1">{renderRow(item)}</View>}
      onEndReached={() => hasOlder && !olderFailed && conversation.loadOlder()}
      ListFooterComponent={
        hasOlder ? older : <Beginning chat={chat} isEmpty={rows.length === 0} />
      }
      maintainVisibleContentPosition={{
        minIndexForVisible: 0,
        autoscrollToTopThreshold: 120,
      }}
      initialNumToRender={MESSAGES_ON_A_SCREEN}
      windowSize={7}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingVertical: 8 }}
    />
  );
}
