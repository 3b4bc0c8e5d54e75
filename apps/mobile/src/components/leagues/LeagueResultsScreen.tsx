import type { ReactNode } from "react";

import { usePages } from "../../lib/pages";
import { useApi } from "../../lib/runtime/hooks";
import { dayName } from "../../lib/words/time";
import { PingPongIcon } from "../icons";
import { MatchRow } from "../matches/MatchRow";
import { PagedList } from "../PagedList";
import { DetailScreen } from "../Screen";
import { Empty } from "../States";

export function LeagueResultsScreen({ id }: { id: string }): ReactNode {
  const pages = usePages(useApi().leagues.results, { id });
  return (
    <DetailScreen title="Results">
      <PagedList
        pages={pages}
        items={pages.data?.items}
        headingOf={({ playedAt }) => dayName(playedAt)}
        renderItem={(match) => <MatchRow match={match} />}
        empty={
          <Empty
            icon={PingPongIcon}
            title="No results yet"
            text="Play any member, and record the match in the league."
          />
        }
      />
    </DetailScreen>
  );
}
