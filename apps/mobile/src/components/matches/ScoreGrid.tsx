import { useEffect, useRef, useState, type ReactNode } from "react";
import { Keyboard, TextInput, View } from "react-native";

import { gameFault, otherSide, type Side } from "@edgeball/rules/scores";
import { palette } from "@edgeball/ui";

import {
  BLANK_GAME,
  isWholeNumber,
  MAX_DIGITS,
  scoreOf,
  type ScoreSheet,
  type SheetRow,
  type TypedGame,
} from "../../lib/matches/score-sheet";
import { LinkButton } from "../Button";
import { FieldError } from "../Section";
import { Text } from "../Text";

const SIDES = ["a", "b"] as const;

type Cell = `${number}${Side}`;

interface Props {
  names: Record<Side, string>;
  sheet: ScoreSheet;
  /** After a try to send, the first missing game is an error too. */
  showsMissing: boolean;
  autoFocus: boolean;
  onChange(index: number, game: TypedGame): void;
}

export function ScoreGrid({
  names,
  sheet,
  showsMissing,
  autoFocus,
  onChange,
}: Props): ReactNode {
  const inputs = useRef<Partial<Record<Cell, TextInput | null>>>({});
  const nextCell = useRef<Cell>(undefined);
  const [focused, setFocused] = useState<Cell>();

  // After the render, since the next game's row may only then exist.
  useEffect(() => {
    if (!nextCell.current) return;
    const input = inputs.current[nextCell.current];
    nextCell.current = undefined;
    if (input) input.focus();
    else Keyboard.dismiss();
  });

  function type(index: number, old: TypedGame, side: Side, text: string): void {
    const game = { ...old, [side]: text.replace(/\D/g, "") };
    const score = scoreOf(game);
    // One digit over an old number stays put, which is how 31 gets typed.
    const isRetyping = old[side] !== "" && game[side].length < MAX_DIGITS;
    if (isWholeNumber(game, side) && !isRetyping) {
      if (score && !gameFault(score)) nextCell.current = `${index + 1}a`;
      else if (!score || side === "a")
        nextCell.current = `${index}${otherSide(side)}`;
    }
    onChange(index, game);
  }

  function errorOf({ game, fault }: SheetRow, index: number): string | null {
    const isMidNumber = SIDES.some(
      (side) => focused === `${index}${side}` && !isWholeNumber(game, side),
    );
    if (fault) return isMidNumber && !showsMissing ? null : fault;
    return showsMissing && index === sheet.games.length
      ? "Enter both scores of this game."
      : null;
  }

  function renderCell(row: SheetRow, index: number, side: Side): ReactNode {
    const cell: Cell = `${index}${side}`;
    const following: Cell = side === "a" ? `${index}b` : `${index + 1}a`;
    const outline = focused === cell ? "border-ink" : "border-outline";
    return (
      <View
        key={side}
        className={`flex-1 border ${errorOf(row, index) ? "border-red" : outline}`}
      >
        <TextInput
          ref={(input) => void (inputs.current[cell] = input)}
          aria-label={`Game ${index + 1}, ${names[side]}`}
          value={row.game[side]}
          onChangeText={(text) => type(index, row.game, side, text)}
          onFocus={() => setFocused(cell)}
          onBlur={() => setFocused((now) => (now === cell ? undefined : now))}
          onSubmitEditing={() => inputs.current[following]?.focus()}
          autoFocus={autoFocus && cell === "0a"}
          inputMode="numeric"
          enterKeyHint="next"
          maxLength={MAX_DIGITS}
          selectTextOnFocus
          keyboardAppearance="dark"
          selectionColor={palette.accent}
          style={{ textAlign: "center" }}
          className={`min-h-13 w-full font-plex-medium text-[20px] ${row.winner === side ? "text-accent" : "text-ink"}`}
        />
      </View>
    );
  }

  return (
    <View className="gap-2.5">
      <View className="flex-row gap-2.5 pl-20">
        {SIDES.map((side) => (
          <Text
            key={side}
            size="sm"
            tone="muted"
            numberOfLines={1}
            className="flex-1 text-center"
          >
            {names[side]}
          </Text>
        ))}
      </View>
      {sheet.rows.map((row, index) => {
        const error = errorOf(row, index);
        return (
          <View key={index} className="gap-2">
            <View className="flex-row items-center gap-2.5">
              <Text size="sm" tone="muted" className="w-17.5">
                Game {index + 1}
              </Text>
              {SIDES.map((side) => renderCell(row, index, side))}
            </View>
            {error ? (
              <View className="pl-20">
                <FieldError message={error} />
                {row.isSurplus && (
                  <LinkButton
                    label={`Clear game ${index + 1}`}
                    onPress={() => onChange(index, BLANK_GAME)}
                  />
                )}
              </View>
            ) : null}
          </View>
        );
      })}
    </View>
  );
}
