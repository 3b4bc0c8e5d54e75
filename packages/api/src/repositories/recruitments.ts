import { and, ne, not, sql } from "drizzle-orm";

import type { Db } from "@edgeball/db";
import { profiles } from "@edgeball/db/schema/profiles";
import { after } from "@edgeball/rules/time";
import { CATCHMENT_KM, RECRUITMENT_CAP } from "@edgeball/rules/tournaments";

import { circleParams, inCircle } from "./geo";
import { isActive } from "./profiles";
import { isBlockedWith } from "./relations";
import type { ViewedTournament } from "./tournaments";

/** The players whose home and rating suit the tournament. */
export async function selectCatchment(
  db: Db,
  { location, minRating, maxRating }: ViewedTournament,
): Promise<string[]> {
  const rows = await db
    .select({ id: profiles.id })
    .from(profiles)
    .where(
      and(
        inCircle({ lat: profiles.homeLat, lng: profiles.homeLng }),
        sql`int4range(${minRating}, ${maxRating}, '[]') @> ${profiles.rating}`,
      ),
    )
    .execute(circleParams({ ...location, radiusKm: CATCHMENT_KM }));
  return rows.map(({ id }) => id);
}

/** Spends one of the week's recruitments for each of these players who should hear, and returns them. */
export async function claimRecruits(
  db: Db,
  { id, organiserId }: ViewedTournament,
  profileIds: string[],
  now: Date,
): Promise<string[]> {
  const isCandidate = sql`${profiles.id} = any(${sql.param(profileIds)})`;
  // The count comes in a later statement, so it sees what another tournament has just sent.
  await db.execute(
    sql`select count(*) from (select from profiles where ${isCandidate} order by id for no key update) locked`,
  );
  const { rows } = await db.execute<{ id: string }>(sql`
    insert into recruitments (profile_id, tournament_id, sent_at)
    select id, ${id}, ${now} from profiles
    where ${and(
      isCandidate,
      isActive,
      ne(profiles.id, organiserId),
      not(isBlockedWith(organiserId, profiles.id)),
      sql`'recruitment' <> all(${profiles.mutedKinds})`,
      sql`not exists(select from tournament_entries where tournament_id = ${id} and profile_id = profiles.id)`,
      sql`(select count(*) from recruitments where profile_id = profiles.id
        and sent_at > ${after(now, -RECRUITMENT_CAP.within)}) < ${RECRUITMENT_CAP.times}`,
    )}
    on conflict do nothing
    returning profile_id as id`);
  return rows.map((row) => row.id);
}

/** Ends the wait of the tournament's next invitees in id order, and returns them in that order. */
export async function releaseInvitees(
  db: Db,
  id: string,
  { afterId, limit }: { afterId?: string; limit: number },
): Promise<string[]> {
  const { rows } = await db.execute<{ id: string }>(sql`
    with released as (
      update invitations set is_waiting = false
      where event_id = ${id} and profile_id = any(array(
        select profile_id from invitations
        where event_id = ${id} and is_waiting ${afterId ? sql`and profile_id > ${afterId}` : undefined}
        order by profile_id limit ${limit}))
      returning profile_id as id)
    select id from released order by id`);
  return rows.map((row) => row.id);
}
