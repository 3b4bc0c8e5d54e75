import type { ReactNode } from "react";
import type { Icon } from "phosphor-react-native";

import { palette } from "@edgeball/ui";

import { useIsCramped } from "../lib/room";
import { Text } from "./Text";
import { Touch } from "./Touch";

interface Props {
  name: string;
  icon: Icon;
  text: string;
  invalid?: boolean;
  onPress(): void;
}

/** Looks like a field, and opens a picker. */
export function PickerBox({
  name,
  icon: Icon,
  text,
  invalid,
  onPress,
}: Props): ReactNode {
  const isCramped = useIsCramped();
  return (
    <Touch
      label={`${name}, ${text}`}
      onPress={onPress}
      className={`min-h-13.5 flex-row items-center gap-2.5 border px-3.5 ${invalid ? "border-red" : "border-outline"}`}
    >
      {!isCramped && <Icon size={20} color={palette.muted} />}
      <Text className="shrink">{text}</Text>
    </Touch>
  );
}
