import { readRanking } from "../services/rankings";
import { player } from "./gates";

export const rankingRoutes = {
  list: player.rankings.list.handler(({ context, input }) =>
    readRanking(context, input),
  ),
};
