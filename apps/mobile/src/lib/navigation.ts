import { router, type Href } from "expo-router";

import type { Target } from "@edgeball/contract/notifications";

/** A screen that a link opened has nothing behind it, so back leads to Play. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

export const pathOf = ({ type, id }: Target): string => `/${type}/${id}`;

export const openScreen = (type: Target["type"], id: string): void =>
  router.push(pathOf({ type, id }) as Href);

export interface Chooser<Value> {
  /** Opens the screen on which the player chooses. */
  open(onChoose: (value: Value) => void): void;
  /** Called by that screen: hands the choice back, and returns to the form. */
  choose(value: Value): void;
}

export function createChooser<Value>(screen: Href): Chooser<Value> {
  let waiting: ((value: Value) => void) | undefined;
  return {
    open(onChoose) {
      waiting = onChoose;
      router.push(screen);
    },
    choose(value) {
      waiting?.(value);
      waiting = undefined;
      goBack();
    },
  };
}
