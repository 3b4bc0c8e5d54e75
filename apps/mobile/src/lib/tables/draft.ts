import { useRef } from "react";

import type { CallContext } from "@edgeball/contract/client";
import type { TableDetail } from "@edgeball/contract/locations";
import type { Point } from "@edgeball/rules/geo";
import {
  changesTo,
  type TableFields,
  type TableKind,
} from "@edgeball/rules/tables";

import type { PickedPhoto } from "../photos";
import { useApi } from "../runtime/hooks";
import type { Anchor } from "./placing";

export interface Spot extends Point {
  /** What the pin was checked against. A pin that was not moved has none. */
  place?: Anchor;
  /** The player has seen the tables beside the pin, and theirs is another. */
  isDistinct?: boolean;
}

/** The key makes a photo arrive once, however often the form is sent. */
export type DraftPhoto = PickedPhoto & { key: string };

export interface TableDraft {
  name: string;
  kind: TableKind;
  tableCount: number;
  surface: string;
  covered: boolean | null;
  lit: boolean | null;
  accessNote: string;
  openingHours: string;
}

export const BLANK_TABLE: TableDraft = {
  name: "",
  kind: "outdoor",
  tableCount: 1,
  surface: "",
  covered: null,
  lit: null,
  accessNote: "",
  openingHours: "",
};

/** The table as the viewer's own waiting edit would leave it. */
export const withOwnEdit = (table: TableDetail): TableFields => ({
  ...table,
  ...table.edits.find(({ isMine }) => isMine)?.changes,
});

export const tableDraftOf = (table: TableFields): TableDraft => ({
  name: table.name,
  kind: table.kind,
  tableCount: table.tableCount,
  surface: table.surface ?? "",
  covered: table.covered,
  lit: table.lit,
  accessNote: table.accessNote ?? "",
  openingHours: table.openingHours ?? "",
});

const fieldsOf = (draft: TableDraft, { lat, lng }: Point): TableFields => ({
  ...draft,
  lat,
  lng,
  surface: draft.surface || null,
  accessNote: draft.accessNote || null,
  openingHours: draft.openingHours || null,
});

export interface Submission {
  draft: TableDraft;
  spot: Spot;
  photos: DraftPhoto[];
}

/** Saves the table and then its photos. After a photo has failed, it goes on with the table that it made. */
export function useTableWriter(
  editing: TableDetail | undefined,
): (
  submission: Submission,
  options: { context: CallContext },
) => Promise<TableDetail> {
  const { locations } = useApi();
  const created = useRef<string>(undefined);

  return async ({ draft, spot, photos }, options) => {
    const fields = fieldsOf(draft, spot);
    const placeId = spot.place?.id;
    const id = editing?.id ?? created.current;
    // An edit leaves out what the player did not touch, so it undoes nobody else's.
    const changes = editing ? changesTo(editing, fields) : fields;
    let table = await (id
      ? locations.edit.call({ ...changes, id, placeId })
      : locations.create.call(
          { ...fields, placeId: placeId ?? "", isDistinct: spot.isDistinct },
          options,
        ));
    created.current = table.id;

    for (const { file, key } of photos)
      table = await locations.addPhoto.call(
        { id: table.id, file },
        { context: { idempotencyKey: key } },
      );
    return table;
  };
}
