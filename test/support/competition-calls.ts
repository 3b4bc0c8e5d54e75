import { DAY } from "@edgeball/rules/time";

import { LOSS, WIN } from "./results";

// The part of valid-calls.ts for results, leagues and tournaments.

export function resultCalls({ owner, friend, third, waitingMatchId: id }) {
  return {
    "matches.create": [third, { opponentId: owner.id, bestOf: 3, games: WIN }],
    "matches.get": [friend, { id }],
    "matches.confirm": [friend, { id }],
    "matches.dispute": [friend, { id }],
    "matches.correct": [owner, { id, bestOf: 3, games: LOSS }],
    "matches.withdraw": [owner, { id }],
    "matches.unconfirmed": [friend],
    "matches.against": [friend, { profileId: owner.id }],
    "matches.opponents": [friend],
    "matches.career": [friend, { id: owner.id }],
    "rankings.list": [friend, { scope: "city" }],
  };
}

export function leagueCalls({
  owner,
  friend,
  third,
  invitee,
  league,
  tournaments,
}) {
  const { id, inviteCode: code } = league;
  const event = { kind: "league", id };
  return {
    "leagues.mine": [friend],
    "leagues.create": [friend, { name: "Office", inviteeIds: [owner.id] }],
    "leagues.get": [friend, { id }],
    "leagues.results": [friend, { id }],
    "leagues.update": [owner, { id, name: "Yard league" }],
    "leagues.leave": [owner, { id }],
    "leagues.removeMember": [owner, { id, profileId: friend.id }],
    "invites.preview": [third, { code }],
    "invites.join": [third, { code }],
    "invites.keep": [third, { code: tournaments.secret.inviteCode }],
    "invites.received": [invitee],
    "invites.accept": [invitee, event],
    "invites.decline": [invitee, event],
    "invites.guestList": [owner, event],
    "invites.send": [owner, { ...event, profileIds: [third.id] }],
    "invites.renew": [owner, event],
  };
}

export function tournamentCalls({ owner, friend, invitee, ...club }, world) {
  const { ready, running, secret } = club.tournaments;
  const { startsAt } = world.window(8 * DAY);
  const schedule = { startsAt, entryDeadline: startsAt };
  const form = {
    name: "Open",
    visibility: "public",
    format: "knockout",
    maxPlayers: 4,
  };
  const fixture = (slot) => ({ id: running.id, round: 1, slot });
  return {
    "tournaments.mine": [friend],
    "tournaments.nearby": [invitee, { lat: 52.5, lng: 13.41 }],
    "tournaments.create": [
      owner,
      { ...form, ...schedule, locationId: club.tableId },
    ],
    "tournaments.get": [friend, { id: secret.id }],
    "tournaments.update": [owner, { id: ready.id, recruit: false }],
    "tournaments.join": [invitee, { id: secret.id }],
    "tournaments.leave": [friend, { id: secret.id }],
    "tournaments.start": [owner, { id: ready.id }],
    "tournaments.postpone": [owner, { id: ready.id, ...schedule }],
    "tournaments.cancel": [owner, { id: running.id }],
    "tournaments.remove": [owner, { id: running.id, profileId: friend.id }],
    "tournaments.score": [owner, { ...fixture(0), games: WIN }],
    "tournaments.accept": [owner, fixture(1)],
    "tournaments.walkover": [owner, { ...fixture(1), winnerId: friend.id }],
    "tournament:watch": [friend, { id: secret.id }],
    "tournament:unwatch": [friend, { id: secret.id }],
  };
}
