import { and, desc, eq, gt, inArray, lte, sql, type SQL } from "drizzle-orm";

import type { Table, TableFacts } from "@edgeball/contract/locations";
import type { MatchRequest } from "@edgeball/contract/requests";
import type { Db } from "@edgeball/db";
import { locations } from "@edgeball/db/schema/locations";
import { profiles } from "@edgeball/db/schema/profiles";
import { matchRequests, requestReleases } from "@edgeball/db/schema/requests";
import type { RequestFacts } from "@edgeball/rules/eligibility";

import { tableFactColumns } from "./locations";
import { prepared } from "./prepared";
import { playerColumns } from "./profiles";
import { isBlockedWith, isFriendOf } from "./relations";
import { iso, only, param } from "./sql";

export type RequestRow = typeof matchRequests.$inferSelect;
export type NewRequest = typeof matchRequests.$inferInsert;

/** A request with all that decides what one viewer may do with it. */
export type ViewedRequest<Location extends Table = Table> = RequestFacts &
  Pick<
    MatchRequest,
    | "id"
    | "creator"
    | "type"
    | "startsAt"
    | "endsAt"
    | "minRating"
    | "maxRating"
    | "note"
  > & { location: Location };

// A literal, since a parameter would not match the partial indexes.
export const isOpen = sql`${matchRequests.status} = 'open'`;

export const viewerWasReleased = sql<boolean>`(${matchRequests.id} = any(
  array(select request_id from request_releases where profile_id = ${param("viewerId")})))`;

export const viewedRequestColumns = {
  id: matchRequests.id,
  creatorId: matchRequests.creatorId,
  creator: playerColumns(profiles),
  type: matchRequests.type,
  startsAt: iso(matchRequests.startsAt),
  endsAt: iso(matchRequests.endsAt),
  minRating: matchRequests.minRating,
  maxRating: matchRequests.maxRating,
  note: matchRequests.note,
  status: matchRequests.status,
  joinedBy: matchRequests.joinedBy,
  friendsOnly: sql<boolean>`${profiles.contactPref} = 'friends_only'`,
  isFriend: isFriendOf(param("viewerId"), matchRequests.creatorId),
  isBlocked: isBlockedWith(param("viewerId"), matchRequests.creatorId),
  wasReleased: viewerWasReleased,
};

const viewedWhere = (db: Db, condition: SQL | undefined) =>
  db
    .select({ ...viewedRequestColumns, location: tableFactColumns })
    .from(matchRequests)
    .innerJoin(profiles, eq(profiles.id, matchRequests.creatorId))
    .innerJoin(locations, eq(locations.id, matchRequests.locationId))
    .where(condition);

const isOwn = eq(matchRequests.creatorId, param("viewerId"));

const viewedRequest = prepared("viewed_request", (db) =>
  viewedWhere(db, eq(matchRequests.id, param("id"))),
);

const ownOpenRequests = prepared("own_open_requests", (db) =>
  viewedWhere(
    db,
    and(isOwn, isOpen, gt(matchRequests.endsAt, param("now"))),
  ).orderBy(matchRequests.startsAt),
);

const ownLastRequest = prepared("own_last_request", (db) =>
  viewedWhere(db, isOwn).orderBy(desc(matchRequests.createdAt)).limit(1),
);

export async function selectViewedRequest(
  db: Db,
  viewerId: string,
  id: string,
): Promise<ViewedRequest<TableFacts> | undefined> {
  const [request] = await viewedRequest(db, { viewerId, id });
  return request;
}

export const selectOwnOpenRequests = (
  db: Db,
  viewerId: string,
  now: Date,
): Promise<ViewedRequest[]> => ownOpenRequests(db, { viewerId, now });

export async function selectOwnLastRequest(
  db: Db,
  viewerId: string,
): Promise<ViewedRequest | undefined> {
  const [request] = await ownLastRequest(db, { viewerId });
  return request;
}

export async function selectRequest(
  db: Db,
  id: string,
): Promise<RequestRow | undefined> {
  const [request] = await db
    .select()
    .from(matchRequests)
    .where(eq(matchRequests.id, id));
  return request;
}

export const countOpenRequests = async (
  db: Db,
  creatorId: string,
  now: Date,
): Promise<number> =>
  db.$count(
    matchRequests,
    and(
      eq(matchRequests.creatorId, creatorId),
      isOpen,
      gt(matchRequests.endsAt, now),
    ),
  );

export const insertRequest = (
  db: Db,
  request: NewRequest,
): Promise<RequestRow> =>
  db.insert(matchRequests).values(request).returning().then(only);

export const updateRequest = (
  db: Db,
  id: string,
  changes: Partial<NewRequest>,
): Promise<RequestRow> =>
  db
    .update(matchRequests)
    .set(changes)
    .where(eq(matchRequests.id, id))
    .returning()
    .then(only);

export async function insertRelease(
  db: Db,
  requestId: string,
  profileId: string,
): Promise<void> {
  await db.insert(requestReleases).values({ requestId, profileId });
}

export async function markEndedRequestsExpired(
  db: Db,
  now: Date,
): Promise<void> {
  const ended = db
    .select({ id: matchRequests.id })
    .from(matchRequests)
    .where(and(isOpen, lte(matchRequests.endsAt, now)))
    .for("no key update", { skipLocked: true });
  await db
    .update(matchRequests)
    .set({ status: "expired" })
    .where(inArray(matchRequests.id, ended));
}
