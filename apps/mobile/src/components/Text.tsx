import { Children, type ReactNode } from "react";
import { Text as NativeText, type TextProps } from "react-native";

import { keptTogether } from "../lib/words/text";

const SIZES = {
  xs: "text-xs",
  sm: "text-sm",
  base: "text-base",
  lg: "text-lg",
  xl: "text-xl",
  title: "text-title",
  display: "text-display",
};

const TONES = {
  ink: "text-ink",
  muted: "text-muted",
  page: "text-page",
  accent: "text-accent",
  blue: "text-blue",
  green: "text-green",
  red: "text-red",
  amber: "text-amber",
};
export type Tone = keyof typeof TONES;

interface Props extends TextProps {
  size?: keyof typeof SIZES;
  tone?: Tone;
  medium?: boolean;
}

export function Text({
  size = "base",
  tone = "ink",
  medium,
  className = "",
  children,
  ...props
}: Props): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...props}
      className={`${medium ? "font-plex-medium" : "font-plex"} ${SIZES[size]} ${TONES[tone]} ${className}`}
    >
      {Children.map(children, (child) =>
        typeof child === "string" ? keptTogether(child) : child,
      )}
    </NativeText>
  );
}
