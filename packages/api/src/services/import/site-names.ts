import type { Db } from "@edgeball/db";
import { distanceKm, radians, type Point } from "@edgeball/rules/geo";
import { kmToOutline } from "@edgeball/rules/outlines";
import { MAX_TEXT_LENGTHS } from "@edgeball/rules/tables";

import { toSearchKey } from "../../lib/search-key";
import {
  selectSurroundings,
  type Surroundings,
} from "../../repositories/table-import";
import type { AreasAround } from "./areas";
import { batches, clusters, groupBy, type Group } from "./collections";
import { shortened } from "./map-object";
import { isNamedAfterAddress, parkName } from "./place-tags";
import type { Site } from "./sites";

export interface Named extends Point {
  name: string;
}

export interface NamedSite extends Site, Named {
  /** For when a neighbour has the same name. */
  fullerName: string;
}

const STREET_REACH_KM = 0.15;
const PARK_REACH_KM = 0.02;
const NEIGHBOUR_KM = 3;
/** Leaves room for a number within the limit on a table's name. */
const MAX_NAME_LENGTH = MAX_TEXT_LENGTHS.name - 10;

const COMPASS = [
  "north",
  "north-east",
  "east",
  "south-east",
  "south",
  "south-west",
  "west",
  "north-west",
];

function direction(from: Point, to: Point): string | undefined {
  const east = Math.sin(radians(to.lng - from.lng)) * Math.cos(radians(to.lat));
  const turns = Math.atan2(east, radians(to.lat - from.lat)) / (2 * Math.PI);
  return COMPASS.at(Math.round(turns * COMPASS.length));
}

/** "Kreuzberg, 650 m north-east". */
function nameByArea(site: Site, areasAround: AreasAround): string {
  const [area] = areasAround(site);
  if (!area) return `Table at ${site.lat.toFixed(4)}, ${site.lng.toFixed(4)}`;
  const km = distanceKm(area, site);
  const metres = Math.round(km * 20) * 50;
  if (metres === 0) return `${area.name}, centre`;
  const length = metres < 1000 ? `${metres} m` : `${Number(km.toFixed(1))} km`;
  return `${area.name}, ${length} ${direction(area, site)}`;
}

function parkAt(
  site: Site,
  { parks }: Surroundings,
  reachKm: number,
): string | undefined {
  return parks
    .map(({ name, outline, isPlayground }) => ({
      name: parkName(name),
      km: kmToOutline(site, outline),
      rank: Number(isPlayground),
    }))
    .filter(({ name, km }) => km <= reachKm && !isNamedAfterAddress(name))
    .sort((a, b) => a.rank - b.rank || a.km - b.km)[0]?.name;
}

function namesOf(
  site: Site,
  around: Surroundings,
  areasAround: AreasAround,
): [name: string, fullerName?: string] {
  const { house } = around;
  const address = house && `${house.name} ${house.number}`;
  const name =
    site.mappedName ??
    parkAt(site, around, house ? PARK_REACH_KM : STREET_REACH_KM) ??
    house?.name;
  if (!name) return [nameByArea(site, areasAround)];
  if (!address) return [name];
  return [name, name === house.name ? address : `${name}, ${house.name}`];
}

/** Names each site after itself, its park, its street or its way from the nearest town. */
export async function nameSites(
  db: Db,
  sites: Site[],
  areasAround: AreasAround,
): Promise<NamedSite[]> {
  const named: NamedSite[] = [];
  for (const batch of batches(sites, 1000)) {
    const surroundings = await selectSurroundings(db, batch, STREET_REACH_KM);
    for (const [index, site] of batch.entries()) {
      const around = surroundings[index] ?? { house: null, parks: [] };
      const [whole, fuller = whole] = namesOf(site, around, areasAround);
      const name = shortened(whole, MAX_NAME_LENGTH);
      const fullerName = fuller.length > MAX_NAME_LENGTH ? name : fuller;
      named.push({ ...site, name, fullerName });
    }
  }
  return named;
}

const clashesAmong = <Item extends Named>(items: Item[]): Group<Item>[] =>
  [...groupBy(items, ({ name }) => toSearchKey(name)).values()]
    .filter((namesakes) => namesakes.length > 1)
    .flatMap((namesakes) => clusters(namesakes, NEIGHBOUR_KM))
    .filter((neighbours) => neighbours.length > 1);

/** Renames sites until none shares its name with a neighbour. `settled` tables keep theirs. */
export function tellApart(sites: NamedSite[], settled: Named[]): void {
  const everyone = [...settled, ...sites];
  const isSite = (item: Named): item is NamedSite => "fullerName" in item;

  for (const site of clashesAmong(everyone).flat().filter(isSite))
    site.name = site.fullerName;

  const settledNames = new Set(settled.map(({ name }) => name));
  for (const [, ...others] of clashesAmong(everyone)) {
    let number = 1;
    for (const site of others.filter(isSite)) {
      const { name } = site;
      do site.name = `${name} (${++number})`;
      while (settledNames.has(site.name));
    }
  }
}
