import { act, screen } from "expo-router/testing-library";

import { aPlayer, aTable, someData } from "../fakes/data";
import { aTournament, started, tournamentRoutes } from "../fakes/tournaments";
import { press, renderApp, see, type } from "../support/render-app";

const [olga, ...three] = [
  "Olga Brandt",
  "Lena Roth",
  "Mara Vogt",
  "Jonas Beck",
].map((name) => aPlayer(name));

const show = (data, tournament) =>
  renderApp(data, {
    path: `/tournament/${tournament.id}`,
    routes: tournamentRoutes(data, [tournament]),
  });

test("joining takes the last place", async () => {
  show(someData(), aTournament(olga, three));

  await press("Join tournament");

  await see("Full");
  await see("Leave tournament");
});

test("a player who cannot join reads why", async () => {
  show(someData(), aTournament(olga, three, { minRating: 1300 }));

  await see("Your rating is outside this tournament's range.");
  expect(
    screen.getByRole("button", { name: "Join tournament" }),
  ).toBeDisabled();
});

test("a player enters a result from the bracket, and it shows as waiting", async () => {
  const data = someData();
  show(data, started(aTournament(olga, [...three, data.me])));

  await press("Enter result against Lena");
  for (const game of [1, 2]) {
    await type(`Game ${game}, Lena`, "7");
    await type(`Game ${game}, You`, "11");
  }
  await press("Send for confirmation");

  expect(
    await screen.findByLabelText(
      "Semi-final: Lena Roth v You, 0–2. Awaiting confirmation",
    ),
  ).toBeVisible();
  await see("Waiting for Lena to confirm the result.");
});

test("the viewer's column comes first, also as a fixture's second player", async () => {
  const data = someData();
  show(data, started(aTournament(olga, [...three, data.me])));

  await press("Enter result against Lena");

  const [first] = await screen.findAllByLabelText(/^Game 1, /);
  expect(first).toHaveAccessibleName("Game 1, You");
});

test("an organiser picks the match to score, and namesakes are told apart", async () => {
  const data = someData();
  show(data, started(aTournament(data.me, [...three, aPlayer("Lena Ott")])));

  await press("Enter a result");
  await press("Lena Roth v Lena Ott");

  await screen.findByLabelText("Game 1, Lena Roth");
  await screen.findByLabelText("Game 1, Lena Ott");
});

test("a player who has lost reads where they went out", async () => {
  const data = someData();
  const tournament = started(aTournament(olga, [...three, data.me]));
  Object.assign(tournament.fixtures[0], { outcome: "walkover", winner: 1 });
  show(data, tournament);

  await see("You went out in the semi-final.");
});

test("an organiser with too few entrants at the deadline, and no table, is offered both ways out", async () => {
  const data = someData();
  show(
    data,
    aTournament(data.me, three, {
      entryDeadline: new Date(0).toISOString(),
      location: { ...aTable("Yard"), status: "hidden" },
    }),
  );

  await see("This table was taken off the map.");
  await screen.findByRole("button", { name: "Move" });
  await press("Reopen entries");
  await see("Save new time");
});

test.each([
  ["its organiser", (data) => data.me],
  ["an onlooker", () => olga],
])(
  "an empty tournament past its deadline promises %s no entries",
  async (_, organiserIn) => {
    const data = someData();
    const closed = { entryDeadline: new Date(0).toISOString(), recruit: true };
    show(data, aTournament(organiserIn(data), [], closed));

    await see("Nobody joined before the deadline.");
    expect(screen.queryByText(/recruit/i)).toBeNull();
  },
);

test("an onlooker's table follows the results", async () => {
  const tournament = started(
    aTournament(olga, three, { format: "round_robin" }),
  );
  const { chat } = show(someData(), tournament);
  await screen.findByLabelText(/^1\. Lena Roth, 0 points/);

  Object.assign(tournament.fixtures[0], { outcome: "walkover", winner: 3 });
  await act(async () => chat.emit("stale", { resources: ["tournaments"] }));

  await screen.findByLabelText(/^1\. Jonas Beck, 2 points/);
  await press("Rounds", "tab");
  await see("Lena Roth sits this round out.");
});

test("the form names what is missing, and then creates the tournament", async () => {
  const data = someData({ tables: [aTable("Böcklerpark")] });
  const held = [];
  renderApp(data, {
    path: "/tournament/new",
    routes: tournamentRoutes(data, held),
  });

  await press("Create tournament");
  await see("A name has 2 to 40 characters.");
  await see("Choose a table.");
  await type("Name", "Office Cup");
  await press(/^Choose a table/);
  await press(/^Böcklerpark/);
  await press("16", "radio");
  await press(/^Recruit players/, "switch");
  await press("Create tournament");

  await see("A knockout needs 4 entrants to start.");
  expect(held).toMatchObject([
    {
      name: "Office Cup",
      maxPlayers: 16,
      recruit: true,
      locationId: data.tables[0].id,
    },
  ]);
});
