import type { ReactNode } from "react";

import type { Tournament } from "@edgeball/contract/tournaments";
import { FORMAT_NAMES, isUpcoming } from "@edgeball/rules/tournaments";

import { openScreen } from "../../lib/navigation";
import type { TournamentActions } from "../../lib/tournaments/actions";
import { useParticipant } from "../../lib/tournaments/queries";
import { recruitmentInWords } from "../../lib/tournaments/words";
import { rangeInWords } from "../../lib/words/players";
import { capitalised } from "../../lib/words/text";
import { dayAndTime } from "../../lib/words/time";
import { StatTiles } from "../Card";
import { WarningCircleIcon } from "../icons";
import { Note } from "../Note";
import { PlayerRow } from "../people/PlayerRow";
import { Body } from "../Screen";
import { Section } from "../Section";
import { SwitchRow } from "../SwitchRow";
import { TableRow } from "../tables/TableRow";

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
        <SwitchRow
          title="Recruit players"
          subtitle={recruitmentInWords(visibility)}
          value={tournament.recruit}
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
          [capitalised(visibility), `Up to ${tournament.maxPlayers} players`],
        ]}
      />
      <Section label="Table">
        {location.status === "hidden" ? (
          <Note
            icon={WarningCircleIcon}
            color="amber"
            text={`${location.name} was taken off the map.`}
          />
        ) : (
          <TableRow
            table={location}
            onPress={() => openScreen("table", location.id)}
          />
        )}
      </Section>
      <Section label="Organiser">
        <PlayerRow player={tournament.organiser} />
      </Section>
    </Body>
  );
}
