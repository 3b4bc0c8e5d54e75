import type { ReactNode } from "react";
import { View } from "react-native";

import type { ShownFixture, Tournament } from "@edgeball/contract/tournaments";
import { entrantAt, rivalIn, stageName } from "@edgeball/rules/draws";
import {
  fixtureProblem,
  isReferee,
  type FixtureAct,
} from "@edgeball/rules/fixture-rights";
import { gamesText, gamesWon } from "@edgeball/rules/scores";

import { openScreen } from "../../lib/navigation";
import type { TournamentActions } from "../../lib/tournaments/actions";
import { useParticipant } from "../../lib/tournaments/queries";
import { shownGames, stateOf } from "../../lib/tournaments/words";
import { dotted } from "../../lib/words/text";
import { Button } from "../Button";
import { PlayerRow } from "../people/PlayerRow";
import { Section } from "../Section";
import { Sheet } from "../Sheet";
import { Tag } from "../Tag";
import { Text } from "../Text";

interface Props {
  tournament: Tournament;
  fixture: ShownFixture;
  actions: TournamentActions;
}

type PartProps = Props & { closeThen(step: () => void): void };

function Players({ tournament, fixture, closeThen }: PartProps): ReactNode {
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
      <Text size="sm" tone="muted">
        {dotted(gamesText(games), stateOf(fixture))}
      </Text>
    </View>
  );
}

function NoShows({
  tournament,
  fixture,
  actions,
  closeThen,
}: PartProps): ReactNode {
  const who = useParticipant(tournament);
  const { entrants } = tournament;
  const choices = [fixture.a, fixture.b]
    .flatMap((seed) => (seed !== who.seed && entrantAt(entrants, seed)) || [])
    .map(({ displayName, seed }) => ({
      absent: displayName,
      winner: entrantAt(entrants, rivalIn(fixture, seed)),
    }));
  if (isReferee(who, fixture))
    choices.push({ absent: "Both", winner: undefined });

  return (
    <Section label="Who is absent?">
      <View className="flex-row gap-2">
        {choices.map(({ absent, winner }) => (
          <Button
            key={winner?.id ?? absent}
            label={absent}
            spoken={`${absent} absent`}
            variant="secondary"
            size="card"
            className={winner ? "flex-3" : "flex-2"}
            onPress={() => closeThen(() => actions.walkover(fixture, winner))}
          />
        ))}
      </View>
    </Section>
  );
}

function Acts(props: PartProps): ReactNode {
  const { tournament, fixture, actions, closeThen } = props;
  const { result, outcome } = fixture;
  const who = useParticipant(tournament);
  const may = (act: FixtureAct): boolean =>
    tournament.status !== "cancelled" &&
    !fixtureProblem(act, tournament, fixture, who);
  const isAsked =
    result?.status === "awaiting_confirmation" && result.confirmerId === who.id;
  const hasScore = Boolean(result ?? outcome);

  return (
    <>
      <View className="gap-2.5">
        {may("accept") && (
          <Button
            label="Accept result"
            needsServer
            onPress={() => closeThen(() => actions.accept(fixture))}
          />
        )}
        {may("score") && (
          <Button
            label={hasScore ? "Correct result" : "Enter result"}
            variant={hasScore ? "secondary" : "primary"}
            onPress={() => closeThen(() => actions.score(fixture))}
          />
        )}
        {result && (
          <Button
            label={isAsked ? "Confirm or dispute" : "Match details"}
            variant={isAsked ? "primary" : "secondary"}
            onPress={() => closeThen(() => openScreen("match", result.id))}
          />
        )}
      </View>
      {may("walkover") && <NoShows {...props} />}
    </>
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
          <Acts {...props} closeThen={closeThen} />
        </>
      )}
    </Sheet>
  );
}
