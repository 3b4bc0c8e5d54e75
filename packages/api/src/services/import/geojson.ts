import { createReadStream } from "node:fs";
import { PassThrough, pipeline } from "node:stream";
import { createGunzip } from "node:zlib";

import { JSONParser } from "@streamparser/json";

import { counted } from "@edgeball/rules/text";

const CHUNK_BYTES = 256 * 1024;

/** A file that can't be imported, named with the cause. */
export class BrokenFile extends Error {
  constructor(path: string, cause: unknown) {
    super(`${path}: ${explain(cause)}`, { cause });
  }
}

const CUT_SHORT = "It ends too early. Download or export it again.";
const NOT_A_COLLECTION =
  'It is not a GeoJSON FeatureCollection. Export it as "GeoJSON".';

const CAUSES: Record<string, string> = {
  ENOENT: "There is no such file.",
  EISDIR: "It is a folder. Name the files in it.",
  Z_BUF_ERROR: CUT_SHORT,
  Z_DATA_ERROR: "It is named .gz, but is damaged or not compressed with gzip.",
  ERR_ENCODING_INVALID_ENCODED_DATA:
    "It is not UTF-8 text. Save it as UTF-8, or unpack it if it is an archive.",
};

function explain(cause: unknown): string {
  const { code = "", message } = cause as NodeJS.ErrnoException;
  return CAUSES[code] ?? message;
}

export function refuseRawOsm(path: string): void {
  if (!/\.(pbf|osm(\.gz|\.bz2)?)$/i.test(path)) return;
  throw new Error(`It is raw OpenStreetMap data. Convert it, then import region.geojson:

  osmium tags-filter "${path}" 'nwr/sport=*table_tennis*' nwr/addr:housenumber nwr/leisure=park,playground -o wanted.osm.pbf
  osmium export wanted.osm.pbf -a type,id -o region.geojson
`);
}

async function* textOf(path: string): AsyncGenerator<string> {
  const bytes = pipeline(
    createReadStream(path, { highWaterMark: CHUNK_BYTES }),
    /\.gz$/i.test(path)
      ? createGunzip({ chunkSize: CHUNK_BYTES })
      : new PassThrough(),
    // The loop below throws a stream's error.
    () => {},
  );
  const decoder = new TextDecoder("utf-8", { fatal: true });
  for await (const chunk of bytes)
    yield decoder.decode(chunk as Buffer, { stream: true });
}

/** The features of a collection, some at a time, so that a file of any size fits in memory. */
export async function* featuresIn(path: string): AsyncGenerator<unknown[]> {
  const features: unknown[] = [];
  let isCollection = false;
  const parser = new JSONParser({
    paths: ["$.type", "$.features.*"],
    keepStack: false,
  });
  parser.onValue = ({ key, value }) => {
    if (key !== "type") features.push(value);
    else isCollection = value === "FeatureCollection";
  };

  let isEmpty = true;
  let given = 0;
  for await (const text of textOf(path)) {
    isEmpty &&= text.trim() === "";
    try {
      parser.write(text);
    } catch (cause) {
      // The parser's own position counts from the start of the chunk.
      const fault = explain(cause).replace(/ (at position|in state) .*/s, "");
      const where = `after ${counted(given + features.length, "feature")}`;
      throw new Error(`It is not valid JSON: ${fault} ${where}.`);
    }
    given += features.length;
    yield features.splice(0);
  }
  if (isEmpty) throw new Error("It is empty.");
  if (!parser.isEnded) throw new Error(CUT_SHORT);
  if (!isCollection) throw new Error(NOT_A_COLLECTION);
}
