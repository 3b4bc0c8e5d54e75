import { Refusal } from "@edgeball/contract/errors";

import type { Context } from "../context";
import { pingDatabase } from "../repositories/system";

export async function checkHealth(ctx: Context): Promise<void> {
  try {
    await pingDatabase(ctx.db);
  } catch {
    throw new Refusal("SERVICE_UNAVAILABLE", "The database does not answer.");
  }
}
