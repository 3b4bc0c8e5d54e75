import type { Context } from "@edgeball/api";

export const addContributions: (ctx: Context) => Promise<void> = async () => {};
