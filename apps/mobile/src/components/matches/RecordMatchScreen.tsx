import type { ReactNode } from "react";

import { WHY_NO_OPPONENT } from "@edgeball/rules/matches";

import { useOpponentBar, useProfile } from "../../lib/matches/queries";
import { firstName } from "../../lib/words/players";
import { LockIcon } from "../icons";
import { ContactButtons } from "../people/PlayerActions";
import { Body, DetailScreen } from "../Screen";
import { Empty, Loaded } from "../States";
import { RecordForm } from "./RecordForm";

function AgainstPlayer({ id }: { id: string }): ReactNode {
  const profile = useProfile(id);
  const bar = useOpponentBar(id);

  return (
    <Loaded query={profile} skeleton={{ shape: "form", count: 3 }}>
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
