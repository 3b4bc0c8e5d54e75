import { and, eq, gt, lt, ne, not, or, sql, type SQL } from "drizzle-orm";

import type { PlayQuery, RadiusCount } from "@edgeball/contract/requests";
import type { Db } from "@edgeball/db";
import { locations } from "@edgeball/db/schema/locations";
import { profiles } from "@edgeball/db/schema/profiles";
import { matchRequests } from "@edgeball/db/schema/requests";
import { RADII_KM, REQUEST_TYPES } from "@edgeball/rules/requests";

import { circleParams, inCircle, kmFromCentre, type Circle } from "./geo";
import { tableColumns } from "./locations";
import { prepared } from "./prepared";
import { isBlockedWith, isFriendOf } from "./relations";
import {
  isOpen,
  viewedRequestColumns,
  viewerWasReleased,
  type ViewedRequest,
} from "./requests";
import { param } from "./sql";

export interface PlaySearch extends Pick<
  PlayQuery,
  "types" | "minRating" | "maxRating"
> {
  viewerId: string;
  circle: Circle;
  endsAfter: Date;
}

const viewer = param("viewerId");
const km = kmFromCentre(matchRequests);

// Narrows the search, within one index, to what `eligibility` can list.
const isCandidate = and(
  isOpen,
  gt(matchRequests.endsAt, param("endsAfter")),
  inCircle(matchRequests),
  ne(matchRequests.creatorId, viewer),
  not(isBlockedWith(viewer, matchRequests.creatorId)),
  or(
    not(matchRequests.friendsOnly),
    isFriendOf(viewer, matchRequests.creatorId),
  ),
  not(viewerWasReleased),
);

const passesFilters = sql`(${matchRequests.type} = any(${param("types")})
  and ${matchRequests.creatorRating} between ${param("minRating")} and ${param("maxRating")})`;

const searchParams = (search: PlaySearch): Record<string, unknown> => ({
  viewerId: search.viewerId,
  endsAfter: search.endsAfter,
  types: search.types?.length ? search.types : REQUEST_TYPES,
  minRating: search.minRating ?? 0,
  maxRating: search.maxRating ?? 2 ** 31 - 1,
  ...circleParams(search.circle),
});

const playList = (name: string, sortKey: SQL, condition?: SQL) =>
  prepared(name, (db) => {
    const page = db
      .select({
        id: matchRequests.id,
        km: km.as("km"),
        sortKey: sortKey.as("sort_key"),
      })
      .from(matchRequests)
      .where(
        and(
          condition,
          passesFilters,
          isCandidate,
          lt(matchRequests.startsAt, param("startsBefore")),
          sql`(${param("afterId")}::uuid is null or (${sortKey}, ${matchRequests.id}) > (${param("afterKey")}, ${param("afterId")}))`,
        ),
      )
      .orderBy(sql`sort_key`, matchRequests.id)
      .limit(param("limit"))
      .as("page");

    return db
      .select({
        ...viewedRequestColumns,
        location: tableColumns,
        km: page.km,
      })
      .from(page)
      .innerJoin(matchRequests, eq(matchRequests.id, page.id))
      .innerJoin(profiles, eq(profiles.id, matchRequests.creatorId))
      .innerJoin(locations, eq(locations.id, matchRequests.locationId))
      .orderBy(sql`sort_key`, page.id);
  });

const inEachOrder = (name: string, condition?: SQL) => ({
  soonest: playList(
    `${name}_soonest`,
    sql`${matchRequests.startsAt}`,
    condition,
  ),
  nearest: playList(`${name}_nearest`, km, condition),
});

// Apart, because the index that answers Play alone does not hold the table.
const anywhere = inEachOrder("play");
const atOneTable = inEachOrder(
  "play_at_table",
  eq(matchRequests.locationId, param("locationId")),
);

interface PlayPage extends Pick<PlayQuery, "sort" | "locationId"> {
  startsBefore?: string;
  after?: [sortKey: string | number, id: string];
  limit: number;
}

export const selectPlayPage = (
  db: Db,
  search: PlaySearch,
  page: PlayPage,
): Promise<(ViewedRequest & { km: number })[]> =>
  (page.locationId ? atOneTable : anywhere)[page.sort](db, {
    locationId: page.locationId,
    startsBefore: page.startsBefore ? new Date(page.startsBefore) : "infinity",
    afterKey: page.after?.[0],
    afterId: page.after?.[1],
    limit: page.limit,
    ...searchParams(search),
  });

const ringCounts = prepared("play_ring_counts", (db) =>
  db
    .select({
      // Negated, so that a distance on a radius falls inside it. Ring 1 is the outermost.
      ring: sql<number>`width_bucket(-(${km}), array[${sql.raw(
        RADII_KM.map((radius) => -radius)
          .reverse()
          .join(),
      )}]::float8[])`.as("ring"),
      matching: sql<number>`(count(*) filter (where ${passesFilters}))::int`,
      unfiltered: sql<number>`count(*)::int`,
    })
    .from(matchRequests)
    .where(isCandidate)
    .groupBy(sql`ring`),
);

export async function countByRadius(
  db: Db,
  search: PlaySearch,
): Promise<RadiusCount[]> {
  const rings = await ringCounts(db, searchParams(search));
  const within = { matching: 0, unfiltered: 0 };
  return RADII_KM.map((radiusKm, index) => {
    const counts = rings.find(({ ring }) => ring === RADII_KM.length - index);
    within.matching += counts?.matching ?? 0;
    within.unfiltered += counts?.unfiltered ?? 0;
    return { radiusKm, ...within };
  });
}
