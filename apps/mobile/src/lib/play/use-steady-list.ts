import { useEffect, useState } from "react";
import type { ScrollViewProps } from "react-native";
import { useDebouncedCallback } from "use-debounce";

import type { MatchRequest } from "@edgeball/contract/requests";
import { SECOND } from "@edgeball/rules/time";

import { freshList, steadyList, type SteadyList } from "./steady";

const THUMB_LINGERS = 2 * SECOND;
const REACTION_TIME = SECOND / 2;

interface SteadyView extends SteadyList {
  /** Cards have just moved, so a tap that is under way was aimed at another. */
  hasJustMoved: boolean;
  scrollProps: Pick<ScrollViewProps, "onScroll" | "onTouchStart">;
  release(): void;
}

/** Follows the latest requests at once, except while the player is scrolling or touching the list. */
export function useSteadyList(
  latest: MatchRequest[],
  isComplete: boolean,
): SteadyView {
  const [isScrolled, setIsScrolled] = useState(false);
  const [isTouched, setIsTouched] = useState(false);
  const letGo = useDebouncedCallback(() => setIsTouched(false), THUMB_LINGERS);
  const isHeld = isScrolled || isTouched;

  const [shown, setShown] = useState({ ...freshList(latest), latest, isHeld });
  const [hasJustMoved, setHasJustMoved] = useState(false);
  if (shown.latest !== latest || shown.isHeld !== isHeld) {
    const next = isHeld
      ? steadyList(shown.listings, latest, isComplete)
      : freshList(latest);
    setShown({ ...next, latest, isHeld });
    if (
      shown.listings.some(
        ({ request }, index) => request.id !== next.listings[index]?.request.id,
      )
    )
      setHasJustMoved(true);
  }

  useEffect(() => {
    const timer = hasJustMoved
      ? setTimeout(() => setHasJustMoved(false), REACTION_TIME)
      : undefined;
    return () => clearTimeout(timer);
  }, [hasJustMoved]);

  return {
    listings: shown.listings,
    heldBack: shown.heldBack,
    hasJustMoved,
    release: () => setIsTouched(false),
    scrollProps: {
      onScroll: ({ nativeEvent }) =>
        setIsScrolled(nativeEvent.contentOffset.y > 8),
      onTouchStart() {
        setIsTouched(true);
        letGo();
      },
    },
  };
}
