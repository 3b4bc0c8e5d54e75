import type { ReactNode } from "react";
import { router } from "expo-router";

import type { Match } from "@edgeball/contract/matches";
import { playersOf } from "@edgeball/rules/matches";

import { useMe } from "../../lib/auth/me";
import { useRematch, type MatchActions } from "../../lib/matches/actions";
import { useProfile } from "../../lib/matches/queries";
import { outcomeFor } from "../../lib/matches/words";
import { RepeatIcon } from "../icons";
import { Footer } from "../Screen";

/** Left out where the opponent cannot be written to: blocked, deleted, or for friends only. */
function RematchFooter({ id }: { id: string }): ReactNode {
  const opponent = useProfile(id).data;
  const rematch = useRematch();
  if (opponent?.contactBar) return null;
  return (
    <Footer
      label="Rematch"
      icon={RepeatIcon}
      needsServer
      busy={rematch.isBusy}
      onPress={() => rematch.run({ profileId: id })}
    />
  );
}

/** The answer that is due from the viewer, or else what follows the match for its players. */
export function MatchFooter({
  match,
  actions,
}: {
  match: Match;
  actions: MatchActions;
}): ReactNode {
  const me = useMe();
  const { status, context, contextId } = match;
  if (status === "disputed" && match.recordedBy === me.id)
    return <Footer {...actions.correct} secondary={actions.withdraw} />;
  if (!playersOf(match).includes(me.id) || status === "disputed") return null;
  if (status === "awaiting_confirmation" && match.confirmerId === me.id)
    return <Footer {...actions.confirm} secondary={actions.dispute} />;
  if (context !== "tournament")
    return <RematchFooter id={outcomeFor(match, me.id).opponent.id} />;
  return contextId ? (
    <Footer
      label="Go to the tournament"
      onPress={() => router.dismissTo(`/tournament/${contextId}`)}
    />
  ) : null;
}
