import type { ReactNode } from "react";

import { tableChooser } from "../../lib/tables/chooser";
import { DetailScreen } from "../Screen";
import { NearestTables } from "./NearestTables";

export function ChooseTableScreen(): ReactNode {
  return (
    <DetailScreen title="Choose a table">
      <NearestTables onChoose={tableChooser.choose} />
    </DetailScreen>
  );
}
