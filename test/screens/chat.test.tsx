import { router } from "expo-router";
import { act, screen } from "expo-router/testing-library";

import { aChat, aPlayer, someData } from "../fakes/data";
import { press, renderApp, see, type } from "../support/render-app";

const mara = aPlayer("Mara Vogt");

async function openChat(options) {
  const data = someData({ chats: [aChat(mara)] });
  const chatId = data.chats[0].id;
  const app = renderApp(data, { path: `/chat/${chatId}`, ...options });
  await see(/First time meeting/);
  return { ...app, data, chatId };
}

test("sends and receives", async () => {
  const { chat, chatId } = await openChat();

  await type("Message", "18:30?");
  await press("Send");
  await see(/· Sent$/);
  act(() => void chat.say(mara, { chatId, text: "See you" }));

  await see("See you");
  expect(screen.getByLabelText("Message")).toHaveDisplayValue("");
});

test("while disconnected, the text stays in the box", async () => {
  const { chat, data } = await openChat();
  act(() => chat.setConnected(false));

  await type("Message", "Are you there?");
  await press("Send");

  await see("Reconnecting…");
  expect(screen.getByLabelText("Message")).toHaveDisplayValue("Are you there?");
  expect(data.messages).toEqual([]);

  await act(async () => chat.setConnected(true));
  await press("Send");
  await see(/· Sent$/);
  expect(screen.queryByText(/^Not connected/)).toBeNull();
});

test("a message sent before the first handshake ends waits for it", async () => {
  const { chat, data } = await openChat({ connects: false });

  await type("Message", "On my way");
  await press("Send");
  await see("Sending…");
  expect(screen.queryByText("Reconnecting…")).toBeNull();
  expect(data.messages).toEqual([]);

  await act(async () => chat.setConnected(true));
  await see(/· Sent$/);
});

test("a first handshake that never ends counts as a lost connection", async () => {
  await openChat({ connects: false });
  await act(() => jest.advanceTimersByTimeAsync(10_000));
  await see("Reconnecting…");
});

test("a read receipt does not hide what changed while the chat was closed", async () => {
  const { chat, chatId, data } = await openChat();
  await press("Back");
  await see("1216 ELO");

  data.chats[0].contactBar = "unavailable";
  await act(async () => {
    chat.emit("stale", { resources: ["chats"] });
    chat.emit("chat:read", { chatId, seq: 1 });
  });
  await act(async () => router.push(`/chat/${chatId}`));

  await see("You can't message this player.");
});

test("a message that was lost on its way can be retried", async () => {
  const { chat, data } = await openChat();
  chat.loseNextMessage();
  await type("Message", "Hello");
  await press("Send");
  await see("Not sent");

  await press("Retry");

  await see(/· Sent$/);
  expect(data.messages).toMatchObject([{ text: "Hello" }]);
});
