import type { Context } from "@edgeball/api";
import { inTransaction } from "@edgeball/api/services/transaction";

import { addAddresses } from "./addresses";
import { addFriendsAndChats } from "./chats";
import { addContributions } from "./contributions";
import { addLeagues } from "./leagues";
import { addMatches } from "./matches";
import { addModeration } from "./moderation";
import { addPlayers, hasPlayers } from "./players";
import { freshenRequests } from "./requests";
import { addTables } from "./tables";
import { freshenTournaments } from "./tournaments";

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
      await addAddresses(ctx);
      await addContributions(ctx);
      await addMatches(ctx);
      await addLeagues(ctx);
      await addModeration(ctx);
    }
    await freshenTournaments(ctx);
    await freshenRequests(ctx);
  });
