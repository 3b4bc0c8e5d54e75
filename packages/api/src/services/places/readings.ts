import type { LandmarkReading } from "../../repositories/landmarks";
import type { Reading } from "../../repositories/places";
import { addressWords, toLandmarkKey } from "./spelling";

const MAX_WORDS = 8;
const MAX_WORDS_BEFORE_NAME = 2;
const SHORTEST_PREFIX = 3;

/** "hackney london" may be one name, Hackney in London, or London in Hackney. */
export function areaReadings(key: string): Reading[] {
  const words = key.split(" ").slice(0, MAX_WORDS);
  const readings = [{ name: key, around: "", isPrefix: key.length > 1 }];
  for (let cut = 1; cut < words.length; cut++) {
    const head = words.slice(0, cut).join(" ");
    const tail = words.slice(cut).join(" ");
    readings.push(
      { name: head, around: tail, isPrefix: head.length > 3 },
      { name: tail, around: head, isPrefix: tail.length > 2 },
    );
  }
  return readings;
}

const isNumber = (word = ""): boolean => /\d/.test(word);

function readingsWithName(
  words: string[],
  start: number,
  end: number,
): LandmarkReading[] {
  const name = toLandmarkKey(words.slice(start, end).join(" "));
  if (name.length < SHORTEST_PREFIX) return [];

  // Any other number is taken for a postcode, and left out.
  const number = [words[start - 1], words[end]].find(isNumber) ?? "";
  const rest = [...words.slice(0, start), ...words.slice(end)].filter(
    (word) => !isNumber(word),
  );
  const town = rest.join(" ");
  if (town.length < SHORTEST_PREFIX)
    return [{ name, number, around: "", isPrefix: !town || number !== "" }];

  // A region or a country may follow the town.
  return [...new Set([town, rest.slice(0, 2).join(" "), rest[0] ?? ""])]
    .filter((around) => around.length >= SHORTEST_PREFIX)
    .map((around) => ({ name, number, around, isPrefix: name.length > 4 }));
}

/** A street's or park's name, with a house number and a town on either side of it. */
export function landmarkReadings(text: string): LandmarkReading[] {
  const words = text
    .split(",")
    .flatMap(addressWords)
    .filter(Boolean)
    .slice(0, MAX_WORDS);
  const readings = [];
  for (let start = 0; start <= MAX_WORDS_BEFORE_NAME; start++) {
    for (let end = start + 1; end <= words.length; end++)
      readings.push(...readingsWithName(words, start, end));
  }
  return readings;
}
