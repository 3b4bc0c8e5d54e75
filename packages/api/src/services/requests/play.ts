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
import { instantKey, pageByKey } from "../../lib/paging";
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
  radiusKm: number,
  from?: string,
): PlaySearch => ({
  viewerId: ctx.viewer.id,
  circle: { radiusKm, ...originOf(ctx, query) },
  endsAfter: new Date(Math.max(ctx.now().getTime(), from ? millis(from) : 0)),
  types: query.types,
  minRating: query.minRating,
  maxRating: query.maxRating,
});

export async function listRequests(
  ctx: PlayerContext,
  query: PlayQuery,
): Promise<Page<MatchRequest>> {
  const { sort, radiusKm, from, until } = query;
  const search = searchOf(ctx, query, radiusKm, from);
  const { items, nextCursor } = await pageByKey(
    query,
    SORT_KEYS[sort],
    (after, limit) =>
      selectPlayPage(ctx.db, search, {
        sort,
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
      .map((request) => presentRequest(ctx, request, request.km))
      .filter((request) => isListed(request.eligibility)),
    nextCursor,
  };
}

export const countRequests = async (
  ctx: PlayerContext,
  query: CountQuery,
): Promise<{ radii: RadiusCount[] }> => ({
  radii: await countByRadius(ctx.db, searchOf(ctx, query, WIDEST_RADIUS_KM)),
});
