import { useState, type ReactNode } from "react";

import {
  NOTIFICATION_KINDS,
  type NotificationKind,
} from "@edgeball/rules/notifications";

import { useAction } from "../../lib/action";
import { useMe, useSetMe } from "../../lib/auth/me";
import { toggled } from "../../lib/forms";
import { useApi } from "../../lib/runtime/hooks";
import { AlertSwitch } from "../play/AlertSwitch";
import { Body, DetailScreen } from "../Screen";
import { Section } from "../Section";
import { SwitchRow } from "../SwitchRow";

const SWITCHES: Record<NotificationKind, { title: string; subtitle: string }> =
  {
    messages: { title: "Messages", subtitle: "A push for each chat message" },
    games: { title: "Games", subtitle: "Joins, new times and cancellations" },
    reminders: { title: "Reminders", subtitle: "An hour before a game" },
    alerts: { title: "New requests", subtitle: "What your alert finds" },
    friends: { title: "Friends", subtitle: "Requests and new friends" },
    results: { title: "Results", subtitle: "Confirmations and disputes" },
    leagues: { title: "Leagues", subtitle: "Invitations and changes" },
    tournaments: {
      title: "Tournaments",
      subtitle: "The draw and your next opponent",
    },
    recruitment: {
      title: "Tournaments nearby",
      subtitle: "At most three a week",
    },
    tables: { title: "Tables", subtitle: "News of the tables you add or edit" },
    moderation: { title: "Moderation", subtitle: "If your photo is removed" },
  };

export function SwitchesScreen(): ReactNode {
  const me = useMe();
  const save = useAction(useApi().me.update.call, { onDone: useSetMe() });
  // A switch moves at once, and moves back if the save fails.
  const [wanted, setWanted] = useState(me.mutedKinds);
  const muted = save.isBusy ? wanted : me.mutedKinds;

  function flip(kind: NotificationKind): void {
    const mutedKinds = toggled(muted, kind);
    setWanted(mutedKinds);
    save.run({ mutedKinds });
  }

  return (
    <DetailScreen title="Notifications">
      <Body>
        <Section label="Alert">
          <AlertSwitch />
        </Section>
        <Section
          label="Tell me about"
          hint="Whatever waits for your answer always shows in the inbox."
        >
          {NOTIFICATION_KINDS.map((kind) => (
            <SwitchRow
              key={kind}
              {...SWITCHES[kind]}
              value={!muted.includes(kind)}
              onChange={() => flip(kind)}
            />
          ))}
        </Section>
      </Body>
    </DetailScreen>
  );
}
