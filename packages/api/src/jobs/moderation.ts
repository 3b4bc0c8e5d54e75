import { clearSuspendedPlayers } from "../services/moderation/players";
import { clearHiddenTables } from "../services/moderation/tables";

/** These catch a request or a game whose call was already under way when the moderator acted. */
export const moderationSweeps = { clearHiddenTables, clearSuspendedPlayers };
