import type { ReactNode } from "react";

import type { ShownFixture, Tournament } from "@edgeball/contract/tournaments";
import { entrantAt, rivalIn, type Spot } from "@edgeball/rules/draws";
import { fixtureProblem } from "@edgeball/rules/fixture-rights";
import { nextToPlay } from "@edgeball/rules/progress";
import { counted } from "@edgeball/rules/text";
import {
  entryBar,
  isUpcoming,
  startProblem,
  WHY_NO_ENTRY,
} from "@edgeball/rules/tournaments";

import { useMe } from "../../lib/auth/me";
import { useNow } from "../../lib/clock";
import { openScreen } from "../../lib/navigation";
import type { TournamentActions } from "../../lib/tournaments/actions";
import { useParticipant } from "../../lib/tournaments/queries";
import { firstName } from "../../lib/words/players";
import type { ButtonProps } from "../Button";
import { InfoIcon } from "../icons";
import { StatusStrip } from "../Note";
import { Footer } from "../Screen";

interface Props {
  tournament: Tournament;
  actions: TournamentActions;
  onOpen(fixture: Spot): void;
}

function EntryFooter({ tournament, actions }: Props): ReactNode {
  const me = useMe();
  const now = useNow();
  const isIn = tournament.myEntry === "entered";
  const isOrganiser = tournament.organiserId === me.id;
  const bar = isIn ? null : entryBar(tournament, me.rating, now);
  const whyNot = isOrganiser
    ? startProblem(tournament, now)
    : bar && WHY_NO_ENTRY[bar];
  const entry: ButtonProps = isIn
    ? { label: "Leave", variant: "secondary", onPress: actions.leave }
    : { label: "Join", onPress: actions.join };
  const main = isOrganiser
    ? { label: "Start", onPress: actions.start }
    : { ...entry, label: `${entry.label} tournament` };

  return (
    <>
      {whyNot ? <StatusStrip icon={InfoIcon} text={whyNot} /> : null}
      <Footer
        {...main}
        needsServer
        disabled={Boolean(whyNot)}
        busy={actions.isBusy && !whyNot}
        secondary={isOrganiser && !bar && { ...entry, needsServer: true }}
      />
    </>
  );
}

/** The viewer's most pressing step: first what holds others up. */
function PlayFooter({ tournament, actions, onOpen }: Props): ReactNode {
  const { fixtures, entrants } = tournament;
  const who = useParticipant(tournament);
  const against = (fixture: ShownFixture): string => {
    const rival = entrantAt(entrants, rivalIn(fixture, who.seed));
    return rival ? `against ${firstName(rival)}` : "";
  };

  const asked = fixtures.find(
    ({ outcome, result }) =>
      !outcome &&
      who.id ===
        (result?.status === "disputed"
          ? result.recordedBy
          : result?.confirmerId),
  );
  if (asked?.result) {
    const { id, status } = asked.result;
    return (
      <Footer
        label={`${status === "disputed" ? "Settle" : "Confirm"} result ${against(asked)}`}
        onPress={() => openScreen("match", id)}
      />
    );
  }

  const [waiting, ...more] = fixtures.filter(
    (fixture) => !fixtureProblem("accept", tournament, fixture, who),
  );
  const review = waiting && {
    label: `Review ${counted(more.length + 1, "result")}`,
    onPress: () => onOpen(waiting),
  };
  const next = nextToPlay(fixtures, who.seed);
  if (!next) return review && <Footer {...review} />;
  return (
    <Footer
      label={review ? "Enter your result" : `Enter result ${against(next)}`}
      secondary={review}
      onPress={() => actions.score(next)}
    />
  );
}

export function TournamentFooter(props: Props): ReactNode {
  const { status } = props.tournament;
  if (isUpcoming(status)) return <EntryFooter {...props} />;
  return status === "running" && <PlayFooter {...props} />;
}
