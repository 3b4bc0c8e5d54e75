import type { ReactNode } from "react";
import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";

import { usePlayFilters } from "../../lib/play/filters";
import { useWatchArea } from "../../lib/play/queries";
import { useApi } from "../../lib/runtime/hooks";
import { IconButton } from "../IconButton";
import { BellIcon, ChatCircleTextIcon } from "../icons";
import { TabScreen } from "../Screen";
import { FilterBar } from "./FilterBar";
import { RequestList } from "./RequestList";

function News(): ReactNode {
  const badges = useQuery(useApi().notifications.badges.queryOptions()).data;
  return (
    <>
      <IconButton
        icon={BellIcon}
        label="Inbox"
        count={badges?.inbox}
        onPress={() => router.push("/inbox")}
      />
      <IconButton
        icon={ChatCircleTextIcon}
        label="Chats"
        count={badges?.chats}
        onPress={() => router.push("/chats")}
      />
    </>
  );
}

export function PlayScreen(): ReactNode {
  const [filters] = usePlayFilters();
  useWatchArea(filters.radiusKm);
  return (
    <TabScreen title="Play" actions={<News />}>
      <FilterBar />
      <RequestList key={JSON.stringify(filters)} filters={filters} />
    </TabScreen>
  );
}
