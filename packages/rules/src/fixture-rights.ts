import { playsIn, type Fixture, type Seed } from "./draws";
import type { MatchStatus } from "./matches";
import { isBuiltOn, type Draw } from "./progress";

export interface Participant {
  id: string;
  seed: Seed | null;
  isOrganiser: boolean;
}

export interface ReportedFixture extends Fixture {
  result: { status: MatchStatus; recordedBy: string } | null;
}

/** Entering a score (a first one or a correction), accepting a player's, and awarding a walkover. */
export type FixtureAct = "score" | "accept" | "walkover";

export const BUILT_ON =
  "The winner's next match has a result, so this one stands.";

/** The organiser, in a fixture that is not their own. */
export const isReferee = (who: Participant, fixture: Fixture): boolean =>
  who.isOrganiser && !playsIn(fixture, who.seed);

function playerProblem(
  act: FixtureAct,
  { outcome, result }: ReportedFixture,
  who: Participant,
): string | null {
  if (outcome) return "This match is decided.";
  if (act === "score")
    return result
      ? "This match has a result already. Open it to answer."
      : null;
  if (!who.isOrganiser) return "Only the organiser can do this.";
  if (act === "accept") return "In your own match, the two of you must agree.";
  return result?.status === "awaiting_confirmation" &&
    result.recordedBy !== who.id
    ? "Your opponent has entered a result. Confirm or dispute it."
    : null;
}

/** Why this person cannot do that to the fixture, or null if they can. */
export function fixtureProblem(
  act: FixtureAct,
  draw: Draw,
  fixture: ReportedFixture,
  who: Participant,
): string | null {
  const { a, b, outcome, result } = fixture;
  if (!who.isOrganiser && !playsIn(fixture, who.seed))
    return "Only the organiser and the two players can do this.";
  if (outcome === "bye" || outcome === "forfeit")
    return "This match is not played.";
  if (!a || !b) return "This match is still waiting for its players.";
  if (result?.status === "confirmed")
    return "This result is confirmed, and that is final.";
  if (!isReferee(who, fixture)) return playerProblem(act, fixture, who);
  if (act === "accept")
    return result && !outcome ? null : "No result is waiting here.";
  return isBuiltOn(draw, fixture) ? BUILT_ON : null;
}
