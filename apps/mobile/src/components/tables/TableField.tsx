import type { ReactNode } from "react";

import type { Table } from "@edgeball/contract/locations";

import { tableChooser } from "../../lib/tables/chooser";
import { MapPinIcon } from "../icons";
import { Row } from "../Row";
import { Section } from "../Section";
import { TableRow } from "./TableRow";

export function TableField({
  value,
  error,
  onChange,
}: {
  value: Table | null;
  error?: string;
  onChange(table: Table): void;
}): ReactNode {
  const choose = (): void => tableChooser.open(onChange);
  return (
    <Section label="Table" error={error}>
      {value ? (
        <TableRow table={value} onPress={choose} />
      ) : (
        <Row
          icon={MapPinIcon}
          title="Choose a table"
          subtitle="Nearest first"
          onPress={choose}
        />
      )}
    </Section>
  );
}
