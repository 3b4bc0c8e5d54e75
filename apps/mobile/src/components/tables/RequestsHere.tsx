import { useState, type ReactNode } from "react";

import type { Table } from "@edgeball/contract/locations";

import { causeOf } from "../../lib/action";
import { openScreen } from "../../lib/navigation";
import { useAgenda } from "../../lib/play/queries";
import { useIsOnline } from "../../lib/runtime/connectivity";
import { useRequestsAt } from "../../lib/tables/requests-at";
import { dayAndSpan } from "../../lib/words/time";
import { Button } from "../Button";
import {
  HourglassIcon,
  UsersIcon,
  WarningCircleIcon,
  WifiSlashIcon,
} from "../icons";
import { Note } from "../Note";
import { RequestCard } from "../requests/RequestCard";
import { Row } from "../Row";
import { Section } from "../Section";
import { Skeleton } from "../Skeleton";
import type { Loadable } from "../States";

const AT_A_TIME = 5;

function Missing({ query }: { query: Loadable<unknown> }): ReactNode {
  if (!useIsOnline())
    return (
      <Note icon={WifiSlashIcon} text="Requests show once you're online." />
    );
  if (!query.error) return <Skeleton count={1} />;
  return (
    <Note
      icon={WarningCircleIcon}
      color="red"
      text={causeOf(query.error)}
      action={{ label: "Retry", onPress: query.refetch }}
    />
  );
}

export function RequestsHere({ table }: { table: Table }): ReactNode {
  const [shown, setShown] = useState(AT_A_TIME);
  const query = useRequestsAt(table);
  const others = query.data ?? [];
  const own = (useAgenda().data?.openRequests ?? []).filter(
    ({ locationId }) => locationId === table.id,
  );

  return (
    <Section label="Open requests here">
      {own.map((request) => (
        <Row
          key={request.id}
          icon={HourglassIcon}
          iconColor="amber"
          title={dayAndSpan(request)}
          subtitle="Your request"
          onPress={() => openScreen("request", request.id)}
        />
      ))}
      {others.slice(0, shown).map((request) => (
        <RequestCard key={request.id} request={request} showsDay />
      ))}
      {others.length > shown && (
        <Button
          variant="secondary"
          label="Show more"
          onPress={() => setShown(shown + AT_A_TIME)}
        />
      )}
      {!query.data && <Missing query={query} />}
      {query.data?.length === 0 && own.length === 0 && (
        <Note icon={UsersIcon} text="Nobody is looking for a game here yet." />
      )}
    </Section>
  );
}
