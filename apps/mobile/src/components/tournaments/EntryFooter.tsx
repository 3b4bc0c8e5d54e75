import type { ReactNode } from "react";

import type { Tournament } from "@edgeball/contract/tournaments";
import {
  entriesHaveClosed,
  entryBar,
  FEWEST_TO_START,
  startProblem,
  WHY_NO_ENTRY,
} from "@edgeball/rules/tournaments";

import { useMe } from "../../lib/auth/me";
import { useNow } from "../../lib/clock";
import type { TournamentActions } from "../../lib/tournaments/actions";
import type { ButtonProps } from "../Button";
import { InfoIcon } from "../icons";
import { StatusStrip } from "../Note";
import { Footer } from "../Screen";

/** Before the draw: Join or Leave, and for the organiser Start. */
export function EntryFooter({
  tournament,
  actions,
}: {
  tournament: Tournament;
  actions: TournamentActions;
}): ReactNode {
  const me = useMe();
  const now = useNow();
  const isIn = tournament.myEntry === "entered";
  const isOrganiser = tournament.organiserId === me.id;
  const isStuck =
    entriesHaveClosed(tournament, now) &&
    tournament.entrantCount < FEWEST_TO_START[tournament.format];
  if (isOrganiser && isStuck) {
    return (
      <>
        <StatusStrip
          icon={InfoIcon}
          text="Entries closed with too few players to start."
        />
        <Footer label="Reopen entries" onPress={actions.postpone} />
      </>
    );
  }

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
