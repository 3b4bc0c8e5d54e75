import type { PlayerContext } from "../../context";
import { updateChatName } from "../../repositories/chats";
import { postMessage } from "./messages";

export async function renameChat(
  ctx: PlayerContext,
  chatId: string,
  name: string,
): Promise<void> {
  await updateChatName(ctx.db, chatId, name);
  await postMessage(ctx, {
    chatId,
    kind: "renamed",
    senderId: ctx.viewer.id,
    text: name,
  });
}
