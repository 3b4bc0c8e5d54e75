import { router } from "expo-router";

import type { Resource } from "@edgeball/contract";
import type { Game } from "@edgeball/contract/games";

import { useAction } from "../action";
import { useApi, useDevice, useOverlays } from "../runtime/hooks";
import { mapLink } from "../tables/directions";
import { firstName } from "../words/players";
import { shortDate, timeSpan } from "../words/time";

export const GAME_RESOURCES: Resource[] = [
  "games",
  "chats",
  "requests",
  "notifications",
];

function consequenceOfCallingOff(game: Game): string {
  if (!game.requestId) return "the game is off";
  return game.isMyRequest
    ? "your request is cancelled"
    : "can find someone else";
}

export function useGameActions(): Record<
  "newTime" | "sharePlan" | "callOff" | "release",
  (game: Game) => void
> {
  const api = useApi();
  const device = useDevice();
  const { confirm } = useOverlays();
  const cancel = useAction(api.games.cancel.call, { refresh: GAME_RESOURCES });
  const release = useAction(api.requests.release.call, {
    refresh: GAME_RESOURCES,
  });

  return {
    newTime: ({ id, chatId }) =>
      router.push({
        pathname: "/chat/[id]/propose",
        params: { id: chatId, replaces: id },
      }),
    sharePlan: (game) =>
      device.share(
        `I'm playing table tennis with ${game.partner.displayName} (from Edgeball) at ${game.location.name}, ` +
          `${shortDate(game.startsAt)}, ${timeSpan(game)}. ${mapLink(game.location)}`,
      ),
    callOff: (game) =>
      confirm({
        title: "Can't go?",
        text: `${firstName(game.partner)} is told, and ${consequenceOfCallingOff(game)}.`,
        label:
          game.requestId && !game.isMyRequest ? "Leave game" : "Call it off",
        destructive: true,
        onConfirm: () => cancel.run({ id: game.id }),
      }),
    release: ({ partner, requestId }) =>
      confirm({
        title: `Release ${firstName(partner)}?`,
        text: `Your request opens again for others. ${firstName(partner)} is told, and can't join it again.`,
        label: "Release",
        destructive: true,
        onConfirm: () => requestId && release.run({ id: requestId }),
      }),
  };
}
