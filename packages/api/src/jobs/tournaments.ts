import {
  closeInvitations,
  recruitPlayers,
} from "../services/tournaments/recruit";

export const tournamentJobs = { recruitPlayers, closeInvitations };
