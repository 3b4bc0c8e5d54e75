import type { Game } from "@edgeball/contract/games";

import { useGameActions } from "../../lib/games/actions";
import { openScreen } from "../../lib/navigation";
import type { Command } from "../../lib/overlays";
import { useOverlays } from "../../lib/runtime/hooks";
import { openDirections } from "../../lib/tables/directions";
import { firstName } from "../../lib/words/players";
import {
  ClockIcon,
  MapPinIcon,
  NavigationArrowIcon,
  ShareNetworkIcon,
  UserMinusIcon,
  XIcon,
} from "../icons";

/** Opens everything that a player can do about a coming game. */
export function useGameMenu(game: Game): Command {
  const { menu } = useOverlays();
  const actions = useGameActions();
  const name = firstName(game.partner);
  const open = (): void =>
    menu(`Game with ${name}`, [
      {
        label: "Directions",
        icon: NavigationArrowIcon,
        onPress: () => openDirections(game.location),
      },
      {
        label: "View table",
        icon: MapPinIcon,
        onPress: () => openScreen("table", game.location.id),
      },
      {
        label: "New time",
        icon: ClockIcon,
        onPress: () => actions.newTime(game),
      },
      {
        label: "Share my plan",
        icon: ShareNetworkIcon,
        onPress: () => actions.sharePlan(game),
      },
      game.isMyRequest && {
        label: `Release ${name}`,
        icon: UserMinusIcon,
        destructive: true,
        onPress: () => actions.release(game),
      },
      {
        label: "Can't go",
        icon: XIcon,
        destructive: true,
        onPress: () => actions.callOff(game),
      },
    ]);
  return { label: `Options for the game with ${name}`, onPress: open };
}
