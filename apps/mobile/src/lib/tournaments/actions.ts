import { router } from "expo-router";

import type { Resource } from "@edgeball/contract";
import type { Player } from "@edgeball/contract/profiles";
import type { ShownFixture, Tournament } from "@edgeball/contract/tournaments";
import { counted } from "@edgeball/rules/text";
import { entriesHaveClosed } from "@edgeball/rules/tournaments";

import { useAction } from "../action";
import { useApi, useOverlays } from "../runtime/hooks";
import { tableChooser } from "../tables/chooser";
import { firstName } from "../words/players";
import { useShowTournament } from "./queries";

const refresh: Resource[] = ["tournaments", "invites", "chats"];

export interface TournamentActions extends Record<
  "join" | "leave" | "start" | "postpone" | "cancel" | "moveTable",
  () => void
> {
  isBusy: boolean;
  setRecruit(recruit: boolean): void;
  remove(player: Player): void;
  score(fixture: ShownFixture): void;
  accept(fixture: ShownFixture): void;
  /** With no winner, both players are absent. */
  walkover(fixture: ShownFixture, winner?: Player): void;
}

function costOfLeaving(tournament: Tournament): string {
  if (tournament.status === "running")
    return "You forfeit the matches you have left, and can't win it or come back.";
  return entriesHaveClosed(tournament, new Date())
    ? "Entries have closed, so you can't join again."
    : "Your place goes to whoever joins next.";
}

export function useTournamentActions(
  tournament: Tournament,
): TournamentActions {
  const { id, entrantCount, status } = tournament;
  const { tournaments } = useApi();
  const { confirm, toast } = useOverlays();
  const change = { refresh, onDone: useShowTournament() };
  const writes = {
    join: useAction(tournaments.join.call, {
      refresh,
      onDone(joined) {
        change.onDone(joined);
        toast({ text: "You're in." });
      },
    }),
    leave: useAction(tournaments.leave.call, change),
    start: useAction(tournaments.start.call, change),
    cancel: useAction(tournaments.cancel.call, change),
    update: useAction(tournaments.update.call, change),
    remove: useAction(tournaments.remove.call, change),
    accept: useAction(tournaments.accept.call, { refresh }),
    walkover: useAction(tournaments.walkover.call, { refresh }),
  };

  return {
    isBusy: Object.values(writes).some(({ isBusy }) => isBusy),
    join: () => writes.join.run({ id }),
    leave: () =>
      confirm({
        title: "Leave this tournament?",
        text: costOfLeaving(tournament),
        label: "Leave tournament",
        destructive: true,
        onConfirm: () => writes.leave.run({ id }),
      }),
    start: () =>
      confirm({
        title: `Start with ${counted(entrantCount, "player")}?`,
        text: "They are seeded by rating, and the draw can't be changed afterwards.",
        label: "Make the draw",
        onConfirm: () => writes.start.run({ id }),
      }),
    postpone: () => router.push(`/tournament/${id}/postpone`),
    cancel: () =>
      confirm({
        title: "Cancel this tournament?",
        text: "Every entrant is told. This can't be undone.",
        label: "Cancel tournament",
        destructive: true,
        onConfirm: () => writes.cancel.run({ id }),
      }),
    moveTable: () =>
      tableChooser.open((table) =>
        writes.update.run({ id, locationId: table.id }),
      ),
    setRecruit: (recruit) => writes.update.run({ id, recruit }),
    remove: (player) =>
      confirm({
        title: `Remove ${player.displayName}?`,
        text:
          status === "running"
            ? "They forfeit the matches they have left, and can't win it or come back."
            : "They are told, and can't join again.",
        label: "Remove entrant",
        destructive: true,
        onConfirm: () => writes.remove.run({ id, profileId: player.id }),
      }),
    score: ({ round, slot }) =>
      router.push(`/tournament/${id}/score?round=${round}&slot=${slot}`),
    accept: ({ round, slot, result }) =>
      writes.accept.run({ id, round, slot, asOf: result?.submittedAt }),
    walkover: ({ round, slot, result }, winner) =>
      confirm({
        title: winner ? `Walkover for ${firstName(winner)}?` : "Neither came?",
        text: `${winner ? "It counts as a win" : "Both lose this match"}, and no rating changes.${result ? " The score entered here becomes void." : ""}`,
        label: winner ? "Award walkover" : "Mark both absent",
        onConfirm: () =>
          writes.walkover.run({
            id,
            round,
            slot,
            winnerId: winner?.id ?? null,
          }),
      }),
  };
}
