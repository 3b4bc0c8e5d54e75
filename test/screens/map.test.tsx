import { Linking, Platform } from "react-native";
import { fireEventAsync, waitFor } from "@testing-library/react-native";
import { screen } from "expo-router/testing-library";

import { page } from "../fakes/api";
import { aTable, someData } from "../fakes/data";
import { tableRoutes, WIENER_STRASSE } from "../fakes/tables";
import { northOf } from "../support/places";
import { goBack, press, renderApp, see, type } from "../support/render-app";

function start(path, tables = []) {
  const data = someData({ tables });
  renderApp(data, { path, routes: tableRoutes(data) });
  return data;
}

const onMap = async (event, payload) =>
  fireEventAsync(await screen.findByTestId("map"), event, payload);

test("without permission the map centres on home, and the banner opens the settings", async () => {
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
  start("/map");

  await press("Settings");

  expect(openSettings).toHaveBeenCalled();
  expect(screen.getByTestId("map").props.initialCamera.center).toEqual({
    latitude: 52.5,
    longitude: 13.4,
  });
});

test("a pin opens its table, where unknown is not no, and Directions opens the platform's maps", async () => {
  const openURL = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  start("/map", [aTable("Böcklerpark", { lit: false })]);
  await onMap("mapReady");

  await fireEventAsync.press(
    await screen.findByLabelText("Böcklerpark, outdoor table"),
  );
  await press("Directions");

  expect(screen.getAllByText("No")).toHaveLength(1);
  expect(screen.getAllByText("Not known")).toHaveLength(4);
  expect(openURL).toHaveBeenCalledWith(
    Platform.OS === "ios"
      ? "https://maps.apple.com/?daddr=52.51,13.4"
      : "https://www.google.com/maps/dir/?api=1&destination=52.51,13.4",
  );
});

test("a searched address is marked on the map", async () => {
  start("/map");
  await onMap("mapReady");

  await type("Search a place", "wiener");
  await press(/^Wiener Straße 10/);

  expect(await screen.findByLabelText("Wiener Straße 10")).toHaveProp(
    "coordinate",
    { latitude: WIENER_STRASSE.lat, longitude: WIENER_STRASSE.lng },
  );
});

test("the distance follows the pin, and only a pin within reach goes on", async () => {
  const data = start("/table/new");
  const dragNorth = (km) => {
    const { lat, lng } = northOf(WIENER_STRASSE, km);
    return onMap("regionChange", { latitude: lat, longitude: lng });
  };
  await type("Address, street or park", "wiener");
  await press(/^Wiener Straße 10/);

  await dragNorth(0.105);
  await see("The pin is 105 m away.");
  expect(
    screen.getByRole("button", { name: "The table is here" }),
  ).toBeDisabled();
  await dragNorth(0.095);
  await see("The pin is 95 m away.");
  await press("The table is here");
  await press("Add table");

  await see("0 of 3 confirmations");
  expect(data.tables).toMatchObject([
    {
      name: "Wiener Straße 10",
      lat: expect.closeTo(northOf(WIENER_STRASSE, 0.095).lat, 5),
      lit: null,
    },
  ]);
});

test("back goes one step at a time, and the suggested name follows another address", async () => {
  async function placePinAt(name) {
    await press(name);
    await see("The pin is 0 m away.");
    await press("The table is here");
  }
  const data = someData({ tables: [] });
  const routes = tableRoutes(data);
  const park = { ...WIENER_STRASSE, id: "park", kind: "park", name: "Görli" };
  routes.places.search = () => page([WIENER_STRASSE, park]);
  renderApp(data, { path: "/table/new", routes });
  await type("Address, street or park", "kreuzberg");
  await placePinAt(/^Wiener Straße 10/);

  await goBack();
  await goBack();
  await placePinAt(/^Görli/);

  expect(await screen.findByLabelText("Name")).toHaveDisplayValue("Görli");
});

test("at most 1,000 tables are kept for offline", async () => {
  const data = someData({
    tables: Array.from({ length: 1200 }, () => aTable("Lawn")),
  });
  const { stored } = renderApp(data, {
    path: "/map",
    routes: tableRoutes(data),
  });

  await waitFor(() =>
    expect(stored.get("edgeball.cache").match(/Lawn/g)).toHaveLength(1000),
  );
});
