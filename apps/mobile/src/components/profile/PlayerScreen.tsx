import type { ReactNode } from "react";
import { useQuery } from "@tanstack/react-query";

import { useMe } from "../../lib/auth/me";
import { useApi } from "../../lib/runtime/hooks";
import { ContactButtons, PlayerMenu } from "../people/PlayerActions";
import { Body, DetailScreen } from "../Screen";
import { Loaded } from "../States";
import { IdentityCard } from "./IdentityCard";

export function PlayerScreen({ id }: { id: string }): ReactNode {
  const query = useQuery(useApi().profiles.get.queryOptions({ input: { id } }));
  const isOther = useMe().id !== id && !query.data?.isDeleted;
  return (
    <DetailScreen
      title="Player"
      action={isOther && query.data && <PlayerMenu player={query.data} />}
    >
      <Loaded query={query}>
        {(player) => (
          <Body>
            <IdentityCard
              player={player}
              area={player.city}
              figures={[
                ["Rating", player.rating],
                ["Rated matches", player.ratedMatches],
              ]}
            />
            {isOther && <ContactButtons player={player} />}
          </Body>
        )}
      </Loaded>
    </DetailScreen>
  );
}
