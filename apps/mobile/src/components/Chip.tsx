import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import type { Icon } from "phosphor-react-native";

import { palette } from "@edgeball/ui";

import { useIsCramped } from "../lib/room";
import { Text } from "./Text";
import { Touch, type TouchProps } from "./Touch";

interface Props extends TouchProps {
  icon?: Icon;
  /** A second, smaller line. */
  detail?: string;
  selected?: boolean;
  iconOnly?: boolean;
  /** Shares a row with its neighbours: equally, or by its label where room is short. */
  fill?: boolean;
}

export function Chip({
  label,
  icon: Icon,
  detail,
  selected,
  iconOnly,
  fill,
  ...touch
}: Props): ReactNode {
  const share = useIsCramped() ? "grow px-0.5" : "flex-1 px-1";
  const look = selected
    ? "border-accent bg-accent-tint"
    : "border-edge bg-card";
  return (
    <Touch
      {...touch}
      label={detail ? `${label}, ${detail}` : label}
      hitSlop={2}
      className={`min-h-10 items-center justify-center border ${detail === undefined ? "py-1" : "py-2"} ${fill ? share : "px-3"} ${look}`}
    >
      <View className="max-w-full flex-row items-center gap-1.5">
        {Icon && <Icon size={iconOnly ? 20 : 16} color={palette.ink} />}
        {!iconOnly && (
          <Text size="sm" className="shrink text-center">
            {label}
          </Text>
        )}
      </View>
      {detail !== undefined && (
        <Text size="xs" tone="muted" className="min-h-4 text-center">
          {detail}
        </Text>
      )}
    </Touch>
  );
}

/** A row of chips that scrolls sideways when it must. */
export function ChipStrip({ children }: { children: ReactNode }): ReactNode {
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-5 py-0.5"
      >
        {children}
      </ScrollView>
    </View>
  );
}
