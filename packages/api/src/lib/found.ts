import { Refusal } from "@edgeball/contract/errors";

/** `thing` completes "This … is not available", for the missing and the forbidden alike. */
export function found<Row>(row: Row | null | undefined, thing: string): Row {
  if (row == null)
    throw new Refusal("NOT_FOUND", `This ${thing} is not available.`);
  return row;
}
