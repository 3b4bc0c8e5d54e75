import type { ReactNode } from "react";

import type { MatchSummary } from "@edgeball/contract/matches";
import type { MatchStatus } from "@edgeball/rules/matches";

import { useMe } from "../../lib/auth/me";
import { Tag, type TagProps } from "../Tag";

const TAGS: Record<MatchStatus, TagProps> = {
  awaiting_confirmation: { label: "Awaiting confirmation", tone: "amber" },
  confirmed: { label: "Confirmed", tone: "green" },
  disputed: { label: "Disputed", tone: "red" },
  void: { label: "Void", tone: "muted" },
};

export function StatusTag({
  match,
  short,
}: {
  match: MatchSummary;
  short?: boolean;
}): ReactNode {
  const me = useMe();
  if (!short || match.status !== "awaiting_confirmation")
    return <Tag {...TAGS[match.status]} />;
  return (
    <Tag
      tone="amber"
      label={match.confirmerId === me.id ? "Your turn" : "Waiting"}
    />
  );
}
