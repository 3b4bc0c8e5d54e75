import type { ReactNode } from "react";
import { View } from "react-native";

import { palette } from "@edgeball/ui";

import { WarningCircleIcon } from "./icons";
import { Text } from "./Text";

export interface SectionProps {
  label: string;
  /** Shown opposite the label. */
  aside?: ReactNode;
  hint?: string;
  error?: string;
  children?: ReactNode;
}

/** A labelled part of a screen or a form, with its hint or error below. */
export function Section({
  label,
  aside,
  hint,
  error,
  children,
}: SectionProps): ReactNode {
  return (
    <View className="gap-2">
      <View className="flex-row items-center justify-between gap-3">
        <Text size="sm" tone="muted" className="shrink">
          {label}
        </Text>
        {typeof aside === "string" ? (
          <Text size="sm" tone="muted">
            {aside}
          </Text>
        ) : (
          aside
        )}
      </View>
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <Text size="xs" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export function FieldError({ message }: { message: string }): ReactNode {
  return (
    <View role="alert" aria-live="polite" className="flex-row gap-1.5">
      <View className="pt-0.5">
        <WarningCircleIcon size={16} color={palette.red} />
      </View>
      <Text size="sm" tone="red" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
