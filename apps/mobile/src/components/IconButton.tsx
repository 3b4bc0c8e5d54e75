import type { ReactNode } from "react";
import { View } from "react-native";
import type { Icon } from "phosphor-react-native";

import { palette, type ColorName } from "@edgeball/ui";

import { Badge } from "./Tag";
import { Touch } from "./Touch";

const LOOKS = {
  plain: ["size-11", "ink"],
  secondary: ["size-12 border border-edge bg-raised", "ink"],
  primary: ["size-12 bg-accent", "page"],
} satisfies Record<string, [string, ColorName]>;

interface Props {
  icon: Icon;
  label: string;
  onPress(): void;
  variant?: keyof typeof LOOKS;
  count?: number;
  filled?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  variant = "plain",
  count,
  filled,
  disabled,
}: Props): ReactNode {
  const [box, color] = LOOKS[variant];
  return (
    <Touch
      label={count ? `${label}, ${count} new` : label}
      onPress={onPress}
      disabled={disabled}
      className={`items-center justify-center ${box}`}
    >
      <Icon
        size={variant === "plain" ? 24 : 22}
        weight={filled ? "fill" : "regular"}
        color={palette[disabled ? "outline" : color]}
      />
      {count ? (
        <View className="absolute top-0.5 right-0">
          <Badge count={count} />
        </View>
      ) : null}
    </Touch>
  );
}
