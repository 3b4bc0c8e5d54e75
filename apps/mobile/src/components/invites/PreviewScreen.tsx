import type { ReactNode } from "react";
import { useQuery } from "@tanstack/react-query";
import { router, type Href } from "expo-router";

import type { EventPreview, EventRef } from "@edgeball/contract/invites";
import { bareCode, codeFault } from "@edgeball/rules/invites";

import { useAction } from "../../lib/action";
import { EVENT_RESOURCES } from "../../lib/invites/invitations";
import { useLeave } from "../../lib/leave-guard";
import { pathOf } from "../../lib/navigation";
import { useApi } from "../../lib/runtime/hooks";
import { DetailScreen, Footer } from "../Screen";
import { MissingScreen } from "../shell/DeadEnds";
import { Loaded } from "../States";
import { EventOutline } from "./EventOutline";

const goTo = ({ kind, id }: EventRef): void =>
  router.replace(pathOf({ type: kind, id }) as Href);

function WayIn({
  event,
  code,
}: {
  event: EventPreview;
  code: string;
}): ReactNode {
  const { invites } = useApi();
  const leave = useLeave();
  const thenOpen = {
    refresh: EVENT_RESOURCES,
    onDone: (): void => leave(() => goTo(event)),
  };
  const join = useAction(invites.join.call, thenOpen);
  const keep = useAction(invites.keep.call, thenOpen);

  if (event.isIn)
    return <Footer label={`Open ${event.kind}`} onPress={() => goTo(event)} />;
  return (
    <Footer
      label={event.kind === "league" ? "Join league" : "Join"}
      needsServer
      disabled={event.whyNot !== null}
      busy={join.isBusy}
      onPress={() => join.run({ code })}
      secondary={
        event.kind === "tournament" && {
          label: "See details",
          needsServer: true,
          busy: keep.isBusy,
          onPress: () => keep.run({ code }),
        }
      }
    />
  );
}

function Preview({ code }: { code: string }): ReactNode {
  const query = useQuery(
    useApi().invites.preview.queryOptions({ input: { code } }),
  );
  return (
    <DetailScreen title="Invitation">
      <Loaded query={query} skeleton={{ shape: "detail" }}>
        {(event) => (
          <>
            <EventOutline
              event={event}
              caption={`You're ${event.isIn ? "already in" : "invited to"} the ${event.kind}`}
            />
            <WayIn event={event} code={code} />
          </>
        )}
      </Loaded>
    </DetailScreen>
  );
}

export function PreviewScreen(params: { code: string }): ReactNode {
  const code = bareCode(params.code);
  return codeFault(code) ? <MissingScreen /> : <Preview code={code} />;
}
