import type { Table, TableFacts } from "@edgeball/contract/locations";
import type { MatchRequest, RequestDetail } from "@edgeball/contract/requests";
import { eligibility } from "@edgeball/rules/eligibility";
import { distanceKm, shownDistanceKm } from "@edgeball/rules/geo";
import { statusAt } from "@edgeball/rules/requests";

import type { PlayerContext } from "../../context";
import { found } from "../../lib/found";
import {
  selectViewedRequest,
  type ViewedRequest,
} from "../../repositories/requests";
import { originOf } from "../profiles/me";

export function presentRequest<Location extends Table>(
  ctx: PlayerContext,
  request: ViewedRequest<Location>,
  origin = originOf(ctx),
): MatchRequest & { location: Location } {
  const now = ctx.now();
  const verdict = eligibility(request, ctx.viewer, now);
  return {
    id: request.id,
    creatorId: request.creatorId,
    creator: request.creator,
    type: request.type,
    locationId: request.location.id,
    location: request.location,
    distanceKm: shownDistanceKm(distanceKm(origin, request.location)),
    startsAt: request.startsAt,
    endsAt: request.endsAt,
    minRating: request.minRating,
    maxRating: request.maxRating,
    note: request.note,
    status: statusAt(request, now),
    joinedBy:
      verdict === "own" || verdict === "joined" ? request.joinedBy : null,
    isFriend: request.isFriend,
    eligibility: verdict,
  };
}

export async function readRequest(
  ctx: PlayerContext,
  id: string,
): Promise<RequestDetail> {
  const stored = await selectViewedRequest(ctx.db, ctx.viewer.id, id);
  const request = stored && presentRequest<TableFacts>(ctx, stored);
  return found(request?.eligibility === "hidden" ? null : request, "request");
}
