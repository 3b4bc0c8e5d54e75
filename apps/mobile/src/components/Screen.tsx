import type { ReactNode, Ref } from "react";
import { View } from "react-native";
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useIsOnline } from "../lib/runtime/connectivity";
import { Button, type ButtonProps } from "./Button";
import {
  DetailHeader,
  TabHeader,
  type DetailHeaderProps,
  type TabHeaderProps,
} from "./Header";
import { WifiSlashIcon } from "./icons";
import { StatusStrip } from "./Note";
import { Text } from "./Text";

/** The height of a footer with its hint, and a little air. */
export const FOOTER_CLEARANCE = 112;

export function OfflineStrip(): ReactNode {
  return useIsOnline() ? null : (
    <StatusStrip
      icon={WifiSlashIcon}
      text="Offline. Changes need a connection."
    />
  );
}

/** Keeps its content clear of the status bar, the home bar and the keyboard. */
export function Frame({
  aboveTabBar,
  children,
}: {
  aboveTabBar?: boolean;
  children: ReactNode;
}): ReactNode {
  const insets = useSafeAreaInsets();
  const bottom = aboveTabBar ? 0 : insets.bottom;
  return (
    <View
      className="flex-1 bg-page"
      style={{ paddingTop: insets.top, paddingBottom: bottom }}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

export function TabScreen({
  children,
  ...header
}: TabHeaderProps & { children: ReactNode }): ReactNode {
  return (
    <Frame aboveTabBar>
      <OfflineStrip />
      <TabHeader {...header} />
      {children}
    </Frame>
  );
}

export function DetailScreen({
  children,
  ...header
}: DetailHeaderProps & { children: ReactNode }): ReactNode {
  return (
    <Frame>
      <OfflineStrip />
      <DetailHeader {...header} />
      {children}
    </Frame>
  );
}

/** The scrolling part of a screen. It keeps the focused field above the keyboard and the footer. */
export function Body({
  children,
  ref,
}: {
  children: ReactNode;
  ref?: Ref<KeyboardAwareScrollViewRef>;
}): ReactNode {
  return (
    <KeyboardAwareScrollView
      ref={ref}
      style={{ flex: 1 }}
      contentContainerStyle={{ flexGrow: 1 }}
      bottomOffset={FOOTER_CLEARANCE}
      keyboardShouldPersistTaps="handled"
    >
      <View className="grow gap-5 px-5 pt-3 pb-6">{children}</View>
    </KeyboardAwareScrollView>
  );
}

/** The screen's main action, docked at the bottom. */
export function Footer({
  secondary,
  ...main
}: ButtonProps & { secondary?: ButtonProps | false }): ReactNode {
  const isOnline = useIsOnline();
  return (
    <View className="gap-2 border-t border-hairline px-5 py-3">
      {main.needsServer && !isOnline && (
        <Text size="xs" tone="amber" className="text-center">
          This needs a connection.
        </Text>
      )}
      <View className="flex-row gap-2.5">
        {secondary && (
          <Button
            variant="secondary"
            size="footer"
            className="flex-1"
            {...secondary}
          />
        )}
        <Button size="footer" className="flex-1" {...main} />
      </View>
    </View>
  );
}
