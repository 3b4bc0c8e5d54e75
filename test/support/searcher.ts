/** A new player's place search. `check` measures a pin against a search's first hit. */
export async function searcher(world, profile = {}) {
  const { api } = await world.player(profile);
  const search = async (q, more = {}) =>
    (await api.places.search({ q, ...more })).items;
  const check = async (q, { lat, lng }) =>
    api.places.checkPin({ id: (await search(q))[0].id, lat, lng });
  return { api, search, check };
}
