import type { Page, Paging } from "@edgeball/contract/fields";
import type { Career, Match, MatchSummary } from "@edgeball/contract/matches";
import type { Player } from "@edgeball/contract/profiles";
import { MESSAGES_ON_A_SCREEN } from "@edgeball/rules/chat";
import { opponentBar, playersOf } from "@edgeball/rules/matches";

import type { PlayerContext } from "../../context";
import { found } from "../../lib/found";
import { pageByOffset } from "../../lib/paging";
import { toSearchKey } from "../../lib/search-key";
import {
  selectMatch,
  selectMatchesInChat,
  selectMatchesOfPair,
  selectUnconfirmedMatches,
  type MatchDetail,
} from "../../repositories/matches";
import {
  selectOpponent,
  selectOpponents,
  type Opponent,
} from "../../repositories/opponents";
import {
  selectCareerTotals,
  selectHeadToHead,
  selectLastRatedMatches,
  selectRatingSteps,
} from "../../repositories/ratings";
import { eventOf } from "./events";

/** A confirmed match is public. Any other is for its players, its recorder and those in its event. */
async function presentMatch(
  ctx: PlayerContext,
  match: MatchDetail,
): Promise<Match> {
  const event = eventOf(match);
  const contextName = event && (await event.policy.nameFor(ctx, event.id));
  const isInEvent = contextName !== null;
  const maySee =
    isInEvent ||
    match.status === "confirmed" ||
    [...playersOf(match), match.recordedBy].includes(ctx.viewer.id);
  return {
    ...found(maySee ? match : null, "match"),
    contextName,
    contextId: isInEvent ? match.contextId : null,
  };
}

export const readMatch = async (
  ctx: PlayerContext,
  id: string,
): Promise<Match> =>
  presentMatch(ctx, found(await selectMatch(ctx.db, id), "match"));

/** Those that a pair's chat shows as it opens. */
export async function latestResultsIn(
  ctx: PlayerContext,
  chat: { id: string; lastSeq: number },
): Promise<Match[]> {
  const afterSeq = chat.lastSeq - MESSAGES_ON_A_SCREEN;
  const results: Match[] = [];
  for (const match of await selectMatchesInChat(ctx.db, chat.id, afterSeq))
    results.push(await presentMatch(ctx, match));
  return results;
}

export const readOpponent = async (
  { db, viewer }: PlayerContext,
  id: string,
): Promise<Opponent> =>
  found(await selectOpponent(db, viewer.id, id), "player");

export const listUnconfirmed = (
  { db, viewer }: PlayerContext,
  paging: Paging,
): Promise<Page<MatchSummary>> =>
  pageByOffset(paging, (slice) =>
    selectUnconfirmedMatches(db, viewer.id, slice),
  );

export const listMatchesAgainst = (
  { db, viewer }: PlayerContext,
  query: Paging & { profileId: string },
): Promise<Page<MatchSummary>> =>
  pageByOffset(query, (slice) =>
    selectMatchesOfPair(db, viewer.id, query.profileId, slice),
  );

export const listOpponents = (
  { db, viewer }: PlayerContext,
  { q = "", ...paging }: Paging & { q?: string },
): Promise<Page<Player>> =>
  pageByOffset(paging, (slice) =>
    selectOpponents(db, viewer.id, toSearchKey(q), slice),
  );

export async function readCareer(
  ctx: PlayerContext,
  id: string,
): Promise<Career> {
  const { db, viewer } = ctx;
  return {
    opponentBar: opponentBar(await readOpponent(ctx, id)),
    ...(await selectCareerTotals(db, id)),
    history: await selectRatingSteps(db, id),
    recent: await selectLastRatedMatches(db, id),
    headToHead: await selectHeadToHead(db, viewer.id, id),
  };
}
