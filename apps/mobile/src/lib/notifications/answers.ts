import type { QuestionType } from "@edgeball/rules/notifications";

import { INVITATION_ANSWERS } from "../invites/answers";
import { RESULT_ANSWERS } from "../matches/answers";
import type { Runtime } from "../runtime/create";

export interface Answer {
  label: string;
  /** Asked first, for an answer that cannot be undone. */
  warning?: string;
  /** Said afterwards, with a way to the screen that the answered question led to. */
  outcome?: string;
  send(api: Runtime["api"], id: string, askedAt: string): Promise<unknown>;
}

/** The buttons of each thing that can wait in the inbox: yes, then no. */
export const ANSWERS: Record<QuestionType, [Answer, Answer]> = {
  ...RESULT_ANSWERS,
  ...INVITATION_ANSWERS,
  friend_request: [
    {
      label: "Accept",
      outcome: "You are now friends.",
      send: (api, profileId) => api.friends.add.call({ profileId }),
    },
    {
      label: "Decline",
      send: (api, profileId) => api.friends.remove.call({ profileId }),
    },
  ],
  proposal: [
    {
      label: "Accept",
      outcome: "The game is on.",
      send: (api, id) => api.games.accept.call({ id }),
    },
    { label: "Decline", send: (api, id) => api.games.decline.call({ id }) },
  ],
};
