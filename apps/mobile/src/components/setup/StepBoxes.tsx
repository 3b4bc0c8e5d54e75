import type { ReactNode } from "react";
import { View } from "react-native";

import { palette } from "@edgeball/ui";

import { CheckIcon } from "../icons";
import { Text } from "../Text";

export function StepBoxes({
  names,
  current,
}: {
  names: string[];
  current: number;
}): ReactNode {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Step ${current + 1} of ${names.length}`}
      className="flex-row gap-2"
    >
      {names.map((name, index) => (
        <View
          key={name}
          className={`min-h-10 flex-1 flex-row items-center justify-center gap-1.5 border ${index === current ? "border-accent bg-accent-tint" : "border-hairline bg-card"}`}
        >
          {index < current ? (
            <CheckIcon size={16} color={palette.green} />
          ) : (
            <Text
              size="sm"
              medium
              tone={index === current ? "accent" : "muted"}
            >
              {index + 1}
            </Text>
          )}
          <Text size="sm" tone={index > current ? "muted" : "ink"}>
            {name}
          </Text>
        </View>
      ))}
    </View>
  );
}
