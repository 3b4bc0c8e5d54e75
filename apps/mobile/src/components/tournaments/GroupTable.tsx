import type { ReactNode } from "react";
import { View } from "react-native";

import type { GroupStanding, Tournament } from "@edgeball/contract/tournaments";
import { entrantAt } from "@edgeball/rules/draws";
import { counted } from "@edgeball/rules/text";

import { useMe } from "../../lib/auth/me";
import { openScreen } from "../../lib/navigation";
import { Text, type Tone } from "../Text";
import { Touch } from "../Touch";
import { TabList } from "./TabList";

const COLUMNS = [
  "w-6",
  "flex-1",
  "w-6.5 text-center",
  "w-6.5 text-center",
  "w-6.5 text-center",
  "w-15 text-center",
  "w-7.5 text-right",
];
const HEADINGS = ["#", "Player", "P", "W", "L", "Games", "Pts"];

function Cells({
  values,
  size,
  toneOf,
}: {
  values: (string | number)[];
  size: "xs" | "sm";
  toneOf(column: number): Tone;
}): ReactNode {
  return values.map((value, column) => (
    <Text
      key={column}
      size={size}
      tone={toneOf(column)}
      medium={toneOf(column) === "accent"}
      numberOfLines={HEADINGS[column] === "Player" ? 2 : 1}
      maxFontSizeMultiplier={1.15}
      className={COLUMNS[column]}
    >
      {value}
    </Text>
  ));
}

function StandingLine({
  tournament,
  standing: { seed, won, lost, gamesFor, gamesAgainst, points },
  position,
}: {
  tournament: Tournament;
  standing: GroupStanding;
  position: number;
}): ReactNode {
  const me = useMe();
  const entrant = entrantAt(tournament.entrants, seed);
  if (!entrant) return null;
  const isMe = entrant.id === me.id;
  const name = isMe ? "You" : entrant.displayName;
  const games = `${gamesFor}:${gamesAgainst}`;
  const tone = entrant.status === "entered" ? "ink" : "muted";
  const tones: Record<number, Tone> = { 0: "muted", 6: "accent" };
  return (
    <Touch
      label={`${position}. ${name}, ${counted(points, "point")}, won ${won}, lost ${lost}, games ${games}`}
      onPress={() => openScreen("player", entrant.id)}
      className={`min-h-11 flex-row items-center border-x border-b border-hairline px-3 py-1 ${isMe ? "bg-accent-tint" : "bg-card"}`}
    >
      <Cells
        size="sm"
        values={[position, name, won + lost, won, lost, games, points]}
        toneOf={(column) => tones[column] ?? tone}
      />
    </Touch>
  );
}

export function GroupTable({
  tournament,
}: {
  tournament: Tournament;
}): ReactNode {
  return (
    <TabList
      data={tournament.standings}
      keyExtractor={({ seed }) => String(seed)}
      renderItem={({ item, index }) => (
        <StandingLine
          tournament={tournament}
          standing={item}
          position={index + 1}
        />
      )}
      ListHeaderComponent={
        <View
          aria-hidden
          className="min-h-10 flex-row items-center border border-hairline bg-card px-3"
        >
          <Cells size="xs" values={HEADINGS} toneOf={() => "muted"} />
        </View>
      }
      ListFooterComponent={
        <Text size="xs" tone="muted" className="pt-3">
          A win is 2 points, a played loss 1 and a walkover loss 0. Players who
          are level are split by the matches between them: points, then games,
          then rallies.
        </Text>
      }
    />
  );
}
