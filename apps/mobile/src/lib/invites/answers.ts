import type { EventKind } from "@edgeball/rules/invites";

import type { Answer } from "../notifications/answers";

const toInvitation = (kind: EventKind): [Answer, Answer] => [
  {
    label: "Join",
    outcome: "You joined.",
    send: (api, id) => api.invites.accept.call({ kind, id }),
  },
  {
    label: "Decline",
    send: (api, id) => api.invites.decline.call({ kind, id }),
  },
];

export const INVITATION_ANSWERS = {
  league_invitation: toInvitation("league"),
  tournament_invitation: toInvitation("tournament"),
};
