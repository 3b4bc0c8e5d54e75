import type { ReactNode } from "react";
import { View } from "react-native";
import { useDebounce } from "use-debounce";

import type { Chat } from "@edgeball/contract/chats";
import type { Game } from "@edgeball/contract/games";
import { RECORD_OFFER } from "@edgeball/rules/matches";
import { after, hasEnded, millis, SECOND } from "@edgeball/rules/time";

import { useChat, useConversation } from "../../lib/chat/hooks";
import { useNow } from "../../lib/clock";
import { useIsCutOff, useLiveEvent } from "../../lib/runtime/hooks";
import { PinnedGame } from "../games/PinnedGame";
import { ArrowClockwiseIcon } from "../icons";
import { FinishedGame } from "../matches/FinishedGame";
import { StatusStrip } from "../Note";
import { ContactBarNote } from "../people/PlayerActions";
import { DetailScreen } from "../Screen";
import { Loaded } from "../States";
import { ChatHeader } from "./ChatHeader";
import { DirectChatMenu, GroupChatMenu } from "./ChatMenu";
import { Composer } from "./Composer";
import { MessageList } from "./MessageList";

const nextGame = ({ games }: Chat, now: Date): Game | undefined =>
  games
    .filter((game) => game.status === "on" && !hasEnded(game, now))
    .sort((a, b) => millis(a.startsAt) - millis(b.startsAt))[0];

const lastGame = ({ games }: Chat, now: Date): Game | undefined =>
  games.find(
    (game) =>
      game.status === "on" && !hasEnded(game, after(now, -RECORD_OFFER)),
  );

function Reconnecting(): ReactNode {
  const isCutOff = useIsCutOff();
  const [wasCutOff] = useDebounce(isCutOff, SECOND);
  return isCutOff && wasCutOff ? (
    <StatusStrip icon={ArrowClockwiseIcon} text="Reconnecting…" />
  ) : null;
}

export function ChatScreen({ id }: { id: string }): ReactNode {
  const now = useNow();
  const query = useChat(id);
  const [{ messages, outbox, olderCursor, olderFailed, error }, conversation] =
    useConversation(id);
  useLiveEvent(
    "chat:blocked",
    ({ chatId }) => chatId === id && query.refetch(),
  );

  const { data } = query;
  const game = data && nextGame(data, now);
  const finished = data && !game && !data.contactBar && lastGame(data, now);
  const resultSince = ({ startsAt }: Game): boolean =>
    messages?.some(
      ({ kind, createdAt }) =>
        kind === "result" && millis(createdAt) >= millis(startsAt),
    ) ?? false;
  const menu =
    data &&
    (data.partner ? (
      <DirectChatMenu chat={data} partner={data.partner} />
    ) : (
      <GroupChatMenu chat={data} />
    ));

  return (
    <DetailScreen
      title={data ? <ChatHeader chat={data} /> : "Chat"}
      action={menu}
    >
      <Loaded query={query} skeleton={{ shape: "chat", count: 3 }}>
        {(chat) => (
          <View className="flex-1 border-t border-hairline">
            {game && <PinnedGame game={game} />}
            {finished && (
              <FinishedGame game={finished} hasResult={resultSince(finished)} />
            )}
            <Loaded
              query={{ data: messages, error, refetch: conversation.sync }}
              skeleton={{ shape: "chat", count: 3 }}
            >
              {(loaded) => (
                <MessageList
                  chat={chat}
                  messages={loaded}
                  outbox={outbox}
                  hasOlder={olderCursor !== null}
                  olderFailed={olderFailed}
                  conversation={conversation}
                />
              )}
            </Loaded>
            <Reconnecting />
            {chat.partner && chat.contactBar ? (
              <View className="px-5 py-3">
                <ContactBarNote
                  player={chat.partner}
                  blockedByMe={chat.blockedByMe}
                  contactBar={chat.contactBar}
                />
              </View>
            ) : (
              <Composer chat={chat} game={game} conversation={conversation} />
            )}
          </View>
        )}
      </Loaded>
    </DetailScreen>
  );
}
