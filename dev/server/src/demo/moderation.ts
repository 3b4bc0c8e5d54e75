import type { Context } from "@edgeball/api";

export const addModeration: (ctx: Context) => Promise<void> = async () => {};
