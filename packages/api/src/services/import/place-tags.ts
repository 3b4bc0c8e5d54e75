import { kmToOutline } from "@edgeball/rules/outlines";

import type { AddressRow, ParkPiece } from "../../repositories/landmark-import";
import { addressWords, toLandmarkKey } from "../places/spelling";
import { boundsOf, nearestTo } from "./collections";
import { cornersOf, type MapObject } from "./map-object";

const MAX_NUMBER_KEY_LENGTH = 20;

/** One object may carry several numbers: "68a;68b". */
export function toAddresses({ tag, lat, lng }: MapObject): AddressRow[] {
  const numbers = tag("addr:housenumber");
  const name = tag("addr:street") || tag("addr:place");
  const key = numbers && toLandmarkKey(name);
  if (!key) return [];

  const town = tag("addr:city") || null;
  return numbers.split(/\s*[;,]\s*/).flatMap((number) => {
    const numberKey = addressWords(number)[0]?.slice(0, MAX_NUMBER_KEY_LENGTH);
    return numberKey ? { key, numberKey, lat, lng, name, number, town } : [];
  });
}

// Parks offices add a plot's use and their own codes to its name: "Mentzelpark Köp GA".
const OFFICE_NOTES =
  /(-\s*(Grünanlage|Grünzug|Spielplatz)| Fläche )(.*)|( \p{Lu}\p{L}{1,2})? (GA|KSP)$| (WG|SP)$|(?<=[Pp]ark) [IVX]+$/u;
const ONLY_A_USE =
  /^(park|playground|(kinder)?spiel(pl\w*\.?)?( .{1,5})?|grünanl\w*\.?|grünzug|GA|KS)?$/i;
const PARK_WORD = /(park|(?<!spiel|bolz)platz|garten|hain)\b/i;

/** "Böcklerpark, Spiel Bolz" is a piece of "Böcklerpark". */
export function parkName(mappedName: string): string {
  const parts = mappedName
    .split(/[()]|[,/](?: |$)| [-/] ?|(?<=\.)(?:- |\/)/)
    .map((part) =>
      part
        .trim()
        .replace(OFFICE_NOTES, "")
        .replace(/[\s-]+$/, ""),
    )
    .filter((part) => !ONLY_A_USE.test(part));
  return parts.find((part) => PARK_WORD.test(part)) ?? parts[0] ?? "";
}

/** A patch of green that is filed under its address: "Charlottenstr. 98". */
export const isNamedAfterAddress = (name: string): boolean =>
  /str\b|\d\s?\w?$/i.test(name);

export function toParkPiece(object: MapObject): ParkPiece | null {
  const { tag, outline } = object;
  const leisure = tag("leisure").toLowerCase();
  if (leisure !== "park" && leisure !== "playground") return null;
  const name = tag("name");
  const key = toLandmarkKey(parkName(name));
  if (!key) return null;

  // The middle of a crescent lies outside it.
  const corners = cornersOf(outline);
  const { lat, lng } =
    kmToOutline(object, outline) === 0 ? object : nearestTo(object, corners);
  const isPlayground = leisure === "playground";
  return { key, lat, lng, name, isPlayground, outline, ...boundsOf(corners) };
}
