import type { ReactNode } from "react";

import { useMe } from "../../lib/auth/me";
import { PlayerRow } from "../people/PlayerRow";
import { Body, TabScreen } from "../Screen";
import { Section } from "../Section";

export function RankingsScreen(): ReactNode {
  const me = useMe();
  return (
    <TabScreen title="Rankings">
      <Body>
        <Section
          label={me.city}
          hint="A player is ranked after three rated matches."
        >
          <PlayerRow player={me} selected />
        </Section>
      </Body>
    </TabScreen>
  );
}
