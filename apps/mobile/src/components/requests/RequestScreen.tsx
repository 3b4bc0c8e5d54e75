import type { ReactNode } from "react";
import { useQuery } from "@tanstack/react-query";

import type { RequestDetail } from "@edgeball/contract/requests";
import { WHY_NOT_JOINABLE } from "@edgeball/rules/eligibility";
import { winChance } from "@edgeball/rules/rating";
import { hasEnded, lengthOf } from "@edgeball/rules/time";

import { useMe } from "../../lib/auth/me";
import { useNow } from "../../lib/clock";
import { openScreen } from "../../lib/navigation";
import { openReport } from "../../lib/people/actions";
import { useDistanceTo } from "../../lib/position";
import { useRequestActions } from "../../lib/requests/actions";
import { useApi, useOverlays } from "../../lib/runtime/hooks";
import { openDirections } from "../../lib/tables/directions";
import { distanceInWords } from "../../lib/words/places";
import { rangeInWords } from "../../lib/words/players";
import { dayAndSpan, lengthInWords } from "../../lib/words/time";
import { Button } from "../Button";
import { Card, StatTiles } from "../Card";
import { MenuButton } from "../Header";
import {
  FlagIcon,
  InfoIcon,
  MapPinIcon,
  NavigationArrowIcon,
  ShareNetworkIcon,
} from "../icons";
import { Note } from "../Note";
import { Row } from "../Row";
import { Body, DetailScreen } from "../Screen";
import { Section } from "../Section";
import { Loaded } from "../States";
import { TableFactTiles } from "../tables/TableFactTiles";
import { Text } from "../Text";
import { RequestFooter } from "./RequestFooter";
import { RequestHead } from "./RequestHead";

function stateInWords(request: RequestDetail, now: Date): string | null {
  const { eligibility, status } = request;
  if (status === "matched" && hasEnded(request, now))
    return WHY_NOT_JOINABLE.expired;
  if (eligibility === "eligible") return null;
  if (eligibility === "joined") return "You joined this request. Game on.";
  if (eligibility !== "own") return WHY_NOT_JOINABLE[eligibility];
  if (status === "open") return "Open. You are told as soon as someone joins.";
  return status === "matched"
    ? "Someone joined. Game on."
    : WHY_NOT_JOINABLE[status];
}

function Details({ request }: { request: RequestDetail }): ReactNode {
  const me = useMe();
  const { location, creator, note } = request;
  const km = useDistanceTo(location);
  const state = stateInWords(request, useNow());
  const chance =
    creator.id !== me.id
      ? `${Math.round(100 * winChance(me.rating, creator.rating))}%`
      : null;

  return (
    <Body>
      {state ? <Note icon={InfoIcon} color="amber" text={state} /> : null}
      <Card className="gap-3">
        <RequestHead request={request} />
        <Text size="xl" medium>
          {dayAndSpan(request)}
        </Text>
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
      <Section label="Table" aside={distanceInWords(km)}>
        <Row
          icon={MapPinIcon}
          iconColor="accent"
          title={location.name}
          subtitle={location.status === "pending" ? "Unconfirmed table" : null}
          onPress={() => openScreen("table", location.id)}
        />
        <TableFactTiles table={location} />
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
      <Loaded query={query}>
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
