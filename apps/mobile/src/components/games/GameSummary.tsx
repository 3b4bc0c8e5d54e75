import type { ReactNode } from "react";
import { View } from "react-native";

import type { Game } from "@edgeball/contract/games";

import { useDistanceTo } from "../../lib/position";
import { distanceInWords } from "../../lib/words/places";
import { dotted } from "../../lib/words/text";
import { dayAndSpan } from "../../lib/words/time";
import { Tag, type TagProps } from "../Tag";
import { Text } from "../Text";

export function GameSummary({
  game,
  tag,
  action,
}: {
  game: Game;
  tag?: TagProps;
  action?: ReactNode;
}): ReactNode {
  const km = useDistanceTo(game.location);
  return (
    <View className="gap-0.5">
      <View className="flex-row items-start gap-2">
        <Text medium className="flex-1">
          {dayAndSpan(game)}
        </Text>
        {tag && <Tag {...tag} />}
      </View>
      <View className="flex-row items-center gap-2">
        <Text size="sm" tone="muted" className="flex-1">
          {dotted(game.location.name, distanceInWords(km))}
        </Text>
        {action}
      </View>
    </View>
  );
}
