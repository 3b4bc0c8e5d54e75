import { Refusal } from "@edgeball/contract/errors";
import { SECOND } from "@edgeball/rules/time";

import type { Context } from "../context";
import { pingDatabase } from "../repositories/system";

// A database that is cut off does not refuse: it never answers.
const PATIENCE = 5 * SECOND;

export async function checkHealth(ctx: Context): Promise<void> {
  let timer: NodeJS.Timeout | undefined;
  try {
    await new Promise((resolve, reject) => {
      timer = setTimeout(reject, PATIENCE);
      pingDatabase(ctx.db).then(resolve, reject);
    });
  } catch {
    throw new Refusal("SERVICE_UNAVAILABLE", "The database does not answer.");
  } finally {
    clearTimeout(timer);
  }
}
