import type { RatingStep } from "@edgeball/contract/matches";

export interface ChartPoint {
  rating: number;
  at: string;
  /** Null at the start of the line. */
  change: number | null;
}

export const chartPoints = (history: RatingStep[]): ChartPoint[] =>
  history.flatMap(({ before, after, at }, index) => {
    const point = { rating: after, at, change: after - before };
    return index === 0
      ? [{ rating: before, at, change: null }, point]
      : [point];
  });

const ROUND_STEPS = [10, 20, 25, 50, 100, 200, 500];
const MOST_GAPS = 4;

/** Two to five round ratings, lowest first, that enclose all the given ones. */
export function ratingTicks(ratings: number[]): number[] {
  const ticksBy = (step: number): number[] => {
    const first = Math.floor(Math.min(...ratings) / step);
    const gaps = Math.max(1, Math.ceil(Math.max(...ratings) / step) - first);
    return Array.from({ length: gaps + 1 }, (_, gap) => (first + gap) * step);
  };
  return (
    ROUND_STEPS.map(ticksBy).find((ticks) => ticks.length <= MOST_GAPS + 1) ??
    ticksBy(1000)
  );
}
