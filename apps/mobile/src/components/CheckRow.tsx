import type { ReactNode } from "react";
import { View } from "react-native";

import { palette } from "@edgeball/ui";

import { CheckIcon } from "./icons";
import { Row, type RowProps } from "./Row";

interface Props extends Omit<RowProps, "trailing" | "selected"> {
  role: "radio" | "checkbox";
  checked: boolean;
}

export function CheckRow({ checked, ...row }: Props): ReactNode {
  const mark = (
    <View
      className={`size-6 items-center justify-center border ${checked ? "border-accent bg-accent" : "border-outline"}`}
    >
      {checked && <CheckIcon size={16} weight="bold" color={palette.page} />}
    </View>
  );
  return (
    <Row {...row} aria-checked={checked} selected={checked} trailing={mark} />
  );
}
