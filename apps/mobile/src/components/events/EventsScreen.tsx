import type { ReactNode } from "react";

import { MyGames } from "../play/MyGames";
import { Body, TabScreen } from "../Screen";

export function EventsScreen(): ReactNode {
  return (
    <TabScreen title="Events">
      <Body>
        <MyGames />
      </Body>
    </TabScreen>
  );
}
