import { useWindowDimensions } from "react-native";

import type { Player } from "@edgeball/contract/profiles";
import { counted } from "@edgeball/rules/text";
import { GUTTER } from "@edgeball/ui";

import { nameOrYou } from "../matches/names";

/** A player's line in the table of a league or a round robin. */
export interface Standing extends Player {
  position: number;
  won: number;
  lost: number;
  gamesFor: number;
  gamesAgainst: number;
  points: number;
  isProvisional?: boolean;
  /** For one who is no longer in it: "Has left", "Withdrew". */
  departure?: string;
}

export interface StandingsLayout {
  positionWidth: number;
  columns: {
    heading: string;
    width: number;
    figureOf(line: Standing): string | number;
  }[];
  /** The figures leave no room for a name, and go under it. */
  isStacked: boolean;
}

const FIGURES: Record<string, (line: Standing) => string | number> = {
  P: ({ won, lost }) => won + lost,
  W: ({ won }) => won,
  L: ({ lost }) => lost,
  Games: ({ gamesFor, gamesAgainst }) => `${gamesFor}:${gamesAgainst}`,
  Pts: ({ points }) => points,
};

/** Any larger, and a long season's figures would not fit on one line of a small phone. */
export const MAX_FIGURE_SCALE = 1.3;
const DIGIT_WIDTH = 8.5;
const ROOMY_SCREEN = 375;
const NARROWEST_NAME = 72;
const BORDERS_AND_PADDING = 20;

/** Each column is as wide as its figures. */
export function useStandingsLayout(lines: Standing[]): StandingsLayout {
  const screen = useWindowDimensions();
  const digit = DIGIT_WIDTH * Math.min(screen.fontScale, MAX_FIGURE_SCALE);
  const padding = screen.width / screen.fontScale < ROOMY_SCREEN ? 7 : 11;
  const widthOf = (texts: (string | number)[]): number =>
    Math.max(2, ...texts.map((text) => String(text).length)) * digit + padding;

  const positionWidth = widthOf([lines.length]);
  const columns = Object.entries(FIGURES).map(([heading, figureOf]) => ({
    heading,
    figureOf,
    width: widthOf([heading, ...lines.map(figureOf)]),
  }));
  const roomForName = columns.reduce(
    (room, { width }) => room - width,
    screen.width - 2 * GUTTER - BORDERS_AND_PADDING - positionWidth,
  );
  return {
    positionWidth,
    columns,
    isStacked: roomForName < NARROWEST_NAME * screen.fontScale,
  };
}

export const spokenStanding = (line: Standing, viewerId: string): string =>
  [
    `${line.position}. ${nameOrYou(line, viewerId)}`,
    counted(line.points, "point"),
    `played ${line.won + line.lost}, won ${line.won}, lost ${line.lost}`,
    `games ${line.gamesFor} to ${line.gamesAgainst}`,
    line.isProvisional && "provisional",
    line.departure?.toLowerCase(),
  ]
    .filter(Boolean)
    .join(", ");
