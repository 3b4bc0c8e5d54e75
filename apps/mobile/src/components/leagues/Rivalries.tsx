import type { ReactNode } from "react";
import { View } from "react-native";

import type { LeagueLine } from "@edgeball/contract/leagues";
import type { Rivalry } from "@edgeball/rules/leagues";

import { useMe } from "../../lib/auth/me";
import { nameOrYou } from "../../lib/matches/names";
import { openScreen } from "../../lib/navigation";
import { PingPongIcon } from "../icons";
import { Note } from "../Note";
import { Text, type Tone } from "../Text";
import { Touch } from "../Touch";

function toneOf(lead: number): Tone {
  if (lead === 0) return "ink";
  return lead > 0 ? "green" : "red";
}

/** One player's wins and losses against each opponent. */
export function Rivalries({
  rivalries,
}: {
  rivalries: Rivalry<LeagueLine>[];
}): ReactNode {
  const me = useMe();
  if (rivalries.length === 0)
    return <Note icon={PingPongIcon} text="No league match played yet." />;
  return (
    <View className="border border-hairline bg-card px-4">
      {rivalries.map(({ opponent, wins, losses }, index) => (
        <Touch
          key={opponent.id}
          label={`Against ${nameOrYou(opponent, me.id)}, won ${wins}, lost ${losses}`}
          onPress={() => openScreen("player", opponent.id)}
          className={`min-h-11 flex-row items-center gap-3 ${index ? "border-t border-hairline" : ""}`}
        >
          <Text size="sm" numberOfLines={1} className="flex-1">
            {nameOrYou(opponent, me.id)}
          </Text>
          <Text size="sm" medium tone={toneOf(wins - losses)}>
            {wins} – {losses}
          </Text>
        </Touch>
      ))}
    </View>
  );
}
