import { and, eq } from "drizzle-orm";

import type { Db } from "@edgeball/db";
import {
  editConfirmations,
  locationConfirmations,
  locationEdits,
  locationPhotos,
} from "@edgeball/db/schema/locations";

export type EditRow = typeof locationEdits.$inferSelect;
export type TablePhotoRow = typeof locationPhotos.$inferSelect;

/** Gives how many players have confirmed the table. */
export async function addConfirmation(
  db: Db,
  locationId: string,
  profileId: string,
): Promise<number> {
  await db
    .insert(locationConfirmations)
    .values({ locationId, profileId })
    .onConflictDoNothing();
  return db.$count(
    locationConfirmations,
    eq(locationConfirmations.locationId, locationId),
  );
}

export async function deleteConfirmations(
  db: Db,
  locationId: string,
): Promise<void> {
  await db
    .delete(locationConfirmations)
    .where(eq(locationConfirmations.locationId, locationId));
}

export async function insertEdit(
  db: Db,
  edit: typeof locationEdits.$inferInsert,
): Promise<void> {
  await db.insert(locationEdits).values(edit);
}

export async function selectEdit(
  db: Db,
  id: string,
): Promise<EditRow | undefined> {
  const [edit] = await db
    .select()
    .from(locationEdits)
    .where(eq(locationEdits.id, id));
  return edit;
}

export async function selectEditBy(
  db: Db,
  locationId: string,
  profileId: string,
): Promise<EditRow | undefined> {
  const [edit] = await db
    .select()
    .from(locationEdits)
    .where(
      and(
        eq(locationEdits.locationId, locationId),
        eq(locationEdits.proposedBy, profileId),
      ),
    );
  return edit;
}

export const selectEditsOf = (db: Db, locationId: string): Promise<EditRow[]> =>
  db
    .select()
    .from(locationEdits)
    .where(eq(locationEdits.locationId, locationId));

export async function updateEdit(
  db: Db,
  id: string,
  fields: Partial<EditRow>,
): Promise<void> {
  await db.update(locationEdits).set(fields).where(eq(locationEdits.id, id));
}

export async function deleteEdit(db: Db, id: string): Promise<void> {
  await db.delete(locationEdits).where(eq(locationEdits.id, id));
}

/** Gives how many players have confirmed the edit. */
export async function addEditConfirmation(
  db: Db,
  editId: string,
  profileId: string,
): Promise<number> {
  await db
    .insert(editConfirmations)
    .values({ editId, profileId })
    .onConflictDoNothing();
  return db.$count(editConfirmations, eq(editConfirmations.editId, editId));
}

export const countTablePhotos = async (
  db: Db,
  locationId: string,
): Promise<number> =>
  db.$count(locationPhotos, eq(locationPhotos.locationId, locationId));

export async function insertTablePhoto(
  db: Db,
  photo: TablePhotoRow,
): Promise<void> {
  await db.insert(locationPhotos).values(photo);
}

export async function selectTablePhoto(
  db: Db,
  id: string,
): Promise<TablePhotoRow | undefined> {
  const [photo] = await db
    .select()
    .from(locationPhotos)
    .where(eq(locationPhotos.id, id));
  return photo;
}
