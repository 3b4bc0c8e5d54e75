import type { Context } from "../../context";
import { rooms } from "../../ports/realtime";
import { selectEnteredIds } from "../../repositories/entries";
import { notifyEach, type Notice } from "../notifications/notify";
import { afterCommit } from "../transaction";

type News = Pick<Notice, "text" | "actor" | "eventAt">;

interface Organised {
  id: string;
  organiserId: string;
}

/** Makes the apps of its organiser, its entrants and anyone watching read it again. */
export async function tournamentChanged(
  ctx: Context,
  { id, organiserId }: Organised,
): Promise<void> {
  const players = [organiserId, ...(await selectEnteredIds(ctx.db, id))];
  const to = [rooms.tournament(id), ...players.map(rooms.player)];
  afterCommit(ctx, () =>
    ctx.realtime.emit(to, "stale", { resources: ["tournaments"] }),
  );
}

export const tellEach = (
  ctx: Context,
  { id }: { id: string },
  news: (News & { profileIds: string[] })[],
): Promise<void> =>
  notifyEach(
    ctx,
    news.map((piece) => ({
      ...piece,
      kind: "tournaments",
      target: { type: "tournament", id },
    })),
  );

export const tellOf = (
  ctx: Context,
  tournament: { id: string },
  profileIds: string[],
  news: News,
): Promise<void> => tellEach(ctx, tournament, [{ ...news, profileIds }]);

/** Leaves out the organiser. */
export async function tellEntrants(
  ctx: Context,
  tournament: Organised,
  news: News,
): Promise<void> {
  const entered = await selectEnteredIds(ctx.db, tournament.id);
  const others = entered.filter((id) => id !== tournament.organiserId);
  await tellOf(ctx, tournament, others, news);
}
