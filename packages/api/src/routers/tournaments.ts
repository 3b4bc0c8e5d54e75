import {
  joinTournament,
  leaveTournament,
  removeEntrant,
} from "../services/tournaments/entries";
import {
  cancelTournament,
  changeTournament,
  createTournament,
  postponeTournament,
  startTournament,
} from "../services/tournaments/organise";
import {
  acceptResult,
  awardWalkover,
  scoreFixture,
} from "../services/tournaments/results";
import {
  listNearbyTournaments,
  listOwnTournaments,
  readTournament,
} from "../services/tournaments/view";
import { done, player } from "./gates";

const routes = player.tournaments;

export const tournamentRoutes = {
  mine: routes.mine.handler(({ context, input }) =>
    listOwnTournaments(context, input),
  ),
  nearby: routes.nearby.handler(({ context, input }) =>
    listNearbyTournaments(context, input),
  ),
  create: routes.create.handler(({ context, input }) =>
    createTournament(context, input),
  ),
  get: routes.get.handler(({ context, input }) =>
    readTournament(context, input.id, input.round),
  ),
  update: routes.update.handler(({ context, input }) =>
    changeTournament(context, input),
  ),
  join: routes.join.handler(({ context, input }) =>
    joinTournament(context, input.id),
  ),
  leave: routes.leave.handler(({ context, input }) =>
    leaveTournament(context, input.id),
  ),
  start: routes.start.handler(({ context, input }) =>
    startTournament(context, input.id),
  ),
  postpone: routes.postpone.handler(({ context, input }) =>
    postponeTournament(context, input.id, input),
  ),
  cancel: routes.cancel.handler(({ context, input }) =>
    cancelTournament(context, input.id),
  ),
  remove: routes.remove.handler(({ context, input }) =>
    removeEntrant(context, input.id, input.profileId),
  ),
  score: routes.score.handler(({ context, input }) =>
    scoreFixture(context, input),
  ),
  accept: routes.accept.handler(({ context, input }) =>
    done(acceptResult(context, input)),
  ),
  walkover: routes.walkover.handler(({ context, input }) =>
    done(awardWalkover(context, input)),
  ),
};
