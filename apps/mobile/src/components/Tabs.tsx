import type { ReactNode } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";

import type { Option } from "./Choice";
import { Text } from "./Text";
import { Touch } from "./Touch";

interface Props<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** Four tabs just fill it. */
const NARROWEST_SCREEN = 320;

/** Underlined tabs across the whole screen. */
export function Tabs<Value extends string>({
  options,
  value: current,
  onChange,
}: Props<Value>): ReactNode {
  const { width } = useWindowDimensions();
  const isFull = options.length > 3;
  return (
    <View className="border-b border-hairline">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow"
      >
        <View
          role="tablist"
          className={`grow flex-row px-5 ${isFull ? "justify-between gap-2" : "gap-7"}`}
        >
          {options.map(({ value, label }) => (
            <Touch
              key={label}
              role="tab"
              label={label}
              aria-selected={value === current}
              hitSlop={{ left: 8, right: 8 }}
              onPress={() => onChange(value)}
              className="min-h-12 justify-center"
            >
              <Text
                maxFontSizeMultiplier={
                  isFull ? Math.max(1, width / NARROWEST_SCREEN) : 2
                }
                medium={value === current}
                tone={value === current ? "ink" : "muted"}
              >
                {label}
              </Text>
              {value === current && (
                <View className="absolute right-0 bottom-0 left-0 h-0.75 bg-accent" />
              )}
            </Touch>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
