import type { ReactNode } from "react";

import type { LogEntry } from "@edgeball/contract/moderation";

import { NOT_KEPT, openReview } from "../../lib/moderation/queues";
import { usePages } from "../../lib/pages";
import { useApi } from "../../lib/runtime/hooks";
import { clockTime, dayName } from "../../lib/words/time";
import { IconAvatar } from "../Avatar";
import { ListIcon } from "../icons";
import { PagedList } from "../PagedList";
import { Row } from "../Row";
import { DetailScreen } from "../Screen";
import { Empty } from "../States";
import { Text } from "../Text";
import { deedInWords, LOG_LOOKS } from "./log-looks";

function LogRow({ entry }: { entry: LogEntry }): ReactNode {
  const [, icon, color] = LOG_LOOKS[entry.action];
  return (
    <Row
      leading={<IconAvatar icon={icon} color={color} size={36} />}
      title={entry.targetName}
      subtitle={deedInWords(entry)}
      trailing={
        <Text size="xs" tone="muted">
          {clockTime(entry.since)}
        </Text>
      }
      onPress={() => openReview(entry.targetType, entry.targetId)}
    />
  );
}

export function LogScreen(): ReactNode {
  const pages = usePages(useApi().moderation.log, {}, NOT_KEPT);
  return (
    <DetailScreen title="Action log">
      <PagedList
        pages={pages}
        items={pages.data?.items}
        headingOf={({ since }) => dayName(since)}
        renderItem={(entry) => <LogRow entry={entry} />}
        empty={
          <Empty
            icon={ListIcon}
            color="muted"
            title="Nothing yet"
            text="Each decision by a moderator is listed here."
          />
        }
      />
    </DetailScreen>
  );
}
