import { useMemo, useRef, type ReactNode } from "react";
import { View } from "react-native";
import type { FlashListRef } from "@shopify/flash-list";
import { router } from "expo-router";

import { counted } from "@edgeball/rules/text";
import { hasEnded } from "@edgeball/rules/time";

import { useNow } from "../../lib/clock";
import type { PlayFilters } from "../../lib/play/filters";
import { useOpenRequests, useRadiusCounts } from "../../lib/play/queries";
import type { Listing } from "../../lib/play/steady";
import { useSteadyList } from "../../lib/play/use-steady-list";
import { useWhereabouts } from "../../lib/position";
import { daysFromToday, playDay, shortDate } from "../../lib/words/time";
import { Button } from "../Button";
import { ArrowUpIcon, PlusIcon } from "../icons";
import { PagedList } from "../PagedList";
import { RequestCard } from "../requests/RequestCard";
import { Text } from "../Text";
import { MyGames } from "./MyGames";
import { NobodyNearby } from "./NobodyNearby";

function Heading({
  title,
  date,
  aside,
}: {
  title: string;
  date?: string;
  aside?: string;
}): ReactNode {
  return (
    <View className="flex-row flex-wrap justify-between gap-x-3 pt-1 pb-2">
      <Text size="sm" medium role="heading">
        {title}
        {date && date !== title ? (
          <Text size="sm" tone="muted">
            {" "}
            · {date}
          </Text>
        ) : null}
      </Text>
      {aside ? (
        <Text size="sm" tone="muted">
          {aside}
        </Text>
      ) : null}
    </View>
  );
}

export function RequestList({ filters }: { filters: PlayFilters }): ReactNode {
  const now = useNow();
  const { isHome } = useWhereabouts();
  const list = useRef<FlashListRef<Listing>>(null);
  const pages = useOpenRequests(filters);
  const counts = useRadiusCounts(filters);
  const latest = useMemo(
    () => pages.data?.items.filter((request) => !hasEnded(request, now)) ?? [],
    [pages.data, now],
  );
  const { listings, heldBack, hasJustMoved, scrollProps, release } =
    useSteadyList(latest, !pages.hasNextPage);

  // A request that began before midnight and is still running belongs to today.
  const dayOf = ({ listedAt }: Listing): Date =>
    daysFromToday(listedAt, now) < 0 ? now : new Date(listedAt);

  function headingAbove(listing: Listing, index: number): ReactNode {
    const before = listings[index - 1];
    const total = counts?.find(
      ({ radiusKm }) => radiusKm === filters.radiusKm,
    )?.matching;
    const aside =
      !before && total
        ? `${total} open near ${isHome ? "home" : "you"}`
        : undefined;
    if (filters.sort === "nearest")
      return !before && <Heading title="Nearest first" aside={aside} />;

    const date = shortDate(dayOf(listing));
    if (before && shortDate(dayOf(before)) === date) return null;
    return (
      <Heading title={playDay(dayOf(listing), now)} date={date} aside={aside} />
    );
  }

  function showNew(): void {
    release();
    list.current?.scrollToOffset({ offset: 0, animated: true });
  }

  return (
    <View className="flex-1">
      <PagedList
        {...scrollProps}
        ref={list}
        pages={pages}
        items={listings}
        header={<MyGames />}
        renderItem={(listing, index) => (
          <>
            {headingAbove(listing, index)}
            <RequestCard
              request={listing.request}
              isGone={listing.isGone}
              isMoving={hasJustMoved}
              showsDay={filters.sort === "nearest"}
            />
          </>
        )}
        skeleton={{ count: 3, height: 196 }}
        empty={<NobodyNearby counts={counts ?? []} />}
      />
      {heldBack > 0 && (
        <Button
          label={counted(heldBack, "new request")}
          icon={ArrowUpIcon}
          className="absolute top-2 self-center"
          onPress={showNew}
        />
      )}
      {(listings.length > 0 || !pages.data) && (
        <Button
          label="New request"
          icon={PlusIcon}
          variant="floating"
          className="absolute bottom-4 self-center"
          onPress={() => router.push("/request/new")}
        />
      )}
    </View>
  );
}
