import type { Db } from "@edgeball/db";

import { toSearchKey } from "../../lib/search-key";
import {
  replaceLandmarks,
  selectParts,
  type LandmarkName,
  type LandmarkPart,
} from "../../repositories/landmark-import";
import type { LandmarkRow } from "../../repositories/landmarks";
import { laterWords, spellOutUmlauts, toLandmarkKey } from "../places/spelling";
import type { AreasAround } from "./areas";
import {
  batches,
  boundsOf,
  clusters,
  groupBy,
  idFrom,
  middleOf,
  nearestTo,
  type Group,
} from "./collections";
import { isNamedAfterAddress, parkName } from "./place-tags";

/** Parts that share a name are namesakes when they are further apart than this. */
const GAP_KM = 1;

// Beside the gazetteer's weights, a street ranks like a village.
const WEIGHTS = { park: 10, street: 9.5, patch: 7 };
const LATER_WORD_PENALTY = 3.5;
const SHORTEST_LATER_WORD = 6;

/** Neighbouring villages each have their own Landstrasse 10, even where the street runs on. */
function byTown(
  parts: Group<LandmarkPart>,
  areasAround: AreasAround,
): Map<string, Group<LandmarkPart>> {
  const placed = parts.filter(
    (part) =>
      part.town && areasAround(part).some(({ city }) => city === part.town),
  );
  if (placed.length === 0) return new Map([["", parts]]);
  return groupBy(
    parts,
    (part) =>
      (placed.includes(part) ? part : nearestTo(part, placed)).town ?? "",
  );
}

function spellings(row: LandmarkRow, parts: LandmarkPart[]): LandmarkName[] {
  const isPatch =
    row.kind === "park" &&
    (isNamedAfterAddress(row.name) || parts.every((part) => part.isPlayground));
  const weight = WEIGHTS[isPatch ? "patch" : row.kind];
  const typed = (name: string): string[] =>
    [name, spellOutUmlauts(name)].map(toSearchKey);

  const others = [...new Set(parts.map(({ name }) => name))]
    .flatMap(typed)
    .flatMap((key) => [key, ...laterWords(key)])
    .map(toLandmarkKey)
    .filter((key) => key.length >= SHORTEST_LATER_WORD);
  const weights = new Map(
    others.map((key) => [key, weight - LATER_WORD_PENALTY]),
  );
  for (const key of typed(row.name)) weights.set(toLandmarkKey(key), weight);

  const { id: landmarkId, lat, lng } = row;
  return [...weights].map(([key, weight]) => ({
    landmarkId,
    key,
    weight,
    lat,
    lng,
  }));
}

/** `parts` come largest first. */
function toLandmark(
  parts: Group<LandmarkPart>,
  town: string,
  areasAround: AreasAround,
): LandmarkRow | null {
  const [largest] = parts;
  const { kind, key } = largest;
  const bounds = boundsOf(
    parts.flatMap((part) => [
      { lat: part.south, lng: part.west },
      { lat: part.north, lng: part.east },
    ]),
  );
  const { lat, lng } =
    kind === "park" ? largest : nearestTo(middleOf(bounds), parts);
  const areas = areasAround({ lat, lng });
  const area = areas.find(({ city }) => city === town) ?? areas[0];
  if (!area) return null;
  return {
    id: idFrom([kind, key, town, lat, lng].join()),
    kind,
    key,
    name: kind === "park" ? parkName(largest.name) : largest.name,
    areaId: area.id,
    lat,
    lng,
    ...bounds,
  };
}

/** Works out again the streets and parks that have these keys. */
export async function rebuildLandmarks(
  db: Db,
  changedKeys: string[],
  areasAround: AreasAround,
): Promise<void> {
  for (const keys of batches(changedKeys)) {
    const rows: LandmarkRow[] = [];
    const names: LandmarkName[] = [];
    const namesakes = groupBy(
      await selectParts(db, keys),
      ({ kind, key }) => `${kind} ${key}`,
    );
    const wholes = [...namesakes.values()]
      .flatMap((parts) => clusters(parts, GAP_KM))
      .flatMap((parts) => [...byTown(parts, areasAround)]);
    for (const [town, parts] of wholes) {
      const row = toLandmark(parts, town, areasAround);
      if (!row) continue;
      rows.push(row);
      names.push(...spellings(row, parts));
    }
    await replaceLandmarks(db, keys, rows, names);
  }
}
