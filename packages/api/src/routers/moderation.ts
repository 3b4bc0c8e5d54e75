import {
  approveEdit,
  hideEdit,
  restoreEdit,
} from "../services/moderation/edits";
import {
  findHiddenEdits,
  findHiddenTables,
  findSuspendedPlayers,
  listLog,
  listPendingEdits,
  listPendingTables,
  listReportedPlayers,
  listReportedTables,
  readQueueCounts,
} from "../services/moderation/lists";
import { removePhoto } from "../services/moderation/photos";
import { restorePlayer, suspendPlayer } from "../services/moderation/players";
import {
  resolveReports,
  reviewPlayer,
  reviewTable,
} from "../services/moderation/reviews";
import {
  approvePendingTable,
  hideTable,
  restoreTable,
} from "../services/moderation/tables";
import { done, player } from "./gates";

const { moderation } = player;

export const moderationRoutes = {
  counts: moderation.counts.handler(({ context }) => readQueueCounts(context)),
  pendingTables: moderation.pendingTables.handler(({ context, input }) =>
    listPendingTables(context, input),
  ),
  pendingEdits: moderation.pendingEdits.handler(({ context, input }) =>
    listPendingEdits(context, input),
  ),
  reportedTables: moderation.reportedTables.handler(({ context, input }) =>
    listReportedTables(context, input),
  ),
  reportedPlayers: moderation.reportedPlayers.handler(({ context, input }) =>
    listReportedPlayers(context, input),
  ),
  hiddenTables: moderation.hiddenTables.handler(({ context, input }) =>
    findHiddenTables(context, input),
  ),
  hiddenEdits: moderation.hiddenEdits.handler(({ context, input }) =>
    findHiddenEdits(context, input),
  ),
  suspendedPlayers: moderation.suspendedPlayers.handler(({ context, input }) =>
    findSuspendedPlayers(context, input),
  ),
  log: moderation.log.handler(({ context, input }) => listLog(context, input)),
  table: moderation.table.handler(({ context, input }) =>
    reviewTable(context, input.id),
  ),
  player: moderation.player.handler(({ context, input }) =>
    reviewPlayer(context, input.id),
  ),
  approveTable: moderation.approveTable.handler(({ context, input }) =>
    done(approvePendingTable(context, input.id)),
  ),
  hideTable: moderation.hideTable.handler(({ context, input }) =>
    done(hideTable(context, input.id)),
  ),
  restoreTable: moderation.restoreTable.handler(({ context, input }) =>
    done(restoreTable(context, input.id)),
  ),
  approveEdit: moderation.approveEdit.handler(({ context, input }) =>
    done(approveEdit(context, input.id)),
  ),
  hideEdit: moderation.hideEdit.handler(({ context, input }) =>
    done(hideEdit(context, input.id)),
  ),
  restoreEdit: moderation.restoreEdit.handler(({ context, input }) =>
    done(restoreEdit(context, input.id)),
  ),
  suspendPlayer: moderation.suspendPlayer.handler(({ context, input }) =>
    done(suspendPlayer(context, input)),
  ),
  restorePlayer: moderation.restorePlayer.handler(({ context, input }) =>
    done(restorePlayer(context, input.id)),
  ),
  resolveReports: moderation.resolveReports.handler(({ context, input }) =>
    done(resolveReports(context, input.ids)),
  ),
  removePhoto: moderation.removePhoto.handler(({ context, input }) =>
    done(removePhoto(context, input.id)),
  ),
};
