import sharp from "sharp";

import { Refusal } from "@edgeball/contract/errors";

import type { Context } from "../context";
import { found } from "../lib/found";
import { selectPhoto } from "../repositories/photos";

const MAX_PIXELS = 50_000_000;

const SIZES = {
  portrait: { width: 512, height: 512, fit: "cover" },
  scene: { width: 1600, height: 1600, fit: "inside" },
} as const;

function refuseUnreadable(): never {
  throw new Refusal(
    "BAD_REQUEST",
    "This file is not a photo that we can read. Use a JPEG, PNG or WebP.",
  );
}

/** Judges a photo by its bytes, and gives an upright, resized JPEG with no metadata. */
export async function cleanPhoto(
  file: Blob,
  size: keyof typeof SIZES,
): Promise<Buffer> {
  sharp.block({ operation: ["VipsForeignLoadSvg"] });
  const bytes = Buffer.from(await file.arrayBuffer());
  if (bytes.length === 0) refuseUnreadable();

  const image = sharp(bytes, { limitInputPixels: false, failOn: "error" });
  const { width, height } = await image.metadata().catch(refuseUnreadable);
  if (width * height > MAX_PIXELS)
    throw new Refusal(
      "PAYLOAD_TOO_LARGE",
      "A photo can have up to 50 megapixels.",
    );

  return image
    .autoOrient()
    .resize({ ...SIZES[size], withoutEnlargement: true })
    .flatten({ background: "white" })
    .jpeg({ quality: 82 })
    .toBuffer()
    .catch(refuseUnreadable);
}

export async function readPhoto(ctx: Context, id: string): Promise<File> {
  const jpeg = found(await selectPhoto(ctx.db, id), "photo");
  return new File([new Uint8Array(jpeg)], "photo.jpg", { type: "image/jpeg" });
}
