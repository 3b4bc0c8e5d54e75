import type { Complaints } from "@edgeball/contract/moderation";
import { QUEUE_COUNT_CAP } from "@edgeball/rules/moderation";
import { CONFIRMATIONS_NEEDED } from "@edgeball/rules/tables";

export const countInWords = (count: number): string =>
  count < QUEUE_COUNT_CAP ? String(count) : `${QUEUE_COUNT_CAP}+`;

export const confirmationsInWords = (count: number): string =>
  `${count} of ${CONFIRMATIONS_NEEDED} confirmed`;

/** The report form sends the chosen reason, and any details after a colon. */
export function partsOfReason(reason: string): [string, string] {
  const [chosen = "", ...details] = reason.split(": ");
  return [chosen, details.join(": ")];
}

export function complaintsInWords(complaints: Complaints): string {
  const [reason] = partsOfReason(complaints.firstReason);
  const others = complaints.reportCount - 1;
  return others > 0 ? `${reason}, and ${others} more` : reason;
}
