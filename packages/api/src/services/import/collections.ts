import { createHash } from "node:crypto";

import { distanceKm, type Box, type Point } from "@edgeball/rules/geo";
import { cellAt, cellsAround } from "@edgeball/rules/grid";

export type Group<Item> = [Item, ...Item[]];

export function groupBy<Item>(
  items: Iterable<Item>,
  keyOf: (item: Item) => string,
): Map<string, Group<Item>> {
  const groups = new Map<string, Group<Item>>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function* batches<Item>(items: Item[], size = 5000): Generator<Item[]> {
  for (let start = 0; start < items.length; start += size)
    yield items.slice(start, start + size);
}

/** Gives the function that lists the items within `km` of a point, nearest first. */
export function nearbyFinder<Item extends Point>(
  items: Item[],
  km: number,
): (point: Point) => Item[] {
  const byCell = groupBy(items, (item) => cellAt(item, km));
  return (point) =>
    cellsAround(point, km)
      .flatMap((cell) => byCell.get(cell) ?? [])
      .map((item) => ({ item, away: distanceKm(point, item) }))
      .filter(({ away }) => away <= km)
      .sort((a, b) => a.away - b.away)
      .map(({ item }) => item);
}

/** Groups the items that steps of up to `km` connect. Each group starts with its first item. */
export function clusters<Item extends Point>(
  items: Item[],
  km: number,
): Group<Item>[] {
  const nearby = nearbyFinder(items, km);
  const ungrouped = new Set(items);
  const groups: Group<Item>[] = [];
  for (const first of ungrouped) {
    const group: Group<Item> = [first];
    ungrouped.delete(first);
    for (const member of group)
      group.push(...nearby(member).filter((item) => ungrouped.delete(item)));
    groups.push(group);
  }
  return groups;
}

export const nearestTo = <Item extends Point>(
  point: Point,
  items: Item[],
): Item =>
  items.reduce((best, item) =>
    distanceKm(point, item) < distanceKm(point, best) ? item : best,
  );

export function boundsOf(points: Point[]): Box {
  const box = { south: 90, north: -90, west: 180, east: -180 };
  for (const { lat, lng } of points) {
    box.south = Math.min(box.south, lat);
    box.north = Math.max(box.north, lat);
    box.west = Math.min(box.west, lng);
    box.east = Math.max(box.east, lng);
  }
  return box;
}

export const middleOf = (box: Box): Point => ({
  lat: Number(((box.south + box.north) / 2).toFixed(7)),
  lng: Number(((box.west + box.east) / 2).toFixed(7)),
});

/** The same UUID for the same text, so that the same files give the same ids. */
export const idFrom = (text: string): string =>
  createHash("sha256")
    .update(text)
    .digest("hex")
    .replace(/(.{8})(.{4})(.{3})(.{3})(.{12}).*/, "$1-$2-8$3-8$4-$5");
