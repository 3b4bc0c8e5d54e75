import type { ReactNode } from "react";

import type { Table } from "@edgeball/contract/locations";

import { useDistanceTo } from "../../lib/position";
import { tableLine } from "../../lib/words/places";
import { Row, type RowProps } from "../Row";
import { lookOf } from "./kind-looks";

export function TableRow({
  table,
  ...row
}: { table: Table } & Pick<
  RowProps,
  "onPress" | "trailing" | "subtitle"
>): ReactNode {
  const { Icon, color } = lookOf(table);
  return (
    <Row
      icon={Icon}
      iconColor={color}
      title={table.name}
      subtitle={tableLine(table, useDistanceTo(table))}
      {...row}
    />
  );
}
