import { fireEventAsync } from "@testing-library/react-native";
import { screen } from "expo-router/testing-library";

import { aPlayer, someData } from "../fakes/data";
import { aMatch, matchRoutes } from "../fakes/matches";
import { press, renderApp, see, type } from "../support/render-app";
import { games, LOSS } from "../support/results";

function setUp() {
  const data = someData();
  const mara = aPlayer("Mara Vogt", 1240);
  const matches = [];
  const open = (path) =>
    renderApp(data, { path, routes: matchRoutes(data, [mara], matches) });
  return { data, mara, matches, open };
}

async function typeGame(game, own, theirs) {
  await type(`Game ${game}, You`, own);
  await type(`Game ${game}, Mara`, theirs);
}

test("rows appear while the match is undecided, and a wrong game blocks the save", async () => {
  const { matches, open } = setUp();
  open("/match/new");
  await press(/^Mara Vogt/);
  await see("1240 · win +9, lose −7");
  expect(screen.getByLabelText("Game 1, You")).toHaveProp(
    "inputMode",
    "numeric",
  );

  await typeGame(1, "11", " 9");
  expect(screen.queryByText("Game 3")).toBeNull();
  await typeGame(2, "10", "12");
  await typeGame(3, "11", "10");
  await see("A game needs a two-point lead.");
  expect(
    screen.getByRole("button", { name: "Send for confirmation" }),
  ).toBeDisabled();

  await typeGame(3, "11", "13");
  await press("Send for confirmation");

  await see("Awaiting confirmation");
  expect(matches).toMatchObject([{ games: games("11-9 10-12 11-13") }]);
});

test("a game left over from a longer format is flagged, not dropped", async () => {
  setUp().open("/match/new");
  await press(/^Mara Vogt/);
  await press("Best of 5", "radio");
  for (const game of [1, 2]) await typeGame(game, "11", "4");
  await typeGame(3, "4", "11");
  await typeGame(4, "11", "4");
  await see("You won 3–1.");

  await press("Best of 3", "radio");
  await see("The match was decided before this game.");
  await press("Clear game 3");
  expect(screen.queryByText("Clear game 3")).toBeNull();
  await press("Clear game 4");

  await see("You won 2–0.");
});

test("confirming moves the pill, the chart and the list of matches", async () => {
  const { data, mara, matches, open } = setUp();
  matches.push(aMatch(mara, data.me, { games: LOSS }));
  open("/profile");

  await press("Won against Mara Vogt, 2–0, not confirmed");
  await see("2–0");
  await press("Confirm");
  await see("Confirmed");
  await press("Back");

  await see("1225 ELO");
  await screen.findByLabelText("Won against Mara Vogt, 2–0, rating +9");
  const chart = screen.getByLabelText(/^Rating chart/);
  await fireEventAsync(chart, "layout", {
    nativeEvent: { layout: { width: 300 } },
  });
  await fireEventAsync(chart, "responderMove", {
    nativeEvent: { locationX: 290 },
  });
  await see("1225 +9 · Today");
});

test("an unranked player's pinned row says what is missing", async () => {
  const { data, open } = setUp();
  data.me.ratedMatches = 2;
  open("/rankings");

  await see("1 more match to be ranked");
  await see("1 ranked player");
  expect(
    await screen.findByLabelText(
      "Position 1, Mara Vogt, rating 1240, 12 matches",
    ),
  ).toBeOnTheScreen();

  data.me.neighbourhood = null;
  await press("Neighbourhood", "tab");
  await see("Mara Vogt");
  expect(screen.queryByText("1 more match to be ranked")).toBeNull();
});
