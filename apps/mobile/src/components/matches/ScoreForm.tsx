import { useImperativeHandle, useState, type ReactNode, type Ref } from "react";
import { useForm, useStore } from "@tanstack/react-form";
import { useIsFocused } from "expo-router";

import { scoreSchema, type Score } from "@edgeball/contract/matches";
import type { Player } from "@edgeball/contract/profiles";
import {
  BEST_OF,
  gamesWon,
  otherSide,
  scoreText,
  seenFrom,
  type BestOf,
  type Side,
} from "@edgeball/rules/scores";

import { useMe } from "../../lib/auth/me";
import { useLeaveGuard } from "../../lib/leave-guard";
import { sideNames } from "../../lib/matches/names";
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

/** For an action's `retry` and `onDone`. */
export interface ScoreFormHandle {
  submit(): void;
  /** Without asking: back, or else by the given step. */
  leave(step?: () => void): void;
}

interface Props {
  ref?: Ref<ScoreFormHandle>;
  /** The viewer's column comes first on either side, so that habit never swaps the winner. */
  players: Record<Side, Player>;
  /** Fixes the format. Left out, the player chooses it. */
  bestOf?: BestOf;
  initial?: Partial<Score>;
  header?: ReactNode;
  /** What happens once it is sent. */
  note: string;
  submitLabel: string;
  busy: boolean;
  /** Gets only a whole, legal match. */
  onSubmit(score: Score): void;
}

/** The body and footer of every screen on which a result is typed. */
export function ScoreForm({
  ref,
  players,
  bestOf: fixedFormat,
  initial,
  header,
  note,
  submitLabel,
  busy,
  onSubmit,
}: Props): ReactNode {
  const me = useMe();
  const first = players.b.id === me.id ? "b" : "a";
  const names = sideNames(players[first], players[otherSide(first)], me.id);
  const [usualFormat, setUsualFormat] = usePreference(USUAL_FORMAT);
  const isInFront = useIsFocused();
  const [showsMissing, setShowsMissing] = useState(false);
  const [defaultValues] = useState({
    bestOf: fixedFormat ?? initial?.bestOf ?? usualFormat,
    games: typedGames(seenFrom(first, initial?.games ?? [])),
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
      if (score.success)
        onSubmit({ bestOf, games: seenFrom(first, score.data.games) });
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
        <Text size="sm" tone="muted">
          {note}
        </Text>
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
