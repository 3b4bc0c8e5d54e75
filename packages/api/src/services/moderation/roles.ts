import type { Context } from "../../context";
import { insertLogEntry } from "../../repositories/moderation-log";
import { updateProfileRow } from "../../repositories/profiles";
import {
  selectModerators,
  selectRoleHolder,
  type RoleHolder,
} from "../../repositories/roles";

type CommandContext = Pick<Context, "db" | "now">;

export const listModerators = ({ db }: CommandContext): Promise<RoleHolder[]> =>
  selectModerators(db);

/** For the server command: no route changes a role. Gives the player as they were before, if there is one. */
export const changeRole = (
  ctx: CommandContext,
  email: string,
  role: RoleHolder["role"],
): Promise<RoleHolder | undefined> =>
  ctx.db.transaction(async (db) => {
    const holder = await selectRoleHolder(db, email);
    if (!holder || holder.role === role) return holder;
    await updateProfileRow(db, holder.id, { role });
    await insertLogEntry(db, {
      action: role === "moderator" ? "grant_role" : "revoke_role",
      targetType: "profile",
      targetId: holder.id,
      createdAt: ctx.now(),
    });
    return holder;
  });
