import type { Game } from "@edgeball/contract/games";
import { MAX_OPEN_REQUESTS, type GameStatus } from "@edgeball/rules/requests";
import { hasEnded } from "@edgeball/rules/time";

import type { PlayerContext } from "../../context";
import { selectUnfinishedGames, updateGame } from "../../repositories/games";
import { lockProfile } from "../../repositories/profiles";
import { countOpenRequests, updateRequest } from "../../repositories/requests";
import { settleQuestion } from "../notifications/notify";
import { creatorFacts, requestChanged } from "../requests/post";
import { changeGame } from "./agenda";
import { tellPartner } from "./tell";

type Ending = "left" | "released" | "called_off" | "declined" | "withdrawn";

/** Closes a game or proposal, along with any new time that was proposed for it. */
export async function closeGame(
  ctx: PlayerContext,
  id: string,
  status: GameStatus,
): Promise<void> {
  await updateGame(ctx.db, id, { status });
  await settleQuestion(ctx, { type: "proposal", id });
  for (const other of await selectUnfinishedGames(
    ctx.db,
    ctx.viewer.id,
    ctx.now(),
  )) {
    if (other.replacesId === id && other.status === "proposed")
      await closeGame(ctx, other.id, "cancelled");
  }
}

async function freeRequest(
  ctx: PlayerContext,
  game: Game,
  requestId: string,
  mayReopen: boolean,
): Promise<void> {
  const creator = await lockProfile(
    ctx.db,
    game.isMyRequest ? ctx.viewer.id : game.partner.id,
  );
  const reopens =
    mayReopen &&
    !hasEnded(game, ctx.now()) &&
    game.location.status !== "hidden" &&
    (await countOpenRequests(ctx.db, creator.id, ctx.now())) <
      MAX_OPEN_REQUESTS;

  const { lat, lng } = game.location;
  const status = reopens ? "open" : "cancelled";
  requestChanged(
    ctx,
    await updateRequest(ctx.db, requestId, {
      ...creatorFacts(creator),
      lat,
      lng,
      status,
      joinedBy: null,
    }),
  );
}

function endingFor(game: Game): Ending {
  if (game.status === "proposed")
    return game.proposedByMe ? "withdrawn" : "declined";
  return game.requestId && !game.isMyRequest ? "left" : "called_off";
}

/** The one way out of a game or a proposal, for either player. The caller holds the locks. */
export async function callOff(
  ctx: PlayerContext,
  game: Game,
  ending = endingFor(game),
): Promise<void> {
  await closeGame(
    ctx,
    game.id,
    ending === "declined" ? "declined" : "cancelled",
  );
  if (game.requestId)
    await freeRequest(ctx, game, game.requestId, ending !== "called_off");
  await tellPartner(ctx, game, ending);
}

export const cancelGame = (
  outer: PlayerContext,
  id: string,
  ending?: Ending,
): Promise<Game> =>
  changeGame(outer, id, async (ctx, game) => {
    if (game.status === "on" || game.status === "proposed")
      await callOff(ctx, game, ending);
  });
