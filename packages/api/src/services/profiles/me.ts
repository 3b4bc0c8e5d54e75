import { Refusal } from "@edgeball/contract/errors";
import type { Origin } from "@edgeball/contract/fields";
import type { Me, ProfileChanges, ProfileForm } from "@edgeball/contract/me";
import type { Point } from "@edgeball/rules/geo";
import { STARTING_RATING } from "@edgeball/rules/rating";

import type { AccountContext, Context, PlayerContext } from "../../context";
import { toSearchKey } from "../../lib/search-key";
import { updateAlert } from "../../repositories/alerts";
import { deletePhoto, insertPhoto } from "../../repositories/photos";
import { selectPlace, type PlaceRow } from "../../repositories/places";
import {
  insertProfile,
  lockProfile,
  selectMe,
  updateProfileRow,
  type NewProfile,
} from "../../repositories/profiles";
import { cleanPhoto } from "../photos";
import { inTransaction } from "../transaction";

/** The given position, or else the viewer's home. */
export const originOf = (
  { viewer }: PlayerContext,
  { lat, lng }: Origin = {},
): Point => ({
  lat: lat ?? viewer.homeLat,
  lng: lng ?? viewer.homeLng,
});

async function homePlace(ctx: Context, placeId: string): Promise<PlaceRow> {
  const place = await selectPlace(ctx.db, placeId);
  if (!place)
    throw new Refusal(
      "BAD_REQUEST",
      "Choose a town or neighbourhood from the search as your home area.",
    );
  return place;
}

function homeAt(place: PlaceRow): Partial<NewProfile> {
  const isNeighbourhood = place.id !== place.cityId;
  return {
    neighbourhoodId: isNeighbourhood ? place.id : null,
    neighbourhood: isNeighbourhood ? place.name : null,
    cityId: place.cityId,
    city: place.city,
    countryCode: place.countryCode,
    homeLat: place.lat,
    homeLng: place.lng,
  };
}

/** Refuses if the account was deleted during this call, which also undoes the call's changes. */
async function ownProfile(ctx: Context, id: string): Promise<Me> {
  const me = await selectMe(ctx.db, id);
  if (!me) throw new Refusal("UNAUTHORIZED", "Your account is deleted.");
  return me;
}

export async function setUpProfile(
  ctx: AccountContext,
  { homePlaceId, ...form }: ProfileForm,
): Promise<Me> {
  const id = await insertProfile(ctx.db, {
    ...homeAt(await homePlace(ctx, homePlaceId)),
    ...form,
    authId: ctx.account.authId,
    searchName: toSearchKey(form.displayName),
    rating: STARTING_RATING[form.level],
    ratingReachedAt: ctx.now(),
    createdAt: ctx.now(),
  });
  if (!id) throw new Refusal("CONFLICT", "Your profile is set up already.");
  return ownProfile(ctx, id);
}

export const readMe = (ctx: PlayerContext): Promise<Me> =>
  ownProfile(ctx, ctx.viewer.id);

export const changeProfile = (
  outer: PlayerContext,
  { homePlaceId, ...changes }: ProfileChanges,
): Promise<Me> =>
  inTransaction(outer, async (ctx) => {
    const home = homePlaceId ? await homePlace(ctx, homePlaceId) : undefined;
    await updateProfileRow(ctx.db, ctx.viewer.id, {
      ...changes,
      ...(home && homeAt(home)),
      searchName: changes.displayName && toSearchKey(changes.displayName),
    });
    if (home)
      await updateAlert(ctx.db, ctx.viewer.id, {
        lat: home.lat,
        lng: home.lng,
      });
    return readMe(ctx);
  });

export async function changePhoto(
  outer: PlayerContext,
  file: Blob | null,
): Promise<Me> {
  const jpeg = file && (await cleanPhoto(file, "portrait"));
  return inTransaction(outer, async (ctx) => {
    const { photoId: previous } = await lockProfile(ctx.db, ctx.viewer.id);
    await updateProfileRow(ctx.db, ctx.viewer.id, {
      photoId: jpeg && (await insertPhoto(ctx.db, jpeg)),
    });
    if (previous) await deletePhoto(ctx.db, previous);
    return readMe(ctx);
  });
}
