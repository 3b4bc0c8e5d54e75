import type { League, LeagueEdit, NewLeague } from "@edgeball/contract/leagues";

import type { PlayerContext } from "../../context";
import {
  insertLeague,
  insertLeagueMember,
  updateLeague,
} from "../../repositories/leagues";
import { openEventChat, renameEventChat } from "../chats/event-chat";
import { inviteFriends } from "../invites/host";
import { issueCode } from "../invites/issue";
import { inTransaction } from "../transaction";
import { assertOwner, refreshLeague, withLeague } from "./access";
import { readLeague } from "./view";

export const startLeague = (
  outer: PlayerContext,
  { name, description, inviteeIds }: NewLeague,
): Promise<League> =>
  inTransaction(outer, async (ctx) => {
    const { db, viewer } = ctx;
    const id = await insertLeague(db, {
      name,
      description: description || null,
      ownerId: viewer.id,
      chatId: await openEventChat(ctx, "league", name),
      createdAt: ctx.now(),
    });
    await insertLeagueMember(db, {
      leagueId: id,
      profileId: viewer.id,
      joinedAt: ctx.now(),
    });
    await issueCode(ctx, { kind: "league", id });
    await inviteFriends(ctx, { kind: "league", id }, inviteeIds);
    await refreshLeague(ctx, id);
    return readLeague(ctx, id);
  });

export const editLeague = (
  outer: PlayerContext,
  edit: LeagueEdit,
): Promise<League> =>
  withLeague(outer, edit.id, async (ctx, league) => {
    assertOwner(ctx, league);
    const { id, name = league.name, description = league.description } = edit;
    await updateLeague(ctx.db, id, { name, description: description || null });
    if (name !== league.name) await renameEventChat(ctx, league.chatId, name);
    await refreshLeague(ctx, id);
    return readLeague(ctx, id);
  });
