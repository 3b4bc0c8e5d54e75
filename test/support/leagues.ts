/** A league of these players, who join in this order. The first one owns it. */
export async function leagueOf([owner, ...members], fields = {}) {
  const league = await owner.api.leagues.create({
    name: "Tuesday Loopers",
    ...fields,
  });
  for (const member of members)
    await member.api.invites.join({ code: league.inviteCode });
  return league;
}
