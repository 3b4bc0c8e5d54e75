import type { ReactNode } from "react";
import { useQuery } from "@tanstack/react-query";

import type { EventRef } from "@edgeball/contract/invites";

import { useAction } from "../../lib/action";
import { useFriends } from "../../lib/people/friends";
import { useApi, useOverlays } from "../../lib/runtime/hooks";
import { IconButton } from "../IconButton";
import { ArrowClockwiseIcon } from "../icons";
import { DetailScreen } from "../Screen";
import { Loaded } from "../States";
import { CodeAndFriends } from "./CodeAndFriends";

function RenewButton({ event }: { event: EventRef }): ReactNode {
  const { confirm, toast } = useOverlays();
  const renew = useAction(useApi().invites.renew.call, {
    refresh: ["invites"],
    onDone: () => toast({ text: "The old code no longer works." }),
  });
  const ask = (): void =>
    confirm({
      title: "Renew the code?",
      text: "The old code, its link and its QR code stop working. Whoever has joined stays.",
      label: "Renew code",
      destructive: true,
      onConfirm: () => renew.run(event),
    });
  return (
    <IconButton
      icon={ArrowClockwiseIcon}
      label="Renew the code"
      onPress={ask}
    />
  );
}

/** A league's or a tournament's code, and the viewer's friends to invite. */
export function InviteScreen({ kind, id }: EventRef): ReactNode {
  const event = { kind, id };
  const query = useQuery(
    // Read afresh, since a decline is silent.
    useApi().invites.guestList.queryOptions({ input: event, staleTime: 0 }),
  );
  const friends = useFriends();
  return (
    <DetailScreen
      title="Invite players"
      action={query.data?.mayRenew && <RenewButton event={event} />}
    >
      <Loaded query={query} skeleton={{ count: 1, height: 380 }}>
        {(guestList) => (
          <CodeAndFriends
            event={event}
            guestList={guestList}
            friends={friends}
          />
        )}
      </Loaded>
    </DetailScreen>
  );
}
