import type { ReactNode } from "react";
import { View } from "react-native";

import type { MatchSummary } from "@edgeball/contract/matches";
import { signed } from "@edgeball/rules/rating";
import { gamesWon, scoreText } from "@edgeball/rules/scores";

import { useMe } from "../../lib/auth/me";
import { sideNames } from "../../lib/matches/names";
import { briefDate, outcomeFor } from "../../lib/matches/words";
import { openScreen } from "../../lib/navigation";
import { useIsCramped } from "../../lib/room";
import { Avatar } from "../Avatar";
import { Text } from "../Text";
import { Touch } from "../Touch";
import { GameScores } from "./GameScores";
import { RatingDelta } from "./RatingDelta";
import { StatusTag } from "./StatusTag";

interface Props {
  match: MatchSummary;
  /** Whose win or loss it is. Left out, the row says who beat whom. */
  seenBy?: string;
}

export function MatchRow({ match, seenBy }: Props): ReactNode {
  const me = useMe();
  const isCramped = useIsCramped();
  const { player, opponent, won, games, ratingDelta } = outcomeFor(
    match,
    seenBy ?? match.winnerId,
  );
  const score = scoreText(gamesWon(games));
  const names = sideNames(player, opponent, me.id);
  const title = seenBy
    ? opponent.displayName
    : `${names.a} beat ${opponent.id === me.id ? "you" : names.b}`;
  const headline = seenBy ? `${won ? "Won" : "Lost"} against ${title}` : title;
  const effect =
    ratingDelta === null ? "not confirmed" : `rating ${signed(ratingDelta)}`;

  function renderEnd(): ReactNode {
    if (ratingDelta === null) return <StatusTag match={match} short />;
    return seenBy ? (
      <View className="items-end">
        <RatingDelta medium change={ratingDelta} />
        <Text size="xs" tone="muted">
          {briefDate(match.playedAt)}
        </Text>
      </View>
    ) : (
      <Text medium>{score}</Text>
    );
  }

  return (
    <Touch
      label={`${headline}, ${score}, ${effect}`}
      onPress={() => openScreen("match", match.id)}
      className="min-h-14 flex-row items-center gap-3 border border-hairline bg-card px-3.5 py-2"
    >
      {seenBy ? (
        <Text medium tone={won ? "green" : "red"} className="min-w-4">
          {won ? "W" : "L"}
        </Text>
      ) : null}
      {!isCramped && <Avatar player={seenBy ? opponent : player} size={36} />}
      <View className="flex-1">
        <Text numberOfLines={1}>{title}</Text>
        <GameScores games={games} size="xs" tone="muted" />
      </View>
      {renderEnd()}
    </Touch>
  );
}
