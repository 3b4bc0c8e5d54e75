import type { ReactNode } from "react";
import { View } from "react-native";

import type { ShownFixture, Tournament } from "@edgeball/contract/tournaments";
import { entrantAt, stageName } from "@edgeball/rules/draws";
import { gamesWon } from "@edgeball/rules/scores";

import { openScreen } from "../../lib/navigation";
import type { TournamentActions } from "../../lib/tournaments/actions";
import { shownGames, stateOf } from "../../lib/tournaments/words";
import { GameScores } from "../matches/GameScores";
import { PlayerRow } from "../people/PlayerRow";
import { Sheet } from "../Sheet";
import { Tag } from "../Tag";
import { Text, type Tone } from "../Text";
import { FixtureActs } from "./FixtureActs";

interface Props {
  tournament: Tournament;
  fixture: ShownFixture;
  actions: TournamentActions;
}

function stateTone({ result, outcome }: ShownFixture): Tone {
  if (result?.status === "disputed") return "red";
  return result && !outcome ? "amber" : "muted";
}

function Players({
  tournament,
  fixture,
  closeThen,
}: Props & { closeThen(step: () => void): void }): ReactNode {
  const games = shownGames(fixture);
  return (
    <View className="gap-2">
      {(["a", "b"] as const).map((side) => {
        const player = entrantAt(tournament.entrants, fixture[side]);
        if (!player) return null;
        const hasWon = player.seed === fixture.winner;
        return (
          <PlayerRow
            key={side}
            player={player}
            onPress={() => closeThen(() => openScreen("player", player.id))}
            trailing={
              games.length > 0 ? (
                <Text size="xl" medium tone={hasWon ? "accent" : "muted"}>
                  {gamesWon(games)[side]}
                </Text>
              ) : (
                hasWon && <Tag label="Winner" tone="accent" />
              )
            }
          />
        );
      })}
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text size="sm" tone={stateTone(fixture)} className="shrink">
          {stateOf(fixture, tournament)}
        </Text>
        <GameScores games={games} size="sm" />
      </View>
    </View>
  );
}

/** One fixture, and all that the viewer can do about it. */
export function FixtureSheet({
  onClose,
  ...props
}: Props & { onClose(): void }): ReactNode {
  const { format, roundCount } = props.tournament;
  return (
    <Sheet
      title={stageName(format, props.fixture.round, roundCount)}
      onClose={onClose}
    >
      {(closeThen) => (
        <>
          <Players {...props} closeThen={closeThen} />
          <FixtureActs {...props} closeThen={closeThen} />
        </>
      )}
    </Sheet>
  );
}
