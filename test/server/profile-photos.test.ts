import sharp from "sharp";
import { expect } from "vitest";

import { NOTIFICATION_KINDS } from "@edgeball/rules/notifications";

import { aModerator } from "../support/moderators";
import { aPortrait, picture } from "../support/pictures";
import { expectRefusal, inboxTextsOf, test } from "../support/server-test";

test("a photo is served upright with no GPS, and goes when it is removed", async ({
  world,
}) => {
  const { api } = await world.player();
  const sideways = await picture(300, 200)
    .withExif({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "52/1 30/1 0/1" } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();

  const { photoUrl } = await api.me.setPhoto({
    file: new File([sideways], "me.png"),
  });

  const served = await sharp(
    await (await fetch(world.url + photoUrl)).arrayBuffer(),
  ).metadata();
  expect(served).toMatchObject({ format: "jpeg", width: 200, height: 300 });
  expect(served.exif).toBeUndefined();
  expect(await api.me.removePhoto()).toMatchObject({ photoUrl: null });
  expect((await fetch(world.url + photoUrl)).status).toBe(404);
});

test("a player hears that a moderator removed their photo, with every other switch off", async ({
  world,
}) => {
  const ana = await world.player();
  const { moderation } = (await aModerator(world)).api;
  const { photoUrl } = await ana.api.me.setPhoto({ file: await aPortrait() });
  await ana.api.me.update({
    mutedKinds: NOTIFICATION_KINDS.filter((kind) => kind !== "moderation"),
  });

  await moderation.removePhoto({ id: photoUrl.split("/").at(-1) });

  expect(await inboxTextsOf(ana)).toEqual([
    "A moderator removed your profile photo.",
  ]);
});

test("a photo is judged by its bytes and its size", async ({ world }) => {
  const { api } = await world.player();
  const upload = (bytes) =>
    api.me.setPhoto({
      file: new File([bytes], "me.jpg", { type: "image/jpeg" }),
    });

  await expectRefusal(
    upload('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    "BAD_REQUEST",
    /not a photo/,
  );
  await expectRefusal(upload(""), "BAD_REQUEST", /not a photo/);
  await expectRefusal(
    upload(await picture(7200, 7000).jpeg().toBuffer()),
    "PAYLOAD_TOO_LARGE",
    /50 megapixels/,
  );
});
