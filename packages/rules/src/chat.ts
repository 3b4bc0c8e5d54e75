import type { ContactPref } from "./players";

export const CHAT_KINDS = ["direct", "group", "league", "tournament"] as const;
export type ChatKind = (typeof CHAT_KINDS)[number];

/** Things that happened, shown as a line in the conversation. */
const LINE_KINDS = [
  "joined",
  "left",
  "released",
  "called_off",
  "accepted",
  "declined",
  "withdrawn",
  "moved",
  "group_created",
  "member_added",
  "member_joined",
  "member_left",
  "renamed",
  "walkover",
  "both_absent",
  "corrected",
] as const;
export type LineKind = (typeof LINE_KINDS)[number];

export const MESSAGE_KINDS = [
  "text",
  "proposal",
  "result",
  ...LINE_KINDS,
] as const;
export type MessageKind = (typeof MESSAGE_KINDS)[number];

/** These turn the other player down, so they invite no answer. */
export const REBUFFS: LineKind[] = ["declined", "released", "called_off"];

export const MESSAGES_ON_A_SCREEN = 15;
export const MAX_MESSAGE_LENGTH = 2000;
export const MAX_GROUP_NAME_LENGTH = 40;
export const MAX_GROUP_MEMBERS = 50;

export interface Addressee {
  contactPref: ContactPref;
  isActive: boolean;
  isFriend: boolean;
  isBlocked: boolean;
  /** They have written or acted in the pair's direct chat, other than by a rebuff. */
  hasSpoken: boolean;
}

export const CONTACT_BARS = ["unavailable", "friends_only"] as const;
export type ContactBar = (typeof CONTACT_BARS)[number];

/** What stops a direct message to this player, or null if nothing does. */
export function contactBar(addressee: Addressee): ContactBar | null {
  if (addressee.isBlocked || !addressee.isActive) return "unavailable";
  const isWelcome =
    addressee.contactPref === "chat_only" ||
    addressee.isFriend ||
    addressee.hasSpoken;
  return isWelcome ? null : "friends_only";
}

export const WHY_BARRED: Record<ContactBar, string> = {
  unavailable: "You can't message this player.",
  friends_only: "This player takes messages from friends only.",
};
