import type { ReactNode } from "react";
import { View } from "react-native";
import { useQuery } from "@tanstack/react-query";

import type { Match } from "@edgeball/contract/matches";
import {
  answerDeadline,
  isUnconfirmed,
  playersOf,
  TIME_TO_ANSWER,
} from "@edgeball/rules/matches";
import { ratingChange } from "@edgeball/rules/rating";

import { useMe } from "../../lib/auth/me";
import { useNow } from "../../lib/clock";
import { useMatchActions, useRematch } from "../../lib/matches/actions";
import { useMatch } from "../../lib/matches/queries";
import {
  actorName,
  outcomeFor,
  statusInWords,
  timeLeft,
} from "../../lib/matches/words";
import { openScreen } from "../../lib/navigation";
import { useApi } from "../../lib/runtime/hooks";
import { capitalised } from "../../lib/words/text";
import { clockTime, dayName } from "../../lib/words/time";
import { Button } from "../Button";
import { Card, StatTiles } from "../Card";
import {
  CheckCircleIcon,
  ProhibitIcon,
  RepeatIcon,
  WarningCircleIcon,
} from "../icons";
import { EVENT_ICONS } from "../invites/EventOutline";
import { Note } from "../Note";
import { Row } from "../Row";
import { Body, DetailScreen, Footer } from "../Screen";
import { Loaded } from "../States";
import { Text } from "../Text";
import { RatingDelta } from "./RatingDelta";
import { Scoreboard } from "./Scoreboard";

const NOTE_LOOKS = {
  confirmed: { icon: CheckCircleIcon, color: "green" },
  disputed: { icon: WarningCircleIcon, color: "red" },
  void: { icon: ProhibitIcon, color: "muted" },
} as const;

function Countdown({ match }: { match: Match }): ReactNode {
  const me = useMe();
  const now = useNow();
  const { opponent, won } = outcomeFor(match, me.id);
  const share =
    (answerDeadline(match).getTime() - now.getTime()) / TIME_TO_ANSWER;
  return (
    <Card className="gap-2.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text medium tone="amber">
          {timeLeft(match, now)}
        </Text>
        {playersOf(match).includes(me.id) && (
          <Text size="sm" tone="muted">
            <RatingDelta
              size="sm"
              medium
              change={ratingChange(me, opponent, won)}
            />{" "}
            once confirmed
          </Text>
        )}
      </View>
      <View className="h-1 bg-raised">
        <View
          className="h-1 bg-amber"
          style={{ width: `${100 * Math.min(1, Math.max(0, share))}%` }}
        />
      </View>
      <Text size="sm" tone="muted">
        {statusInWords(match, me.id)}
      </Text>
    </Card>
  );
}

/** Left out where the opponent cannot be written to: blocked, deleted, or for friends only. */
function RematchFooter({ id }: { id: string }): ReactNode {
  const { profiles } = useApi();
  const opponent = useQuery(profiles.get.queryOptions({ input: { id } })).data;
  const rematch = useRematch();
  if (opponent?.contactBar) return null;
  return (
    <Footer
      label="Rematch"
      icon={RepeatIcon}
      needsServer
      busy={rematch.isBusy}
      onPress={() => rematch.run({ profileId: id })}
    />
  );
}

function MatchDetail({ match }: { match: Match }): ReactNode {
  const me = useMe();
  const actions = useMatchActions(match);
  const { status, context, contextId, contextName } = match;
  const button = { needsServer: true, disabled: actions.isBusy };

  function renderFooter(): ReactNode {
    if (status === "awaiting_confirmation" && match.confirmerId === me.id)
      return (
        <Footer
          {...button}
          label="Confirm"
          onPress={actions.confirm}
          secondary={{ ...button, label: "Dispute", onPress: actions.dispute }}
        />
      );
    if (
      !playersOf(match).includes(me.id) ||
      context === "tournament" ||
      status === "disputed"
    )
      return null;
    return <RematchFooter id={outcomeFor(match, me.id).opponent.id} />;
  }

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
          {isUnconfirmed(status) && match.recordedBy === me.id && (
            <View className="flex-row gap-2.5">
              <Button
                {...button}
                label="Correct"
                variant={status === "disputed" ? "primary" : "secondary"}
                className="flex-1"
                onPress={actions.correct}
              />
              <Button
                {...button}
                label="Withdraw"
                variant="secondary"
                className="flex-1"
                onPress={actions.withdraw}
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
              ["Recorded by", actorName(match, match.recordedBy, me.id)],
              ["Format", `Best of ${match.bestOf}`],
              ["Type", capitalised(context)],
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
      {renderFooter()}
    </>
  );
}

export function MatchScreen({ id }: { id: string }): ReactNode {
  return (
    <DetailScreen title="Match">
      <Loaded query={useMatch(id)}>
        {(match) => <MatchDetail match={match} />}
      </Loaded>
    </DetailScreen>
  );
}
