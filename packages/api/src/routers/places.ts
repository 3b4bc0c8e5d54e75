import { findPlaces } from "../services/places/search";
import { account } from "./gates";

export const placeRoutes = {
  search: account.places.search.handler(({ context, input }) =>
    findPlaces(context, input),
  ),
};
