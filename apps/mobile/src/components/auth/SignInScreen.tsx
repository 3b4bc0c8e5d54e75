import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { openArticle } from "../../lib/about";
import { useProfile } from "../../lib/auth/me";
import { useIsOnline } from "../../lib/runtime/connectivity";
import { useRuntime } from "../../lib/runtime/hooks";
import { LinkButton } from "../Button";
import { InfoIcon, WifiSlashIcon } from "../icons";
import { Logo } from "../Logo";
import { Note } from "../Note";
import { Body, Frame } from "../Screen";
import { Loaded } from "../States";
import { Text } from "../Text";
import { CodeForm } from "./CodeForm";
import { EmailForm } from "./EmailForm";
import { ProviderButtons } from "./ProviderButtons";
import { SmallPrint } from "./SmallPrint";

const HELP = { label: "Get help", onPress: () => openArticle("support") };

export function SignInScreen(): ReactNode {
  const { device, session } = useRuntime();
  const notice = useStore(session.store, (state) => state.notice);
  const isOnline = useIsOnline();
  const [{ email, isSent }, setStep] = useState({ email: "", isSent: false });
  const profile = useProfile();

  // The code is spent, so only the profile is left to wait for or retry.
  if (profile.isEnabled)
    return (
      <Frame>
        <Loaded query={profile}>{() => null}</Loaded>
      </Frame>
    );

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
        {notice ? (
          <Note icon={InfoIcon} color="amber" text={notice} action={HELP} />
        ) : null}
        {!isOnline && (
          <Note
            icon={WifiSlashIcon}
            color="amber"
            text="Can't reach Edgeball. Check your connection to sign in."
          />
        )}
        {isSent ? (
          <>
            <CodeForm
              email={email}
              onChangeEmail={() => setStep({ email, isSent: false })}
            />
            <View className="grow justify-end">
              <LinkButton {...HELP} />
            </View>
          </>
        ) : (
          <>
            <EmailForm
              email={email}
              onSent={(to) => setStep({ email: to, isSent: true })}
            />
            <ProviderButtons />
            {device.SignInExtras && <device.SignInExtras />}
            <SmallPrint />
          </>
        )}
      </Body>
    </Frame>
  );
}
