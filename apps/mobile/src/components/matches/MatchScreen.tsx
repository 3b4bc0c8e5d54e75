import type { ReactNode } from "react";
import { View } from "react-native";

import type { Match } from "@edgeball/contract/matches";

import { useMe } from "../../lib/auth/me";
import { useMatchActions } from "../../lib/matches/actions";
import { useMatch } from "../../lib/matches/queries";
import { actorName, statusInWords } from "../../lib/matches/words";
import { openScreen } from "../../lib/navigation";
import { capitalised } from "../../lib/words/text";
import { clockTime, dayName } from "../../lib/words/time";
import { Button } from "../Button";
import { StatTiles } from "../Card";
import { EVENT_ICONS } from "../events/event-looks";
import { CheckCircleIcon, ProhibitIcon, WarningCircleIcon } from "../icons";
import { Note } from "../Note";
import { Row } from "../Row";
import { Body, DetailScreen } from "../Screen";
import { Loaded } from "../States";
import { Countdown } from "./Countdown";
import { MatchFooter } from "./MatchFooter";
import { Scoreboard } from "./Scoreboard";

const NOTE_LOOKS = {
  confirmed: { icon: CheckCircleIcon, color: "green" },
  disputed: { icon: WarningCircleIcon, color: "red" },
  void: { icon: ProhibitIcon, color: "muted" },
} as const;

function MatchDetail({ match }: { match: Match }): ReactNode {
  const me = useMe();
  const actions = useMatchActions(match);
  const { status, context, contextId, contextName } = match;

  return (
    <>
      <Body>
        <View className="gap-2.5">
          <Scoreboard match={match} />
          {status === "awaiting_confirmation" ? (
            <Countdown match={match} />
          ) : (
            <Note {...NOTE_LOOKS[status]} text={statusInWords(match, me.id)} />
          )}
          {status === "awaiting_confirmation" && match.recordedBy === me.id && (
            <View className="flex-row gap-2.5">
              <Button
                {...actions.correct}
                variant="secondary"
                className="flex-1"
              />
              <Button
                {...actions.withdraw}
                variant="secondary"
                className="flex-1"
              />
            </View>
          )}
        </View>
        <View className="gap-2.5">
          <StatTiles
            stats={[
              [
                "Played",
                `${dayName(match.playedAt)} ${clockTime(match.playedAt)}`,
              ],
              [`${capitalised(context)} match`, `Best of ${match.bestOf}`],
              ["Recorded by", actorName(match, match.recordedBy, me.id)],
            ]}
          />
          {context !== "friendly" && contextId && contextName ? (
            <Row
              icon={EVENT_ICONS[context]}
              iconColor="accent"
              title={contextName}
              onPress={() => openScreen(context, contextId)}
            />
          ) : null}
        </View>
      </Body>
      <MatchFooter match={match} actions={actions} />
    </>
  );
}

export function MatchScreen({ id }: { id: string }): ReactNode {
  return (
    <DetailScreen title="Match">
      <Loaded query={useMatch(id)} skeleton={{ shape: "detail" }}>
        {(match) => <MatchDetail match={match} />}
      </Loaded>
    </DetailScreen>
  );
}
