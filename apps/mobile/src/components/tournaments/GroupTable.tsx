import type { ReactNode } from "react";

import type { Tournament } from "@edgeball/contract/tournaments";
import { entrantAt } from "@edgeball/rules/draws";

import { useStandingsLayout, type Standing } from "../../lib/events/standings";
import { DEPARTURES } from "../../lib/tournaments/words";
import { StandingsHeading, StandingsLine } from "../events/Standings";
import { Text } from "../Text";
import { TabList } from "./TabList";

const linesOf = ({ standings, entrants }: Tournament): Standing[] =>
  standings.flatMap((figures, index) => {
    const entrant = entrantAt(entrants, figures.seed);
    if (!entrant) return [];
    const departure = DEPARTURES[entrant.status];
    return { ...entrant, ...figures, departure, position: index + 1 };
  });

export function GroupTable({
  tournament,
}: {
  tournament: Tournament;
}): ReactNode {
  const lines = linesOf(tournament);
  const layout = useStandingsLayout(lines);
  return (
    <TabList
      data={lines}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <StandingsLine layout={layout} line={item} />}
      ListHeaderComponent={<StandingsHeading layout={layout} />}
      ListFooterComponent={
        <Text size="xs" tone="muted" className="pt-3">
          A win is 2 points, a played loss 1 and a walkover loss 0. Players who
          are level are split by the matches between them: points, then games,
          then rallies.
          {lines.some(({ departure }) => departure) &&
            " Those who dropped out come last."}
        </Text>
      }
    />
  );
}
