import type { Resource } from "@edgeball/contract";

import { useAction } from "../action";
import type { Confirmation } from "../overlays";
import { useApi, useOverlays } from "../runtime/hooks";

export const MODERATED: Resource[] = [
  "moderation",
  "locations",
  "requests",
  "profiles",
  "rankings",
];

interface Decision {
  outcome: string;
  question?: Omit<Confirmation, "onConfirm">;
}

const DECISIONS = {
  approveTable: { outcome: "Approved. It is on the map for everyone." },
  hideTable: {
    outcome: "The table is hidden.",
    question: {
      title: "Hide this table?",
      text: "It leaves the map, and its reports are resolved. Open requests there are cancelled, and players and organisers who use it are told.",
      label: "Hide table",
      destructive: true,
    },
  },
  restoreTable: { outcome: "The table is restored." },
  approveEdit: {
    outcome: "The edit is applied.",
    question: {
      title: "Approve this edit?",
      text: "It replaces what the table says now, for everyone.",
      label: "Approve edit",
    },
  },
  hideEdit: { outcome: "The edit is hidden." },
  restoreEdit: { outcome: "The edit is back in the queue." },
  restorePlayer: {
    outcome: "The suspension has ended.",
    question: {
      title: "Restore this player?",
      text: "They can sign in again, and return to the rankings. Games that were called off stay off.",
      label: "Restore",
    },
  },
  removePhoto: {
    outcome: "The photo is removed.",
    question: {
      title: "Remove this photo?",
      text: "It is deleted for good, and whoever added it is told.",
      label: "Remove",
      destructive: true,
    },
  },
} satisfies Record<string, Decision>;

/** What a button needs in order to take a decision on the thing with this id. */
export function useDecision(
  name: keyof typeof DECISIONS,
  afterwards?: () => void,
): (id: string) => { needsServer: true; busy: boolean; onPress(): void } {
  const { outcome, question }: Decision = DECISIONS[name];
  const { toast, confirm } = useOverlays();
  const action = useAction(useApi().moderation[name].call, {
    refresh: MODERATED,
    onDone() {
      afterwards?.();
      toast({ text: outcome });
    },
  });

  return (id) => {
    const onConfirm = (): void => action.run({ id });
    return {
      needsServer: true,
      busy: action.isBusy,
      onPress: question ? () => confirm({ ...question, onConfirm }) : onConfirm,
    };
  };
}
