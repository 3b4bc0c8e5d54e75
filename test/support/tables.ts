import sharp from "sharp";

import { addAddresses } from "@edgeball/dev-server/demo/addresses";

import { northOf } from "./places";

/** Loads the demo's streets, and gives one of their addresses. */
export async function anAddress(world, player) {
  await addAddresses(world.ctx);
  return (await player.api.places.search({ q: "Wiener Straße 10" })).items[0];
}

export const pinNorthOf = (place, metres) => ({
  ...northOf(place, metres / 1000),
  placeId: place.id,
});

export const addTable = (player, pin, fields = {}) =>
  player.api.locations.create({
    name: "Spreewaldplatz",
    kind: "outdoor",
    tableCount: 2,
    ...pin,
    ...fields,
  });

/** 40 by 20 as stored, turned a quarter by its orientation, and with a position. */
export const aPhotoWithGps = () =>
  sharp({ create: { width: 40, height: 20, channels: 3, background: "teal" } })
    .withMetadata({ orientation: 6 })
    .withExifMerge({
      IFD3: { GPSLatitudeRef: "N", GPSLatitude: "52/1 29/1 59/1" },
    })
    .jpeg()
    .toBuffer();

export async function suggest(player, id, changes) {
  const { edits } = await player.api.locations.edit({ id, ...changes });
  return { id, editId: edits[0].id };
}
