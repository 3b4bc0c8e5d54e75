import type { ReactNode } from "react";
import { router } from "expo-router";

import type { Chat } from "@edgeball/contract/chats";
import type { Player } from "@edgeball/contract/profiles";

import { useAction } from "../../lib/action";
import { refreshUnread } from "../../lib/chat/unread";
import { useLeave } from "../../lib/leave-guard";
import { openRecordMatch } from "../../lib/matches/actions";
import { openScreen } from "../../lib/navigation";
import { usePeopleActions } from "../../lib/people/actions";
import { useOverlays, useRuntime } from "../../lib/runtime/hooks";
import { MenuButton } from "../Header";
import {
  CalendarPlusIcon,
  PencilSimpleIcon,
  PingPongIcon,
  SignOutIcon,
  UserIcon,
  UserPlusIcon,
  UsersIcon,
} from "../icons";
import { safetyItems } from "../people/PlayerActions";

export function DirectChatMenu({
  chat,
  partner,
}: {
  chat: Chat;
  partner: Player;
}): ReactNode {
  const { menu } = useOverlays();
  const people = usePeopleActions();
  const open = (): void =>
    menu(chat.name, [
      {
        label: "View profile",
        icon: UserIcon,
        onPress: () => openScreen("player", partner.id),
      },
      !chat.contactBar && {
        label: "Propose a game",
        icon: CalendarPlusIcon,
        onPress: () => router.push(`/chat/${chat.id}/propose`),
      },
      chat.contactBar !== "unavailable" && {
        label: "Record match",
        icon: PingPongIcon,
        onPress: () => openRecordMatch(partner),
      },
      ...safetyItems(partner, chat.blockedByMe, people),
    ]);
  return <MenuButton onPress={open} />;
}

export function GroupChatMenu({
  chat: { id, name, kind },
}: {
  chat: Chat;
}): ReactNode {
  const runtime = useRuntime();
  const { menu, confirm } = runtime.overlays;
  const closeChat = useLeave();
  const leave = useAction(runtime.api.chats.leave.call, {
    onDone() {
      closeChat();
      runtime.conversations.forget(id);
      refreshUnread(runtime);
    },
  });
  const askToLeave = (): void =>
    confirm({
      title: `Leave ${name}?`,
      text: "A friend in the group can add you again.",
      label: "Leave group",
      destructive: true,
      onConfirm: () => leave.run({ id }),
    });

  const isOfFriends = kind === "group";
  const open = (): void =>
    menu(name, [
      {
        label: "Members",
        icon: UsersIcon,
        onPress: () => router.push(`/chat/${id}/members`),
      },
      isOfFriends && {
        label: "Add friends",
        icon: UserPlusIcon,
        onPress: () => router.push(`/chat/${id}/add`),
      },
      isOfFriends && {
        label: "Rename",
        icon: PencilSimpleIcon,
        onPress: () => router.push(`/chat/${id}/rename`),
      },
      isOfFriends && {
        label: "Leave group",
        icon: SignOutIcon,
        destructive: true,
        onPress: askToLeave,
      },
    ]);
  return <MenuButton onPress={open} />;
}
