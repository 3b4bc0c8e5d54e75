export const matchRoutes = {};
