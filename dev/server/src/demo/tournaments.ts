import type { Context } from "@edgeball/api";

export const freshenTournaments: (
  ctx: Context,
) => Promise<void> = async () => {};
