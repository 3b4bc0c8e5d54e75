import type { ReactNode } from "react";
import { Tabs } from "expo-router/js-tabs";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { fonts, palette } from "@edgeball/ui";

import {
  MapTrifoldIcon,
  PingPongIcon,
  RankingIcon,
  TrophyIcon,
  UserIcon,
} from "../icons";

const TABS = [
  { name: "map", title: "Map", Icon: MapTrifoldIcon },
  { name: "index", title: "Play", Icon: PingPongIcon },
  { name: "rankings", title: "Rankings", Icon: RankingIcon },
  { name: "events", title: "Events", Icon: TrophyIcon },
  { name: "profile", title: "Profile", Icon: UserIcon },
];

export function HomeTabs(): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs
      initialRouteName="index"
      backBehavior="initialRoute"
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: palette.accent,
        tabBarInactiveTintColor: palette.muted,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: "below-icon",
        tabBarLabelStyle: {
          fontFamily: fonts.plex,
          fontWeight: "400",
          fontSize: 12,
          lineHeight: 16,
        },
        tabBarStyle: { height: 60 + bottom, paddingTop: 2, borderTopWidth: 1 },
      }}
    >
      {TABS.map(({ name, title, Icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarIcon: ({ focused }) => (
              <Icon
                size={24}
                weight={focused ? "fill" : "regular"}
                color={focused ? palette.accent : palette.muted}
              />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
