import type { ReactNode } from "react";
import { View } from "react-native";

import { useMe } from "../lib/auth/me";
import { goBack } from "../lib/navigation";
import { IconButton } from "./IconButton";
import { CaretLeftIcon, DotsThreeVerticalIcon } from "./icons";
import { Text } from "./Text";

function RatingPill(): ReactNode {
  const { rating } = useMe();
  return (
    <View className="ml-2 rounded-full border border-hairline bg-card px-3 py-1">
      <Text size="sm" medium maxFontSizeMultiplier={1.2}>
        {rating}{" "}
        <Text size="sm" medium tone="accent" maxFontSizeMultiplier={1.2}>
          ELO
        </Text>
      </Text>
    </View>
  );
}

export interface TabHeaderProps {
  title: string;
  /** Before the rating pill. */
  actions?: ReactNode;
  /** After it, in the corner. */
  corner?: ReactNode;
}

export function TabHeader({
  title,
  actions,
  corner,
}: TabHeaderProps): ReactNode {
  return (
    <View
      className={`min-h-14 flex-row items-center pt-2 pl-5 ${corner ? "pr-2.5" : "pr-5"}`}
    >
      <Text
        size="title"
        medium
        role="heading"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        className="flex-1"
      >
        {title}
      </Text>
      {actions}
      <RatingPill />
      {corner}
    </View>
  );
}

export interface DetailHeaderProps {
  title: ReactNode;
  action?: ReactNode;
  onBack?(): void;
}

export function DetailHeader({
  title,
  action,
  onBack = goBack,
}: DetailHeaderProps): ReactNode {
  return (
    <View className="min-h-15 flex-row items-center gap-1 px-2.5 pt-2 pb-1">
      <IconButton icon={CaretLeftIcon} label="Back" onPress={onBack} />
      {typeof title === "string" ? (
        <Text
          size="xl"
          medium
          role="heading"
          numberOfLines={1}
          className="flex-1 py-0.5 text-center"
        >
          {title}
        </Text>
      ) : (
        <View className="flex-1">{title}</View>
      )}
      <View className="min-w-11">{action}</View>
    </View>
  );
}

export function MenuButton({
  label = "More",
  onPress,
}: {
  label?: string;
  onPress(): void;
}): ReactNode {
  return (
    <IconButton icon={DotsThreeVerticalIcon} label={label} onPress={onPress} />
  );
}
