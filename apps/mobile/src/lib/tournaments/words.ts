import type { TournamentSummary } from "@edgeball/contract/tournaments";
import { counted } from "@edgeball/rules/text";
import { isUpcoming } from "@edgeball/rules/tournaments";

/** "5 of 8 players" until the draw, then "5 players". */
export const fieldInWords = ({
  status,
  entrantCount,
  maxPlayers,
}: TournamentSummary): string =>
  isUpcoming(status)
    ? `${entrantCount} of ${maxPlayers} players`
    : counted(entrantCount, "player");
