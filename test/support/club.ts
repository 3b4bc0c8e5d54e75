import { DAY, HOUR } from "@edgeball/rules/time";

import { KREUZBERG, NEUKOELLN, POTSDAM } from "./places";
import { beat, record, WIN } from "./results";
import { addTable, anAddress, aPhotoWithGps, pinNorthOf } from "./tables";

/** Everything that the owner types has this word in it, and so has their name. */
export const OWNERS_WORD = "Quistgaard";

async function gather(world) {
  const owner = await world.player({
    displayName: `Zoltan ${OWNERS_WORD}`,
    home: NEUKOELLN,
  });
  const friend = await world.player({ home: KREUZBERG });
  const [third, fourth, invitee] = await world.players(3, { home: POTSDAM });
  for (const other of [friend, third, fourth, invitee])
    await world.befriend(owner, other);
  for (const { api, id } of [owner, friend])
    await api.notifications.registerDevice({
      token: `push-${id}`,
      platform: "ios",
    });
  return { owner, friend, third, fourth, invitee };
}

async function addTables(world, { owner }, file) {
  const address = await anAddress(world, owner);
  const { id } = await world.table();
  await owner.api.locations.edit({
    id,
    accessNote: `${OWNERS_WORD} has the key`,
  });
  const { edits, photos } = await owner.api.locations.addPhoto({ id, file });
  return {
    address,
    tableId: id,
    editId: edits[0].id,
    photoId: photos[0].id,
    pendingTableId: (await addTable(owner, pinNorthOf(address, 10))).id,
  };
}

async function holdTournaments(world, players, locationId) {
  const { owner, friend, third, fourth, invitee } = players;
  async function create(visibility, startsIn, entrants) {
    const { startsAt } = world.window(startsIn);
    const tournament = await owner.api.tournaments.create({
      name: "Kiez Cup",
      format: "knockout",
      maxPlayers: 8,
      entryDeadline: startsAt,
      startsAt,
      visibility,
      locationId,
    });
    for (const { api } of entrants)
      await api.invites.join({ code: tournament.inviteCode });
    return tournament;
  }
  const field = [owner, friend, third, fourth];
  const ready = await create("public", HOUR, field);
  const running = await create("public", HOUR, field);
  const secret = await create("private", 7 * DAY, [friend]);
  await owner.api.invites.send({
    kind: "tournament",
    id: secret.id,
    profileIds: [invitee.id],
  });
  world.advance(HOUR);
  await owner.api.tournaments.start({ id: running.id });
  await friend.api.tournaments.score({
    id: running.id,
    round: 1,
    slot: 1,
    games: WIN,
  });
  return { ready, running, secret };
}

async function meet(world, { owner, friend }, locationId) {
  const note = `Ask for ${OWNERS_WORD} at the gate`;
  const open = await world.post(owner, { locationId, note });
  const joined = await world.post(owner, { locationId, note });
  const { chatId } = await friend.api.requests.join({ id: joined.id });
  const group = await owner.api.chats.createGroup({
    name: "Tuesdays",
    memberIds: [friend.id],
  });

  const socket = await owner.socket();
  const text = `${OWNERS_WORD} here`;
  await socket.emitWithAck("message:send", { chatId: group.id, text });
  const message = await socket.emitWithAck("message:send", { chatId, text });
  const proposal = await socket.emitWithAck("match:propose", {
    chatId,
    locationId,
    ...world.window(DAY),
  });
  return {
    chatId,
    groupId: group.id,
    messageId: message.id,
    proposalId: proposal.refId,
    openRequestId: open.id,
    joinedRequestId: joined.id,
  };
}

async function compete({ owner, friend, invitee }) {
  const league = await owner.api.leagues.create({
    name: "Park league",
    inviteeIds: [invitee.id],
  });
  await friend.api.invites.join({ code: league.inviteCode });
  await beat(owner, friend, { leagueId: league.id });
  await beat(owner, friend);
  await beat(owner, friend);
  return { league, waitingMatchId: (await record(owner, friend)).id };
}

/** An `owner` who has used every feature, the players around them, and the ids of what they made. */
export async function foundClub(world) {
  const players = await gather(world);
  const { owner, friend } = players;
  const file = new File([await aPhotoWithGps()], "photo.jpg");
  const { photoUrl } = await owner.api.me.setPhoto({ file });
  await owner.api.alerts.set({ radiusKm: 5 });

  const tables = await addTables(world, players, file);
  const tournaments = await holdTournaments(world, players, tables.tableId);
  const meetings = await meet(world, players, tables.tableId);
  const report = await friend.api.reports.create({
    targetType: "profile",
    targetId: owner.id,
    messageId: meetings.messageId,
    reason: `${OWNERS_WORD} was rude`,
  });
  await owner.api.reports.create({
    targetType: "location",
    targetId: tables.tableId,
    reason: `No net. Regards, ${OWNERS_WORD}`,
  });
  return {
    ...players,
    ...tables,
    ...meetings,
    ...(await compete(players)),
    tournaments,
    file,
    photoUrl,
    reportId: report.id,
  };
}
