import { Linking } from "react-native";
import { screen } from "expo-router/testing-library";

import { supportGuide } from "@edgeball/api/services/about/support-guide";
import { Refusal } from "@edgeball/contract/errors";

import { someData } from "../fakes/data";
import { press, renderApp, see, type } from "../support/render-app";

test("a profile that could not be saved keeps its changes for the retry", async () => {
  const data = someData();
  const update = (changes) => Object.assign(data.me, changes);
  renderApp(data, { path: "/settings", routes: { me: { update } } });
  await see(data.me.email);
  await press("Alex Kern, Edit profile");
  await type("Display name", "A");
  await press("Save");
  await see("A name has 2 to 30 characters.");

  await type("Display name", "  Alexa   Kern ");
  await press(/^Advanced/, "radio");
  data.isReachable = false;
  await press("Save");
  await see("Retry");
  expect(screen.getByLabelText("Display name")).toHaveDisplayValue(/Alexa/);

  data.isReachable = true;
  await press("Retry");
  await screen.findByRole("button", { name: "Alexa Kern, Edit profile" });
  expect(data.me).toMatchObject({
    displayName: "Alexa Kern",
    level: "advanced",
  });
});

test("the support address opens the mail app, or says that there is none", async () => {
  const about = () => supportGuide({ email: "help@example.com" });
  const openURL = jest
    .spyOn(Linking, "openURL")
    .mockRejectedValue(new Error("No handler"));
  renderApp(someData(), { path: "/settings", routes: { system: { about } } });

  await press("Help and contact");
  await press("help@example.com", "link");

  expect(openURL).toHaveBeenCalledWith("mailto:help@example.com");
  await see("No mail app is set up here. Write to help@example.com.");
});

test("an account can be deleted before it has a profile", async () => {
  const get = () => {
    throw new Refusal("PROFILE_REQUIRED", "Set up your profile first.");
  };
  const remove = jest.fn(() => ({ ok: true, isStillLinkedToApple: false }));
  renderApp(someData(), { routes: { me: { get, remove } } });

  await press("Delete this account");
  expect(remove).not.toHaveBeenCalled();
  await press("Delete for good");

  await see("Your account is deleted.");
  expect(remove).toHaveBeenCalledTimes(1);
});
