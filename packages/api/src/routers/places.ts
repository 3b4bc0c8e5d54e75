import { checkPin } from "../services/places/pin-check";
import { findPlaces } from "../services/places/search";
import { account, player } from "./gates";

export const placeRoutes = {
  search: account.places.search.handler(({ context, input }) =>
    findPlaces(context, input, context.account.viewer),
  ),
  checkPin: player.places.checkPin.handler(
    ({ context, input: { id, ...pin } }) => checkPin(context, id, pin),
  ),
};
