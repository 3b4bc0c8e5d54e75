import { Fragment, type ReactNode } from "react";

import type { Page } from "@edgeball/contract/fields";

import type { Pages } from "../../lib/pages";
import { Button } from "../Button";
import { Section } from "../Section";

interface Props<Item> {
  label: string;
  pages: Pages<Page<Item>>;
  renderItem(item: Item): ReactNode;
  /** Left out, an empty group is not shown. */
  empty?: ReactNode;
}

/** A short list among others, which grows a page at a time when asked. */
export function EventGroup<Item extends { id: string }>({
  label,
  pages,
  renderItem,
  empty,
}: Props<Item>): ReactNode {
  const items = pages.data?.items ?? [];
  if (items.length === 0)
    return empty && <Section label={label}>{empty}</Section>;
  return (
    <Section label={label}>
      {items.map((item) => (
        <Fragment key={item.id}>{renderItem(item)}</Fragment>
      ))}
      {pages.hasNextPage && (
        <Button
          label="Show more"
          spoken={`${label}, show more`}
          variant="secondary"
          size="card"
          needsServer
          busy={pages.isFetchingNextPage}
          onPress={pages.fetchNextPage}
        />
      )}
    </Section>
  );
}
