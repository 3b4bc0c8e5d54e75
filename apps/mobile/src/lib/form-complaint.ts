import { useEffect, useRef } from "react";
import type { AnyFormApi } from "@tanstack/react-form";

import { messageOf } from "./forms";
import type { Toast } from "./overlays";
import { useOverlays } from "./runtime/hooks";

/** An `onSubmitInvalid` that repeats the first error in a toast, for a form whose fields can scroll out of sight. */
export function useComplaint(): (submit: { formApi: AnyFormApi }) => void {
  const { toast, dismiss } = useOverlays();
  const shown = useRef<Toast>(undefined);
  useEffect(() => () => dismiss(shown.current), [dismiss]);

  return ({ formApi }) => {
    const text = messageOf(
      Object.values(formApi.getAllErrors().fields).flatMap(
        ({ errors }) => errors,
      ),
    );
    if (text) shown.current = toast({ text, tone: "problem" });
  };
}
