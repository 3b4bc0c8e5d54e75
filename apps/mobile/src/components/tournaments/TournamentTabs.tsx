import { useState, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import type { Tournament } from "@edgeball/contract/tournaments";
import { fixtureAt, type Spot } from "@edgeball/rules/draws";
import { isOver, isUpcoming } from "@edgeball/rules/tournaments";

import { useTournamentActions } from "../../lib/tournaments/actions";
import { Tabs } from "../Tabs";
import { Bracket } from "./Bracket";
import { Entrants } from "./Entrants";
import { EntryFooter } from "./EntryFooter";
import { FixtureSheet } from "./FixtureSheet";
import { GroupTable } from "./GroupTable";
import { PlayFooter } from "./PlayFooter";
import { Rounds } from "./Rounds";
import { TournamentDetails } from "./TournamentDetails";
import { TournamentHead } from "./TournamentHead";

type Tab = "Bracket" | "Table" | "Rounds" | "Entrants" | "Details";

/** Below this height, the card and a footer would leave the tabs no room, so the card scrolls with the entrants. */
const SHORT_PHONE = 700;

function tabsOf({ format, roundCount }: Tournament): [Tab, ...Tab[]] {
  if (roundCount === 0) return ["Entrants", "Details"];
  return format === "knockout"
    ? ["Bracket", "Entrants", "Details"]
    : ["Table", "Rounds", "Entrants", "Details"];
}

export function TournamentTabs({
  tournament,
  openSpot,
  onOpen,
  onTurnTo,
}: {
  tournament: Tournament;
  openSpot?: Spot;
  onOpen(spot?: Spot): void;
  onTurnTo(round: number): void;
}): ReactNode {
  const { status } = tournament;
  const actions = useTournamentActions(tournament);
  const { height, fontScale } = useWindowDimensions();
  const isShort = height / fontScale < SHORT_PHONE && !isOver(status);
  const head = (
    <TournamentHead tournament={tournament} onMove={actions.moveTable} />
  );
  const [chosenTab, setChosenTab] = useState<Tab>();
  const tabs = tabsOf(tournament);
  const tab = chosenTab ?? tabs[0];
  const fixture = openSpot && fixtureAt(tournament.fixtures, openSpot);

  return (
    <>
      {!isShort && <View className="px-5 pt-2 pb-1">{head}</View>}
      <Tabs<Tab>
        options={tabs.map((label) => ({ label, value: label }))}
        value={tab}
        onChange={setChosenTab}
      />
      <View className="flex-1">
        {tab === "Bracket" && (
          <Bracket tournament={tournament} onOpen={onOpen} />
        )}
        {tab === "Table" && <GroupTable tournament={tournament} />}
        {tab === "Rounds" && (
          <Rounds tournament={tournament} onTurnTo={onTurnTo} onOpen={onOpen} />
        )}
        {tab === "Entrants" && (
          <Entrants
            tournament={tournament}
            actions={actions}
            head={isShort && head}
          />
        )}
        {tab === "Details" && (
          <TournamentDetails tournament={tournament} actions={actions} />
        )}
      </View>
      {isUpcoming(status) && (
        <EntryFooter tournament={tournament} actions={actions} />
      )}
      {(status === "running" || status === "finished") && (
        <PlayFooter tournament={tournament} actions={actions} onOpen={onOpen} />
      )}
      {fixture && (
        <FixtureSheet
          tournament={tournament}
          fixture={fixture}
          actions={actions}
          onClose={() => onOpen(undefined)}
        />
      )}
    </>
  );
}
