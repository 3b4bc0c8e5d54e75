import { join } from "node:path";

import { BackHandler, Platform } from "react-native";
import { notifyManager, onlineManager } from "@tanstack/react-query";
import { act, fireEventAsync } from "@testing-library/react-native";
import { configure, renderRouter, screen } from "expo-router/testing-library";

import { phone } from "@edgeball/mobile/src/device/phone";
import { createRuntime } from "@edgeball/mobile/src/lib/runtime/create";
import { RuntimeContext } from "@edgeball/mobile/src/lib/runtime/hooks";

import { memoryApi } from "../fakes/api";
import { createChatEmitter } from "../fakes/chat-emitter";
import { matchmakingRoutes } from "../fakes/matchmaking";

configure({ asyncUtilTimeout: 5000 });
notifyManager.setNotifyFunction((notify) => act(notify));

/** The whole app with its phone adapters, on the in-memory API. `routes` adds a feature's part of that API. */
export function renderApp(
  data,
  { path = "/", token = "token", routes = {}, device = {}, connects } = {},
) {
  const chat = createChatEmitter(data, connects);
  const stored = new Map();
  const runtime = createRuntime({
    ...phone("https://edgeball.test"),
    createApi: () => memoryApi(data, [routes, matchmakingRoutes(data)]),
    connectChat: chat.connect,
    tokenStore: {
      read: async () => token,
      write: async () => {},
      clear: async () => {},
    },
    storage: {
      getItem: (key) => stored.get(key) ?? null,
      setItem: (key, value) => stored.set(key, value),
      removeItem: (key) => stored.delete(key),
    },
    ...device,
  });

  onlineManager.setOnline(true);
  renderRouter(join(__dirname, "../../apps/mobile/src/app"), {
    initialUrl: path,
    wrapper: ({ children }) => (
      <RuntimeContext value={runtime}>{children}</RuntimeContext>
    ),
  });
  return { chat, stored };
}

export const press = async (name, role = "button") =>
  fireEventAsync.press(await screen.findByRole(role, { name }));

const listenForBack = jest.spyOn(BackHandler, "addEventListener");

/** With the system's button on Android, and the screen's on iOS. */
export const goBack = () =>
  Platform.OS === "android"
    ? act(async () => void listenForBack.mock.lastCall[1]())
    : press("Back");

export const type = async (label, text) =>
  fireEventAsync.changeText(await screen.findByLabelText(label), text);

export const see = async (text) =>
  expect(await screen.findAllByText(text)).not.toHaveLength(0);
