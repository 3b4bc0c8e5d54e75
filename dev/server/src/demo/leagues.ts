import type { Context } from "@edgeball/api";

export const addLeagues: (ctx: Context) => Promise<void> = async () => {};
