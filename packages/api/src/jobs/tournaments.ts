import { recruitPlayers } from "../services/tournaments/recruit";

export const tournamentJobs = { recruitPlayers };
