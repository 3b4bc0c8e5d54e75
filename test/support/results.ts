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
