export const tournamentJobs = {};
