import type { ReactNode } from "react";
import { View } from "react-native";
import { keepPreviousData, type QueryKey } from "@tanstack/react-query";

import type { Page } from "@edgeball/contract/fields";

import { NOT_KEPT } from "../../lib/moderation/queues";
import { usePages } from "../../lib/pages";
import { useApi } from "../../lib/runtime/hooks";
import { useSearch } from "../../lib/search";
import { EyeIcon, MagnifyingGlassIcon } from "../icons";
import { PagedList } from "../PagedList";
import { DetailScreen } from "../Screen";
import { Empty } from "../States";
import { SearchBox } from "../TextField";
import { PlayerCaseRow, TableCaseRow } from "./CaseRows";
import { HiddenEditCard } from "./EditCards";

interface Props<Item> {
  title: string;
  searchLabel: string;
  route: { call(input: { q: string }): Promise<Page<Item>>; key(): QueryKey };
  children(item: Item): ReactNode;
}

function TakenDownScreen<Item extends { id: string }>({
  title,
  searchLabel,
  route,
  children,
}: Props<Item>): ReactNode {
  const search = useSearch();
  const pages = usePages(
    route,
    { q: search.q },
    { ...NOT_KEPT, placeholderData: keepPreviousData },
  );
  const nothing = search.q
    ? {
        icon: MagnifyingGlassIcon,
        title: "None by that name",
        text: "Try a shorter part of the name.",
      }
    : {
        icon: EyeIcon,
        title: `No ${title.toLowerCase()}`,
        text: "What moderators take down can be found and restored here.",
      };

  return (
    <DetailScreen title={title}>
      <View className="px-5 pt-3">
        <SearchBox label={searchLabel} search={search} />
      </View>
      <PagedList
        pages={pages}
        items={pages.data?.items}
        renderItem={children}
        empty={<Empty color="muted" {...nothing} />}
      />
    </DetailScreen>
  );
}

export function HiddenTablesScreen(): ReactNode {
  return (
    <TakenDownScreen
      title="Hidden tables"
      searchLabel="Find a table by name"
      route={useApi().moderation.hiddenTables}
    >
      {(table) => <TableCaseRow table={table} />}
    </TakenDownScreen>
  );
}

export function HiddenEditsScreen(): ReactNode {
  return (
    <TakenDownScreen
      title="Hidden edits"
      searchLabel="Find a table by name"
      route={useApi().moderation.hiddenEdits}
    >
      {(edit) => <HiddenEditCard key={edit.id} edit={edit} />}
    </TakenDownScreen>
  );
}

export function SuspendedPlayersScreen(): ReactNode {
  return (
    <TakenDownScreen
      title="Suspensions"
      searchLabel="Find a player by name"
      route={useApi().moderation.suspendedPlayers}
    >
      {(player) => <PlayerCaseRow player={player} />}
    </TakenDownScreen>
  );
}
