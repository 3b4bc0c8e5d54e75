import { useCallback } from "react";
import { skipToken, useQuery, useQueryClient } from "@tanstack/react-query";

import type { TableFacts } from "@edgeball/contract/locations";

import { KEPT_OFFLINE } from "../runtime/cache";

const MOST_KEPT = 1000;
const NONE: TableFacts[] = [];
const queryKey = ["keptTables"];

interface KeptTables {
  tables: TableFacts[];
  /** `isReplaced` names the kept tables that would be among the fresh ones if they were still there. */
  keep(fresh: TableFacts[], isReplaced: (table: TableFacts) => boolean): void;
}

/** The tables last seen on the map, for offline. They hold no view, distance or order that tells where the device was. */
export function useKeptTables(): KeptTables {
  const queryClient = useQueryClient();
  const { data: tables = NONE } = useQuery<TableFacts[]>({
    queryKey,
    queryFn: skipToken,
    ...KEPT_OFFLINE,
  });

  const keep = useCallback<KeptTables["keep"]>(
    (fresh, isReplaced) => {
      const ids = new Set(fresh.map(({ id }) => id));
      queryClient.setQueryData<TableFacts[]>(queryKey, (kept = NONE) =>
        [
          ...[...fresh].sort((a, b) => (a.id < b.id ? -1 : 1)),
          ...kept.filter((table) => !ids.has(table.id) && !isReplaced(table)),
        ].slice(0, MOST_KEPT),
      );
    },
    [queryClient],
  );
  return { tables, keep };
}
