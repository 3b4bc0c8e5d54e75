import { Refusal } from "@edgeball/contract/errors";

import type { MatchPolicy } from "../matches/policy";

export const leagueMatches: MatchPolicy = {
  lock: () => Promise.resolve(),
  assertMayRecord: () =>
    Promise.reject(new Refusal("NOT_FOUND", "This league is not available.")),
  changed: () => Promise.resolve(),
  nameFor: () => Promise.resolve(null),
};
