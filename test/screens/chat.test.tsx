import { act, screen } from "expo-router/testing-library";

import { aChat, aPlayer, someData } from "../fakes/data";
import { press, renderApp, see, type } from "../support/render-app";

const mara = aPlayer("Mara Vogt");

async function openChat() {
  const data = someData({ chats: [aChat(mara)] });
  const chatId = data.chats[0].id;
  const app = renderApp(data, { path: `/chat/${chatId}` });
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
