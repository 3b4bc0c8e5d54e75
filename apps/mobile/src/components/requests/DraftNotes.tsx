import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { useQuery } from "@tanstack/react-query";

import type { Table } from "@edgeball/contract/locations";
import { MAX_OPEN_REQUESTS, WANTS } from "@edgeball/rules/requests";
import { hasEnded } from "@edgeball/rules/time";

import { useMe } from "../../lib/auth/me";
import { useNow } from "../../lib/clock";
import { openScreen } from "../../lib/navigation";
import { useAgenda } from "../../lib/play/queries";
import { useClash } from "../../lib/requests/clash";
import type { RequestDraft } from "../../lib/requests/draft";
import { windowOf, type When } from "../../lib/requests/when";
import { useApi } from "../../lib/runtime/hooks";
import { firstName } from "../../lib/words/players";
import { clockTime } from "../../lib/words/time";
import { LightningIcon, LockIcon, WarningCircleIcon } from "../icons";
import { Note } from "../Note";

const WALKING_KM = 2;

function JoinInstead({ table, when }: { table: Table; when: When }): ReactNode {
  const { startsAt: from, endsAt: until } = windowOf(when);
  const input = {
    lat: table.lat,
    lng: table.lng,
    radiusKm: WALKING_KM,
    sort: "nearest",
    from,
    until,
  } as const;
  const request = useQuery(
    useApi().requests.list.queryOptions({ input }),
  ).data?.items.find(({ eligibility }) => eligibility === "eligible");
  if (!request) return null;

  const where = request.locationId === table.id ? "here" : "nearby";
  return (
    <Note
      icon={LightningIcon}
      color="accent"
      text={`${firstName(request.creator)} ${WANTS[request.type]} ${where} at ${clockTime(request.startsAt)}.`}
      action={{
        label: "View",
        onPress: () => openScreen("request", request.id),
      }}
    />
  );
}

export function ClashNote({
  when,
  exceptId,
}: {
  when: When;
  exceptId?: string;
}): ReactNode {
  const clash = useClash(windowOf(when), exceptId);
  return clash ? (
    <Note icon={WarningCircleIcon} color="amber" text={clash} />
  ) : null;
}

/** Says so before the form is filled in vain. */
export function LimitNote(): ReactNode {
  const now = useNow();
  const open = useAgenda().data?.openRequests ?? [];
  const isAtLimit =
    open.filter((request) => !hasEnded(request, now)).length >=
    MAX_OPEN_REQUESTS;
  // Posting the last one that is allowed must not bring it up.
  const [wasAtLimit] = useState(isAtLimit);
  return wasAtLimit && isAtLimit ? (
    <Note
      icon={WarningCircleIcon}
      color="amber"
      text={`All ${MAX_OPEN_REQUESTS} of your requests are still open. Cancel one under My games to post another.`}
    />
  ) : null;
}

/** What to know before posting. */
export function DraftNotes({
  draft: { table, when },
  editingId,
}: {
  draft: RequestDraft;
  editingId?: string;
}): ReactNode {
  const { contactPref } = useMe();
  return (
    <View className="gap-2">
      <ClashNote when={when} exceptId={editingId} />
      {table && !editingId && <JoinInstead table={table} when={when} />}
      {contactPref === "friends_only" && (
        <Note
          icon={LockIcon}
          text="Only your friends will see this, because you take messages from friends only."
        />
      )}
    </View>
  );
}
