import { z } from "zod";

import {
  MATCH_CONTEXTS,
  MATCH_STATUSES,
  OPPONENT_BARS,
  VOID_REASONS,
} from "@edgeball/rules/matches";
import { BEST_OF, MAX_POINTS, scoreFault } from "@edgeball/rules/scores";

import {
  byId,
  byProfileId,
  id,
  instant,
  ownId,
  ownInstant,
  pageOf,
  paging,
  searchText,
} from "./fields";
import { playerSchema } from "./profiles";
import { route } from "./route";

export const bestOfChoice = z.literal(BEST_OF, "A match is best of 3 or 5.");

const points = z
  .int(`Points are a whole number from 0 to ${MAX_POINTS}.`)
  .min(0)
  .max(MAX_POINTS);

const scoreFields = z.object({
  bestOf: bestOfChoice,
  games: z
    .array(z.object({ a: points, b: points }))
    .max(Math.max(...BEST_OF), "A match has at most 5 games."),
});
export type Score = z.infer<typeof scoreFields>;

/** A whole, legal match. `.extend` keeps the check. */
export const scoreSchema = scoreFields.superRefine(({ bestOf, games }, ctx) => {
  const fault = scoreFault(bestOf, games);
  if (fault)
    ctx.addIssue({
      code: "custom",
      path: ["games", fault.game],
      message: `Game ${fault.game + 1}: ${fault.message}`,
    });
});

const newResultSchema = scoreSchema.extend({
  opponentId: id,
  leagueId: id.nullish(),
  isAnotherMatch: z
    .boolean()
    .optional()
    .describe("The answer to POSSIBLE_DUPLICATE"),
});
export type NewResult = z.infer<typeof newResultSchema>;

/** A match as lists show it. It does not say which league or tournament, since that may be private. */
export const matchSummarySchema = z.object({
  id: ownId,
  playerAId: ownId,
  playerBId: ownId,
  playerA: playerSchema,
  playerB: playerSchema,
  bestOf: bestOfChoice,
  games: z.array(z.object({ a: z.number(), b: z.number() })),
  winnerId: ownId,
  context: z.enum(MATCH_CONTEXTS),
  status: z.enum(MATCH_STATUSES),
  recordedBy: ownId,
  confirmerId: ownId.describe("Who confirms or disputes it"),
  playedAt: ownInstant,
  submittedAt: ownInstant.describe("When the 72 hours began"),
  ratingDeltaA: z.number().nullable(),
  ratingDeltaB: z.number().nullable(),
});
export type MatchSummary = z.infer<typeof matchSummarySchema>;

export const matchSchema = matchSummarySchema.extend({
  contextId: ownId.nullable().describe("Null for an outsider"),
  contextName: z.string().nullable(),
  wasDisputed: z.boolean(),
  needsAnswer: z.boolean().describe("Silence makes it void, not confirmed"),
  voidReason: z.enum(VOID_REASONS).nullable(),
});
export type Match = z.infer<typeof matchSchema>;

const answerSchema = byId.extend({
  asOf: instant
    .optional()
    .describe("Refuses if the score was corrected after this instant"),
});
export type ResultAnswer = z.infer<typeof answerSchema>;

const tally = z.object({ wins: z.number(), losses: z.number() });
export type Tally = z.infer<typeof tally>;

const ratingStepSchema = z.object({
  matchId: ownId,
  before: z.number(),
  after: z.number(),
  at: ownInstant,
});
export type RatingStep = z.infer<typeof ratingStepSchema>;

const careerSchema = tally.extend({
  bestRating: z.number().nullable(),
  history: z.array(ratingStepSchema).describe("The last 100, oldest first"),
  recent: z.array(matchSummarySchema).describe("The last 20, newest first"),
  headToHead: tally.describe("Your wins and losses against this player"),
  opponentBar: z.enum(OPPONENT_BARS).nullable(),
});
export type Career = z.infer<typeof careerSchema>;

const act = (verb: string, summary: string) =>
  route("player", "POST", `/matches/{id}/${verb}`, summary).output(matchSchema);

export const matches = {
  create: route("player", "POST", "/matches", "Record a match, as side a")
    .input(newResultSchema)
    .output(matchSchema),
  get: route("player", "GET", "/matches/{id}", "Read a match")
    .input(byId)
    .output(matchSchema),
  confirm: act("confirm", "Confirm a result").input(answerSchema),
  dispute: act("dispute", "Dispute a result").input(answerSchema),
  correct: act("correct", "Send your result again, with this score").input(
    scoreSchema.extend(byId.shape),
  ),
  withdraw: act("withdraw", "Withdraw your result").input(byId),
  unconfirmed: route(
    "player",
    "GET",
    "/me/unconfirmed-matches",
    "List your waiting and disputed matches, newest first",
  )
    .input(paging)
    .output(pageOf(matchSummarySchema)),
  against: route(
    "player",
    "GET",
    "/me/opponents/{profileId}/matches",
    "List your matches against one player, newest first",
  )
    .input(paging.extend(byProfileId.shape))
    .output(pageOf(matchSummarySchema)),
  opponents: route(
    "player",
    "GET",
    "/me/opponents",
    "List your friends and chat partners, the latest contact first",
  )
    .input(paging.extend({ q: searchText.optional() }))
    .output(pageOf(playerSchema)),
  career: route(
    "player",
    "GET",
    "/profiles/{id}/career",
    "Read a player's wins, losses, rating history and last matches",
  )
    .input(byId)
    .output(careerSchema),
};
