import { createLocalIdentity } from "@edgeball/dev-server/local-identity";
import { signInAs } from "@edgeball/dev-server/test-logins";

import { foundClub } from "./club";
import { aModerator } from "./moderators";
import { recordedLog } from "./recorded-log";
import { validCalls } from "./valid-calls";
import { createWorld } from "./world";

async function takeSomeDown(world, { api }) {
  const [player, table, hidden] = await Promise.all([
    world.player(),
    world.table(),
    world.table(),
  ]);
  const { edits } = await player.api.locations.edit({
    id: table.id,
    name: "Rubbish",
  });
  await api.moderation.hideEdit({ id: edits[0].id });
  await api.moderation.hideTable({ id: hidden.id });
  await api.moderation.suspendPlayer({ id: player.id, reason: "Vandalism" });
  return { player, tableId: hidden.id, editId: edits[0].id };
}

/** A club on a server of its own. `validCall(name)` gives a caller and an input with which that operation succeeds. */
export async function createClubWorld() {
  const identity = await createLocalIdentity();
  const { log, logged } = recordedLog("error");
  const world = await createWorld({
    identity: identity.providers,
    rates: new Proxy({}, { get: () => 1e6 }),
    log,
  });
  const moderator = await aModerator(world);
  const club = {
    ...(await foundClub(world)),
    newcomer: await signInAs(world.ctx, "newcomer@example.com"),
    takenDown: await takeSomeDown(world, moderator),
    moderator,
  };
  const calls = validCalls(club, world, identity);

  async function validCall(name) {
    if (!calls[name]) throw new Error(`Add ${name} to valid-calls.ts`);
    const [caller, input = {}] = calls[name];
    // What works only once is made anew.
    return {
      caller,
      input: typeof input === "function" ? await input() : input,
    };
  }
  return { world, club, logged, validCall };
}
