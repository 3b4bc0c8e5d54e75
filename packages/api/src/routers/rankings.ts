export const rankingRoutes = {};
