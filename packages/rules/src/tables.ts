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
