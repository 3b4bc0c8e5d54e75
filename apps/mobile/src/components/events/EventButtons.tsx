import type { ReactNode } from "react";
import { View } from "react-native";

import type { Command } from "../../lib/overlays";
import { Button } from "../Button";

/** A row of ways on from a league or a tournament. */
export function EventButtons({ commands }: { commands: Command[] }): ReactNode {
  return (
    <View className="flex-row gap-2.5">
      {commands.map((command) => (
        <Button
          key={command.label}
          {...command}
          variant="secondary"
          size="card"
          className="flex-1"
        />
      ))}
    </View>
  );
}
