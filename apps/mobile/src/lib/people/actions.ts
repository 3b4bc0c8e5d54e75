import { router } from "expo-router";

import type { Resource } from "@edgeball/contract";
import type { Player } from "@edgeball/contract/profiles";
import type { ReportForm } from "@edgeball/contract/reports";

import { useAction } from "../action";
import { useApi, useOverlays } from "../runtime/hooks";
import { firstName } from "../words/players";

const refresh: Resource[] = [
  "friends",
  "blocks",
  "profiles",
  "chats",
  "requests",
  "games",
  "notifications",
];

type Named = Pick<Player, "id" | "displayName">;

export type ReportSubject = Omit<ReportForm, "reason">;

export const openReport = (params: ReportSubject): void =>
  router.push({ pathname: "/report", params });

export interface PeopleActions extends Record<
  "befriend" | "dismissRequest" | "unfriend" | "block" | "unblock",
  (player: Named) => void
> {
  isBusy: boolean;
}

export function usePeopleActions(): PeopleActions {
  const api = useApi();
  const { confirm } = useOverlays();
  const { run, isBusy } = useAction(
    ([list, change, profileId]: [
      "friends" | "blocks",
      "add" | "remove",
      string,
    ]) => api[list][change].call({ profileId }),
    { refresh },
  );

  return {
    isBusy,
    befriend: ({ id }) => run(["friends", "add", id]),
    dismissRequest: ({ id }) => run(["friends", "remove", id]),
    unblock: ({ id }) => run(["blocks", "remove", id]),
    unfriend: (player) =>
      confirm({
        title: `Remove ${firstName(player)} from your friends?`,
        text: "They are not told. Your chat and your matches stay.",
        label: "Remove friend",
        destructive: true,
        onConfirm: () => run(["friends", "remove", player.id]),
      }),
    block: (player) =>
      confirm({
        title: `Block ${firstName(player)}?`,
        text: "Neither of you can message the other or see the other's requests. Your friendship and coming games end.",
        label: "Block",
        destructive: true,
        onConfirm: () => run(["blocks", "add", player.id]),
      }),
  };
}
