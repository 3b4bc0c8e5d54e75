import { z } from "zod";

import { orderedRange } from "./fields";
import { playFilters, radiusChoice, requestType } from "./requests";
import { route } from "./route";

const alertForm = playFilters
  .extend({ radiusKm: radiusChoice })
  .check(orderedRange);
export type AlertForm = z.infer<typeof alertForm>;

const alertSchema = z.object({
  radiusKm: z.number(),
  types: z.array(requestType),
  minRating: z.number().nullable(),
  maxRating: z.number().nullable(),
});
export type PlayAlert = z.infer<typeof alertSchema>;

const alertState = z.object({ alert: alertSchema.nullable() });
export type AlertState = z.infer<typeof alertState>;

export const alerts = {
  get: route(
    "player",
    "GET",
    "/me/alert",
    "Read your alert for new requests",
  ).output(alertState),
  set: route(
    "player",
    "PUT",
    "/me/alert",
    "Be told of new requests around your home",
  )
    .input(alertForm)
    .output(alertState),
  remove: route("player", "DELETE", "/me/alert", "Turn the alert off").output(
    alertState,
  ),
};
