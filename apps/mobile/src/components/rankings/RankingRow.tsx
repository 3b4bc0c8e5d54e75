import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import type { Ranking } from "@edgeball/contract/rankings";
import { MATCHES_TO_BE_RANKED } from "@edgeball/rules/rating";
import { counted } from "@edgeball/rules/text";

import { useMe } from "../../lib/auth/me";
import { openScreen } from "../../lib/navigation";
import { useIsCramped } from "../../lib/room";
import { matchCount } from "../../lib/words/players";
import { Avatar } from "../Avatar";
import { Text } from "../Text";
import { Touch } from "../Touch";

const DIGIT_WIDTH = 10;
const PODIUM = 3;

interface Props {
  player: Ranking["me"];
  /** Of the longest position in the list, so that the avatars line up. */
  digits: number;
}

export function RankingRow({ player, digits }: Props): ReactNode {
  const { fontScale } = useWindowDimensions();
  const isCramped = useIsCramped();
  const isMe = useMe().id === player.id;
  const { position, rating, ratedMatches } = player;
  const missing = MATCHES_TO_BE_RANKED - ratedMatches;
  const name = isMe ? "You" : player.displayName;
  const matches =
    missing > 0
      ? `${counted(missing, "more match", "more matches")} to be ranked`
      : matchCount(ratedMatches);

  return (
    <Touch
      label={`${position ? `Position ${position}` : "Not ranked"}, ${name}, rating ${rating}, ${matches}`}
      onPress={() => openScreen("player", player.id)}
      className={`min-h-15 flex-row items-center gap-3 border px-3.5 py-2 ${isMe ? "border-accent bg-accent-tint" : "border-hairline bg-card"}`}
    >
      <View style={{ minWidth: digits * DIGIT_WIDTH * fontScale }}>
        <Text medium tone={position && position <= PODIUM ? "accent" : "muted"}>
          {position ?? "–"}
        </Text>
      </View>
      {!isCramped && <Avatar player={player} size={36} />}
      <View className="flex-1">
        <Text numberOfLines={1}>{name}</Text>
        <Text size="xs" tone="muted">
          {matches}
        </Text>
      </View>
      <Text medium>{rating}</Text>
    </Touch>
  );
}
