import { z } from "zod";

import { HIGHEST_RATING_BOUND, type RatingRange } from "@edgeball/rules/rating";
import { characterCount } from "@edgeball/rules/text";

export const MAX_JSON_BYTES = 100_000;
export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
export const MAX_PAGE_SIZE = 100;

export const id = z.guid().toLowerCase();
export const byId = z.object({ id });
export const byProfileId = z.object({ profileId: id });
export const done = z.object({ ok: z.literal(true) });
export const DONE = { ok: true } as const;

// PostgreSQL has no year 0, and an offset can carry year 9999 past the end.
export const instant = z.iso.datetime({ offset: true }).regex(/^[1-8]/);

// What the server writes is described in OpenAPI, and not checked again.
export const ownId = z.string().meta({ format: "uuid" });
export const ownInstant = z.string().meta({ format: "date-time" });

// PostgreSQL fails on a product that is too small to hold, where JavaScript gives 0.
const degrees = (limit: number): z.ZodNumber =>
  z
    .number()
    .min(-limit)
    .max(limit)
    .overwrite((value) => (Math.abs(value) < 1e-9 ? 0 : value));

export const point = z.object({ lat: degrees(90), lng: degrees(180) });

/** Where distances are measured from. Left out, it is the player's home. */
export const origin = point
  .partial()
  .refine(
    ({ lat, lng }) => (lat === undefined) === (lng === undefined),
    'Give both "lat" and "lng", or neither.',
  );
export type Origin = z.infer<typeof origin>;

export const ratingBound = z
  .int(`A rating is a whole number from 0 to ${HIGHEST_RATING_BOUND}.`)
  .min(0)
  .max(HIGHEST_RATING_BOUND);

export const orderedRange = z.refine<RatingRange>(
  ({ minRating, maxRating }) =>
    (minRating ?? -Infinity) <= (maxRating ?? Infinity),
  {
    path: ["maxRating"],
    error: "The lowest rating can't be above the highest.",
  },
);

// With the `u` flag, \p{Cs} matches only a surrogate that has lost its pair.
const isStorable = (text: string): boolean => !/[\0\p{Cs}]/u.test(text);
const isBlank = (text: string): boolean =>
  /^[\s\p{Cf}\u3164\u2800]*$/u.test(text);

const sized = (
  text: z.ZodString,
  min: number,
  max: number,
  error: string,
): z.ZodString =>
  text
    .normalize("NFC")
    .overwrite((value) => (isBlank(value) ? "" : value.trim()))
    .refine(isStorable, "This text has a character that can't be saved.")
    .refine(
      (value) => characterCount(value) >= min && characterCount(value) <= max,
      error,
    );

/** Text as people type it: trimmed, and measured in characters. */
export const prose = (min: number, max: number, error: string): z.ZodString =>
  sized(z.string(error), min, max, error);

/** Like `prose`, on one line. */
export const line = (min: number, max: number, error: string): z.ZodString =>
  sized(
    z.string(error).overwrite((value) => value.replace(/\s+/g, " ")),
    min,
    max,
    error,
  );

export const searchText = line(0, 100, "Search with up to 100 characters.");

export const photoFile = z
  .file("Choose a photo.")
  .max(MAX_PHOTO_BYTES, "A photo can be up to 10 MB.");

export const paging = z.object({
  limit: z
    .int(`"limit" is a whole number from 1 to ${MAX_PAGE_SIZE}.`)
    .min(1)
    .max(MAX_PAGE_SIZE)
    .default(20),
  cursor: z.string().max(500).optional(),
});
export type Paging = z.infer<typeof paging>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });
