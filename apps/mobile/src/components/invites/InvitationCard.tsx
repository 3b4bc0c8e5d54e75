import type { ReactNode } from "react";
import { View } from "react-native";

import type { Invitation } from "@edgeball/contract/invites";

import { useInvitationAnswers } from "../../lib/invites/invitations";
import { openScreen } from "../../lib/navigation";
import { firstName } from "../../lib/words/players";
import { capitalised, dotted } from "../../lib/words/text";
import { dayAndTime } from "../../lib/words/time";
import { IconAvatar } from "../Avatar";
import { Button } from "../Button";
import { EVENT_ICONS } from "../events/event-looks";
import { Text } from "../Text";
import { Touch } from "../Touch";

export function InvitationCard({
  invitation,
}: {
  invitation: Invitation;
}): ReactNode {
  const { kind, id, name, inviter, startsAt, whyNot } = invitation;
  const { accept, decline } = useInvitationAnswers(invitation);
  const origin = dotted(capitalised(kind), `from ${firstName(inviter)}`);
  const when = startsAt && dayAndTime(startsAt);
  return (
    <View className="gap-3 border border-accent-edge bg-card px-4 py-3">
      <Touch
        label={`${name}, ${dotted(origin, when)}`}
        onPress={() => openScreen(kind, id)}
        className="flex-row items-center gap-3"
      >
        <IconAvatar icon={EVENT_ICONS[kind]} color="accent" />
        <View className="flex-1">
          <Text medium numberOfLines={2}>
            {name}
          </Text>
          {when ? <Text size="sm">{when}</Text> : null}
          <Text size="sm" tone="muted">
            {origin}
          </Text>
        </View>
      </Touch>
      {whyNot ? (
        <Text size="sm" tone="amber">
          {whyNot}
        </Text>
      ) : null}
      <View className="flex-row gap-2.5">
        <Button
          {...accept}
          label="Join"
          spoken={`Join ${name}`}
          size="card"
          disabled={whyNot !== null}
          className="flex-1"
        />
        <Button
          {...decline}
          label="Decline"
          spoken={`Decline ${name}`}
          size="card"
          variant="secondary"
          className="flex-1"
        />
      </View>
    </View>
  );
}
