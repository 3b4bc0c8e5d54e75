import type { ReactNode } from "react";
import { View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import type { Game } from "@edgeball/contract/games";

import { useGameActions } from "../../lib/games/actions";
import { openDirections } from "../../lib/tables/directions";
import { Button, LinkButton } from "../Button";
import { GameSummary } from "./GameSummary";

const BUTTON = {
  variant: "secondary",
  size: "card",
  className: "grow",
} as const;

export function PinnedGame({ game }: { game: Game }): ReactNode {
  const actions = useGameActions();
  // With the keyboard up, the conversation needs the room.
  const isTyping = useKeyboardState((keyboard) => keyboard.isVisible);
  return (
    <View className="mx-5 mt-3 flex-row">
      <View className="w-0.75 bg-accent" />
      <View
        className={`flex-1 border border-l-0 border-hairline bg-card px-3 pt-3 ${isTyping ? "pb-3" : ""}`}
      >
        <GameSummary game={game} tag={{ label: "Game on", tone: "green" }} />
        {!isTyping && (
          <>
            <View className="flex-row flex-wrap gap-1.5 pt-3">
              <Button
                {...BUTTON}
                label="Directions"
                onPress={() => openDirections(game.location)}
              />
              <Button
                {...BUTTON}
                label="New time"
                onPress={() => actions.newTime(game)}
              />
              <Button
                {...BUTTON}
                label="Can't go"
                needsServer
                onPress={() => actions.callOff(game)}
              />
            </View>
            <LinkButton
              label="Share my plan"
              onPress={() => actions.sharePlan(game)}
            />
          </>
        )}
      </View>
    </View>
  );
}
