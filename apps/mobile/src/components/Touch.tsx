import type { ReactNode } from "react";
import { Pressable, type PressableProps } from "react-native";

export interface TouchProps extends Omit<PressableProps, "onPress"> {
  /** What a screen reader says. */
  label: string;
  onPress(): void;
}

/** Everything that can be pressed: it has a role and a label, and shows the press. */
export function Touch({
  label,
  onPress,
  className = "",
  ...props
}: TouchProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      {...props}
      className={`active:opacity-60 ${className}`}
    />
  );
}
