import { useState, type ReactNode } from "react";
import { View } from "react-native";

import type { LeagueLine } from "@edgeball/contract/leagues";
import type { Player } from "@edgeball/contract/profiles";
import { rivalriesOf } from "@edgeball/rules/leagues";

import { useMe } from "../../lib/auth/me";
import { useLeague } from "../../lib/leagues/queries";
import { nameOrYou } from "../../lib/matches/names";
import { Chip, ChipStrip } from "../Chip";
import { Body, DetailScreen } from "../Screen";
import { Section } from "../Section";
import { Loaded } from "../States";
import { Rivalries } from "./Rivalries";

function Pairs({ standings }: { standings: LeagueLine[] }): ReactNode {
  const me = useMe();
  const [chosen, setChosen] = useState<Player>(me);
  const others = standings.filter(({ id }) => id !== me.id);
  return (
    <>
      <View className="py-2">
        <ChipStrip>
          <View
            role="radiogroup"
            aria-label="Player"
            className="flex-row gap-2"
          >
            {[me, ...others].map((player) => (
              <Chip
                key={player.id}
                role="radio"
                label={nameOrYou(player, me.id)}
                aria-checked={player.id === chosen.id}
                selected={player.id === chosen.id}
                onPress={() => setChosen(player)}
              />
            ))}
          </View>
        </ChipStrip>
      </View>
      <Body>
        <Section
          label={`${nameOrYou(chosen, me.id)} against`}
          aside="Won – lost"
        >
          <Rivalries rivalries={rivalriesOf(standings, chosen.id)} />
        </Section>
      </Body>
    </>
  );
}

export function HeadToHeadScreen({ id }: { id: string }): ReactNode {
  return (
    <DetailScreen title="Head-to-head">
      <Loaded query={useLeague(id)} skeleton={{}}>
        {({ standings }) => <Pairs standings={standings} />}
      </Loaded>
    </DetailScreen>
  );
}
