import type { ReactNode } from "react";
import { Stack } from "expo-router";

import { useIsModerator } from "../../lib/moderation/queues";
import { MissingScreen } from "../shell/DeadEnds";

export function ModeratorStack(): ReactNode {
  return useIsModerator() ? (
    <Stack screenOptions={{ headerShown: false }} />
  ) : (
    <MissingScreen />
  );
}
