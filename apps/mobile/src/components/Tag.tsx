import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "./Text";

const TINTS = {
  accent: "bg-accent-tint",
  blue: "bg-blue-tint",
  green: "bg-green-tint",
  red: "bg-red-tint",
  amber: "bg-amber-tint",
  muted: "bg-raised",
};

export interface TagProps {
  label: string;
  tone: keyof typeof TINTS;
}

export function Tag({ label, tone }: TagProps): ReactNode {
  return (
    <View className={`px-2 py-0.75 ${TINTS[tone]}`}>
      <Text size="xs" medium tone={tone}>
        {label}
      </Text>
    </View>
  );
}

export function Badge({ count }: { count: number }): ReactNode {
  return (
    <View className="min-h-4.5 min-w-4.5 items-center justify-center rounded-full bg-accent px-1">
      <Text size="xs" medium tone="page" maxFontSizeMultiplier={1.2}>
        {count > 99 ? "99+" : count}
      </Text>
    </View>
  );
}
