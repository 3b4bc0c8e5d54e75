import type { MatchRequest } from "@edgeball/contract/requests";

import { useAction } from "../action";
import { useOpenChat } from "../chat/hooks";
import { openScreen } from "../navigation";
import type { Command } from "../overlays";
import { useApi } from "../runtime/hooks";
import { dayAndTime } from "../words/time";
import { useClashGuard } from "./clash";

/** The button that answers an open request: Join, or "Ask anyway" from outside its range. */
export function useAnswer(
  request: MatchRequest,
): Command & { busy: boolean; needsServer: true } {
  const unlessClashing = useClashGuard(request);
  const openChat = useOpenChat(
    `Hi! I'm outside your rating range, but could I join you at ${request.location.name}? (${dayAndTime(request.startsAt)})`,
  );
  const join = useAction(useApi().requests.join.call, {
    refresh: ["requests", "games", "chats"],
    onDone: ({ chatId }) => openScreen("chat", chatId),
  });

  const command: Command =
    request.eligibility === "out_of_range"
      ? {
          label: "Ask anyway",
          onPress: () => openChat.run({ profileId: request.creatorId }),
        }
      : {
          label: "Join",
          onPress: () =>
            unlessClashing("Join anyway", () => join.run({ id: request.id })),
        };
  return {
    ...command,
    busy: join.isBusy || openChat.isBusy,
    needsServer: true,
  };
}
