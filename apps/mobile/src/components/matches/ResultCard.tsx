import type { ReactNode } from "react";
import { View } from "react-native";

import type { Match } from "@edgeball/contract/matches";
import { signed } from "@edgeball/rules/rating";
import { gamesText } from "@edgeball/rules/scores";

import { useMe } from "../../lib/auth/me";
import { useNow } from "../../lib/clock";
import { useMatchActions } from "../../lib/matches/actions";
import { useMatch } from "../../lib/matches/queries";
import { outcomeFor, timeLeft } from "../../lib/matches/words";
import { openScreen } from "../../lib/navigation";
import { dotted } from "../../lib/words/text";
import { Button } from "../Button";
import { Card } from "../Card";
import { Text } from "../Text";
import { Touch } from "../Touch";
import { GameTable } from "./GameTable";
import { StatusTag } from "./StatusTag";

function Answers({ match }: { match: Match }): ReactNode {
  const { confirm, dispute } = useMatchActions(match);
  return (
    <View className="flex-row gap-2.5">
      <Button {...confirm} size="card" className="flex-1" />
      <Button {...dispute} size="card" variant="secondary" className="flex-1" />
    </View>
  );
}

/** A result in the pair's chat. `caption` says who recorded it. */
export function ResultCard({
  id,
  caption,
  known,
}: {
  id: string;
  caption: string;
  /** As it came with the chat. It shows until the match itself has been read. */
  known?: Match;
}): ReactNode {
  const me = useMe();
  const now = useNow();
  const match = useMatch(id).data ?? known;
  const outcome = match && outcomeFor(match, me.id);
  const isWaiting = match?.status === "awaiting_confirmation";
  const heading = dotted(
    caption,
    isWaiting && timeLeft(match, now),
    outcome?.ratingDelta != null && signed(outcome.ratingDelta),
  );

  return (
    <Card className="gap-3">
      <Touch
        label={dotted(heading, outcome && gamesText(outcome.games))}
        onPress={() => openScreen("match", id)}
        className="gap-2"
      >
        <View className="min-h-5.5 flex-row items-center gap-2">
          <Text size="xs" tone="muted" className="flex-1">
            {heading}
          </Text>
          {match && <StatusTag match={match} short />}
        </View>
        {match ? (
          <GameTable match={match} />
        ) : (
          <View className="h-14 bg-raised" />
        )}
      </Touch>
      {isWaiting && match.confirmerId === me.id && <Answers match={match} />}
    </Card>
  );
}
