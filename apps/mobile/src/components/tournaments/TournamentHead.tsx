import type { ReactNode } from "react";
import { View } from "react-native";

import type { Player } from "@edgeball/contract/profiles";
import type { Tournament } from "@edgeball/contract/tournaments";
import {
  entriesHaveClosed,
  FORMAT_NAMES,
  isOver,
  isUpcoming,
} from "@edgeball/rules/tournaments";
import { palette } from "@edgeball/ui";

import { useMe } from "../../lib/auth/me";
import { useNow } from "../../lib/clock";
import { nameOrYou } from "../../lib/matches/names";
import { openScreen } from "../../lib/navigation";
import { useIsCramped } from "../../lib/room";
import { useParticipant } from "../../lib/tournaments/queries";
import { fieldInWords } from "../../lib/tournaments/words";
import { rangeInWords } from "../../lib/words/players";
import { dotted } from "../../lib/words/text";
import { dayAndTime, dayName } from "../../lib/words/time";
import { Avatar } from "../Avatar";
import { Card } from "../Card";
import { TrophyIcon, WarningCircleIcon } from "../icons";
import { Note } from "../Note";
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
  const isCramped = useIsCramped();
  const title = `${nameOrYou(winner, useMe().id)} won`;
  return (
    <Touch
      label={title}
      onPress={() => openScreen("player", winner.id)}
      className="flex-row items-center gap-3 border border-accent bg-accent-tint p-4"
    >
      {!isCramped && <Avatar player={winner} />}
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

function factLines(tournament: Tournament, now: Date): string[] {
  const { location, format, status, entryDeadline } = tournament;
  const field = dotted(
    FORMAT_NAMES[format],
    unbroken(fieldInWords(tournament)),
  );
  if (!isUpcoming(status)) return [dotted(location.name, field)];
  const range = rangeInWords(tournament);
  const lines = [
    location.name,
    dotted(
      tournament.visibility === "private" && "Private",
      field,
      range && unbroken(range),
    ),
  ];
  return entriesHaveClosed(tournament, now)
    ? lines
    : [...lines, `Entry deadline: ${unbroken(dayAndTime(entryDeadline))}`];
}

/** When, where and how it stands. At the end, who won. */
export function TournamentHead({
  tournament,
  onMove,
}: Props & { onMove(): void }): ReactNode {
  const { startsAt, entrants, winnerId, location, status } = tournament;
  const { isOrganiser } = useParticipant(tournament);
  const now = useNow();
  const winner = entrants.find(({ id }) => id === winnerId);
  if (winner) return <Champion tournament={tournament} winner={winner} />;

  return (
    <Card className="gap-0.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text medium>{dayAndTime(startsAt)}</Text>
        <Tag {...statusTag(tournament, now)} />
      </View>
      {factLines(tournament, now).map((line) => (
        <Text key={line} size="sm" tone="muted" numberOfLines={3}>
          {line}
        </Text>
      ))}
      {location.status === "hidden" && !isOver(status) && (
        <View className="pt-2">
          <Note
            icon={WarningCircleIcon}
            color="amber"
            text="This table was taken off the map."
            action={
              isOrganiser ? { label: "Move", onPress: onMove } : undefined
            }
          />
        </View>
      )}
    </Card>
  );
}
