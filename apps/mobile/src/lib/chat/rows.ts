import dayjs from "dayjs";

import type { Message } from "@edgeball/contract/chats";

import type { Outgoing } from "./conversation";

export type ChatRow = { key: string } & (
  | { type: "day"; at: string }
  | { type: "message"; message: Message; startsRun: boolean }
  | { type: "outgoing"; item: Outgoing }
);

/** Newest first, as an inverted list takes them. */
export function chatRows(messages: Message[], outbox: Outgoing[]): ChatRow[] {
  const rows = messages.flatMap((message, index): ChatRow[] => {
    const before = messages[index - 1];
    const startsDay =
      !before || !dayjs(before.createdAt).isSame(message.createdAt, "day");
    const startsRun =
      startsDay ||
      before.senderId !== message.senderId ||
      before.kind !== "text";
    const row: ChatRow = {
      type: "message",
      key: message.id,
      message,
      startsRun,
    };
    return startsDay
      ? [{ type: "day", key: `day ${message.id}`, at: message.createdAt }, row]
      : [row];
  });
  return [
    ...rows,
    ...outbox.map((item): ChatRow => ({
      type: "outgoing",
      key: item.clientId,
      item,
    })),
  ].reverse();
}
