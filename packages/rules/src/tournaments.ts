import { inRange, type RatingRange } from "./rating";
import { DAY, millis, type Instant } from "./time";

export const VISIBILITIES = ["public", "private"] as const;
export type Visibility = (typeof VISIBILITIES)[number];

export const FORMATS = ["knockout", "round_robin"] as const;
export type Format = (typeof FORMATS)[number];

export const TOURNAMENT_STATUSES = [
  "open",
  "full",
  "running",
  "finished",
  "cancelled",
] as const;
export type TournamentStatus = (typeof TOURNAMENT_STATUSES)[number];

export const ENTRY_STATUSES = ["entered", "withdrawn", "removed"] as const;
export type EntryStatus = (typeof ENTRY_STATUSES)[number];

export const TOURNAMENT_NAME_LENGTH = { min: 2, max: 40 };
export const FIELD_SIZE = { min: 4, max: 64 };
export const FEWEST_TO_START: Record<Format, number> = {
  knockout: 4,
  round_robin: 3,
};
/** How far "nearby" and recruitment reach. */
export const CATCHMENT_KM = 25;
export const RECRUITMENT_CAP = { times: 3, within: 7 * DAY };

export const FORMAT_NAMES: Record<Format, string> = {
  knockout: "Knockout",
  round_robin: "Round robin",
};

export interface Schedule {
  startsAt: Instant;
  entryDeadline: Instant;
}

export interface TournamentFacts extends Schedule, RatingRange {
  status: TournamentStatus;
  format: Format;
  maxPlayers: number;
  entrantCount: number;
}

export const isUpcoming = (status: TournamentStatus): boolean =>
  status === "open" || status === "full";

export const isOver = (status: TournamentStatus): boolean =>
  status === "finished" || status === "cancelled";

export const entriesHaveClosed = (schedule: Schedule, now: Date): boolean =>
  millis(schedule.entryDeadline) <= now.getTime();

/** `before` is the schedule that is being postponed. */
export function scheduleProblem(
  schedule: Schedule,
  now: Date,
  before?: Schedule,
): { field: keyof Schedule; message: string } | null {
  const start = millis(schedule.startsAt);
  if (start <= now.getTime())
    return { field: "startsAt", message: "The start must be in the future." };
  if (before && start < millis(before.startsAt))
    return {
      field: "startsAt",
      message: "A tournament can move to a later time, not an earlier one.",
    };
  if (entriesHaveClosed(schedule, now))
    return {
      field: "entryDeadline",
      message: "The entry deadline must be in the future.",
    };
  if (millis(schedule.entryDeadline) > start)
    return {
      field: "entryDeadline",
      message: "Entries must close by the start.",
    };
  return null;
}

/** The status of an upcoming tournament. A place that comes free after the deadline does not reopen it. */
export function entryStatusAt(
  tournament: TournamentFacts,
  now: Date,
): TournamentStatus {
  if (tournament.entrantCount >= tournament.maxPlayers) return "full";
  return entriesHaveClosed(tournament, now) ? tournament.status : "open";
}

export const WHY_NO_ENTRY = {
  removed: "The organiser removed you from this tournament.",
  running: "This tournament has started.",
  finished: "This tournament has finished.",
  cancelled: "This tournament was cancelled.",
  closed: "Entries have closed.",
  full: "This tournament is full.",
  out_of_range: "Your rating is outside this tournament's range.",
};
export type EntryBar = keyof typeof WHY_NO_ENTRY;

/** What stops a player who is not entered from entering, or null if nothing does. */
export function entryBar(
  tournament: TournamentFacts & { myEntry: EntryStatus | null },
  rating: number,
  now: Date,
): EntryBar | null {
  const { status } = tournament;
  if (tournament.myEntry === "removed") return "removed";
  if (isUpcoming(status) && entriesHaveClosed(tournament, now)) return "closed";
  if (status !== "open") return status;
  return inRange(rating, tournament) ? null : "out_of_range";
}

/** Until the start: the organiser, and in a public tournament its entrants too. */
export const mayInvite = (
  tournament: {
    status: TournamentStatus;
    visibility: Visibility;
    organiserId: string;
    myEntry: EntryStatus | null;
  },
  playerId: string,
): boolean =>
  isUpcoming(tournament.status) &&
  (tournament.organiserId === playerId ||
    (tournament.visibility === "public" && tournament.myEntry === "entered"));

/** Why the organiser cannot start it now, or null if they can. */
export function startProblem(
  { status, startsAt, format, entrantCount }: TournamentFacts,
  now: Date,
): string | null {
  if (status !== "open" && status !== "full") return WHY_NO_ENTRY[status];
  if (entrantCount < FEWEST_TO_START[format])
    return `A ${FORMAT_NAMES[format].toLowerCase()} needs ${FEWEST_TO_START[format]} entrants to start.`;
  return millis(startsAt) > now.getTime()
    ? "The draw can be made at the start time."
    : null;
}
