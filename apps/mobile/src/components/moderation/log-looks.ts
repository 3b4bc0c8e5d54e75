import type { Icon } from "phosphor-react-native";

import type { LogEntry } from "@edgeball/contract/moderation";
import type { ModerationAction } from "@edgeball/rules/moderation";
import type { ColorName } from "@edgeball/ui";

import {
  ArrowCounterClockwiseIcon,
  CheckIcon,
  EyeSlashIcon,
  FlagIcon,
  ProhibitIcon,
  ShieldCheckIcon,
  TrashIcon,
} from "../icons";

export const LOG_LOOKS: Record<ModerationAction, [string, Icon, ColorName]> = {
  approve_table: ["Table approved", CheckIcon, "green"],
  hide_table: ["Table hidden", EyeSlashIcon, "red"],
  restore_table: ["Table restored", ArrowCounterClockwiseIcon, "blue"],
  approve_edit: ["Edit approved", CheckIcon, "green"],
  hide_edit: ["Edit hidden", EyeSlashIcon, "red"],
  restore_edit: ["Edit restored", ArrowCounterClockwiseIcon, "blue"],
  remove_photo: ["Photo removed", TrashIcon, "red"],
  suspend_player: ["Suspended", ProhibitIcon, "red"],
  restore_player: ["Restored", ArrowCounterClockwiseIcon, "blue"],
  resolve_reports: ["Reports resolved", FlagIcon, "green"],
  grant_role: ["Made a moderator", ShieldCheckIcon, "muted"],
  revoke_role: ["Moderator role revoked", ShieldCheckIcon, "muted"],
};

/** "Table hidden by Aylin Kaya". */
export const deedInWords = ({ action, moderatorName }: LogEntry): string =>
  `${LOG_LOOKS[action][0]} by ${moderatorName ?? "the operator"}`;
