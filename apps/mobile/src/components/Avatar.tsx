import type { ReactNode } from "react";
import { View } from "react-native";
import { Image } from "expo-image";
import type { Icon } from "phosphor-react-native";

import type { Player } from "@edgeball/contract/profiles";
import { avatarTints, palette, type ColorName } from "@edgeball/ui";

import { useDevice } from "../lib/runtime/hooks";
import { Text } from "./Text";

const TYPE_SIZES = { 36: "sm", 44: "base", 64: "xl", 96: "title" } as const;
type Size = keyof typeof TYPE_SIZES;

const circle = (size: Size) => ({
  width: size,
  height: size,
  borderRadius: size / 2,
});

function initialsOf(name: string): string {
  const [first = "", ...others] = name
    .trim()
    .split(/\s+/)
    .map(([letter]) => letter);
  return `${first}${others.at(-1) ?? ""}`.toUpperCase();
}

const tintOf = (id: string): string | undefined =>
  avatarTints[
    [...id].reduce((sum, character) => sum + character.charCodeAt(0), 0) %
      avatarTints.length
  ];

export function Avatar({
  player,
  size = 44,
}: {
  player: Pick<Player, "id" | "displayName" | "photoUrl">;
  size?: Size;
}): ReactNode {
  const { serverUrl } = useDevice();
  if (player.photoUrl) {
    return (
      <Image
        source={new URL(player.photoUrl, serverUrl).href}
        recyclingKey={player.id}
        accessibilityLabel=""
        style={circle(size)}
      />
    );
  }
  return (
    <View
      aria-hidden
      className="items-center justify-center"
      style={{ ...circle(size), backgroundColor: tintOf(player.id) }}
    >
      <Text size={TYPE_SIZES[size]} medium allowFontScaling={false}>
        {initialsOf(player.displayName)}
      </Text>
    </View>
  );
}

/** Stands where an avatar would, for a group or a thing. */
export function IconAvatar({
  icon: Icon,
  size = 44,
  color = "muted",
}: {
  icon: Icon;
  size?: Size;
  color?: ColorName;
}): ReactNode {
  return (
    <View
      className="items-center justify-center bg-raised"
      style={circle(size)}
    >
      <Icon size={size / 2} color={palette[color]} />
    </View>
  );
}
