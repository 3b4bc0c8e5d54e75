import type { EventRef } from "@edgeball/contract/invites";

import { openInvite } from "../../lib/invites/invitations";
import { openScreen } from "../../lib/navigation";
import type { MenuItem } from "../../lib/overlays";
import {
  ChatCircleTextIcon,
  QrCodeIcon,
  RankingIcon,
  TrophyIcon,
} from "../icons";

export const EVENT_ICONS = { league: RankingIcon, tournament: TrophyIcon };

/** Each is left out for a viewer who was not given the code, or the chat. */
export const inviteAndChat = (
  kind: EventRef["kind"],
  {
    id,
    inviteCode,
    chatId,
  }: { id: string; inviteCode: string | null; chatId: string | null },
): MenuItem[] =>
  [
    inviteCode !== null && {
      label: "Invite",
      icon: QrCodeIcon,
      onPress: () => openInvite(kind, id),
    },
    chatId !== null && {
      label: "Group chat",
      icon: ChatCircleTextIcon,
      onPress: () => openScreen("chat", chatId),
    },
  ].filter((command) => command !== false);
