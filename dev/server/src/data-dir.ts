import type { Context } from "@edgeball/api";

export const importDataDir: (
  ctx: Context,
  folder: string,
) => Promise<void> = async () => {};
