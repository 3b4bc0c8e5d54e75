import { focusManager, onlineManager } from "@tanstack/react-query";

import { Refusal } from "@edgeball/contract/errors";

import type { Device } from "../../device/device";

/** The sessions that this device has left, until the server has ended them too. */
export interface SignOuts {
  add(token: string): void;
  /** Tells the server now, and whenever the app or the connection comes back. Returns the way to stop. */
  watch(): () => void;
}

export function createSignOuts({
  createApi,
  signedOutTokens: store,
}: Device): SignOuts {
  // The secure store can fail to decrypt after a phone is restored from a backup.
  const read = async (): Promise<string[]> =>
    (await store.read().catch(() => null))?.split(" ") ?? [];

  // One change at a time, so that none overwrites another.
  let queue = Promise.resolve();
  function change(next: (tokens: string[]) => string[]): void {
    async function apply(): Promise<void> {
      const tokens = next(await read()).join(" ");
      await (tokens ? store.write(tokens) : store.clear());
    }
    queue = queue.then(apply, apply);
  }

  const isEnded = (token: string): Promise<boolean> =>
    createApi(() => token)
      .auth.signOut()
      .then(
        () => true,
        (error) => error instanceof Refusal && error.code === "UNAUTHORIZED",
      );

  async function tell(token: string): Promise<void> {
    if (await isEnded(token))
      change((tokens) => tokens.filter((other) => other !== token));
  }

  const tellAll = async (): Promise<void> => (await read()).forEach(tell);

  return {
    add(token) {
      change((tokens) => [...tokens, token]);
      void tell(token);
    },
    watch() {
      void tellAll();
      const stops = [onlineManager, focusManager].map((manager) =>
        manager.subscribe((isBack) => isBack && tellAll()),
      );
      return () => stops.forEach((stop) => stop());
    },
  };
}
