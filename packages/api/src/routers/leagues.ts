export const leagueRoutes = {};
