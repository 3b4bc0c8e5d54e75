import { useEffect, useRef } from "react";
import { useMutation } from "@tanstack/react-query";
import { randomUUID } from "expo-crypto";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";

import type { Resource } from "@edgeball/contract";
import type { CallContext } from "@edgeball/contract/client";
import { ERROR_STATUS, Refusal } from "@edgeball/contract/errors";

import type { Toast } from "./overlays";
import { useRuntime } from "./runtime/hooks";

type Write<Input, Result> = (
  input: Input,
  options: { context: CallContext },
) => Promise<Result>;

interface ActionOptions<Input, Result> {
  /** Read again once the server has answered, with a yes or a no. */
  refresh?: Resource[];
  onDone?(result: Result, input: Input): unknown;
  /** Return true when the screen shows the refusal itself. Otherwise a toast does. */
  onRefused?(refusal: Refusal, input: Input): boolean;
  /** For a form: Retry submits what it holds by then. */
  retry?(): unknown;
}

export interface Action<Input> {
  run(input: Input): void;
  isBusy: boolean;
}

export const causeOf = (error: unknown): string =>
  error instanceof Refusal
    ? error.message
    : "Can't reach Edgeball. Check your connection.";

/** Every write goes through here, so that each fails, retries and gives feedback in the same way. */
export function useAction<Input, Result>(
  write: Write<Input, Result>,
  options: ActionOptions<Input, Result> = {},
): Action<Input> {
  const { overlays, refresh, session } = useRuntime();
  // The same input keeps its key until it succeeds, so a retry after a lost answer makes nothing twice.
  const attempt = useRef<{
    input?: string;
    key?: string;
    isRunning?: boolean;
    retryToast?: Toast;
  }>({});
  useEffect(
    () => () => overlays.dismiss(attempt.current.retryToast),
    [overlays],
  );

  // An answer that outlives its session must not reach the sign-in screen, or the next player.
  const currentToken = (): string | null => session.store.getState().token;

  const mutation = useMutation({
    mutationFn: (input: Input) =>
      write(input, { context: { idempotencyKey: attempt.current.key } }),
    onMutate: currentToken,
    async onSuccess(result, input, token) {
      if (token !== currentToken()) return;
      void notificationAsync(NotificationFeedbackType.Success);
      void refresh(options.refresh ?? []);
      await options.onDone?.(result, input);
      attempt.current = {};
    },
    onError(error, input, token) {
      attempt.current.isRunning = false;
      if (token !== currentToken()) return;
      void notificationAsync(NotificationFeedbackType.Error);
      const toast: Toast = { text: causeOf(error), tone: "problem" };
      if (error instanceof Refusal && ERROR_STATUS[error.code] < 500) {
        void refresh(options.refresh ?? []);
        if (!options.onRefused?.(error, input)) overlays.toast(toast);
      } else {
        const onPress = options.retry ?? (() => run(input));
        attempt.current.retryToast = overlays.toast({
          ...toast,
          action: { label: "Retry", onPress },
        });
      }
    },
  });

  function run(input: Input): void {
    const previous = attempt.current;
    const serialised = JSON.stringify([input]);
    const isRepeat = previous.input === serialised;
    if (isRepeat && previous.isRunning) return;

    overlays.dismiss(previous.retryToast);
    attempt.current = {
      input: serialised,
      key: isRepeat ? previous.key : randomUUID(),
      isRunning: true,
    };
    mutation.mutate(input);
  }

  return { run, isBusy: mutation.isPending };
}
