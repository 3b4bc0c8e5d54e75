import type { Answer } from "../notifications/answers";

export const RESULT_ANSWERS: { result: [Answer, Answer] } = {
  result: [
    {
      label: "Confirm",
      outcome: "Result confirmed.",
      send: (api, id, asOf) => api.matches.confirm.call({ id, asOf }),
    },
    {
      label: "Dispute",
      warning:
        "The result goes back to be corrected or withdrawn. A second dispute makes the match void.",
      send: (api, id, asOf) => api.matches.dispute.call({ id, asOf }),
    },
  ],
};
