import { Refusal, type ErrorCode } from "@edgeball/contract/errors";
import type { Tournament } from "@edgeball/contract/tournaments";
import { playsIn, seedOf } from "@edgeball/rules/draws";
import {
  entryBar,
  entryStatusAt,
  isUpcoming,
  WHY_NO_ENTRY,
  type EntryBar,
} from "@edgeball/rules/tournaments";

import type { Context, PlayerContext } from "../../context";
import {
  selectEnteredIds,
  updateEntryStatus,
  upsertEntry,
} from "../../repositories/entries";
import {
  selectTournament,
  updateTournament,
  type ViewedTournament,
} from "../../repositories/tournaments";
import { joinEventChat, leaveEventChat } from "../chats/event-chat";
import { settleInvitations } from "../invites/issue";
import { markStale } from "../live";
import { enqueue } from "../queue";
import { asOrganiser, assertNotOver, withTournament } from "./access";
import { decidedBy, loadPlay, saveFixtures } from "./play";
import { tellOf, tournamentChanged } from "./tell";
import { readTournament, withResults } from "./view";

const REFUSAL_CODES: Partial<Record<EntryBar, ErrorCode>> = {
  full: "FULL",
  out_of_range: "OUT_OF_RANGE",
  removed: "FORBIDDEN",
};

/** What the viewer would be told on trying to enter, or null if they can. */
export function entryRefusal(
  ctx: PlayerContext,
  tournament: ViewedTournament,
): Refusal | null {
  if (tournament.isBarred)
    return new Refusal("UNAVAILABLE", "You can't join this tournament.");
  const bar = entryBar(tournament, ctx.viewer.rating, ctx.now());
  return (
    bar && new Refusal(REFUSAL_CODES[bar] ?? "CONFLICT", WHY_NO_ENTRY[bar])
  );
}

/** Brings an upcoming tournament's count and status in step with its entries and its deadline. */
export async function recount(ctx: Context, id: string): Promise<void> {
  const tournament = await selectTournament(ctx.db, id);
  const entrantCount = (await selectEnteredIds(ctx.db, id)).length;
  const status = entryStatusAt({ ...tournament, entrantCount }, ctx.now());
  await updateTournament(ctx.db, id, { entrantCount, status });
  await tournamentChanged(ctx, tournament);
  if (status === tournament.status) return;

  if (status === "full")
    await tellOf(ctx, tournament, [tournament.organiserId], {
      text: `“${tournament.name}” is full.`,
    });
  else if (tournament.recruit) await enqueue(ctx, "recruitPlayers", id);
}

export async function enter(
  ctx: PlayerContext,
  tournament: ViewedTournament,
): Promise<void> {
  const refusal = entryRefusal(ctx, tournament);
  if (refusal) throw refusal;
  const { id, chatId } = tournament;
  await upsertEntry(ctx.db, id, ctx.viewer.id);
  await joinEventChat(ctx, chatId, ctx.viewer.id);
  await settleInvitations(ctx, { kind: "tournament", id }, ctx.viewer.id);
  await recount(ctx, id);
}

export const joinTournament = (
  outer: PlayerContext,
  id: string,
): Promise<Tournament> =>
  withTournament(outer, id, async (ctx, tournament) => {
    if (tournament.myEntry !== "entered") await enter(ctx, tournament);
    return readTournament(ctx, id);
  });

async function forfeitTheRest(
  ctx: Context,
  id: string,
  profileId: string,
): Promise<void> {
  const play = await loadPlay(ctx, id);
  const seed = seedOf(play.entrants, profileId);
  const open = play.fixtures.filter(
    (fixture) => !fixture.outcome && playsIn(fixture, seed),
  );
  // A loss that only waits for confirmation was played, and keeps its score.
  const lost = (await withResults(ctx, open)).flatMap(
    ({ result, ...fixture }) =>
      result?.status === "awaiting_confirmation" &&
      result.winnerId !== profileId
        ? decidedBy(play, fixture, result)
        : [],
  );
  await saveFixtures(ctx, play, lost);
}

/** Takes an entrant out of a tournament that is locked and not over. */
async function dropEntrant(
  ctx: Context,
  id: string,
  profileId: string,
  how: "withdrawn" | "removed",
): Promise<void> {
  const { status, organiserId, chatId } = await selectTournament(ctx.db, id);
  await updateEntryStatus(ctx.db, id, profileId, how);
  if (profileId !== organiserId) await leaveEventChat(ctx, chatId, profileId);
  if (isUpcoming(status)) await recount(ctx, id);
  else await forfeitTheRest(ctx, id, profileId);
  markStale(ctx, [profileId], "tournaments");
}

export const leaveTournament = (
  outer: PlayerContext,
  id: string,
): Promise<Tournament> =>
  withTournament(outer, id, async (ctx, { myEntry, status }) => {
    if (myEntry === "entered") {
      assertNotOver(status);
      await dropEntrant(ctx, id, ctx.viewer.id, "withdrawn");
    }
    return readTournament(ctx, id);
  });

export const removeEntrant = (
  outer: PlayerContext,
  id: string,
  profileId: string,
): Promise<Tournament> =>
  asOrganiser(outer, id, async (ctx, tournament) => {
    if (profileId === ctx.viewer.id) return leaveTournament(ctx, id);
    if ((await selectEnteredIds(ctx.db, id)).includes(profileId)) {
      assertNotOver(tournament.status);
      await dropEntrant(ctx, id, profileId, "removed");
      await tellOf(ctx, tournament, [profileId], {
        text: `The organiser removed you from “${tournament.name}”.`,
      });
    }
    return readTournament(ctx, id);
  });
