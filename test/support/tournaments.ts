import { after, HOUR } from "@edgeball/rules/time";

import { WIN } from "./results";

export const scheduleIn = (world, hours) => ({
  startsAt: after(world.now(), hours * HOUR).toISOString(),
  entryDeadline: after(world.now(), (hours - 1) * HOUR).toISOString(),
});

/** A public knockout that closes in an hour and starts in two, with these entrants. */
export async function announce(world, organiser, fields = {}, entrants = []) {
  const tournament = await organiser.api.tournaments.create({
    name: "Canal Cup",
    visibility: "public",
    format: "knockout",
    maxPlayers: 64,
    locationId: fields.locationId ?? (await world.table()).id,
    ...scheduleIn(world, 2),
    ...fields,
  });
  for (const { api } of entrants)
    await api.tournaments.join({ id: tournament.id });
  return tournament;
}

/** A tournament that has just started, with the clock back at the real time. Players go by their seeds. */
export async function underWay(
  world,
  size,
  { names = [], organiserSeed, ...fields } = {},
) {
  const players = await Promise.all(
    Array.from({ length: size }, (_, index) =>
      world.player({
        rating: 1800 - 10 * index,
        displayName: names[index] ?? `Seed${index + 1}`,
      }),
    ),
  );
  const seed = (number) => players[number - 1];
  const organiser =
    seed(organiserSeed) ?? (await world.player({ displayName: "Olga Brandt" }));
  world.advance(-2 * HOUR);
  const { id, chatId } = await announce(
    world,
    organiser,
    fields,
    players.toReversed(),
  );
  world.advance(2 * HOUR);
  await organiser.api.tournaments.start({ id });

  const read = (viewer = organiser) => viewer.api.tournaments.get({ id });
  const between = async (x, y) => {
    const { fixtures } = await read(seed(x));
    const fixture = fixtures.find(
      ({ a, b }) => [a, b].includes(x) && [a, b].includes(y),
    );
    return (
      fixture && {
        ...fixture,
        key: { id, round: fixture.round, slot: fixture.slot },
      }
    );
  };
  /** `games` are from the winner's side. Gives the match's `{ id }`. */
  async function enter(winner, loser, { by = organiser, games = WIN } = {}) {
    const { key, a } = await between(winner, loser);
    const { matchId } = await by.api.tournaments.score({
      ...key,
      games:
        a === winner ? games : games.map((game) => ({ a: game.b, b: game.a })),
    });
    return { id: matchId };
  }
  const walkover = async (winner, loser, by = organiser) =>
    by.api.tournaments.walkover({
      ...(await between(winner, loser)).key,
      winnerId: seed(winner).id,
    });

  return {
    id,
    chatId,
    organiser,
    players,
    seed,
    read,
    between,
    enter,
    walkover,
  };
}

/** What the tournament's chat says about its fixtures, oldest first. */
export async function linesOf({ organiser, chatId }) {
  const { items } = await organiser.api.chats.messages({ id: chatId });
  return items
    .filter(({ kind }) => !kind.startsWith("member_"))
    .sort((x, y) => x.seq - y.seq)
    .map(({ kind, subject }) => `${kind} ${subject?.displayName ?? ""}`.trim());
}
