import type { ReactNode } from "react";
import { View } from "react-native";
import { keepPreviousData } from "@tanstack/react-query";
import { router } from "expo-router";

import { usePages } from "../../lib/pages";
import { useWhereabouts } from "../../lib/position";
import { useApi } from "../../lib/runtime/hooks";
import { useSearch } from "../../lib/search";
import { tableChooser } from "../../lib/tables/chooser";
import { Button } from "../Button";
import { IconButton } from "../IconButton";
import { MapPinIcon, PlusIcon } from "../icons";
import { PagedList } from "../PagedList";
import { DetailScreen } from "../Screen";
import { Empty } from "../States";
import { SearchBox } from "../TextField";
import { TableRow } from "./TableRow";

// It takes this screen's place, so the new table goes straight back to the form.
const addTable = (): void =>
  router.replace({ pathname: "/table/new", params: { next: "choose" } });

export function ChooseTableScreen(): ReactNode {
  const search = useSearch();
  const { point, isHome } = useWhereabouts();
  const radiusKm = search.q ? 100 : 25;
  const pages = usePages(
    useApi().locations.list,
    { ...point, radiusKm, q: search.q },
    { placeholderData: keepPreviousData },
  );

  return (
    <DetailScreen
      title="Choose a table"
      action={
        <IconButton icon={PlusIcon} label="Add a table" onPress={addTable} />
      }
    >
      <View className="px-5 pt-3 pb-2">
        <SearchBox label="Search tables by name" search={search} />
      </View>
      <PagedList
        pages={pages}
        items={pages.data?.items}
        headingOf={() => (isHome ? "Nearest to your home" : "Nearest to you")}
        renderItem={(table) => (
          <TableRow table={table} onPress={() => tableChooser.choose(table)} />
        )}
        empty={
          <Empty
            icon={MapPinIcon}
            title={search.q ? "No table by that name" : "No tables here yet"}
            text={`We looked within ${radiusKm} km. Add one that you know, and play there right away.`}
          >
            <Button label="Add your table" onPress={addTable} />
          </Empty>
        }
      />
    </DetailScreen>
  );
}
