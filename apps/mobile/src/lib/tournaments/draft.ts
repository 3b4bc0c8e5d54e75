import dayjs from "dayjs";

import type { Table } from "@edgeball/contract/locations";
import type { TournamentForm } from "@edgeball/contract/tournaments";
import { after, HOUR } from "@edgeball/rules/time";
import {
  entriesHaveClosed,
  scheduleProblem,
  type Schedule,
} from "@edgeball/rules/tournaments";

import { boundsOf, type Band } from "../play/band";

export type DraftSchedule = Record<keyof Schedule, Date>;

export interface TournamentDraft extends Pick<
  TournamentForm,
  "name" | "visibility" | "format" | "bestOf" | "maxPlayers" | "recruit"
> {
  table: Table | null;
  schedule: DraftSchedule;
  band: Band;
}

const SATURDAY = 6;
const USUAL_HOUR = 14;
const DAYS_OF_NOTICE = 2;
const HALF_HOUR = HOUR / 2;

/** A public knockout on a Saturday afternoon. */
export function blankTournament(now: Date): TournamentDraft {
  const startsAt = dayjs(now)
    .add(DAYS_OF_NOTICE, "day")
    .day(SATURDAY)
    .hour(USUAL_HOUR)
    .startOf("hour")
    .toDate();
  return {
    name: "",
    visibility: "public",
    table: null,
    schedule: { startsAt, entryDeadline: after(startsAt, -HOUR) },
    format: "knockout",
    bestOf: 3,
    maxPlayers: 8,
    band: "any",
    recruit: false,
  };
}

/** Where postponing begins. Once entries have closed, it is a schedule that opens them for half an hour or more. */
export function postponedSchedule(before: Schedule, now: Date): DraftSchedule {
  const startsAt = new Date(before.startsAt);
  if (!entriesHaveClosed(before, now))
    return { startsAt, entryDeadline: new Date(before.entryDeadline) };
  const soonest = (Math.ceil(now.getTime() / HALF_HOUR) + 1) * HALF_HOUR;
  const start = new Date(Math.max(startsAt.getTime(), soonest));
  return { startsAt: start, entryDeadline: start };
}

export const scheduleFields = (
  schedule: DraftSchedule,
): Record<keyof Schedule, string> => ({
  startsAt: schedule.startsAt.toISOString(),
  entryDeadline: schedule.entryDeadline.toISOString(),
});

export const tournamentFields = (
  { schedule, band, table, ...choices }: TournamentDraft & { table: Table },
  rating: number,
): TournamentForm => ({
  ...choices,
  ...scheduleFields(schedule),
  ...boundsOf(band, rating),
  locationId: table.id,
});

/** Validators for a form's schedule. */
export const validSchedule = (
  before?: Schedule,
): { onChange(field: { value: DraftSchedule }): string | undefined } => ({
  onChange: ({ value }) => scheduleProblem(value, new Date(), before)?.message,
});
