import { Platform } from "react-native";
import DateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { act, screen } from "expo-router/testing-library";

import { someData } from "../fakes/data";
import { press, renderApp, see } from "../support/render-app";

const isIos = Platform.OS === "ios";
const picker = () =>
  isIos
    ? screen.UNSAFE_getByType(DateTimePicker).props
    : DateTimePickerAndroid.open.mock.lastCall[0];

test("the platform's picker sets the time and keeps the day", async () => {
  renderApp(someData(), { path: "/request/new" });
  await press("Tomorrow", "radio");

  await press(/^Start time/);
  expect(picker().mode).toBe("time");
  act(() => picker().onValueChange({}, new Date(2001, 0, 1, 7, 45)));
  if (isIos) await press("Done");

  await see("07:45");
  expect(screen.getByRole("radio", { name: "Tomorrow" })).toBeChecked();
});
