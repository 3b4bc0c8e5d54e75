import { screen } from "expo-router/testing-library";

import { someData } from "../fakes/data";
import { aReportedPlayer, moderationRoutes } from "../fakes/moderation";
import { press, renderApp, see, type } from "../support/render-app";

test("the moderation screens do not exist for a player", async () => {
  const counts = jest.fn();
  renderApp(someData(), {
    path: "/moderation",
    routes: { moderation: { counts } },
  });

  await see("This link leads nowhere in Edgeball.");
  expect(screen.queryByText("Moderation")).toBeNull();
  expect(counts).not.toHaveBeenCalled();
});

test("a suspension needs a reason, which survives a failed save", async () => {
  const data = someData();
  data.me.role = "moderator";
  const rocco = aReportedPlayer("Rocco Stahl", "Spam or scam", "Buy my bats");
  renderApp(data, { path: "/moderation", routes: moderationRoutes([rocco]) });

  await press("Reported players, 1 waiting");
  await press(/^Rocco Stahl/);
  await see("Buy my bats");
  await press("Suspend");
  await press("Suspend player");
  await see("Choose a reason.");

  await press("Spam or scams", "radio");
  await type("Details (optional)", " Adverts in chats. ");
  data.isReachable = false;
  await press("Suspend player");
  await see("Retry");
  data.isReachable = true;
  await press("Retry");

  await see("Suspended: Spam or scams. Adverts in chats.");
});
