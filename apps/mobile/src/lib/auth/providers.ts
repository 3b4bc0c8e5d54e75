import { useState } from "react";
import { useQuery } from "@tanstack/react-query";

import {
  PROVIDER_NAMES,
  type AppleProof,
  type GoogleProof,
  type IdentityProvider,
} from "@edgeball/contract/auth";

import { useAction } from "../action";
import { useApi, useDevice, useOverlays } from "../runtime/hooks";
import { useSignIn } from "./me";

/** The providers that both the server and this device are set up for. */
export function useProviders(): IdentityProvider[] {
  const { identitySheets } = useDevice();
  const offered = useQuery(useApi().auth.providers.queryOptions()).data;
  return (
    offered?.providers.filter((provider) => identitySheets[provider]) ?? []
  );
}

export function useProviderSignIn(provider: IdentityProvider): {
  start(): Promise<void>;
  isBusy: boolean;
} {
  const { auth } = useApi();
  const { identitySheets } = useDevice();
  const { toast } = useOverlays();
  const [isAsking, setIsAsking] = useState(false);
  const signIn = useAction(
    (proof: AppleProof | GoogleProof) =>
      "nonce" in proof ? auth.apple.call(proof) : auth.google.call(proof),
    // A token works once, so a retry starts from the provider's sheet.
    { onDone: useSignIn(), retry: start },
  );

  async function start(): Promise<void> {
    setIsAsking(true);
    try {
      const proof = await identitySheets[provider]?.();
      if (proof) signIn.run(proof);
    } catch {
      toast({
        text: `${PROVIDER_NAMES[provider]} couldn't sign you in. Try again, or use an e-mail code.`,
        tone: "problem",
      });
    } finally {
      setIsAsking(false);
    }
  }

  return { start, isBusy: isAsking || signIn.isBusy };
}
