import type {
  ShownFixture,
  Tournament,
  TournamentSummary,
} from "@edgeball/contract/tournaments";
import { entrantAt, stageName, type Seed } from "@edgeball/rules/draws";
import {
  gamesWon,
  scoreText,
  type GameScore,
  type Side,
} from "@edgeball/rules/scores";
import { counted } from "@edgeball/rules/text";
import { isUpcoming, type EntryStatus } from "@edgeball/rules/tournaments";

export const DEPARTURES: Partial<Record<EntryStatus, string>> = {
  withdrawn: "Withdrew",
  removed: "Removed",
};

/** "5 of 8 players" until the draw, then "5 players". */
export const fieldInWords = ({
  status,
  entrantCount,
  maxPlayers,
}: TournamentSummary): string =>
  isUpcoming(status)
    ? `${entrantCount} of ${maxPlayers} players`
    : counted(entrantCount, "player");

/** A whole round of a knockout: "Semi-finals", "Final". */
export const roundHeading = (round: number, roundCount: number): string =>
  stageName("knockout", round, roundCount).replace("-final", "-finals");

export function nameOn(
  side: Side,
  fixture: ShownFixture,
  { entrants }: Tournament,
  mySeed: Seed | null,
): string {
  const entrant = entrantAt(entrants, fixture[side]);
  if (entrant) return entrant.seed === mySeed ? "You" : entrant.displayName;
  return fixture.outcome ? "Bye" : "To be decided";
}

export const pairingInWords = (
  fixture: ShownFixture,
  tournament: Tournament,
  mySeed: Seed | null,
): string =>
  `${nameOn("a", fixture, tournament, mySeed)} v ${nameOn("b", fixture, tournament, mySeed)}`;

/** The score that counts, or else the one that waits. */
export const shownGames = (fixture: ShownFixture): GameScore[] =>
  fixture.outcome ? fixture.games : (fixture.result?.games ?? []);

export function stateOf(fixture: ShownFixture, { status }: Tournament): string {
  const { a, b, outcome, winner, result } = fixture;
  if (status === "cancelled" && !outcome && !result) return "Not played";
  if (!a || !b) return outcome ? "Bye" : "Waiting for an earlier match";
  if (outcome === "walkover") return winner ? "Walkover" : "Both absent";
  if (outcome === "forfeit") return "Forfeited";
  if (!result) return outcome ? "Stands, unrated" : "Ready to play";
  if (result.status === "confirmed") return "Confirmed";
  if (result.status === "disputed") return "Disputed";
  return outcome
    ? "Counts, and is rated once confirmed"
    : "Awaiting confirmation";
}

/** "Final: Lena Roth v You, 2–1. Confirmed. Lena Roth won". */
export function fixtureInWords(
  fixture: ShownFixture,
  tournament: Tournament,
  mySeed: Seed | null,
): string {
  const { format, roundCount } = tournament;
  const games = shownGames(fixture);
  const score = games.length > 0 ? `, ${scoreText(gamesWon(games))}` : "";
  const winner = fixture.winner
    ? `. ${nameOn(fixture.winner === fixture.a ? "a" : "b", fixture, tournament, mySeed)} won`
    : "";
  return `${stageName(format, fixture.round, roundCount)}: ${pairingInWords(fixture, tournament, mySeed)}${score}. ${stateOf(fixture, tournament)}${winner}`;
}
