import { readAgenda } from "../services/games/agenda";
import { cancelGame } from "../services/games/call-off";
import { acceptProposal, declineProposal } from "../services/games/proposals";
import { player } from "./gates";

export const gameRoutes = {
  agenda: player.games.agenda.handler(({ context }) => readAgenda(context)),
  accept: player.games.accept.handler(({ context, input }) =>
    acceptProposal(context, input.id),
  ),
  decline: player.games.decline.handler(({ context, input }) =>
    declineProposal(context, input.id),
  ),
  cancel: player.games.cancel.handler(({ context, input }) =>
    cancelGame(context, input.id),
  ),
};
