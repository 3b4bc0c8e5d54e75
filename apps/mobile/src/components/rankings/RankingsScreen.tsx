import { useMemo, type ReactNode } from "react";
import { View } from "react-native";

import { RANKING_SCOPES, type RankingScope } from "@edgeball/rules/rating";

import { useRanking } from "../../lib/rankings/queries";
import { usePreference } from "../../lib/runtime/hooks";
import { capitalised } from "../../lib/words/text";
import { PagedList } from "../PagedList";
import { TabScreen } from "../Screen";
import { Section } from "../Section";
import { Tabs } from "../Tabs";
import { NobodyRanked } from "./NobodyRanked";
import { RankingRow } from "./RankingRow";

const TABS = RANKING_SCOPES.map((value) => ({
  value,
  label: capitalised(value),
}));
const LAST_TAB = { key: "rankings.scope", fallback: "city" as RankingScope };

export function RankingsScreen(): ReactNode {
  const [scope, setScope] = usePreference(LAST_TAB);
  const pages = useRanking(scope);
  const ranking = pages.data;
  // A player who drops while the list is scrolled comes again on a later page.
  const players = useMemo(
    () =>
      [
        ...new Map(
          ranking?.items.map((player) => [player.id, player]),
        ).values(),
      ].sort((a, b) => a.position - b.position),
    [ranking],
  );
  const isAlone =
    scope === "friends" && players.every(({ id }) => id === ranking?.me.id);
  const listed = isAlone ? [] : players;
  const digits = Math.max(2, `${players.at(-1)?.position ?? 0}`.length);

  return (
    <TabScreen title="Rankings">
      <Tabs<RankingScope> options={TABS} value={scope} onChange={setScope} />
      <PagedList
        key={scope}
        pages={pages}
        items={listed}
        skeleton={{ count: 8 }}
        header={
          ranking &&
          listed.length > 0 && (
            <View className="pt-1 pb-2">
              <Section
                label={ranking.areaName ?? "You and your friends"}
                aside={`${ranking.total.toLocaleString("en")} ranked ${ranking.total === 1 ? "player" : "players"}`}
              />
            </View>
          )
        }
        renderItem={(player) => <RankingRow player={player} digits={digits} />}
        empty={
          <NobodyRanked
            scope={scope}
            areaName={ranking?.areaName ?? null}
            onScope={setScope}
          />
        }
      />
      {ranking && (scope === "friends" || ranking.areaName !== null) && (
        <View
          role="group"
          aria-label="Your position"
          className="border-t border-hairline px-5 py-2"
        >
          <RankingRow player={ranking.me} digits={digits} />
        </View>
      )}
    </TabScreen>
  );
}
