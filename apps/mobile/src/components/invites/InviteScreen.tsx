import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { useQuery } from "@tanstack/react-query";

import type { EventRef, GuestList } from "@edgeball/contract/invites";
import { counted } from "@edgeball/rules/text";

import { useAction } from "../../lib/action";
import { useApi, useOverlays } from "../../lib/runtime/hooks";
import { IconButton } from "../IconButton";
import { ArrowClockwiseIcon } from "../icons";
import { FriendChecklist } from "../people/FriendChecklist";
import { DetailScreen, Footer } from "../Screen";
import { Section } from "../Section";
import { Loaded } from "../States";
import { CodeCard } from "./CodeCard";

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

function CodeAndFriends({
  event,
  guestList: { name, code, joinedIds, invitedIds },
}: {
  event: EventRef;
  guestList: GuestList;
}): ReactNode {
  const { toast } = useOverlays();
  const [ticked, setTicked] = useState<string[]>([]);
  const exceptIds = [...joinedIds, ...invitedIds];
  const profileIds = ticked.filter((id) => !exceptIds.includes(id));
  const send = useAction(useApi().invites.send.call, {
    refresh: ["invites"],
    onDone(_, sent) {
      setTicked([]);
      toast({ text: `${counted(sent.profileIds.length, "invitation")} sent.` });
    },
  });

  return (
    <>
      <FriendChecklist
        value={profileIds}
        exceptIds={exceptIds}
        onChange={setTicked}
        header={
          <View className="gap-5 pb-2">
            <CodeCard name={name} code={code} />
            <Section
              label="Invite friends"
              aside={
                invitedIds.length > 0 && `${invitedIds.length} yet to answer`
              }
            />
          </View>
        }
      />
      {profileIds.length > 0 && (
        <Footer
          label={`Invite ${counted(profileIds.length, "friend")}`}
          needsServer
          busy={send.isBusy}
          onPress={() => send.run({ ...event, profileIds })}
        />
      )}
    </>
  );
}

/** A league's or a tournament's code, and the friends who can still be invited. */
export function InviteScreen({ kind, id }: EventRef): ReactNode {
  const event = { kind, id };
  const query = useQuery(
    // Read afresh, since a decline is silent.
    useApi().invites.guestList.queryOptions({ input: event, staleTime: 0 }),
  );
  return (
    <DetailScreen
      title="Invite players"
      action={query.data?.mayRenew && <RenewButton event={event} />}
    >
      <Loaded query={query} skeleton={{ count: 1, height: 380 }}>
        {(guestList) => <CodeAndFriends event={event} guestList={guestList} />}
      </Loaded>
    </DetailScreen>
  );
}
