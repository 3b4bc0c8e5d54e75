import { z } from "zod";

import { id, type Page } from "@edgeball/contract/fields";
import type {
  CountQuery,
  MatchRequest,
  PlayQuery,
  RadiusCount,
} from "@edgeball/contract/requests";
import { isListed } from "@edgeball/rules/eligibility";
import { WIDEST_RADIUS_KM } from "@edgeball/rules/requests";
import { millis } from "@edgeball/rules/time";

import type { PlayerContext } from "../../context";
import { found } from "../../lib/found";
import { instantKey, pageByKey } from "../../lib/paging";
import type { Circle } from "../../repositories/geo";
import { selectLocation } from "../../repositories/locations";
import {
  countByRadius,
  selectPlayPage,
  type PlaySearch,
} from "../../repositories/play";
import { originOf } from "../profiles/me";
import { presentRequest } from "./view";

const SORT_KEYS: Record<
  PlayQuery["sort"],
  z.ZodType<[string | number, string]>
> = {
  soonest: z.tuple([instantKey, id]),
  nearest: z.tuple([z.number(), id]),
};

const searchOf = (
  ctx: PlayerContext,
  query: CountQuery,
  circle: Circle,
  from?: string,
): PlaySearch => ({
  viewerId: ctx.viewer.id,
  circle,
  endsAfter: new Date(Math.max(ctx.now().getTime(), from ? millis(from) : 0)),
  types: query.types,
  minRating: query.minRating,
  maxRating: query.maxRating,
});

async function spotOfTable(ctx: PlayerContext, id: string): Promise<Circle> {
  const { lat, lng } = found(await selectLocation(ctx.db, id), "table");
  return { lat, lng, radiusKm: 0.001 };
}

export async function listRequests(
  ctx: PlayerContext,
  query: PlayQuery,
): Promise<Page<MatchRequest>> {
  const { sort, radiusKm, locationId, from, until } = query;
  const origin = originOf(ctx, query);
  const circle = locationId
    ? await spotOfTable(ctx, locationId)
    : { radiusKm, ...origin };
  const search = searchOf(ctx, query, circle, from);
  const { items, nextCursor } = await pageByKey(
    query,
    SORT_KEYS[sort],
    (after, limit) =>
      selectPlayPage(ctx.db, search, {
        sort,
        locationId,
        startsBefore: until,
        after,
        limit,
      }),
    (request) => [
      sort === "nearest" ? request.km : request.startsAt,
      request.id,
    ],
  );
  return {
    items: items
      .map((request) => presentRequest(ctx, request, origin))
      .filter((request) => isListed(request.eligibility)),
    nextCursor,
  };
}

export const countRequests = async (
  ctx: PlayerContext,
  query: CountQuery,
): Promise<{ radii: RadiusCount[] }> => ({
  radii: await countByRadius(
    ctx.db,
    searchOf(ctx, query, {
      radiusKm: WIDEST_RADIUS_KM,
      ...originOf(ctx, query),
    }),
  ),
});
