import { Platform } from "react-native";
import { GoogleSignin } from "@react-native-google-signin/google-signin";
import {
  AppleAuthenticationScope,
  signInAsync,
} from "expo-apple-authentication";
import {
  CryptoDigestAlgorithm,
  digestStringAsync,
  randomUUID,
} from "expo-crypto";

import type { AppleProof, GoogleProof } from "@edgeball/contract/auth";

import type { IdentitySheets } from "./device";

export interface GoogleClients {
  webClientId?: string;
  iosClientId?: string;
}

async function askApple(): Promise<AppleProof | null> {
  // The token carries only the hash, so it is no use to anyone who lacks the nonce.
  const nonce = randomUUID();
  try {
    const { identityToken, authorizationCode } = await signInAsync({
      requestedScopes: [AppleAuthenticationScope.EMAIL],
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
    });
    if (!identityToken || !authorizationCode)
      throw new Error("Apple gave no token");
    return { idToken: identityToken, nonce, authorizationCode };
  } catch (error) {
    if ((error as { code?: string }).code === "ERR_REQUEST_CANCELED")
      return null;
    throw error;
  }
}

async function askGoogle(clients: GoogleClients): Promise<GoogleProof | null> {
  GoogleSignin.configure(clients);
  await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
  const answer = await GoogleSignin.signIn();
  if (answer.type === "cancelled") return null;

  const { idToken } = answer.data;
  if (!idToken) throw new Error("Google gave no token");
  // The server takes a token once, so the next sign-in must ask again and get a new one.
  await Promise.allSettled([
    GoogleSignin.clearCachedAccessToken(idToken),
    GoogleSignin.signOut(),
  ]);
  return { idToken };
}

/** The sheets that this platform and this build can show. */
export function identitySheets(google: GoogleClients): IdentitySheets {
  const isIos = Platform.OS === "ios";
  const hasGoogle = google.webClientId && (google.iosClientId || !isIos);
  return {
    apple: isIos ? askApple : undefined,
    google: hasGoogle ? () => askGoogle(google) : undefined,
  };
}
