import type { ReactNode } from "react";
import { router } from "expo-router";

import type { RadiusCount } from "@edgeball/contract/requests";
import { counted } from "@edgeball/rules/text";

import { useNow } from "../../lib/clock";
import { usePlayFilters } from "../../lib/play/filters";
import { useAgenda } from "../../lib/play/queries";
import { useWhereabouts } from "../../lib/position";
import { useRequestActions } from "../../lib/requests/actions";
import { suggestedStart } from "../../lib/requests/when";
import { playDay } from "../../lib/words/time";
import { Button } from "../Button";
import { PingPongIcon } from "../icons";
import { Empty } from "../States";
import { AlertSwitch } from "./AlertSwitch";

export function NobodyNearby({ counts }: { counts: RadiusCount[] }): ReactNode {
  const now = useNow();
  const { isHome } = useWhereabouts();
  const [filters, setFilters] = usePlayFilters();
  const { share } = useRequestActions();
  const posted = useAgenda().data?.openRequests[0];
  const wider = counts.find(
    ({ radiusKm, matching }) => radiusKm > filters.radiusKm && matching > 0,
  );
  const unfiltered = counts.find(
    (count) => count.radiusKm >= filters.radiusKm && count.unfiltered > 0,
  );
  const hidden = unfiltered?.matching === 0 ? unfiltered : undefined;

  return (
    <Empty
      icon={PingPongIcon}
      title={`Nobody within ${filters.radiusKm} km yet`}
      text={
        posted
          ? "Your request is posted. Know someone who plays? Send them its link."
          : `Post a time and a table, and players near ${isHome ? "your home" : "you"} will see it.`
      }
    >
      {posted && (
        <Button label="Share your request" onPress={() => share(posted)} />
      )}
      <Button
        label={
          posted
            ? "New request"
            : `Post for ${playDay(suggestedStart(now), now).toLowerCase()}`
        }
        variant={posted ? "secondary" : "primary"}
        onPress={() => router.push("/request/new")}
      />
      {wider && (
        <Button
          label={`Show ${counted(wider.matching, "request")} within ${wider.radiusKm} km`}
          variant="secondary"
          onPress={() => setFilters({ ...filters, radiusKm: wider.radiusKm })}
        />
      )}
      {hidden && (
        <Button
          label={`Clear filters to see ${hidden.unfiltered} within ${hidden.radiusKm} km`}
          variant="secondary"
          onPress={() =>
            setFilters({
              ...filters,
              radiusKm: hidden.radiusKm,
              types: [],
              band: "any",
            })
          }
        />
      )}
      <AlertSwitch />
    </Empty>
  );
}
