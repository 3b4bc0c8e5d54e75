import { MAX_TEXT_LENGTHS, TABLE_COUNT } from "@edgeball/rules/tables";

import { toSearchKey } from "../../lib/search-key";
import type { MappedTable } from "../../repositories/table-import";
import { shortened, type MapObject } from "./map-object";

const CLOSED =
  /^(no|private|customers|permit|members|employees|residents|students)$/;
const OPEN = /^(yes|public|permissive|designated)$/;
const HALL = /^sports_(centre|hall)$/;

/** Words for the game and its furniture, as search keys. A name made only of these tells no table from another. */
const GENERIC_WORDS = [
  "ping|pong|pingpong\\w*|pingis\\w*|tt|tabl|tables?|tenn?is|tabletennis|outdoor|public|street|court|area",
  "tischtennis\\w*|tische?|platten?|tafeltennis\\w*|tafels?|bordtennis\\w*|poytatennis\\w*",
  "salle|mesas?|taula|tavol[oi]|tennistavolo|de|da|di|do|na|za|dlya",
  "stol[yi]?|stolow\\w+|stul|stoln\\w+|tenn?is\\w{0,4}|nast[oi]ln\\w+",
  "pingpangqiu\\w*|zhuoqiu\\w*|taggu\\w*|myz|pyng|png|\\d+x?",
];
const GENERIC_WORD = new RegExp(`^(${GENERIC_WORDS.join("|")})?$`);

const isGeneric = (name: string): boolean =>
  toSearchKey(name)
    .split(" ")
    .every((word) => GENERIC_WORD.test(word));

/** `lit=automatic` and `covered=roof` are ways to say yes. */
function yesOrNo(value: string): boolean | null {
  if (value === "" || value === "unknown") return null;
  return !/^(no|false|0|disused)$/.test(value);
}

const inWords = (value: string): string =>
  value.replaceAll("_", " ").replace(/\s*;\s*/g, ", ");

type Value = (key: string) => string;

const listOf = (value: string): string[] => value.split(/\s*[;,]\s*/);

function isPublic(value: Value): boolean | null {
  const isGone = ["disused", "abandoned"].some(
    (state) =>
      value(state) === "yes" ||
      (value(`${state}:leisure`) && !value("leisure")),
  );
  if (isGone) return false;
  if (value("access") === "") return null;
  return !listOf(value("access")).every((access) => CLOSED.test(access));
}

function isIndoor(value: Value): boolean | null {
  if (HALL.test(value("leisure")) || HALL.test(value("building"))) return true;
  return value("indoor") === "" ? null : /^(yes|room)$/.test(value("indoor"));
}

/** A hall's capacity in the hundreds counts its seats. */
function capacity(value: Value): number | null {
  const count = Number(/^\d[\d.,]*/.exec(value("capacity"))?.[0]);
  const isCount = Number.isInteger(count) && count >= 1;
  return isCount && count <= TABLE_COUNT.max ? count : null;
}

function accessNote(value: Value): string | null {
  const access = value("access");
  const hasFee = yesOrNo(value("fee"));
  const notes = [
    hasFee !== null && (hasFee ? "There is a fee." : "Free."),
    yesOrNo(access) && !OPEN.test(access) && `Access: ${inWords(access)}.`,
  ];
  const note = notes.filter(Boolean).join(" ");
  return shortened(note, MAX_TEXT_LENGTHS.accessNote) || null;
}

export function toTable(
  object: MapObject,
): Omit<MappedTable, "fileName" | "fileDate"> | null {
  const value: Value = (key) => object.tag(key).toLowerCase();
  const isForTableTennis =
    listOf(value("sport")).includes("table_tennis") ||
    value("leisure") === "table_tennis_table";
  const isShop = value("shop") !== "" && value("leisure") === "";
  if (!isForTableTennis || isShop) return null;

  const name = object.tag("name");
  const surface = shortened(
    inWords(value("surface")),
    MAX_TEXT_LENGTHS.surface,
  );
  return {
    objectId: object.id,
    lat: object.lat,
    lng: object.lng,
    name: isGeneric(name) ? null : name,
    isPublic: isPublic(value),
    isIndoor: isIndoor(value),
    capacity: capacity(value),
    surface: surface.replace(/^./, (first) => first.toUpperCase()) || null,
    covered: yesOrNo(value("covered")),
    lit: yesOrNo(value("lit")),
    accessNote: accessNote(value),
    openingHours: object.tag("opening_hours") || null,
  };
}
