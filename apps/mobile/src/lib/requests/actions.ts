import { router } from "expo-router";

import { sharedLink } from "@edgeball/contract/links";
import type { MatchRequest } from "@edgeball/contract/requests";

import { useAction } from "../action";
import { useApi, useDevice, useOverlays } from "../runtime/hooks";
import { dayAndSpan, shortDate, timeSpan } from "../words/time";

export function useRequestActions(): Record<
  "share" | "edit" | "postAgain" | "cancel",
  (request: MatchRequest) => void
> {
  const device = useDevice();
  const { confirm } = useOverlays();
  const cancel = useAction(useApi().requests.cancel.call, {
    refresh: ["requests", "games"],
  });

  return {
    share: (request) =>
      device.share(
        `Table tennis on ${shortDate(request.startsAt)}, ${timeSpan(request)}? ${sharedLink(device.serverUrl, "request", request.id)}`,
      ),
    edit: ({ id }) => router.push(`/request/${id}/edit`),
    postAgain: ({ id }) =>
      router.push({ pathname: "/request/new", params: { like: id } }),
    cancel: (request) =>
      confirm({
        title: "Cancel this request?",
        text: `${dayAndSpan(request)} at ${request.location.name}. ${request.joinedBy ? "The player who joined is told." : "It leaves the Play list."}`,
        label: "Cancel request",
        destructive: true,
        onConfirm: () => cancel.run({ id: request.id }),
      }),
  };
}
