import type { EventPreview, GuestList } from "@edgeball/contract/invites";

import type { Context, PlayerContext } from "../../context";

export type Hosting = Pick<GuestList, "name" | "mayRenew" | "joinedIds">;

/** What a league or a tournament adds to the one path that every code and invitation takes. */
export interface InvitePolicy {
  /** Taken before any profile is locked. */
  lock(ctx: Context, eventId: string): Promise<void>;

  /** The event, for a viewer who is known to hold its code or an invitation. */
  preview(ctx: PlayerContext, eventId: string): Promise<EventPreview>;

  /**
   * Lets the viewer in, or refuses with the reason. The event is locked, the
   * viewer is not in it yet, and `isGuestOf` holds for them.
   */
  admit(ctx: PlayerContext, eventId: string): Promise<void>;

  /** Refuses unless the viewer may see the code and invite friends. */
  hosting(ctx: PlayerContext, eventId: string): Promise<Hosting>;
}
