import { createLocalIdentity } from "@edgeball/dev-server/local-identity";
import { signInAs } from "@edgeball/dev-server/test-logins";
import { DAY } from "@edgeball/rules/time";
import { createLog } from "@edgeball/server/log";

import { foundClub } from "./club";
import { POTSDAM } from "./places";
import { LOSS, WIN } from "./results";
import { pinNorthOf } from "./tables";
import { createWorld } from "./world";

const HERE = { lat: 52.5, lng: 13.41 };
const VISITOR = {};

function accountCalls(
  { owner, friend, newcomer, file, photoId, address },
  world,
  identity,
) {
  const email = "visitor@example.com";
  const profile = {
    displayName: "Ana",
    level: "beginner",
    contactPref: "chat_only",
    homePlaceId: POTSDAM.id,
  };
  const withCode = async () => ({
    email,
    code: await world.ctx.auth.api.createVerificationOTP({
      body: { email, type: "sign-in" },
    }),
  });
  return {
    "system.health": [VISITOR],
    "system.about": [VISITOR, { topic: "rules" }],
    "system.photo": [VISITOR, { id: photoId }],
    "auth.providers": [VISITOR],
    "auth.apple": [VISITOR, () => identity.apple(email)],
    "auth.google": [VISITOR, () => identity.google(email)],
    "auth.sendCode": [VISITOR, { email }],
    "auth.verifyCode": [VISITOR, withCode],
    "auth.signOut": [newcomer],
    "me.create": [newcomer, profile],
    "me.get": [owner],
    "me.update": [owner, { displayName: "Ana", mutedKinds: ["alerts"] }],
    "me.remove": [owner],
    "me.setPhoto": [owner, { file }],
    "me.removePhoto": [owner],
    "places.search": [newcomer, { ...HERE, q: "Wiener Straße 10" }],
    "places.checkPin": [owner, { ...HERE, id: address.id }],
    "notifications.list": [friend],
    "notifications.badges": [friend],
    "notifications.markRead": [friend, { until: world.now().toISOString() }],
    "notifications.registerDevice": [friend, { token: "new", platform: "ios" }],
  };
}

function playCalls(club, world) {
  const { owner, friend, third, chatId } = club;
  const slot = { locationId: club.tableId, ...world.window() };
  const [open, joined, proposal] = [
    club.openRequestId,
    club.joinedRequestId,
    club.proposalId,
  ].map((id) => ({ id }));
  return {
    "requests.list": [friend, { ...HERE, types: ["match"] }],
    "requests.counts": [friend, { ...HERE, types: ["match"] }],
    "requests.get": [friend, open],
    "requests.create": [owner, { ...slot, type: "match" }],
    "requests.update": [owner, { ...open, ...slot, type: "casual" }],
    "requests.join": [third, open],
    "requests.leave": [friend, joined],
    "requests.release": [owner, joined],
    "requests.cancel": [owner, open],
    "alerts.get": [owner],
    "alerts.set": [owner, { radiusKm: 10, types: ["match"] }],
    "alerts.remove": [owner],
    "games.agenda": [friend],
    "games.accept": [friend, proposal],
    "games.decline": [friend, proposal],
    "games.cancel": [owner, proposal],
    "match:propose": [owner, { chatId, ...slot }],
    "play:watch": [owner, { ...HERE, radiusKm: 5 }],
    "play:unwatch": [owner],
  };
}

function peopleCalls({ owner, friend, third, chatId, groupId, messageId }) {
  const ofOwner = { profileId: owner.id };
  return {
    "profiles.search": [friend, { q: "Zoltan" }],
    "profiles.get": [friend, { id: owner.id }],
    "friends.list": [friend],
    "friends.add": [friend, ofOwner],
    "friends.remove": [friend, ofOwner],
    "blocks.list": [owner],
    "blocks.add": [friend, ofOwner],
    "blocks.remove": [friend, ofOwner],
    "reports.create": [
      friend,
      { targetType: "profile", targetId: owner.id, reason: "Spam", messageId },
    ],
    "chats.list": [friend],
    "chats.open": [third, ofOwner],
    "chats.get": [friend, { id: chatId }],
    "chats.messages": [friend, { id: chatId }],
    "chats.markRead": [friend, { id: chatId, seq: 2 }],
    "chats.createGroup": [friend, { name: "Pair", memberIds: [owner.id] }],
    "chats.rename": [owner, { id: groupId, name: "Fridays" }],
    "chats.addMembers": [owner, { id: groupId, memberIds: [third.id] }],
    "chats.leave": [owner, { id: groupId }],
    "message:send": [owner, { chatId, text: "Hello" }],
  };
}

function tableCalls({ owner, friend, file, editId, photoId, ...club }) {
  const id = club.tableId;
  const pin = pinNorthOf(club.address, -60);
  return {
    "locations.list": [friend, HERE],
    "locations.map": [
      friend,
      { south: 52.4, north: 52.6, west: 13.3, east: 13.5, unconfirmed: true },
    ],
    "locations.get": [friend, { id }],
    "locations.create": [
      friend,
      { ...pin, name: "Yard", kind: "outdoor", tableCount: 1 },
    ],
    "locations.confirm": [friend, { id: club.pendingTableId }],
    "locations.edit": [owner, { ...pin, id: club.pendingTableId }],
    "locations.withdrawEdit": [owner, { id }],
    "locations.confirmEdit": [friend, { id, editId }],
    "locations.addPhoto": [friend, { id, file }],
    "locations.removePhoto": [owner, { id, photoId }],
  };
}

function resultCalls({ owner, friend, third, waitingMatchId: id }) {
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

function leagueCalls({ owner, friend, third, invitee, league, tournaments }) {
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

function tournamentCalls({ owner, friend, invitee, ...club }, world) {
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
    "tournaments.nearby": [invitee, HERE],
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

const FEATURES = [
  accountCalls,
  playCalls,
  peopleCalls,
  tableCalls,
  resultCalls,
  leagueCalls,
  tournamentCalls,
];

/** A club on a server of its own. `validCall(name)` gives a caller and an input with which that operation succeeds. */
export async function createClubWorld() {
  const identity = await createLocalIdentity();
  const logged = [];
  const world = await createWorld({
    identity: identity.providers,
    rates: new Proxy({}, { get: () => 1e6 }),
    log: createLog("error", { write: (line) => logged.push(JSON.parse(line)) }),
  });
  const club = {
    ...(await foundClub(world)),
    newcomer: await signInAs(world.ctx, "newcomer@example.com"),
    moderator: await world.player({ home: POTSDAM }),
  };
  await world.sql(
    "update profiles set role = 'moderator' where id = $1",
    club.moderator.id,
  );
  const calls = Object.assign(
    ...FEATURES.map((feature) => feature(club, world, identity)),
  );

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
