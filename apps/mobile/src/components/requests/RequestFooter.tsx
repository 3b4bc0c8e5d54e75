import type { ReactNode } from "react";
import { router } from "expo-router";

import type { MatchRequest } from "@edgeball/contract/requests";
import { isListed } from "@edgeball/rules/eligibility";
import { hasEnded } from "@edgeball/rules/time";

import { useOpenChat } from "../../lib/chat/hooks";
import { useNow } from "../../lib/clock";
import { useRequestActions } from "../../lib/requests/actions";
import { useAnswer } from "../../lib/requests/answer";
import { Footer } from "../Screen";

export function RequestFooter({
  request,
}: {
  request: MatchRequest;
}): ReactNode {
  const answer = useAnswer(request);
  const actions = useRequestActions();
  const openChat = useOpenChat();
  const isOwn = request.eligibility === "own";
  const isOver = hasEnded(request, useNow());
  const cancel = isOwn &&
    !isOver && {
      label: "Cancel request",
      needsServer: true,
      onPress: () => actions.cancel(request),
    };

  if (isListed(request.eligibility)) return <Footer {...answer} />;
  if (request.joinedBy) {
    const profileId = isOwn ? request.joinedBy : request.creatorId;
    return (
      <Footer
        label="Open chat"
        needsServer
        busy={openChat.isBusy}
        secondary={cancel}
        onPress={() => openChat.run({ profileId })}
      />
    );
  }
  if (!isOwn)
    return (
      <Footer label="Find another game" onPress={() => router.dismissTo("/")} />
    );
  if (request.status === "open")
    return (
      <Footer
        label="Edit"
        secondary={cancel}
        onPress={() => actions.edit(request)}
      />
    );
  return (
    <Footer label="Post again" onPress={() => actions.postAgain(request)} />
  );
}
