import type { ReactNode } from "react";
import { View } from "react-native";

import type { Match } from "@edgeball/contract/matches";
import { gamesWon, scoreText } from "@edgeball/rules/scores";

import { useMe } from "../../lib/auth/me";
import { actorName, bothSides, type Outcome } from "../../lib/matches/words";
import { openScreen } from "../../lib/navigation";
import { Avatar } from "../Avatar";
import { Card } from "../Card";
import { Text } from "../Text";
import { Touch } from "../Touch";
import { GameTable } from "./GameTable";
import { RatingDelta } from "./RatingDelta";
import { StatusTag } from "./StatusTag";

function Corner({ player, ratingDelta }: Outcome): ReactNode {
  return (
    <View className="flex-1 items-center">
      <Touch
        label={`${player.displayName}'s profile`}
        onPress={() => openScreen("player", player.id)}
        className="w-full items-center gap-2"
      >
        <Avatar player={player} size={64} />
        <Text size="sm" medium numberOfLines={1} className="max-w-full">
          {player.displayName}
        </Text>
      </Touch>
      {ratingDelta === null ? (
        <Text size="sm" tone="muted">
          {player.rating}
        </Text>
      ) : (
        <RatingDelta size="sm" medium change={ratingDelta} />
      )}
    </View>
  );
}

export function Scoreboard({ match }: { match: Match }): ReactNode {
  const me = useMe();
  const [left, right] = bothSides(match, me.id);
  const isVoid = match.status === "void";
  return (
    <Card className="gap-4">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text medium>
          {isVoid
            ? "No result"
            : `${actorName(match, match.winnerId, me.id)} won`}
        </Text>
        <StatusTag match={match} />
      </View>
      <View className="-mx-2 flex-row gap-8">
        {/* It floats between the avatars, so that each name has half the card. */}
        <View className="absolute right-0 left-0 h-16 items-center justify-center">
          <Text
            size="display"
            medium
            tone={isVoid ? "muted" : "ink"}
            allowFontScaling={false}
          >
            {scoreText(gamesWon(left.games))}
          </Text>
        </View>
        <Corner {...left} />
        <Corner {...right} />
      </View>
      <View className="border-t border-hairline pt-3">
        <GameTable match={match} />
      </View>
    </Card>
  );
}
