import type { Article } from "@edgeball/contract/about";
import { DELETION_HEADINGS } from "@edgeball/contract/me";

import type { Operator } from "../../context";
import { mailLink } from "./mail-link";

export const WHAT_GOES = [
  "Your e-mail address, sign-ins, name, home area, notes and photos are erased, including your photos of tables.",
  "Your friendships, blocks, direct chats and messages in groups are erased, for the other players too.",
  "Your requests and games are cancelled, and your open fixtures are forfeited. You leave your leagues and the rankings.",
];

export const WHAT_STAYS = [
  "Your results and rating stay in your opponents' histories, under “Deleted player”.",
  "Tables that you added, and your approved edits, stay on the map.",
  "A league or tournament that you run passes to its earliest other member.",
  "A message or note that you reported stays with the moderators.",
];

export const deletionGuide = (operator?: Operator): Article => ({
  lead: "You can delete your Edgeball account at any time. It can't be undone.",
  sections: [
    {
      heading: "In the app",
      paragraphs: [
        "Open Profile, then Settings, then Delete account. It takes effect at once.",
      ],
    },
    {
      heading: "Without the app",
      paragraphs: [
        "Write to us from the e-mail address of your account, and ask us to delete it.",
      ],
      link: mailLink(operator),
    },
    { heading: DELETION_HEADINGS.goes, paragraphs: WHAT_GOES },
    { heading: DELETION_HEADINGS.stays, paragraphs: WHAT_STAYS },
  ],
});
