import {
  playsIn,
  spotAfter,
  type Fixture,
  type Seed,
  type Spot,
} from "@edgeball/rules/draws";

/** Boxes have a fixed size, so their text grows only this far. */
export const LARGEST_TEXT = 1.3;
const BOX = { width: 164, height: 76 };
export const GAP = { x: 22, y: 16 };

export interface BracketLayout {
  box: { width: number; height: number };
  width: number;
  height: number;
  cornerOf(spot: Spot): { left: number; top: number };
}

/** The rounds from `first` to the final. Each box is centred between the two that feed it. */
export function layOutBracket(
  first: number,
  roundCount: number,
  fontScale: number,
): BracketLayout {
  const scale = Math.min(LARGEST_TEXT, Math.max(1, fontScale));
  const box = { width: BOX.width * scale, height: BOX.height * scale };
  const [column, row] = [box.width + GAP.x, box.height + GAP.y];
  return {
    box,
    width: (roundCount - first + 1) * column - GAP.x,
    height: 2 ** (roundCount - first) * row,
    cornerOf: ({ round, slot }) => ({
      left: (round - first) * column,
      top: ((slot + 0.5) * 2 ** (round - first) - 0.5) * row,
    }),
  };
}

/** Where the bracket opens: on the viewer's next match, else on where play is, else on the final. */
export function focusOf(
  fixtures: Fixture[],
  roundCount: number,
  seed: Seed | null,
): Spot {
  const open = fixtures.filter(({ outcome }) => !outcome);
  return (
    open.find((fixture) => playsIn(fixture, seed)) ??
    open[0] ?? { round: roundCount, slot: 0 }
  );
}

/** Where the player has been and, unless they are out, what lies between them and the title. */
export function pathOf(
  fixtures: Fixture[],
  roundCount: number,
  seed: Seed | null,
): Spot[] {
  const own = fixtures.filter((fixture) => playsIn(fixture, seed));
  const latest = own.at(-1);
  const path: Spot[] = [...own];
  if (!latest || latest.outcome) return path;
  for (
    let spot = spotAfter(latest);
    spot.round <= roundCount;
    spot = spotAfter(spot)
  )
    path.push(spot);
  return path;
}
