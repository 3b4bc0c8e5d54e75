import type { ReactNode } from "react";

import { usePages } from "../../lib/pages";
import { usePeopleActions } from "../../lib/people/actions";
import { useApi } from "../../lib/runtime/hooks";
import { Button } from "../Button";
import { ProhibitIcon } from "../icons";
import { PagedList } from "../PagedList";
import { DetailScreen } from "../Screen";
import { Empty } from "../States";
import { PlayerRow } from "./PlayerRow";

export function BlockedScreen(): ReactNode {
  const pages = usePages(useApi().blocks.list, {});
  const { unblock } = usePeopleActions();
  return (
    <DetailScreen title="Blocked players">
      <PagedList
        pages={pages}
        items={pages.data?.items}
        renderItem={(player) => (
          <PlayerRow
            player={player}
            actions={
              <Button
                label="Unblock"
                spoken={`Unblock ${player.displayName}`}
                variant="secondary"
                size="card"
                className="min-w-20"
                needsServer
                onPress={() => unblock(player)}
              />
            }
          />
        )}
        empty={
          <Empty
            icon={ProhibitIcon}
            color="muted"
            title="Nobody is blocked"
            text="You can block a player from their profile or your chat with them."
          />
        }
      />
    </DetailScreen>
  );
}
