import type { ReactNode } from "react";
import { View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import type { Game } from "@edgeball/contract/games";

import { openRecordMatch, proposeRematch } from "../../lib/matches/actions";
import { Button } from "../Button";
import { GameSummary } from "../games/GameSummary";

interface Props {
  game: Game;
  /** Rematch then becomes the main action. */
  hasResult: boolean;
}

/** Takes the pinned game's place in the chat, once it is over. */
export function FinishedGame({ game, hasResult }: Props): ReactNode {
  if (useKeyboardState((keyboard) => keyboard.isVisible)) return null;
  return (
    <View className="mx-5 mt-3 gap-3 border border-hairline bg-card p-3">
      <GameSummary game={game} tag={{ label: "Finished", tone: "muted" }} />
      <View className="flex-row gap-1.5">
        <Button
          label="Record match"
          variant={hasResult ? "secondary" : "primary"}
          size="card"
          className="flex-1"
          onPress={() => openRecordMatch(game.partner)}
        />
        <Button
          label="Rematch"
          variant={hasResult ? "primary" : "secondary"}
          size="card"
          className="flex-1"
          onPress={() => proposeRematch(game.chatId)}
        />
      </View>
    </View>
  );
}
