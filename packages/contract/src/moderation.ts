import { z } from "zod";

import {
  MODERATION_ACTIONS,
  QUEUE_COUNT_CAP,
} from "@edgeball/rules/moderation";
import { REPORT_TARGETS } from "@edgeball/rules/players";

import {
  byId,
  done,
  id,
  MAX_PAGE_SIZE,
  ownId,
  ownInstant,
  pageOf,
  paging,
  prose,
  searchText,
} from "./fields";
import { tableFactsSchema } from "./locations";
import { playerSchema } from "./profiles";
import { route } from "./route";

// No schema here has a field for who reported or contributed something.

const queueCountsSchema = z.object({
  pendingTables: z.number(),
  pendingEdits: z.number(),
  reportedTables: z.number(),
  reportedPlayers: z.number(),
});
export type QueueCounts = z.infer<typeof queueCountsSchema>;

const town = z.string().nullable();
const since = ownInstant.describe("When it came onto this list");

const placedTableSchema = tableFactsSchema.extend({ town });

const listedTableSchema = placedTableSchema.extend({ since });
export type ListedTable = z.infer<typeof listedTableSchema>;

const listedPlayerSchema = playerSchema.extend({ town, since });
export type ListedPlayer = z.infer<typeof listedPlayerSchema>;

const approval = { confirmations: z.number(), addressUnchecked: z.boolean() };

const pendingTableSchema = listedTableSchema.extend(approval);
export type PendingTable = z.infer<typeof pendingTableSchema>;

const listedEditSchema = z.object({
  ...approval,
  id: ownId,
  table: placedTableSchema,
  changes: tableFactsSchema.omit({ id: true, status: true }).partial(),
  since,
});
export type ListedEdit = z.infer<typeof listedEditSchema>;

const complaintsSchema = z.object({
  reportCount: z.number(),
  firstReason: z.string(),
});
export type Complaints = z.infer<typeof complaintsSchema>;

const filedReportSchema = z.object({
  id: ownId,
  reason: z.string(),
  excerpt: z.string().nullable().describe("The reported message or note"),
  status: z.enum(["open", "resolved"]),
  createdAt: ownInstant,
});
export type FiledReport = z.infer<typeof filedReportSchema>;

const logEntrySchema = z.object({
  id: ownId,
  action: z.enum(MODERATION_ACTIONS),
  moderatorName: z.string().nullable().describe("Null for the server command"),
  targetType: z.enum(REPORT_TARGETS),
  targetId: ownId,
  targetName: z.string(),
  since,
});
export type LogEntry = z.infer<typeof logEntrySchema>;

const caseFileSchema = z.object({
  reports: z.array(filedReportSchema).describe("Open first, then the newest"),
  reporterCount: z.number().describe("How many players have a report open"),
  history: z.array(logEntrySchema),
});
export type CaseFile = z.infer<typeof caseFileSchema>;

const tableReviewSchema = placedTableSchema.extend({
  ...approval,
  ...caseFileSchema.shape,
  photos: z.array(z.object({ id: ownId, url: z.string() })),
});
export type TableReview = z.infer<typeof tableReviewSchema>;

const playerReviewSchema = playerSchema.extend({
  ...caseFileSchema.shape,
  town,
  photoId: ownId.nullable(),
  isModerator: z.boolean(),
  suspensionReason: z.string().nullable().describe("Set while suspended"),
});
export type PlayerReview = z.infer<typeof playerReviewSchema>;

const nameQuery = paging.extend({ q: searchText.default("") });
export type NameQuery = z.infer<typeof nameQuery>;

const suspension = byId.extend({
  reason: prose(1, 400, "Give a reason of up to 400 characters."),
});
export type Suspension = z.infer<typeof suspension>;

const read = (path: string, summary: string) =>
  route("moderator", "GET", `/moderation/${path}`, summary);

const queue = <Item extends z.ZodType>(path: string, of: string, item: Item) =>
  read(path, `List ${of}, longest waiting first`)
    .input(paging)
    .output(pageOf(item));

const takenDown = <Item extends z.ZodType>(
  path: string,
  of: string,
  item: Item,
) =>
  read(path, `Find ${of}, latest first`).input(nameQuery).output(pageOf(item));

const act = (path: string, summary: string) =>
  route("moderator", "POST", `/moderation/${path}`, summary).output(done);

export const moderation = {
  counts: read("counts", `Count each queue, up to ${QUEUE_COUNT_CAP}`).output(
    queueCountsSchema,
  ),
  pendingTables: queue("pending-tables", "new tables", pendingTableSchema),
  pendingEdits: queue("pending-edits", "suggested edits", listedEditSchema),
  reportedTables: queue(
    "reported-tables",
    "reported tables",
    listedTableSchema.extend(complaintsSchema.shape),
  ),
  reportedPlayers: queue(
    "reported-players",
    "reported players",
    listedPlayerSchema.extend(complaintsSchema.shape),
  ),
  hiddenTables: takenDown("hidden-tables", "hidden tables", listedTableSchema),
  hiddenEdits: takenDown("hidden-edits", "hidden edits", listedEditSchema),
  suspendedPlayers: takenDown(
    "suspended-players",
    "suspended players",
    listedPlayerSchema,
  ),
  log: read("log", "List what moderators did, latest first")
    .input(paging)
    .output(pageOf(logEntrySchema)),
  table: read("tables/{id}", "Review a table")
    .input(byId)
    .output(tableReviewSchema),
  player: read("players/{id}", "Review another player")
    .input(byId)
    .output(playerReviewSchema),

  approveTable: act("tables/{id}/approve", "Approve a table").input(byId),
  hideTable: act("tables/{id}/hide", "Hide a table").input(byId),
  restoreTable: act("tables/{id}/restore", "Restore a table").input(byId),
  approveEdit: act("edits/{id}/approve", "Apply an edit").input(byId),
  hideEdit: act("edits/{id}/hide", "Hide an edit").input(byId),
  restoreEdit: act("edits/{id}/restore", "Let an edit wait again").input(byId),
  suspendPlayer: act("players/{id}/suspend", "Suspend a player").input(
    suspension,
  ),
  restorePlayer: act("players/{id}/restore", "End a suspension").input(byId),
  resolveReports: act("reports/resolve", "Resolve reports").input(
    z.object({ ids: z.array(id).min(1).max(MAX_PAGE_SIZE) }),
  ),
  removePhoto: route(
    "moderator",
    "DELETE",
    "/moderation/photos/{id}",
    "Remove a photo of a table or a player",
  )
    .input(byId)
    .output(done),
};
