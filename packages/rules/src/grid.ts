import { boxAround, KM_PER_DEGREE, radians, type Point } from "./geo";

// A world grid of roughly square cells. Rows have fewer columns towards the
// poles, so a circle of one cell's size touches few cells anywhere.

const rowOf = (lat: number, sizeKm: number): number =>
  Math.floor((lat * KM_PER_DEGREE) / sizeKm);

function columnsIn(row: number, sizeKm: number): number {
  const lat = ((row + 0.5) * sizeKm) / KM_PER_DEGREE;
  return Math.max(
    1,
    Math.floor((360 * KM_PER_DEGREE * Math.cos(radians(lat))) / sizeKm),
  );
}

const columnOf = (lng: number, columns: number): number =>
  Math.floor(((lng + 180) / 360) * columns);

export function cellAt(point: Point, sizeKm: number): string {
  const row = rowOf(point.lat, sizeKm);
  const columns = columnsIn(row, sizeKm);
  return `${sizeKm}:${row}:${columnOf(point.lng, columns) % columns}`;
}

/** The cells that hold every point within `sizeKm` of the centre. */
export function cellsAround(centre: Point, sizeKm: number): string[] {
  const box = boxAround(centre, sizeKm);
  const east = box.east < box.west ? box.east + 360 : box.east;
  const cells = new Set<string>();
  for (
    let row = rowOf(box.south, sizeKm);
    row <= rowOf(box.north, sizeKm);
    row++
  ) {
    const columns = columnsIn(row, sizeKm);
    for (
      let column = columnOf(box.west, columns);
      column <= columnOf(east, columns);
      column++
    ) {
      cells.add(`${sizeKm}:${row}:${column % columns}`);
    }
  }
  return [...cells];
}
