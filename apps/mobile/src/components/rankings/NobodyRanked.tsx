import type { ReactNode } from "react";
import { router } from "expo-router";

import type { RankingScope } from "@edgeball/rules/rating";

import { openRecordMatch } from "../../lib/matches/actions";
import { Button } from "../Button";
import { HouseIcon, RankingIcon, UsersIcon } from "../icons";
import { Empty } from "../States";

interface Props {
  scope: RankingScope;
  areaName: string | null;
  onScope(scope: RankingScope): void;
}

export function NobodyRanked({ scope, areaName, onScope }: Props): ReactNode {
  const record = (
    <Button
      label="Record match"
      variant="secondary"
      onPress={openRecordMatch}
    />
  );
  if (scope === "friends") {
    return (
      <Empty
        icon={UsersIcon}
        title="No ranked friends yet"
        text="You and your friends are listed here after three rated matches each."
      >
        <Button label="Find friends" onPress={() => router.push("/friends")} />
        {record}
      </Empty>
    );
  }
  if (!areaName) {
    return (
      <Empty
        icon={HouseIcon}
        title="No neighbourhood chosen"
        text="If your town has neighbourhoods, make one your home area to join its ranking."
      >
        <Button label="Show my city" onPress={() => onScope("city")} />
        <Button
          label="Change home area"
          variant="secondary"
          onPress={() => router.push("/settings/profile")}
        />
      </Empty>
    );
  }
  return (
    <Empty
      icon={RankingIcon}
      title={`Nobody is ranked in ${areaName} yet`}
      text="Play three rated matches, and first place is yours."
    >
      <Button label="Find a game" onPress={() => router.navigate("/")} />
      {record}
    </Empty>
  );
}
