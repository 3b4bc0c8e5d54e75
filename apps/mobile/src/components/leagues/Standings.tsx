import type { ReactNode } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";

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
const ROOMY_SCREEN = 375;
const NARROWEST_NAME = 88;
const BORDERS = 2;
const ROW = "flex-row items-center pr-1.5 pl-3";

/** Each column is as wide as its figures. Only when they leave no room for a name does the table scroll sideways. */
export function Standings({ lines }: { lines: LeagueLine[] }): ReactNode {
  const me = useMe();
  const screen = useWindowDimensions();
  const padding = screen.width / screen.fontScale < ROOMY_SCREEN ? 7 : 11;
  const widthOf = (texts: (string | number)[]): number =>
    Math.max(2, ...texts.map((text) => String(text).length)) *
      DIGIT_WIDTH *
      screen.fontScale +
    padding;

  const rank = { width: widthOf([lines.length]) };
  const columns = Object.entries(FIGURES).map(([heading, figureOf]) => ({
    heading,
    figureOf,
    width: widthOf([heading, ...lines.map(figureOf)]),
  }));
  const width = Math.max(
    screen.width - 2 * GUTTER - BORDERS,
    columns.reduce(
      (sum, column) => sum + column.width,
      rank.width + NARROWEST_NAME * screen.fontScale,
    ),
  );

  const renderLine = (line: LeagueLine): ReactNode => (
    <Touch
      key={line.id}
      label={spokenLine(line, me.id)}
      onPress={() => openScreen("player", line.id)}
      className={`${ROW} min-h-11 border-t border-hairline py-1 ${line.id === me.id ? "bg-accent-tint" : ""}`}
    >
      <Text size="sm" tone="muted" style={rank}>
        {line.position}
      </Text>
      <View className="flex-1">
        <Text
          size="sm"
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
      {columns.map(({ heading, figureOf, width }) => (
        <Text
          key={heading}
          size="sm"
          medium={heading === "Pts"}
          tone={heading === "Pts" ? "accent" : "ink"}
          className="text-center"
          style={{ width }}
        >
          {figureOf(line)}
        </Text>
      ))}
      {line.isProvisional && (
        <Text size="sm" tone="amber" className="absolute right-1">
          *
        </Text>
      )}
    </Touch>
  );

  return (
    <View className="border border-hairline bg-card">
      <ScrollView horizontal bounces={false}>
        <View style={{ width }}>
          <View aria-hidden className={`${ROW} min-h-10`}>
            <Text size="xs" tone="muted" style={rank}>
              #
            </Text>
            <Text size="xs" tone="muted" className="flex-1">
              Player
            </Text>
            {columns.map(({ heading, width }) => (
              <Text
                key={heading}
                size="xs"
                tone="muted"
                className="text-center"
                style={{ width }}
              >
                {heading}
              </Text>
            ))}
          </View>
          {lines.map(renderLine)}
        </View>
      </ScrollView>
    </View>
  );
}
