import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { SECOND } from "@edgeball/rules/time";
import { FLOATING, GUTTER, palette } from "@edgeball/ui";

import { useIsCramped } from "../lib/room";
import { useOverlays } from "../lib/runtime/hooks";
import { LinkButton } from "./Button";
import { IconButton } from "./IconButton";
import { WarningCircleIcon, XIcon } from "./icons";
import { FOOTER_CLEARANCE } from "./Screen";
import { Text } from "./Text";

export function Toaster(): ReactNode {
  const { store, dismiss } = useOverlays();
  const toast = useStore(store, (state) => state.toast);
  const { bottom } = useSafeAreaInsets();
  const isCramped = useIsCramped();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(
      () => dismiss(toast),
      (toast.tone === "problem" ? 12 : 5) * SECOND,
    );
    return () => clearTimeout(timer);
  }, [toast, dismiss]);

  if (!toast) return null;
  const { action } = toast;
  return (
    <KeyboardStickyView
      style={{
        position: "absolute",
        left: GUTTER,
        right: GUTTER,
        bottom: bottom + FOOTER_CLEARANCE,
      }}
    >
      <View
        role="alert"
        style={FLOATING}
        className="flex-row items-center gap-2 border border-outline bg-raised py-1 pl-3.5"
      >
        {toast.tone === "problem" && !isCramped && (
          <WarningCircleIcon size={20} color={palette.red} />
        )}
        <Text size="sm" className="flex-1 py-1.5">
          {toast.text}
        </Text>
        {action && (
          <LinkButton
            label={action.label}
            onPress={() => {
              dismiss(toast);
              action.onPress();
            }}
          />
        )}
        <IconButton
          icon={XIcon}
          label="Dismiss"
          onPress={() => dismiss(toast)}
        />
      </View>
    </KeyboardStickyView>
  );
}
