import type { ReactNode } from "react";
import { View } from "react-native";

import type { MatchRequest } from "@edgeball/contract/requests";
import { palette } from "@edgeball/ui";

import { useMe } from "../../lib/auth/me";
import { openScreen } from "../../lib/navigation";
import { useAnswer } from "../../lib/requests/answer";
import { distanceInWords } from "../../lib/words/places";
import { rangeInWords } from "../../lib/words/players";
import { dotted } from "../../lib/words/text";
import { dayAndSpan, timeSpan } from "../../lib/words/time";
import { Button } from "../Button";
import { Card } from "../Card";
import { MapPinIcon } from "../icons";
import { Text } from "../Text";
import { Touch } from "../Touch";
import { RequestHead } from "./RequestHead";

function Terms({ request }: { request: MatchRequest }): ReactNode {
  const { rating } = useMe();
  const answer = useAnswer(request);
  const range = rangeInWords(request);
  const fits = request.eligibility !== "out_of_range";
  return (
    <>
      <Text size="sm" tone="muted" className="flex-1">
        {range ? `Wants ${range}` : "Any level"}
      </Text>
      <Button
        {...answer}
        spoken={`${answer.label}, ${request.creator.displayName}`}
        variant={fits ? "primary" : "secondary"}
        size="card"
        className={fits ? "min-w-22" : "min-w-26"}
      />
      {!fits && (
        <Text size="xs" tone="amber" className="w-full">
          Your {rating} is outside this range
        </Text>
      )}
    </>
  );
}

interface Props {
  request: MatchRequest;
  isGone?: boolean;
  /** Takes no taps, since it has only just slid under the thumb. */
  isMoving?: boolean;
  showsDay?: boolean;
}

export function RequestCard({
  request,
  isGone,
  isMoving,
  showsDay,
}: Props): ReactNode {
  const { location, note } = request;
  const where = dotted(location.name, distanceInWords(request.distanceKm));
  return (
    <Card
      className="gap-2.5"
      style={{ pointerEvents: isMoving ? "none" : "auto" }}
    >
      <RequestHead request={request} />
      <Touch
        label={dotted(dayAndSpan(request), where, note)}
        onPress={() => openScreen("request", request.id)}
        className="gap-0.5"
      >
        <Text
          size="lg"
          medium
          tone={isGone ? "muted" : "ink"}
          className={isGone ? "line-through" : ""}
        >
          {showsDay ? dayAndSpan(request) : timeSpan(request)}
        </Text>
        <View className="flex-row items-center gap-1.5">
          <MapPinIcon size={16} color={palette.muted} />
          <Text size="sm" tone="muted" className="shrink">
            {where}
          </Text>
        </View>
        {location.status === "pending" && (
          <Text size="xs" tone="amber">
            Unconfirmed table
          </Text>
        )}
        {note ? (
          <Text size="sm" numberOfLines={3} className="pt-1.5">
            {note}
          </Text>
        ) : null}
      </Touch>
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1 border-t border-hairline pt-3">
        {isGone ? (
          <Text size="sm" tone="muted" className="py-3">
            No longer open
          </Text>
        ) : (
          <Terms key={request.id} request={request} />
        )}
      </View>
    </Card>
  );
}
