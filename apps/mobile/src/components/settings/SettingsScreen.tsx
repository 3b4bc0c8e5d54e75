import type { ReactNode } from "react";
import Constants from "expo-constants";
import { router } from "expo-router";
import type { Icon } from "phosphor-react-native";

import { ABOUT_TITLES, type AboutTopic } from "@edgeball/contract/about";

import { openArticle } from "../../lib/about";
import { useMe } from "../../lib/auth/me";
import { Avatar } from "../Avatar";
import {
  BellIcon,
  ChatCircleTextIcon,
  FileTextIcon,
  InfoIcon,
  LockIcon,
  ProhibitIcon,
  UsersIcon,
} from "../icons";
import { ModerationRow } from "../moderation/ModerationRow";
import { Row } from "../Row";
import { Body, DetailScreen } from "../Screen";
import { Section } from "../Section";
import { Text } from "../Text";
import { AccountSection } from "./AccountSection";

const ARTICLES: [AboutTopic, Icon][] = [
  ["support", ChatCircleTextIcon],
  ["rules", FileTextIcon],
  ["privacy", LockIcon],
  ["credits", InfoIcon],
];

export function SettingsScreen(): ReactNode {
  const me = useMe();
  return (
    <DetailScreen title="Settings">
      <Body>
        <Row
          leading={<Avatar player={me} />}
          title={me.displayName}
          subtitle="Edit profile"
          onPress={() => router.push("/settings/profile")}
        />
        <ModerationRow />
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
        <Section label="About">
          {ARTICLES.map(([topic, icon]) => (
            <Row
              key={topic}
              icon={icon}
              title={ABOUT_TITLES[topic]}
              onPress={() => openArticle(topic)}
            />
          ))}
        </Section>
        <AccountSection />
        <Text size="xs" tone="muted" className="text-center">
          Edgeball {Constants.expoConfig?.version}
        </Text>
      </Body>
    </DetailScreen>
  );
}
