import type { ComponentProps, ReactNode } from "react";

import { signed } from "@edgeball/rules/rating";

import { Text } from "../Text";

export function RatingDelta({
  change,
  ...text
}: { change: number } & ComponentProps<typeof Text>): ReactNode {
  const tone = change > 0 ? "green" : "red";
  return (
    <Text {...text} tone={change === 0 ? "muted" : tone}>
      {signed(change)}
    </Text>
  );
}
