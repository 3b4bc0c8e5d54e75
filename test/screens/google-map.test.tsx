import { Text } from "react-native";
import {
  act,
  fireEvent,
  fireEventAsync,
  render,
  screen,
} from "@testing-library/react-native";
import { nativeMap } from "react-native-maps";

import { GoogleMap } from "@edgeball/mobile/src/device/GoogleMap";
import { MAP_COLORS } from "@edgeball/mobile/src/device/map-style";

const map = () => screen.getByTestId("map");
const wait = (ms) => act(() => jest.advanceTimersByTime(ms));

function show(overrides = {}) {
  const props = {
    camera: { lat: 52.5, lng: 13.4, zoom: 13 },
    markers: [],
    inset: 150,
    onSettle: jest.fn(),
    onMove: jest.fn(),
    onPress: jest.fn(),
    onTiles: jest.fn(),
    ...overrides,
  };
  render(<GoogleMap {...props} />);
  return props;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

test("it is Google's map, dark, at the camera, with its logo clear of the controls", () => {
  show();
  fireEvent(map(), "mapReady");

  expect(map().props).toMatchObject({
    provider: "google",
    initialCamera: { center: { latitude: 52.5, longitude: 13.4 }, zoom: 13 },
    mapPadding: { top: 150, bottom: 150 },
  });
  expect(map().props.customMapStyle[0].stylers).toEqual([
    { color: MAP_COLORS.ground },
  ]);
});

test("a camera that arrives before the map is ready is not lost, and a mere render moves nothing", () => {
  const props = { ...show(), camera: { lat: 48, lng: 11, zoom: 15 } };
  screen.rerender(<GoogleMap {...props} />);
  expect(nativeMap.animateCamera).not.toHaveBeenCalled();

  fireEvent(map(), "mapReady");
  screen.rerender(<GoogleMap {...props} markers={[]} />);

  expect(nativeMap.animateCamera.mock.calls).toMatchObject([
    [{ center: { latitude: 48, longitude: 11 }, zoom: 15 }, {}],
  ]);
});

test("it reports moves, presses and where it settles, also past 180°", async () => {
  const { onMove, onPress, onSettle } = show();
  nativeMap.getCamera.mockResolvedValue({
    center: { latitude: -17, longitude: -179.5 },
    zoom: 8.4,
  });

  fireEvent(map(), "regionChange", { latitude: -17, longitude: 180.5 });
  fireEvent(map(), "press", {
    nativeEvent: { coordinate: { latitude: 1, longitude: 2 } },
  });
  await fireEventAsync(map(), "regionChangeComplete");

  expect(onMove).toHaveBeenCalledWith({ lat: -17, lng: -179.5 });
  expect(onPress).toHaveBeenCalledWith({ lat: 1, lng: 2 });
  expect(onSettle).toHaveBeenCalledWith({ lat: -17, lng: -179.5, zoom: 8.4 });
});

test("a marker is drawn, then stops tracking its view, and takes presses", () => {
  const marker = {
    key: "a",
    lat: 1,
    lng: 2,
    label: "Park",
    view: <Text>4</Text>,
    onPress: jest.fn(),
  };
  show({ markers: [marker] });
  fireEvent(map(), "mapReady");
  const drawn = () => screen.getByLabelText("Park");

  expect(drawn().props).toMatchObject({
    coordinate: { latitude: 1, longitude: 2 },
    tracksViewChanges: true,
  });
  wait(500);
  expect(drawn().props.tracksViewChanges).toBe(false);
  fireEvent.press(drawn());
  expect(marker.onPress).toHaveBeenCalledTimes(1);
});

test("tiles that do not come are reported, and so is their late arrival", () => {
  const { onTiles } = show();
  wait(9000);
  expect(onTiles).not.toHaveBeenCalled();

  wait(1000);
  fireEvent(map(), "mapLoaded");
  wait(20_000);

  expect(onTiles.mock.calls).toEqual([[false], [true]]);
});
