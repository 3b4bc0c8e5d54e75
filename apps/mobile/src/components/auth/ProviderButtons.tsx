import type { ReactNode } from "react";
import { View } from "react-native";

import { PROVIDER_NAMES, type IdentityProvider } from "@edgeball/contract/auth";

import { useProviders, useProviderSignIn } from "../../lib/auth/providers";
import { Button } from "../Button";
import { AppleLogoIcon, GoogleLogoIcon } from "../icons";
import { Text } from "../Text";

const LOGOS: Record<IdentityProvider, typeof AppleLogoIcon> = {
  apple: (props) => <AppleLogoIcon {...props} weight="fill" />,
  google: (props) => <GoogleLogoIcon {...props} weight="bold" />,
};

function ProviderButton({
  provider,
}: {
  provider: IdentityProvider;
}): ReactNode {
  const { start, isBusy } = useProviderSignIn(provider);
  return (
    <Button
      label={`Continue with ${PROVIDER_NAMES[provider]}`}
      icon={LOGOS[provider]}
      keepsIcon
      variant="secondary"
      needsServer
      busy={isBusy}
      onPress={start}
    />
  );
}

export function ProviderButtons(): ReactNode {
  const providers = useProviders();
  if (providers.length === 0) return null;
  return (
    <>
      <View className="flex-row items-center gap-3">
        <View className="flex-1 border-t border-hairline" />
        <Text size="sm" tone="muted">
          or
        </Text>
        <View className="flex-1 border-t border-hairline" />
      </View>
      <View className="gap-2.5">
        {providers.map((provider) => (
          <ProviderButton key={provider} provider={provider} />
        ))}
      </View>
    </>
  );
}
