import { z } from "zod";

import { REPORT_TARGETS } from "@edgeball/rules/players";

import { id, ownId, prose } from "./fields";
import { route } from "./route";

export const reportForm = z.object({
  targetType: z.enum(REPORT_TARGETS),
  targetId: id,
  reason: prose(1, 600, "Give a reason of up to 600 characters."),
  messageId: id
    .optional()
    .describe("The player's message that the report is about"),
  requestId: id
    .optional()
    .describe("The player's request whose note the report is about"),
});
export type ReportForm = z.infer<typeof reportForm>;

const reportSchema = z.object({
  id: ownId,
  targetType: z.enum(REPORT_TARGETS),
  targetId: ownId,
  reason: z.string(),
  status: z.enum(["open", "resolved"]),
});
export type Report = z.infer<typeof reportSchema>;

export const reports = {
  create: route(
    "player",
    "POST",
    "/reports",
    "Report a player or a table to the moderators",
  )
    .input(reportForm)
    .output(reportSchema),
};
