import { expect, onTestFinished, test } from "vitest";

import { prepareDatabase } from "@edgeball/server/database";
import { createLog } from "@edgeball/server/log";

import {
  createReleasedDatabase,
  digestOfReleasedMigrations,
  idOf,
} from "../support/first-release";
import { throwAwayUrl } from "../support/template";
import { createWorld } from "../support/world";

const SECRET = "the secret under which this data was written";
const ANAS_TOKEN =
  "u3BNTBtMGDjUFuhFV5sjx4yzW6UblWn1.rW8f8OmkYkXX70YX0wsOFgjuCSbyS36m2tuiRdEohUo=";

const ana = { id: idOf("ana"), displayName: "Ana Möller", rating: 1244 };
const ben = { id: idOf("ben"), displayName: "Ben", rating: 1156 };
const cem = { id: idOf("cem"), displayName: "Cem", rating: 1200 };
const dora = { id: idOf("dora"), displayName: "Dora", rating: 1200 };
const location = {
  id: idOf("table"),
  name: "Böcklerpark",
  kind: "outdoor",
  lat: 52.5087,
  lng: 13.4034,
  tableCount: 2,
};

test("the released migrations have not changed", async () => {
  expect(await digestOfReleasedMigrations()).toBe(
    "1763d2d5bfb8c37192eb2df31b0449edab9c7f97df69283b9905e95ab1df0895",
  );
});

test("the first release's data and sign-ins open in today's server", async () => {
  const databaseUrl = throwAwayUrl();
  await createReleasedDatabase(databaseUrl);
  await prepareDatabase(databaseUrl, createLog("warn"));
  const world = await createWorld({
    databaseUrl,
    secret: SECRET,
    now: () => new Date("2027-01-09T12:00:00Z"),
  });
  onTestFinished(world.stop);
  await world.runJobs();
  const api = world.client(ANAS_TOKEN);

  const me = await api.me.get();
  expect(me).toMatchObject({
    ...ana,
    email: "ana@example.com",
    level: "intermediate",
    ratedMatches: 3,
    contactPref: "chat_only",
    neighbourhood: "Kreuzberg",
    city: "Berlin",
    homeLat: 52.49973,
    homeLng: 13.40338,
    mutedKinds: ["recruitment"],
    createdAt: "2027-01-01T00:00:00.000Z",
  });
  const photo = await (await fetch(world.url + me.photoUrl)).arrayBuffer();
  expect(Buffer.from(photo).toString("hex")).toBe("ffd8ffd9");
  expect((await api.places.search({ q: "kreuzb" })).items).toMatchObject([
    { id: me.homePlaceId, city: "Berlin" },
  ]);

  expect((await api.profiles.search({ q: "cem" })).items).toMatchObject([cem]);
  expect((await api.friends.list({})).items).toMatchObject([
    { ...ben, friendship: "friends" },
  ]);
  expect((await api.blocks.list({})).items).toMatchObject([dora]);
  expect((await api.notifications.list({})).items).toMatchObject([
    { actor: ben, text: "is now your friend.", isRead: false },
  ]);

  expect(await api.locations.get({ id: location.id })).toMatchObject({
    ...location,
    status: "approved",
    covered: false,
    lit: true,
    accessNote: "By the canal",
    isMine: true,
  });
  expect(
    (await api.locations.map({ south: 52, north: 53, west: 13, east: 14 }))
      .tables,
  ).toMatchObject([location]);

  expect((await api.requests.list({})).items).toMatchObject([
    {
      creator: cem,
      location,
      type: "training",
      startsAt: "2027-01-09T17:00:00.000Z",
      endsAt: "2027-01-09T19:00:00.000Z",
      minRating: 1100,
      note: "I have a spare bat",
      eligibility: "eligible",
    },
  ]);
  expect((await api.alerts.get()).alert).toMatchObject({
    radiusKm: 5,
    types: ["match"],
    maxRating: 1400,
  });
  expect((await api.games.agenda({})).games).toMatchObject([
    {
      partner: ben,
      location,
      startsAt: "2027-01-10T17:00:00.000Z",
      requestId: idOf("joined"),
      chatId: idOf("chat"),
    },
  ]);

  expect((await api.chats.list({})).items[0]).toMatchObject({
    partner: ben,
    unread: 1,
    lastMessage: { seq: 2 },
  });
  expect((await api.chats.messages({ id: idOf("chat") })).items).toMatchObject([
    { seq: 2, senderId: ben.id, text: "Gern 🏓" },
    { seq: 1, senderId: ana.id, text: "Sunday at six?" },
  ]);

  expect(await api.matches.career({ id: ana.id })).toMatchObject({
    wins: 3,
    losses: 0,
    bestRating: 1244,
    history: [1216, 1231, 1244].map((after) => ({ after })),
    recent: [13, 15, 16].map((gain) => ({
      playerA: ana,
      playerB: ben,
      games: [
        { a: 11, b: 5 },
        { a: 12, b: 10 },
      ],
      status: "confirmed",
      ratingDeltaA: gain,
      ratingDeltaB: -gain,
    })),
  });
  expect(await api.rankings.list({ scope: "city" })).toMatchObject({
    items: [ana, ben],
    me: { position: 1 },
    total: 2,
  });

  expect(await api.leagues.get({ id: idOf("league") })).toMatchObject({
    name: "Park league",
    description: "All winter",
    ownerId: ana.id,
    inviteCode: "V4P6XPVV",
    standings: [
      { ...ana, won: 3, points: 6 },
      { ...ben, lost: 3 },
    ],
  });
  expect(await api.tournaments.get({ id: idOf("cup") })).toMatchObject({
    name: "Kiez Cup",
    status: "running",
    organiser: ana,
    location,
    entrants: [ana, cem, dora, ben],
    fixtures: [
      { a: 1, b: 4, outcome: null },
      { a: 3, b: 2, outcome: "walkover", winner: 2 },
      { a: null, b: 2 },
    ],
  });
  const newcomer = await world.player();
  expect((await newcomer.api.tournaments.nearby({})).items).toMatchObject([
    { name: "Kiez Cup" },
  ]);
});
