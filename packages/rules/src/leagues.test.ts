import fc from "fast-check";
import { expect, test } from "vitest";

import { leagueTable, recordIn, rivalriesOf } from "./leagues";

const players = (ids) => [...ids].map((id) => ({ id }));

/** "AB21" is A beating B by 2 games to 1. */
const results = (text) =>
  text.split(" ").map(([winnerId, loserId, winnerGames, loserGames]) => ({
    winnerId,
    loserId,
    winnerGames: Number(winnerGames),
    loserGames: Number(loserGames),
    isProvisional: false,
  }));

const order = (ids, text) =>
  leagueTable(players(ids), results(text))
    .map(({ position, id }) => `${position}${id}`)
    .join(" ");

test("points between the tied come before game difference", () => {
  expect(order("ABCD", "BA21 AC30 AD30 BC21 DB30")).toBe("1B 2A 3D 4C");
});

test("game difference settles a circle of wins", () => {
  expect(order("ABC", "AB20 BC21 CA21")).toBe("1A 2C 3B");
});

test("players still level share a position, and the next is skipped", () => {
  expect(order("ABC", "AC20 BC20")).toBe("1A 1B 3C");
});

test("a loss ends a streak, and a record can be shared", () => {
  const table = leagueTable(
    players("ABC"),
    results("AB20 AC20 AB20 BA20 AB20 BC20"),
  );
  expect(recordIn(table, "longestWinStreak")).toEqual({
    count: 3,
    holderIds: ["A"],
  });
  expect(recordIn(table, "played")).toEqual({
    count: 5,
    holderIds: ["A", "B"],
  });
  expect(recordIn(leagueTable(players("AB"), []), "played")).toBeNull();
});

const IDS = [..."ABCDEFG"];
const seasons = fc.array(
  fc
    .tuple(
      fc.shuffledSubarray(IDS, { minLength: 2, maxLength: 2 }),
      fc.constantFrom([2, 0], [2, 1], [3, 0], [3, 1], [3, 2]),
      fc.boolean(),
    )
    .map(([[winnerId, loserId], [winnerGames, loserGames], isProvisional]) => ({
      winnerId,
      loserId,
      winnerGames,
      loserGames,
      isProvisional,
    })),
  { maxLength: 40, size: "max" },
);

const sum = (list, key) => list.reduce((total, one) => total + one[key], 0);
const wins = (season, id, against) =>
  season.filter(
    ({ winnerId, loserId }) => winnerId === id && against.includes(loserId),
  ).length;

test("every line agrees with that player's own results", () => {
  fc.assert(
    fc.property(seasons, (season) => {
      const table = leagueTable(players(IDS), season);
      for (const line of table) {
        const won = season.filter(({ winnerId }) => winnerId === line.id);
        const lost = season.filter(({ loserId }) => loserId === line.id);
        const own = season.filter((one) => [...won, ...lost].includes(one));
        const runs = own
          .map((one) => (won.includes(one) ? "W" : " "))
          .join("")
          .split(" ");
        expect(line).toMatchObject({
          played: own.length,
          won: won.length,
          lost: lost.length,
          points: 2 * won.length,
          gamesFor: sum(won, "winnerGames") + sum(lost, "loserGames"),
          gamesAgainst: sum(won, "loserGames") + sum(lost, "winnerGames"),
          longestWinStreak: Math.max(...runs.map((run) => run.length)),
          isProvisional: own.some((one) => one.isProvisional),
        });

        const rivalries = rivalriesOf(table, line.id);
        expect(sum(rivalries, "wins") + sum(rivalries, "losses")).toBe(
          own.length,
        );
        for (const { opponent, ...tally } of rivalries)
          expect(tally).toEqual({
            wins: wins(season, line.id, [opponent.id]),
            losses: wins(season, opponent.id, [line.id]),
          });
      }
    }),
  );
});

test("a position is one more than the number of players ahead, whoever joined first", () => {
  fc.assert(
    fc.property(
      seasons,
      fc.shuffledSubarray(IDS, { minLength: IDS.length }),
      (season, joined) => {
        const table = leagueTable(players(joined), season);
        const merits = table.map((line) => {
          const tied = table
            .filter(({ points }) => points === line.points)
            .map(({ id }) => id);
          return (
            1e6 * line.points +
            1e3 * wins(season, line.id, tied) +
            (line.gamesFor - line.gamesAgainst)
          );
        });
        expect(merits).toEqual([...merits].sort((a, b) => b - a));
        expect(table.map(({ position }) => position)).toEqual(
          merits.map((own) => 1 + merits.filter((other) => other > own).length),
        );
      },
    ),
  );
});
