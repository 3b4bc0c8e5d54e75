import { router } from "expo-router";
import { act, screen } from "expo-router/testing-library";

import { aPlayer, aRequest, aTable, someData } from "../fakes/data";
import { press, renderApp, see, type } from "../support/render-app";

const park = aTable("Görlitzer Park");
const mara = aPlayer("Mara Vogt", 1240);

test("a card shows the fit and the distance, and Join opens the chat with the game pinned", async () => {
  renderApp(someData({ requests: [aRequest(mara, park, { isFriend: true })] }));
  await see("1240 · about your level · friend");
  await see("Görlitzer Park · 1 km");

  await press("Join, Mara Vogt");

  await see("Game on");
  await see("On my way");
});

test("out of range, a card gives the reason and offers to ask anyway", async () => {
  renderApp(
    someData({
      requests: [
        aRequest({ ...mara, ratedMatches: 2 }, park, { minRating: 1300 }),
      ],
    }),
  );

  await see("Your 1216 is outside this range");
  await see(/new player/);
  await see("Ask anyway");
  expect(screen.queryByText("Join")).toBeNull();
});

test("a latecomer reads that someone just joined", async () => {
  const data = someData({ requests: [aRequest(mara, park)] });
  renderApp(data);
  await see("Join");
  data.requests[0].status = "matched";

  await press("Join, Mara Vogt");

  await see(/Someone just joined/);
});

test("an empty list offers the nearest radius that has requests, and a new request arrives live", async () => {
  const data = someData({
    requests: [aRequest(mara, aTable("Bürgerpark", { lat: 52.57 }))],
  });
  const { chat } = renderApp(data);
  await see("Nobody within 5 km yet");

  await press("Show 1 request within 10 km");
  await see("Mara Vogt");

  data.requests.push(aRequest(aPlayer("Tomek Lis"), park));
  act(() => chat.emit("play:changed", {}));
  await see("Tomek Lis");
});

test("a sheet closes when a link opens another screen, where a game that is over cannot be cancelled", async () => {
  const data = someData();
  const played = aRequest(data.me, park, {
    status: "matched",
    joinedBy: mara.id,
    startsAt: "2026-10-01T16:00:00.000Z",
    endsAt: "2026-10-01T17:00:00.000Z",
  });
  data.requests.push(played);
  renderApp(data);
  await press("Filters");
  await see("Sort by");

  await act(async () => router.push(`/request/${played.id}`));

  await see("This request has ended.");
  expect(screen.queryByText("Cancel request")).toBeNull();
  expect(
    screen.queryByText("Sort by", { includeHiddenElements: true }),
  ).toBeNull();
});

test("a returning player posts in two taps, with the last table, type and range", async () => {
  const data = someData({ tables: [park] });
  const choices = { type: "training", minRating: 1100, maxRating: 1500 };
  data.requests.push(
    aRequest(data.me, park, { ...choices, status: "expired" }),
  );
  renderApp(data);

  await press(/^Post for/);
  await press("Post request");

  await see("1 of 3 requests open");
  expect(data.requests[1]).toMatchObject({ ...choices, locationId: park.id });
});

test("a menu takes away the toast that would cover it", async () => {
  renderApp(someData({ tables: [park] }));
  await press(/^Post for/);
  await press(/^Choose a table/);
  await press(/^Görlitzer Park/);
  await press("Post request");
  await screen.findByText(/^Posted\./);

  await press("Options for your request");

  await see("Share link");
  expect(screen.queryByText(/^Posted\./)).toBeNull();
});

test("a request needs a table, and a failed save keeps the form for Retry", async () => {
  const data = someData({ tables: [park] });
  renderApp(data, { path: "/request/new" });
  await type("Note (optional)", "Spare bat here");
  await press("Post request");
  await see("Choose a table.");
  await press(/^Choose a table/);
  await press(/^Görlitzer Park/);

  data.isReachable = false;
  await press("Post request");
  await see("This needs a connection.");
  expect(data.requests).toEqual([]);

  data.isReachable = true;
  await press("Retry");
  await see("1 of 3 requests open");
  expect(data.requests).toMatchObject([{ note: "Spare bat here" }]);
});
