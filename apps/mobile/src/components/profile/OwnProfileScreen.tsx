import type { ReactNode } from "react";
import { router } from "expo-router";

import { useMe } from "../../lib/auth/me";
import { homeArea } from "../../lib/words/places";
import { Button } from "../Button";
import { IconButton } from "../IconButton";
import { GearSixIcon } from "../icons";
import { Body, TabScreen } from "../Screen";
import { IdentityCard } from "./IdentityCard";

export function OwnProfileScreen(): ReactNode {
  const me = useMe();
  return (
    <TabScreen
      title="Profile"
      corner={
        <IconButton
          icon={GearSixIcon}
          label="Settings"
          onPress={() => router.push("/settings")}
        />
      }
    >
      <Body>
        <IdentityCard
          player={me}
          area={homeArea(me)}
          figures={[
            ["Rating", me.rating],
            ["Rated matches", me.ratedMatches],
          ]}
        />
        <Button
          label="Friends"
          variant="secondary"
          onPress={() => router.push("/friends")}
        />
      </Body>
    </TabScreen>
  );
}
