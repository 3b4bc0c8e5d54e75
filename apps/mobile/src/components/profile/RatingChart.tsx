import { useState, type ReactNode } from "react";
import { View, type GestureResponderEvent } from "react-native";
import Svg, {
  Circle,
  G,
  Line,
  Polygon,
  Polyline,
  Text as SvgText,
} from "react-native-svg";

import type { RatingStep } from "@edgeball/contract/matches";
import { fonts, palette, typeScale } from "@edgeball/ui";

import {
  chartPoints,
  ratingTicks,
  type ChartPoint,
} from "../../lib/matches/chart";
import { briefDate } from "../../lib/matches/words";
import { matchCount } from "../../lib/words/players";
import { dayName } from "../../lib/words/time";
import { Card } from "../Card";
import { RatingDelta } from "../matches/RatingDelta";
import { Section } from "../Section";
import { Text } from "../Text";

const HEIGHT = 148;
const MARGIN = { left: 40, right: 6, top: 8, bottom: 26 };
const LABEL = {
  fill: palette.muted,
  fontFamily: fonts.plex,
  fontSize: typeScale.xs[0],
};

const gapBetween = (points: ChartPoint[], width: number): number =>
  (width - MARGIN.left - MARGIN.right) / (points.length - 1);

interface PlotProps {
  points: ChartPoint[];
  width: number;
  touched?: number;
}

function Plot({ points, width, touched }: PlotProps): ReactNode {
  const ticks = ratingTicks(points.map(({ rating }) => rating));
  const [low, high] = [Math.min(...ticks), Math.max(...ticks)];
  const floor = HEIGHT - MARGIN.bottom;
  const last = points.length - 1;
  const x = (index: number): number =>
    MARGIN.left + index * gapBetween(points, width);
  const y = (rating: number): number =>
    floor - ((rating - low) / (high - low)) * (floor - MARGIN.top);
  const line = points
    .map(({ rating }, index) => `${x(index)},${y(rating)}`)
    .join(" ");

  return (
    <Svg width={width} height={HEIGHT}>
      {ticks.map((tick) => (
        <G key={tick}>
          <Line
            x1={x(0)}
            x2={x(last)}
            y1={y(tick)}
            y2={y(tick)}
            stroke={palette.hairline}
          />
          <SvgText {...LABEL} x={0} y={y(tick) + 4}>
            {tick}
          </SvgText>
        </G>
      ))}
      <Polygon
        points={`${x(0)},${floor} ${line} ${x(last)},${floor}`}
        fill={palette.accent}
        fillOpacity={0.08}
      />
      <Polyline
        points={line}
        fill="none"
        stroke={palette.accent}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      {touched !== undefined && (
        <Line
          x1={x(touched)}
          x2={x(touched)}
          y1={MARGIN.top}
          y2={floor}
          stroke={palette.outline}
        />
      )}
      {points.map(
        ({ rating }, index) =>
          index === (touched ?? last) && (
            <Circle
              key={index}
              cx={x(index)}
              cy={y(rating)}
              r={4.5}
              fill={palette.accent}
            />
          ),
      )}
      {points.map(
        (point, index) =>
          (index === 0 || index === last) && (
            <SvgText
              {...LABEL}
              key={index}
              x={x(index)}
              y={HEIGHT - 4}
              textAnchor={index === 0 ? "start" : "end"}
            >
              {briefDate(point.at)}
            </SvgText>
          ),
      )}
    </Svg>
  );
}

function ReadOut({
  point: { rating, change, at },
}: {
  point: ChartPoint;
}): ReactNode {
  return (
    <Text size="sm" tone="muted">
      <Text size="sm" medium>
        {rating}
      </Text>{" "}
      {change === null ? (
        "at the start"
      ) : (
        <RatingDelta size="sm" change={change} />
      )}{" "}
      · {dayName(at)}
    </Text>
  );
}

/** One step for each match. A finger on the line reads out the rating at that match. */
export function RatingChart({ history }: { history: RatingStep[] }): ReactNode {
  const [width, setWidth] = useState(0);
  const [touched, setTouched] = useState<number>();
  const points = chartPoints(history);
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last) return null;

  function follow({ nativeEvent }: GestureResponderEvent): void {
    const index = Math.round(
      (nativeEvent.locationX - MARGIN.left) / gapBetween(points, width),
    );
    setTouched(Math.min(points.length - 1, Math.max(0, index)));
  }

  const point = touched === undefined ? undefined : points[touched];
  const trend = (
    <Text size="sm" tone="muted">
      <RatingDelta size="sm" change={last.rating - first.rating} /> since{" "}
      {briefDate(first.at)}
    </Text>
  );
  return (
    <Section label="Rating" aside={point ? <ReadOut point={point} /> : trend}>
      <Card>
        <View
          accessible
          role="img"
          aria-label={`Rating chart: from ${first.rating} to ${last.rating} in ${matchCount(history.length)}`}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          onStartShouldSetResponder={() => true}
          onResponderGrant={follow}
          onResponderMove={follow}
          onResponderTerminate={() => setTouched(undefined)}
          style={{ height: HEIGHT }}
        >
          <View style={{ pointerEvents: "none" }}>
            {width > 0 && (
              <Plot points={points} width={width} touched={touched} />
            )}
          </View>
        </View>
      </Card>
    </Section>
  );
}
