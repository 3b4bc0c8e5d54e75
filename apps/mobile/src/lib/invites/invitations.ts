import { useCallback } from "react";
import { router, useFocusEffect } from "expo-router";

import type { Resource } from "@edgeball/contract";
import { MAX_PAGE_SIZE, type Page } from "@edgeball/contract/fields";
import type { EventRef, Invitation } from "@edgeball/contract/invites";

import { useAction } from "../action";
import { usePages, type Pages } from "../pages";
import { useApi, useOverlays } from "../runtime/hooks";

export const EVENT_RESOURCES: Resource[] = [
  "invites",
  "leagues",
  "tournaments",
];

export const openInvite = (kind: EventRef["kind"], id: string): void =>
  router.push(`/${kind}/${id}/invite`);

/** Read again on each visit, since an invitee is not told of a free place or a new time. */
export function useInvitations(): Pages<Page<Invitation>> {
  const pages = usePages(useApi().invites.received, { limit: MAX_PAGE_SIZE });
  const { refetch } = pages;
  useFocusEffect(
    useCallback(() => void refetch({ cancelRefetch: false }), [refetch]),
  );
  return pages;
}

/** The props of an invitation's two buttons. */
export function useInvitationAnswers(
  { kind, id }: EventRef,
  onDeclined?: () => void,
): Record<
  "accept" | "decline",
  { needsServer: true; busy: boolean; onPress(): void }
> {
  const { invites } = useApi();
  const { toast } = useOverlays();
  const accept = useAction(invites.accept.call, {
    refresh: EVENT_RESOURCES,
    onDone: ({ name }) => toast({ text: `You joined ${name}.` }),
  });
  const decline = useAction(invites.decline.call, {
    refresh: EVENT_RESOURCES,
    onDone: onDeclined,
  });
  return {
    accept: {
      needsServer: true,
      busy: accept.isBusy,
      onPress: () => accept.run({ kind, id }),
    },
    decline: {
      needsServer: true,
      busy: decline.isBusy,
      onPress: () => decline.run({ kind, id }),
    },
  };
}
