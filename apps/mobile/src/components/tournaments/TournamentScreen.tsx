import { useState, type ReactNode } from "react";

import type { Spot } from "@edgeball/rules/draws";

import {
  useTournament,
  useWatchTournament,
} from "../../lib/tournaments/queries";
import { DetailScreen } from "../Screen";
import { Loaded } from "../States";
import { TournamentMenu } from "./TournamentMenu";
import { TournamentTabs } from "./TournamentTabs";

export function TournamentScreen({ id }: { id: string }): ReactNode {
  const [chosenRound, setChosenRound] = useState<number>();
  const [opened, setOpened] = useState<{ spot: Spot; heldRound?: number }>();
  const query = useTournament(id, chosenRound ?? opened?.heldRound);
  useWatchTournament(id);

  function open(spot?: Spot): void {
    // Otherwise a round's last result would turn the page under the sheet.
    const heldRound =
      query.data?.format === "round_robin" ? query.data.round : undefined;
    setOpened(spot && { spot, heldRound });
  }

  return (
    <DetailScreen
      title={query.data?.name ?? "Tournament"}
      action={query.data && <TournamentMenu tournament={query.data} />}
    >
      <Loaded query={query} skeleton={{ shape: "tournament" }}>
        {(tournament) => (
          <TournamentTabs
            // The draw, once made, comes to the front.
            key={tournament.roundCount}
            tournament={tournament}
            openSpot={opened?.spot}
            onOpen={open}
            onTurnTo={setChosenRound}
          />
        )}
      </Loaded>
    </DetailScreen>
  );
}
