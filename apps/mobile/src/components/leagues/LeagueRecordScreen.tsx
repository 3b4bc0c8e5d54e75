import type { ReactNode } from "react";
import { Redirect } from "expo-router";

import type { League } from "@edgeball/contract/leagues";

import { useMe } from "../../lib/auth/me";
import { useLeague } from "../../lib/leagues/queries";
import { RecordForm } from "../matches/RecordForm";
import { DetailScreen } from "../Screen";
import { Loaded } from "../States";

function AgainstMember({ league }: { league: League }): ReactNode {
  const me = useMe();
  const rivals = league.members.filter(({ id }) => id !== me.id);
  if (rivals.length === 0) return <Redirect href={`/league/${league.id}`} />;
  return (
    <RecordForm
      league={{ id: league.id, name: league.name, rivals }}
      opponent={rivals.length === 1 ? rivals[0] : undefined}
    />
  );
}

export function LeagueRecordScreen({ id }: { id: string }): ReactNode {
  return (
    <DetailScreen title="League match">
      <Loaded query={useLeague(id)} skeleton={{}}>
        {(league) => <AgainstMember league={league} />}
      </Loaded>
    </DetailScreen>
  );
}
