import type { ReactNode } from "react";
import { View } from "react-native";

import type { Career, Tally } from "@edgeball/contract/matches";
import type { Player } from "@edgeball/contract/profiles";
import { winChance } from "@edgeball/rules/rating";
import { millis } from "@edgeball/rules/time";

import { useMe } from "../../lib/auth/me";
import { useCareer } from "../../lib/matches/queries";
import { firstName } from "../../lib/words/players";
import { Card, StatTiles } from "../Card";
import { PingPongIcon } from "../icons";
import { MatchRow } from "../matches/MatchRow";
import { Section } from "../Section";
import { Empty, Unloaded } from "../States";
import { Text } from "../Text";
import { RatingChart } from "./RatingChart";

const percent = (share: number): string => `${Math.round(100 * share)}%`;

function HeadToHead({
  player,
  tally: { wins, losses },
}: {
  player: Player;
  tally: Tally;
}): ReactNode {
  const me = useMe();
  if (wins + losses === 0) return null;
  return (
    <Section label="Head-to-head">
      <Card className="gap-3">
        <View className="flex-row items-center gap-3">
          <Text className="flex-1">You</Text>
          <Text size="xl" medium>
            {wins} – {losses}
          </Text>
          <Text numberOfLines={1} className="flex-1 text-right">
            {firstName(player)}
          </Text>
        </View>
        <View className="h-1 flex-row">
          <View className="bg-accent" style={{ flexGrow: wins }} />
          <View className="bg-outline" style={{ flexGrow: losses }} />
        </View>
        <Text size="xs" tone="muted" className="-mb-1 text-center">
          Your chance next time: {percent(winChance(me.rating, player.rating))}
        </Text>
      </Card>
    </Section>
  );
}

function RatedCareer({
  player,
  career,
}: {
  player: Player;
  career: Career;
}): ReactNode {
  const { wins, losses, bestRating } = career;
  // They come in the order of their confirmation, which can be days after the match.
  const recent = [...career.recent].sort(
    (a, b) => millis(b.playedAt) - millis(a.playedAt),
  );
  return (
    <>
      <HeadToHead player={player} tally={career.headToHead} />
      <View className="gap-2.5">
        <RatingChart key={wins + losses} history={career.history} />
        <StatTiles
          stats={[
            ["Best rating", bestRating?.toString()],
            ["Matches won", percent(wins / (wins + losses))],
          ]}
        />
      </View>
      <Section label="Recent matches">
        {recent.map((match) => (
          <MatchRow key={match.id} match={match} seenBy={player.id} />
        ))}
      </Section>
    </>
  );
}

/** What a player's confirmed matches add up to. */
export function CareerSections({ player }: { player: Player }): ReactNode {
  const isMe = useMe().id === player.id;
  const query = useCareer(player.id);
  if (!query.data) return <Unloaded query={query} skeleton={{ count: 4 }} />;
  if (query.data.history.length > 0)
    return <RatedCareer player={player} career={query.data} />;
  return (
    <Empty
      icon={PingPongIcon}
      title="No rated matches yet"
      text={
        isMe
          ? "Record a match. Once it is confirmed, your rating chart starts here."
          : `${firstName(player)}'s chart starts with the first confirmed result.`
      }
    />
  );
}
