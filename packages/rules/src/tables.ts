import type { Point } from "./geo";

export const TABLE_KINDS = ["indoor", "outdoor"] as const;
export type TableKind = (typeof TABLE_KINDS)[number];

export const TABLE_STATUSES = ["pending", "approved", "hidden"] as const;

/** What a player can say of a table. Null means that nobody has said. */
export interface TableFields extends Point {
  name: string;
  kind: TableKind;
  tableCount: number;
  surface: string | null;
  covered: boolean | null;
  lit: boolean | null;
  accessNote: string | null;
  openingHours: string | null;
}

/** Only the fields that an edit changes. `lat` and `lng` come together. */
export type TableChanges = Partial<TableFields>;

export const TABLE_COUNT = { min: 1, max: 50 };
export const MAX_TEXT_LENGTHS = {
  name: 80,
  surface: 40,
  accessNote: 255,
  openingHours: 255,
};
export const MAX_TABLE_PHOTOS = 10;
export const CONFIRMATIONS_NEEDED = 3;
export const DUPLICATE_WITHIN_METRES = 50;
export const ADDRESS_REACH_METRES = 100;

/** The fields of `wanted` that differ from the table. */
export function changesTo(
  table: TableFields,
  { lat = table.lat, lng = table.lng, ...wanted }: TableChanges,
): TableChanges {
  const differing = Object.entries(wanted).filter(
    ([field, value]) =>
      value !== undefined && value !== table[field as keyof TableFields],
  );
  const hasMoved = lat !== table.lat || lng !== table.lng;
  return { ...Object.fromEntries(differing), ...(hasMoved && { lat, lng }) };
}

/** Where the changes move the pin, if they do. */
export const movedPin = ({ lat, lng }: TableChanges): Point | null =>
  lat === undefined || lng === undefined ? null : { lat, lng };
