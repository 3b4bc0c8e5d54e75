import type { ReactNode } from "react";
import { View } from "react-native";

import type { MatchSummary } from "@edgeball/contract/matches";
import { gamesWon } from "@edgeball/rules/scores";

import { useMe } from "../../lib/auth/me";
import { actorName, bothSides } from "../../lib/matches/words";
import { Text } from "../Text";

/** A line for each player, as on a score card: the points of each game, then the games won. */
export function GameTable({ match }: { match: MatchSummary }): ReactNode {
  const me = useMe();
  return (
    <View className="gap-1">
      {bothSides(match, me.id).map(({ player, games, won }) => (
        <View key={player.id} className="flex-row items-center">
          <Text medium={won} numberOfLines={1} className="flex-1">
            {actorName(match, player.id, me.id)}
          </Text>
          {games.map(({ a, b }, index) => (
            <Text
              key={index}
              size="sm"
              medium={a > b}
              tone={a > b ? "ink" : "muted"}
              maxFontSizeMultiplier={1.15}
              className="min-w-7 text-center"
            >
              {a}
            </Text>
          ))}
          <Text
            size="lg"
            medium
            tone={won && match.status !== "void" ? "accent" : "muted"}
            className="min-w-8 text-right"
          >
            {gamesWon(games).a}
          </Text>
        </View>
      ))}
    </View>
  );
}
