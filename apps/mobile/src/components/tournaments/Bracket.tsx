import { useState, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import type { Tournament } from "@edgeball/contract/tournaments";
import { fixtureAt, spotAfter, type Spot } from "@edgeball/rules/draws";
import { GUTTER, palette, type ColorName } from "@edgeball/ui";

import {
  focusOf,
  GAP,
  layOutBracket,
  pathOf,
  type BracketLayout,
} from "../../lib/tournaments/bracket";
import { useParticipant } from "../../lib/tournaments/queries";
import { roundHeading } from "../../lib/tournaments/words";
import { Chip, ChipStrip } from "../Chip";
import { Text } from "../Text";
import { FixtureBox } from "./FixtureBox";
import { PlacedScroll } from "./PlacedScroll";

/** From the quarter-finals on, a bracket is no taller than a phone. */
const ROUNDS_THAT_FIT = 3;

const roundsBetween = (first: number, last: number): number[] =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index);

/** The line from a fixture to the one that its winner plays next. */
function Connector({
  from,
  layout: { box, cornerOf },
  color,
}: {
  from: Spot;
  layout: BracketLayout;
  color: ColorName;
}): ReactNode {
  const left = cornerOf(from).left + box.width;
  const start = cornerOf(from).top + box.height / 2;
  const end = cornerOf(spotAfter(from)).top + box.height / 2;
  const half = GAP.x / 2;
  const strokes = [
    { left, top: start, width: half, height: 1 },
    {
      left: left + half,
      top: Math.min(start, end),
      width: 1,
      height: Math.abs(end - start) + 1,
    },
    { left: left + half, top: end, width: half, height: 1 },
  ];
  // Two lines share their last stroke, and the marked one lies on top.
  const zIndex = color === "accent" ? 1 : 0;
  return strokes.map((stroke, index) => (
    <View
      key={index}
      className="absolute"
      style={{ ...stroke, zIndex, backgroundColor: palette[color] }}
    />
  ));
}

interface Props {
  tournament: Tournament;
  onOpen(fixture: Spot): void;
}

function Tree({
  tournament,
  first,
  onOpen,
}: Props & { first: number }): ReactNode {
  const { roundCount } = tournament;
  const { seed } = useParticipant(tournament);
  const { fontScale } = useWindowDimensions();
  const layout = layOutBracket(first, roundCount, fontScale);
  const { box, cornerOf, width, height } = layout;
  const fixtures = tournament.fixtures.filter(({ round }) => round >= first);
  const path = pathOf(fixtures, roundCount, seed);
  const isOnPath = (spot: Spot): boolean => Boolean(fixtureAt(path, spot));
  const focused = focusOf(fixtures, roundCount, seed);
  const focus = cornerOf(focused);

  return (
    <PlacedScroll
      // It is placed anew when play moves on a round.
      key={`${focused.round}.${fontScale}`}
      horizontal
      offsetFor={(room) => focus.left + box.width + 2 * GUTTER - room}
    >
      <View>
        <View className="flex-row px-5 pt-4 pb-2" style={{ gap: GAP.x }}>
          {roundsBetween(first, roundCount).map((round) => (
            <View key={round} style={{ width: box.width }}>
              <Text size="sm" tone="muted" role="heading" numberOfLines={1}>
                {roundHeading(round, roundCount)}
              </Text>
            </View>
          ))}
        </View>
        <PlacedScroll
          offsetFor={(room) => focus.top + (box.height - room) / 2}
          style={{ flex: 1 }}
          contentContainerStyle={{ paddingHorizontal: GUTTER }}
        >
          <View style={{ width, height }}>
            {fixtures.slice(0, -1).map((fixture) => (
              <Connector
                key={`${fixture.round}.${fixture.slot}`}
                from={fixture}
                layout={layout}
                color={
                  isOnPath(fixture) && isOnPath(spotAfter(fixture))
                    ? "accent"
                    : "outline"
                }
              />
            ))}
            {fixtures.map((fixture) => (
              <View
                key={`${fixture.round}.${fixture.slot}`}
                className="absolute"
                style={{ ...box, ...cornerOf(fixture) }}
              >
                <FixtureBox
                  tournament={tournament}
                  fixture={fixture}
                  mySeed={seed}
                  isOnPath={isOnPath(fixture)}
                  onPress={() => onOpen(fixture)}
                />
              </View>
            ))}
          </View>
        </PlacedScroll>
      </View>
    </PlacedScroll>
  );
}

/** A large draw can be shown from any round on, which closes up the later ones. */
export function Bracket({ tournament, onOpen }: Props): ReactNode {
  const { round, roundCount } = tournament;
  const lastChoice = Math.max(1, roundCount - ROUNDS_THAT_FIT + 1);
  const [first, setFirst] = useState(Math.min(round, lastChoice));
  return (
    <View className="flex-1">
      {lastChoice > 1 && (
        <View role="radiogroup" aria-label="Show from" className="pt-3">
          <ChipStrip>
            {roundsBetween(1, lastChoice).map((choice) => (
              <Chip
                key={choice}
                role="radio"
                label={`Last ${2 ** (roundCount - choice + 1)}`}
                aria-checked={choice === first}
                selected={choice === first}
                onPress={() => setFirst(choice)}
              />
            ))}
          </ChipStrip>
        </View>
      )}
      <Tree key={first} tournament={tournament} first={first} onOpen={onOpen} />
    </View>
  );
}
