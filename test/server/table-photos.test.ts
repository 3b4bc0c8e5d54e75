import sharp from "sharp";
import { expect } from "vitest";

import { removeTablePhoto } from "@edgeball/api/services/locations/photos";

import { expectRefusal, inboxOf, race, test } from "../support/server-test";
import { aPhotoWithGps } from "../support/tables";

const aFile = async () => new File([await aPhotoWithGps()], "table.jpg");

test("a photo with GPS data comes back upright and without it", async ({
  world,
}) => {
  const ana = await world.player();
  const { id } = await world.table();
  expect((await sharp(await aPhotoWithGps()).metadata()).exif).toBeDefined();

  const { photos } = await ana.api.locations.addPhoto({
    id,
    file: await aFile(),
  });

  const served = await (await fetch(world.url + photos[0].url)).arrayBuffer();
  const { width, height, exif } = await sharp(served).metadata();
  expect({ width, height, exif }).toEqual({
    width: 20,
    height: 40,
    exif: undefined,
  });
});

test("of twelve photos sent at once, ten stay", async ({ world }) => {
  const ana = await world.player();
  const { id } = await world.table();
  const file = await aFile();

  const { refused } = await race(
    Array.from({ length: 12 }, () => ana.api.locations.addPhoto({ id, file })),
  );

  expect(refused).toEqual(["LIMIT_REACHED", "LIMIT_REACHED"]);
  expect(await world.sql("select from photos")).toHaveLength(10);
});

test("a photo is removed by its uploader or a moderator alone", async ({
  world,
}) => {
  const [ana, ben] = await world.players(2);
  const { id } = await world.table();
  await ana.api.locations.addPhoto({ id, file: await aFile() });
  const [first, second] = (
    await ana.api.locations.addPhoto({ id, file: await aFile() })
  ).photos;

  await expectRefusal(
    ben.api.locations.removePhoto({ id, photoId: first.id }),
    "FORBIDDEN",
  );
  await ana.api.locations.removePhoto({ id, photoId: first.id });
  await removeTablePhoto(world.ctx, second.id);

  expect(await world.sql("select from photos")).toEqual([]);
  expect(await inboxOf(ana)).toMatchObject([
    { text: "A moderator removed your photo of “Böcklerpark”." },
  ]);
});
