import type { ReactNode } from "react";
import { View } from "react-native";

import type { Table } from "@edgeball/contract/locations";
import type { TableKind } from "@edgeball/rules/tables";
import { counted } from "@edgeball/rules/text";
import { palette } from "@edgeball/ui";

import { openScreen } from "../../lib/navigation";
import { useDistanceTo, useWhereabouts } from "../../lib/position";
import { useIsShort } from "../../lib/room";
import { useNearestTable } from "../../lib/tables/area";
import { useRequestsAt } from "../../lib/tables/requests-at";
import { distanceInWords, tableLine } from "../../lib/words/places";
import { dotted } from "../../lib/words/text";
import { CaretRightIcon, PingPongIcon } from "../icons";
import { Row } from "../Row";
import { lookOf } from "../tables/kind-looks";
import { Text } from "../Text";
import { Touch } from "../Touch";

function TableCard({ table }: { table: Table }): ReactNode {
  const { Icon, color } = lookOf(table);
  const heading = useWhereabouts().isHome
    ? "Nearest table to home"
    : "Nearest table";
  const km = useDistanceTo(table);
  // Without the light, the line fits beside the requests.
  const facts = tableLine({ ...table, lit: null }, km);
  const count = useRequestsAt(table).data?.length;
  const requests = count ? counted(count, "request") : null;
  const open = (): void => openScreen("table", table.id);

  if (useIsShort())
    return (
      <Row
        icon={Icon}
        iconColor={color}
        title={table.name}
        subtitle={dotted("Nearest", distanceInWords(km))}
        onPress={open}
      />
    );
  return (
    <Touch
      label={`${heading}: ${table.name}, ${dotted(facts, requests)}`}
      onPress={open}
      className="flex-row items-center gap-3 border border-hairline bg-card px-4 py-3.5"
    >
      <Icon size={28} color={palette[color]} />
      <View className="flex-1">
        <Text size="xs" tone="muted">
          {heading}
        </Text>
        <Text medium numberOfLines={1}>
          {table.name}
        </Text>
        <Text size="sm" tone="muted">
          {requests ? `${facts} · ` : facts}
          <Text size="sm" tone="green">
            {requests}
          </Text>
        </Text>
      </View>
      <CaretRightIcon size={18} color={palette.muted} />
    </Touch>
  );
}

export function NearestTableCard({
  kind,
  onAdd,
}: {
  kind: TableKind | undefined;
  onAdd(): void;
}): ReactNode {
  const table = useNearestTable(kind);
  if (table !== null) return table && <TableCard table={table} />;
  return (
    <Row
      icon={PingPongIcon}
      iconColor="accent"
      title={`No ${kind ? `${kind} tables` : "tables"} near you yet`}
      subtitle="Know one? Add it."
      onPress={onAdd}
    />
  );
}
