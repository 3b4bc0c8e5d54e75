import { z } from "zod";

import { MAX_GROUP_NAME_LENGTH } from "@edgeball/rules/chat";
import { MAX_LEAGUE_DESCRIPTION_LENGTH } from "@edgeball/rules/leagues";

import {
  byId,
  byProfileId,
  done,
  line,
  ownId,
  ownInstant,
  pageOf,
  paging,
  prose,
} from "./fields";
import { inviteeIds } from "./invites";
import { matchSummarySchema } from "./matches";
import { playerSchema } from "./profiles";
import { route } from "./route";

export const leagueForm = z.object({
  name: line(
    2,
    MAX_GROUP_NAME_LENGTH,
    `A league's name has 2 to ${MAX_GROUP_NAME_LENGTH} characters.`,
  ),
  description: prose(
    0,
    MAX_LEAGUE_DESCRIPTION_LENGTH,
    `A description has up to ${MAX_LEAGUE_DESCRIPTION_LENGTH} characters.`,
  ),
});
export type LeagueForm = z.infer<typeof leagueForm>;

const description = leagueForm.shape.description.nullish();

const newLeagueSchema = leagueForm.extend({
  description,
  inviteeIds: inviteeIds.default([]).describe("Friends, who must accept"),
});
export type NewLeague = z.infer<typeof newLeagueSchema>;

const leagueEditSchema = byId.extend({
  name: leagueForm.shape.name.optional(),
  description,
});
export type LeagueEdit = z.infer<typeof leagueEditSchema>;

const leagueSummarySchema = z.object({
  id: ownId,
  name: z.string(),
  memberCount: z.number(),
  played: z.number().describe("By you"),
  points: z.number().describe("Yours"),
});
export type LeagueSummary = z.infer<typeof leagueSummarySchema>;

const leagueLineSchema = playerSchema.extend({
  position: z.number(),
  played: z.number(),
  won: z.number(),
  lost: z.number(),
  gamesFor: z.number(),
  gamesAgainst: z.number(),
  points: z.number(),
  longestWinStreak: z.number(),
  winsAgainst: z
    .array(z.number())
    .describe("Head-to-head: wins against each line, in the standings' order"),
  isProvisional: z.boolean().describe("It counts an unconfirmed result"),
  isMember: z.boolean().describe("False for one who has played and left"),
});
export type LeagueLine = z.infer<typeof leagueLineSchema>;

const recordSchema = z
  .object({ count: z.number(), holderIds: z.array(ownId) })
  .nullable();

const leagueSchema = z.object({
  id: ownId,
  name: z.string(),
  description: z.string().nullable(),
  ownerId: ownId,
  chatId: ownId,
  inviteCode: z.string(),
  createdAt: ownInstant,
  members: z
    .array(playerSchema.extend({ joinedAt: ownInstant }))
    .describe("The earliest first"),
  standings: z.array(leagueLineSchema),
  longestWinStreak: recordSchema,
  mostMatches: recordSchema,
  recent: z.array(matchSummarySchema).describe("The last 5, newest first"),
});
export type League = z.infer<typeof leagueSchema>;

export const leagues = {
  mine: route("player", "GET", "/leagues", "List your leagues, newest first")
    .input(paging)
    .output(pageOf(leagueSummarySchema)),
  create: route("player", "POST", "/leagues", "Create a league")
    .input(newLeagueSchema)
    .output(leagueSchema),
  get: route(
    "player",
    "GET",
    "/leagues/{id}",
    "Read a league of yours, with its standings and statistics",
  )
    .input(byId)
    .output(leagueSchema),
  results: route(
    "player",
    "GET",
    "/leagues/{id}/matches",
    "List a league's results, newest first",
  )
    .input(paging.extend(byId.shape))
    .output(pageOf(matchSummarySchema)),
  update: route("player", "PATCH", "/leagues/{id}", "Edit a league you own")
    .input(leagueEditSchema)
    .output(leagueSchema),
  leave: route("player", "POST", "/leagues/{id}/leave", "Leave a league")
    .input(byId)
    .output(done),
  removeMember: route(
    "player",
    "DELETE",
    "/leagues/{id}/members/{profileId}",
    "Remove a member from a league you own",
  )
    .input(byId.extend(byProfileId.shape))
    .output(done),
};
