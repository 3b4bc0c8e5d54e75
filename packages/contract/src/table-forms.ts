import { z } from "zod";

import {
  DUPLICATE_WITHIN_METRES,
  MAX_TEXT_LENGTHS,
  TABLE_COUNT,
  TABLE_KINDS,
} from "@edgeball/rules/tables";

import { byId, line, point, prose } from "./fields";
import { placeId } from "./places";

const { name, surface, accessNote, openingHours } = MAX_TEXT_LENGTHS;

export const tableTexts = {
  name: line(1, name, `Give the table a name of up to ${name} characters.`),
  surface: line(0, surface, `A surface has up to ${surface} characters.`),
  accessNote: prose(
    0,
    accessNote,
    `An access note has up to ${accessNote} characters.`,
  ),
  openingHours: prose(
    0,
    openingHours,
    `Opening hours have up to ${openingHours} characters.`,
  ),
};

export const tableKind = z.enum(TABLE_KINDS, "A table is indoor or outdoor.");

const unknownIfEmpty = (text: z.ZodString) =>
  text.transform((value) => value || null).nullish();

const tableFields = point.extend({
  name: tableTexts.name,
  kind: tableKind,
  tableCount: z
    .int(`The number of tables is ${TABLE_COUNT.min} to ${TABLE_COUNT.max}.`)
    .min(TABLE_COUNT.min)
    .max(TABLE_COUNT.max),
  surface: unknownIfEmpty(tableTexts.surface),
  covered: z.boolean().nullish(),
  lit: z.boolean().nullish(),
  accessNote: unknownIfEmpty(tableTexts.accessNote),
  openingHours: unknownIfEmpty(tableTexts.openingHours),
});

export const newTableForm = tableFields.extend({
  placeId,
  isDistinct: z
    .boolean()
    .optional()
    .describe(
      `It is none of the tables within ${DUPLICATE_WITHIN_METRES} m of the pin`,
    ),
});
export type NewTableForm = z.infer<typeof newTableForm>;

export const tableEditForm = tableFields
  .extend({ placeId })
  .partial()
  .extend(byId.shape);
export type TableEditForm = z.infer<typeof tableEditForm>;
