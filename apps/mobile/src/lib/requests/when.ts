import dayjs from "dayjs";

import { windowProblem } from "@edgeball/rules/requests";
import {
  after,
  MINUTE,
  type Instant,
  type TimeWindow,
} from "@edgeball/rules/time";

export interface When {
  startsAt: Date;
  length: number;
}

export const USUAL_LENGTH = 90 * MINUTE;
const USUAL_HOUR = 18;
const LAST_HOUR = 23;
const NOTICE = 20 * MINUTE;

export const windowOf = ({
  startsAt,
  length,
}: When): { startsAt: string; endsAt: string } => ({
  startsAt: startsAt.toISOString(),
  endsAt: after(startsAt, length).toISOString(),
});

/** The clock time of `time`, on the day of `day`. */
export const onDay = (day: Instant, time: Instant): Date =>
  dayjs(day)
    .hour(dayjs(time).hour())
    .minute(dayjs(time).minute())
    .startOf("minute")
    .toDate();

/** The first half hour that leaves time to get there. */
export function soonestStart(now: Date): Date {
  const earliest = dayjs(after(now, NOTICE));
  return earliest
    .startOf("hour")
    .add(Math.ceil(earliest.minute() / 30) * 30, "minute")
    .toDate();
}

/** Today at the usual time, or as soon as possible once that has passed. Late at night, tomorrow. */
export function suggestedStart(now: Date): Date {
  const usual = dayjs(now).hour(USUAL_HOUR).startOf("hour").toDate();
  const soonest = soonestStart(now);
  if (usual >= soonest) return usual;
  return dayjs(now).hour(LAST_HOUR).startOf("hour").isBefore(soonest)
    ? dayjs(usual).add(1, "day").toDate()
    : soonest;
}

/** Validators for a form's `When`. */
export const validWindow = (
  before?: TimeWindow,
): { onChange(field: { value: When }): string | undefined } => ({
  onChange: ({ value }) =>
    windowProblem(windowOf(value), new Date(), before) ?? undefined,
});
