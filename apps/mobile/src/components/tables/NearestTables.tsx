import type { ReactNode } from "react";
import { View } from "react-native";
import { keepPreviousData } from "@tanstack/react-query";

import type { Table } from "@edgeball/contract/locations";

import { usePages } from "../../lib/pages";
import { useWhereabouts } from "../../lib/position";
import { useApi } from "../../lib/runtime/hooks";
import { useSearch } from "../../lib/search";
import { MapPinIcon } from "../icons";
import { PagedList } from "../PagedList";
import { Empty } from "../States";
import { SearchBox } from "../TextField";
import { TableRow } from "./TableRow";

export function NearestTables({
  onChoose,
}: {
  onChoose(table: Table): void;
}): ReactNode {
  const search = useSearch();
  const { point, isHome } = useWhereabouts();
  const radiusKm = search.q ? 100 : 25;
  const pages = usePages(
    useApi().locations.list,
    { ...point, radiusKm, q: search.q },
    { placeholderData: keepPreviousData },
  );

  return (
    <>
      <View className="px-5 pt-3">
        <SearchBox label="Search tables by name" search={search} />
      </View>
      <PagedList
        pages={pages}
        items={pages.data?.items}
        headingOf={() => (isHome ? "Nearest to your home" : "Nearest to you")}
        renderItem={(table) => (
          <TableRow table={table} onPress={() => onChoose(table)} />
        )}
        empty={
          <Empty
            icon={MapPinIcon}
            title={search.q ? "No table by that name" : "No tables here yet"}
            text={`We looked within ${radiusKm} km.`}
          />
        }
      />
    </>
  );
}
