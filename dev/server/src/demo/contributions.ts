import { openAsBlob } from "node:fs";

import type { Context } from "@edgeball/api";
import { toSearchKey } from "@edgeball/api/lib/search-key";
import { insertLocation } from "@edgeball/api/repositories/locations";
import { confirmTable } from "@edgeball/api/services/locations/approval";
import { confirmEdit, editTable } from "@edgeball/api/services/locations/edits";
import { addTablePhoto } from "@edgeball/api/services/locations/photos";
import type { TableChanges } from "@edgeball/rules/tables";
import { DAY } from "@edgeball/rules/time";

import { actAs, stableId } from "./acting";

const PENDING_TABLES = [
  {
    by: "Tomek Lis",
    confirmedBy: ["Aylin Kaya", "Piet Adler"],
    name: "Wassertorplatz",
    kind: "outdoor",
    lat: 52.4987,
    lng: 13.4131,
    tableCount: 2,
    surface: "Concrete",
    accessNote: "New this autumn, beside the traffic school.",
  },
  {
    by: "Mara Vogt",
    confirmedBy: ["Jonas Beck"],
    name: "Nachbarschaftshaus Südstern",
    kind: "indoor",
    lat: 52.4889,
    lng: 13.4048,
    tableCount: 3,
    lit: true,
    openingHours: "Tue and Thu 17:00–21:00",
  },
  {
    by: "Alex Kern",
    confirmedBy: [],
    name: "Michaelkirchplatz",
    kind: "outdoor",
    lat: 52.5076,
    lng: 13.4195,
    tableCount: 1,
  },
] as const;

const EDITS: [table: string, by: string, changes: TableChanges][] = [
  ["Mariannenplatz", "Lena Roth", { tableCount: 3, lit: true }],
  ["Sporthalle Lobeck", "Sam Okoro", { openingHours: "Daily 15:00–22:00" }],
];

const PICTURED = ["Görlitzer Park", "Böcklerpark", "Park am Gleisdreieck"];

export async function addContributions(ctx: Context): Promise<void> {
  for (const { by, confirmedBy, ...fields } of PENDING_TABLES) {
    const creator = await actAs(ctx, by, 2 * DAY);
    const id = await insertLocation(ctx.db, {
      ...fields,
      id: stableId(fields.name),
      searchName: toSearchKey(fields.name),
      status: "pending",
      createdBy: creator.viewer.id,
      updatedAt: creator.now(),
    });
    for (const name of confirmedBy)
      await confirmTable(await actAs(ctx, name, DAY), id);
  }

  const helper = await actAs(ctx, "Nam Tran");
  for (const [table, by, changes] of EDITS) {
    const id = stableId(table);
    const { edits } = await editTable(await actAs(ctx, by, DAY), {
      ...changes,
      id,
    });
    for (const edit of edits) await confirmEdit(helper, id, edit.id);
  }

  for (const [age, light] of ["evening", "day"].entries()) {
    const picture = await openAsBlob(
      new URL(`pictures/table-${light}.webp`, import.meta.url),
    );
    const uploader = await actAs(ctx, "Greta Lund", age * DAY);
    for (const table of PICTURED)
      await addTablePhoto(uploader, stableId(table), picture);
  }
}
