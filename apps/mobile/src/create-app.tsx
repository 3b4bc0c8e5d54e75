import "./global.css";

import type { ComponentType } from "react";
import { preventAutoHideAsync } from "expo-splash-screen";

import type { Device } from "./device/device";
import { createRuntime } from "./lib/runtime/create";
import { RuntimeContext } from "./lib/runtime/hooks";
import { Routes } from "./Routes";

/** The app is a function of its device. */
export function createApp(device: Device): ComponentType {
  void preventAutoHideAsync();
  const runtime = createRuntime(device);
  return function App() {
    return (
      <RuntimeContext value={runtime}>
        <Routes />
      </RuntimeContext>
    );
  };
}
