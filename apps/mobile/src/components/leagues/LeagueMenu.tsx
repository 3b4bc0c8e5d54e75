import type { ReactNode } from "react";
import { router } from "expo-router";

import type { League } from "@edgeball/contract/leagues";

import { useAction } from "../../lib/action";
import { useMe } from "../../lib/auth/me";
import { useLeave } from "../../lib/leave-guard";
import { useApi, useOverlays } from "../../lib/runtime/hooks";
import { MenuButton } from "../Header";
import { PencilSimpleIcon, SignOutIcon, UsersIcon } from "../icons";

function costOfLeaving({ members, ownerId }: League, viewerId: string): string {
  const heir = members.find(({ id }) => id !== viewerId);
  if (!heir)
    return "You are its last member, so the league and its chat are deleted.";
  const cost = "You also leave its chat. Your results stay in the standings.";
  return ownerId === viewerId
    ? `${heir.displayName} becomes the organiser. ${cost}`
    : cost;
}

export function LeagueMenu({ league }: { league: League }): ReactNode {
  const { id, name, ownerId } = league;
  const me = useMe();
  const { menu, confirm } = useOverlays();
  const closeScreen = useLeave();
  const leave = useAction(useApi().leagues.leave.call, {
    refresh: ["leagues", "chats"],
    onDone: () => closeScreen(() => router.dismissTo("/events")),
  });
  const askToLeave = (): void =>
    confirm({
      title: `Leave ${name}?`,
      text: costOfLeaving(league, me.id),
      label: "Leave league",
      destructive: true,
      onConfirm: () => leave.run({ id }),
    });

  const open = (): void =>
    menu(name, [
      {
        label: "Members",
        icon: UsersIcon,
        onPress: () => router.push(`/league/${id}/members`),
      },
      ownerId === me.id && {
        label: "Edit league",
        icon: PencilSimpleIcon,
        onPress: () => router.push(`/league/${id}/edit`),
      },
      {
        label: "Leave league",
        icon: SignOutIcon,
        destructive: true,
        onPress: askToLeave,
      },
    ]);
  return <MenuButton onPress={open} />;
}
