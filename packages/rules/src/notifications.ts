/** Each kind has its own switch. */
export const NOTIFICATION_KINDS = [
  "messages",
  "games",
  "reminders",
  "alerts",
  "friends",
  "results",
  "leagues",
  "tournaments",
  "recruitment",
  "tables",
  "moderation",
] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

/** What a notification opens. */
export const TARGET_TYPES = [
  "chat",
  "request",
  "player",
  "table",
  "match",
  "league",
  "tournament",
] as const;
export type TargetType = (typeof TARGET_TYPES)[number];

/** What can wait in the inbox for an answer. */
export const QUESTION_TYPES = [
  "friend_request",
  "proposal",
  "result",
  "league_invitation",
  "tournament_invitation",
] as const;
export type QuestionType = (typeof QUESTION_TYPES)[number];
