import type { ReactNode } from "react";
import { router } from "expo-router";

import { toggled } from "../../lib/forms";
import { useFriends } from "../../lib/people/friends";
import { Button } from "../Button";
import { CheckRow } from "../CheckRow";
import { UsersIcon } from "../icons";
import { PagedList } from "../PagedList";
import { Empty } from "../States";
import { playerRowProps } from "./PlayerRow";

interface Props {
  value: string[];
  /** Friends who are not on offer. */
  exceptIds?: string[];
  /** The rest of the form, which scrolls with the list. */
  header?: ReactNode;
  onChange(profileIds: string[]): void;
}

export function FriendChecklist({
  value,
  exceptIds = [],
  header,
  onChange,
}: Props): ReactNode {
  const pages = useFriends();
  return (
    <PagedList
      pages={pages}
      items={pages.data?.items.filter(({ id }) => !exceptIds.includes(id))}
      header={header}
      renderItem={(friend) => (
        <CheckRow
          {...playerRowProps(friend)}
          role="checkbox"
          checked={value.includes(friend.id)}
          onPress={() => onChange(toggled(value, friend.id))}
        />
      )}
      empty={
        <Empty
          icon={UsersIcon}
          title="No friends to add"
          text="Players show here once they accept your friend request."
        >
          <Button
            label="Find players"
            variant="secondary"
            onPress={() => router.push("/friends")}
          />
        </Empty>
      }
    />
  );
}
