import { overlap, type TimeWindow } from "@edgeball/rules/time";

import { useAgenda } from "../play/queries";
import { useOverlays } from "../runtime/hooks";
import { firstName } from "../words/players";
import { timeSpan } from "../words/time";

/** Says what the player has on already in this window, apart from the game or request `exceptId`. */
export function useClash(
  window: TimeWindow | undefined,
  exceptId?: string | null,
): string | null {
  const agenda = useAgenda().data;
  if (!window) return null;
  const clashes = (other: TimeWindow & { id: string }): boolean =>
    other.id !== exceptId && overlap(other, window);

  const game = agenda?.games.find(clashes);
  if (game)
    return `You already play ${firstName(game.partner)} then, ${timeSpan(game)}.`;
  const request = agenda?.openRequests.find(clashes);
  return request
    ? `You have an open request then, ${timeSpan(request)}.`
    : null;
}

/** Gives a function that runs a step at once, or after a warning if the window clashes. */
export function useClashGuard(
  window: TimeWindow | undefined,
  exceptId?: string | null,
): (label: string, step: () => void) => void {
  const clash = useClash(window, exceptId);
  const { confirm } = useOverlays();
  return (label, step) =>
    clash
      ? confirm({
          title: "That time clashes",
          text: clash,
          label,
          onConfirm: step,
        })
      : step();
}
