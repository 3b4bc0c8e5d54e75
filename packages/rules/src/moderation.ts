export const MODERATION_ACTIONS = [
  "approve_table",
  "hide_table",
  "restore_table",
  "approve_edit",
  "hide_edit",
  "restore_edit",
  "remove_photo",
  "suspend_player",
  "restore_player",
  "resolve_reports",
  "grant_role",
  "revoke_role",
] as const;
export type ModerationAction = (typeof MODERATION_ACTIONS)[number];

/** A queue is counted only this far, so that a flood of reports slows no screen. */
export const QUEUE_COUNT_CAP = 500;
