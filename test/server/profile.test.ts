import { expect } from "vitest";

import { KREUZBERG, MUNICH, POTSDAM } from "../support/places";
import { expectRefusal, test } from "../support/server-test";

test("level sets the rating once, at setup", async ({ world }) => {
  const players = await Promise.all(
    ["beginner", "intermediate", "advanced"].map((level) =>
      world.player({ level }),
    ),
  );
  expect(players.map(({ rating }) => rating)).toEqual([1000, 1200, 1400]);
  expect(await players[0].api.me.update({ level: "advanced" })).toMatchObject({
    level: "advanced",
    rating: 1000,
  });
});

test("home is the centre of the chosen area, and a neighbourhood is optional", async ({
  world,
}) => {
  const ana = await world.player();
  expect(ana).toMatchObject({
    neighbourhood: "Kreuzberg",
    city: "Berlin",
    countryCode: "DE",
    homeLat: KREUZBERG.lat,
  });
  expect(await ana.api.me.update({ homePlaceId: POTSDAM.id })).toMatchObject({
    neighbourhood: null,
    city: "Potsdam",
  });
  await expectRefusal(
    ana.api.me.update({ homePlaceId: "nowhere" }),
    "BAD_REQUEST",
    /home area/,
  );
});

test("names are trimmed, and measured in characters", async ({ world }) => {
  const { api } = await world.player();
  const rename = async (displayName) =>
    (await api.me.update({ displayName })).displayName;

  expect(await rename("  Ana \n Lima ")).toBe("Ana Lima");
  expect(await rename("🏓".repeat(30))).toBe("🏓".repeat(30));
  expect(await rename("e\u0301".repeat(30))).toBe("é".repeat(30));
  for (const name of ["🏓", " a ", "x".repeat(31), "\u200b\u200b\u200b"])
    await expectRefusal(rename(name), "BAD_REQUEST", /2 to 30 characters/);
});

test("others see the city at most", async ({ world }) => {
  const [ana, ben] = await world.players(2);
  const profile = await ben.api.profiles.get({ id: ana.id });

  expect(profile).toMatchObject({
    displayName: ana.displayName,
    city: "Berlin",
  });
  expect(JSON.stringify(profile)).not.toMatch(/Kreuzberg|example\.com|52\.499/);
});

test("finds players by either name, without accents, in one's own city first", async ({
  world,
}) => {
  const seeker = await world.player({ displayName: "Jörg Seeker" });
  await world.player({ displayName: "Jörg Adler", home: MUNICH });
  await world.player({ displayName: "Jörg Müller" });
  const find = async (q) =>
    (await seeker.api.profiles.search({ q })).items.map(
      ({ displayName }) => displayName,
    );

  expect(await find(" JORG ")).toEqual(["Jörg Müller", "Jörg Adler"]);
  expect(await find("müll")).toEqual(["Jörg Müller"]);
  expect(await find("%")).toEqual([]);
});
