import { expect } from "vitest";

import { codeFault, codeText } from "@edgeball/rules/invites";

import { leagueOf } from "../support/leagues";
import { questionsOf } from "../support/results";
import {
  expectRefusal,
  idsOf,
  inboxOf,
  race,
  test,
} from "../support/server-test";

const askedOf = async (player) =>
  (await questionsOf(player)).map(({ question }) => question);

/** Ana's league, to which she has invited her friend Ben. */
async function invited(world) {
  const [ana, ben] = await world.players(2);
  await world.befriend(ana, ben);
  const { id, inviteCode } = await leagueOf([ana], { inviteeIds: [ben.id] });
  return { ana, ben, id, code: inviteCode, event: { kind: "league", id } };
}

async function expectNoInvitation(player) {
  expect(idsOf(await player.api.invites.received({}))).toEqual([]);
  expect(await askedOf(player)).toEqual([]);
}

test("a code, as people type it, previews a league and then joins it once", async ({
  world,
}) => {
  const [ana, ben] = await world.players(2);
  const { id, inviteCode } = await leagueOf([ana]);
  expect(codeFault(inviteCode)).toBeNull();
  const code = ` ${codeText(inviteCode).toLowerCase()} `;

  expect(await ben.api.invites.preview({ code })).toMatchObject({
    id,
    kind: "league",
    name: "Tuesday Loopers",
    host: { id: ana.id },
    isIn: false,
    whyNot: null,
  });
  await expectRefusal(ben.api.leagues.get({ id }), "NOT_FOUND");

  const { won } = await race([1, 2].map(() => ben.api.invites.join({ code })));
  expect(won).toMatchObject(Array(2).fill({ isIn: true, playerCount: 2 }));
  expect(await inboxOf(ana)).toMatchObject([{ actor: { id: ben.id } }]);
});

test("an invitation waits in the inbox and in Events until it is accepted", async ({
  world,
}) => {
  const { ana, ben, id, event } = await invited(world);
  expect(
    await ana.api.invites.send({ ...event, profileIds: [ben.id, ben.id] }),
  ).toMatchObject({ joinedIds: [ana.id], invitedIds: [ben.id] });
  expect(await askedOf(ben)).toEqual([{ type: "league_invitation", id }]);
  expect((await ben.api.invites.received({})).items).toMatchObject([
    { ...event, name: "Tuesday Loopers", inviter: { id: ana.id } },
  ]);

  await ben.api.invites.accept(event);
  await ana.api.invites.send({ ...event, profileIds: [ben.id] });

  expect(idsOf(await ben.api.leagues.mine({}))).toEqual([id]);
  await expectNoInvitation(ben);
});

test("joining by code answers the invitation too", async ({ world }) => {
  const { ben, code } = await invited(world);
  await ben.api.invites.join({ code });
  await expectNoInvitation(ben);
});

test("a decline is silent and final, until the next invitation", async ({
  world,
}) => {
  const { ana, ben, event } = await invited(world);
  const inbox = await inboxOf(ana);

  await ben.api.invites.decline(event);

  expect(await inboxOf(ana)).toEqual(inbox);
  await expectNoInvitation(ben);
  await expectRefusal(ben.api.invites.accept(event), "NOT_FOUND");
  await ana.api.invites.send({ ...event, profileIds: [ben.id] });
  expect((await ben.api.invites.accept(event)).isIn).toBe(true);
});

test("an answer that names the wrong kind of event changes nothing", async ({
  world,
}) => {
  const { ben, id } = await invited(world);
  await race([ben.api.invites.decline({ kind: "tournament", id })]);
  expect(idsOf(await ben.api.invites.received({}))).toEqual([id]);
});

test("only friends can be invited, and a refused league is not created", async ({
  world,
}) => {
  const [ana, stranger] = await world.players(2);
  await expectRefusal(
    leagueOf([ana], { inviteeIds: [stranger.id] }),
    "FORBIDDEN",
    /friends/,
  );
  expect(idsOf(await ana.api.leagues.mine({}))).toEqual([]);
});

test("a block ends an invitation for good, and bars the owner's code while it lasts", async ({
  world,
}) => {
  const { ana, ben, code, event } = await invited(world);
  await ana.api.blocks.add({ profileId: ben.id });

  await expectNoInvitation(ben);
  await expectRefusal(ben.api.invites.accept(event), "NOT_FOUND");
  await expectRefusal(ben.api.invites.join({ code }), "UNAVAILABLE");
  await expectRefusal(
    ana.api.invites.send({ ...event, profileIds: [ben.id] }),
    "FORBIDDEN",
  );

  await ana.api.blocks.remove({ profileId: ben.id });
  await expectNoInvitation(ben);
  expect((await ben.api.invites.join({ code })).isIn).toBe(true);
});

test("the owner alone renews the code, and the old one stops working", async ({
  world,
}) => {
  const [ana, ben, cem] = await world.players(3);
  const { id, inviteCode } = await leagueOf([ana, ben]);
  const event = { kind: "league", id };
  await expectRefusal(ben.api.invites.renew(event), "FORBIDDEN");

  const { code } = await ana.api.invites.renew(event);

  await expectRefusal(cem.api.invites.join({ code: inviteCode }), "NOT_FOUND");
  expect((await cem.api.invites.join({ code })).playerCount).toBe(3);
});

test("of six players racing for place 50, one gets it", async ({ world }) => {
  const players = await world.players(55);
  const { inviteCode: code } = await leagueOf(players.slice(0, 49));

  const { won, refused } = await race(
    players.slice(49).map(({ api }) => api.invites.join({ code })),
  );

  expect(won).toMatchObject([{ playerCount: 50 }]);
  expect(refused).toEqual(Array(5).fill("FULL"));
  const latecomer = await world.player();
  expect((await latecomer.api.invites.preview({ code })).whyNot).toMatch(
    /full/,
  );
});

test("twenty wrong codes are the limit, and right or malformed ones do not count", async ({
  world,
}) => {
  const [ana, ben] = await world.players(2);
  const { inviteCode: code } = await leagueOf([ana]);
  const { preview, join } = ben.api.invites;
  await preview({ code });
  await expectRefusal(preview({ code: "abc" }), "BAD_REQUEST", /8 letters/);

  const { refused } = await race(
    Array.from({ length: 24 }, (_, index) =>
      (index % 2 ? preview : join)({ code: "AAAAAAAA" }),
    ),
  );

  expect(refused.sort()).toEqual([
    ...Array(20).fill("NOT_FOUND"),
    ...Array(4).fill("TOO_MANY_REQUESTS"),
  ]);
  await expectRefusal(join({ code }), "TOO_MANY_REQUESTS", /wrong codes/);
  expect((await ana.api.invites.preview({ code })).isIn).toBe(true);
});

test("a private tournament takes the same path, and shows to whoever keeps its code", async ({
  world,
}) => {
  const [ana, ben, cem] = await world.players(3);
  await world.befriend(ana, ben);
  const { startsAt } = world.window();
  const { id } = await ana.api.tournaments.create({
    name: "Club Cup",
    visibility: "private",
    locationId: (await world.table()).id,
    startsAt,
    entryDeadline: startsAt,
    format: "knockout",
    bestOf: 3,
    maxPlayers: 4,
    recruit: false,
  });
  const event = { kind: "tournament", id };
  const { code } = await ana.api.invites.send({
    ...event,
    profileIds: [ben.id],
  });

  expect(await askedOf(ben)).toEqual([{ type: "tournament_invitation", id }]);
  expect((await ben.api.invites.accept(event)).isIn).toBe(true);

  await expectRefusal(cem.api.tournaments.get({ id }), "NOT_FOUND");
  expect((await cem.api.invites.keep({ code })).isIn).toBe(false);
  expect((await cem.api.tournaments.get({ id })).name).toBe("Club Cup");
  await expectNoInvitation(cem);
  expect((await cem.api.invites.join({ code })).playerCount).toBe(2);
});
