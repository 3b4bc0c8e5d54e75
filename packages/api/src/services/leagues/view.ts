import { z } from "zod";

import { id as uuid, type Page, type Paging } from "@edgeball/contract/fields";
import type {
  League,
  LeagueLine,
  LeagueSummary,
} from "@edgeball/contract/leagues";
import type { MatchSummary } from "@edgeball/contract/matches";
import { playerSchema, type Player } from "@edgeball/contract/profiles";
import { leagueTable, recordIn } from "@edgeball/rules/leagues";

import type { Context, PlayerContext } from "../../context";
import { instantKey, pageByKey, pageByOffset } from "../../lib/paging";
import {
  selectCountedResults,
  selectFormerMembers,
  selectLatestResults,
} from "../../repositories/league-results";
import {
  selectLeagueMembers,
  selectOwnLeagues,
} from "../../repositories/leagues";
import { memberLeague } from "./access";

const RECENT_RESULTS = 5;

/** Whoever has played keeps their line after leaving, so that the table adds up. */
async function readStandings(
  { db }: Context,
  id: string,
  members: Player[],
): Promise<LeagueLine[]> {
  const results = await selectCountedResults(db, id);
  const formerIds = new Set<string>();
  for (const { winnerId, loserId } of results)
    formerIds.add(winnerId).add(loserId);
  for (const member of members) formerIds.delete(member.id);

  const former = await selectFormerMembers(db, [...formerIds]);
  return leagueTable(
    [...members, ...former].map((player) => ({
      ...playerSchema.parse(player),
      isMember: !formerIds.has(player.id),
    })),
    results,
  );
}

export async function readLeague(
  ctx: PlayerContext,
  id: string,
): Promise<League> {
  const { name, description, ownerId, chatId, inviteCode, createdAt } =
    await memberLeague(ctx, id);
  const members = await selectLeagueMembers(ctx.db, id);
  const standings = await readStandings(ctx, id, members);
  return {
    id,
    name,
    description,
    ownerId,
    chatId,
    inviteCode,
    createdAt,
    members,
    standings,
    longestWinStreak: recordIn(standings, "longestWinStreak"),
    mostMatches: recordIn(standings, "played"),
    recent: await selectLatestResults(ctx.db, id, RECENT_RESULTS),
  };
}

export const listOwnLeagues = (
  { db, viewer }: PlayerContext,
  paging: Paging,
): Promise<Page<LeagueSummary>> =>
  pageByOffset(paging, (slice) => selectOwnLeagues(db, viewer.id, slice));

const resultKey = z.tuple([instantKey, uuid]);

export async function listLeagueResults(
  ctx: PlayerContext,
  { id, ...paging }: Paging & { id: string },
): Promise<Page<MatchSummary>> {
  await memberLeague(ctx, id);
  return pageByKey(
    paging,
    resultKey,
    (before, limit) => selectLatestResults(ctx.db, id, limit, before),
    (match): [string, string] => [match.playedAt, match.id],
  );
}
