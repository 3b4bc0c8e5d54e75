import type { TableFacts } from "@edgeball/contract/locations";
import { distanceKm, type Point } from "@edgeball/rules/geo";
import {
  movedPin,
  type TableChanges,
  type TableFields,
} from "@edgeball/rules/tables";

import { capitalised } from "../words/text";

type Fact = Exclude<keyof TableFields, keyof Point>;

export const FACT_LABELS: Record<Fact, string> = {
  name: "Name",
  kind: "Indoor or outdoor",
  tableCount: "Number of tables",
  surface: "Surface",
  covered: "Covered",
  lit: "Lit",
  accessNote: "Access",
  openingHours: "Opening hours",
};

export function factInWords(value: TableFields[Fact]): string {
  if (typeof value === "boolean") return value ? "Yes" : "No";
  return value === null ? "Not known" : capitalised(String(value));
}

/** Between two pins, so it tells nothing of where anyone is. */
export function gapInWords(a: Point, b: Point): string {
  const km = distanceKm(a, b);
  return km < 1 ? `${Math.round(km * 1000)} m` : `${km.toFixed(1)} km`;
}

export function changesInWords(
  table: TableFacts,
  changes: TableChanges,
): { label: string; before?: string; after: string }[] {
  const pin = movedPin(changes);
  const facts = (Object.keys(FACT_LABELS) as Fact[]).flatMap((fact) => {
    const value = changes[fact];
    if (value === undefined) return [];
    return {
      label: FACT_LABELS[fact],
      before: factInWords(table[fact]),
      after: factInWords(value),
    };
  });
  return pin
    ? [...facts, { label: "Pin", after: `Moved by ${gapInWords(table, pin)}` }]
    : facts;
}

/** Fits in a pin: "840", "1.7k", "39k". */
export function shortCount(count: number): string {
  if (count < 1000) return String(count);
  return `${Number((count / 1000).toFixed(count < 10_000 ? 1 : 0))}k`;
}
