import type { Pairing } from "@edgeball/rules/matches";

import type { Context, PlayerContext } from "../../context";
import type { MatchRow } from "../../repositories/matches";

export type MatchChange =
  "recorded" | "corrected" | "confirmed" | "disputed" | "voided";

/** What a league or a tournament adds to the one path that every result takes. */
export interface MatchPolicy {
  /** Taken first, so that the order of locks is always event, profiles, match. */
  lock(ctx: Context, eventId: string): Promise<void>;

  /** Refuses unless the viewer may record a new result between these two. The event is locked. */
  assertMayRecord(
    ctx: PlayerContext,
    eventId: string,
    pairing: Pairing,
  ): Promise<void>;

  /**
   * Runs after every change, in its transaction, with the match as it now is.
   * A refusal undoes "recorded" or "corrected". The other changes must go
   * through, since the job makes them too.
   */
  changed(
    ctx: Context,
    eventId: string,
    match: MatchRow,
    change: MatchChange,
  ): Promise<void>;

  /** The event's name, or null for an outsider, who then sees only its confirmed matches. */
  nameFor(ctx: PlayerContext, eventId: string): Promise<string | null>;
}
