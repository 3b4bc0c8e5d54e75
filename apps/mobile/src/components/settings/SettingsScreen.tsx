import type { ReactNode } from "react";
import { router } from "expo-router";

import { useMe, useSignOut } from "../../lib/auth/me";
import { useOverlays } from "../../lib/runtime/hooks";
import { BellIcon, ProhibitIcon, SignOutIcon, UsersIcon } from "../icons";
import { Row } from "../Row";
import { Body, DetailScreen } from "../Screen";
import { Section } from "../Section";

export function SettingsScreen(): ReactNode {
  const { email } = useMe();
  const { confirm } = useOverlays();
  const signOut = useSignOut();
  return (
    <DetailScreen title="Settings">
      <Body>
        <Section label="Playing">
          <Row
            icon={UsersIcon}
            title="Friends"
            onPress={() => router.push("/friends")}
          />
          <Row
            icon={ProhibitIcon}
            title="Blocked players"
            onPress={() => router.push("/settings/blocked")}
          />
          <Row
            icon={BellIcon}
            title="Notifications"
            onPress={() => router.push("/settings/notifications")}
          />
        </Section>
        <Section label="Account" hint={`Signed in as ${email}`}>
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
        </Section>
      </Body>
    </DetailScreen>
  );
}
