import type { PlayerContext } from "../../context";
import { found } from "../../lib/found";
import { lockPhotoOwner } from "../../repositories/moderation-reviews";
import { deletePhoto } from "../../repositories/photos";
import { selectTablePhoto } from "../../repositories/table-contributions";
import { markStale } from "../live";
import { withTable } from "../locations/contribute";
import { removeTablePhoto } from "../locations/photos";
import { notify } from "../notifications/notify";
import { inTransaction } from "../transaction";
import { logAction } from "./log";

const removePlayerPhoto = (
  outer: PlayerContext,
  photoId: string,
): Promise<void> =>
  inTransaction(outer, async (ctx) => {
    const id = found(await lockPhotoOwner(ctx.db, photoId), "photo");
    await deletePhoto(ctx.db, photoId);
    await logAction(ctx, "remove_photo", "profile", id);
    markStale(ctx, [id], "me");
    await notify(ctx, [id], {
      kind: "moderation",
      text: "A moderator removed your profile photo.",
      target: { type: "player", id },
    });
  });

export async function removePhoto(
  outer: PlayerContext,
  photoId: string,
): Promise<void> {
  const ofTable = await selectTablePhoto(outer.db, photoId);
  if (!ofTable) return removePlayerPhoto(outer, photoId);
  await withTable(outer, ofTable.locationId, async (ctx, table) => {
    await removeTablePhoto(ctx, photoId);
    await logAction(ctx, "remove_photo", "location", table.id);
  });
}
