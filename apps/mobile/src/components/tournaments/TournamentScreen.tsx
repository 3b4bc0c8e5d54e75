import { useState, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import type { Tournament } from "@edgeball/contract/tournaments";
import { fixtureAt, type Spot } from "@edgeball/rules/draws";

import { useTournamentActions } from "../../lib/tournaments/actions";
import {
  useTournament,
  useWatchTournament,
} from "../../lib/tournaments/queries";
import { DetailScreen } from "../Screen";
import { Loaded } from "../States";
import { Tabs } from "../Tabs";
import { Bracket } from "./Bracket";
import { Entrants } from "./Entrants";
import { FixtureSheet } from "./FixtureSheet";
import { GroupTable } from "./GroupTable";
import { Rounds } from "./Rounds";
import { TournamentDetails } from "./TournamentDetails";
import { TournamentFooter } from "./TournamentFooter";
import { TournamentHead } from "./TournamentHead";
import { TournamentMenu } from "./TournamentMenu";

type Tab = "Bracket" | "Table" | "Rounds" | "Entrants" | "Details";

/** On a phone shorter than this, a draw in play needs the room of the card above it. */
const SHORT_PHONE = 700;

function tabsOf({ format, roundCount }: Tournament): [Tab, ...Tab[]] {
  if (roundCount === 0) return ["Entrants", "Details"];
  return format === "knockout"
    ? ["Bracket", "Entrants", "Details"]
    : ["Table", "Rounds", "Entrants", "Details"];
}

function TournamentTabs({
  tournament,
  onTurnTo,
}: {
  tournament: Tournament;
  onTurnTo(round: number): void;
}): ReactNode {
  const actions = useTournamentActions(tournament);
  const isShort = useWindowDimensions().height < SHORT_PHONE;
  const [chosenTab, setChosenTab] = useState<Tab>();
  const [openSpot, setOpenSpot] = useState<Spot>();
  const tabs = tabsOf(tournament);
  const tab = chosenTab ?? tabs[0];
  const fixture = openSpot && fixtureAt(tournament.fixtures, openSpot);

  function open(spot: Spot): void {
    // Otherwise a round's last result would turn the page under the sheet.
    if (tournament.format === "round_robin") onTurnTo(tournament.round);
    setOpenSpot(spot);
  }

  return (
    <>
      {!(isShort && tournament.status === "running") && (
        <View className="px-5 pt-2 pb-1">
          <TournamentHead tournament={tournament} />
        </View>
      )}
      <Tabs<Tab>
        options={tabs.map((label) => ({ label, value: label }))}
        value={tab}
        onChange={setChosenTab}
      />
      <View className="flex-1">
        {tab === "Bracket" && <Bracket tournament={tournament} onOpen={open} />}
        {tab === "Table" && <GroupTable tournament={tournament} />}
        {tab === "Rounds" && (
          <Rounds tournament={tournament} onTurnTo={onTurnTo} onOpen={open} />
        )}
        {tab === "Entrants" && (
          <Entrants tournament={tournament} actions={actions} />
        )}
        {tab === "Details" && (
          <TournamentDetails tournament={tournament} actions={actions} />
        )}
      </View>
      <TournamentFooter
        tournament={tournament}
        actions={actions}
        onOpen={open}
      />
      {fixture && (
        <FixtureSheet
          tournament={tournament}
          fixture={fixture}
          actions={actions}
          onClose={() => setOpenSpot(undefined)}
        />
      )}
    </>
  );
}

export function TournamentScreen({ id }: { id: string }): ReactNode {
  const [round, setRound] = useState<number>();
  const query = useTournament(id, round);
  useWatchTournament(id);
  return (
    <DetailScreen
      title={query.data?.name ?? "Tournament"}
      action={query.data && <TournamentMenu tournament={query.data} />}
    >
      <Loaded query={query} skeleton={{ count: 6 }}>
        {(tournament) => (
          <TournamentTabs
            // The draw, once made, comes to the front.
            key={tournament.roundCount}
            tournament={tournament}
            onTurnTo={setRound}
          />
        )}
      </Loaded>
    </DetailScreen>
  );
}
