import { useRef, type ReactNode } from "react";

import type { Match } from "@edgeball/contract/matches";

import { useAction } from "../../lib/action";
import { MATCH_RESOURCES } from "../../lib/matches/actions";
import { useMatch } from "../../lib/matches/queries";
import { useApi } from "../../lib/runtime/hooks";
import { DetailScreen } from "../Screen";
import { Loaded } from "../States";
import { ScoreForm, type ScoreFormHandle } from "./ScoreForm";

function Correction({ match }: { match: Match }): ReactNode {
  const form = useRef<ScoreFormHandle>(null);
  const save = useAction(useApi().matches.correct.call, {
    refresh: MATCH_RESOURCES,
    retry: () => form.current?.submit(),
    onDone: () => form.current?.leave(),
  });
  const stakes = match.wasDisputed
    ? " A second dispute makes the match void."
    : "";

  return (
    <ScoreForm
      ref={form}
      players={{ a: match.playerA, b: match.playerB }}
      bestOf={match.context === "tournament" ? match.bestOf : undefined}
      initial={match}
      note={`The 72 hours to confirm or dispute start again.${stakes}`}
      submitLabel="Send again"
      busy={save.isBusy}
      onSubmit={(score) => save.run({ ...score, id: match.id })}
    />
  );
}

export function CorrectMatchScreen({ id }: { id: string }): ReactNode {
  return (
    <DetailScreen title="Correct result">
      <Loaded query={useMatch(id)} skeleton={{ shape: "form", count: 3 }}>
        {(match) => <Correction match={match} />}
      </Loaded>
    </DetailScreen>
  );
}
