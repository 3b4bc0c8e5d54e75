import type { ReactNode } from "react";
import { View } from "react-native";

import type { ShownFixture, Tournament } from "@edgeball/contract/tournaments";
import { entrantAt } from "@edgeball/rules/draws";
import {
  fixtureProblem,
  isReferee,
  type FixtureAct,
} from "@edgeball/rules/fixture-rights";

import { openScreen } from "../../lib/navigation";
import { useOverlays } from "../../lib/runtime/hooks";
import type { TournamentActions } from "../../lib/tournaments/actions";
import { useParticipant } from "../../lib/tournaments/queries";
import { nameOn } from "../../lib/tournaments/words";
import { Button } from "../Button";
import { UserMinusIcon, UsersIcon } from "../icons";

interface Props {
  tournament: Tournament;
  fixture: ShownFixture;
  actions: TournamentActions;
  closeThen(step: () => void): void;
}

/** A button for each thing that the viewer may do about a fixture, the main one first. */
export function FixtureActs({
  tournament,
  fixture,
  actions,
  closeThen,
}: Props): ReactNode {
  const { result, outcome } = fixture;
  const { menu } = useOverlays();
  const who = useParticipant(tournament);
  const may = (act: FixtureAct): boolean =>
    tournament.status !== "cancelled" &&
    !fixtureProblem(act, tournament, fixture, who);
  const isAsked =
    result?.status === "awaiting_confirmation" && result.confirmerId === who.id;
  const hasScore = Boolean(result ?? outcome);

  const awardTo = (seed: number | null): void =>
    actions.walkover(fixture, entrantAt(tournament.entrants, seed));
  const askWhoIsAbsent = (): void =>
    menu("Who is absent?", [
      {
        label: nameOn("a", fixture, tournament, null),
        icon: UserMinusIcon,
        onPress: () => awardTo(fixture.b),
      },
      {
        label: nameOn("b", fixture, tournament, null),
        icon: UserMinusIcon,
        onPress: () => awardTo(fixture.a),
      },
      { label: "Both", icon: UsersIcon, onPress: () => awardTo(null) },
    ]);

  const acts = [
    may("accept") && {
      label: "Accept result",
      isMain: true,
      step: () => actions.accept(fixture),
    },
    may("score") && {
      label: hasScore ? "Correct result" : "Enter result",
      isMain: !hasScore,
      step: () => actions.score(fixture),
    },
    result !== null && {
      label: isAsked ? "Confirm or dispute" : "Match details",
      isMain: isAsked,
      step: () => openScreen("match", result.id),
    },
    may("walkover") &&
      (isReferee(who, fixture)
        ? {
            label:
              outcome === "walkover" ? "Change walkover" : "Someone is absent",
            step: askWhoIsAbsent,
          }
        : { label: "My opponent is absent", step: () => awardTo(who.seed) }),
  ].filter((act) => act !== false);
  if (acts.length === 0) return null;

  return (
    <View className="flex-row flex-wrap gap-2.5">
      {acts.map(({ label, isMain, step }) => (
        <Button
          key={label}
          label={label}
          variant={isMain ? "primary" : "secondary"}
          needsServer
          className={isMain ? "w-full" : "grow basis-2/5"}
          onPress={() => closeThen(step)}
        />
      ))}
    </View>
  );
}
