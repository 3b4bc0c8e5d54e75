import type { Context } from "@edgeball/api";

export const addMatches: (ctx: Context) => Promise<void> = async () => {};
