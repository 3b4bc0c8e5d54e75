import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import type { LeagueLine } from "@edgeball/contract/leagues";
import { GUTTER } from "@edgeball/ui";

import { useMe } from "../../lib/auth/me";
import { nameOrYou, spokenLine } from "../../lib/leagues/words";
import { openScreen } from "../../lib/navigation";
import { Text } from "../Text";
import { Touch } from "../Touch";

const FIGURES: Record<string, (line: LeagueLine) => string | number> = {
  P: ({ played }) => played,
  W: ({ won }) => won,
  L: ({ lost }) => lost,
  Games: ({ gamesFor, gamesAgainst }) => `${gamesFor}:${gamesAgainst}`,
  Pts: ({ points }) => points,
};

const DIGIT_WIDTH = 8.5;
/** Any larger, and a long season's figures would not fit on one line of a small phone. */
const MAX_FIGURE_SCALE = 1.3;
const ROOMY_SCREEN = 375;
const NARROWEST_NAME = 72;
const BORDERS_AND_PADDING = 20;

/** Each column is as wide as its figures. When they leave no room for a name, they go under it. */
export function Standings({ lines }: { lines: LeagueLine[] }): ReactNode {
  const me = useMe();
  const screen = useWindowDimensions();
  const digit = DIGIT_WIDTH * Math.min(screen.fontScale, MAX_FIGURE_SCALE);
  const padding = screen.width / screen.fontScale < ROOMY_SCREEN ? 7 : 11;
  const widthOf = (texts: (string | number)[]): number =>
    Math.max(2, ...texts.map((text) => String(text).length)) * digit + padding;

  const rank = { width: widthOf([lines.length]) };
  const columns = Object.entries(FIGURES).map(([heading, figureOf]) => ({
    heading,
    figureOf,
    width: widthOf([heading, ...lines.map(figureOf)]),
  }));
  const roomForName = columns.reduce(
    (room, { width }) => room - width,
    screen.width - 2 * GUTTER - BORDERS_AND_PADDING - rank.width,
  );
  const isStacked = roomForName < NARROWEST_NAME * screen.fontScale;
  const row = `pr-1.5 pl-3 ${isStacked ? "gap-0.5 py-2" : "flex-row items-center py-1"}`;
  const who = `flex-row items-center ${isStacked ? "" : "flex-1"}`;
  const figures = "flex-row items-center justify-end";

  const renderLine = (line: LeagueLine): ReactNode => (
    <Touch
      key={line.id}
      label={spokenLine(line, me.id)}
      onPress={() => openScreen("player", line.id)}
      className={`${row} min-h-11 border-t border-hairline ${line.id === me.id ? "bg-accent-tint" : ""}`}
    >
      <View className={who}>
        <Text
          size="sm"
          tone="muted"
          maxFontSizeMultiplier={MAX_FIGURE_SCALE}
          style={rank}
        >
          {line.position}
        </Text>
        <View className="flex-1">
          <Text
            size="sm"
            medium={isStacked}
            tone={line.isMember ? "ink" : "muted"}
            numberOfLines={1}
          >
            {nameOrYou(line, me.id)}
          </Text>
          {!line.isMember && (
            <Text size="xs" tone="muted">
              Has left
            </Text>
          )}
        </View>
      </View>
      <View className={figures}>
        {columns.map(({ heading, figureOf, width }) => (
          <Text
            key={heading}
            size="sm"
            medium={heading === "Pts"}
            tone={heading === "Pts" ? "accent" : "ink"}
            maxFontSizeMultiplier={MAX_FIGURE_SCALE}
            className="text-center"
            style={{ width }}
          >
            {figureOf(line)}
          </Text>
        ))}
        {line.isProvisional && (
          <Text size="sm" tone="amber" className="absolute -right-0.5">
            *
          </Text>
        )}
      </View>
    </Touch>
  );

  return (
    <View className="border border-hairline bg-card">
      <View aria-hidden className={`${row} min-h-10`}>
        <View className={who}>
          <Text size="xs" tone="muted" style={rank}>
            #
          </Text>
          <Text size="xs" tone="muted">
            Player
          </Text>
        </View>
        <View className={figures}>
          {columns.map(({ heading, width }) => (
            <Text
              key={heading}
              size="xs"
              tone="muted"
              maxFontSizeMultiplier={MAX_FIGURE_SCALE}
              className="text-center"
              style={{ width }}
            >
              {heading}
            </Text>
          ))}
        </View>
      </View>
      {lines.map(renderLine)}
    </View>
  );
}
