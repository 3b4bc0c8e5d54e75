import { Share } from "react-native";
import { setStringAsync } from "expo-clipboard";
import { screen } from "expo-router/testing-library";

import { page } from "../fakes/api";
import { aPlayer, someData } from "../fakes/data";
import { aLeague, leagueRoutes } from "../fakes/leagues";
import { press, renderApp, see, type } from "../support/render-app";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));

const lena = aPlayer("Lena Roth");

const render = (data, leagues, path) =>
  renderApp(data, {
    path,
    routes: {
      ...leagueRoutes(data, leagues),
      friends: { list: () => page([]) },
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
