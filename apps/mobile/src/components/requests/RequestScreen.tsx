import type { ReactNode } from "react";
import { View } from "react-native";
import { useQuery } from "@tanstack/react-query";

import type { RequestDetail } from "@edgeball/contract/requests";
import { WHY_NOT_JOINABLE } from "@edgeball/rules/eligibility";
import { winChance } from "@edgeball/rules/rating";
import { hasEnded, lengthOf } from "@edgeball/rules/time";

import { useMe } from "../../lib/auth/me";
import { useNow } from "../../lib/clock";
import { openScreen } from "../../lib/navigation";
import { openReport } from "../../lib/people/actions";
import { useAgenda } from "../../lib/play/queries";
import { useRequestActions } from "../../lib/requests/actions";
import { useApi, useOverlays } from "../../lib/runtime/hooks";
import { openDirections } from "../../lib/tables/directions";
import { rangeInWords } from "../../lib/words/players";
import { lengthInWords, playDay, timeSpan } from "../../lib/words/time";
import { Button } from "../Button";
import { Card, StatTiles } from "../Card";
import { MenuButton } from "../Header";
import {
  CheckCircleIcon,
  ClockIcon,
  FlagIcon,
  InfoIcon,
  NavigationArrowIcon,
  ShareNetworkIcon,
} from "../icons";
import { Note } from "../Note";
import { Body, DetailScreen } from "../Screen";
import { Section } from "../Section";
import { Loaded } from "../States";
import { TableRow } from "../tables/TableRow";
import { Text } from "../Text";
import { RequestFooter } from "./RequestFooter";
import { RequestHead } from "./RequestHead";

function stateInWords(
  request: RequestDetail,
  now: Date,
  joiner = "Someone",
): string | null {
  const { eligibility, status } = request;
  if (status === "matched" && hasEnded(request, now))
    return WHY_NOT_JOINABLE.expired;
  if (eligibility === "eligible") return null;
  if (eligibility === "joined") return "You joined this request. Game on.";
  if (eligibility !== "own") return WHY_NOT_JOINABLE[eligibility];
  if (status === "open") return "Open. We'll tell you when someone joins.";
  return status === "matched"
    ? `${joiner} joined. Game on.`
    : WHY_NOT_JOINABLE[status];
}

function Details({ request }: { request: RequestDetail }): ReactNode {
  const me = useMe();
  const now = useNow();
  const { location, creator, note } = request;
  const game = useAgenda().data?.games.find(
    ({ requestId }) => requestId === request.id,
  );
  const state = stateInWords(request, now, game?.partner.displayName);
  const isOn = game && !hasEnded(request, now);
  const chance =
    creator.id !== me.id
      ? `${Math.round(100 * winChance(me.rating, creator.rating))}%`
      : null;

  return (
    <Body>
      {state ? (
        <Note
          icon={isOn ? CheckCircleIcon : InfoIcon}
          color={isOn ? "green" : "amber"}
          text={state}
        />
      ) : null}
      <Card className="gap-3">
        <RequestHead request={request} />
        <View className="flex-row flex-wrap gap-x-1.5">
          <Text size="xl" medium>
            {playDay(request.startsAt)}
          </Text>
          <Text size="xl" medium>
            {timeSpan(request)}
          </Text>
        </View>
        {note ? <Text size="sm">{note}</Text> : null}
      </Card>
      <StatTiles
        stats={[
          ["Wanted rating", rangeInWords(request) ?? "Any level"],
          chance
            ? ["Your win chance", chance]
            : ["Length", lengthInWords(lengthOf(request))],
        ]}
      />
      <Section label="Table">
        <TableRow
          table={location}
          onPress={() => openScreen("table", location.id)}
        />
        {location.openingHours ? (
          <Note icon={ClockIcon} text={location.openingHours} />
        ) : null}
        {location.accessNote ? (
          <Note icon={InfoIcon} text={location.accessNote} />
        ) : null}
        <Button
          label="Directions"
          icon={NavigationArrowIcon}
          variant="secondary"
          onPress={() => openDirections(location)}
        />
      </Section>
    </Body>
  );
}

function RequestMenu({ request }: { request: RequestDetail }): ReactNode {
  const { menu } = useOverlays();
  const { share } = useRequestActions();
  const report = (): void =>
    openReport({
      targetType: "profile",
      targetId: request.creatorId,
      requestId: request.id,
    });
  return (
    <MenuButton
      onPress={() =>
        menu("Request", [
          {
            label: "Share link",
            icon: ShareNetworkIcon,
            onPress: () => share(request),
          },
          request.eligibility !== "own" && {
            label: "Report",
            icon: FlagIcon,
            destructive: true,
            onPress: report,
          },
        ])
      }
    />
  );
}

export function RequestScreen({ id }: { id: string }): ReactNode {
  const query = useQuery(useApi().requests.get.queryOptions({ input: { id } }));
  return (
    <DetailScreen
      title="Request"
      action={query.data && <RequestMenu request={query.data} />}
    >
      <Loaded query={query} skeleton={{ shape: "detail" }}>
        {(request) => (
          <>
            <Details request={request} />
            <RequestFooter request={request} />
          </>
        )}
      </Loaded>
    </DetailScreen>
  );
}
