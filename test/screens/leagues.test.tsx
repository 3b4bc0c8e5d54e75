import { Share } from "react-native";
import { setStringAsync } from "expo-clipboard";
import { screen, waitFor } from "expo-router/testing-library";

import { Refusal } from "@edgeball/contract/errors";

import { page } from "../fakes/api";
import { aPlayer, someData } from "../fakes/data";
import { aLeague, leagueRoutes } from "../fakes/leagues";
import { press, renderApp, see, type } from "../support/render-app";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));

const lena = aPlayer("Lena Roth");

const render = (data, leagues, path, routes = {}) =>
  renderApp(data, {
    path,
    routes: {
      ...leagueRoutes(data, leagues),
      friends: { list: () => page([]) },
      ...routes,
    },
  });

test("a league reads out every column, and shows its statistics and head-to-head", async () => {
  const data = someData();
  const win = (winner, loser, isProvisional = false) => ({
    winnerId: winner.id,
    loserId: loser.id,
    winnerGames: 2,
    loserGames: 1,
    isProvisional,
  });
  const league = aLeague([data.me, lena], {
    results: [win(lena, data.me), win(lena, data.me), win(data.me, lena, true)],
  });
  render(data, [league], `/league/${league.id}`);

  await screen.findByLabelText(
    "1. Lena Roth, 4 points, played 3, won 2, lost 1, games 5 to 4, provisional",
  );
  await see("2 · Lena");
  await see("3 · Lena, You");
  await screen.findByLabelText("Against Lena Roth, won 1, lost 2");

  await press("All pairs");
  await press("Lena Roth", "radio");
  await screen.findByLabelText("Against You, won 2, lost 1");
});

test("the QR code and Share carry the link, and Copy the code", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({});
  const data = someData();
  const league = aLeague([lena, data.me]);
  render(data, [league], `/league/${league.id}/invite`);
  const link = "https://edgeball.test/open/invite/K7MX4TPA";

  await press("Copy");
  await press("Share");

  expect(setStringAsync).toHaveBeenCalledWith("K7MX-4TPA");
  expect(share.mock.calls[0][0].message).toContain(link);
  expect(screen.UNSAFE_getAllByProps({ value: link })).not.toHaveLength(0);
  expect(screen.queryByLabelText("Renew the code")).toBeNull();
});

test("in a league of two, recording starts at the score", async () => {
  const data = someData();
  const league = aLeague([lena, data.me]);
  render(data, [league], `/league/${league.id}`);

  await press("Record league match");

  await screen.findByLabelText("Game 1, Lena");
});

test("a wrong code is explained beside the field, and the right one joins", async () => {
  render(someData(), [aLeague([lena])], "/events");
  await press("Enter code");

  for (const [typed, answer] of [
    ["k7mx", "A code has 8 letters and digits."],
    ["k7mx 4tpc", "No league has this code."],
    ["k7mx 4tpa", "You're invited to the league"],
  ]) {
    await type("Invite code", typed);
    await press("Continue");
    await see(answer);
  }

  await press("Join league");
  await see("Record league match");
});

test("an accepted invitation moves to My leagues", async () => {
  render(someData(), [aLeague([lena], { invitesMe: true })], "/events");
  await see("League · from Lena");

  await press("Join Tuesday Loopers");

  await see("2 members");
  expect(screen.queryByText("Invitations")).toBeNull();
});

test("an invitation to a full league can be accepted on a later visit, once a place is free", async () => {
  const members = Array.from({ length: 50 }, (_, n) => aPlayer(`Member ${n}`));
  render(someData(), [aLeague(members, { invitesMe: true })], "/events");
  await see("It is full.");

  await press("Enter code");
  members.pop();
  await press("Back");

  await screen.findByRole("button", {
    name: "Join Tuesday Loopers",
    disabled: false,
  });
});

test("a player's own events show when the nearby tournaments fail to load", async () => {
  const data = someData();
  render(data, [aLeague([data.me, lena])], "/events", {
    tournaments: {
      mine: () => page([]),
      nearby() {
        throw new Refusal("INTERNAL_SERVER_ERROR", "Something went wrong.");
      },
    },
  });

  await see("Something went wrong.");
  await see("Tuesday Loopers");
});

test("a new league with no name says so beside the field and above the button", async () => {
  render(someData(), [], "/league/new");
  await press("Create league");
  await waitFor(() =>
    expect(screen.getAllByText(/name has 2 to 40/)).toHaveLength(2),
  );

  await type("League name", "Sunday Spinners");
  await press("Create league");
  await see("Waiting for players");
  expect(screen.queryByText(/name has/)).toBeNull();
});

test("a new league that cannot be sent keeps its form, and Retry creates it", async () => {
  const data = someData();
  const leagues = [];
  render(data, leagues, "/league/new");
  await type("League name", "Sunday Spinners");
  data.isReachable = false;
  await press("Create league");
  await see(/Can't reach Edgeball/);
  expect(leagues).toEqual([]);

  data.isReachable = true;
  await press("Retry");

  await see("Waiting for players");
  expect(leagues).toMatchObject([{ name: "Sunday Spinners" }]);
});
