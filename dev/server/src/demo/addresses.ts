import type { Context } from "@edgeball/api";

export const addAddresses: (ctx: Context) => Promise<void> = async () => {};
