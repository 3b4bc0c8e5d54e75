import type { Icon } from "phosphor-react-native";

import type { Table } from "@edgeball/contract/locations";
import type { TableKind } from "@edgeball/rules/tables";
import type { ColorName } from "@edgeball/ui";

import { PingPongIcon, WarehouseIcon } from "../icons";

const KIND_LOOKS: Record<TableKind, { Icon: Icon; color: ColorName }> = {
  outdoor: { Icon: PingPongIcon, color: "accent" },
  indoor: { Icon: WarehouseIcon, color: "blue" },
};

/** An unconfirmed table is amber, whatever its kind. */
export const lookOf = ({
  kind,
  status,
}: Table): { Icon: Icon; color: ColorName } => ({
  ...KIND_LOOKS[kind],
  ...(status === "pending" && { color: "amber" }),
});
