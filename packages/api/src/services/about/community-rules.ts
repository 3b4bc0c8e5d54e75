import type { Article } from "@edgeball/contract/about";

import type { Operator } from "../../context";
import { mailLink } from "./mail-link";

export const communityRules = (operator?: Operator): Article => ({
  lead: "Edgeball brings strangers to the same table. These rules keep that safe and fun.",
  sections: [
    {
      heading: "Be a good opponent",
      paragraphs: [
        "Treat players of every level with respect. Harassment, threats, hate, sexual content and spam are not tolerated, whether in a name, a photo, a note or a chat.",
      ],
    },
    {
      heading: "Show up, or say so",
      paragraphs: [
        "Someone is travelling to play you. If your plans change, call the game off in the app as early as you can.",
      ],
    },
    {
      heading: "Keep the score honest",
      paragraphs: [
        "Record only matches that you played, with their real scores. Confirm a result when it is right, also when you lost. Use one account, and don't pose as someone else.",
      ],
    },
    {
      heading: "Keep the map true",
      paragraphs: [
        "Add only tables that exist and that others may use, never a private home. Upload only your own photos, and show nobody who hasn't agreed to it.",
      ],
    },
    {
      heading: "Meet safely",
      paragraphs: [
        "Meet new partners at a public table. You never need to give out your phone number or address. If something feels wrong, leave. In an emergency, call the police first.",
      ],
    },
    {
      heading: "When someone breaks the rules",
      paragraphs: [
        "Block or report a player from their profile or your chat. They are not told who did it.",
        "Moderators can remove photos, hide tables and suspend accounts. A suspended player is told why, and can write to us if they disagree.",
      ],
      link: mailLink(operator),
    },
  ],
});
