import { createHash } from "node:crypto";

import { Platform } from "react-native";
import { GoogleSignin } from "@react-native-google-signin/google-signin";
import {
  AppleAuthenticationScope,
  signInAsync,
} from "expo-apple-authentication";
import { screen } from "expo-router/testing-library";

import { phone } from "@edgeball/mobile/src/device/phone";

import { someData } from "../fakes/data";
import { press, renderApp, see } from "../support/render-app";

const CLIENTS = { webClientId: "web-client", iosClientId: "ios-client" };
const isIos = Platform.OS === "ios";
const sheetsOf = (clients) =>
  phone("https://edgeball.test", clients).identitySheets;
const hasButton = (name) =>
  screen.queryByRole("button", { name: `Continue with ${name}` }) !== null;
const googleGives = (idToken) =>
  GoogleSignin.signIn.mockResolvedValueOnce({
    type: "success",
    data: { idToken },
  });

function openSignIn(providers = ["apple", "google"]) {
  const data = someData();
  const accept = () => jest.fn(() => ({ token: "token", hasProfile: true }));
  const auth = {
    providers: () => ({ providers }),
    apple: accept(),
    google: accept(),
  };
  renderApp(data, {
    token: null,
    routes: { auth },
    device: { identitySheets: sheetsOf(CLIENTS) },
  });
  return { data, auth };
}

beforeEach(() => jest.clearAllMocks());

test("Google needs this platform's client ids", () => {
  expect(sheetsOf({}).google).toBeUndefined();
  expect(Boolean(sheetsOf({ webClientId: "web-client" }).google)).toBe(!isIos);
});

test("a provider that the server lacks has no button", async () => {
  openSignIn(["google"]);
  await see("Continue with Google");
  expect(hasButton("Apple")).toBe(false);
});

test("Google: backing out is silent, a failure is told, and a retry takes a new token", async () => {
  const { data, auth } = openSignIn();
  GoogleSignin.signIn.mockResolvedValueOnce({ type: "cancelled", data: null });
  await press("Continue with Google");
  expect(GoogleSignin.configure).toHaveBeenCalledWith(CLIENTS);
  expect(screen.queryByText(/couldn't/)).toBeNull();

  GoogleSignin.hasPlayServices.mockRejectedValueOnce(
    new Error("PLAY_SERVICES_NOT_AVAILABLE"),
  );
  await press("Continue with Google");
  await see(/Google couldn't sign you in/);

  data.isReachable = false;
  googleGives("first");
  await press("Continue with Google");
  await see("Retry");
  expect(GoogleSignin.clearCachedAccessToken).toHaveBeenCalledWith("first");
  expect(GoogleSignin.signOut).toHaveBeenCalledTimes(1);

  data.isReachable = true;
  googleGives("second");
  await press("Retry");
  await see("1216 ELO");
  expect(auth.google.mock.calls).toEqual([[{ idToken: "second" }]]);
});

if (isIos)
  test("Apple gets the nonce's hash, and the server the nonce and the code", async () => {
    const { auth } = openSignIn();
    signInAsync.mockRejectedValueOnce({ code: "ERR_REQUEST_CANCELED" });
    await press("Continue with Apple");
    expect(screen.queryByText(/couldn't/)).toBeNull();

    signInAsync.mockResolvedValueOnce({
      identityToken: "signed",
      authorizationCode: "code",
    });
    await press("Continue with Apple");
    await see("1216 ELO");

    const [[{ nonce, ...proof }]] = auth.apple.mock.calls;
    expect(proof).toEqual({ idToken: "signed", authorizationCode: "code" });
    expect(signInAsync).toHaveBeenLastCalledWith({
      requestedScopes: [AppleAuthenticationScope.EMAIL],
      nonce: createHash("sha256").update(nonce).digest("hex"),
    });
  });
else
  test("Android has no Apple button", async () => {
    openSignIn();
    await see("Continue with Google");
    expect(hasButton("Apple")).toBe(false);
  });
