import type { Player } from "@edgeball/contract/profiles";
import type { LeagueRecord } from "@edgeball/rules/leagues";

import { shortName } from "../matches/names";
import { dotted } from "../words/text";

/** "4 · Lena", "5 · You, Piet" or "5 · shared by 3". */
export function recordInWords(
  { count, holderIds }: LeagueRecord,
  players: Player[],
  viewerId: string,
): string {
  const names = players
    .filter(({ id }) => holderIds.includes(id))
    .map((player) => shortName(player, viewerId));
  return dotted(
    count,
    names.length > 2 ? `shared by ${names.length}` : names.join(", "),
  );
}
