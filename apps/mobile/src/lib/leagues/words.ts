import type { LeagueLine } from "@edgeball/contract/leagues";
import type { Player } from "@edgeball/contract/profiles";
import type { LeagueRecord } from "@edgeball/rules/leagues";
import { counted } from "@edgeball/rules/text";

import { firstName } from "../words/players";
import { dotted } from "../words/text";

export const nameOrYou = (player: Player, viewerId: string): string =>
  player.id === viewerId ? "You" : player.displayName;

/** "4 · Lena", "5 · You, Piet" or "5 · 3 players". */
export function recordInWords(
  { count, holderIds }: LeagueRecord,
  players: Player[],
  viewerId: string,
): string {
  const names = players
    .filter(({ id }) => holderIds.includes(id))
    .map((player) => firstName({ displayName: nameOrYou(player, viewerId) }));
  return dotted(
    count,
    names.length > 2 ? counted(names.length, "player") : names.join(", "),
  );
}

/** A line of the standings, for a screen reader. */
export const spokenLine = (line: LeagueLine, viewerId: string): string =>
  [
    `${line.position}. ${nameOrYou(line, viewerId)}`,
    counted(line.points, "point"),
    `played ${line.played}, won ${line.won}, lost ${line.lost}`,
    `games ${line.gamesFor} to ${line.gamesAgainst}`,
    line.isProvisional && "provisional",
    !line.isMember && "has left",
  ]
    .filter(Boolean)
    .join(", ");
