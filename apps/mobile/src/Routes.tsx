import type { ReactNode } from "react";
import { ExpoRoot } from "expo-router";

// Alone in its file, so that fast refresh survives a change of routes.
export function Routes(): ReactNode {
  return <ExpoRoot context={require.context("./app")} />;
}
