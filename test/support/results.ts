/** "11-9 10-12" as games. */
export const games = (text) =>
  text.split(" ").map((game) => {
    const [a, b] = game.split("-").map(Number);
    return { a, b };
  });

export const WIN = games("11-5 11-7");
export const LOSS = games("6-11 8-11");

/** The first player records a win over the second, unless `fields` say otherwise. */
export const record = (recorder, opponent, fields = {}) =>
  recorder.api.matches.create({
    opponentId: opponent.id,
    bestOf: 3,
    games: WIN,
    ...fields,
  });

/** A confirmed win. */
export async function beat(winner, loser, fields = {}) {
  const { id } = await record(winner, loser, fields);
  return loser.api.matches.confirm({ id });
}

export async function friends(world, profile) {
  const pair = await world.players(2, profile);
  await world.befriend(...pair);
  return pair;
}

export async function alexAndMara(world) {
  const alex = await world.player({ displayName: "Alex Kern" });
  const mara = await world.player({ displayName: "Mara Vogt" });
  await world.befriend(alex, mara);
  return [alex, mara];
}

export const questionsOf = async (player) =>
  (await player.api.notifications.list({})).items.filter(
    ({ question }) => question,
  );

/** Ranks the player, behind so many neighbours. */
export async function addRankedNeighbours(world, player, count) {
  await world.sql(
    "update profiles set rated_matches = 3 where id = $1",
    player.id,
  );
  const copied = `level, rating_reached_at, neighbourhood_id, neighbourhood, city_id, city, country_code,
    home_lat, home_lng, contact_pref, created_at`;
  await world.sql(
    `insert into profiles (display_name, search_name, rating, rated_matches, ${copied})
     select 'Neighbour ' || n, 'neighbour ' || n, rating + n % 400, 4 + n % 37, ${copied}
     from profiles, generate_series(1, $2) n where id = $1`,
    player.id,
    count,
  );
}

export const ratingOf = async (player) => (await player.api.me.get()).rating;
