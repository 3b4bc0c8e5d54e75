import type { ReactNode } from "react";
import { View } from "react-native";

import type { ShownFixture, Tournament } from "@edgeball/contract/tournaments";
import { playsIn, type Seed } from "@edgeball/rules/draws";
import { gamesWon, type Side } from "@edgeball/rules/scores";
import { palette } from "@edgeball/ui";

import { LARGEST_TEXT } from "../../lib/tournaments/bracket";
import {
  fixtureInWords,
  nameOn,
  shownGames,
} from "../../lib/tournaments/words";
import { HourglassIcon, WarningCircleIcon } from "../icons";
import { Text } from "../Text";
import { Touch } from "../Touch";

interface Props {
  tournament: Tournament;
  fixture: ShownFixture;
  mySeed: Seed | null;
}

function Unsettled({ fixture }: Pick<Props, "fixture">): ReactNode {
  if (fixture.result?.status === "disputed")
    return <WarningCircleIcon size={16} color={palette.red} />;
  return fixture.outcome ? null : (
    <HourglassIcon size={14} color={palette.amber} />
  );
}

function Line({
  side,
  tournament,
  fixture,
  mySeed,
}: Props & { side: Side }): ReactNode {
  const { a, b, outcome, winner } = fixture;
  const seed = fixture[side];
  const games = shownGames(fixture);
  const won = gamesWon(games)[side];
  const hasWon = seed !== null && seed === winner;
  const isFaded = seed === null || (outcome !== null && !hasWon);
  const quietTone = outcome ? "muted" : "amber";
  const withoutPlay = hasWon && a && b ? "w/o" : "";
  return (
    <View
      className={`min-h-9 grow flex-row items-center gap-1.5 px-2.5 ${side === "b" ? "border-t border-hairline" : ""}`}
    >
      <Text
        size="xs"
        tone="muted"
        maxFontSizeMultiplier={LARGEST_TEXT}
        className="min-w-3.75"
      >
        {seed}
      </Text>
      <Text
        size="sm"
        medium={seed !== null && seed === mySeed}
        tone={isFaded ? "muted" : "ink"}
        numberOfLines={1}
        maxFontSizeMultiplier={LARGEST_TEXT}
        className="flex-1"
      >
        {nameOn(side, fixture, tournament, mySeed)}
      </Text>
      {won > games.length / 2 && <Unsettled fixture={fixture} />}
      <Text
        size={games.length > 0 ? "sm" : "xs"}
        medium
        tone={hasWon ? "accent" : quietTone}
        maxFontSizeMultiplier={LARGEST_TEXT}
      >
        {games.length > 0 ? won : withoutPlay}
      </Text>
    </View>
  );
}

export function FixtureBox({
  isOnPath,
  onPress,
  ...props
}: Props & { isOnPath?: boolean; onPress(): void }): ReactNode {
  const { fixture, tournament, mySeed } = props;
  const isMine = playsIn(fixture, mySeed);
  const quiet = isMine || isOnPath ? "border-accent-edge" : "border-hairline";
  return (
    <Touch
      label={fixtureInWords(fixture, tournament, mySeed)}
      onPress={onPress}
      className={`grow border bg-card ${isMine && !fixture.outcome ? "border-accent" : quiet}`}
    >
      <Line side="a" {...props} />
      <Line side="b" {...props} />
    </Touch>
  );
}
