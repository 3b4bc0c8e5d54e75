import type { ReactNode } from "react";
import { View } from "react-native";

import type { Game } from "@edgeball/contract/games";
import type { GameStatus } from "@edgeball/rules/requests";
import { hasEnded } from "@edgeball/rules/time";

import { useAction } from "../../lib/action";
import { useNow } from "../../lib/clock";
import { GAME_RESOURCES } from "../../lib/games/actions";
import { useClashGuard } from "../../lib/requests/clash";
import { useApi } from "../../lib/runtime/hooks";
import { firstName } from "../../lib/words/players";
import { Button } from "../Button";
import { Card } from "../Card";
import { Tag, type TagProps } from "../Tag";
import { Text } from "../Text";
import { GameSummary } from "./GameSummary";

const TAGS: Record<GameStatus | "passed", TagProps> = {
  proposed: { label: "Waiting", tone: "amber" },
  on: { label: "Accepted", tone: "green" },
  declined: { label: "Declined", tone: "red" },
  cancelled: { label: "Called off", tone: "muted" },
  replaced: { label: "Moved", tone: "muted" },
  passed: { label: "Passed", tone: "muted" },
};

export function ProposalCard({ game }: { game: Game }): ReactNode {
  const { games } = useApi();
  const now = useNow();
  const unlessClashing = useClashGuard(game, game.replacesId);
  const answer = useAction(
    (verb: "accept" | "decline" | "cancel") =>
      games[verb].call({ id: game.id }),
    { refresh: GAME_RESOURCES },
  );
  const state =
    game.status === "proposed" && hasEnded(game, now) ? "passed" : game.status;
  const button = {
    size: "card",
    needsServer: true,
    disabled: answer.isBusy,
    className: "flex-1",
  } as const;

  return (
    <Card className="gap-1">
      <View className="flex-row items-center gap-2">
        <Text size="xs" tone="muted" className="flex-1">
          {game.proposedByMe ? "You" : firstName(game.partner)} proposed{" "}
          {game.replacesId ? "a new time" : "a game"}
        </Text>
        <Tag {...TAGS[state]} />
      </View>
      <GameSummary game={game} />
      {state === "proposed" && (
        <View className="flex-row gap-2.5 pt-2">
          {game.proposedByMe ? (
            <Button
              {...button}
              label="Withdraw"
              variant="secondary"
              onPress={() => answer.run("cancel")}
            />
          ) : (
            <>
              <Button
                {...button}
                label="Accept"
                onPress={() =>
                  unlessClashing("Accept anyway", () => answer.run("accept"))
                }
              />
              <Button
                {...button}
                label="Decline"
                variant="secondary"
                onPress={() => answer.run("decline")}
              />
            </>
          )}
        </View>
      )}
    </Card>
  );
}
