import { Refusal } from "@edgeball/contract/errors";
import type {
  Tournament,
  TournamentChanges,
  TournamentForm,
} from "@edgeball/contract/tournaments";
import { drawFixtures } from "@edgeball/rules/draws";
import { millis } from "@edgeball/rules/time";
import {
  scheduleProblem,
  startProblem,
  type Schedule,
} from "@edgeball/rules/tournaments";

import type { Context, PlayerContext } from "../../context";
import { freezeSeeds } from "../../repositories/entries";
import {
  insertTournament,
  updateTournament,
} from "../../repositories/tournaments";
import { openEventChat } from "../chats/event-chat";
import { issueCode } from "../invites/issue";
import { playableTable } from "../locations/find";
import { enqueue } from "../queue";
import { inTransaction } from "../transaction";
import { asOrganiser, assertNotOver, assertUpcoming } from "./access";
import { recount } from "./entries";
import { loadPlay, saveDraw } from "./play";
import { tellEntrants, tournamentChanged } from "./tell";
import { readTournament } from "./view";

function checkedSchedule(
  ctx: Context,
  schedule: Schedule,
  before?: Schedule,
): Record<keyof Schedule, Date> {
  const problem = scheduleProblem(schedule, ctx.now(), before);
  if (problem) throw new Refusal("BAD_REQUEST", problem.message);
  return {
    startsAt: new Date(schedule.startsAt),
    entryDeadline: new Date(schedule.entryDeadline),
  };
}

export const createTournament = (
  outer: PlayerContext,
  form: TournamentForm,
): Promise<Tournament> =>
  inTransaction(outer, async (ctx) => {
    const tournament = await insertTournament(ctx.db, {
      ...form,
      ...checkedSchedule(ctx, form),
      locationId: (await playableTable(ctx, form.locationId)).id,
      chatId: await openEventChat(ctx, "tournament", form.name),
      organiserId: ctx.viewer.id,
      createdAt: ctx.now(),
    });
    const { id } = tournament;
    await issueCode(ctx, { kind: "tournament", id });
    if (form.recruit) await enqueue(ctx, "recruitPlayers", id);
    await tournamentChanged(ctx, tournament);
    return readTournament(ctx, id);
  });

export const changeTournament = (
  outer: PlayerContext,
  { id, recruit, locationId }: TournamentChanges,
): Promise<Tournament> =>
  asOrganiser(outer, id, async (ctx, tournament) => {
    assertNotOver(tournament.status);
    if (locationId && locationId !== tournament.locationId) {
      const table = await playableTable(ctx, locationId);
      await updateTournament(ctx.db, id, { locationId });
      await tellEntrants(ctx, tournament, {
        text: `“${tournament.name}” has moved to ${table.name}.`,
        eventAt: tournament.startsAt,
      });
    }
    if (recruit !== undefined) {
      assertUpcoming(tournament.status);
      await updateTournament(ctx.db, id, { recruit });
    }
    if (recruit && !tournament.recruit)
      await enqueue(ctx, "recruitPlayers", id);
    await tournamentChanged(ctx, tournament);
    return readTournament(ctx, id);
  });

export const postponeTournament = (
  outer: PlayerContext,
  id: string,
  schedule: Schedule,
): Promise<Tournament> =>
  asOrganiser(outer, id, async (ctx, tournament) => {
    assertUpcoming(tournament.status);
    const checked = checkedSchedule(ctx, schedule, tournament);
    await updateTournament(ctx.db, id, checked);
    await recount(ctx, id);
    if (tournament.recruit) await enqueue(ctx, "recruitPlayers", id);
    if (millis(schedule.startsAt) > millis(tournament.startsAt))
      await tellEntrants(ctx, tournament, {
        text: `“${tournament.name}” is postponed.`,
        eventAt: schedule.startsAt,
      });
    return readTournament(ctx, id);
  });

export const startTournament = (
  outer: PlayerContext,
  id: string,
): Promise<Tournament> =>
  asOrganiser(outer, id, async (ctx, tournament) => {
    const problem = startProblem(tournament, ctx.now());
    if (problem) throw new Refusal("CONFLICT", problem);

    const { format, entrantCount } = tournament;
    await freezeSeeds(ctx.db, id);
    await updateTournament(ctx.db, id, { status: "running" });
    await enqueue(ctx, "closeInvitations", id);
    await saveDraw(ctx, await loadPlay(ctx, id), {
      format,
      fixtures: drawFixtures(format, entrantCount),
    });
    return readTournament(ctx, id);
  });

export const cancelTournament = (
  outer: PlayerContext,
  id: string,
): Promise<Tournament> =>
  asOrganiser(outer, id, async (ctx, tournament) => {
    assertNotOver(tournament.status);
    await updateTournament(ctx.db, id, { status: "cancelled" });
    await enqueue(ctx, "closeInvitations", id);
    await tellEntrants(ctx, tournament, {
      text: `“${tournament.name}” is cancelled.`,
    });
    await tournamentChanged(ctx, tournament);
    return readTournament(ctx, id);
  });
