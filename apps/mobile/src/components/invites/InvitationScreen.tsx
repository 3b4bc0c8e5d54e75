import type { ReactNode } from "react";

import type { Invitation } from "@edgeball/contract/invites";

import { useInvitationAnswers } from "../../lib/invites/invitations";
import { useLeave } from "../../lib/leave-guard";
import { firstName } from "../../lib/words/players";
import { DetailScreen, Footer } from "../Screen";
import { EventOutline } from "./EventOutline";

export function InvitationScreen({
  invitation,
}: {
  invitation: Invitation;
}): ReactNode {
  const { kind, inviter, whyNot } = invitation;
  const leave = useLeave();
  const { accept, decline } = useInvitationAnswers(invitation, () => leave());
  return (
    <DetailScreen title="Invitation">
      <EventOutline
        event={invitation}
        caption={`${firstName(inviter)} invited you to the ${kind}`}
      />
      <Footer
        {...accept}
        label={`Join ${kind}`}
        disabled={whyNot !== null}
        secondary={{ ...decline, label: "Decline" }}
      />
    </DetailScreen>
  );
}
