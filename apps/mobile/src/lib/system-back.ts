import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";
import { useIsFocused } from "expo-router";

/** Android's back button would leave the whole screen. This gives it to a step within the screen. */
export function useSystemBack(onBack: () => void, isActive = true): void {
  const isFocused = useIsFocused();
  const stepBack = useEffectEvent(onBack);
  useEffect(() => {
    if (Platform.OS !== "android" || !isFocused || !isActive) return;
    const listener = BackHandler.addEventListener("hardwareBackPress", () => {
      stepBack();
      return true;
    });
    return () => listener.remove();
  }, [isFocused, isActive]);
}
