import type { ReactNode } from "react";
import { DarkTheme, Stack, ThemeProvider } from "expo-router";

import { palette } from "@edgeball/ui";

import type { Stage } from "../../lib/auth/me";
import { usePendingLink } from "../../lib/auth/pending-link";
import {
  useNotificationToasts,
  usePush,
} from "../../lib/notifications/arrivals";
import { useLiveUpdates } from "../../lib/runtime/live-updates";

const THEME = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    background: palette.page,
    card: palette.page,
    border: palette.hairline,
  },
};

export function GuardedStack({ stage }: { stage: Stage }): ReactNode {
  usePendingLink(stage === "ready");
  return (
    <ThemeProvider value={THEME}>
      <Stack screenOptions={{ headerShown: false, animation: "fade" }}>
        <Stack.Protected guard={stage === "ready"}>
          <Stack.Screen name="(protected)" />
        </Stack.Protected>
        <Stack.Protected guard={stage === "needsProfile"}>
          <Stack.Screen name="(auth)/setup" />
        </Stack.Protected>
        <Stack.Protected
          guard={stage === "signedOut" || stage === "loadingProfile"}
        >
          <Stack.Screen name="(auth)/sign-in" />
        </Stack.Protected>
        <Stack.Screen name="info/[topic]" options={{ animation: "default" }} />
      </Stack>
    </ThemeProvider>
  );
}

export function PlayerStack(): ReactNode {
  useLiveUpdates();
  useNotificationToasts();
  usePush();
  return <Stack screenOptions={{ headerShown: false }} />;
}
