import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";

import { useIsCramped } from "../lib/room";
import { Text, type Tone } from "./Text";

export function Card({ className = "", ...props }: ViewProps): ReactNode {
  return (
    <View
      {...props}
      className={`border border-hairline bg-card p-4 ${className}`}
    />
  );
}

/** Facts in two columns, or in one where room is short. One with no value is left out. */
export function StatTiles({
  stats,
}: {
  stats: [label: string, value: string | null | undefined, tone?: Tone][];
}): ReactNode {
  const column = useIsCramped() ? "w-full" : "grow basis-2/5";
  return (
    <View className="flex-row flex-wrap gap-2.5">
      {stats.map(([label, value, tone]) =>
        value ? (
          <View
            key={label}
            className={`justify-between border border-hairline bg-card px-3.5 py-2.5 ${column}`}
          >
            <Text size="xs" tone="muted">
              {label}
            </Text>
            <Text medium={tone !== "muted"} tone={tone}>
              {value}
            </Text>
          </View>
        ) : null,
      )}
    </View>
  );
}
