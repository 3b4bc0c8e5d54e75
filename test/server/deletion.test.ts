import { expect } from "vitest";

import { DAY } from "@edgeball/rules/time";

import { foundClub, OWNERS_WORD } from "../support/club";
import { tablesHolding } from "../support/dump";
import { aModerator } from "../support/moderators";
import { expectRefusal, inboxOf, test } from "../support/server-test";

const DELETED = { displayName: "Deleted player", photoUrl: null };
const keyed = (idempotencyKey) => ({ context: { idempotencyKey } });

test("no table holds anything of a deleted player who used every feature", async ({
  world,
}) => {
  const { owner, friend, third, league, groupId } = await foundClub(world);
  const [blocker, blocked, asked] = await world.players(3);
  await blocker.api.blocks.add({ profileId: owner.id });
  await owner.api.blocks.add({ profileId: blocked.id });
  await owner.api.friends.add({ profileId: asked.id });
  await third.api.chats.open({ profileId: owner.id }, keyed("a"));
  await owner.api.chats.open({ profileId: third.id }, keyed("b"));
  await friend.api.leagues.create({ name: "Office", inviteeIds: [owner.id] });
  await world.client().auth.sendCode({ email: owner.email });
  const socket = await owner.socket();
  const text = `${OWNERS_WORD} ${"🏓".repeat(1980)}`;
  await socket.emitWithAck("message:send", { chatId: league.chatId, text });
  await owner.api.chats.leave({ id: groupId });
  const { edits } = await owner.api.locations.edit({
    id: (await world.table()).id,
    name: OWNERS_WORD,
  });
  await (await aModerator(world)).api.moderation.hideEdit({ id: edits[0].id });

  const [{ auth_id: authId }] = await world.sql(
    "select auth_id from profiles where id = $1",
    owner.id,
  );
  const photos = (await world.sql("select jpeg from photos")).map(
    ({ jpeg }) => jpeg,
  );
  expect(photos).toHaveLength(2);
  expect(await tablesHolding(world, photos[0])).toEqual(["photos"]);
  expect(await tablesHolding(world, owner.email)).toEqual([
    "auth_users",
    "auth_verifications",
  ]);
  expect(await tablesHolding(world, OWNERS_WORD)).toEqual([
    "hidden_edits",
    "location_edits",
    "match_requests",
    "messages",
    "profiles",
    "remembered_answers",
    "reports",
    "socket_io_attachments",
  ]);

  await owner.api.me.remove();

  const sessionToken = owner.token.split(".")[0];
  for (const trace of [
    OWNERS_WORD,
    "Zoltan",
    owner.email,
    authId,
    sessionToken,
    `push-${owner.id}`,
    ...photos,
  ])
    expect(await tablesHolding(world, trace)).toEqual([]);
  expect(await tablesHolding(world, String(owner.homeLat))).toEqual(["places"]);

  // What stays, under "Deleted player", also once every deadline has passed.
  world.advance(10 * DAY);
  await world.runJobs();
  expect(await tablesHolding(world, owner.id)).toEqual(
    [
      "locations",
      "matches",
      "match_requests",
      "notifications",
      "profiles",
      "rating_history",
      "tournament_entries",
    ].sort(),
  );
});

test("the others keep their results, leagues and tournaments", async ({
  world,
}) => {
  const { owner, friend, fourth, invitee, league, tournaments, ...club } =
    await foundClub(world);
  const { api } = friend;
  await owner.api.me.remove();

  const { recent } = await api.matches.career({ id: friend.id });
  expect(recent.map(({ playerA }) => playerA)).toMatchObject([
    DELETED,
    DELETED,
    DELETED,
  ]);
  expect(await api.profiles.get({ id: owner.id })).toMatchObject({
    ...DELETED,
    isDeleted: true,
    city: null,
    friendship: "none",
  });
  expect((await api.profiles.search({ q: "deleted" })).items).toEqual([]);
  expect((await fetch(world.url + club.photoUrl)).status).toBe(404);
  expect(await api.matches.confirm({ id: club.waitingMatchId })).toMatchObject({
    status: "confirmed",
    playerA: DELETED,
  });
  expect(await api.rankings.list({ scope: "city" })).toMatchObject({
    total: 1,
    items: [{ id: friend.id }],
  });

  expect(await api.leagues.get({ id: league.id })).toMatchObject({
    ownerId: friend.id,
    members: [{ id: friend.id }],
  });
  const running = await api.tournaments.get({ id: tournaments.running.id });
  const { seed } = running.entrants.find(({ id }) => id === fourth.id);
  expect(running.organiserId).toBe(friend.id);
  expect(running.fixtures[0]).toMatchObject({
    outcome: "forfeit",
    winner: seed,
  });
  expect((await invitee.api.invites.received({})).items).toEqual([]);
  expect(await inboxOf(invitee)).toEqual([]);
  expect(await api.locations.get({ id: club.pendingTableId })).toMatchObject({
    status: "pending",
  });
  expect((await api.locations.get({ id: club.tableId })).photos).toEqual([]);
});

test("games are called off with a word, and a joined request opens again", async ({
  world,
}) => {
  const [host, leaver] = await world.players(2);
  const { id } = await world.post(host);
  const { chatId } = await leaver.api.requests.join({ id });
  await world.post(leaver);
  await leaver.api.me.remove();

  expect((await host.api.requests.list({})).items).toEqual([]);
  expect(await host.api.games.agenda()).toMatchObject({
    games: [],
    openRequests: [{ id }],
  });
  await expectRefusal(host.api.chats.get({ id: chatId }), "NOT_FOUND");
  expect(await inboxOf(host)).toMatchObject([
    {
      actor: DELETED,
      text: "can't make your game at Böcklerpark.",
      target: { type: "player" },
    },
  ]);
});

test("a group shows and counts only the messages that are left", async ({
  world,
}) => {
  const [ana, ben, leaver] = await world.players(3);
  await world.befriend(ana, ben);
  await world.befriend(ana, leaver);
  const { id } = await ana.api.chats.createGroup({
    name: "Tuesdays",
    memberIds: [ben.id, leaver.id],
  });
  for (const [sender, text] of [
    [leaver, "one"],
    [ana, "two"],
    [leaver, "three"],
  ])
    await (
      await sender.socket()
    ).emitWithAck("message:send", { chatId: id, text });
  await leaver.api.me.remove();

  const { items } = await ben.api.chats.messages({ id });
  expect(items).toMatchObject([{ text: "two" }, { kind: "group_created" }]);
  expect((await ben.api.chats.list({})).items).toMatchObject([
    { unread: 2, lastMessage: { text: "two" } },
  ]);
  await ben.api.chats.markRead({ id, seq: items[0].seq });
  expect((await ben.api.notifications.badges()).chats).toBe(0);
});
