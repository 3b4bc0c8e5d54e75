import { expect } from "vitest";

import { test } from "../support/server-test";
import { underWay } from "../support/tournaments";

const WAYS_OUT = {
  "is removed": ({ id, organiser }, leader) =>
    organiser.api.tournaments.remove({ id, profileId: leader.id }),
  withdraws: ({ id }, leader) => leader.api.tournaments.leave({ id }),
  "deletes their account": (_, leader) => leader.api.me.remove(),
};

for (const [how, dropOut] of Object.entries(WAYS_OUT)) {
  test(`a round robin's leader who ${how} does not win it`, async ({
    world,
  }) => {
    const cup = await underWay(world, 3, { format: "round_robin" });
    await cup.enter(1, 2);
    await cup.enter(1, 3);

    await dropOut(cup, cup.seed(1));
    await cup.enter(3, 2);

    expect(await cup.read()).toMatchObject({
      status: "finished",
      winnerId: cup.seed(3).id,
      standings: [
        { seed: 3, points: 3 },
        { seed: 2, points: 2 },
        { seed: 1, points: 4 },
      ],
    });
  });
}
