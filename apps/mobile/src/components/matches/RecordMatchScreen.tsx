import type { ReactNode } from "react";
import { useQuery } from "@tanstack/react-query";

import { WHY_NO_OPPONENT } from "@edgeball/rules/matches";

import { useOpponentBar } from "../../lib/matches/queries";
import { useApi } from "../../lib/runtime/hooks";
import { firstName } from "../../lib/words/players";
import { LockIcon } from "../icons";
import { ContactButtons } from "../people/PlayerActions";
import { Body, DetailScreen } from "../Screen";
import { Empty, Loaded } from "../States";
import { RecordForm } from "./RecordForm";

function AgainstPlayer({ id }: { id: string }): ReactNode {
  const { profiles } = useApi();
  const profile = useQuery(profiles.get.queryOptions({ input: { id } }));
  const bar = useOpponentBar(id);

  return (
    <Loaded query={profile}>
      {(player) =>
        bar ? (
          <Body>
            <Empty
              icon={LockIcon}
              color="muted"
              title={`No results against ${firstName(player)} for now`}
              text={WHY_NO_OPPONENT[bar]}
            >
              {bar === "stranger" && <ContactButtons player={player} />}
            </Empty>
          </Body>
        ) : (
          <RecordForm opponent={player} />
        )
      }
    </Loaded>
  );
}

export function RecordMatchScreen({
  opponent,
}: {
  opponent?: string;
}): ReactNode {
  return (
    <DetailScreen title="Record match">
      {opponent ? <AgainstPlayer id={opponent} /> : <RecordForm />}
    </DetailScreen>
  );
}
