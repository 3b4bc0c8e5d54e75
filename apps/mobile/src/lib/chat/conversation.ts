import { createStore, type StoreApi } from "zustand/vanilla";

import type { Message } from "@edgeball/contract/chats";
import type { Api } from "@edgeball/contract/client";
import { Refusal } from "@edgeball/contract/errors";
import { MAX_PAGE_SIZE } from "@edgeball/contract/fields";

import type { LiveLink } from "../runtime/live-link";

const PAGE_SIZE = 40;

export interface Outgoing {
  clientId: string;
  text: string;
  state: "sending" | "failed";
  /** The server's reason, if it refused. */
  refusal?: string;
}

export interface ConversationState {
  /** Oldest first, with none missing in between. Undefined until loaded. */
  messages?: Message[];
  olderCursor: string | null;
  olderFailed: boolean;
  outbox: Outgoing[];
  error: Error | null;
}

/** One chat's messages, kept whole and in order across dropped connections. */
export interface Conversation {
  store: StoreApi<ConversationState>;
  /** Loads the latest page, or later whatever follows the last message held. */
  sync(): Promise<void>;
  reload(): Promise<void>;
  receive(message: Message): void;
  loadOlder(): Promise<void>;
  send(clientId: string, text: string): void;
  retryFailed(): void;
  discard(clientId: string): void;
}

export function createConversation(
  id: string,
  api: Api,
  live: LiveLink,
  unsent: Outgoing[],
): Conversation {
  const outbox = unsent.map((item): Outgoing => ({ ...item, state: "failed" }));
  const store = createStore<ConversationState>(() => ({
    olderCursor: null,
    olderFailed: false,
    outbox,
    error: null,
  }));
  const lastSeq = (): number => store.getState().messages?.at(-1)?.seq ?? 0;

  function append(arrived: Message[]): void {
    const fresh = arrived.filter(({ seq }) => seq > lastSeq());
    store.setState(({ messages = [], outbox }) => ({
      messages: [...messages, ...fresh],
      outbox: outbox.filter(
        (item) => !arrived.some(({ clientId }) => clientId === item.clientId),
      ),
    }));
  }

  async function loadLatest(): Promise<void> {
    const heldBefore = lastSeq();
    const { items, nextCursor } = await api.chats.messages({
      id,
      limit: PAGE_SIZE,
    });
    // What arrived while the page was on its way follows it.
    const later =
      store
        .getState()
        .messages?.filter(
          ({ seq }) => seq > Math.max(heldBefore, items[0]?.seq ?? 0),
        ) ?? [];
    store.setState({ messages: [], olderCursor: nextCursor });
    append([...items.reverse(), ...later]);
  }

  async function catchUp(): Promise<void> {
    if (!store.getState().messages) return loadLatest();
    const { items, nextCursor } = await api.chats.messages({
      id,
      after: lastSeq(),
      limit: MAX_PAGE_SIZE,
    });
    append(items);
    if (nextCursor) await catchUp();
  }

  // Reads take turns, so that each starts from what the one before it left.
  let reading = Promise.resolve();
  const inTurn = (read: () => Promise<void>): Promise<void> =>
    (reading = reading.then(read).then(
      () => store.setState({ error: null }),
      (error: Error) => store.setState({ error }),
    ));

  let nextSync: Promise<void> | undefined;
  const sync = (): Promise<void> =>
    (nextSync ??= inTurn(() => {
      nextSync = undefined;
      return catchUp();
    }));

  function receive(message: Message): void {
    if (store.getState().messages && message.seq <= lastSeq() + 1)
      append([message]);
    else void sync();
  }

  const change = (clientId: string, changes: Partial<Outgoing>): void =>
    store.setState(({ outbox }) => ({
      outbox: outbox.map((item) =>
        item.clientId === clientId ? { ...item, ...changes } : item,
      ),
    }));

  function deliver(clientId: string, text: string): void {
    live
      .emit("message:send", { chatId: id, clientId, text })
      .then(receive, (error: unknown) =>
        change(clientId, {
          state: "failed",
          refusal: error instanceof Refusal ? error.message : undefined,
        }),
      );
  }

  return {
    store,
    sync,
    receive,
    reload: () => inTurn(loadLatest),
    async loadOlder() {
      const cursor = store.getState().olderCursor;
      if (!cursor) return;
      store.setState({ olderFailed: false });
      await inTurn(async () => {
        if (cursor !== store.getState().olderCursor) return;
        const { items, nextCursor } = await api.chats.messages({
          id,
          cursor,
          limit: PAGE_SIZE,
        });
        store.setState(({ messages = [] }) => ({
          messages: [...items.reverse(), ...messages],
          olderCursor: nextCursor,
        }));
      });
      store.setState(({ olderCursor }) => ({
        olderFailed: olderCursor === cursor,
      }));
    },
    send(clientId, text) {
      store.setState(({ outbox }) => ({
        outbox: [...outbox, { clientId, text, state: "sending" }],
      }));
      deliver(clientId, text);
    },
    retryFailed() {
      for (const { clientId, text, state } of store.getState().outbox) {
        if (state !== "failed") continue;
        change(clientId, { state: "sending" });
        deliver(clientId, text);
      }
    },
    discard: (clientId) =>
      store.setState(({ outbox }) => ({
        outbox: outbox.filter((item) => item.clientId !== clientId),
      })),
  };
}
