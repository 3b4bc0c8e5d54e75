import { Refusal } from "@edgeball/contract/errors";
import type { Page, Paging } from "@edgeball/contract/fields";
import type { Player, PublicProfile } from "@edgeball/contract/profiles";
import { contactBar } from "@edgeball/rules/chat";

import type { PlayerContext } from "../../context";
import { found } from "../../lib/found";
import { EMPTY_PAGE, pageByOffset } from "../../lib/paging";
import { toSearchKey } from "../../lib/search-key";
import { selectPlayersNamed } from "../../repositories/player-search";
import { lockProfiles } from "../../repositories/profiles";
import { selectStanding, type Standing } from "../../repositories/relations";
import { inTransaction } from "../transaction";

export const standingOf = async (
  ctx: PlayerContext,
  otherId: string,
): Promise<Standing> =>
  found(await selectStanding(ctx.db, ctx.viewer.id, otherId), "player");

/** A transaction in which nothing else changes between the viewer and another player. */
export function withPlayer<Result>(
  outer: PlayerContext,
  otherId: string,
  work: (ctx: PlayerContext, other: Standing) => Promise<Result>,
): Promise<Result> {
  return inTransaction(outer, async (ctx) => {
    if (otherId === ctx.viewer.id)
      throw new Refusal("BAD_REQUEST", "Choose a player other than yourself.");
    await lockProfiles(ctx.db, [ctx.viewer.id, otherId]);
    return work(ctx, await standingOf(ctx, otherId));
  });
}

export async function readProfile(
  ctx: PlayerContext,
  id: string,
): Promise<PublicProfile> {
  const other = await standingOf(ctx, id);
  const { contactPref, isActive, isFriend, isBlocked, hasSpoken, ...shown } =
    other;
  return { ...shown, contactBar: contactBar(other) };
}

export async function findPlayers(
  ctx: PlayerContext,
  query: Paging & { q: string },
): Promise<Page<Player & { city: string | null }>> {
  const prefix = toSearchKey(query.q);
  if (!prefix) return EMPTY_PAGE;
  return pageByOffset(query, (slice) =>
    selectPlayersNamed(ctx.db, ctx.viewer.id, prefix, slice),
  );
}
