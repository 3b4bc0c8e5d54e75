import type { ReactNode } from "react";

import type { TableFacts } from "@edgeball/contract/locations";
import { counted } from "@edgeball/rules/text";

import { capitalised } from "../../lib/words/text";
import { StatTiles } from "../Card";
import { ClockIcon, InfoIcon } from "../icons";
import { Note } from "../Note";

function yesOrNo(fact: boolean | null): string | null {
  if (fact === null) return null;
  return fact ? "Yes" : "No";
}

/** What is known of a table. What nobody has said is left out. */
export function TableFactTiles({ table }: { table: TableFacts }): ReactNode {
  return (
    <>
      <StatTiles
        stats={[
          [capitalised(table.kind), counted(table.tableCount, "table")],
          ["Surface", table.surface],
          ["Lit", yesOrNo(table.lit)],
          ["Covered", yesOrNo(table.covered)],
        ]}
      />
      {table.openingHours ? (
        <Note icon={ClockIcon} text={table.openingHours} />
      ) : null}
      {table.accessNote ? (
        <Note icon={InfoIcon} text={table.accessNote} />
      ) : null}
    </>
  );
}
