import { useState, type ReactNode } from "react";
import { View } from "react-native";

import type { Tournament } from "@edgeball/contract/tournaments";
import { playsIn, type Spot } from "@edgeball/rules/draws";

import { useParticipant } from "../../lib/tournaments/queries";
import { Choice } from "../Choice";
import { IconButton } from "../IconButton";
import { CaretLeftIcon, CaretRightIcon } from "../icons";
import { Text } from "../Text";
import { FixtureBox } from "./FixtureBox";
import { TabList } from "./TabList";

const VIEWS = [
  { value: false, label: "By round" },
  { value: true, label: "Your matches" },
];

interface Props {
  tournament: Tournament;
  onTurnTo(round: number): void;
}

function RoundPager({ tournament, onTurnTo }: Props): ReactNode {
  const { round, roundCount } = tournament;
  return (
    <View className="flex-row items-center justify-between">
      <IconButton
        icon={CaretLeftIcon}
        label="Previous round"
        disabled={round === 1}
        onPress={() => onTurnTo(round - 1)}
      />
      <Text medium aria-live="polite">
        Round {round} of {roundCount}
      </Text>
      <IconButton
        icon={CaretRightIcon}
        label="Next round"
        disabled={round === roundCount}
        onPress={() => onTurnTo(round + 1)}
      />
    </View>
  );
}

export function Rounds({
  tournament,
  onTurnTo,
  onOpen,
}: Props & { onOpen(fixture: Spot): void }): ReactNode {
  const { seed } = useParticipant(tournament);
  const [showsOwn, setShowsOwn] = useState(false);
  const fixtures = tournament.fixtures.filter((fixture) =>
    showsOwn ? playsIn(fixture, seed) : fixture.round === tournament.round,
  );
  const resting = tournament.entrants.find(
    (entrant) => !fixtures.some((fixture) => playsIn(fixture, entrant.seed)),
  );

  return (
    <TabList
      data={fixtures}
      keyExtractor={({ round, slot }) => `${round}.${slot}`}
      renderItem={({ item }) => (
        <View className="gap-1 pb-2.5">
          {showsOwn && (
            <Text size="xs" tone="muted">
              Round {item.round}
            </Text>
          )}
          <FixtureBox
            tournament={tournament}
            fixture={item}
            mySeed={seed}
            onPress={() => onOpen(item)}
          />
        </View>
      )}
      ListHeaderComponent={
        <View className="gap-2 pb-2.5">
          {seed !== null && (
            <Choice options={VIEWS} value={showsOwn} onChange={setShowsOwn} />
          )}
          {!showsOwn && (
            <RoundPager tournament={tournament} onTurnTo={onTurnTo} />
          )}
        </View>
      }
      ListFooterComponent={
        resting?.status === "entered" ? (
          <Text size="sm" tone="muted" className="text-center">
            {resting.seed === seed ? "You sit" : `${resting.displayName} sits`}{" "}
            this round out.
          </Text>
        ) : null
      }
    />
  );
}
