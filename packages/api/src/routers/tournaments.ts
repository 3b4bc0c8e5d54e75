export const tournamentRoutes = {};
