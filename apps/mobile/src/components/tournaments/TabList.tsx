import type { ReactNode } from "react";
import { FlashList, type FlashListProps } from "@shopify/flash-list";

import { GUTTER } from "@edgeball/ui";

/** The virtualised list that fills one of a tournament's tabs. */
export function TabList<Item>(props: FlashListProps<Item>): ReactNode {
  return (
    <FlashList
      {...props}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingHorizontal: GUTTER,
        paddingVertical: 16,
      }}
    />
  );
}
