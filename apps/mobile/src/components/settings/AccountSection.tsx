import type { ReactNode } from "react";
import { View } from "react-native";
import { router } from "expo-router";

import { palette } from "@edgeball/ui";

import { useMe, useSignOut } from "../../lib/auth/me";
import { useOverlays } from "../../lib/runtime/hooks";
import { EnvelopeIcon, SignOutIcon, TrashIcon } from "../icons";
import { Row } from "../Row";
import { Section } from "../Section";
import { Text } from "../Text";

export function AccountSection(): ReactNode {
  const { email } = useMe();
  const { confirm } = useOverlays();
  const signOut = useSignOut();
  return (
    <Section label="Account">
      <View className="min-h-15.5 flex-row items-center gap-3 border border-hairline px-4 py-2">
        <EnvelopeIcon size={24} color={palette.muted} />
        <View className="flex-1">
          <Text>Signed in as</Text>
          <Text size="sm" tone="muted" selectable>
            {email}
          </Text>
        </View>
      </View>
      <Row
        icon={SignOutIcon}
        title="Sign out"
        trailing={null}
        onPress={() =>
          confirm({
            title: "Sign out?",
            text: "Drafts and saved lists are removed from this device.",
            label: "Sign out",
            onConfirm: signOut,
          })
        }
      />
      <Row
        icon={TrashIcon}
        iconColor="red"
        tone="red"
        title="Delete account"
        onPress={() => router.push("/settings/delete-account")}
      />
    </Section>
  );
}
