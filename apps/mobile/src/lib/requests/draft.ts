import type { Table } from "@edgeball/contract/locations";
import type { MatchRequest, RequestForm } from "@edgeball/contract/requests";
import type { RequestType } from "@edgeball/rules/requests";
import { lengthOf } from "@edgeball/rules/time";

import { bandOf, boundsOf, type Band } from "../play/band";
import { suggestedStart, USUAL_LENGTH, windowOf, type When } from "./when";

export interface RequestDraft {
  type: RequestType;
  table: Table | null;
  when: When;
  band: Band;
  note: string;
}

export const blankDraft = (now: Date): RequestDraft => ({
  type: "match",
  table: null,
  when: { startsAt: suggestedStart(now), length: USUAL_LENGTH },
  band: "any",
  note: "",
});

export const draftOf = (request: MatchRequest): RequestDraft => ({
  type: request.type,
  table: request.location.status === "hidden" ? null : request.location,
  when: { startsAt: new Date(request.startsAt), length: lengthOf(request) },
  band: bandOf(request, request.creator.rating),
  note: request.note ?? "",
});

/** An earlier request's table, type, range and length, at the next good time. */
export const draftLike = (request: MatchRequest, now: Date): RequestDraft => ({
  ...draftOf(request),
  when: { startsAt: suggestedStart(now), length: lengthOf(request) },
  note: "",
});

export const formOf = (
  { type, when, band, note }: RequestDraft,
  table: Table,
  rating: number,
): RequestForm => ({
  type,
  note,
  locationId: table.id,
  ...windowOf(when),
  ...boundsOf(band, rating),
});
