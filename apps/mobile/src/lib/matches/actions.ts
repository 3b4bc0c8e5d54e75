import { router } from "expo-router";

import type { Resource } from "@edgeball/contract";
import type { Match } from "@edgeball/contract/matches";
import type { Player } from "@edgeball/contract/profiles";

import { useAction, type Action } from "../action";
import { openScreen } from "../navigation";
import type { Command } from "../overlays";
import { useApi, useOverlays } from "../runtime/hooks";
import { useShowMatch } from "./queries";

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

/** The props of a result's buttons. */
export type MatchActions = Record<
  "confirm" | "dispute" | "correct" | "withdraw",
  Command & { needsServer: true; disabled: boolean }
>;

export function useMatchActions(match: Match): MatchActions {
  const { matches } = useApi();
  const overlays = useOverlays();
  const change = { refresh: MATCH_RESOURCES, onDone: useShowMatch() };
  const confirm = useAction(matches.confirm.call, {
    ...change,
    refresh: [...MATCH_RESOURCES, "me", "profiles", "rankings"],
  });
  const dispute = useAction(matches.dispute.call, change);
  const withdraw = useAction(matches.withdraw.call, change);
  const shown = { id: match.id, asOf: match.submittedAt };
  const disabled = confirm.isBusy || dispute.isBusy || withdraw.isBusy;
  const button = (label: string, onPress: () => void) =>
    ({ label, onPress, disabled, needsServer: true }) as const;

  return {
    confirm: button("Confirm", () => confirm.run(shown)),
    dispute: button("Dispute", () =>
      overlays.confirm({
        title: "Dispute this result?",
        text: match.wasDisputed
          ? "This is the second dispute, so the match becomes void."
          : "It goes back to be corrected or withdrawn. No rating changes meanwhile.",
        label: "Dispute result",
        destructive: true,
        onConfirm: () => dispute.run(shown),
      }),
    ),
    correct: button("Correct", () => router.push(`/match/${match.id}/correct`)),
    withdraw: button("Withdraw", () =>
      overlays.confirm({
        title: "Withdraw this result?",
        text: "The match becomes void. For 30 days, your results against this player count only if they confirm them. For a wrong score, choose Correct instead.",
        label: "Withdraw result",
        destructive: true,
        onConfirm: () => withdraw.run({ id: match.id }),
      }),
    ),
  };
}
