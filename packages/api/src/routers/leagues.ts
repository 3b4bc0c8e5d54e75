import { leaveLeague, removeLeagueMember } from "../services/leagues/leave";
import { editLeague, startLeague } from "../services/leagues/organise";
import {
  listLeagueResults,
  listOwnLeagues,
  readLeague,
} from "../services/leagues/view";
import { done, player } from "./gates";

export const leagueRoutes = {
  mine: player.leagues.mine.handler(({ context, input }) =>
    listOwnLeagues(context, input),
  ),
  create: player.leagues.create.handler(({ context, input }) =>
    startLeague(context, input),
  ),
  get: player.leagues.get.handler(({ context, input }) =>
    readLeague(context, input.id),
  ),
  results: player.leagues.results.handler(({ context, input }) =>
    listLeagueResults(context, input),
  ),
  update: player.leagues.update.handler(({ context, input }) =>
    editLeague(context, input),
  ),
  leave: player.leagues.leave.handler(({ context, input }) =>
    done(leaveLeague(context, input.id)),
  ),
  removeMember: player.leagues.removeMember.handler(({ context, input }) =>
    done(removeLeagueMember(context, input)),
  ),
};
