import { Refusal } from "@edgeball/contract/errors";
import { contactBar, WHY_BARRED, type Addressee } from "@edgeball/rules/chat";

import type { PlayerContext } from "../../context";
import { found } from "../../lib/found";
import { selectMembership, type Membership } from "../../repositories/chats";

export const memberChat = async (
  ctx: PlayerContext,
  chatId: string,
): Promise<Membership> =>
  found(await selectMembership(ctx.db, chatId, ctx.viewer.id), "chat");

export function assertMayContact(addressee: Addressee): void {
  const bar = contactBar(addressee);
  if (bar)
    throw new Refusal(
      bar === "friends_only" ? "FRIENDS_ONLY" : "UNAVAILABLE",
      WHY_BARRED[bar],
    );
}
