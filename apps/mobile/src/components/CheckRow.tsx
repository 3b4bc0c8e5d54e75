import type { ReactNode } from "react";
import { View } from "react-native";

import { palette } from "@edgeball/ui";

import { CheckIcon } from "./icons";
import { Row, type RowProps } from "./Row";

interface Props extends Omit<RowProps, "trailing" | "selected"> {
  role: "radio" | "checkbox";
  checked: boolean;
}

function Box({ checked }: Pick<Props, "checked">): ReactNode {
  return (
    <View
      className={`size-6 items-center justify-center border ${checked ? "border-accent bg-accent" : "border-outline"}`}
    >
      {checked && <CheckIcon size={16} weight="bold" color={palette.page} />}
    </View>
  );
}

/** Has no box, which would say that several can be chosen. */
function Tick({ checked }: Pick<Props, "checked">): ReactNode {
  return (
    <View className="size-6">
      {checked && <CheckIcon size={24} weight="bold" color={palette.accent} />}
    </View>
  );
}

export function CheckRow({ checked, ...row }: Props): ReactNode {
  const Mark = row.role === "radio" ? Tick : Box;
  return (
    <Row
      {...row}
      aria-checked={checked}
      selected={checked}
      trailing={<Mark checked={checked} />}
    />
  );
}
