import type { ReactNode } from "react";
import { View } from "react-native";

import { useMe } from "../../lib/auth/me";
import {
  MAX_FIGURE_SCALE,
  spokenStanding,
  type Standing,
  type StandingsLayout,
} from "../../lib/events/standings";
import { nameOrYou } from "../../lib/matches/names";
import { openScreen } from "../../lib/navigation";
import { Text } from "../Text";
import { Touch } from "../Touch";

interface Props {
  layout: StandingsLayout;
}

const FIGURES = "flex-row items-center justify-end";

const classesOf = ({
  isStacked,
}: StandingsLayout): Record<"row" | "who", string> => ({
  row: `border-x border-b border-hairline pr-1.5 pl-3 ${isStacked ? "gap-0.5 py-2" : "flex-row items-center py-1"}`,
  who: `flex-row items-center ${isStacked ? "" : "flex-1"}`,
});

export function StandingsHeading({ layout }: Props): ReactNode {
  const { row, who } = classesOf(layout);
  return (
    <View aria-hidden className={`${row} min-h-10 border-t bg-card`}>
      {!layout.isStacked && (
        <View className={who}>
          <Text size="xs" tone="muted" style={{ width: layout.positionWidth }}>
            #
          </Text>
          <Text size="xs" tone="muted">
            Player
          </Text>
        </View>
      )}
      <View className={`${FIGURES} min-h-5.5`}>
        {layout.columns.map(({ heading, width }) => (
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
  );
}

export function StandingsLine({
  layout,
  line,
}: Props & { line: Standing }): ReactNode {
  const me = useMe();
  const { row, who } = classesOf(layout);
  return (
    <Touch
      label={spokenStanding(line, me.id)}
      onPress={() => openScreen("player", line.id)}
      className={`${row} min-h-11 ${line.id === me.id ? "bg-accent-tint" : "bg-card"}`}
    >
      <View className={who}>
        <Text
          size="sm"
          tone="muted"
          maxFontSizeMultiplier={MAX_FIGURE_SCALE}
          style={{ width: layout.positionWidth }}
        >
          {line.position}
        </Text>
        <View className="flex-1">
          <Text
            size="sm"
            medium={layout.isStacked}
            tone={line.departure ? "muted" : "ink"}
            numberOfLines={1}
          >
            {nameOrYou(line, me.id)}
          </Text>
          {line.departure ? (
            <Text size="xs" tone="muted">
              {line.departure}
            </Text>
          ) : null}
        </View>
      </View>
      <View className={FIGURES}>
        {layout.columns.map(({ heading, figureOf, width }) => (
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
}
