import type { ShownFixture, Tournament } from "@edgeball/contract/tournaments";
import { entrantAt, playsIn, rivalIn, stageName } from "@edgeball/rules/draws";
import {
  fixtureProblem,
  isReferee,
  type Participant,
} from "@edgeball/rules/fixture-rights";
import { isPlayable, nextToPlay } from "@edgeball/rules/progress";
import { WHY_NO_ENTRY } from "@edgeball/rules/tournaments";

import { firstName } from "../words/players";

/** What a draw holds for the viewer to do. */
export interface Agenda {
  /** A result to confirm, or a disputed one of their own. One that holds the draw up comes first. */
  toAnswer?: ShownFixture;
  toPlay?: ShownFixture;
  /** As the organiser: players' results to accept, and matches with none yet. */
  toReview: ShownFixture[];
  toScore: ShownFixture[];
}

/** Whose turn it is with an unconfirmed result. */
function answererOf({ result }: ShownFixture): string | undefined {
  if (result?.status === "disputed") return result.recordedBy;
  return result?.status === "awaiting_confirmation"
    ? result.confirmerId
    : undefined;
}

export function agendaOf(tournament: Tournament, who: Participant): Agenda {
  const { fixtures } = tournament;
  const asked = fixtures.filter((fixture) => answererOf(fixture) === who.id);
  return {
    toAnswer: asked.find(({ outcome }) => !outcome) ?? asked[0],
    toPlay: nextToPlay(fixtures, who.seed),
    toReview: fixtures.filter(
      (fixture) => !fixtureProblem("accept", tournament, fixture, who),
    ),
    toScore: fixtures.filter(
      (fixture) => isPlayable(fixture) && isReferee(who, fixture),
    ),
  };
}

export function rivalName(
  { entrants }: Tournament,
  fixture: ShownFixture,
  who: Participant,
): string {
  const rival = entrantAt(entrants, rivalIn(fixture, who.seed));
  return rival ? firstName(rival) : "your next opponent";
}

/** Why a player in the draw has nothing to do. Null for anyone else. */
export function waitInWords(
  tournament: Tournament,
  who: Participant,
): string | null {
  const { format, roundCount, myEntry, fixtures } = tournament;
  const own = fixtures.filter((fixture) => playsIn(fixture, who.seed));
  const latest = own.at(-1);
  if (!latest) return null;
  if (myEntry === "removed") return WHY_NO_ENTRY.removed;
  if (myEntry === "withdrawn") return "You withdrew from this tournament.";

  const open = own.find(({ outcome }) => !outcome);
  if (!open)
    return format === "knockout"
      ? `You went out in the ${stageName(format, latest.round, roundCount).toLowerCase()}.`
      : "You have played all your matches.";
  const rival = rivalName(tournament, open, who);
  if (!open.result) return `Waiting for ${rival}.`;
  return `Waiting for ${rival} to ${open.result.status === "disputed" ? "correct" : "confirm"} the result.`;
}
