import type {
  InferContractRouterInputs,
  InferContractRouterOutputs,
} from "@orpc/contract";

import { contract, type Contract } from "@edgeball/contract";
import type { Api } from "@edgeball/contract/client";
import { Refusal } from "@edgeball/contract/errors";

import type { FakeData } from "./data";

type Inputs = InferContractRouterInputs<Contract>;
type Outputs = InferContractRouterOutputs<Contract>;

export type FakeRoutes = {
  [Resource in keyof Contract]?: {
    [Route in keyof Inputs[Resource] & keyof Outputs[Resource]]?: (
      input: Inputs[Resource][Route],
    ) => Outputs[Resource][Route];
  };
};

const mapValues = (object, change) =>
  Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, change(value, key)]),
  );

/** The API in memory. What goes in and what comes out both pass the contract's schemas. */
export const memoryApi = (data: FakeData, features: FakeRoutes[]): Api =>
  mapValues(contract, (routes, resource) =>
    mapValues(
      routes,
      ({ "~orpc": { inputSchema, outputSchema } }, name) =>
        async (input) => {
          if (!data.isReachable) throw new TypeError("Network request failed");
          const answer = features
            .map((feature) => feature[resource]?.[name])
            .find(Boolean);
          if (!answer)
            throw new Refusal(
              "NOT_FOUND",
              `The in-memory API has no ${resource}.${name}.`,
            );
          return outputSchema.parse(answer(inputSchema?.parse(input)));
        },
    ),
  );

export function byId<Item extends { id: string }>(
  items: Item[],
  id: string,
): Item {
  const item = items.find((each) => each.id === id);
  if (!item) throw new Refusal("NOT_FOUND", "This is not available.");
  return item;
}

export const page = <Item>(items: Item[]) => ({ items, nextCursor: null });
