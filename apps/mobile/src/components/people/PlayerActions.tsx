import type { ReactNode } from "react";
import { View } from "react-native";

import type {
  FriendshipState,
  Player,
  PublicProfile,
} from "@edgeball/contract/profiles";
import { WHY_BARRED } from "@edgeball/rules/chat";

import { useOpenChat } from "../../lib/chat/hooks";
import type { MenuItem } from "../../lib/overlays";
import {
  openReport,
  usePeopleActions,
  type PeopleActions,
} from "../../lib/people/actions";
import { useOverlays } from "../../lib/runtime/hooks";
import { firstName } from "../../lib/words/players";
import { Button, type ButtonProps } from "../Button";
import { MenuButton } from "../Header";
import {
  ChatCircleTextIcon,
  CheckIcon,
  FlagIcon,
  LockIcon,
  ProhibitIcon,
  UserPlusIcon,
  XIcon,
} from "../icons";
import { Note } from "../Note";

export const safetyItems = (
  player: Player,
  blockedByMe: boolean,
  people: PeopleActions,
): MenuItem[] => [
  blockedByMe
    ? {
        label: "Unblock",
        icon: ProhibitIcon,
        onPress: () => people.unblock(player),
      }
    : {
        label: "Block",
        icon: ProhibitIcon,
        destructive: true,
        onPress: () => people.block(player),
      },
  {
    label: "Report",
    icon: FlagIcon,
    destructive: true,
    onPress: () => openReport({ targetType: "profile", targetId: player.id }),
  },
];

export function PlayerMenu({ player }: { player: PublicProfile }): ReactNode {
  const { menu } = useOverlays();
  const people = usePeopleActions();
  const decline = player.friendship === "received" && {
    label: "Decline friend request",
    icon: XIcon,
    onPress: () => people.dismissRequest(player),
  };
  return (
    <MenuButton
      onPress={() =>
        menu(player.displayName, [
          decline,
          ...safetyItems(player, player.blockedByMe, people),
        ])
      }
    />
  );
}

/** Why a player cannot be written to, with the way out where the viewer has one. */
export function ContactBarNote({
  player,
  blockedByMe,
  contactBar,
}: { player: Player } & Pick<
  PublicProfile,
  "blockedByMe" | "contactBar"
>): ReactNode {
  const { unblock } = usePeopleActions();
  if (blockedByMe) {
    return (
      <Note
        icon={ProhibitIcon}
        text={`You blocked ${firstName(player)}.`}
        action={{ label: "Unblock", onPress: () => unblock(player) }}
      />
    );
  }
  return contactBar && <Note icon={LockIcon} text={WHY_BARRED[contactBar]} />;
}

export function ContactButtons({
  player,
}: {
  player: PublicProfile;
}): ReactNode {
  const people = usePeopleActions();
  const openChat = useOpenChat();

  const friendButtons: Record<FriendshipState, ButtonProps> = {
    none: {
      label: "Add friend",
      icon: UserPlusIcon,
      onPress: () => people.befriend(player),
    },
    received: {
      label: "Accept friend",
      icon: UserPlusIcon,
      onPress: () => people.befriend(player),
    },
    sent: {
      label: "Withdraw request",
      variant: "secondary",
      onPress: () => people.dismissRequest(player),
    },
    friends: {
      label: "Friends",
      spoken: "Remove friend",
      icon: CheckIcon,
      variant: "secondary",
      onPress: () => people.unfriend(player),
    },
  };

  return (
    <View className="gap-2.5">
      {player.contactBar !== "unavailable" && (
        <View className="flex-row gap-2.5">
          <Button
            {...friendButtons[player.friendship]}
            needsServer
            busy={people.isBusy}
            className="flex-1"
          />
          <Button
            label="Message"
            icon={ChatCircleTextIcon}
            variant="secondary"
            needsServer
            disabled={player.contactBar !== null}
            busy={openChat.isBusy}
            className="flex-1"
            onPress={() => openChat.run({ profileId: player.id })}
          />
        </View>
      )}
      <ContactBarNote
        player={player}
        blockedByMe={player.blockedByMe}
        contactBar={player.contactBar}
      />
    </View>
  );
}
