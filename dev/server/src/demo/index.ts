import type { Context } from "@edgeball/api";
import { inTransaction } from "@edgeball/api/services/transaction";

import { addFriendsAndChats } from "./chats";
import { addPlayers, hasPlayers } from "./players";
import { freshenRequests } from "./requests";
import { addTables } from "./tables";

const unlimited: Context["limiter"] = {
  spend: async () => {},
  refund: async () => {},
};

/** A made-up Berlin, played through the real services. It only ever adds. */
export const loadDemo = (context: Context): Promise<void> =>
  inTransaction({ ...context, limiter: unlimited }, async (ctx) => {
    if (!(await hasPlayers(ctx))) {
      await addTables(ctx);
      await addPlayers(ctx);
      await addFriendsAndChats(ctx);
    }
    await freshenRequests(ctx);
  });
