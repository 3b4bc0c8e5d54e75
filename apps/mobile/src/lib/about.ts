import { router } from "expo-router";

import type { AboutTopic } from "@edgeball/contract/about";

import { useRuntime } from "./runtime/hooks";

/** A link can open an article at any stage, so with nothing behind it the way back depends on the stage. */
export function useCloseArticle(): () => void {
  const { api, queryClient, session } = useRuntime();
  return () => {
    if (router.canGoBack()) router.back();
    else if (!session.store.getState().token) router.replace("/sign-in");
    else
      router.replace(
        queryClient.getQueryData(api.me.get.key()) ? "/" : "/setup",
      );
  };
}

export const openArticle = (topic: AboutTopic): void =>
  router.push(`/info/${topic}`);
