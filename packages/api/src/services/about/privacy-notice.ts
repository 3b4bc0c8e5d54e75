import type { Article } from "@edgeball/contract/about";
import { KEPT_FOR } from "@edgeball/rules/retention";
import { counted } from "@edgeball/rules/text";
import { DAY } from "@edgeball/rules/time";

import type { Operator } from "../../context";
import { WHAT_GOES, WHAT_STAYS } from "./deletion-guide";
import { mailLink } from "./mail-link";

const days = (duration: number): string => counted(duration / DAY, "day");

export const privacyNotice = (operator?: Operator): Article => ({
  lead: "We keep what it takes to find you a game and keep the score. Edgeball has no ads, and sells no data.",
  sections: [
    {
      heading: "What we keep",
      paragraphs: [
        "Your account: your e-mail address and your sign-ins. If you use Apple or Google, also the id that they give us, and a token that lets us end the link with Apple. We don't keep your name or photo from either.",
        "Your profile: the name, photo, home area, level and settings that you choose. Photos are stored without their metadata, such as where they were taken.",
        "What you do here: requests, games, messages, results, ratings, friends, blocks, leagues, tournaments, tables, reports and notifications. If your phone gets push notifications, also its push token.",
      ],
    },
    {
      heading: "Your position",
      paragraphs: [
        "If you allow it, the app sends your position while you use it, to find tables and games nearby. We never store or log it, and no other player sees it.",
        "Your home is the centre of the area that you chose, not your address.",
      ],
    },
    {
      heading: "What other players see",
      paragraphs: [
        "Your name, photo, city, level, rating and results, when you joined, and what you post or enter, such as the table and time of a request. If you chose a neighbourhood, everyone who chooses it too sees you in its ranking. A photo opens for anyone who has its link.",
        "They never see your e-mail address, or who added a table or made a report.",
      ],
    },
    {
      heading: "Chats",
      paragraphs: [
        "Messages are stored on our server, and are not end-to-end encrypted. The app shows them only to the chat's members. A moderator sees a message when a member reports it, and nothing else of the chat.",
      ],
    },
    {
      heading: "Other companies",
      paragraphs: [
        "Google draws the map, so it learns your network address, details of your device and the area that you look at. Apple or Google know when you sign in with them. Our hosting and mail providers handle data for us.",
      ],
    },
    {
      heading: "For how long",
      paragraphs: [
        `A sign-in ends when you sign out, or after ${days(KEPT_FOR.unusedSession)} without use. An unused code is erased ${days(KEPT_FOR.expiredCode)} after it expires. Notifications are erased after ${days(KEPT_FOR.notification)}, unless they wait for your answer. The rest stays until you delete your account. A backup keeps what it holds until it is discarded.`,
        "To limit abuse we count attempts for an hour, under a scrambled form of your e-mail and network address. Edgeball's logs hold no addresses, codes, messages or positions.",
      ],
    },
    {
      heading: "When you delete your account",
      paragraphs: [WHAT_GOES.join(" "), WHAT_STAYS.join(" ")],
    },
    {
      heading: "Your rights",
      paragraphs: [
        "You can change your profile or delete your account in Settings. Write to us for a copy of your data, or to object to its use. You can also complain to your data protection authority.",
        ...(operator?.name
          ? [`Responsible for your data: ${operator.name}`]
          : []),
      ],
      link: mailLink(operator),
    },
  ],
});
