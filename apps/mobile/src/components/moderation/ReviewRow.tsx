import type { ReactNode } from "react";

import type { LogEntry } from "@edgeball/contract/moderation";

import { openReview, useIsModerator } from "../../lib/moderation/queues";
import { ShieldCheckIcon } from "../icons";
import { Row } from "../Row";

/** Lets a moderator act on a table or a player that nobody has reported. */
export function ReviewRow({
  type,
  id,
}: {
  type: LogEntry["targetType"];
  id: string;
}): ReactNode {
  return useIsModerator() ? (
    <Row
      icon={ShieldCheckIcon}
      title="Review as moderator"
      onPress={() => openReview(type, id)}
    />
  ) : null;
}
