import type { ReactNode } from "react";

import { useLeague } from "../../lib/leagues/queries";
import { RecordForm } from "../matches/RecordForm";
import { DetailScreen } from "../Screen";
import { Loaded } from "../States";

export function LeagueRecordScreen({ id }: { id: string }): ReactNode {
  return (
    <DetailScreen title="Record league match">
      <Loaded query={useLeague(id)} skeleton={{}}>
        {(league) => <RecordForm league={league} />}
      </Loaded>
    </DetailScreen>
  );
}
