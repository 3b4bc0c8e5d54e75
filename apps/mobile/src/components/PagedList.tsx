import { useState, type ReactElement, type ReactNode, type Ref } from "react";
import {
  ActivityIndicator,
  RefreshControl,
  View,
  type ScrollViewProps,
} from "react-native";
import { FlashList, type FlashListRef } from "@shopify/flash-list";

import { GUTTER, palette } from "@edgeball/ui";

import type { Pages } from "../lib/pages";
import { useIsOnline } from "../lib/runtime/connectivity";
import { Button } from "./Button";
import type { SkeletonProps } from "./Skeleton";
import { Unloaded } from "./States";
import { Text } from "./Text";

interface Props<Item> extends Pick<
  ScrollViewProps,
  "onScroll" | "onTouchStart"
> {
  pages: Pages<unknown>;
  items: readonly Item[] | undefined;
  renderItem(item: Item, index: number): ReactNode;
  /** Shown above the first of each run of items that share it. */
  headingOf?(item: Item): string;
  header?: ReactNode;
  empty: ReactElement;
  skeleton?: SkeletonProps;
  ref?: Ref<FlashListRef<Item>>;
}

/** A virtualised list that loads as it is scrolled, with its loading, empty, error and offline states. */
export function PagedList<Item extends { id: string }>({
  pages,
  items,
  renderItem,
  headingOf,
  header,
  empty,
  skeleton,
  ...list
}: Props<Item>): ReactNode {
  const [isPulled, setIsPulled] = useState(false);
  const isOnline = useIsOnline();

  function pull(): void {
    setIsPulled(true);
    void pages.refetch().finally(() => setIsPulled(false));
  }

  function renderRow({
    item,
    index,
  }: {
    item: Item;
    index: number;
  }): ReactElement {
    const heading = headingOf?.(item);
    const before = items?.[index - 1];
    const startsRun =
      heading !== undefined && heading !== (before && headingOf?.(before));
    return (
      <View className="pb-2.5">
        {startsRun && (
          <Text
            size="sm"
            tone="muted"
            role="heading"
            className={before ? "py-2" : "pb-2"}
          >
            {heading}
          </Text>
        )}
        {renderItem(item, index)}
      </View>
    );
  }

  return (
    <FlashList
      {...list}
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={renderRow}
      ListHeaderComponent={<View className="pt-3">{header}</View>}
      ListEmptyComponent={
        pages.data === undefined ? (
          <Unloaded query={pages} skeleton={skeleton} />
        ) : (
          empty
        )
      }
      ListFooterComponent={
        <View className="h-24 pt-2">
          {pages.isFetchingNextPage && (
            <ActivityIndicator
              aria-label="Loading more"
              color={palette.muted}
            />
          )}
          {pages.isFetchNextPageError && (
            <Button
              variant="secondary"
              label="Load more"
              onPress={pages.fetchNextPage}
            />
          )}
        </View>
      }
      onEndReached={() =>
        pages.hasNextPage && !pages.isFetchingNextPage && pages.fetchNextPage()
      }
      onEndReachedThreshold={1}
      refreshControl={
        <RefreshControl
          refreshing={isPulled && isOnline}
          onRefresh={pull}
          tintColor={palette.muted}
        />
      }
      // Otherwise a row that arrives at the top is scrolled out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: GUTTER }}
    />
  );
}
