import { z } from "zod";

import { GAME_STATUSES } from "@edgeball/rules/requests";

import { byId, ownId, ownInstant } from "./fields";
import { tableSchema } from "./locations";
import { playerSchema } from "./profiles";
import { requestSchema } from "./requests";
import { route } from "./route";

/** A joined request or a proposal, as one of its two players sees it. */
export const gameSchema = z.object({
  id: ownId,
  chatId: ownId,
  status: z.enum(GAME_STATUSES),
  partner: playerSchema,
  location: tableSchema,
  startsAt: ownInstant,
  endsAt: ownInstant,
  proposedByMe: z.boolean(),
  requestId: ownId.nullable(),
  isMyRequest: z.boolean(),
  replacesId: ownId.nullable(),
});
export type Game = z.infer<typeof gameSchema>;

const agendaSchema = z.object({
  games: z.array(gameSchema),
  proposals: z.array(gameSchema).describe("Waiting for your answer"),
  gamesToRecord: z
    .array(gameSchema)
    .describe("Ended within a day, and with no result yet"),
  openRequests: z.array(requestSchema),
  lastRequest: requestSchema.nullable(),
});
export type Agenda = z.infer<typeof agendaSchema>;

const change = (verb: string, summary: string) =>
  route("player", "POST", `/games/{id}/${verb}`, summary)
    .input(byId)
    .output(gameSchema);

export const games = {
  agenda: route(
    "player",
    "GET",
    "/me/agenda",
    "Read your coming games and open requests",
  ).output(agendaSchema),
  accept: change("accept", "Accept a proposal"),
  decline: change("decline", "Decline a proposal"),
  cancel: change("cancel", "Call off a game, or withdraw your proposal"),
};
