import { useRef, type ReactNode } from "react";

import type {
  Entrant,
  ShownFixture,
  Tournament,
} from "@edgeball/contract/tournaments";
import {
  entrantAt,
  fixtureAt,
  playsIn,
  seedOf,
  stageName,
} from "@edgeball/rules/draws";
import { isReferee, type Participant } from "@edgeball/rules/fixture-rights";

import { useAction } from "../../lib/action";
import { MATCH_RESOURCES } from "../../lib/matches/actions";
import { nameOrYou } from "../../lib/matches/names";
import { goBack } from "../../lib/navigation";
import { useApi } from "../../lib/runtime/hooks";
import { useParticipant, useTournament } from "../../lib/tournaments/queries";
import { dotted } from "../../lib/words/text";
import { Button } from "../Button";
import { Card } from "../Card";
import { HourglassIcon } from "../icons";
import { ScoreForm, type ScoreFormHandle } from "../matches/ScoreForm";
import { Body, DetailScreen } from "../Screen";
import { Empty, Loaded } from "../States";
import { Text } from "../Text";

function whatFollows(
  { entrants, organiserId }: Tournament,
  fixture: ShownFixture,
  who: Participant,
): string {
  if (isReferee(who, fixture))
    return "It counts at once. Ratings change when the loser confirms.";
  return playsIn(fixture, seedOf(entrants, organiserId))
    ? "It counts once your opponent confirms it."
    : "It counts once your opponent confirms it, or the organiser accepts it.";
}

function FixtureForm({
  tournament,
  fixture,
  a,
  b,
}: {
  tournament: Tournament;
  fixture: ShownFixture;
  a: Entrant;
  b: Entrant;
}): ReactNode {
  const { id, name, format, roundCount, bestOf } = tournament;
  const { round, slot, result } = fixture;
  const who = useParticipant(tournament);
  const form = useRef<ScoreFormHandle>(null);
  const save = useAction(useApi().tournaments.score.call, {
    refresh: MATCH_RESOURCES,
    retry: () => form.current?.submit(),
    onDone: () => form.current?.leave(),
  });

  return (
    <ScoreForm
      ref={form}
      players={{ a, b }}
      bestOf={bestOf}
      initial={{ games: result?.games }}
      header={
        <Card className="gap-0.5">
          <Text medium>
            {(b.id === who.id ? [b, a] : [a, b])
              .map((player) => nameOrYou(player, who.id))
              .join(" v ")}
          </Text>
          <Text size="sm" tone="muted">
            {dotted(
              name,
              stageName(format, round, roundCount),
              `Best of ${bestOf}`,
            )}
          </Text>
        </Card>
      }
      note={whatFollows(tournament, fixture, who)}
      submitLabel={
        isReferee(who, fixture) ? "Save result" : "Send for confirmation"
      }
      busy={save.isBusy}
      onSubmit={({ games }) => save.run({ id, round, slot, games })}
    />
  );
}

export function FixtureScoreScreen(params: {
  id: string;
  round: string;
  slot: string;
}): ReactNode {
  const spot = { round: Number(params.round), slot: Number(params.slot) };

  function renderForm(tournament: Tournament): ReactNode {
    const fixture = fixtureAt(tournament.fixtures, spot);
    const a = fixture && entrantAt(tournament.entrants, fixture.a);
    const b = fixture && entrantAt(tournament.entrants, fixture.b);
    if (a && b)
      return (
        <FixtureForm tournament={tournament} fixture={fixture} a={a} b={b} />
      );
    return (
      <Body>
        <Empty
          icon={HourglassIcon}
          title="Nothing to score yet"
          text="This match is still waiting for its players."
        >
          <Button label="Go back" variant="secondary" onPress={goBack} />
        </Empty>
      </Body>
    );
  }

  return (
    <DetailScreen title="Match result">
      <Loaded
        query={useTournament(params.id, spot.round)}
        skeleton={{ shape: "form", count: 3 }}
      >
        {renderForm}
      </Loaded>
    </DetailScreen>
  );
}
