import type { ReactNode } from "react";
import { View } from "react-native";

import type { EventPreview } from "@edgeball/contract/invites";
import { POINTS_FOR_A_WIN } from "@edgeball/rules/leagues";

import { dayAndTime } from "../../lib/words/time";
import { IconAvatar } from "../Avatar";
import { Card, StatTiles } from "../Card";
import { EVENT_ICONS } from "../events/event-looks";
import { WarningCircleIcon } from "../icons";
import { Note } from "../Note";
import { PlayerRow } from "../people/PlayerRow";
import { Body } from "../Screen";
import { Section } from "../Section";
import { Text } from "../Text";

/** At the size of a title, it would break on a small phone. */
const LONG_WORD = /\S{13}/;

/** What a player sees of a league or a tournament before joining it. */
export function EventOutline({
  event,
  caption,
}: {
  event: EventPreview;
  caption: string;
}): ReactNode {
  const isLeague = event.kind === "league";
  return (
    <Body>
      <Card className="items-center gap-3 py-6">
        <IconAvatar icon={EVENT_ICONS[event.kind]} size={64} color="accent" />
        <View className="gap-1 self-stretch">
          <Text size="sm" tone="muted" className="text-center">
            {caption}
          </Text>
          <Text
            size={LONG_WORD.test(event.name) ? "lg" : "title"}
            maxFontSizeMultiplier={1.15}
            medium
            role="heading"
            className="text-center"
          >
            {event.name}
          </Text>
        </View>
        {event.description ? (
          <Text tone="muted" className="self-stretch text-center">
            {event.description}
          </Text>
        ) : null}
      </Card>
      {event.whyNot && !event.isIn ? (
        <Note icon={WarningCircleIcon} color="amber" text={event.whyNot} />
      ) : null}
      <StatTiles
        stats={[
          [
            isLeague ? "Members" : "Entrants",
            `${event.playerCount} of ${event.maxPlayers}`,
          ],
          ["A win scores", isLeague ? `${POINTS_FOR_A_WIN} points` : null],
          ["Starts", event.startsAt && dayAndTime(event.startsAt)],
          ["Where", event.tableName],
        ]}
      />
      <Section label="Organiser">
        <PlayerRow player={event.host} />
      </Section>
    </Body>
  );
}
