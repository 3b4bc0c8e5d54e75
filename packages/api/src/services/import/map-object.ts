import { z } from "zod";

import type { Point } from "@edgeball/rules/geo";
import type { Outline } from "@edgeball/rules/outlines";

import { boundsOf, middleOf } from "./collections";

/** A feature, the same whichever tool exported it. Its position is the middle of its bounds. */
export interface MapObject extends Point {
  id: string;
  outline: Outline;
  /** One clean line, which is empty for a missing tag. */
  tag(key: string): string;
}

const MAX_TAG_LENGTH = 255;
const BY_POSITION = "at/";

const position = z.tuple(
  [z.number().min(-180).max(180), z.number().min(-90).max(90)],
  z.unknown(),
);
const line = z.array(position);
const shape = z.discriminatedUnion("type", [
  z.object({ type: z.literal("Point"), coordinates: position }),
  z.object({ type: z.enum(["MultiPoint", "LineString"]), coordinates: line }),
  z.object({
    type: z.enum(["MultiLineString", "Polygon"]),
    coordinates: z.array(line),
  }),
  z.object({
    type: z.literal("MultiPolygon"),
    coordinates: z.array(z.array(line)),
  }),
]);
const geometry = z.discriminatedUnion("type", [
  shape,
  z.object({
    type: z.literal("GeometryCollection"),
    geometries: z.array(shape),
  }),
]);
const tags = z.record(z.string(), z.unknown());
const feature = z.object({
  id: z.unknown().optional(),
  properties: tags.nullish(),
  geometry: geometry.nullish(),
});

function linesOf(given: z.infer<typeof geometry>): z.infer<typeof line>[] {
  switch (given.type) {
    case "Point":
      return [[given.coordinates]];
    case "MultiPoint":
    case "LineString":
      return [given.coordinates];
    case "MultiLineString":
    case "Polygon":
      return given.coordinates;
    case "MultiPolygon":
      return given.coordinates.flat();
    case "GeometryCollection":
      return given.geometries.flatMap(linesOf);
  }
}

/** An open line is walked there and back, which encloses nothing. */
function asRing(positions: z.infer<typeof line>): Outline[number] {
  const ring = positions.map(([lng, lat]): [number, number] => [lng, lat]);
  const isClosed = String(ring[0]) === String(ring.at(-1));
  return isClosed ? ring : [...ring, ...[...ring].reverse()];
}

export const cornersOf = (outline: Outline): Point[] =>
  outline.flat().map(([lng, lat]) => ({ lat, lng }));

export const shortened = (text: string, length: number): string =>
  text.length <= length ? text : [...text].slice(0, length).join("").trim();

function asText(value: unknown): string {
  if (typeof value === "boolean") return value ? "yes" : "no";
  if (typeof value === "number") return String(value);
  if (Array.isArray(value)) return asText(value.map(asText).join(";"));
  if (typeof value !== "string") return "";
  const text = value.replace(/[\s\p{Cc}\p{Cs}]+/gu, " ").trim();
  return shortened(text.normalize(), MAX_TAG_LENGTH);
}

/** "n12", "w12" or "r12", from the forms of overpass-turbo, osmium, osmtogeojson, QGIS and GDAL. */
function osmId(own: string, tag: MapObject["tag"], isPoint: boolean): string {
  const forms = [
    tag("@id"),
    tag("@type") + tag("@id"),
    own,
    tag("id"),
    tag("type") + tag("id"),
    tag("full_id"),
    tag("osm_type") + tag("osm_id"),
    `w${tag("osm_way_id")}`,
    isPoint ? `n${tag("osm_id")}` : "",
  ];
  for (const form of forms) {
    const [, type, digits] =
      /^(node|way|relation|[nwra])\/?(\d{1,15})$/.exec(form.toLowerCase()) ??
      [];
    // osmium numbers an area as twice its way's id, or twice its relation's plus one.
    if (type === "a")
      return `${Number(digits) % 2 ? "r" : "w"}${Math.floor(Number(digits) / 2)}`;
    if (type) return `${type[0]}${digits}`;
  }
  return "";
}

export const isOsmId = (id: string): boolean => !id.startsWith(BY_POSITION);

function faultOf({ issues: [issue] }: z.ZodError): string {
  if (issue?.path.includes("coordinates"))
    return "has coordinates that are not two numbers, [longitude, latitude] in degrees (WGS 84)";
  return issue?.path.length
    ? `has no valid "${String(issue.path[0])}"`
    : "is not an object";
}

/** Null for a feature that lies nowhere. `number` is its place in the file. */
export function toMapObject(given: unknown, number: number): MapObject | null {
  const { data, error } = feature.safeParse(given);
  if (error) throw new Error(`Feature ${number} ${faultOf(error)}.`);

  const outline = data.geometry ? linesOf(data.geometry).map(asRing) : [];
  const corners = cornersOf(outline);
  if (corners.length === 0) return null;

  const properties = data.properties ?? {};
  const nested = properties.tags ? tags.safeParse(properties.tags).data : {};
  const tag = (key: string): string => asText(properties[key] ?? nested?.[key]);
  const { lat, lng } = middleOf(boundsOf(corners));
  const id =
    osmId(asText(data.id), tag, corners.length === 1) ||
    `${BY_POSITION}${lat.toFixed(6)},${lng.toFixed(6)}`;
  return { id, lat, lng, outline, tag };
}
