import type { ReactNode } from "react";

import type { Table } from "@edgeball/contract/locations";

import { useDistanceTo } from "../../lib/position";
import { tableLine } from "../../lib/words/places";
import { MapPinIcon, WarehouseIcon } from "../icons";
import { Row, type RowProps } from "../Row";

export function TableRow({
  table,
  ...row
}: { table: Table } & Pick<RowProps, "onPress" | "trailing">): ReactNode {
  const isIndoor = table.kind === "indoor";
  return (
    <Row
      {...row}
      icon={isIndoor ? WarehouseIcon : MapPinIcon}
      iconColor={isIndoor ? "blue" : "accent"}
      title={table.name}
      subtitle={tableLine(table, useDistanceTo(table))}
    />
  );
}
