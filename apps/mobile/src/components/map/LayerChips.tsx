import type { ReactNode } from "react";
import { View } from "react-native";

import type { Layers } from "../../lib/tables/area";
import { Chip, ChipStrip } from "../Chip";
import { CheckIcon, TreeIcon, WarehouseIcon } from "../icons";

const KINDS = [
  { kind: undefined, label: "Both", icon: undefined },
  { kind: "outdoor", label: "Outdoor", icon: TreeIcon },
  { kind: "indoor", label: "Indoor", icon: WarehouseIcon },
] as const;

export function LayerChips({
  layers,
  onChange,
}: {
  layers: Layers;
  onChange(layers: Layers): void;
}): ReactNode {
  const { unconfirmed } = layers;
  return (
    <ChipStrip>
      <View role="radiogroup" className="flex-row gap-2">
        {KINDS.map(({ kind, ...chip }) => (
          <Chip
            key={chip.label}
            {...chip}
            role="radio"
            aria-checked={kind === layers.kind}
            selected={kind === layers.kind}
            onPress={() => onChange({ unconfirmed, kind })}
          />
        ))}
      </View>
      <Chip
        label="Unconfirmed"
        icon={unconfirmed ? CheckIcon : undefined}
        role="checkbox"
        aria-checked={unconfirmed}
        selected={unconfirmed}
        onPress={() => onChange({ ...layers, unconfirmed: !unconfirmed })}
      />
    </ChipStrip>
  );
}
