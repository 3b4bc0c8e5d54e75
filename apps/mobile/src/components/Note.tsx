import type { ReactNode } from "react";
import { View } from "react-native";
import type { Icon } from "phosphor-react-native";

import { palette, type ColorName } from "@edgeball/ui";

import type { Command } from "../lib/overlays";
import { LinkButton } from "./Button";
import { Text } from "./Text";

interface Props {
  icon: Icon;
  color?: ColorName;
  text: string;
  action?: Command;
}

/** Something to know, in a box among the content. */
export function Note({
  icon: Icon,
  color = "muted",
  text,
  action,
}: Props): ReactNode {
  return (
    <View className="min-h-11.5 flex-row items-center gap-2.5 border border-hairline bg-card px-3.5">
      <Icon size={20} color={palette[color]} />
      <Text size="sm" className="flex-1 py-2.5">
        {text}
      </Text>
      {action && <LinkButton {...action} />}
    </View>
  );
}

/** A passing state, in a strip across the screen. */
export function StatusStrip({
  icon: Icon,
  text,
}: Pick<Props, "icon" | "text">): ReactNode {
  return (
    <View
      role="status"
      aria-live="polite"
      className="flex-row items-center justify-center gap-2 bg-amber-tint px-5 py-1.5"
    >
      <Icon size={16} color={palette.amber} />
      <Text size="xs" medium tone="amber" className="shrink">
        {text}
      </Text>
    </View>
  );
}
