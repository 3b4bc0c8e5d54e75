import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";

import { FLOATING, palette } from "@edgeball/ui";

import type { Command } from "../lib/overlays";
import { useIsCramped } from "../lib/room";
import { useIsOnline } from "../lib/runtime/connectivity";
import { Text, type Tone } from "./Text";
import { Touch } from "./Touch";

const LOOKS = {
  primary: ["border-accent bg-accent", "page"],
  secondary: ["border-edge bg-raised", "ink"],
  destructive: ["border-red bg-red-tint", "red"],
  floating: ["border-ink bg-ink", "page"],
  disabled: ["border-hairline bg-page", "muted"],
} satisfies Record<string, [string, Tone]>;

const SIZES = {
  regular: "min-h-12 px-3",
  footer: "min-h-13.5 px-2",
  card: "min-h-11 px-2",
};

export interface ButtonProps extends Command {
  variant?: Exclude<keyof typeof LOOKS, "disabled">;
  size?: keyof typeof SIZES;
  /** For a screen reader, where the label alone is not enough. */
  spoken?: string;
  /** For a logo. Any other icon gives way to the label where room is short. */
  keepsIcon?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** Looks disabled while offline. A press still tries, and explains if it fails. */
  needsServer?: boolean;
  className?: string;
}

export function Button({
  label,
  icon: Icon,
  onPress,
  variant = "primary",
  size = "regular",
  spoken,
  keepsIcon,
  busy,
  disabled,
  needsServer,
  className = "",
}: ButtonProps): ReactNode {
  const isOnline = useIsOnline();
  const showsIcon = !useIsCramped() || keepsIcon;
  const [box, tone] =
    LOOKS[disabled || (needsServer && !isOnline) ? "disabled" : variant];
  return (
    <Touch
      label={spoken ?? label}
      onPress={onPress}
      disabled={disabled || busy}
      aria-busy={busy}
      style={variant === "floating" ? FLOATING : undefined}
      className={`flex-row items-center justify-center gap-2 border py-1 ${SIZES[size]} ${box} ${className}`}
    >
      {busy ? (
        <ActivityIndicator aria-hidden size="small" color={palette[tone]} />
      ) : (
        Icon && showsIcon && <Icon size={20} color={palette[tone]} />
      )}
      <Text size="sm" medium tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Touch>
  );
}

export function LinkButton({
  label,
  spoken = label,
  tone = "accent",
  onPress,
}: Command & { spoken?: string; tone?: Tone }): ReactNode {
  return (
    <Touch
      label={spoken}
      onPress={onPress}
      className="min-h-11 min-w-11 items-center justify-center"
    >
      <Text size="sm" medium tone={tone}>
        {label}
      </Text>
    </Touch>
  );
}
