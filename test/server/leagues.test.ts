import { expect } from "vitest";

import { selectViewer } from "@edgeball/api/repositories/sessions";
import { leaveAllLeagues } from "@edgeball/api/services/leagues/leave";
import { HOUR } from "@edgeball/rules/time";

import { leagueOf } from "../support/leagues";
import { beat, games, LOSS, record } from "../support/results";
import {
  allPages,
  expectRefusal,
  idsOf,
  inboxOf,
  race,
  test,
} from "../support/server-test";

const lineOf = async (player, id, viewer = player) =>
  (await viewer.api.leagues.get({ id })).standings.find(
    (line) => line.id === player.id,
  );

test("standings count a result at once, and ratings wait for its confirmation", async ({
  world,
}) => {
  const [ana, ben, cem] = await world.players(3);
  const { id } = await leagueOf([ana, ben, cem]);
  const first = await record(cem, ana, { leagueId: id });
  await record(ben, cem, {
    leagueId: id,
    bestOf: 5,
    games: games("11-9 9-11 5-11 11-3 10-12"),
  });

  const league = await ana.api.leagues.get({ id });
  expect(league.standings).toMatchObject([
    { id: cem.id, position: 1, points: 4, gamesFor: 5, gamesAgainst: 2 },
    { id: ben.id, position: 2, played: 1, won: 0, lost: 1, points: 0 },
    { id: ana.id, position: 3, isProvisional: true, rating: 1200 },
  ]);
  expect(league.standings[0].winsAgainst).toEqual([0, 1, 1]);
  expect(league.longestWinStreak).toEqual({ count: 2, holderIds: [cem.id] });
  expect(league.mostMatches).toEqual({ count: 2, holderIds: [cem.id] });
  expect((await cem.api.leagues.mine({})).items).toEqual([
    { id, name: "Tuesday Loopers", memberCount: 3, played: 2, points: 4 },
  ]);

  await ana.api.matches.confirm({ id: first.id });
  expect(await lineOf(ana, id)).toMatchObject({
    isProvisional: false,
    rating: 1184,
  });
});

test("standings drop a result while it is disputed, and for good once it is void", async ({
  world,
}) => {
  const [ana, ben] = await world.players(2);
  const { id } = await leagueOf([ana, ben]);
  const match = { id: (await record(ana, ben, { leagueId: id })).id };

  await ben.api.matches.dispute(match);
  expect(await lineOf(ana, id)).toMatchObject({ played: 0, points: 0 });
  await ana.api.matches.correct({ ...match, bestOf: 3, games: LOSS });
  expect(await lineOf(ben, id)).toMatchObject({ played: 1, points: 2 });
  await ben.api.matches.dispute(match);

  expect(await ana.api.leagues.get({ id })).toMatchObject({
    standings: [{ played: 0 }, { played: 0 }],
    mostMatches: null,
    recent: [],
  });
});

test("only this league's matches count, and only members record them", async ({
  world,
}) => {
  const [ana, ben, outsider] = await world.players(3);
  await world.befriend(ana, ben);
  const { id, inviteCode } = await leagueOf([ana]);
  const inLeague = { leagueId: id };
  await expectRefusal(record(ana, ben, inLeague), "CONFLICT", /waiting/);

  await ben.api.invites.join({ code: inviteCode });
  await expectRefusal(record(ana, outsider, inLeague), "FORBIDDEN");
  await expectRefusal(record(outsider, ana, inLeague), "NOT_FOUND");
  await beat(ana, ben);
  await beat(ana, ben, { leagueId: (await leagueOf([ben, ana])).id });
  expect(await lineOf(ana, id)).toMatchObject({ played: 0 });
});

test("a block stops new league results and keeps the standings", async ({
  world,
}) => {
  const [ana, ben] = await world.players(2);
  const { id } = await leagueOf([ana, ben]);
  await beat(ana, ben, { leagueId: id });
  await ben.api.blocks.add({ profileId: ana.id });

  await expectRefusal(record(ana, ben, { leagueId: id }), "UNAVAILABLE");
  expect(await lineOf(ana, id, ben)).toMatchObject({ points: 2 });
});

test("every member hears of a result, and an outsider reads and hears nothing", async ({
  world,
}) => {
  const [ana, ben, cem, outsider] = await world.players(4);
  const { id, chatId } = await leagueOf([ana, ben, cem]);
  const [inside, outside] = [await cem.socket(), await outsider.socket()];
  const match = await record(ana, ben, { leagueId: id });

  await expect
    .poll(() => inside.heard("stale"))
    .toContainEqual({ resources: ["leagues", "matches"] });
  expect(await outside.heard("stale")).toEqual([]);
  const { leagues, chats, matches, invites } = outsider.api;
  const { refused } = await race([
    leagues.get({ id }),
    leagues.results({ id }),
    leagues.update({ id, name: "Mine" }),
    leagues.leave({ id }),
    leagues.removeMember({ id, profileId: ben.id }),
    invites.guestList({ kind: "league", id }),
    invites.accept({ kind: "league", id }),
    chats.get({ id: chatId }),
    matches.get({ id: match.id }),
  ]);
  expect(refused).toEqual(Array(9).fill("NOT_FOUND"));
});

test("results page newest first", async ({ world }) => {
  const [ana, ben] = await world.players(2);
  const { id } = await leagueOf([ana, ben]);
  const played = [];
  while (played.length < 7)
    played.unshift((await beat(ana, ben, { leagueId: id })).id);

  const items = await allPages(ben.api.leagues.results, { id, limit: 3 });
  expect(idsOf({ items })).toEqual(played);
  const { recent } = await ben.api.leagues.get({ id });
  expect(idsOf({ items: recent })).toEqual(played.slice(0, 5));
});

test("only the owner edits, and the chat follows the name and the members", async ({
  world,
}) => {
  const [ana, ben, cem] = await world.players(3);
  const { id, chatId } = await leagueOf([ana, ben, cem], {
    description: "At the park",
  });
  const { update } = ana.api.leagues;
  await expectRefusal(ben.api.leagues.update({ id, name: "Ben" }), "FORBIDDEN");
  await expectRefusal(update({ id, name: " " }), "BAD_REQUEST", /2 to 40/);

  expect(await update({ id, name: " Friday  Choppers " })).toMatchObject({
    name: "Friday Choppers",
    description: "At the park",
  });
  expect((await update({ id, description: "" })).description).toBeNull();
  await cem.api.leagues.leave({ id });

  const chat = await ben.api.chats.get({ id: chatId });
  expect(chat).toMatchObject({ kind: "league", name: "Friday Choppers" });
  await expectRefusal(cem.api.chats.get({ id: chatId }), "NOT_FOUND");
  const { items } = await ben.api.chats.messages({ id: chatId, after: 0 });
  expect(items.map(({ kind }) => kind)).toEqual([
    ...Array(3).fill("member_joined"),
    "renamed",
    "member_left",
  ]);
});

test("a removed member is told and shut out, and their results stay", async ({
  world,
}) => {
  const [ana, ben, cem] = await world.players(3);
  const { id } = await leagueOf([ana, ben, cem]);
  await beat(cem, ben, { leagueId: id });
  const remove = (by, member) =>
    by.api.leagues.removeMember({ id, profileId: member.id });
  await expectRefusal(remove(cem, ben), "FORBIDDEN");
  await expectRefusal(remove(ana, ana), "BAD_REQUEST");

  await remove(ana, ben);

  expect((await inboxOf(ben))[0].text).toMatch(/removed you/);
  await expectRefusal(ben.api.leagues.get({ id }), "NOT_FOUND");
  await expectRefusal(
    ben.api.invites.accept({ kind: "league", id }),
    "NOT_FOUND",
  );
  expect(await lineOf(cem, id)).toMatchObject({ points: 2 });
  expect(await lineOf(ben, id, cem)).toMatchObject({
    lost: 1,
    isMember: false,
  });
});

test("when all leave at once the league goes, and its waiting result still confirms", async ({
  world,
}) => {
  const [invitee, ...members] = await world.players(5);
  const [ana, ben] = members;
  await world.befriend(ana, invitee);
  const { id, inviteCode: code } = await leagueOf(members, {
    inviteeIds: [invitee.id],
  });
  const match = await record(ana, ben, { leagueId: id });

  await Promise.all(members.map(({ api }) => api.leagues.leave({ id })));

  await expectRefusal(invitee.api.invites.join({ code }), "NOT_FOUND");
  expect(idsOf(await invitee.api.invites.received({}))).toEqual([]);
  expect((await inboxOf(invitee)).filter((one) => one.question)).toEqual([]);
  expect(await world.sql("select from chats where kind = 'league'")).toEqual(
    [],
  );
  world.advance(72 * HOUR);
  await world.runJobs();
  expect((await ben.api.matches.get({ id: match.id })).status).toBe(
    "confirmed",
  );
});

test("leaving all leagues hands each on to its earliest other member, and keeps the results", async ({
  world,
}) => {
  const [ana, ben, cem] = await world.players(3);
  const owned = await leagueOf([ana, cem, ben]);
  const joined = await leagueOf([ben, cem, ana]);
  await leagueOf([ana]);
  await beat(ben, ana, { leagueId: owned.id });

  await leaveAllLeagues({
    ...world.ctx,
    viewer: await selectViewer(world.ctx.db, ana.id),
  });

  expect(idsOf(await ana.api.leagues.mine({}))).toEqual([]);
  expect(idsOf(await ana.api.chats.list({}))).toEqual([]);
  expect((await ben.api.leagues.get({ id: owned.id })).ownerId).toBe(cem.id);
  expect((await ben.api.leagues.get({ id: joined.id })).ownerId).toBe(ben.id);
  expect((await inboxOf(cem))[0].text).toMatch(/You now organise/);
  expect(await lineOf(ben, owned.id)).toMatchObject({ points: 2 });
  expect(await world.sql("select from leagues")).toHaveLength(2);
});
