import type { ReactNode } from "react";
import { View } from "react-native";

import type { Match } from "@edgeball/contract/matches";
import {
  answerDeadline,
  playersOf,
  TIME_TO_ANSWER,
} from "@edgeball/rules/matches";
import { ratingChange } from "@edgeball/rules/rating";

import { useMe } from "../../lib/auth/me";
import { useNow } from "../../lib/clock";
import { outcomeFor, statusInWords, timeLeft } from "../../lib/matches/words";
import { Card } from "../Card";
import { Text } from "../Text";
import { RatingDelta } from "./RatingDelta";

/** The time that is left to answer a result, and what it would do to the viewer's rating. */
export function Countdown({ match }: { match: Match }): ReactNode {
  const me = useMe();
  const now = useNow();
  const { opponent, won } = outcomeFor(match, me.id);
  const share =
    (answerDeadline(match).getTime() - now.getTime()) / TIME_TO_ANSWER;
  return (
    <Card className="gap-2.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text medium tone="amber">
          {timeLeft(match, now)}
        </Text>
        {playersOf(match).includes(me.id) && (
          <Text size="sm" tone="muted">
            <RatingDelta
              size="sm"
              medium
              change={ratingChange(me, opponent, won)}
            />{" "}
            once confirmed
          </Text>
        )}
      </View>
      <View className="h-1 bg-raised">
        <View
          className="h-1 bg-amber"
          style={{ width: `${100 * Math.min(1, Math.max(0, share))}%` }}
        />
      </View>
      <Text size="sm" tone="muted">
        {statusInWords(match, me.id)}
      </Text>
    </Card>
  );
}
