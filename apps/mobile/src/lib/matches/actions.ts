import { router } from "expo-router";

import type { Resource } from "@edgeball/contract";
import type { Match } from "@edgeball/contract/matches";
import type { Player } from "@edgeball/contract/profiles";

import { useAction, type Action } from "../action";
import { openScreen } from "../navigation";
import { useApi, useOverlays } from "../runtime/hooks";

export const MATCH_RESOURCES: Resource[] = [
  "matches",
  "notifications",
  "games",
  "leagues",
  "tournaments",
];

export const openRecordMatch = (opponent?: Pick<Player, "id">): void =>
  router.push({
    pathname: "/match/new",
    params: opponent && { opponent: opponent.id },
  });

export const proposeRematch = (chatId: string): void =>
  router.push(`/chat/${chatId}/propose`);

/** Opens the proposal over the pair's chat, where it then shows. */
export const useRematch = (): Action<{ profileId: string }> =>
  useAction(useApi().chats.open.call, {
    onDone({ id }) {
      openScreen("chat", id);
      proposeRematch(id);
    },
  });

export interface MatchActions extends Record<
  "confirm" | "dispute" | "correct" | "withdraw",
  () => void
> {
  isBusy: boolean;
}

export function useMatchActions(match: Match): MatchActions {
  const { matches } = useApi();
  const overlays = useOverlays();
  const confirm = useAction(matches.confirm.call, {
    refresh: [...MATCH_RESOURCES, "me", "profiles", "rankings"],
  });
  const dispute = useAction(matches.dispute.call, { refresh: MATCH_RESOURCES });
  const withdraw = useAction(matches.withdraw.call, {
    refresh: MATCH_RESOURCES,
  });
  const shown = { id: match.id, asOf: match.submittedAt };

  return {
    isBusy: confirm.isBusy || dispute.isBusy || withdraw.isBusy,
    confirm: () => confirm.run(shown),
    dispute: () =>
      overlays.confirm({
        title: "Dispute this result?",
        text: match.wasDisputed
          ? "This is the second dispute, so the match becomes void."
          : "It goes back to be corrected or withdrawn. No rating changes meanwhile.",
        label: "Dispute result",
        destructive: true,
        onConfirm: () => dispute.run(shown),
      }),
    correct: () => router.push(`/match/${match.id}/correct`),
    withdraw: () =>
      overlays.confirm({
        title: "Withdraw this result?",
        text: "The match becomes void. For 30 days, your results against this player count only if they confirm them. For a wrong score, choose Correct instead.",
        label: "Withdraw result",
        destructive: true,
        onConfirm: () => withdraw.run({ id: match.id }),
      }),
  };
}
