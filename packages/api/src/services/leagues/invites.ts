import { Refusal } from "@edgeball/contract/errors";

import type { InvitePolicy } from "../invites/policy";

const unavailable = (): Promise<never> =>
  Promise.reject(new Refusal("NOT_FOUND", "This league is not available."));

export const leagueInvites: InvitePolicy = {
  lock: () => Promise.resolve(),
  preview: unavailable,
  admit: unavailable,
  hosting: unavailable,
};
