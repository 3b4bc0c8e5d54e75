import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { useIsOnline } from "../../lib/runtime/connectivity";
import { useRuntime } from "../../lib/runtime/hooks";
import { InfoIcon, WifiSlashIcon } from "../icons";
import { Logo } from "../Logo";
import { Note } from "../Note";
import { Body, Frame } from "../Screen";
import { Text } from "../Text";
import { CodeForm } from "./CodeForm";
import { EmailForm } from "./EmailForm";

export function SignInScreen(): ReactNode {
  const { device, session } = useRuntime();
  const notice = useStore(session.store, (state) => state.notice);
  const isOnline = useIsOnline();
  const [{ email, isSent }, setStep] = useState({ email: "", isSent: false });

  return (
    <Frame>
      <Body>
        <View className="max-h-20 grow" />
        <View className="gap-1 pb-3">
          <View className="pb-3">
            <Logo />
          </View>
          <Text size="display" medium role="heading">
            Edgeball
          </Text>
          <Text size="lg" tone="muted">
            {isSent
              ? `We sent a code to ${email}.`
              : "Find a table, find a partner,\nplay today."}
          </Text>
        </View>
        {notice ? <Note icon={InfoIcon} color="amber" text={notice} /> : null}
        {!isOnline && (
          <Note
            icon={WifiSlashIcon}
            color="amber"
            text="Can't reach Edgeball. Check your connection to sign in."
          />
        )}
        {isSent ? (
          <CodeForm
            email={email}
            onChangeEmail={() => setStep({ email, isSent: false })}
          />
        ) : (
          <>
            <EmailForm
              email={email}
              onSent={(to) => setStep({ email: to, isSent: true })}
            />
            {device.SignInExtras && <device.SignInExtras />}
          </>
        )}
      </Body>
    </Frame>
  );
}
