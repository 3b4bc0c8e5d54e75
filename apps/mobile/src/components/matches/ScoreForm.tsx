import { useImperativeHandle, useState, type ReactNode, type Ref } from "react";
import { useForm, useStore } from "@tanstack/react-form";
import { useIsFocused } from "expo-router";

import { scoreSchema, type Score } from "@edgeball/contract/matches";
import {
  BEST_OF,
  gamesWon,
  scoreText,
  seenFrom,
  type BestOf,
  type Side,
} from "@edgeball/rules/scores";

import { useLeaveGuard } from "../../lib/leave-guard";
import { readSheet, scoreOf, typedGames } from "../../lib/matches/score-sheet";
import { usePreference } from "../../lib/runtime/hooks";
import { Choice } from "../Choice";
import { TrophyIcon } from "../icons";
import { Note } from "../Note";
import { Body, Footer } from "../Screen";
import { Section } from "../Section";
import { Text } from "../Text";
import { ScoreGrid } from "./ScoreGrid";

export const BEST_OF_OPTIONS = BEST_OF.map((value) => ({
  value,
  label: `Best of ${value}`,
}));

const USUAL_FORMAT = { key: "matches.bestOf", fallback: 3 as BestOf };

/** Leaves the form without asking: back, or else by the given step. */
export type Leave = (step?: () => void) => void;

/** For an action's `retry` and `onDone`. */
export interface ScoreFormHandle {
  submit(): void;
  leave: Leave;
}

interface Props {
  ref?: Ref<ScoreFormHandle>;
  /** Above the two columns: "You", or a first name. */
  names: Record<Side, string>;
  /** Fixes the format. Left out, the player chooses it. */
  bestOf?: BestOf;
  initial?: Partial<Score>;
  header?: ReactNode;
  /** What happens once it is sent. */
  note?: string;
  submitLabel: string;
  busy: boolean;
  /** Gets only a whole, legal match. Call `leave` once it is saved. */
  onSubmit(score: Score, leave: Leave): void;
}

/** The body and footer of every screen on which a result is typed. */
export function ScoreForm({
  ref,
  names,
  bestOf: fixedFormat,
  initial,
  header,
  note,
  submitLabel,
  busy,
  onSubmit,
}: Props): ReactNode {
  const [usualFormat, setUsualFormat] = usePreference(USUAL_FORMAT);
  const isInFront = useIsFocused();
  const [showsMissing, setShowsMissing] = useState(false);
  const [defaultValues] = useState({
    bestOf: fixedFormat ?? initial?.bestOf ?? usualFormat,
    games: typedGames(initial?.games),
  });

  const form = useForm({
    defaultValues,
    onSubmit({ value: { bestOf, games } }): void {
      const { rows } = readSheet(bestOf, games);
      const score = scoreSchema.safeParse({
        bestOf,
        games: rows.map(({ game }) => scoreOf(game)),
      });
      setShowsMissing(!score.success);
      if (score.success) onSubmit(score.data, leave);
    },
  });
  const { bestOf, games } = useStore(form.store, (state) => state.values);
  const leave = useLeaveGuard(
    JSON.stringify(games) !== JSON.stringify(defaultValues.games),
  );
  useImperativeHandle(ref, () => ({ submit: form.handleSubmit, leave }));

  const sheet = readSheet(bestOf, games);
  const hasFault = sheet.rows.some((row) => row.fault);
  const { winner } = sheet;

  return (
    <>
      <Body>
        {header}
        {!fixedFormat && (
          <Section label="Format">
            <Choice
              options={BEST_OF_OPTIONS}
              value={bestOf}
              onChange={(format) => {
                form.setFieldValue("bestOf", format);
                setUsualFormat(format);
              }}
            />
          </Section>
        )}
        <ScoreGrid
          names={names}
          sheet={sheet}
          showsMissing={showsMissing}
          autoFocus={isInFront && !initial?.games?.length}
          onChange={(index, game) => {
            setShowsMissing(false);
            form.setFieldValue(`games[${index}]`, game);
          }}
        />
        {winner && !hasFault && (
          <Note
            icon={TrophyIcon}
            color="accent"
            text={`${names[winner]} won ${scoreText(gamesWon(seenFrom(winner, sheet.games)))}.`}
          />
        )}
        {note ? (
          <Text size="sm" tone="muted">
            {note}
          </Text>
        ) : null}
      </Body>
      <Footer
        label={submitLabel}
        needsServer
        disabled={hasFault}
        busy={busy}
        onPress={form.handleSubmit}
      />
    </>
  );
}
