import type { Message } from "@edgeball/contract/chats";
import type { MessageKind } from "@edgeball/rules/chat";

import { firstName } from "../words/players";
import { capitalised } from "../words/text";

interface Parts {
  sender: string;
  subject: string;
  /** "your" or "Mara's". */
  subjects: string;
  text: string;
}

const LINES: Record<Exclude<MessageKind, "text">, (parts: Parts) => string> = {
  proposal: ({ sender }) => `${sender} proposed a game`,
  result: ({ sender }) => `${sender} recorded a result`,
  joined: ({ sender, subjects }) => `${sender} joined ${subjects} request`,
  left: ({ sender }) => `${sender} can't go`,
  released: ({ sender, subject }) =>
    `${sender} released ${subject} from the game`,
  called_off: ({ sender }) => `${sender} called the game off`,
  accepted: ({ sender }) => `${sender} accepted. Game on`,
  declined: ({ sender }) => `${sender} declined the proposal`,
  withdrawn: ({ sender }) => `${sender} withdrew the proposal`,
  moved: ({ sender }) => `${sender} agreed to the new time`,
  group_created: ({ sender }) => `${sender} started the group`,
  member_added: ({ sender, subject }) => `${sender} added ${subject}`,
  member_joined: ({ sender }) => `${sender} joined`,
  member_left: ({ sender }) => `${sender} left`,
  renamed: ({ sender, text }) => `${sender} renamed the group to “${text}”`,
  walkover: ({ subject }) => `${subject} won by walkover`,
  both_absent: ({ sender }) =>
    `${sender} marked both players of a match absent`,
  corrected: ({ sender, subject }) =>
    `${sender} corrected a result: ${subject} won`,
};

/** A message in one line, from the viewer's side. */
export function inOneLine(
  { kind, sender, subject, text }: Message,
  viewerId: string,
): string {
  if (kind === "text") return text;
  const call = (player: Message["sender"]): string => {
    if (!player) return "someone";
    return player.id === viewerId ? "you" : firstName(player);
  };
  const subjects = subject?.id === viewerId ? "your" : `${call(subject)}'s`;
  return capitalised(
    LINES[kind]({
      sender: call(sender),
      subject: call(subject),
      subjects,
      text,
    }),
  );
}
