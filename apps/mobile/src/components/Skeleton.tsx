import { Fragment, type ReactNode } from "react";
import { View } from "react-native";

const TWO_LINES = (
  <View className="flex-1 gap-2">
    <View className="h-3.5 w-1/2 bg-raised" />
    <View className="h-3 w-1/3 bg-raised" />
  </View>
);

const TWO_TILES = (
  <View className="flex-row gap-2.5">
    <View className="h-15 flex-1 bg-card" />
    <View className="h-15 flex-1 bg-card" />
  </View>
);

const TABLE = (
  <View className="gap-0.5">
    {Array.from({ length: 7 }, (_, row) => (
      <View key={row} className="h-10 bg-card" />
    ))}
  </View>
);

const PIECES = {
  text: (
    <View className="gap-3 pt-1 pb-5">
      <View className="h-4.5 w-1/2 bg-raised" />
      <View className="h-3 bg-card" />
      <View className="h-3 bg-card" />
      <View className="h-3 w-2/3 bg-card" />
    </View>
  ),
  form: (
    <View className="gap-3 pt-1 pb-2.5">
      <View className="h-3 w-1/3 bg-raised" />
      <View className="h-13.5 bg-card" />
    </View>
  ),
  chat: (
    <>
      <View className="h-14 w-2/3 bg-card" />
      <View className="h-14 w-1/2 self-end bg-raised" />
    </>
  ),
};

/** Each stands for a whole screen. */
const SCREENS = {
  league: (
    <>
      <View className="mb-2.5 h-3 w-2/3 self-center bg-raised" />
      {TWO_TILES}
      <View className="mt-2.5 h-3 w-1/4 bg-raised" />
      {TABLE}
    </>
  ),
  tournament: (
    <>
      <View className="flex-row bg-card px-4 py-5">{TWO_LINES}</View>
      <View className="my-2.5 flex-row gap-6">
        <View className="h-4 w-16 bg-raised" />
        <View className="h-4 w-16 bg-card" />
        <View className="h-4 w-16 bg-card" />
      </View>
      {TABLE}
    </>
  ),
  detail: (
    <>
      <View className="flex-row items-center gap-4">
        <View className="size-16 rounded-full bg-raised" />
        {TWO_LINES}
      </View>
      <View className="my-2.5 h-36 bg-card" />
      {TWO_TILES}
      {TWO_TILES}
    </>
  ),
};

const SHAPES = { ...PIECES, ...SCREENS };

function CardShape({ height }: { height?: number }): ReactNode {
  return (
    <View
      className="justify-between border border-hairline bg-card px-4 py-3"
      style={{ height }}
    >
      <View className="flex-row items-center gap-3">
        <View className="size-9 rounded-full bg-raised" />
        {TWO_LINES}
      </View>
      {height ? <View className="h-1/3 bg-raised" /> : null}
    </View>
  );
}

export interface SkeletonProps {
  /** Left out, the shapes are rows, or cards of the given `height`. */
  shape?: keyof typeof SHAPES;
  count?: number;
  height?: number;
}

export function Skeleton({
  shape,
  count = shape && shape in SCREENS ? 1 : 5,
  height,
}: SkeletonProps): ReactNode {
  return (
    <View role="progressbar" aria-label="Loading" className="gap-2.5">
      {Array.from({ length: count }, (_, index) => (
        <Fragment key={index}>
          {shape ? SHAPES[shape] : <CardShape height={height} />}
        </Fragment>
      ))}
    </View>
  );
}
