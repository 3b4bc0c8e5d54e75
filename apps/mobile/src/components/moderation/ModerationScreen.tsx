import type { ReactNode } from "react";
import { View } from "react-native";
import { router, type Href } from "expo-router";
import type { Icon } from "phosphor-react-native";

import type { QueueCounts } from "@edgeball/contract/moderation";
import { palette } from "@edgeball/ui";

import { useQueueCounts } from "../../lib/moderation/queues";
import { countInWords } from "../../lib/moderation/words";
import {
  EyeSlashIcon,
  FlagIcon,
  ListIcon,
  MapPinIcon,
  PencilSimpleIcon,
  ProhibitIcon,
  UserIcon,
} from "../icons";
import { Row } from "../Row";
import { Body, DetailScreen } from "../Screen";
import { Section } from "../Section";
import { Loaded } from "../States";
import { Text } from "../Text";
import { Touch } from "../Touch";

interface Destination {
  title: string;
  icon: Icon;
  path: Href;
}

const QUEUES: (Destination & { name: keyof QueueCounts })[] = [
  {
    name: "reportedPlayers",
    title: "Reported players",
    icon: UserIcon,
    path: "/moderation/reported-players",
  },
  {
    name: "reportedTables",
    title: "Reported tables",
    icon: FlagIcon,
    path: "/moderation/reported-tables",
  },
  {
    name: "pendingTables",
    title: "New tables",
    icon: MapPinIcon,
    path: "/moderation/new-tables",
  },
  {
    name: "pendingEdits",
    title: "Suggested edits",
    icon: PencilSimpleIcon,
    path: "/moderation/edits",
  },
];

const TAKEN_DOWN: Destination[] = [
  {
    title: "Suspensions",
    icon: ProhibitIcon,
    path: "/moderation/suspended",
  },
  {
    title: "Hidden tables",
    icon: EyeSlashIcon,
    path: "/moderation/hidden-tables",
  },
  {
    title: "Hidden edits",
    icon: PencilSimpleIcon,
    path: "/moderation/hidden-edits",
  },
];

function QueueTile({
  title,
  icon: Icon,
  path,
  count,
}: Destination & { count: number }): ReactNode {
  return (
    <Touch
      label={`${title}, ${countInWords(count)} waiting`}
      onPress={() => router.push(path)}
      className="grow basis-2/5 gap-1 border border-hairline bg-card px-3.5 py-3"
    >
      <View className="flex-row items-center justify-between">
        <Text size="title" medium tone={count > 0 ? "accent" : "muted"}>
          {countInWords(count)}
        </Text>
        <Icon size={24} color={palette.muted} />
      </View>
      <Text size="sm">{title}</Text>
    </Touch>
  );
}

export function ModerationScreen(): ReactNode {
  return (
    <DetailScreen title="Moderation">
      <Loaded query={useQueueCounts()}>
        {(counts) => (
          <Body>
            <Section label="Waiting for you">
              <View className="flex-row flex-wrap gap-2.5">
                {QUEUES.map(({ name, ...queue }) => (
                  <QueueTile key={name} {...queue} count={counts[name]} />
                ))}
              </View>
            </Section>
            <Section label="Taken down">
              {TAKEN_DOWN.map(({ path, ...row }) => (
                <Row
                  key={row.title}
                  {...row}
                  onPress={() => router.push(path)}
                />
              ))}
            </Section>
            <Section
              label="Record"
              hint="Every decision is logged under your name. Only moderators see the log."
            >
              <Row
                icon={ListIcon}
                title="Action log"
                onPress={() => router.push("/moderation/log")}
              />
            </Section>
          </Body>
        )}
      </Loaded>
    </DetailScreen>
  );
}
