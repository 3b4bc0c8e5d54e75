import type { MatchRequest } from "@edgeball/contract/requests";

export interface Listing {
  id: string;
  request: MatchRequest;
  /** The start under whose day it is listed, even if an edit has since moved it. */
  listedAt: string;
  /** It was taken or cancelled, and only holds its place. */
  isGone: boolean;
}

const listing = (request: MatchRequest): Listing => ({
  id: request.id,
  request,
  listedAt: request.startsAt,
  isGone: false,
});

export interface SteadyList {
  listings: Listing[];
  /** New requests that would have pushed the others down. */
  heldBack: number;
}

export const freshList = (latest: MatchRequest[]): SteadyList => ({
  listings: latest.map(listing),
  heldBack: 0,
});

/** Brings a list up to date without moving any card that is shown. */
export function steadyList(
  shown: Listing[],
  latest: MatchRequest[],
  isComplete: boolean,
): SteadyList {
  const latestById = new Map(latest.map((request) => [request.id, request]));
  const shownIds = new Set(shown.map(({ request }) => request.id));
  const lastSurvivor = shown.findLastIndex(({ request }) =>
    latestById.has(request.id),
  );
  const lastKnown = latest.findLastIndex(({ id }) => shownIds.has(id));

  const kept = shown.map((old, index) => {
    const request = latestById.get(old.request.id);
    // One that is missing at the end may only have been pushed onto the next page.
    return request
      ? { ...old, request, isGone: false }
      : { ...old, isGone: isComplete || index < lastSurvivor };
  });
  return {
    listings: [...kept, ...latest.slice(lastKnown + 1).map(listing)],
    heldBack: latest
      .slice(0, lastKnown + 1)
      .filter(({ id }) => !shownIds.has(id)).length,
  };
}
