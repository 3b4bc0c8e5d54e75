import {
  DAY,
  hasEnded,
  HOUR,
  lengthOf,
  millis,
  MINUTE,
  type Instant,
  type TimeWindow,
} from "./time";

export const REQUEST_TYPES = ["match", "training", "casual"] as const;
export type RequestType = (typeof REQUEST_TYPES)[number];

/** Follows a player's name. */
export const WANTS: Record<RequestType, string> = {
  match: "wants a match",
  training: "wants to train",
  casual: "wants a casual game",
};

export const REQUEST_STATUSES = [
  "open",
  "matched",
  "expired",
  "cancelled",
] as const;
export type RequestStatus = (typeof REQUEST_STATUSES)[number];

export const GAME_STATUSES = [
  "proposed",
  "on",
  "declined",
  "cancelled",
  "replaced",
] as const;
export type GameStatus = (typeof GAME_STATUSES)[number];

export const RADII_KM = [2, 5, 10, 25] as const;
export type RadiusKm = (typeof RADII_KM)[number];
export const WIDEST_RADIUS_KM = Math.max(...RADII_KM);

export const MAX_OPEN_REQUESTS = 3;
export const MAX_WAITING_PROPOSALS = 5;
export const MAX_NOTE_LENGTH = 200;
export const MAX_DAYS_AHEAD = 14;
export const WINDOW_LENGTH = { min: 30 * MINUTE, max: 4 * HOUR };
export const REMINDER_LEAD = HOUR;
export const ALERTS_PER_DAY = 3;

/**
 * Why a request or a proposal cannot have this window, or null if it can.
 * An edit may keep the start that it had `before`, even once that has passed.
 */
export function windowProblem(
  window: TimeWindow,
  now: Date,
  before?: TimeWindow,
): string | null {
  const lead = millis(window.startsAt) - now.getTime();
  const keepsStart =
    before &&
    millis(before.startsAt) === millis(window.startsAt) &&
    !hasEnded(window, now);
  if (lead <= 0 && !keepsStart) return "Pick a start in the future.";
  if (lead > MAX_DAYS_AHEAD * DAY)
    return `Pick a start within the next ${MAX_DAYS_AHEAD} days.`;

  const length = lengthOf(window);
  if (length < WINDOW_LENGTH.min || length > WINDOW_LENGTH.max)
    return "A game lasts from 30 minutes to 4 hours.";
  return null;
}

/** Expiry holds on read, whether or not the sweep has stored it yet. */
export const statusAt = (
  request: { status: RequestStatus; endsAt: Instant },
  now: Date,
): RequestStatus =>
  request.status === "open" && hasEnded(request, now)
    ? "expired"
    : request.status;
