import { and, desc, eq, lte, not, or, sql, type SQL } from "drizzle-orm";

import type { Notification, Question } from "@edgeball/contract/notifications";
import type { Db } from "@edgeball/db";
import { notifications } from "@edgeball/db/schema/notifications";
import { profiles } from "@edgeball/db/schema/profiles";
import type { NotificationKind } from "@edgeball/rules/notifications";

import { prepared } from "./prepared";
import { isActive, playerColumns } from "./profiles";
import { iso, only, param, type Operand } from "./sql";

export interface NewNotification extends Omit<
  typeof notifications.$inferInsert,
  "id" | "profileId" | "isRead"
> {
  profileIds: string[];
}

const listensTo = (kind: Operand<NotificationKind>): SQL<boolean> =>
  sql`${kind} <> all(${profiles.mutedKinds})`;

const listeners = prepared("listeners", (db) =>
  db
    .select({ id: profiles.id })
    .from(profiles)
    .where(
      and(
        sql`${profiles.id} = any(${param("profileIds")})`,
        isActive,
        listensTo(param("kind")),
      ),
    ),
);

/** Those of the players whose switch for this kind is on. */
export async function selectListeners(
  db: Db,
  profileIds: string[],
  kind: NotificationKind,
): Promise<string[]> {
  const rows = await listeners(db, { profileIds, kind });
  return rows.map(({ id }) => id);
}

/** Stores a copy for each player who listens, and returns them. A question is stored whatever the switches say. */
export async function insertNotifications(
  db: Db,
  given: NewNotification[],
): Promise<Set<string>> {
  const { rows } = await db.execute<{ id: string }>(sql`
    insert into notifications
      (profile_id, kind, actor_id, text, event_at, target_type, target_id, question_type, question_id, expires_at, created_at)
    select unnest(array(select id from profiles where id = any("profileIds") and ${isActive}
        and ("questionId" is not null or ${listensTo(sql`kind`)}))),
      kind, "actorId", text, "eventAt", "targetType", "targetId", "questionType", "questionId", "expiresAt", "createdAt"
    from json_to_recordset(${JSON.stringify(given)}) as given("profileIds" uuid[], kind text, "actorId" uuid, text text,
      "eventAt" timestamptz, "targetType" text, "targetId" uuid, "questionType" text, "questionId" uuid,
      "expiresAt" timestamptz, "createdAt" timestamptz)
    on conflict do nothing
    returning profile_id as id`);
  return new Set(rows.map(({ id }) => id));
}

const isQuestion = sql<boolean>`(${notifications.questionId} is not null)`;
const isInInbox = and(
  eq(notifications.profileId, param("viewerId")),
  sql`coalesce(${notifications.expiresAt} > ${param("now")}, true)`,
);

const inbox = prepared("inbox", (db) =>
  db
    .select({
      id: notifications.id,
      kind: notifications.kind,
      actor: playerColumns(profiles),
      text: notifications.text,
      eventAt: iso<string | null>(notifications.eventAt),
      target: { type: notifications.targetType, id: notifications.targetId },
      question: sql<Question | null>`case when ${isQuestion}
        then json_build_object('type', ${notifications.questionType}, 'id', ${notifications.questionId}) end`,
      isRead: notifications.isRead,
      createdAt: iso(notifications.createdAt),
    })
    .from(notifications)
    .leftJoin(profiles, eq(profiles.id, notifications.actorId))
    .where(
      and(
        isInInbox,
        sql`(${param("id")}::uuid is null
          or (${isQuestion}, ${notifications.createdAt}, ${notifications.id}) < (${param("isQuestion")}, ${param("createdAt")}, ${param("id")}))`,
      ),
    )
    .orderBy(
      desc(isQuestion),
      desc(notifications.createdAt),
      desc(notifications.id),
    )
    .limit(param("limit")),
);

export const selectInbox = (
  db: Db,
  page: { viewerId: string; now: Date; limit: number },
  before?: [isQuestion: boolean, createdAt: string, id: string],
): Promise<Notification[]> =>
  inbox(db, {
    ...page,
    isQuestion: before?.[0],
    createdAt: before?.[1],
    id: before?.[2],
  });

const inboxBadge = prepared("inbox_badge", (db) =>
  db
    .select({ count: sql<number>`count(*)::int` })
    .from(notifications)
    .where(and(isInInbox, or(isQuestion, not(notifications.isRead)))),
);

export const countInboxNews = async (
  db: Db,
  viewerId: string,
  now: Date,
): Promise<number> => only(await inboxBadge(db, { viewerId, now })).count;

export async function markNotificationsRead(
  db: Db,
  profileId: string,
  until: Date,
): Promise<void> {
  await db
    .update(notifications)
    .set({ isRead: true })
    .where(
      and(
        eq(notifications.profileId, profileId),
        not(notifications.isRead),
        lte(notifications.createdAt, until),
      ),
    );
}

/** Returns the players who had been asked. */
export async function deleteQuestion(
  db: Db,
  question: Question,
  profileId?: string,
): Promise<string[]> {
  const rows = await db
    .delete(notifications)
    .where(
      and(
        eq(notifications.questionId, question.id),
        eq(notifications.questionType, question.type),
        profileId ? eq(notifications.profileId, profileId) : undefined,
      ),
    )
    .returning({ profileId: notifications.profileId });
  return rows.map((row) => row.profileId);
}

/** A pending result stays, since it can still be confirmed or disputed. */
export async function deleteNotificationsBetween(
  db: Db,
  a: string,
  b: string,
): Promise<void> {
  await db.delete(notifications).where(
    sql`(${notifications.profileId}, ${notifications.actorId}) in ((${a}, ${b}), (${b}, ${a}))
      and ${notifications.questionType} is distinct from 'result'`,
  );
}
