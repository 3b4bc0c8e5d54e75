import type { ReactNode } from "react";
import { View } from "react-native";

import { Row, type RowProps } from "./Row";

interface Props extends Pick<RowProps, "title" | "subtitle" | "icon"> {
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ value, onChange, ...row }: Props): ReactNode {
  const track = (
    <View
      className={`h-6.5 w-11 justify-center border px-0.75 ${value ? "items-end border-accent bg-accent" : "items-start border-outline"}`}
    >
      <View className={`size-4.5 ${value ? "bg-page" : "bg-muted"}`} />
    </View>
  );
  return (
    <Row
      {...row}
      role="switch"
      aria-checked={value}
      trailing={track}
      onPress={() => onChange(!value)}
    />
  );
}
