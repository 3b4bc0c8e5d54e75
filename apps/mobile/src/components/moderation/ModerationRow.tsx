import type { ReactNode } from "react";
import { router } from "expo-router";

import { useIsModerator, useQueueCounts } from "../../lib/moderation/queues";
import { countInWords } from "../../lib/moderation/words";
import { ShieldCheckIcon } from "../icons";
import { Row } from "../Row";
import { Tag } from "../Tag";

function WaitingRow(): ReactNode {
  const counts: number[] = Object.values(useQueueCounts().data ?? {});
  const total = counts.reduce((sum, count) => sum + count, 0);
  const waiting = total > 0 ? `${countInWords(total)} waiting` : undefined;
  return (
    <Row
      icon={ShieldCheckIcon}
      title="Moderation"
      spoken={waiting && `Moderation, ${waiting}`}
      trailing={waiting && <Tag label={waiting} tone="amber" />}
      onPress={() => router.push("/moderation")}
    />
  );
}

export function ModerationRow(): ReactNode {
  return useIsModerator() ? <WaitingRow /> : null;
}
