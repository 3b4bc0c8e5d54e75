export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** A Date, or the ISO text that it travels as. */
export type Instant = Date | string;

export interface TimeWindow {
  startsAt: Instant;
  endsAt: Instant;
}

export const millis = (instant: Instant): number =>
  typeof instant === "string" ? Date.parse(instant) : instant.getTime();

export const after = (instant: Instant, duration: number): Date =>
  new Date(millis(instant) + duration);

export const hasEnded = (
  window: Pick<TimeWindow, "endsAt">,
  now: Date,
): boolean => millis(window.endsAt) <= now.getTime();

export const lengthOf = (window: TimeWindow): number =>
  millis(window.endsAt) - millis(window.startsAt);

export const overlap = (a: TimeWindow, b: TimeWindow): boolean =>
  millis(a.startsAt) < millis(b.endsAt) &&
  millis(b.startsAt) < millis(a.endsAt);
