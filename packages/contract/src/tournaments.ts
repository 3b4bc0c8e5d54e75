import { z } from "zod";

import { OUTCOMES } from "@edgeball/rules/draws";
import {
  ENTRY_STATUSES,
  FIELD_SIZE,
  FORMATS,
  TOURNAMENT_NAME_LENGTH,
  TOURNAMENT_STATUSES,
  VISIBILITIES,
} from "@edgeball/rules/tournaments";

import {
  byId,
  byProfileId,
  done,
  id,
  instant,
  line,
  orderedRange,
  origin,
  ownId,
  ownInstant,
  pageOf,
  paging,
  ratingBound,
} from "./fields";
import { tableSchema } from "./locations";
import { bestOfChoice, matchSummarySchema, scoreSchema } from "./matches";
import { playerSchema } from "./profiles";
import { route } from "./route";

const { min, max } = TOURNAMENT_NAME_LENGTH;
export const tournamentName = line(
  min,
  max,
  `A name has ${min} to ${max} characters.`,
);

const visibility = z.enum(VISIBILITIES, "A tournament is public or private.");
const format = z.enum(FORMATS, "The format is knockout or round_robin.");
const schedule = z.object({ startsAt: instant, entryDeadline: instant });

const tournamentForm = schedule
  .extend({
    name: tournamentName,
    visibility,
    locationId: z.guid("Choose a table."),
    format,
    bestOf: bestOfChoice.default(3),
    maxPlayers: z
      .int(`A tournament takes ${FIELD_SIZE.min} to ${FIELD_SIZE.max} players.`)
      .min(FIELD_SIZE.min)
      .max(FIELD_SIZE.max),
    minRating: ratingBound.nullish(),
    maxRating: ratingBound.nullish(),
    recruit: z.boolean().default(false),
  })
  .check(orderedRange);
export type TournamentForm = z.infer<typeof tournamentForm>;

const changesSchema = byId.extend({
  recruit: z.boolean().optional(),
  locationId: id.optional(),
});
export type TournamentChanges = z.infer<typeof changesSchema>;

const summarySchema = z.object({
  id: ownId,
  name: z.string(),
  visibility,
  organiserId: ownId,
  locationId: ownId,
  location: tableSchema,
  startsAt: ownInstant,
  entryDeadline: ownInstant,
  format,
  bestOf: bestOfChoice,
  maxPlayers: z.number(),
  minRating: z.number().nullable(),
  maxRating: z.number().nullable(),
  recruit: z.boolean(),
  status: z.enum(TOURNAMENT_STATUSES),
  entrantCount: z.number().describe("From the start on, those in the draw"),
  winnerId: ownId.nullable(),
  myEntry: z.enum(ENTRY_STATUSES).nullable(),
});
export type TournamentSummary = z.infer<typeof summarySchema>;

const entrantSchema = playerSchema.extend({
  seed: z.number().nullable(),
  status: z.enum(ENTRY_STATUSES),
});
export type Entrant = z.infer<typeof entrantSchema>;

const seed = z.number().nullable().describe("An entrant's seed");

const fixtureResultSchema = matchSummarySchema.pick({
  id: true,
  status: true,
  games: true,
  winnerId: true,
  recordedBy: true,
  confirmerId: true,
  submittedAt: true,
});
export type FixtureResult = z.infer<typeof fixtureResultSchema>;

const fixtureSchema = z.object({
  round: z.number(),
  slot: z.number(),
  a: seed,
  b: seed,
  outcome: z.enum(OUTCOMES).nullable(),
  winner: seed,
  games: matchSummarySchema.shape.games.describe("The score that counts"),
  matchId: ownId.nullable(),
  result: fixtureResultSchema.nullable(),
});
export type ShownFixture = z.infer<typeof fixtureSchema>;

const standingSchema = z.object({
  seed: z.number(),
  won: z.number(),
  lost: z.number(),
  gamesFor: z.number(),
  gamesAgainst: z.number(),
  points: z.number(),
});

const tournamentSchema = summarySchema.extend({
  organiser: playerSchema,
  inviteCode: z.string().nullable().describe("For those who may invite"),
  chatId: ownId.nullable().describe("For the organiser and the entrants"),
  entrants: z.array(entrantSchema).describe("By seed, or else by entry time"),
  roundCount: z.number(),
  round: z.number().describe("The one asked for, or the first still in play"),
  fixtures: z
    .array(fixtureSchema)
    .describe(
      "All of a knockout. Of a round robin, that round's, your own, and those that wait for you as its organiser",
    ),
  standings: z.array(standingSchema).describe("Of a round robin, best first"),
});
export type Tournament = z.infer<typeof tournamentSchema>;

const nearbyQuery = origin.safeExtend(paging.shape);
export type NearbyQuery = z.infer<typeof nearbyQuery>;

const round = z.int().min(1).max(FIELD_SIZE.max);
const byFixture = byId.extend({
  round,
  slot: z.int().min(0).max(FIELD_SIZE.max),
});
export type FixtureKey = z.infer<typeof byFixture>;

const fixtureScoreSchema = byFixture.extend({ games: scoreSchema.shape.games });
export type FixtureScore = z.infer<typeof fixtureScoreSchema>;

const change = (verb: string, summary: string) =>
  route("player", "POST", `/tournaments/{id}/${verb}`, summary).output(
    tournamentSchema,
  );

const decide = (verb: string, summary: string) =>
  route(
    "player",
    "POST",
    `/tournaments/{id}/fixtures/{round}/{slot}/${verb}`,
    summary,
  );

export const tournaments = {
  mine: route(
    "player",
    "GET",
    "/me/tournaments",
    "List those you organise or entered: running, upcoming, then past",
  )
    .input(paging)
    .output(pageOf(summarySchema)),
  nearby: route(
    "player",
    "GET",
    "/tournaments",
    "List other public tournaments within 25 km, soonest first",
  )
    .input(nearbyQuery)
    .output(pageOf(summarySchema)),
  create: route("player", "POST", "/tournaments", "Create a tournament")
    .input(tournamentForm)
    .output(tournamentSchema),
  get: route("player", "GET", "/tournaments/{id}", "Read a tournament")
    .input(byId.extend({ round: round.optional() }))
    .output(tournamentSchema),
  update: route(
    "player",
    "PATCH",
    "/tournaments/{id}",
    "Switch recruitment, or move to another table",
  )
    .input(changesSchema)
    .output(tournamentSchema),
  join: change("join", "Enter a tournament").input(byId),
  leave: change("leave", "Withdraw, forfeiting any matches left").input(byId),
  start: change("start", "Freeze the seeds and make the draw").input(byId),
  postpone: change("postpone", "Set a later start and a new deadline").input(
    schedule.extend(byId.shape),
  ),
  cancel: change("cancel", "Cancel your tournament").input(byId),
  remove: change("remove", "Remove an entrant for good").input(
    byId.extend(byProfileId.shape),
  ),
  score: decide("score", "Enter a fixture's result, or correct it")
    .input(fixtureScoreSchema)
    .output(z.object({ matchId: ownId })),
  accept: decide("accept", "Advance the winner of a player's result")
    .input(
      byFixture.extend({
        asOf: instant
          .optional()
          .describe("Refuses if the score was corrected after this instant"),
      }),
    )
    .output(done),
  walkover: decide("walkover", "Award a walkover")
    .input(
      byFixture.extend({
        winnerId: id.nullable().describe("Null when both are absent"),
      }),
    )
    .output(done),
};
