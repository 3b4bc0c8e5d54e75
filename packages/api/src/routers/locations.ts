import { listTables, readTable } from "../services/locations/find";
import { player } from "./gates";

export const locationRoutes = {
  list: player.locations.list.handler(({ context, input }) =>
    listTables(context, input),
  ),
  get: player.locations.get.handler(({ context, input }) =>
    readTable(context, input.id),
  ),
};
