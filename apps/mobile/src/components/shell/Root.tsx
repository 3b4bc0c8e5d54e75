import { useEffect, useState, type ReactNode } from "react";
import { IBMPlexSans_400Regular } from "@expo-google-fonts/ibm-plex-sans/400Regular";
import { IBMPlexSans_500Medium } from "@expo-google-fonts/ibm-plex-sans/500Medium";
import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import { hide as hideSplash } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import type { Me } from "@edgeball/contract/me";
import { palette } from "@edgeball/ui";

import { MeContext, useStage } from "../../lib/auth/me";
import { useConnectivityWatch } from "../../lib/runtime/connectivity";
import { useRuntime } from "../../lib/runtime/hooks";
import { Dialogs } from "../Dialogs";
import { Frame } from "../Screen";
import { Loaded } from "../States";
import { Toaster } from "../Toaster";
import { GuardedStack } from "./Stacks";

function Stages(): ReactNode {
  const { stage, profile } = useStage();
  const [hasFonts, fontError] = useFonts({
    IBMPlexSans_400Regular,
    IBMPlexSans_500Medium,
  });
  const isStarting = stage === "starting" || !(hasFonts || fontError);
  useConnectivityWatch();
  useEffect(() => {
    if (!isStarting) hideSplash();
  }, [isStarting]);

  // Screens that are on their way out after sign-out still have a player to draw.
  const [me, setMe] = useState<Me | null>(null);
  if (profile.data && profile.data !== me) setMe(profile.data);

  // The navigator starts once it is known where the player belongs, so that a link opens its screen.
  const [hasNavigator, setHasNavigator] = useState(false);
  if (!hasNavigator && !isStarting && stage !== "loadingProfile")
    setHasNavigator(true);

  if (isStarting) return null;
  return (
    <MeContext value={me}>
      <BottomSheetModalProvider>
        {hasNavigator ? (
          <GuardedStack stage={stage} />
        ) : (
          <Frame>
            <Loaded query={profile}>{() => null}</Loaded>
          </Frame>
        )}
        <Dialogs />
      </BottomSheetModalProvider>
      <Toaster />
    </MeContext>
  );
}

export function Root(): ReactNode {
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: palette.page }}>
      <StatusBar style="light" />
      <KeyboardProvider>
        <QueryClientProvider client={useRuntime().queryClient}>
          <Stages />
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
