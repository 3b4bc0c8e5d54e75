import type { ComponentProps, ReactNode } from "react";
import { View } from "react-native";

import { scoreText, type GameScore } from "@edgeball/rules/scores";

import { Text } from "../Text";

/** Each game is a text of its own, so that no line breaks at its dash. */
export function GameScores({
  games,
  ...text
}: { games: GameScore[] } & ComponentProps<typeof Text>): ReactNode {
  return (
    <View className="shrink flex-row flex-wrap gap-x-2">
      {games.map((game, index) => (
        <Text key={index} {...text}>
          {scoreText(game)}
        </Text>
      ))}
    </View>
  );
}
