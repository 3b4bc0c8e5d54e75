import type { ReactNode } from "react";
import { View } from "react-native";
import type { Icon } from "phosphor-react-native";

import { palette, type ColorName } from "@edgeball/ui";

import { useIsCramped } from "../lib/room";
import { CaretRightIcon } from "./icons";
import { Text, type Tone } from "./Text";
import { Touch, type TouchProps } from "./Touch";

export interface RowProps extends Pick<TouchProps, "role" | "aria-checked"> {
  title: string;
  subtitle?: string | null;
  subtitleLines?: number;
  tone?: Tone;
  icon?: Icon;
  iconColor?: ColorName;
  leading?: ReactNode;
  /** Inside the pressable part. A caret, unless there are `actions`. */
  trailing?: ReactNode;
  /** Controls of their own, beside the pressable part, or below it where they would crowd it. */
  actions?: ReactNode;
  spoken?: string;
  selected?: boolean;
  onPress(): void;
}

export function Row({
  title,
  subtitle,
  subtitleLines = 4,
  tone,
  icon: Icon,
  iconColor = "muted",
  leading,
  trailing,
  actions,
  spoken,
  selected,
  ...touch
}: RowProps): ReactNode {
  const caret = !useIsCramped() && !actions && (
    <CaretRightIcon size={18} color={palette.muted} />
  );
  return (
    <View
      className={`flex-row flex-wrap items-center justify-end border ${selected ? "border-accent bg-accent-tint" : "border-hairline bg-card"}`}
    >
      <Touch
        {...touch}
        label={spoken ?? (subtitle ? `${title}, ${subtitle}` : title)}
        className={`flex-1 flex-row items-center gap-3 py-2 pl-4 ${actions ? "min-w-46 pr-1" : "pr-4"} ${subtitle ? "min-h-15.5" : "min-h-12"}`}
      >
        {Icon ? <Icon size={24} color={palette[iconColor]} /> : leading}
        <View className="flex-1">
          <Text tone={tone} numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text size="sm" tone="muted" numberOfLines={subtitleLines}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {trailing === undefined ? caret : trailing}
      </Touch>
      {actions && (
        <View className="flex-row items-center gap-1 py-2 pr-2">{actions}</View>
      )}
    </View>
  );
}
