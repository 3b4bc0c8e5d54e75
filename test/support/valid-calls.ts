import { leagueCalls, resultCalls, tournamentCalls } from "./competition-calls";
import { POTSDAM } from "./places";
import { pinNorthOf } from "./tables";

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

function moderationCalls({ moderator, takenDown, ...club }) {
  const inputs = {
    counts: {},
    pendingTables: {},
    pendingEdits: {},
    reportedTables: {},
    reportedPlayers: {},
    hiddenTables: {},
    hiddenEdits: {},
    suspendedPlayers: {},
    log: {},
    table: { id: club.tableId },
    player: { id: club.owner.id },
    approveTable: { id: club.pendingTableId },
    hideTable: { id: club.tableId },
    restoreTable: { id: takenDown.tableId },
    approveEdit: { id: club.editId },
    hideEdit: { id: club.editId },
    restoreEdit: { id: takenDown.editId },
    suspendPlayer: { id: club.owner.id, reason: "Insults" },
    restorePlayer: { id: takenDown.player.id },
    resolveReports: { ids: [club.reportId] },
    removePhoto: { id: club.photoId },
  };
  return Object.fromEntries(
    Object.entries(inputs).map(([verb, input]) => [
      `moderation.${verb}`,
      [moderator, input],
    ]),
  );
}

const FEATURES = [
  accountCalls,
  playCalls,
  peopleCalls,
  tableCalls,
  resultCalls,
  leagueCalls,
  tournamentCalls,
  moderationCalls,
];

/** For each route and socket event, a caller and an input with which it succeeds. */
export const validCalls = (club, world, identity) =>
  Object.assign(...FEATURES.map((feature) => feature(club, world, identity)));
