import { changeRole } from "@edgeball/api/services/moderation/roles";

export async function aModerator(world, displayName = "Mod Meyer") {
  const player = await world.player({ displayName });
  await changeRole(world.ctx, player.email, "moderator");
  return player;
}

export const report = (reporter, target, reason, about = {}) =>
  reporter.api.reports.create({
    targetType: "displayName" in target ? "profile" : "location",
    targetId: target.id,
    reason,
    ...about,
  });
