import { expect } from "vitest";

import { createApiClient } from "@edgeball/contract/client";
import { seededRandom } from "@edgeball/dev-server/random";
import { RANKING_SCOPES, ratingChange } from "@edgeball/rules/rating";
import { connect } from "@edgeball/server/database";

import { KREUZBERG, LONDON, NEUKOELLN, POTSDAM } from "../support/places";
import { beat, friends, WIN } from "../support/results";
import { allPages, expectRefusal, idsOf, test } from "../support/server-test";

const AREA_COLUMNS = {
  neighbourhood: "neighbourhood_id",
  city: "city_id",
  country: "country_code",
};

async function expectPlainSort(world, players) {
  const profiles = await world.sql("select * from profiles order by id");
  const pairs = (
    await world.sql("select * from friendships where status = 'accepted'")
  ).map((row) => [row.requester_id, row.addressee_id]);
  const isActive = (row) => !row.deleted_at && !row.suspended_at;
  const sorted = profiles
    .filter((row) => isActive(row) && row.rated_matches >= 3)
    .sort(
      (a, b) =>
        b.rating - a.rating ||
        b.rated_matches - a.rated_matches ||
        a.rating_reached_at - b.rating_reached_at,
    );

  for (const player of players) {
    const own = profiles.find(({ id }) => id === player.id);
    if (!isActive(own)) continue;
    for (const scope of RANKING_SCOPES) {
      const column = AREA_COLUMNS[scope];
      const expected = sorted
        .filter((row) =>
          column
            ? own[column] && row[column] === own[column]
            : row === own ||
              pairs.some(
                (pair) => pair.includes(row.id) && pair.includes(own.id),
              ),
        )
        .map(({ id, rating }, index) => ({ id, rating, position: index + 1 }));

      expect(
        await allPages(player.api.rankings.list, { scope, limit: 7 }),
      ).toMatchObject(expected);
      expect(await player.api.rankings.list({ scope, limit: 1 })).toMatchObject(
        {
          total: expected.length,
          me: {
            position:
              expected.find(({ id }) => id === own.id)?.position ?? null,
          },
        },
      );
    }
  }
}

test("a player is ranked from their third rated match, in their own areas alone", async ({
  world,
}) => {
  const [ana, ben] = await friends(world);
  const potsdamer = await world.player({ home: POTSDAM });
  await beat(ana, ben);
  await beat(ana, ben);
  expect(await ben.api.rankings.list({ scope: "city" })).toMatchObject({
    items: [],
    me: { position: null, ratedMatches: 2 },
  });

  const { playerA, playerB } = await beat(ana, ben);

  const rows = [
    { ...playerA, position: 1 },
    { ...playerB, position: 2 },
  ];
  expect(await ben.api.rankings.list({ scope: "city" })).toEqual({
    items: rows,
    me: rows[1],
    total: 2,
    areaName: "Berlin",
    nextCursor: null,
  });
  const seen = (scope) => potsdamer.api.rankings.list({ scope });
  expect(await seen("neighbourhood")).toMatchObject({
    items: [],
    areaName: null,
  });
  expect(await seen("city")).toMatchObject({ items: [], areaName: "Potsdam" });
  expect(await seen("country")).toMatchObject({
    items: rows,
    areaName: "Germany",
  });
  await expectRefusal(seen("world"), "BAD_REQUEST");
  await expectRefusal(
    ben.api.rankings.list({ scope: "city", cursor: "x" }),
    "BAD_REQUEST",
  );
});

test("ties go to more matches, then to who reached the rating first, which a match worth nothing leaves alone", async ({
  world,
}) => {
  const [first, second, busiest] = await world.players(3, { rating: 1802 });
  const weak = await world.player({ rating: 1186, home: POTSDAM });
  const set = (player, matches, daysAgo) =>
    world.sql(
      "update profiles set rated_matches = $2, rating_reached_at = now() - $3 * interval '1 day' where id = $1",
      player.id,
      matches,
      daysAgo,
    );
  await Promise.all([
    set(first, 10, 3),
    set(second, 11, 2),
    set(busiest, 12, 1),
  ]);
  await world.befriend(first, weak);

  expect(await beat(first, weak)).toMatchObject({ ratingDeltaA: 0 });

  expect(idsOf(await first.api.rankings.list({ scope: "city" }))).toEqual([
    busiest.id,
    first.id,
    second.id,
  ]);
});

test(
  "after random matches, moves, suspensions, deletions and bulk SQL, every ranking equals a plain sort",
  { timeout: 120_000 },
  async ({ world }) => {
    const random = seededRandom(5);
    const players = await world.players(14);
    let active = players;
    const suspended = [];
    const leave = (player, column) => {
      active = active.filter((other) => other !== player);
      return world.sql(
        `update profiles set ${column} = now() where id = $1`,
        player.id,
      );
    };

    for (let round = 0; round < 3; round++) {
      for (let step = 0; step < 25; step++) {
        const player = random.pick(active);
        const opponent = random.pick(
          active.filter((other) => other !== player),
        );
        await world.befriend(player, opponent);
        const home = random.pick([
          KREUZBERG,
          KREUZBERG,
          NEUKOELLN,
          POTSDAM,
          LONDON,
        ]);
        await Promise.all([
          beat(player, opponent),
          step % 3 === 0 && opponent.api.me.update({ homePlaceId: home.id }),
        ]);
      }
      await world.sql("update profiles set suspended_at = null");
      active = [...active, ...suspended.splice(0)];
      await leave(random.pick(active), "deleted_at");
      suspended.push(random.pick(active));
      await leave(suspended[0], "suspended_at");
      if (round > 0)
        await world.sql("update profiles set rating = rating / 100 * 100");

      await expectPlainSort(world, players);
    }
  },
);

test("two open transactions that move players across the same ratings do not wait for each other", async ({
  world,
}) => {
  const players = await world.players(4);
  await world.sql("update profiles set rated_matches = 3");
  const pool = connect(world.options.databaseUrl, 2, world.ctx.log);
  const clients = [await pool.connect(), await pool.connect()];

  for (const client of clients)
    await client.query("begin; set local lock_timeout = '2s'");
  for (const [turn, rating] of [1300, 1400, 1400, 1300].entries())
    await clients[turn % 2].query(
      "update profiles set rating = $2 where id = $1",
      [players[turn].id, rating],
    );
  for (const client of clients)
    await client.query("commit").finally(() => client.release());
  await pool.end();

  await expectPlainSort(world, players);
});

test(
  "after 1,000 concurrent confirmations among 20 players, each history is one unbroken chain",
  { timeout: 240_000 },
  async ({ world }) => {
    const players = await world.players(20);
    const waiting = await world.sql(
      `insert into matches (player_a_id, player_b_id, winner_id, recorded_by, confirmer_id, best_of, games, context, status, played_at, submitted_at)
     select a.id, b.id, a.id, a.id, b.id, 3, $1, 'friendly', 'awaiting_confirmation', now(), now()
     from profiles a join profiles b on a.id <> b.id, generate_series(1, 3) copy
     order by md5(a.display_name || b.display_name || copy) limit 1000
     returning id, confirmer_id`,
      JSON.stringify(WIN),
    );

    async function confirmInTurn(url) {
      for (let match; (match = waiting.pop());) {
        const { token } = players.find(({ id }) => id === match.confirmer_id);
        await createApiClient(url, () => token).matches.confirm({
          id: match.id,
        });
      }
    }
    // Enough callers to fill both servers' pools. More would only queue, until a slow machine's calls time out.
    const urls = [world.url, await world.anotherServer()];
    await Promise.all(
      Array.from({ length: 24 }, (_, turn) => confirmInTurn(urls[turn % 2])),
    );

    const steps = await world.sql("select * from rating_history order by seq");
    expect(steps).toHaveLength(2000);
    for (const player of players) {
      let strength = { rating: 1200, ratedMatches: 0 };
      for (const step of steps.filter((row) => row.profile_id === player.id)) {
        const theirs = steps.find(
          (row) => row.match_id === step.match_id && row !== step,
        );
        const after =
          strength.rating +
          ratingChange(strength, { rating: theirs.before }, step.won);
        expect(step).toMatchObject({
          before: strength.rating,
          after,
          seq: strength.ratedMatches + 1,
        });
        strength = { rating: after, ratedMatches: step.seq };
      }
      expect(await player.api.me.get()).toMatchObject(strength);
    }
    await expectPlainSort(world, players.slice(0, 5));
  },
);
