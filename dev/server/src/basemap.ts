import type { Context } from "@edgeball/api";

import type { DevRoutes } from "./dev-routes";

export const basemapRoutes: (
  ctx: Context,
  dataDir?: string,
) => DevRoutes = () => ({});
