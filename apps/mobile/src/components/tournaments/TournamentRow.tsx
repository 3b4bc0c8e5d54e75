import type { ReactNode } from "react";
import { View } from "react-native";
import type { Icon } from "phosphor-react-native";

import type { TournamentSummary } from "@edgeball/contract/tournaments";
import { FORMAT_NAMES, isOver } from "@edgeball/rules/tournaments";
import { palette } from "@edgeball/ui";

import { useMe } from "../../lib/auth/me";
import { useNow } from "../../lib/clock";
import { openScreen } from "../../lib/navigation";
import { useDistanceTo } from "../../lib/position";
import { useIsCramped } from "../../lib/room";
import { fieldInWords } from "../../lib/tournaments/words";
import { distanceInWords } from "../../lib/words/places";
import { rangeInWords } from "../../lib/words/players";
import { dotted } from "../../lib/words/text";
import { dayAndTime } from "../../lib/words/time";
import { IconAvatar } from "../Avatar";
import { MapPinIcon, TrophyIcon, UsersIcon } from "../icons";
import { Tag } from "../Tag";
import { Text, type Tone } from "../Text";
import { Touch } from "../Touch";
import { statusTag } from "./status";

function partIn(tournament: TournamentSummary, myId: string): string | null {
  if (tournament.winnerId === myId) return "You won";
  if (isOver(tournament.status)) return null;
  if (tournament.organiserId === myId) return "You organise";
  return tournament.myEntry === "entered" ? "You're in" : null;
}

function Fact({
  icon: Icon,
  text,
  aside,
  asideTone = "muted",
}: {
  icon: Icon;
  text: string;
  aside: string | null;
  asideTone?: Tone;
}): ReactNode {
  return (
    <View className="flex-row items-center gap-2">
      <Icon size={16} color={palette.muted} />
      <Text size="sm" tone="muted" numberOfLines={3} className="flex-1">
        {text}
      </Text>
      {aside ? (
        <Text size="sm" tone={asideTone}>
          {aside}
        </Text>
      ) : null}
    </View>
  );
}

export function TournamentRow({
  tournament,
}: {
  tournament: TournamentSummary;
}): ReactNode {
  const { id, name, location, startsAt, format, visibility } = tournament;
  const tag = statusTag(tournament, useNow());
  const part = partIn(tournament, useMe().id);
  const isCramped = useIsCramped();
  const when = dayAndTime(startsAt);
  const distance = distanceInWords(useDistanceTo(location));
  const what = dotted(
    visibility === "private" && "Private",
    FORMAT_NAMES[format],
    fieldInWords(tournament),
    rangeInWords(tournament),
  );

  return (
    <Touch
      label={`${name}, ${dotted(tag.label, when, location.name, distance, what, part)}`}
      onPress={() => openScreen("tournament", id)}
      className="gap-2.5 border border-hairline bg-card px-4 py-3"
    >
      <View className="flex-row items-center gap-3">
        {!isCramped && (
          <IconAvatar
            icon={TrophyIcon}
            color={isOver(tournament.status) && !part ? "muted" : "accent"}
          />
        )}
        <View className="flex-1 gap-0.5">
          <Text medium numberOfLines={2}>
            {name}
          </Text>
          <View className="flex-row flex-wrap items-center gap-x-2.5 gap-y-1">
            <Text size="sm">{when}</Text>
            <Tag {...tag} />
          </View>
        </View>
      </View>
      <View className="gap-1 border-t border-hairline pt-2.5">
        <Fact icon={MapPinIcon} text={location.name} aside={distance} />
        <Fact icon={UsersIcon} text={what} aside={part} asideTone="accent" />
      </View>
    </Touch>
  );
}
