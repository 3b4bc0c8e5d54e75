import dayjs from "dayjs";

import { MINUTE, type Instant, type TimeWindow } from "@edgeball/rules/time";

const EVENING_HOUR = 17;

export const daysFromToday = (instant: Instant, now = new Date()): number =>
  dayjs(instant).startOf("day").diff(dayjs(now).startOf("day"), "day");

export const clockTime = (instant: Instant): string =>
  dayjs(instant).format("HH:mm");

export const shortDate = (instant: Instant): string =>
  dayjs(instant).format("ddd D MMM");

const NEAR_DAYS: Record<number, string> = {
  [-1]: "Yesterday",
  0: "Today",
  1: "Tomorrow",
};

/** "Today", or "Sat 9 Jan" further off. */
export function dayName(instant: Instant, now = new Date()): string {
  const days = daysFromToday(instant, now);
  return (
    NEAR_DAYS[days] ??
    (Math.abs(days) > 300
      ? dayjs(instant).format("D MMM YYYY")
      : shortDate(instant))
  );
}

/** As `dayName`, but a game this evening is "Tonight". */
export const playDay = (instant: Instant, now = new Date()): string =>
  daysFromToday(instant, now) === 0 && dayjs(instant).hour() >= EVENING_HOUR
    ? "Tonight"
    : dayName(instant, now);

/** "Tonight 18:30". */
export const dayAndTime = (instant: Instant, now = new Date()): string =>
  `${playDay(instant, now)} ${clockTime(instant)}`;

/** "18:30 – 20:00". */
export const timeSpan = ({ startsAt, endsAt }: TimeWindow): string =>
  `${clockTime(startsAt)} – ${clockTime(endsAt)}`;

export const dayAndSpan = (window: TimeWindow): string =>
  `${playDay(window.startsAt)} ${timeSpan(window)}`;

/** "30 min", "2 h", "1 h 30". */
export function lengthInWords(length: number): string {
  const minutes = Math.round(length / MINUTE);
  if (minutes < 60) return `${minutes} min`;
  return `${Math.floor(minutes / 60)} h${minutes % 60 ? ` ${minutes % 60}` : ""}`;
}

/** For a list: the time today, and the day before that. */
export const whenItWas = (instant: Instant): string =>
  daysFromToday(instant) === 0 ? clockTime(instant) : dayName(instant);
