import { inRange, type RatingRange } from "./rating";
import { statusAt, type RequestStatus } from "./requests";
import type { Instant } from "./time";

export const ELIGIBILITIES = [
  "eligible",
  "out_of_range",
  "own",
  "joined",
  "hidden",
  "released",
  "taken",
  "expired",
  "cancelled",
] as const;
export type Eligibility = (typeof ELIGIBILITIES)[number];

/** A request, and how its creator stands to the player who looks at it. */
export interface RequestFacts extends RatingRange {
  creatorId: string;
  joinedBy: string | null;
  status: RequestStatus;
  endsAt: Instant;
  friendsOnly: boolean;
  isFriend: boolean;
  isBlocked: boolean;
  wasReleased: boolean;
}

/** The one verdict behind both the Play list and Join. */
export function eligibility(
  request: RequestFacts,
  player: { id: string; rating: number },
  now: Date,
): Eligibility {
  if (request.creatorId === player.id) return "own";
  if (request.isBlocked) return "hidden";

  const status = statusAt(request, now);
  if (status === "matched" && request.joinedBy === player.id) return "joined";
  if (request.friendsOnly && !request.isFriend) return "hidden";
  if (status === "matched") return "taken";
  if (status !== "open") return status;
  if (request.wasReleased) return "released";
  return inRange(player.rating, request) ? "eligible" : "out_of_range";
}

export const isListed = (verdict: Eligibility): boolean =>
  verdict === "eligible" || verdict === "out_of_range";

export const WHY_NOT_JOINABLE: Record<
  Exclude<Eligibility, "eligible" | "joined">,
  string
> = {
  out_of_range: "Your rating is outside the range this player wants.",
  own: "This is your own request.",
  hidden: "This request is not available.",
  released: "You can't join this request again.",
  taken: "Someone just joined this request.",
  expired: "This request has ended.",
  cancelled: "This request was cancelled.",
};
