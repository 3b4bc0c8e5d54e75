import { createContext, use, useEffect } from "react";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useStore } from "zustand";

import type { SignedIn } from "@edgeball/contract/auth";
import { Refusal } from "@edgeball/contract/errors";
import type { Me } from "@edgeball/contract/me";

import { KEPT_OFFLINE } from "../runtime/cache";
import { useRuntime } from "../runtime/hooks";

export const MeContext = createContext<Me | null>(null);

export function useMe(): Me {
  const me = use(MeContext);
  if (!me) throw new Error("Only protected screens have a player");
  return me;
}

export type Stage =
  "starting" | "signedOut" | "loadingProfile" | "needsProfile" | "ready";

function noProfileYet(error: unknown): null {
  if (error instanceof Refusal && error.code === "PROFILE_REQUIRED")
    return null;
  throw error;
}

/** The signed-in player's profile, or null before setup. */
export function useProfile(): UseQueryResult<Me | null> {
  const { api, session } = useRuntime();
  return useQuery({
    ...KEPT_OFFLINE,
    queryKey: api.me.get.key(),
    queryFn: () => api.me.get.call().catch(noProfileYet),
    enabled: useStore(session.store, ({ token }) => token !== null),
    staleTime: ({ state }) => (state.data === null ? Infinity : 0),
  });
}

/** How far the player has come, which decides the screens that exist. */
export function useStage(): {
  stage: Stage;
  profile: UseQueryResult<Me | null>;
} {
  const { session, signOuts } = useRuntime();
  const { isRestored, token } = useStore(session.store);
  const profile = useProfile();
  useEffect(() => void session.restore(), [session]);
  useEffect(() => signOuts.watch(), [signOuts]);

  if (!token) return { stage: isRestored ? "signedOut" : "starting", profile };
  if (profile.data === undefined) return { stage: "loadingProfile", profile };
  return { stage: profile.data ? "ready" : "needsProfile", profile };
}

/** Gives the function that shows a write's answer as the player's profile. */
export function useSetMe(): (me: Me | null) => void {
  const { api, queryClient } = useRuntime();
  return (me) => queryClient.setQueryData(api.me.get.key(), me);
}

export function useSignIn(): (answer: SignedIn) => Promise<void> {
  const { session } = useRuntime();
  const setMe = useSetMe();
  return ({ token, hasProfile }) => {
    if (!hasProfile) setMe(null);
    return session.begin(token);
  };
}

/** Signing out works offline too: the server is told once it can be reached. */
export function useSignOut(): () => void {
  const { session, signOuts } = useRuntime();
  return () => {
    const { token } = session.store.getState();
    if (token) signOuts.add(token);
    session.end();
  };
}
