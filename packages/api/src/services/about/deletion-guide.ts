import type { Article } from "@edgeball/contract/about";

import type { Operator } from "../../context";
import { mailLink } from "./mail-link";

export const WHAT_GOES =
  "We erase your e-mail address, sign-ins, name, photos, home area, notes, friendships, direct chats and your messages in groups. Your requests and games are cancelled, your open fixtures are forfeited, and you leave the rankings.";

export const WHAT_STAYS =
  "Your results stay in your opponents' histories, under “Deleted player”. Tables that you added stay on the map. A league or tournament that you run passes to its earliest other member.";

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
    { heading: "What goes", paragraphs: [WHAT_GOES] },
    { heading: "What stays", paragraphs: [WHAT_STAYS] },
  ],
});
