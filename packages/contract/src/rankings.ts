import { z } from "zod";

import { RANKING_SCOPES } from "@edgeball/rules/rating";

import { pageOf, paging } from "./fields";
import { playerSchema } from "./profiles";
import { route } from "./route";

const rankedPlayerSchema = playerSchema.extend({ position: z.number() });

const rankingQuery = paging.extend({ scope: z.enum(RANKING_SCOPES) });
export type RankingQuery = z.infer<typeof rankingQuery>;

const rankingSchema = pageOf(rankedPlayerSchema).extend({
  me: playerSchema.extend({
    position: z.number().nullable().describe("Null until you are ranked"),
  }),
  total: z.number(),
  areaName: z
    .string()
    .nullable()
    .describe("Null for friends, and for a home with no neighbourhood"),
});
export type Ranking = z.infer<typeof rankingSchema>;

export const rankings = {
  list: route(
    "player",
    "GET",
    "/rankings/{scope}",
    "List the ranking of your friends or of one of your home areas",
  )
    .input(rankingQuery)
    .output(rankingSchema),
};
