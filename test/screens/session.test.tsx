import { act, screen } from "expo-router/testing-library";

import { Refusal } from "@edgeball/contract/errors";

import { someData } from "../fakes/data";
import { goBack, press, renderApp, see, type } from "../support/render-app";

const refuse = (code, message) => () => {
  throw new Refusal(code, message);
};

test("a refused code keeps the form, shows the reason, and can be corrected", async () => {
  const verifyCode = ({ code }) =>
    code === "123456"
      ? { token: "token", hasProfile: true }
      : refuse("CODE_EXPIRED", "That code has expired.")();
  renderApp(someData(), { token: null, routes: { auth: { verifyCode } } });
  await type("E-mail", "alex");
  await press("Send code");
  await see(/Enter an e-mail address/);
  await type("E-mail", " Alex@Example.com ");
  await press("Send code");
  await see("We sent a code to alex@example.com.");

  await type("Code", "000");
  await press("Sign in");
  await screen.findByText(/six.digit/);
  await type("Code", "000000");
  await see("That code has expired.");
  expect(screen.getByLabelText("Code")).toHaveDisplayValue("000000");

  await type("Code", "123 456");
  await see("1216 ELO");
});

test("in setup, back goes one step and keeps what was typed", async () => {
  renderApp(someData(), {
    routes: { me: { get: refuse("PROFILE_REQUIRED", "Set up your profile.") } },
  });
  await type("Display name", "Alex Kern");
  await press("Continue");
  await see("Where do you play?");

  await goBack();

  expect(await screen.findByLabelText("Display name")).toHaveDisplayValue(
    "Alex Kern",
  );
});

test("a secure store that cannot be read leads to sign-in, and is cleared", async () => {
  const tokenStore = {
    read: () => Promise.reject(new Error("Could not decrypt")),
    clear: jest.fn(),
  };
  renderApp(someData(), { device: { tokenStore } });

  await see("Send code");
  expect(tokenStore.clear).toHaveBeenCalled();
});

test("a token that the API refuses leads to sign-in", async () => {
  renderApp(someData(), {
    routes: { me: { get: refuse("UNAUTHORIZED", "Please sign in again.") } },
  });
  await see("Send code");
});

test("a session that ends at a form's save gives its reason once, and asks nothing", async () => {
  const create = refuse("UNAUTHORIZED", "Please sign in again.");
  renderApp(someData(), {
    path: `/report?targetType=profile&targetId=${crypto.randomUUID()}`,
    routes: { reports: { create } },
  });
  await press("Spam or scam", "radio");
  await type("Details (optional)", "Sells rubbers");

  await press("Send report");

  await see("Send code");
  expect(screen.getAllByText("Please sign in again.")).toHaveLength(1);
  expect(screen.queryByText("Leave without saving?")).toBeNull();
});

test("a save that is answered after sign-out leaves nothing stored", async () => {
  const data = someData();
  const update = () => {
    chat.endSession({ code: "UNAUTHORIZED", message: "Please sign in again." });
    return data.me;
  };
  const { chat, stored } = renderApp(data, {
    path: "/settings/notifications",
    routes: { me: { update } },
  });

  await press(/^Reminders/, "switch");

  await see("Send code");
  await act(() => jest.advanceTimersByTimeAsync(3000));
  expect([...stored.values()].join()).not.toContain("alex@example.com");
});

test("a profile that fails to load after the code was accepted can be retried", async () => {
  const data = someData();
  const get = jest
    .fn(() => data.me)
    .mockImplementationOnce(refuse("INTERNAL_SERVER_ERROR", "Our fault."));
  renderApp(data, { token: null, routes: { me: { get } } });
  await type("E-mail", "alex@example.com");
  await press("Send code");
  await type("Code", "123456");

  await press("Retry");

  await see("1216 ELO");
});

test("a token that the socket refuses leads to sign-in with the reason, and nothing stays stored", async () => {
  const { chat, stored } = renderApp(someData());
  await see("1216 ELO");
  await act(() => jest.advanceTimersByTimeAsync(3000));
  expect([...stored.values()].join()).toContain("Alex Kern");

  act(() =>
    chat.endSession({
      code: "SUSPENDED",
      message: "Your account is suspended: Spam",
    }),
  );

  await see("Your account is suspended: Spam");
  await act(() => jest.advanceTimersByTimeAsync(3000));
  expect([...stored.values()].join()).not.toContain("Alex Kern");
});
