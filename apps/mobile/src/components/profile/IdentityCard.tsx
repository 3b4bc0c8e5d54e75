import type { ReactNode } from "react";
import { View } from "react-native";

import type { Player } from "@edgeball/contract/profiles";

import { useCareer } from "../../lib/matches/queries";
import { Avatar } from "../Avatar";
import { Card } from "../Card";
import { Text } from "../Text";

type Figure = [label: string, value: string | number | undefined];

interface Props {
  player: Player;
  area: string | null;
  /** Beside the wins and losses. */
  figure: Figure;
}

export function IdentityCard({ player, area, figure }: Props): ReactNode {
  const career = useCareer(player.id).data;
  const figures: Figure[] = [
    ["Wins", career?.wins],
    ["Losses", career?.losses],
    figure,
  ];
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
              {value ?? "–"}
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
