import type { ReactNode } from "react";

import type { Tournament } from "@edgeball/contract/tournaments";
import { FORMAT_NAMES, isUpcoming } from "@edgeball/rules/tournaments";

import { openScreen } from "../../lib/navigation";
import type { TournamentActions } from "../../lib/tournaments/actions";
import { useParticipant } from "../../lib/tournaments/queries";
import { rangeInWords } from "../../lib/words/players";
import { dayAndTime } from "../../lib/words/time";
import { StatTiles } from "../Card";
import { PlayerRow } from "../people/PlayerRow";
import { Body } from "../Screen";
import { Section } from "../Section";
import { TableRow } from "../tables/TableRow";
import { RecruitSwitch } from "./RecruitSwitch";

export function TournamentDetails({
  tournament,
  actions,
}: {
  tournament: Tournament;
  actions: TournamentActions;
}): ReactNode {
  const { location, visibility } = tournament;
  const { isOrganiser } = useParticipant(tournament);
  return (
    <Body>
      {isOrganiser && isUpcoming(tournament.status) && (
        <RecruitSwitch
          visibility={visibility}
          recruit={tournament.recruit}
          onChange={actions.setRecruit}
        />
      )}
      <StatTiles
        stats={[
          ["Start", dayAndTime(tournament.startsAt)],
          ["Entry deadline", dayAndTime(tournament.entryDeadline)],
          ["Format", FORMAT_NAMES[tournament.format]],
          ["Matches", `Best of ${tournament.bestOf}`],
          ["Rating range", rangeInWords(tournament) ?? "Any level"],
          [
            "Who can see it",
            visibility === "public" ? "Everyone" : "Invited players",
          ],
        ]}
      />
      {location.status !== "hidden" && (
        <Section label="Table">
          <TableRow
            table={location}
            onPress={() => openScreen("table", location.id)}
          />
        </Section>
      )}
      <Section label="Organiser">
        <PlayerRow player={tournament.organiser} />
      </Section>
    </Body>
  );
}
