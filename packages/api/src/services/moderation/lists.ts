import { z } from "zod";

import { id, type Page, type Paging } from "@edgeball/contract/fields";
import type {
  Complaints,
  ListedPlayer,
  NameQuery,
  QueueCounts,
} from "@edgeball/contract/moderation";
import type { Db } from "@edgeball/db";

import type { Context, PlayerContext } from "../../context";
import { instantKey, pageByKey } from "../../lib/paging";
import { toSearchKey } from "../../lib/search-key";
import type { AgeSlice } from "../../repositories/by-age";
import {
  selectHiddenEdits,
  selectHiddenTables,
} from "../../repositories/hidden";
import { selectLog } from "../../repositories/moderation-log";
import {
  countQueues,
  selectPendingEdits,
  selectPendingTables,
  selectReportedPlayers,
  selectReportedTables,
} from "../../repositories/moderation-queues";
import { selectSuspendedPlayers } from "../../repositories/suspensions";

interface Dated {
  id: string;
  since: string;
}

const ageKey = z.tuple([instantKey, id]);

const pageByAge = <Row extends Dated>(
  paging: Paging,
  select: (slice: AgeSlice) => Promise<Row[]>,
): Promise<Page<Row>> =>
  pageByKey(
    paging,
    ageKey,
    (after, limit) => select({ after, limit }),
    (row) => [row.since, row.id],
  );

const listOf =
  <Row extends Dated>(select: (db: Db, slice: AgeSlice) => Promise<Row[]>) =>
  (ctx: Context, paging: Paging): Promise<Page<Row>> =>
    pageByAge(paging, (slice) => select(ctx.db, slice));

const searchOf =
  <Row extends Dated>(
    select: (db: Db, name: string, slice: AgeSlice) => Promise<Row[]>,
  ) =>
  (ctx: Context, query: NameQuery): Promise<Page<Row>> =>
    pageByAge(query, (slice) => select(ctx.db, toSearchKey(query.q), slice));

export const readQueueCounts = (ctx: PlayerContext): Promise<QueueCounts> =>
  countQueues(ctx.db, ctx.viewer.id);

export const listPendingTables = listOf(selectPendingTables);
export const listPendingEdits = listOf(selectPendingEdits);
export const listReportedTables = listOf(selectReportedTables);
export const listLog = listOf(selectLog);

export const listReportedPlayers = (
  ctx: PlayerContext,
  paging: Paging,
): Promise<Page<ListedPlayer & Complaints>> =>
  pageByAge(paging, (slice) =>
    selectReportedPlayers(ctx.db, ctx.viewer.id, slice),
  );

export const findHiddenTables = searchOf(selectHiddenTables);
export const findHiddenEdits = searchOf(selectHiddenEdits);
export const findSuspendedPlayers = searchOf(selectSuspendedPlayers);
