import { Refusal } from "@edgeball/contract/errors";

import type { MatchPolicy } from "../matches/policy";

export const tournamentMatches: MatchPolicy = {
  lock: () => Promise.resolve(),
  assertMayRecord: () =>
    Promise.reject(
      new Refusal("NOT_FOUND", "This tournament is not available."),
    ),
  changed: () => Promise.resolve(),
  nameFor: () => Promise.resolve(null),
};
