import { Refusal } from "@edgeball/contract/errors";
import type { TableDetail } from "@edgeball/contract/locations";
import { MAX_TABLE_PHOTOS } from "@edgeball/rules/tables";

import type { Context, PlayerContext } from "../../context";
import { found } from "../../lib/found";
import { deletePhoto, insertPhoto } from "../../repositories/photos";
import {
  countTablePhotos,
  insertTablePhoto,
  selectTablePhoto,
} from "../../repositories/table-contributions";
import { cleanPhoto } from "../photos";
import { contribute, tellContributor, withTable } from "./contribute";

export async function addTablePhoto(
  outer: PlayerContext,
  id: string,
  file: Blob,
): Promise<TableDetail> {
  const jpeg = await cleanPhoto(file, "scene");
  return contribute(outer, id, async (ctx) => {
    if ((await countTablePhotos(ctx.db, id)) >= MAX_TABLE_PHOTOS)
      throw new Refusal(
        "LIMIT_REACHED",
        `A table can have up to ${MAX_TABLE_PHOTOS} photos.`,
      );
    await insertTablePhoto(ctx.db, {
      id: await insertPhoto(ctx.db, jpeg),
      locationId: id,
      uploadedBy: ctx.viewer.id,
      createdAt: ctx.now(),
    });
  });
}

export const removeOwnTablePhoto = (
  outer: PlayerContext,
  id: string,
  photoId: string,
): Promise<TableDetail> =>
  contribute(outer, id, async (ctx) => {
    const stored = await selectTablePhoto(ctx.db, photoId);
    const photo = found(stored?.locationId === id ? stored : null, "photo");
    if (photo.uploadedBy !== ctx.viewer.id)
      throw new Refusal("FORBIDDEN", "You can remove only your own photos.");
    await deletePhoto(ctx.db, photoId);
  });

/** A moderator's removal of anyone's photo. */
export async function removeTablePhoto(
  outer: Context,
  photoId: string,
): Promise<void> {
  const photo = found(await selectTablePhoto(outer.db, photoId), "photo");
  await withTable(outer, photo.locationId, async (ctx, table) => {
    await deletePhoto(ctx.db, photoId);
    await tellContributor(
      ctx,
      photo.uploadedBy,
      table.id,
      `A moderator removed your photo of “${table.name}”.`,
    );
  });
}
