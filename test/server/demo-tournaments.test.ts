import { expect } from "vitest";

import { addPlayers } from "@edgeball/dev-server/demo/players";
import { addTables } from "@edgeball/dev-server/demo/tables";
import { freshenTournaments } from "@edgeball/dev-server/demo/tournaments";
import { signInAs } from "@edgeball/dev-server/test-logins";
import { DAY } from "@edgeball/rules/time";

import { test } from "../support/server-test";

test("the demo has a tournament in each state, on whatever day it is started", async ({
  world,
}) => {
  await addTables(world.ctx);
  await addPlayers(world.ctx);
  const statesOf = ({ items }) =>
    items.map(({ status, format }) => `${status} ${format}`);

  for (const wait of [0, 20 * DAY]) {
    world.advance(wait);
    await freshenTournaments(world.ctx);
    const { token } = await signInAs(world.ctx, "alex@example.com");
    const { mine, nearby } = world.client(token).tournaments;
    expect(statesOf(await mine({}))).toEqual([
      "running knockout",
      "finished knockout",
    ]);
    expect(statesOf(await nearby({}))).toEqual([
      "running round_robin",
      "full round_robin",
      "open knockout",
    ]);
  }
});
