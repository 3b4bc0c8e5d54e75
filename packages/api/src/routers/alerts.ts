import {
  readAlert,
  turnAlertOff,
  turnAlertOn,
} from "../services/requests/alerts";
import { player } from "./gates";

export const alertRoutes = {
  get: player.alerts.get.handler(({ context }) => readAlert(context)),
  set: player.alerts.set.handler(({ context, input }) =>
    turnAlertOn(context, input),
  ),
  remove: player.alerts.remove.handler(({ context }) => turnAlertOff(context)),
};
