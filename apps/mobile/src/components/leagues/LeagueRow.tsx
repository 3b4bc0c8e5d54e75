import type { ReactNode } from "react";
import { View } from "react-native";

import type { LeagueSummary } from "@edgeball/contract/leagues";
import { MIN_LEAGUE_MEMBERS } from "@edgeball/rules/leagues";
import { counted } from "@edgeball/rules/text";

import { openScreen } from "../../lib/navigation";
import { useIsCramped } from "../../lib/room";
import { dotted } from "../../lib/words/text";
import { IconAvatar } from "../Avatar";
import { RankingIcon } from "../icons";
import { Row } from "../Row";
import { Text } from "../Text";

export function LeagueRow({
  league: { id, name, memberCount, played, points },
}: {
  league: LeagueSummary;
}): ReactNode {
  const isCramped = useIsCramped();
  const subtitle =
    memberCount < MIN_LEAGUE_MEMBERS
      ? "Waiting for players"
      : dotted(counted(memberCount, "member"), played && `${played} played`);
  return (
    <Row
      title={name}
      subtitle={subtitle}
      spoken={`${name}, ${subtitle}, ${counted(points, "point")}`}
      leading={!isCramped && <IconAvatar icon={RankingIcon} color="accent" />}
      trailing={
        <View className="items-center">
          <Text size="lg" medium tone="accent">
            {points}
          </Text>
          <Text size="xs" tone="muted" className="-mt-1">
            pts
          </Text>
        </View>
      }
      onPress={() => openScreen("league", id)}
    />
  );
}
