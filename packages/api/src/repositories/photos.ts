import { eq, sql, type SQL, type SQLWrapper } from "drizzle-orm";

import type { Db } from "@edgeball/db";
import { photos } from "@edgeball/db/schema/photos";

import { only } from "./sql";

/** A path on this server. */
export const photoUrl = (photoId: SQLWrapper): SQL<string | null> =>
  sql<string | null>`'/api/photos/' || ${photoId}`;

export async function insertPhoto(db: Db, jpeg: Buffer): Promise<string> {
  return only(
    await db.insert(photos).values({ jpeg }).returning({ id: photos.id }),
  ).id;
}

export async function selectPhoto(
  db: Db,
  id: string,
): Promise<Buffer | undefined> {
  const [photo] = await db.select().from(photos).where(eq(photos.id, id));
  return photo?.jpeg;
}

export async function deletePhoto(db: Db, id: string): Promise<void> {
  await db.delete(photos).where(eq(photos.id, id));
}
