import type { ReactNode } from "react";
import { View } from "react-native";

import type { TournamentSummary } from "@edgeball/contract/tournaments";
import { FORMAT_NAMES, isOver } from "@edgeball/rules/tournaments";

import { useMe } from "../../lib/auth/me";
import { useNow } from "../../lib/clock";
import { openScreen } from "../../lib/navigation";
import { useDistanceTo } from "../../lib/position";
import { fieldInWords } from "../../lib/tournaments/words";
import { distanceInWords } from "../../lib/words/places";
import { rangeInWords } from "../../lib/words/players";
import { dotted } from "../../lib/words/text";
import { dayAndTime } from "../../lib/words/time";
import { Tag } from "../Tag";
import { Text } from "../Text";
import { Touch } from "../Touch";
import { statusTag } from "./status";

function partIn(tournament: TournamentSummary, myId: string): string | null {
  if (tournament.winnerId === myId) return "You won";
  if (isOver(tournament.status)) return null;
  if (tournament.organiserId === myId) return "You organise";
  return tournament.myEntry === "entered" ? "You're in" : null;
}

export function TournamentRow({
  tournament,
}: {
  tournament: TournamentSummary;
}): ReactNode {
  const { id, name, location, startsAt, format, visibility } = tournament;
  const tag = statusTag(tournament, useNow());
  const part = partIn(tournament, useMe().id);
  const whenAndWhere = dotted(
    dayAndTime(startsAt),
    location.name,
    distanceInWords(useDistanceTo(location)),
  );
  const what = dotted(
    visibility === "private" && "Private",
    FORMAT_NAMES[format],
    fieldInWords(tournament),
    rangeInWords(tournament),
  );

  return (
    <Touch
      label={`${name}, ${dotted(tag.label, whenAndWhere, what, part)}`}
      onPress={() => openScreen("tournament", id)}
      className="gap-1 border border-hairline bg-card px-4 py-3"
    >
      <View className="flex-row items-start gap-3">
        <Text medium numberOfLines={2} className="flex-1">
          {name}
        </Text>
        <Tag {...tag} />
      </View>
      <Text size="sm" tone="muted" numberOfLines={2}>
        {whenAndWhere}
      </Text>
      <View className="flex-row items-end gap-3">
        <Text size="sm" tone="muted" className="flex-1">
          {what}
        </Text>
        {part ? (
          <Text size="sm" medium tone="accent">
            {part}
          </Text>
        ) : null}
      </View>
    </Touch>
  );
}
