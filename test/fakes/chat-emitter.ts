import { DONE } from "@edgeball/contract/fields";
import type {
  ChatListener,
  ConnectChat,
} from "@edgeball/mobile/src/device/chat-transport";

import type { FakeData } from "./data";

/** The socket in process, with the same event names. A test plays the server's side. */
export function createChatEmitter(data: FakeData, connects = true) {
  let listener: ChatListener;
  let losesNextEvent = false;

  function say(sender, { chatId, text, clientId = null }) {
    const seq =
      data.messages.filter((message) => message.chatId === chatId).length + 1;
    const message = {
      id: crypto.randomUUID(),
      chatId,
      seq,
      text,
      clientId,
      sender,
      senderId: sender.id,
      kind: "text",
      subject: null,
      refId: null,
      createdAt: new Date().toISOString(),
    };
    data.messages.push(message);
    listener.onEvent("message:new", message);
    return message;
  }

  const connect: ConnectChat = (_token, connecting) => {
    listener = connecting;
    if (connects) listener.onConnectionChange(true);
    return {
      close() {},
      async emit(event, payload) {
        if (event !== "message:send") return DONE;
        if (!losesNextEvent) return say(data.me, payload);
        losesNextEvent = false;
        throw new Error("Connection lost");
      },
    };
  };

  return {
    connect,
    say,
    emit: (event, payload) => listener.onEvent(event, payload),
    setConnected: (isConnected) => listener.onConnectionChange(isConnected),
    endSession: (reason) => listener.onSessionEnded(reason),
    loseNextMessage: () => void (losesNextEvent = true),
  };
}
