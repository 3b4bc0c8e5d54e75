import type { ReactNode } from "react";
import { View } from "react-native";
import { useQuery } from "@tanstack/react-query";

import type { NewResult } from "@edgeball/contract/matches";
import type { Player } from "@edgeball/contract/profiles";
import { isTwin } from "@edgeball/rules/matches";

import { useApi } from "../../lib/runtime/hooks";
import { firstName } from "../../lib/words/players";
import { clockTime } from "../../lib/words/time";
import { Button } from "../Button";
import { Card } from "../Card";
import { Sheet } from "../Sheet";
import { Unloaded } from "../States";
import { Text } from "../Text";
import { GameTable } from "./GameTable";

interface Props {
  opponent: Player;
  result: NewResult;
  onSame(matchId: string): void;
  onAnother(): void;
  onClose(): void;
}

/** Shows the same scores as the opponent recorded them, and asks whether there were two matches. */
export function TwinSheet({
  opponent,
  result,
  onSame,
  onAnother,
  onClose,
}: Props): ReactNode {
  const query = useQuery(
    useApi().matches.against.queryOptions({
      input: { profileId: opponent.id },
      gcTime: 0,
    }),
  );
  const twin = query.data?.items.find((match) => isTwin(match, result));

  return (
    <Sheet title="Was this another match?" onClose={onClose}>
      {(closeThen) => (
        <>
          <Text tone="muted">
            {firstName(opponent)} recorded the same scores
            {twin && ` at ${clockTime(twin.submittedAt)}`}.
          </Text>
          {!query.data && <Unloaded query={query} skeleton={{ count: 1 }} />}
          {twin && (
            <Card>
              <GameTable match={twin} />
            </Card>
          )}
          <View className="gap-2.5">
            <Button
              label="Same match: open it"
              disabled={!twin}
              onPress={() => twin && closeThen(() => onSame(twin.id))}
            />
            <Button
              label="Another match: send mine"
              variant="secondary"
              onPress={() => closeThen(onAnother)}
            />
          </View>
        </>
      )}
    </Sheet>
  );
}
