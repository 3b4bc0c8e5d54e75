import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import type { Icon } from "phosphor-react-native";

import { Refusal } from "@edgeball/contract/errors";
import { palette, type ColorName } from "@edgeball/ui";

import { causeOf } from "../lib/action";
import { goBack } from "../lib/navigation";
import { useIsShort } from "../lib/room";
import { useIsOnline } from "../lib/runtime/connectivity";
import { Button } from "./Button";
import { WarningCircleIcon, WifiSlashIcon } from "./icons";
import { Skeleton, type SkeletonProps } from "./Skeleton";
import { Text } from "./Text";

interface EmptyProps {
  icon: Icon;
  color?: ColorName;
  title: string;
  text: string;
  /** What to do next. */
  children?: ReactNode;
}

export function Empty({
  icon: Icon,
  color = "accent",
  title,
  text,
  children,
}: EmptyProps): ReactNode {
  const isShort = useIsShort();
  return (
    <View className={`gap-5 ${isShort ? "py-4" : "py-12"}`}>
      <View className={`items-center gap-2 ${isShort ? "" : "px-5"}`}>
        <View className="pb-2">
          <Icon size={isShort ? 40 : 56} color={palette[color]} />
        </View>
        <Text size="xl" medium className="text-center">
          {title}
        </Text>
        <Text tone="muted" className="text-center">
          {text}
        </Text>
      </View>
      {children && <View className="gap-2.5">{children}</View>}
    </View>
  );
}

export interface Loadable<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch(): unknown;
}

/** What stands in for content that is not there yet: offline, an error, or its shape. */
export function Unloaded({
  query,
  skeleton,
}: {
  query: Loadable<unknown>;
  skeleton?: SkeletonProps;
}): ReactNode {
  const { error } = query;
  if (!useIsOnline()) {
    return (
      <Empty
        icon={WifiSlashIcon}
        color="amber"
        title="You're offline"
        text="It loads once you reconnect."
      />
    );
  }
  if (!error) return <Skeleton {...skeleton} />;

  const isMissing = error instanceof Refusal && error.code === "NOT_FOUND";
  return (
    <Empty
      icon={WarningCircleIcon}
      color={isMissing ? "muted" : "red"}
      title={isMissing ? "Nothing here" : "That didn't load"}
      text={causeOf(error)}
    >
      <Button
        variant="secondary"
        label={isMissing ? "Go back" : "Retry"}
        onPress={isMissing ? goBack : query.refetch}
      />
    </Empty>
  );
}

interface LoadedProps<Data> {
  query: Loadable<Data>;
  skeleton?: SkeletonProps;
  children(data: Data): ReactNode;
}

/** The rest of a screen, once its query has data. */
export function Loaded<Data>({
  query,
  skeleton = { count: 3, height: 132 },
  children,
}: LoadedProps<Data>): ReactNode {
  const isWithdrawn =
    query.error instanceof Refusal && query.error.code === "NOT_FOUND";
  if (query.data !== undefined && !isWithdrawn) return children(query.data);

  const standIn = <Unloaded query={query} skeleton={skeleton} />;
  // A shape may be cut off, but not an error's button.
  return query.error ? (
    <ScrollView
      className="flex-1"
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="px-5 pt-3"
    >
      {standIn}
    </ScrollView>
  ) : (
    <View className="flex-1 overflow-hidden px-5 pt-3">{standIn}</View>
  );
}
