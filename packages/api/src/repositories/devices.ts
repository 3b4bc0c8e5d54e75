import { eq } from "drizzle-orm";

import type { DeviceToken } from "@edgeball/contract/notifications";
import type { Db } from "@edgeball/db";
import { deviceTokens } from "@edgeball/db/schema/notifications";

/** A device belongs to whoever signed in on it last. */
export async function upsertDevice(
  db: Db,
  device: typeof deviceTokens.$inferInsert,
): Promise<void> {
  await db
    .insert(deviceTokens)
    .values(device)
    .onConflictDoUpdate({ target: deviceTokens.token, set: device });
}

export const selectDevices = (
  db: Db,
  profileId: string,
): Promise<DeviceToken[]> =>
  db
    .select({ token: deviceTokens.token, platform: deviceTokens.platform })
    .from(deviceTokens)
    .where(eq(deviceTokens.profileId, profileId));
