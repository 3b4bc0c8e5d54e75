import type { TournamentSummary } from "@edgeball/contract/tournaments";
import {
  entriesHaveClosed,
  isUpcoming,
  type TournamentStatus,
} from "@edgeball/rules/tournaments";

import type { TagProps } from "../Tag";

const TAGS: Record<TournamentStatus, TagProps> = {
  open: { label: "Open", tone: "blue" },
  full: { label: "Full", tone: "amber" },
  running: { label: "Running", tone: "green" },
  finished: { label: "Finished", tone: "muted" },
  cancelled: { label: "Cancelled", tone: "red" },
};

export const statusTag = (
  tournament: TournamentSummary,
  now: Date,
): TagProps =>
  isUpcoming(tournament.status) && entriesHaveClosed(tournament, now)
    ? { label: "Entries closed", tone: "amber" }
    : TAGS[tournament.status];
