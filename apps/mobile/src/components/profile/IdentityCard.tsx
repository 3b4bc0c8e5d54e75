import type { ReactNode } from "react";
import { View } from "react-native";

import type { Player } from "@edgeball/contract/profiles";

import { Avatar } from "../Avatar";
import { Card } from "../Card";
import { Text } from "../Text";

interface Props {
  player: Player;
  area: string | null;
  figures: [label: string, value: string | number][];
}

export function IdentityCard({ player, area, figures }: Props): ReactNode {
  return (
    <Card className="gap-4">
      <View className="flex-row items-center gap-3">
        <Avatar player={player} size={64} />
        <View className="flex-1">
          <Text size="xl" medium>
            {player.displayName}
          </Text>
          {area ? (
            <Text size="sm" tone="muted">
              {area}
            </Text>
          ) : null}
        </View>
      </View>
      <View className="flex-row border-t border-hairline pt-3">
        {figures.map(([label, value]) => (
          <View key={label} className="flex-1 items-center">
            <Text size="lg" medium>
              {value}
            </Text>
            <Text size="xs" tone="muted" className="text-center">
              {label}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
