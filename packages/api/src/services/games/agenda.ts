import type { Agenda, Game } from "@edgeball/contract/games";

import type { PlayerContext } from "../../context";
import { found } from "../../lib/found";
import { selectGame, selectUnfinishedGames } from "../../repositories/games";
import { selectGamesToRecord } from "../../repositories/opponents";
import {
  selectOwnLastRequest,
  selectOwnOpenRequests,
} from "../../repositories/requests";
import { withPlayer } from "../profiles/others";
import { presentRequest } from "../requests/view";

export async function readAgenda(ctx: PlayerContext): Promise<Agenda> {
  const { db, viewer } = ctx;
  const games = await selectUnfinishedGames(db, viewer.id, ctx.now());
  const open = await selectOwnOpenRequests(db, viewer.id, ctx.now());
  const last = await selectOwnLastRequest(db, viewer.id);
  const gamesToRecord: Game[] = [];
  for (const { id } of await selectGamesToRecord(db, viewer.id, ctx.now()))
    gamesToRecord.push(await readGame(ctx, id));
  return {
    gamesToRecord,
    games: games.filter((game) => game.status === "on"),
    proposals: games.filter(
      (game) => game.status === "proposed" && !game.proposedByMe,
    ),
    openRequests: open.map((request) => presentRequest(ctx, request)),
    lastRequest: last ? presentRequest(ctx, last) : null,
  };
}

export const readGame = async (ctx: PlayerContext, id: string): Promise<Game> =>
  found(await selectGame(ctx.db, ctx.viewer.id, id), "game");

/** Changes one of the viewer's games while both its players are locked, and returns it. */
export async function changeGame(
  outer: PlayerContext,
  id: string,
  change: (ctx: PlayerContext, game: Game) => Promise<void>,
): Promise<Game> {
  const { partner } = await readGame(outer, id);
  return withPlayer(outer, partner.id, async (ctx) => {
    await change(ctx, await readGame(ctx, id));
    return readGame(ctx, id);
  });
}
