import type { ReactNode } from "react";
import { View } from "react-native";

import type { Player } from "@edgeball/contract/profiles";
import type { Tournament } from "@edgeball/contract/tournaments";
import { FORMAT_NAMES } from "@edgeball/rules/tournaments";
import { palette } from "@edgeball/ui";

import { useMe } from "../../lib/auth/me";
import { useNow } from "../../lib/clock";
import { openScreen } from "../../lib/navigation";
import { fieldInWords } from "../../lib/tournaments/words";
import { dotted } from "../../lib/words/text";
import { dayAndTime, dayName } from "../../lib/words/time";
import { Avatar } from "../Avatar";
import { Card } from "../Card";
import { TrophyIcon } from "../icons";
import { Tag } from "../Tag";
import { Text } from "../Text";
import { Touch } from "../Touch";
import { statusTag } from "./status";

interface Props {
  tournament: Tournament;
}

const unbroken = (words: string): string => words.replaceAll(" ", "\u00a0");

function Champion({
  tournament,
  winner,
}: Props & { winner: Player }): ReactNode {
  const title = `${winner.id === useMe().id ? "You" : winner.displayName} won`;
  return (
    <Touch
      label={title}
      onPress={() => openScreen("player", winner.id)}
      className="flex-row items-center gap-3 border border-accent bg-accent-tint p-4"
    >
      <Avatar player={winner} />
      <View className="flex-1">
        <Text size="lg" medium numberOfLines={2}>
          {title}
        </Text>
        <Text size="sm" tone="muted">
          {dotted(dayName(tournament.startsAt), fieldInWords(tournament))}
        </Text>
      </View>
      <TrophyIcon size={36} weight="fill" color={palette.accent} />
    </Touch>
  );
}

/** When, where and how it stands. At the end, who won. */
export function TournamentHead({ tournament }: Props): ReactNode {
  const { startsAt, location, format, entrants, winnerId } = tournament;
  const now = useNow();
  const winner = entrants.find(({ id }) => id === winnerId);
  if (winner) return <Champion tournament={tournament} winner={winner} />;

  return (
    <Card className="gap-0.5">
      <View className="flex-row items-center justify-between gap-3">
        <Text medium className="shrink">
          {dayAndTime(startsAt)}
        </Text>
        <Tag {...statusTag(tournament, now)} />
      </View>
      <Text size="sm" tone="muted" numberOfLines={2}>
        {dotted(
          location.name,
          FORMAT_NAMES[format],
          unbroken(fieldInWords(tournament)),
        )}
      </Text>
    </Card>
  );
}
