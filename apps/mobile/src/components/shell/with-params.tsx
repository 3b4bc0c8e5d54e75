import type { ComponentType } from "react";
import { useLocalSearchParams } from "expo-router";

import { id } from "@edgeball/contract/fields";

import { MissingScreen } from "./DeadEnds";

/** Makes a route of a screen that takes the address's parameters as its props. */
export function withParams<Params extends object>(
  Screen: ComponentType<Params>,
): ComponentType {
  return function Route() {
    const params = useLocalSearchParams();
    if (id.optional().safeParse(params.id).error) return <MissingScreen />;
    return <Screen key={String(params.id)} {...(params as Params)} />;
  };
}
