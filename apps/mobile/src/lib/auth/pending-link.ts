import { useEffect, useEffectEvent, useState } from "react";
import { addEventListener, getLinkingURL } from "expo-linking";
import { router, useSegments, type Href } from "expo-router";

import { SHAREABLE } from "@edgeball/contract/links";

const SHARED_SCREEN = new RegExp(`/(${SHAREABLE.join("|")})/[\\w-]+$`);

const sharedPathIn = (url: string | null): string | undefined =>
  SHARED_SCREEN.exec(url ?? "")?.[0];

/** Holds a shared link that arrives before sign-in, and opens it once the player is in. */
export function usePendingLink(isReady: boolean): void {
  const [path, setPath] = useState(() =>
    isReady ? undefined : sharedPathIn(getLinkingURL()),
  );
  const isInside = useSegments()[0] === "(protected)";

  const hold = useEffectEvent(
    (url: string) => !isReady && setPath(sharedPathIn(url)),
  );
  useEffect(() => {
    const subscription = addEventListener("url", ({ url }) => hold(url));
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (!isReady || !isInside || !path) return;
    setPath(undefined);
    router.push(path as Href);
  }, [isReady, isInside, path]);
}
