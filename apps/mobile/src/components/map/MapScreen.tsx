import type { ReactNode } from "react";
import { router } from "expo-router";

import { TabScreen } from "../Screen";
import { NearestTables } from "../tables/NearestTables";

export function MapScreen(): ReactNode {
  return (
    <TabScreen title="Map">
      <NearestTables
        onChoose={({ id }) =>
          router.push({ pathname: "/request/new", params: { locationId: id } })
        }
      />
    </TabScreen>
  );
}
