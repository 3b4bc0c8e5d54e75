import { useQuery } from "@tanstack/react-query";

import type { PlayAlert } from "@edgeball/contract/alerts";

import { useAction } from "../action";
import { useApi } from "../runtime/hooks";
import { useCriteria, usePlayFilters } from "./filters";

interface AlertSwitch {
  alert: PlayAlert | null;
  /** Turning it on keeps Play's present filters. */
  set(isOn: boolean): void;
}

export function usePlayAlert(): AlertSwitch {
  const { alerts } = useApi();
  const [filters] = usePlayFilters();
  const criteria = useCriteria(filters);
  const { data } = useQuery(alerts.get.queryOptions());
  const { run } = useAction(
    (isOn: boolean) =>
      isOn
        ? alerts.set.call({ ...criteria, radiusKm: filters.radiusKm })
        : alerts.remove.call(),
    { refresh: ["alerts", "me"] },
  );
  return { alert: data?.alert ?? null, set: run };
}
