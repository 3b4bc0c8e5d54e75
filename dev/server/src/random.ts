import { unsafeUniformIntDistribution, xoroshiro128plus } from "pure-rand";

export interface Random {
  /** Both ends included. */
  int(from: number, to: number): number;
  /** From 0 up to, but not including, 1. */
  fraction(): number;
  pick<Item>(items: readonly Item[]): Item;
}

export function seededRandom(seed: number): Random {
  const generator = xoroshiro128plus(seed);
  const int = (from: number, to: number): number =>
    unsafeUniformIntDistribution(from, to, generator);
  return {
    int,
    fraction: () => int(0, 2 ** 30 - 1) / 2 ** 30,
    pick: (items) => items[int(0, items.length - 1)] as (typeof items)[number],
  };
}
