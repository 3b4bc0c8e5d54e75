import type { ReactNode } from "react";
import { View } from "react-native";

import { toggled } from "../lib/forms";
import { Chip } from "./Chip";
import { CheckIcon } from "./icons";

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
}

interface Props<Value, Chosen> {
  options: readonly Option<Value>[];
  value: Chosen;
  onChange(value: NoInfer<Chosen>): void;
}

/** One of a few. */
export function Choice<Value extends string | number | boolean | null>({
  options,
  value: chosen,
  onChange,
}: Props<Value, Value>): ReactNode {
  return (
    <View role="radiogroup" className="flex-row flex-wrap gap-2">
      {options.map(({ value, ...chip }) => (
        <Chip
          key={String(value)}
          {...chip}
          fill
          role="radio"
          aria-checked={value === chosen}
          selected={value === chosen}
          onPress={() => onChange(value)}
        />
      ))}
    </View>
  );
}

/** Any of a few. */
export function MultiChoice<Value>({
  options,
  value: chosen,
  onChange,
}: Props<Value, Value[]>): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-2">
      {options.map(({ value, label }) => {
        const isChosen = chosen.includes(value);
        return (
          <Chip
            key={label}
            label={label}
            fill
            role="checkbox"
            aria-checked={isChosen}
            selected={isChosen}
            icon={isChosen ? CheckIcon : undefined}
            onPress={() => onChange(toggled(chosen, value))}
          />
        );
      })}
    </View>
  );
}
