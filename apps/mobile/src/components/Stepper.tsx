import type { ReactNode } from "react";
import { View } from "react-native";

import { IconButton } from "./IconButton";
import { MinusIcon, PlusIcon } from "./icons";
import { Text } from "./Text";

interface Props {
  /** What is being set, for a screen reader. */
  name: string;
  value: number;
  text?: string;
  min: number;
  max: number;
  step?: number;
  onChange(value: number): void;
}

export function Stepper({
  name,
  value,
  text,
  min,
  max,
  step = 1,
  onChange,
}: Props): ReactNode {
  // A value between two steps moves to the nearer one in that direction.
  const lower = Math.max(min, (Math.ceil(value / step) - 1) * step);
  const higher = Math.min(max, (Math.floor(value / step) + 1) * step);
  return (
    <View className="min-h-13.5 flex-row items-center border border-outline">
      <IconButton
        icon={MinusIcon}
        label={`Decrease ${name}`}
        disabled={value <= min}
        onPress={() => onChange(lower)}
      />
      <Text aria-live="polite" className="flex-1 text-center">
        {text ?? value}
      </Text>
      <IconButton
        icon={PlusIcon}
        label={`Increase ${name}`}
        disabled={value >= max}
        onPress={() => onChange(higher)}
      />
    </View>
  );
}
