import type { ReactNode } from "react";
import { router } from "expo-router";

import type { Table } from "@edgeball/contract/locations";

import { useOverlays, usePreference } from "../../lib/runtime/hooks";
import { MAP_LAYERS } from "../../lib/tables/area";
import { tableChooser } from "../../lib/tables/chooser";
import { TableForm } from "./TableForm";

export type NewTableParams = {
  /** Set when a form is waiting for the table. */
  next?: "choose";
};

export function NewTableScreen({ next }: NewTableParams): ReactNode {
  const { toast } = useOverlays();
  const [, setLayers] = usePreference(MAP_LAYERS);

  function goOn(table: Table, isPlayable: boolean): void {
    if (next === "choose" && isPlayable) tableChooser.choose(table);
    else router.replace(`/table/${table.id}`);
  }

  return (
    <TableForm
      onSaved={(table) => {
        // Or the map would not show what the player has just added.
        setLayers({ unconfirmed: true });
        goOn(table, true);
        toast({ text: "Table added. You can play there now." });
      }}
      onDuplicate={(table) => goOn(table, table.status === "approved")}
    />
  );
}
