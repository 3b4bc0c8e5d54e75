import { useState, type ReactNode, type Ref } from "react";
import { TextInput, View, type TextInputProps } from "react-native";

import { palette } from "@edgeball/ui";

import type { Search } from "../lib/search";
import { IconButton } from "./IconButton";
import { MagnifyingGlassIcon, XIcon } from "./icons";
import { Section, type SectionProps } from "./Section";

interface BoxProps extends TextInputProps {
  label: string;
  invalid?: boolean;
  compact?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextBox({
  label,
  invalid,
  compact,
  leading,
  trailing,
  ...input
}: BoxProps): ReactNode {
  const [hasFocus, setHasFocus] = useState(false);
  const outline = hasFocus ? "border-ink" : "border-outline";
  return (
    <View
      className={`flex-row items-center gap-3 border bg-page pl-4 ${trailing ? "pr-1" : "pr-4"} ${invalid ? "border-red" : outline}`}
    >
      {leading}
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={2}
        keyboardAppearance="dark"
        placeholderTextColor={palette.muted}
        selectionColor={palette.accent}
        {...input}
        onFocus={() => setHasFocus(true)}
        onBlur={() => setHasFocus(false)}
        className={`max-h-36 min-w-0 flex-1 px-0 font-plex text-[16px] text-ink ${compact ? "min-h-11.5 py-3" : "min-h-13 py-3.75"}`}
      />
      {trailing}
    </View>
  );
}

export function TextField({
  label,
  aside,
  hint,
  error,
  ...input
}: SectionProps & TextInputProps): ReactNode {
  return (
    <Section label={label} aside={aside} hint={hint} error={error}>
      <TextBox label={label} invalid={Boolean(error)} {...input} />
    </Section>
  );
}

export function SearchBox({
  label,
  search,
  autoFocus,
}: {
  label: string;
  search: Search;
  autoFocus?: boolean;
}): ReactNode {
  return (
    <TextBox
      label={label}
      placeholder={label}
      value={search.text}
      onChangeText={search.setText}
      autoFocus={autoFocus}
      autoCorrect={false}
      maxLength={100}
      enterKeyHint="search"
      leading={<MagnifyingGlassIcon size={22} color={palette.muted} />}
      trailing={
        search.text ? (
          <IconButton
            icon={XIcon}
            label="Clear search"
            onPress={() => search.setText("")}
          />
        ) : null
      }
    />
  );
}
