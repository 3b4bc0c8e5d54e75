import { useState } from "react";
import { useForm } from "@tanstack/react-form";

import type { TableDraft } from "./draft";

export function useTableForm(
  draft: TableDraft,
  onSubmit: (draft: TableDraft) => void,
  onInvalid: () => void,
) {
  const [defaultValues] = useState(draft);
  return useForm({
    defaultValues,
    onSubmit: ({ value }) => onSubmit(value),
    onSubmitInvalid: onInvalid,
  });
}

export type TableFormApi = ReturnType<typeof useTableForm>;
