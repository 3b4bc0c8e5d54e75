import { eq, sql } from "drizzle-orm";

import type {
  CaseFile,
  PlayerReview,
  TableReview,
} from "@edgeball/contract/moderation";
import type { Db } from "@edgeball/db";
import { locations } from "@edgeball/db/schema/locations";
import { profiles } from "@edgeball/db/schema/profiles";

import { tableFactColumns } from "./locations";
import { photoUrl } from "./photos";
import { playerColumns } from "./profiles";

/** A moderator's tables can be anywhere, so each comes with the nearest town within about 10 km. */
export const placedTableColumns = {
  ...tableFactColumns,
  town: sql<string | null>`(select place.city from places place
    where place.lat between locations.lat - 0.1 and locations.lat + 0.1
      and place.lng between locations.lng - 0.15 and locations.lng + 0.15
    order by (place.lat - locations.lat) ^ 2 + ((place.lng - locations.lng) * cosd(locations.lat)) ^ 2 limit 1)`,
};

type ListedEditField = "id" | "changes" | "addressUnchecked";

/** Selects from the edits that wait, or from the hidden ones. */
export const editColumns = <Edits extends Record<ListedEditField, unknown>>({
  id,
  changes,
  addressUnchecked,
}: Edits): Pick<Edits, ListedEditField> & {
  table: typeof placedTableColumns;
} => ({
  id,
  changes,
  addressUnchecked,
  table: placedTableColumns,
});

export const approvalColumns = {
  confirmations: locations.confirmations,
  addressUnchecked: locations.addressUnchecked,
};

export async function selectTableToReview(
  db: Db,
  id: string,
): Promise<Omit<TableReview, keyof CaseFile> | undefined> {
  const [table] = await db
    .select({
      ...placedTableColumns,
      ...approvalColumns,
      photos: sql<TableReview["photos"]>`to_json(array(
        select json_build_object('id', photo.id, 'url', ${photoUrl(sql`photo.id`)})
        from location_photos photo where photo.location_id = ${id} order by photo.created_at, photo.id))`,
    })
    .from(locations)
    .where(eq(locations.id, id));
  return table;
}

export async function selectPlayerToReview(
  db: Db,
  id: string,
): Promise<Omit<PlayerReview, keyof CaseFile> | undefined> {
  const [player] = await db
    .select({
      ...playerColumns(profiles),
      town: profiles.city,
      photoId: profiles.photoId,
      isModerator: sql<boolean>`${profiles.role} = 'moderator'`,
      suspensionReason: profiles.suspensionReason,
    })
    .from(profiles)
    .where(eq(profiles.id, id));
  return player;
}

/** The player whose photo this is, locked as for their own change of it. */
export async function lockPhotoOwner(
  db: Db,
  photoId: string,
): Promise<string | undefined> {
  const [owner] = await db
    .select({ id: profiles.id })
    .from(profiles)
    .where(eq(profiles.photoId, photoId))
    .for("no key update");
  return owner?.id;
}
