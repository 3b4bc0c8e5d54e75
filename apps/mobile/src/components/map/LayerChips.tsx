import type { ReactNode } from "react";
import { View } from "react-native";

import type { Layers } from "../../lib/tables/area";
import { Chip, ChipStrip } from "../Chip";
import { CheckIcon } from "../icons";

const KINDS = [
  { kind: undefined, label: "Both" },
  { kind: "outdoor", label: "Outdoor" },
  { kind: "indoor", label: "Indoor" },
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
      <View role="radiogroup" className="flex-row gap-1">
        {KINDS.map(({ kind, label }) => (
          <Chip
            key={label}
            label={label}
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
