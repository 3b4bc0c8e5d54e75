import { useEffect, type ReactNode } from "react";
import { router, useIsFocused } from "expo-router";

import type { Notification } from "@edgeball/contract/notifications";

import { usePages } from "../../lib/pages";
import { useApi, useRuntime } from "../../lib/runtime/hooks";
import { Button } from "../Button";
import { IconButton } from "../IconButton";
import { BellIcon, GearSixIcon } from "../icons";
import { PagedList } from "../PagedList";
import { DetailScreen } from "../Screen";
import { Empty } from "../States";
import { NotificationCard } from "./NotificationCard";

/** Clears the badge. The rows keep their mark until the list is read again. */
function useMarkSeen(notifications: Notification[] = []): void {
  const { api, queryClient } = useRuntime();
  const isFocused = useIsFocused();
  const until = notifications
    .filter(({ isRead }) => !isRead)
    .map(({ createdAt }) => createdAt)
    .sort()
    .at(-1);

  useEffect(() => {
    if (!until || !isFocused) return;
    api.notifications.markRead.call({ until }).then(
      () => {
        void queryClient.invalidateQueries({
          queryKey: api.notifications.list.key(),
          refetchType: "none",
        });
        void queryClient.invalidateQueries({
          queryKey: api.notifications.badges.key(),
        });
      },
      () => undefined,
    );
  }, [api, queryClient, until, isFocused]);
}

export function InboxScreen(): ReactNode {
  const pages = usePages(useApi().notifications.list, {});
  useMarkSeen(pages.data?.items);

  return (
    <DetailScreen
      title="Inbox"
      action={
        <IconButton
          icon={GearSixIcon}
          label="Notification settings"
          onPress={() => router.push("/settings/notifications")}
        />
      }
    >
      <PagedList
        pages={pages}
        items={pages.data?.items}
        headingOf={({ question }) => (question ? "Waiting for you" : "Latest")}
        renderItem={(notification) => (
          <NotificationCard key={notification.id} notification={notification} />
        )}
        empty={
          <Empty
            icon={BellIcon}
            title="Nothing new"
            text="Joins, reminders, results and friend requests arrive here."
          >
            <Button label="Find a game" onPress={() => router.dismissTo("/")} />
          </Empty>
        }
      />
    </DetailScreen>
  );
}
