import type { PlayQuery } from "@edgeball/contract/requests";
import {
  REQUEST_TYPES,
  type RadiusKm,
  type RequestType,
} from "@edgeball/rules/requests";

import { useMe } from "../auth/me";
import { usePreference } from "../runtime/hooks";
import { boundsOf, type Band, type Bounds } from "./band";

export interface PlayFilters {
  radiusKm: RadiusKm;
  /** None means all. */
  types: RequestType[];
  band: Band;
  sort: PlayQuery["sort"];
}

export const DEFAULT_FILTERS: PlayFilters = {
  radiusKm: 5,
  types: [],
  band: "any",
  sort: "soonest",
};

export const narrowsTypes = ({ types }: PlayFilters): boolean =>
  types.length > 0 && types.length < REQUEST_TYPES.length;

export const usePlayFilters = (): [
  PlayFilters,
  (filters: PlayFilters) => void,
] => usePreference({ key: "play.filters", fallback: DEFAULT_FILTERS });

/** The type and rating filters, as the API takes them. */
export const useCriteria = ({
  types,
  band,
}: PlayFilters): Partial<Bounds> & { types: RequestType[] } => ({
  types,
  ...boundsOf(band, useMe().rating),
});
