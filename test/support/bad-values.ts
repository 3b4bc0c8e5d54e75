import { z } from "zod";

const NOBODYS_ID = "00000000-0000-4000-8000-00000000abcd";
const INT32_MAX = 2 ** 31 - 1;

const WRONG_TYPES = [undefined, null, true, 7, "seven", [[]], { a: 1 }];
const NUMBERS = [0, -1, 5e-324, INT32_MAX, 2 ** 53 - 1, 1e308, -1e308];
const TEXTS = [
  "",
  "a\0b",
  "a\ud800b",
  "%_\\'\"{}",
  "9".repeat(25),
  "ﷺ".repeat(30),
  "x".repeat(9000),
];
const INSTANTS = [
  "0000-01-01T00:00:00Z",
  "1000-01-01T00:00:00+23:59",
  "8999-12-31T23:59:59-23:59",
  "9999-12-31T23:59:59-14:00",
  "2027-02-30T12:00:00Z",
  `2027-02-01T12:00:00.${"9".repeat(200)}Z`,
];
const FILES = ["", "<svg/>", Uint8Array.of(0xff, 0xd8, 0xff, 0xe0)].map(
  (bytes) => new File([bytes], "photo.jpg"),
);

// Well formed, in the shape of each kind of list, with the most extreme keys that could pass.
const [EARLIEST, LATEST] = [
  "1000-01-01T00:00:00.000Z",
  "9999-12-31T23:59:59.999Z",
];
const CURSORS = [
  INT32_MAX,
  1e308,
  [1e308, NOBODYS_ID],
  [5e-324, NOBODYS_ID],
  [LATEST, NOBODYS_ID],
  ["0000-01-01T00:00:00.000Z", NOBODYS_ID],
  [LATEST, "\0"],
  [true, EARLIEST, NOBODYS_ID],
  [INT32_MAX, INT32_MAX, LATEST, NOBODYS_ID],
  [-INT32_MAX - 1, 0, EARLIEST, NOBODYS_ID],
].map((key) => Buffer.from(JSON.stringify(key)).toString("base64url"));

function valuesFor(
  name,
  { type, format, minimum, maximum, ...field },
  valid,
  otherIds,
) {
  if (name === "cursor") return ["\0", ...CURSORS];
  if (name === "file") return FILES;
  if (field.enum) return [...field.enum, "constructor"];
  if (format === "uuid")
    return ["\0", NOBODYS_ID, valid?.toUpperCase(), ...otherIds];
  if (format === "date-time") return INSTANTS;
  if (type === "string") return TEXTS;
  if (type === "array")
    return [2, 1000]
      .map((length) => Array(length).fill(valid?.[0]))
      .concat([[]]);
  return type === "number" || type === "integer"
    ? [...NUMBERS, minimum, maximum]
    : [];
}

/** Copies of a valid value, each with one bad part, at any depth. */
function* spoil(name, field, valid, otherIds) {
  for (const form of field.anyOf ?? [field]) {
    yield* valuesFor(name, form, valid, otherIds);
    for (const [key, inner] of Object.entries(form.properties ?? {}))
      for (const bad of new Set(spoil(key, inner, valid?.[key], otherIds)))
        yield { ...valid, [key]: bad };
    if (form.items)
      for (const bad of spoil(name, form.items, valid?.[0], otherIds))
        yield [bad, ...(valid ?? []).slice(1)];
  }
  if (name) yield* WRONG_TYPES;
}

/** For every field of the schema, optional ones too. `otherIds` are real ids that belong elsewhere. */
export const badInputs = (schema, valid, otherIds) => [
  ...spoil("", z.toJSONSchema(schema, { io: "input" }), valid, otherIds),
];
