import type { Article } from "@edgeball/contract/about";
import { TIME_TO_ANSWER } from "@edgeball/rules/matches";
import { SIGN_IN_CODE } from "@edgeball/rules/players";
import { HOUR } from "@edgeball/rules/time";

import type { Operator } from "../../context";
import { mailLink } from "./mail-link";

export const supportGuide = (operator?: Operator): Article => ({
  lead: "Stuck, or found something wrong? We'd like to hear of it.",
  sections: [
    {
      heading: "Write to us",
      paragraphs: [
        "Tell us what happened, and on which phone. We never ask for a sign-in code.",
      ],
      link: mailLink(operator),
    },
    {
      heading: "My code doesn't arrive",
      paragraphs: [
        `Check the address and your spam folder, then ask for a new code. Use the latest one within ${SIGN_IN_CODE.minutes} minutes.`,
      ],
    },
    {
      heading: "My profile is gone",
      paragraphs: [
        "Each e-mail address has its own account, and Apple's “Hide My Email” counts as another address. Sign out, and sign in the way you did at first.",
      ],
    },
    {
      heading: "A result is wrong",
      paragraphs: [
        `Dispute it within ${TIME_TO_ANSWER / HOUR} hours, and it goes back to be corrected. A confirmed result is final.`,
      ],
    },
    {
      heading: "A player bothers me",
      paragraphs: [
        "Block or report them from their profile or your chat. A block works at once, and a report goes to the moderators.",
      ],
    },
  ],
});
