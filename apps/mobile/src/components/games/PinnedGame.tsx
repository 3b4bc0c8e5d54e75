import type { ReactNode } from "react";
import { View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import type { Game } from "@edgeball/contract/games";

import { useGameActions } from "../../lib/games/actions";
import { useIsShort } from "../../lib/room";
import { openDirections } from "../../lib/tables/directions";
import { Button, LinkButton } from "../Button";
import { useGameMenu } from "./game-menu";
import { GameSummary } from "./GameSummary";

const BUTTON = {
  variant: "secondary",
  size: "card",
  className: "grow",
} as const;

export function PinnedGame({ game }: { game: Game }): ReactNode {
  const actions = useGameActions();
  const menu = useGameMenu(game);
  // With the keyboard up or on a short screen, the conversation needs the room.
  const isTyping = useKeyboardState((keyboard) => keyboard.isVisible);
  const isFolded = useIsShort() || isTyping;
  return (
    <View className="mx-5 mt-3 mb-1 flex-row">
      <View className="w-0.75 bg-accent" />
      <View className="flex-1 gap-3 border border-l-0 border-hairline bg-card p-3">
        <GameSummary
          game={game}
          tag={isFolded ? undefined : { label: "Game on", tone: "green" }}
          action={
            <View className="-my-3 -mr-1">
              <LinkButton
                label="More"
                spoken={menu.label}
                onPress={menu.onPress}
              />
            </View>
          }
        />
        {!isFolded && (
          <View className="flex-row flex-wrap gap-1.5">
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
        )}
      </View>
    </View>
  );
}
